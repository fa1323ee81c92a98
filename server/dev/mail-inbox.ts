import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import type {Readable} from 'node:stream';
import {simpleParser} from 'mailparser';
import {SMTPServer, type SMTPServerSession} from 'smtp-server';

const CLOSE_TIMEOUT_MS = 100;

export interface ReceivedMail {
  id: string;
  to: string;
  subject: string;
  text: string;
  html: string;
  links: string[];
  receivedAt: string;
}

/** An SMTP server on loopback that keeps what it receives and relays nothing. */
export class MailInbox {
  /** Oldest first. */
  messages: ReceivedMail[] = [];
  /** When false, the server refuses connections with a temporary error. */
  isAvailable = true;

  private readonly smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: CLOSE_TIMEOUT_MS,
    onConnect: (_session, done) =>
      done(
        this.isAvailable
          ? null
          : Object.assign(new Error('Service not available'), {
              responseCode: 421,
            }),
      ),
    onData: (stream, session, done) => {
      this.storeMessage(stream, session).then(() => done(), done);
    },
  });

  get smtpUrl(): string {
    return `smtp://127.0.0.1:${(this.smtpServer.server.address() as AddressInfo).port}`;
  }

  async start(): Promise<void> {
    await once(this.smtpServer.listen(0, '127.0.0.1'), 'listening');
  }

  async stop(): Promise<void> {
    await new Promise<void>(resolve => this.smtpServer.close(resolve));
  }

  private async storeMessage(
    stream: Readable,
    session: SMTPServerSession,
  ): Promise<void> {
    const {subject = '', text = '', html} = await simpleParser(stream);
    this.messages.push({
      id: randomUUID(),
      to: session.envelope.rcptTo
        .map(recipient => recipient.address)
        .join(', '),
      subject,
      text,
      html: html || '',
      links: text.match(/https?:\/\/\S+/g) ?? [],
      receivedAt: new Date().toISOString(),
    });
  }
}
