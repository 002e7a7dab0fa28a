import { screen } from '@testing-library/react-native';

import { getLanguage } from '@/i18n';
import { createTestServer, renderApp, selectOption } from '@test/app';

async function createLanguageOptions() {
  const server = createTestServer();
  const { promoter } = await server.scenario.createAvailableBalance('1234.50');
  return { server, user: promoter, route: '/settings/language' };
}

test('lists System and eight languages, with System selected', async () => {
  await renderApp(await createLanguageOptions());

  expect(await screen.findAllByRole('radio')).toHaveLength(9);
  expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
});

test('switches the language without a restart', async () => {
  await renderApp(await createLanguageOptions());

  await selectOption('日本語');

  expect(getLanguage()).toBe('ja');
});

test('formats money in the chosen language after a restart', async () => {
  const options = await createLanguageOptions();
  const app = await renderApp(options);
  await selectOption('Deutsch');
  app.unmount();

  await renderApp({ ...options, route: '/earnings' });

  expect(await screen.findByText('1.234,50 $')).toBeOnTheScreen();
});
