import { i18n } from '@/i18n';

import { createProductLinkSchema } from './productLinkSchema';

test.each([
  ['www.shop.example/p', 'shop.example'],
  ['shop.example/p', 'www.shop.example'],
])('the refusal of %s for the host %s names www as the cause', async (productUrl, host) => {
  const validation = createProductLinkSchema(host, i18n.t).validate({ productUrl });

  await expect(validation).rejects.toThrow(
    `count as different sites. Start the address with ${host}.`,
  );
});
