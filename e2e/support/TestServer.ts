import {expect} from '@playwright/test';
import {spawn, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {DevServerClient} from '../../dev/DevServerClient';

const START_TIMEOUT_MS = 90_000;

interface TestServerOptions {
  /** Outside the ephemeral range, from which any other socket could take it during the start. */
  port: number;
  /** The server recreates this database when it starts. */
  databaseName: string;
  hasSeed: boolean;
  /** Origins of the local provider servers, by provider id. */
  providerBaseUrls: Record<string, string>;
}

/** The server's dev entry point, as its own process on its own database. */
export class TestServer {
  readonly dev: DevServerClient;
  /** Each open device page follows the clock through one of these. */
  readonly clockListeners: ((offsetMs: number) => Promise<void>)[] = [];

  private constructor(
    readonly url: string,
    private readonly process: ChildProcess,
  ) {
    this.dev = new DevServerClient(url);
  }

  static async start({
    port,
    databaseName,
    hasSeed,
    providerBaseUrls,
  }: TestServerOptions) {
    const child = spawn(
      process.execPath,
      ['-r', 'ts-node/register', 'dev/main.ts'],
      {
        cwd: 'server',
        stdio: ['ignore', 'ignore', 'inherit'],
        env: {
          ...process.env,
          PORT: String(port),
          DEV_DATABASE_NAME: databaseName,
          PROVIDER_BASE_URLS: JSON.stringify(providerBaseUrls),
          ...(!hasSeed && {DEV_SEED: 'none'}),
        },
      },
    );
    const server = new TestServer(`http://localhost:${port}`, child);
    try {
      await expect(
        async () => child.exitCode ?? (await server.dev.getState()),
      ).toPass({timeout: START_TIMEOUT_MS, intervals: [100]});
    } catch (error) {
      // The worker's next server needs the port.
      child.kill('SIGKILL');
      throw error;
    }
    expect(child.exitCode, 'exit code of the server').toBeNull();
    return server;
  }

  async stop() {
    this.process.kill();
    await once(this.process, 'exit');
  }

  /** The clock keeps running from `instant`. */
  async setClock(instant: string) {
    await this.dev.setClock(Date.parse(instant));
    const {clockOffsetMs} = await this.dev.getState();
    await Promise.all(
      this.clockListeners.map(listener => listener(clockOffsetMs)),
    );
  }

  /** Waits for a mail to `address`, and returns the newest. */
  async waitForMail(address: string, subject = /./) {
    const findMail = async () =>
      (await this.dev.listMail()).find(
        mail => mail.to === address && subject.test(mail.subject),
      );
    await expect.poll(findMail).toBeDefined();
    return (await findMail())!;
  }
}
