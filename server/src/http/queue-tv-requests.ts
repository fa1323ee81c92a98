import {setImmediate as waitForNextIteration} from 'node:timers/promises';
import {HttpStatus} from '@nestjs/common';
import {RouteConfig} from '@nestjs/platform-fastify';
import type {FastifyReply, onRouteHookHandler} from 'fastify';
import pLimit, {type LimitFunction} from 'p-limit';
import type {ApiErrorDto} from './api-error.dto';

declare module 'fastify' {
  interface FastifyContextConfig {
    isQueued?: boolean;
  }
}

/** The rest of the pool stays free for hosts, webhooks and periodic tasks. */
const POOL_SHARE = 0.75;
/** A few seconds of work. A request behind more would reach the TV's timeout, which also closes its connection. */
export const MAX_QUEUE_LENGTH = 1000;

const QUEUE_FULL_ERROR: ApiErrorDto = {
  statusCode: HttpStatus.SERVICE_UNAVAILABLE,
  code: 'overloaded',
  message: `${MAX_QUEUE_LENGTH} TV requests are waiting; retry later`,
};

/** Makes a route's requests wait in the instance's queue of TV requests. */
export function QueueRequests(): MethodDecorator {
  return RouteConfig({isQueued: true});
}

/** Resolves with the function that ends the turn. */
function waitForTurn(limit: LimitFunction): Promise<() => void> {
  return new Promise(startTurn => {
    void limit(() => new Promise<void>(endTurn => startTurn(endTurn)));
  });
}

/**
 * Thousands of TVs call at the same instant after a restart or a common checkout time. Served all
 * at once, they would share the pool until each has timed out, and their retries would sustain that.
 */
export function createRequestQueue(
  databasePoolSize: number,
): onRouteHookHandler {
  const limit = pLimit(Math.floor(databasePoolSize * POOL_SHARE));
  // Node accepts one connection in each event loop iteration. If an iteration started several
  // requests, a busy instance would accept too slowly for the TVs that are reconnecting.
  const limitStarts = pLimit(1);
  const endTurnByReply = new WeakMap<FastifyReply, () => void>();
  return route => {
    const {config, handler} = route;
    if (!config?.isQueued) {
      return;
    }
    route.handler = async function (request, reply) {
      // A refused write can be repeated later, but a refused read leaves a TV's schedule outdated.
      if (request.method !== 'GET' && limit.pendingCount >= MAX_QUEUE_LENGTH) {
        return reply.status(QUEUE_FULL_ERROR.statusCode).send(QUEUE_FULL_ERROR);
      }
      const endTurn = await waitForTurn(limit);
      endTurnByReply.set(reply, endTurn);
      await limitStarts(() => waitForNextIteration());
      try {
        // A TV that has stopped waiting repeats its request.
        return reply.raw.destroyed
          ? undefined
          : await handler.call(this, request, reply);
      } finally {
        endTurn();
      }
    };
    // The handler also awaits the transmission, for which a slow TV must not keep its turn.
    route.onSend = (_request, reply, _payload, done) => {
      endTurnByReply.get(reply)?.();
      done();
    };
  };
}
