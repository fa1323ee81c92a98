import fastifyMultipart from '@fastify/multipart';
import type {DynamicModule} from '@nestjs/common';
import {NestFactory} from '@nestjs/core';
import {
  FastifyAdapter,
  type NestFastifyApplication,
} from '@nestjs/platform-fastify';
import type {FastifyReply} from 'fastify';
import {Ticker} from './clock/ticker';
import type {Settings} from './config/settings';
import {ApiErrorFilter, toApiError} from './http/api-error.filter';
import {skipIgnoredBody} from './http/ignore-body';
import {InputPipe} from './http/input.pipe';
import {PinoLogger} from './http/pino-logger';
import {createRequestQueue} from './http/queue-tv-requests';
import {JobQueue} from './jobs/job-queue';

const MAX_JSON_BODY_BYTES = 256 * 1024;
/** The time to receive a whole request; long enough for a photo on a slow network. */
const REQUEST_TIMEOUT_MS = 120_000;
/** In a burst, a longer backlog holds connections until their TVs have timed out, and serving those is wasted. */
const LISTEN_BACKLOG = 512;

/** Creates the HTTP application, neither listening nor running background work. */
export async function createApp(
  rootModule: DynamicModule,
  settings: Settings,
  logger = new PinoLogger(settings.logLevel),
): Promise<NestFastifyApplication> {
  const adapter = new FastifyAdapter({
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    frameworkErrors: (error: Error, _request: unknown, reply: FastifyReply) => {
      const apiError = toApiError(error);
      void reply.status(apiError.statusCode).send(apiError);
    },
  });
  const app = await NestFactory.create<NestFastifyApplication>(
    rootModule,
    adapter,
    {logger, abortOnError: false, bodyParser: false},
  );
  await app.register(fastifyMultipart);
  app.useGlobalPipes(new InputPipe());
  app.useGlobalFilters(new ApiErrorFilter());
  adapter
    .getInstance()
    .addHook('onRoute', createRequestQueue(settings.databasePoolSize))
    .addHook('onRequest', skipIgnoredBody)
    .addHook('onRequest', (_request, reply, done) => {
      // Android's and iOS's HTTP caches would write guest names and Wi-Fi passwords to disk.
      void reply.header('cache-control', 'no-store');
      done();
    })
    .addHook('preClose', done => {
      // Otherwise a request in progress leaves an idle connection, which delays the shutdown.
      app.getHttpServer().keepAliveTimeout = 1;
      done();
    })
    .addHook('onResponse', (_request, reply, done) => {
      logger.logRequest(reply);
      done();
    });
  return app;
}

/** Serves requests and runs background work until SIGTERM or SIGINT. */
export async function startServer(
  app: NestFastifyApplication,
  settings: Settings,
): Promise<void> {
  app.enableShutdownHooks(['SIGTERM', 'SIGINT']);
  await app.listen({
    port: settings.port,
    host: settings.listenAddress,
    backlog: LISTEN_BACKLOG,
  });
  app.get(JobQueue).start();
  app.get(Ticker).start();
}
