import { createTestServer, createTestServices, pressButton, renderApp } from '@test/app';
import { screen } from '@testing-library/react-native';

test('Restart recovers from an error thrown while rendering', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const services = createTestServices(createTestServer());
  services.passkeys.isSupported.mockImplementation(() => {
    throw new Error('native module failed');
  });
  await renderApp({ services });
  await screen.findByText('Something went wrong');

  services.passkeys.isSupported.mockReturnValue(true);
  await pressButton('Restart');

  expect(await screen.findByLabelText('Email address')).toBeVisible();
});
