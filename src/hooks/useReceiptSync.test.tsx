import { createTestServer, createTestServices, renderApp } from '@test/app';
import { waitFor } from '@testing-library/react-native';

test('the receipt that the store holds activates the plan at launch', async () => {
  const server = createTestServer();
  const owner = await server.scenario.createBrandOwner({ hasPlan: false });
  const services = createTestServices(server);
  await services.billing.purchase('brand_monthly');

  await renderApp({ services, user: owner });

  await waitFor(async () => expect((await owner.api.get('/me/brand')).planStatus).toBe('active'));
});
