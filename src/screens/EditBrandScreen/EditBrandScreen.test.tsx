import { screen } from '@testing-library/react-native';

import { createTestServer, enterText, pressButton, renderApp } from '@test/app';

test.each([
  ['adds the scheme to a website', 'cafe.example/menu', 'https://cafe.example/menu'],
  ['removes the website of a local business', '', null],
])('%s', async (_, input, expectedWebsite) => {
  const server = createTestServer();
  const owner = await server.scenario.createBrandOwner({
    brand: { category: 'local', website: 'https://old.example' },
  });
  await renderApp({ server, user: owner, route: '/profile/brand' });

  await enterText('Website', input);
  await pressButton('Save');

  await screen.findByText('Saved');
  expect(await owner.api.get('/me/brand')).toMatchObject({ website: expectedWebsite });
});
