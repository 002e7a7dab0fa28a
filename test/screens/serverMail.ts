import type { Mailbox } from '@dev/deployment/Mailbox';
import PostalMime from 'postal-mime';

import type { ApiClient } from '@/api/client';

import { SoftwareAuthenticator } from '../contract/SoftwareAuthenticator';

/** Has the server send every mail to the user of `api`. Returns HTML by `SCREEN.STATE`. */
export async function collectServerMail(api: ApiClient, mailbox: Mailbox, publicUrl: string) {
  const { email } = await api.get('/me');
  const readHtmlAfter = async (request: Promise<unknown>) => {
    await request;
    const { html, subject } = await PostalMime.parse(mailbox.getMessage(email));
    if (!html) throw new Error(`the message "${subject}" has no HTML part`);
    return html;
  };

  return {
    'mail-sign-in.filled': await readHtmlAfter(api.post('/auth/code/request', { body: { email } })),
    'mail-payout-email.filled': await readHtmlAfter(api.post('/me/payout-email/code')),
    'mail-passkey-added.filled': await readHtmlAfter(
      new SoftwareAuthenticator(publicUrl).registerPasskey(api),
    ),
  };
}
