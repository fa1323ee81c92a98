import type {NestFastifyApplication} from '@nestjs/platform-fastify';
import {DataSource} from 'typeorm';
import {AppModule, type AppOptions} from '../../src/app.module';
import {Ticker} from '../../src/clock/ticker';
import {createApp} from '../../src/create-app';
import type {PinoLogger} from '../../src/http/pino-logger';
import {JobQueue} from '../../src/jobs/job-queue';

export interface RequestOptions {
  token?: string;
  /** Sent as JSON, unless it is a string or FormData. */
  body?: unknown;
  headers?: Record<string, string>;
}

/** One server instance that listens on loopback. */
export class TestInstance {
  app!: NestFastifyApplication;
  url!: string;

  get dataSource() {
    return this.app.get(DataSource);
  }

  async request(
    method: string,
    path: string,
    {token, body, headers}: RequestOptions = {},
  ) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(this.url + path, {
      method,
      headers: {
        ...(token && {authorization: `Bearer ${token}`}),
        ...(isJson && {'content-type': 'application/json'}),
        ...headers,
      },
      body:
        isJson && typeof body !== 'string'
          ? JSON.stringify(body)
          : (body as string | FormData),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const hasJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: hasJson ? JSON.parse(bytes.toString()) : bytes.toString(),
      bytes,
    };
  }

  /** Runs every periodic task once, then every due job. */
  async runDueWork() {
    await this.app.get(Ticker).runTasks();
    await this.runDueJobs();
  }

  async runDueJobs() {
    await this.app.get(JobQueue).runDueJobs();
  }

  async listen(appOptions: AppOptions, logger?: PinoLogger) {
    this.app = await createApp(
      AppModule.register(appOptions),
      appOptions.settings,
      logger,
    );
    await this.app.listen(0, '127.0.0.1');
    this.url = await this.app.getUrl();
  }
}
