import {randomUUID} from 'node:crypto';
import {Injectable, type OnModuleInit} from '@nestjs/common';
import {createTransport, type Transporter} from 'nodemailer';
import type {EntityManager} from 'typeorm';
import {Settings} from '../config/settings';
import {CredentialCipher} from '../crypto/credential-cipher';
import {JobQueue} from '../jobs/job-queue';
import {createSetupContent, createSignInContent} from './mail-contents';
import {
  type MailContent,
  renderMailHtml,
  renderMailText,
} from './mail-template';

const SEND_MAIL_TASK = 'sendMail';
const SMTP_TIMEOUT_MS = 20_000;
/** The seventh attempt starts after about 11 minutes, while the link is still valid. */
const SIGN_IN_MAX_ATTEMPTS = 7;
/** A person is waiting for this mail, so it precedes other queued mail. */
const SIGN_IN_PRIORITY = -10;

interface QueuedMail {
  id: string;
  recipient: string;
  content: MailContent;
}

/** The mail is encrypted in the queue, because a sign-in link is a credential. */
interface SendMailPayload {
  encryptedMail: string;
}

/** Queues mail in the caller's transaction. The queue retries while the SMTP server is down. */
@Injectable()
export class MailService implements OnModuleInit {
  private readonly transport: Transporter;

  constructor(
    private readonly settings: Settings,
    private readonly cipher: CredentialCipher,
    private readonly jobs: JobQueue,
  ) {
    this.transport = createTransport({
      url: settings.smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    });
  }

  onModuleInit(): void {
    this.jobs.registerTask<SendMailPayload>(SEND_MAIL_TASK, payload =>
      this.sendMail(payload),
    );
  }

  async queueMail(
    manager: EntityManager,
    recipient: string,
    content: MailContent,
  ): Promise<void> {
    await this.jobs.addJob(
      manager,
      SEND_MAIL_TASK,
      this.createPayload(recipient, content),
    );
  }

  async queueSetupMail(
    manager: EntityManager,
    recipient: string,
  ): Promise<void> {
    await this.queueMail(
      manager,
      recipient,
      createSetupContent(`${this.settings.publicUrl}/open`),
    );
  }

  async queueSignInMail(
    manager: EntityManager,
    recipient: string,
    url: string,
    lifetimeMinutes: number,
  ): Promise<void> {
    const payload = this.createPayload(
      recipient,
      createSignInContent(url, lifetimeMinutes),
    );
    await this.jobs.addJob(manager, SEND_MAIL_TASK, payload, {
      maxAttempts: SIGN_IN_MAX_ATTEMPTS,
      priority: SIGN_IN_PRIORITY,
    });
  }

  private createPayload(
    recipient: string,
    content: MailContent,
  ): SendMailPayload {
    const mail: QueuedMail = {id: randomUUID(), recipient, content};
    return {encryptedMail: this.cipher.encrypt(JSON.stringify(mail))};
  }

  private async sendMail({encryptedMail}: SendMailPayload): Promise<void> {
    const {id, recipient, content}: QueuedMail = JSON.parse(
      this.cipher.decrypt(encryptedMail),
    );
    await this.transport.sendMail({
      // A stable Message-ID lets the mailbox discard the copy that a crash after delivery would send.
      messageId: `<${id}@${new URL(this.settings.publicUrl).hostname}>`,
      from: this.settings.mailFrom,
      to: {name: '', address: recipient},
      subject: content.subject,
      text: renderMailText(content),
      html: renderMailHtml(content),
    });
  }
}
