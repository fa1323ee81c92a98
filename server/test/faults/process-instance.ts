import {join} from 'node:path';
import {inject, onTestFinished} from 'vitest';
import {SERVER_ENTRY_POINT, ServerProcess} from '../processes/server-process';
import {TestInstance} from '../support/test-instance';
import type {TestServer} from '../support/test-server';

/** Distinguishes the processes' database connections from the test's own. */
export const PROCESS_APPLICATION_NAME = 'afterstay-process';
const TERMINATION_TIMEOUT_MS = 10_000;

/** An instance in its own process, with its periodic tasks and job runner running. */
export class ProcessInstance extends TestInstance {
  constructor(private readonly serverProcess: ServerProcess) {
    super();
    this.url = serverProcess.url!;
  }

  setNow(now: string) {
    return this.serverProcess.sendCommand('setNow', now);
  }

  suspend() {
    this.serverProcess.suspend();
  }

  kill() {
    return this.serverProcess.stop('SIGKILL');
  }
}

/**
 * Starts a process on the database of `server`, until the end of the current test. `server` itself
 * runs no background work: it only arranges and reads data.
 */
export async function startProcess(
  server: TestServer,
  overrides: Record<string, string> = {},
) {
  const {settings} = server.appOptions;
  const databaseUrl = new URL(overrides.DATABASE_URL ?? settings.databaseUrl);
  databaseUrl.searchParams.set('application_name', PROCESS_APPLICATION_NAME);
  const serverProcess = new ServerProcess(
    join(inject('compiledDirectory'), SERVER_ENTRY_POINT),
    {
      DATABASE_POOL_SIZE: '6',
      SMTP_URL: settings.smtpUrl,
      MAIL_FROM: settings.mailFrom,
      PUBLIC_URL: settings.publicUrl,
      CREDENTIAL_ENCRYPTION_KEY:
        settings.credentialEncryptionKey.toString('base64'),
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
      FAKE_NOW: server.clock.getNow().toISOString(),
      ...overrides,
      DATABASE_URL: databaseUrl.href,
    },
  );
  onTestFinished(async () => {
    await serverProcess.stop('SIGKILL');
    // PostgreSQL completes the statements of a killed client, which could write during the next test.
    await server.dataSource.query(
      `SELECT pg_terminate_backend(pid, $2) FROM pg_stat_activity
       WHERE datname = current_database() AND application_name = $1`,
      [PROCESS_APPLICATION_NAME, TERMINATION_TIMEOUT_MS],
    );
  });
  await serverProcess.start();
  return new ProcessInstance(serverProcess);
}

export function startTwoProcesses(
  server: TestServer,
  overrides: Record<string, string> = {},
) {
  return Promise.all([
    startProcess(server, overrides),
    startProcess(server, overrides),
  ]);
}
