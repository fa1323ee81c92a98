import type {OutgoingHttpHeaders, ServerResponse} from 'node:http';
import {HttpStatus, Injectable, type OnModuleDestroy} from '@nestjs/common';
import type {FastifyReply} from 'fastify';
import {
  HOST_TOPICS,
  type StreamEvent,
  type StreamNotification,
} from './stream-event';

const PING: StreamEvent = {name: 'ping'};
const PING_INTERVAL_MS = 25_000;
/** A client with this much unread output has stopped reading. */
const MAX_BUFFERED_BYTES = 64 * 1024;

type Subscriber = {deviceId: string} | {hostId: string; sessionId: string};

function writeEvent(stream: ServerResponse, event: StreamEvent): void {
  if (stream.writableLength > MAX_BUFFERED_BYTES) {
    stream.destroy();
  } else if (!stream.writableEnded) {
    stream.write(
      `event: ${event.name}\ndata: ${'data' in event ? JSON.stringify(event.data) : '{}'}\n\n`,
    );
  }
}

/** This instance's open event streams. It keeps only the raw response of each. */
@Injectable()
export class StreamRegistry implements OnModuleDestroy {
  private readonly subscriberByStream = new Map<ServerResponse, Subscriber>();
  private readonly streamsByRecipientId = new Map<
    string,
    Set<ServerResponse>
  >();
  private isShuttingDown = false;

  /** Open streams would keep the HTTP server from closing. */
  onModuleDestroy(): void {
    this.isShuttingDown = true;
    this.subscriberByStream.forEach((_subscriber, stream) => stream.destroy());
  }

  openStream(reply: FastifyReply, subscriber: Subscriber): void {
    const stream = reply.hijack().raw;
    // The client can disconnect, or a shutdown can begin, while the guard awaits the database.
    if (stream.destroyed || this.isShuttingDown) {
      stream.destroy();
      return;
    }
    stream.writeHead(HttpStatus.OK, {
      ...(reply.getHeaders() as OutgoingHttpHeaders),
      'content-type': 'text/event-stream',
      'cache-control': 'no-store, no-transform',
      'x-accel-buffering': 'no',
    });
    this.addStream(stream, subscriber);
    writeEvent(stream, PING);
  }

  deliverNotification({recipientId, event}: StreamNotification): void {
    for (const stream of this.streamsByRecipientId.get(recipientId) ?? []) {
      if (event === 'close') {
        stream.end();
      } else {
        writeEvent(stream, event);
      }
    }
  }

  /** Makes every client fetch its data again. */
  broadcastChange(): void {
    for (const [stream, subscriber] of this.subscriberByStream) {
      if ('deviceId' in subscriber) {
        writeEvent(stream, {name: 'scheduleChanged'});
      } else {
        writeEvent(stream, {name: 'alertRaised'});
        HOST_TOPICS.forEach(topic =>
          writeEvent(stream, {
            name: 'changed',
            data: {topic, propertyId: null},
          }),
        );
      }
    }
  }

  listSessionIds(): string[] {
    return [...this.subscriberByStream.values()].flatMap(subscriber =>
      'sessionId' in subscriber ? subscriber.sessionId : [],
    );
  }

  private addStream(stream: ServerResponse, subscriber: Subscriber): void {
    this.subscriberByStream.set(stream, subscriber);
    for (const recipientId of Object.values(subscriber)) {
      const streams = this.streamsByRecipientId.get(recipientId) ?? new Set();
      this.streamsByRecipientId.set(recipientId, streams.add(stream));
    }
    // One timer for all streams would block the event loop with thousands of writes at once.
    const pingTimer = setInterval(writeEvent, PING_INTERVAL_MS, stream, PING);
    stream.on('close', () => {
      clearInterval(pingTimer);
      this.removeStream(stream, subscriber);
    });
  }

  private removeStream(stream: ServerResponse, subscriber: Subscriber): void {
    this.subscriberByStream.delete(stream);
    for (const recipientId of Object.values(subscriber)) {
      const streams = this.streamsByRecipientId.get(recipientId);
      streams?.delete(stream);
      if (streams?.size === 0) {
        this.streamsByRecipientId.delete(recipientId);
      }
    }
  }
}
