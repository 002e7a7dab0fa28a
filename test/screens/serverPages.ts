import { randomUUID } from 'node:crypto';

import { readLogo } from '@dev/demo/logos';
import type { Scenario } from '@dev/scenario';

import type { Variant } from './variants';

const CONTENT = {
  en: {
    brandName: 'Lotus Loft',
    title: 'Bring a friend',
    description: 'A sunlit yoga studio with small classes every morning and evening.',
    funding: { amount: '500', currency: 'USD' },
  },
  de: {
    brandName: 'Kaffeeröstereigenossenschaft Oberammergau',
    title: 'Spezialitätenkaffeeverkostung mit Röstereiführung für zwei Personen am Samstag',
    description: 'Drei Kaffees, frisch aus der Rösttrommel.\nDienstag bis Samstag, 10 bis 18 Uhr.',
    funding: { amount: '9876543.21', currency: 'EUR' },
  },
  ja: {
    brandName: '株式会社北鎌倉スペシャルティコーヒー焙煎所',
    title:
      '焙煎したてのスペシャルティコーヒー三種の飲み比べと焙煎所見学、初回限定キャンペーン実施中',
    description: '焙煎したての三種類をお楽しみください。\n火曜日から土曜日、10時から18時まで。',
    funding: { amount: '9876543', currency: 'JPY' },
  },
};

async function createOfferPages(scenario: Scenario, language: Variant['language']) {
  const { brandName, title, description } = CONTENT[language];
  const createOffer = async (website: string | null) => {
    const owner = await scenario.createBrandOwner({
      brand: { name: brandName, category: 'local', website },
    });
    const fields = { title, description, destinationUrl: null, acceptsLinkCodes: true };
    return scenario.createReferral(fields, { owner });
  };
  const active = await createOffer('https://lotus.example');
  await scenario.uploadLogo(active.owner, await readLogo('lotus.png'));
  const paused = await createOffer('https://lotus.example');
  await paused.owner.api.post('/campaigns/{id}/pause', { path: { id: paused.campaign.id } });
  const archived = await createOffer(null);
  await archived.owner.api.post('/campaigns/{id}/archive', { path: { id: archived.campaign.id } });

  return {
    'page-offer.active': active.link.url,
    'page-offer.paused': paused.link.url,
    'page-offer.archived': archived.link.url,
  };
}

export async function createCheckoutPages(scenario: Scenario, language: Variant['language']) {
  const { api } = await scenario.createBrandOwner();
  const createCheckout = async (result?: 'complete' | 'fail') => {
    const funding = await api.post('/fundings', { body: CONTENT[language].funding });
    if (result) await scenario.settleFunding(funding, result);
    return funding.checkoutUrl;
  };

  return {
    'page-checkout.created': await createCheckout(),
    'page-checkout.completed': await createCheckout('complete'),
    'page-checkout.failed': await createCheckout('fail'),
  };
}

/** Creates the data of every page that a healthy server renders. Returns URLs by `SCREEN.STATE`. */
export async function createServerPages(scenario: Scenario, language: Variant['language']) {
  return {
    ...(await createOfferPages(scenario, language)),
    ...(await createCheckoutPages(scenario, language)),
    'page-checkout.unknown': `/checkout/${randomUUID()}`,
    'page-link.unknown': '/r/K7M2QX9A',
    'page-statement.expired': '/statements/expired',
  };
}
