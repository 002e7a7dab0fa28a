import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

import { LOOPBACK_HOST } from '../scripts/settings';

/** A loopback SMTP server that keeps each recipient's last message. */
export class Mailbox {
  private readonly messagesByEmail = new Map<string, string>();
  private readonly smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: async (stream, { envelope }, callback) => {
      const message = await text(stream);
      for (const { address } of envelope.rcptTo) this.messagesByEmail.set(address, message);
      callback();
    },
  });

  /** Starts the server and returns its SMTP_URL. */
  async start(): Promise<string> {
    // A killed instance resets its connection, which is not a failure of the mailbox.
    this.smtpServer.on('error', () => {});
    const listener = this.smtpServer.listen(0, LOOPBACK_HOST);
    await once(listener, 'listening');
    return `smtp://${LOOPBACK_HOST}:${(listener.address() as AddressInfo).port}`;
  }

  /** Returns the MIME source of the last message to `email`. */
  getMessage(email: string): string {
    const message = this.messagesByEmail.get(email);
    if (!message) throw new Error(`no message was sent to ${email}`);
    return message;
  }

  getCode(email: string): string {
    const code = /^Subject: .*?(\d{6})/m.exec(this.getMessage(email))?.[1];
    if (!code) throw new Error(`the last message to ${email} has no code in its subject`);
    return code;
  }

  stop(): void {
    this.smtpServer.close();
  }
}
