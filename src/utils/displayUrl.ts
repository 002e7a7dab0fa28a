/** Drops the scheme and a final slash: `https://shop.example/` gives `shop.example`. */
export function formatDisplayUrl(url: string): string {
  return url.replace(/^https?:\/\//, '').replace(/\/$/, '');
}
