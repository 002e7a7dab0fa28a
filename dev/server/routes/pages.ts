// The routes that a browser opens: links, files and the fake checkout.
import { randomUUID } from 'node:crypto';

import { Hono } from 'hono';
import { html } from 'hono/html';

import type { Channel, Funding } from '@/api/types';
import { SHARE_CHANNELS } from '@/constants/channels';

import { requireRow } from '../access';
import { getTerms } from '../domain/campaigns';
import { findLinkByCode, reserveFunds } from '../domain/conversions';
import { notifyUser, publishLinkChange, publishTopics } from '../domain/notifications';
import { refuseRequest } from '../errors';
import type { State } from '../state';

type Html = ReturnType<typeof html>;

function renderPage(title: string, content: Html): Html {
  return html`<!doctype html>
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>${title}</title>
    <style>
      body {
        font: 18px system-ui;
        margin: 15vh 24px;
        text-align: center;
      }
      button {
        font: inherit;
        padding: 12px 24px;
      }
    </style>
    <h1>${title}</h1>
    ${content}`;
}

/** Returns `productUrl` if it is on the destination's host, and the destination otherwise. */
function selectTarget(destinationUrl: string, productUrl = ''): URL {
  const destination = new URL(destinationUrl);
  const product = URL.parse(productUrl);
  return product?.host === destination.host ? product : destination;
}

function settleFunding(state: State, funding: Funding, status: 'completed' | 'failed'): void {
  if (funding.status === 'completed') return;
  const brand = requireRow(state.brands, funding.brandId);
  funding.status = status;
  publishTopics(state, brand.ownerId, ['funding', 'campaigns']);
  if (status === 'failed') return;

  const { amount, currency } = funding;
  funding.completedAt = state.now;
  reserveFunds(state, brand, currency);
  notifyUser(state, brand.ownerId, 'funds_received', { amount, currency });
}

export function createPageRoutes(state: State): Hono {
  return new Hono()
    .get('/r/:code', (context) => {
      const { req } = context;
      const link = findLinkByCode(state, req.param('code')) ?? refuseRequest('not_found');
      const { code, campaign } = link;
      const channel: Channel = SHARE_CHANNELS.find((name) => name === req.query('c')) ?? 'direct';
      const click = { id: randomUUID(), channel, clickedAt: state.now, terms: getTerms(campaign) };
      link.clicks.unshift(click);
      publishLinkChange(state, link);

      context.header('Cache-Control', 'no-store');
      if (!campaign.destinationUrl) {
        return context.html(
          renderPage(
            campaign.title,
            html`<p>Show this code at ${campaign.brand.name}: <b>${code}</b></p>`,
          ),
        );
      }
      const target = selectTarget(campaign.destinationUrl, req.query('to'));
      target.searchParams.set('ref', code);
      target.searchParams.set('rclid', click.id);
      return context.redirect(target.href);
    })
    .get('/files/:id', async (context) => {
      const file = state.filesById.get(context.req.param('id')) ?? refuseRequest('not_found');
      return context.body(await file.arrayBuffer(), 200, { 'Content-Type': file.type });
    })
    .get('/dev/checkout/:id', (context) => {
      const { id, amount, currency, status } = requireRow(state.fundings, context.req.param('id'));
      const form = html`<p>${amount} ${currency}: ${status}</p>
        <form method="post">
          <button formaction="${id}/complete">Complete</button>
          <button formaction="${id}/fail">Fail</button>
        </form>`;
      return context.html(renderPage('Test checkout', form));
    })
    .post('/dev/checkout/:id/:result{complete|fail}', (context) => {
      const { id, result } = context.req.param();
      settleFunding(
        state,
        requireRow(state.fundings, id),
        result === 'complete' ? 'completed' : 'failed',
      );
      return context.redirect(`/dev/checkout/${id}`, 303);
    });
}
