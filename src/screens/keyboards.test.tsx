import { createOwnedReferral, renderApp } from '@test/app';
import { screen } from '@testing-library/react-native';

const EMAIL_PROPS = { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none' };
const URL_PROPS = { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false };

test.each([
  ['Email address', '/welcome', { ...EMAIL_PROPS, returnKeyType: 'send' }],
  [
    'Sign-in code',
    '/sign-in/ana@example.com',
    { inputMode: 'numeric', autoComplete: 'one-time-code' },
  ],
])('%s on %s has its keyboard and autofill', async (label, route, expectedProps) => {
  await renderApp({ route });

  expect((await screen.findByLabelText(label)).props).toMatchObject(expectedProps);
});

test.each([
  ['Display name', '/profile/edit', { autoComplete: 'name', autoCapitalize: 'words' }],
  ['Website', '/profile/brand', URL_PROPS],
  ['Payout email', '/settings/payout', EMAIL_PROPS],
  ['Destination', '/editor', { ...URL_PROPS, returnKeyType: 'next' }],
  ['Commission', '/editor', { inputMode: 'decimal' }],
  ['Promoter’s code', '/campaigns/ID/sale', { autoCapitalize: 'characters', autoCorrect: false }],
  ['Sale amount', '/campaigns/ID/sale', { inputMode: 'decimal' }],
])('%s on %s has its keyboard', async (label, route, expectedProps) => {
  const fixture = await createOwnedReferral('sale', { acceptsLinkCodes: true });

  await renderApp({ ...fixture, route: route.replace('ID', fixture.campaign.id) });

  expect((await screen.findByLabelText(label)).props).toMatchObject(expectedProps);
});
