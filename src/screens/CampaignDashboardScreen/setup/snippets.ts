import type { Setup } from '@/api/types';
import { roundMoney } from '@/utils/money';

export type GuideName = 'test' | 'script' | 'sale' | 'linkCode' | 'refund';

const EXAMPLE_SALE_AMOUNT = '50';

/** Builds the text that a guide offers to copy. Words in capitals are for the reader to replace. */
export function buildSnippet(guide: GuideName, setup: Setup, currency: string): string {
  const { postbackUrl, refundUrl, scriptUrl, secret, testClickId } = setup;
  const sale = { saleAmount: roundMoney(EXAMPLE_SALE_AMOUNT, currency), currency };

  switch (guide) {
    case 'test':
      return buildCurlCommand(postbackUrl, {
        secret,
        orderRef: 'test-1',
        clickId: testClickId,
        ...sale,
        test: 'true',
      });
    case 'script':
      return `<script src="${scriptUrl}" defer></script>\n\n<input type="hidden" name="rclid">`;
    case 'sale':
      return buildCurlCommand(postbackUrl, {
        secret,
        orderRef: 'ORDER_ID',
        clickId: 'RCLID',
        ...sale,
      });
    case 'linkCode':
      return buildCurlCommand(postbackUrl, {
        secret,
        orderRef: 'ORDER_ID',
        linkCode: 'LINK_CODE',
        ...sale,
      });
    case 'refund':
      return buildCurlCommand(refundUrl, { secret, orderRef: 'ORDER_ID', refundRef: 'REFUND_ID' });
  }
}

/** The values of `fields` must be URL-safe: they are neither quoted nor encoded. */
function buildCurlCommand(url: string, fields: Record<string, string>): string {
  const options = Object.entries(fields).map(([name, value]) => `-d ${name}=${value}`);
  return [`curl ${url}`, ...options].join(' \\\n  ');
}
