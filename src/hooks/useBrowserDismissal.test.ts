import { createTestServer, renderApp } from '@test/app';
import { act, screen } from '@testing-library/react-native';
import { dismissBrowser } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';

jest.mock('expo-web-browser', () => ({ dismissBrowser: jest.fn(async () => ({})) }));

/** Opens Funding, then follows the link of a server page's Back to the app button. */
async function returnFromCheckout() {
  const server = createTestServer();
  await renderApp({ server, user: await server.scenario.createBrandOwner(), route: '/earnings' });
  await screen.findByRole('heading', { name: 'Funding' });
  await act(async () => {
    for (const [, listener] of jest.mocked(Linking.addEventListener).mock.calls) {
      listener({ url: 'vouchmint://' });
    }
  });
}

test('a link back to the app dismisses the in-app browser on iOS only', async () => {
  await returnFromCheckout();

  expect(dismissBrowser).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

test('a link back to the app keeps the current screen', async () => {
  await returnFromCheckout();

  expect(screen.getByRole('heading', { name: 'Funding' })).toBeVisible();
});
