import type { ShareChannel } from '@/constants/channels';

export interface ShareOptions {
  channel?: ShareChannel;
  productUrl?: string;
}

/** Adds the channel as `c` and the product page as `to` to a link's URL. */
export function buildShareUrl(linkUrl: string, { channel, productUrl }: ShareOptions): string {
  const url = new URL(linkUrl);
  if (channel) url.searchParams.set('c', channel);
  if (productUrl) url.searchParams.set('to', productUrl);
  return url.href;
}
