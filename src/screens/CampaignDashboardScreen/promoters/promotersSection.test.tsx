import { screen, waitFor } from '@testing-library/react-native';

import { createOwnedReferral, renderApp, selectOption } from '@test/app';

/** Maya has one click and one sale; Leo has two clicks and no sale. */
async function openPromoters() {
  const fixture = await createOwnedReferral('dashboard?section=promoters');
  const { scenario } = fixture;
  const link = await scenario.joinCampaign(
    await scenario.createPromoter({ displayName: 'Leo' }),
    fixture.campaign,
  );
  await scenario.createConversion(fixture);
  await scenario.createClick(link);
  await scenario.createClick(link);
  await renderApp(fixture);
  await screen.findByText('Leo');
}

function getPromoterNames() {
  return screen.getAllByText(/^(Maya Chen|Leo)$/).map((element) => element.props.children);
}

test('a row names each of its figures for screen readers', async () => {
  await openPromoters();

  expect(
    screen.getByLabelText('Maya Chen, Clicks: 1, Conversions: 1, Earnings: $6.00'),
  ).toBeOnTheScreen();
});

test('promoters are ordered by earnings at first', async () => {
  await openPromoters();

  expect(getPromoterNames()).toEqual(['Maya Chen', 'Leo']);
});

test('a column header sorts by its column', async () => {
  await openPromoters();

  await selectOption('Sort by Clicks');

  await waitFor(() => expect(getPromoterNames()).toEqual(['Leo', 'Maya Chen']));
});
