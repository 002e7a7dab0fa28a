import { TEST_LOGINS } from '@dev/demo/logins';
import type { Scenario } from '@dev/scenario';

const SEVEN_FIGURE_AMOUNT = '1234567.89';
const DECIDED_CONVERSION_COUNT = 10;

const TEXTS = {
  de: {
    displayName: 'Maximiliane Schwarzenberger-Hohenstein',
    brandName: 'Kaffeeröstereigenossenschaft Oberammergau',
    title: 'Frisch geröstete Spezialitätenkaffees im Monatsabonnement, versandkostenfrei',
    description: 'Montags geröstet, donnerstags geliefert. Jede Lieferung lässt sich aussetzen.',
    reason: 'Die Bestellung wurde innerhalb der Widerrufsfrist storniert.',
  },
  ja: {
    displayName: '勅使河原さくら（コーヒーと暮らしの研究室）',
    brandName: '株式会社北鎌倉スペシャルティコーヒー焙煎所',
    title:
      '焙煎したてのスペシャルティコーヒーが毎月届く定期便、初回限定の送料無料キャンペーン実施中',
    description: '月曜日に焙煎し、木曜日にお届けします。配送はいつでもお休みできます。',
    reason: '返品期間内にご注文がキャンセルされました。',
  },
};

/** Gives the test logins long names in `language`, and seven-figure amounts in every state. */
export async function seedLongContent(scenario: Scenario, language: keyof typeof TEXTS) {
  const { displayName, brandName, title, description, reason } = TEXTS[language];
  await scenario.advanceClock(-14);
  const promoter = await scenario.createPromoter({ email: TEST_LOGINS.promoter, displayName });
  const owner = await scenario.createBrandOwner({
    email: TEST_LOGINS.brand,
    displayName,
    brand: { name: brandName },
  });
  const accounts = { owner, promoter };
  const texts = { title, description, terms: description };
  const fixed = {
    ...texts,
    commissionType: 'fixed',
    commissionValue: SEVEN_FIGURE_AMOUNT,
  } as const;

  await scenario.createCampaign(owner, fixed);
  for (const route of ['/campaigns/{id}/archive', '/campaigns/{id}/pause'] as const) {
    const { campaign } = await scenario.createReferral(texts, accounts);
    await owner.api.post(route, { path: { id: campaign.id } });
  }
  await scenario.createReferral({ ...fixed, acceptsLinkCodes: true }, accounts);
  const referral = await scenario.createReferral({ ...texts, budgetCap: '9999999' }, accounts);
  await scenario.fundBrand(owner, '9876543.21');

  const createSale = () => scenario.createConversion(referral, { saleAmount: SEVEN_FIGURE_AMOUNT });
  const approveSales = async () => {
    for (let index = 0; index < DECIDED_CONVERSION_COUNT; index++)
      await scenario.approveConversion(owner, await createSale());
  };

  await approveSales();
  for (const mode of ['fail', 'complete'] as const) {
    await scenario.setPayoutMode(mode);
    await promoter.api.post('/withdrawals');
    await scenario.runJobs();
  }
  await scenario.setClock(null);
  await approveSales();
  await scenario.rejectConversion(owner, await createSale(), reason);
  await scenario.createConversion(referral, { saleAmount: '9876543.21' });
  await owner.api.post('/fundings', { body: { amount: SEVEN_FIGURE_AMOUNT, currency: 'USD' } });
  await scenario.runJobs();
}
