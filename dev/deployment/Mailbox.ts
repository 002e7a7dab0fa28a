import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

import { LOOPBACK_HOST } from '../scripts/settings';

/** A loopback SMTP server that keeps each recipient's last sign-in code. */
export class Mailbox {
  private readonly codesByEmail = new Map<string, string | undefined>();
  private readonly smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: async (stream, { envelope }, callback) => {
      const code = /^Subject: .*?(\d{6})/m.exec(await text(stream))?.[1];
      for (const { address } of envelope.rcptTo) this.codesByEmail.set(address, code);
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

  getCode(email: string): string {
    const code = this.codesByEmail.get(email);
    if (!code) throw new Error(`no code was mailed to ${email}`);
    return code;
  }

  stop(): void {
    this.smtpServer.close();
  }
}
