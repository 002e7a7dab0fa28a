import { screen } from '@testing-library/react-native';

import { Skeleton } from '@/components/Skeleton';
import { createTestServer, renderApp } from '@test/app';

const UNSAVED_ID = '00000000-0000-7000-8000-000000000000';

test.each([
  `/brands/${UNSAVED_ID}`,
  `/campaigns/${UNSAVED_ID}`,
  `/campaigns/${UNSAVED_ID}/dashboard`,
  `/links/${UNSAVED_ID}`,
  '/earnings',
])('%s drops its skeleton when the device goes offline while it loads', async (route) => {
  const server = createTestServer();
  const user = await server.scenario.createBrandOwner({ roles: ['promoter', 'brand'] });
  server.hangRoute('GET /(brands|campaigns|links|earnings).*');
  const { setOnline } = await renderApp({ server, user, route });
  await screen.findByLabelText('Loading');

  await setOnline(false);

  await screen.findByText('Not saved on this phone yet');
  expect(screen.UNSAFE_queryAllByType(Skeleton)).toHaveLength(0);
});
