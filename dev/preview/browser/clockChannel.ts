const channel = new BroadcastChannel('afterstay-clock');

/** Tells every open device page how far the server's clock is from the real time. */
export function publishClockOffset(offsetMs: number): void {
  channel.postMessage(offsetMs);
}

export function subscribeToClockOffset(
  listener: (offsetMs: number) => void,
): void {
  channel.addEventListener('message', (event: MessageEvent<number>) =>
    listener(event.data),
  );
}
