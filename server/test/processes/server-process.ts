import {type ChildProcess, fork} from 'node:child_process';
import {once} from 'node:events';

export const SERVER_ENTRY_POINT = 'test/processes/server-main.js';

/** A child process that serves HTTP on loopback, and answers commands through parent-channel.ts. */
export class ServerProcess {
  /** Null while the process is not listening. */
  url: string | null = null;
  private child?: ChildProcess;
  private exit: Promise<unknown> = Promise.resolve();

  /** `output` is the file descriptor that receives the process's log. */
  constructor(
    private readonly modulePath: string,
    private readonly environment: Record<string, string>,
    private readonly output: number | 'inherit' = 'inherit',
  ) {}

  async start(): Promise<void> {
    this.child = fork(this.modulePath, {
      env: {
        ...process.env,
        PORT: '0',
        LISTEN_ADDRESS: '127.0.0.1',
        ...this.environment,
      },
      execArgv: ['--enable-source-maps', '--expose-gc'],
      stdio: ['ignore', this.output, 'inherit', 'ipc'],
    });
    this.exit = once(this.child, 'exit');
    this.url = await this.receiveResult<string>();
  }

  async stop(signal: 'SIGTERM' | 'SIGKILL'): Promise<void> {
    this.url = null;
    this.child?.kill(signal);
    await this.exit;
  }

  /** Suspends the process with its connections open, like a machine that lost its network. */
  suspend(): void {
    this.child?.kill('SIGSTOP');
  }

  /** One command at a time. */
  sendCommand<Result>(command: string, argument = ''): Promise<Result> {
    this.child?.send([command, argument]);
    return this.receiveResult();
  }

  private async receiveResult<Result>(): Promise<Result> {
    const [message] = await Promise.race([
      once(this.child!, 'message'),
      this.exit.then(() =>
        Promise.reject(new Error(`${this.modulePath} has exited`)),
      ),
    ]);
    return message.result;
  }
}
