import type { ShareChannel } from '@/constants/channels';

export interface ShareOptions {
  channel?: ShareChannel;
  productUrl?: string;
}

/** Adds the channel as `c` and the product page as `to` to a link's URL, which has no query. */
export function buildShareUrl(linkUrl: string, { channel, productUrl }: ShareOptions): string {
  const query = [channel && `c=${channel}`, productUrl && `to=${encodeURIComponent(productUrl)}`]
    .filter(Boolean)
    .join('&');

  return query ? `${linkUrl}?${query}` : linkUrl;
}
