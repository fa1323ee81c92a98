import {
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import type {
  EventStreamRequest,
  EventStreamTransport,
} from '../../src/api/EventStreamTransport';
import type {ApiError} from '../../src/api/generated';

export interface ApiRequest<Body = unknown> {
  /** The matched route, such as `POST /runs/:id/results`. */
  route: string;
  params: Record<string, string>;
  query: Record<string, string>;
  body: Body;
  token: string | null;
}

/** Thrown by a route handler to reply with an error. */
export class ApiRefusal extends Error {
  constructor(readonly reply: ApiError) {
    super(reply.message);
  }
}

export type Fault =
  | {type: 'unreachable'}
  /** A delay of the request's timeout or more ends as a timeout. */
  | {type: 'delay'; delayMs: number}
  | {
      type: 'refuse';
      statusCode: number;
      code?: string;
      fields?: Record<string, string>;
    };

type RouteHandler = (request: ApiRequest<never>) => unknown;

const ALL_ROUTES = '*';
const EVENT_STREAM_ROUTE = 'events';

/** An API without sockets, for tests: it returns what its routes are given, and can delay, fail or refuse. */
export class InMemoryApiServer {
  readonly url = 'https://api.afterstay.test';
  /** Every request that was sent, including those that met a fault. */
  readonly requests: ApiRequest[] = [];
  private readonly handlers = new Map<string, RouteHandler>();
  private readonly faults = new Map<string, Fault>();
  private readonly streams = new Set<EventStreamRequest>();
  private clockOffsetMs = 0;

  getNowMs(): number {
    return Date.now() + this.clockOffsetMs;
  }

  setNowMs(nowMs: number): void {
    this.clockOffsetMs = nowMs - Date.now();
  }

  /** Adds or replaces a route, such as `GET /devices/:id/schedule`. A reply of undefined is a 204. */
  setRoute<Reply, Body = unknown>(
    route: string,
    handler: (request: ApiRequest<Body>) => Reply | Promise<Reply>,
  ): void {
    this.handlers.set(route, handler);
  }

  getRequests<Body = unknown>(route: string): ApiRequest<Body>[] {
    return this.requests.filter(
      request => request.route === route,
    ) as ApiRequest<Body>[];
  }

  /** Applies `fault` to one route, to the event streams (`events`), or to everything. Null removes it. */
  setFault(fault: Fault | null, route: string = ALL_ROUTES): void {
    if (fault === null) {
      this.faults.delete(route);
      return;
    }
    this.faults.set(route, fault);
    if (
      fault.type !== 'delay' &&
      [ALL_ROUTES, EVENT_STREAM_ROUTE].includes(route)
    ) {
      [...this.streams].forEach(stream => this.closeStream(stream, 0));
    }
  }

  /** Sends an event to every open stream. */
  sendEvent(name: string, data: object = {}): void {
    [...this.streams].forEach(stream => stream.onText(formatEvent(name, data)));
  }

  getOpenStreamCount(): number {
    return this.streams.size;
  }

  readonly eventStreamTransport: EventStreamTransport = {
    open: stream => {
      this.streams.add(stream);
      void Promise.resolve().then(() => this.answerStream(stream));
      return {close: () => this.streams.delete(stream)};
    },
  };

  readonly httpAdapter: AxiosAdapter = async config => {
    const request = this.parseRequest(config);
    this.requests.push(request);
    try {
      await this.applyFault(request.route, config);
      const handler = this.handlers.get(request.route);
      if (!handler) {
        throw new ApiRefusal({
          statusCode: 404,
          code: 'notFound',
          message: `No route ${request.route}`,
        });
      }
      const reply = await handler(request as ApiRequest<never>);
      return createResponse(config, reply === undefined ? 204 : 200, reply);
    } catch (error) {
      if (!(error instanceof ApiRefusal)) {
        throw error;
      }
      const response = createResponse(
        config,
        error.reply.statusCode,
        error.reply,
      );
      throw new AxiosError(
        error.message,
        AxiosError.ERR_BAD_REQUEST,
        config,
        undefined,
        response,
      );
    }
  };

  private getFault(route: string): Fault | undefined {
    return this.faults.get(route) ?? this.faults.get(ALL_ROUTES);
  }

  private async applyFault(
    route: string,
    config: InternalAxiosRequestConfig,
  ): Promise<void> {
    const fault = this.getFault(route);
    if (fault?.type === 'unreachable') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    if (fault?.type === 'refuse') {
      const {statusCode, code = 'refused', fields} = fault;
      throw new ApiRefusal({
        statusCode,
        code,
        fields,
        message: `Refused with ${statusCode}`,
      });
    }
    if (fault?.type === 'delay') {
      const timeoutMs = config.timeout || Infinity;
      await new Promise(resolve =>
        setTimeout(resolve, Math.min(fault.delayMs, timeoutMs)),
      );
      if (fault.delayMs >= timeoutMs) {
        throw new AxiosError(
          `Timeout of ${timeoutMs} ms exceeded`,
          AxiosError.ECONNABORTED,
          config,
        );
      }
    }
  }

  /** A delayed stream stays silent. */
  private answerStream(stream: EventStreamRequest): void {
    const fault = this.getFault(EVENT_STREAM_ROUTE);
    if (!this.streams.has(stream) || fault?.type === 'delay') {
      return;
    }
    if (fault) {
      this.closeStream(stream, fault.type === 'refuse' ? fault.statusCode : 0);
    } else {
      stream.onText(formatEvent('ping', {}));
    }
  }

  private closeStream(stream: EventStreamRequest, statusCode: number): void {
    this.streams.delete(stream);
    stream.onClose(statusCode);
  }

  private parseRequest(config: InternalAxiosRequestConfig): ApiRequest {
    const url = new URL(config.url ?? '');
    const methodAndPath = `${config.method?.toUpperCase()} ${url.pathname}`;
    const matchRoute = (route: string): RegExpExecArray | null =>
      new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(
        methodAndPath,
      );
    const route = this.handlers.has(methodAndPath)
      ? methodAndPath
      : ([...this.handlers.keys()].find(matchRoute) ?? methodAndPath);
    return {
      route,
      params: {...matchRoute(route)?.groups},
      query: Object.fromEntries(url.searchParams),
      body:
        typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      token:
        config.headers.Authorization?.toString().replace('Bearer ', '') ?? null,
    };
  }
}

function formatEvent(name: string, data: object): string {
  return `event: ${name}\ndata: ${JSON.stringify(data)}\n\n`;
}

function createResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  reply: unknown,
): AxiosResponse {
  return {
    config,
    status,
    statusText: '',
    headers: {},
    data: JSON.stringify(reply) ?? '',
  };
}
