export interface EventStreamRequest {
  url: string;
  headers: Record<string, string>;
  onText(chunk: string): void;
  /** `statusCode` is 0 when no reply arrived. Not called after `close`. */
  onClose(statusCode: number): void;
}

/** Opens one streaming GET request and delivers its body as it arrives. */
export interface EventStreamTransport {
  open(request: EventStreamRequest): {close(): void};
}
