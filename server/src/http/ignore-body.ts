import {RouteConfig} from '@nestjs/platform-fastify';
import type {onRequestHookHandler} from 'fastify';

declare module 'fastify' {
  interface FastifyContextConfig {
    isBodyIgnored?: boolean;
  }
}

/** Accepts a request with any body, and never parses or buffers it. */
export function IgnoreBody(): MethodDecorator {
  return RouteConfig({isBodyIgnored: true});
}

/** Fastify runs no parser for a request without these headers, and Node discards the unread body. */
export const skipIgnoredBody: onRequestHookHandler = (
  request,
  _reply,
  done,
) => {
  if (request.routeOptions.config.isBodyIgnored) {
    delete request.raw.headers['content-type'];
    delete request.raw.headers['content-length'];
    delete request.raw.headers['transfer-encoding'];
  }
  done();
};
