export const EVENT_CHANNEL = 'afterstay_events';

export const HOST_TOPICS = ['properties', 'connections', 'runs'] as const;
export type HostTopic = (typeof HOST_TOPICS)[number];

/** Events only say that something changed; the client then fetches it. */
export type StreamEvent =
  | {name: 'ping' | 'scheduleChanged' | 'alertRaised'}
  | {name: 'changed'; data: {topic: HostTopic; propertyId: string | null}};

/** The payload of a NOTIFY on EVENT_CHANNEL. */
export interface StreamNotification {
  /** The id of a device, a host or a session. */
  recipientId: string;
  event: StreamEvent | 'close';
}
