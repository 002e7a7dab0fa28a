import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createTestServer, pressButton, renderApp, type TestServer } from '@test/app';

async function downloadWithdrawals(server: TestServer) {
  const { promoter } = await server.scenario.createAvailableBalance('25.00');
  await promoter.api.post('/withdrawals');
  await renderApp({ server, user: promoter, route: '/earnings' });
  await pressButton('Statements');
  await pressButton('Download withdrawals');
}

test('opens a statement URL that needs no session token', async () => {
  const server = createTestServer();

  await downloadWithdrawals(server);

  await waitFor(() => expect(Linking.openURL).toHaveBeenCalled());
  const statementUrl = String(jest.mocked(Linking.openURL).mock.lastCall?.[0]);
  const response = await server.fetch(new Request(statementUrl));
  expect(await response.text()).toContain('25.00');
});

test('reports a statement that cannot be created', async () => {
  const server = createTestServer();
  server.disconnectRoute('POST /statements');

  await downloadWithdrawals(server);

  expect(await screen.findByText(/We can’t reach Vouchmint/)).toBeOnTheScreen();
});
