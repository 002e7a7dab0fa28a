import { Hono } from 'hono';

import type { Setup } from '@/api/types';

/** A shop with one product at 50.00, integrated as docs/brand-integration.md describes. */
export function createShop({ scriptUrl, postbackUrl, secret }: Setup) {
  const script = `<script src="${scriptUrl}" defer></script>`;
  const form = '<form method="post"><input type="hidden" name="rclid"><button>Pay</button></form>';

  return new Hono()
    .get('/', (context) => context.html(`${script}<a href="/checkout">Checkout</a>`))
    .get('/checkout', (context) => context.html(`${script}${form}`))
    .post('/checkout', async (context) => {
      const { rclid } = await context.req.parseBody();
      const { status } = await fetch(postbackUrl, {
        method: 'POST',
        headers: { Authorization: `Bearer ${secret}`, 'Content-Type': 'application/json' },
        body: JSON.stringify({
          orderRef: '1001',
          clickId: rclid,
          saleAmount: '50.00',
          currency: 'USD',
        }),
      });
      return context.text(`Postback status: ${status}`);
    });
}
