import type {LoggerService} from '@nestjs/common';
import type {FastifyReply} from 'fastify';
import pino, {type DestinationStream, type Level, type Logger} from 'pino';

/** An allowlist, because query and HTTP errors also carry parameters, headers and bodies. */
function serializeError(error: unknown): object {
  return error instanceof Error
    ? {type: error.name, message: error.message, stack: error.stack}
    : {type: typeof error};
}

/** Writes Nest's log calls, and one line for each request, as JSON. */
export class PinoLogger implements LoggerService {
  private readonly logger: Logger;

  constructor(level: string, destination?: DestinationStream) {
    this.logger = pino(
      {
        level,
        messageKey: 'message',
        errorKey: 'error',
        serializers: {error: serializeError, err: serializeError},
      },
      destination,
    );
  }

  /** Logs the route's pattern, never its URL, which can hold a token, a link code or a name. */
  logRequest({request, statusCode, elapsedTime}: FastifyReply): void {
    // Successful TV requests are the bulk of the traffic.
    const level = statusCode < 400 && request.deviceId ? 'debug' : 'info';
    this.logger[level](
      {
        method: request.method,
        route: request.routeOptions.url,
        statusCode,
        durationMs: Math.round(elapsedTime),
      },
      'Request completed',
    );
  }

  debug(entry: unknown, ...parameters: unknown[]): void {
    this.write('debug', entry, parameters);
  }

  log(entry: unknown, ...parameters: unknown[]): void {
    this.write('info', entry, parameters);
  }

  warn(entry: unknown, ...parameters: unknown[]): void {
    this.write('warn', entry, parameters);
  }

  error(entry: unknown, ...parameters: unknown[]): void {
    this.write('error', entry, parameters);
  }

  /** Nest passes the name of the calling class as the last parameter. */
  private write(level: Level, entry: unknown, parameters: unknown[]): void {
    const context = parameters.at(-1);
    if (entry instanceof Error) {
      this.logger[level]({context, error: entry});
    } else {
      this.logger[level](
        typeof entry === 'object'
          ? {context, ...entry}
          : {context, message: entry},
      );
    }
  }
}
