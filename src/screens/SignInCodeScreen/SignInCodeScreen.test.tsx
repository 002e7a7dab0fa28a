import {
  advanceTime,
  createTestServer,
  enableFakeTimers,
  enterText,
  pressButton,
  renderApp,
} from '@test/app';
import { screen } from '@testing-library/react-native';

import { RESEND_DELAY_SECONDS } from './ResendButton';

const EMAIL = 'maya@example.com';

async function openCodeScreen() {
  const server = createTestServer();
  await server.scenario.createClient().post('/auth/code/request', { body: { email: EMAIL } });
  await renderApp({ server, route: `/sign-in/${EMAIL}` });
  return { server, code: await server.scenario.getCode(EMAIL) };
}

test('the sixth digit signs a new user in and opens the role choice', async () => {
  const { code } = await openCodeScreen();

  await enterText('Sign-in code', code);

  expect(await screen.findByText('How will you use Vouchmint?')).toBeVisible();
});

test('accepts a code pasted with a space in the middle', async () => {
  const { code } = await openCodeScreen();

  await enterText('Sign-in code', ` ${code.slice(0, 3)} ${code.slice(3)}\n`);

  expect(await screen.findByText('How will you use Vouchmint?')).toBeVisible();
});

test('reads full-width digits as digits', async () => {
  await openCodeScreen();

  await enterText('Sign-in code', '１２３');

  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('123');
});

test('asks for six digits when fewer are submitted', async () => {
  await openCodeScreen();

  await enterText('Sign-in code', '123');
  await pressButton('Sign in');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter the 6 digits from the email.');
});

test('a wrong code shows the refusal and empties the field', async () => {
  const { code } = await openCodeScreen();

  await enterText('Sign-in code', code === '000000' ? '111111' : '000000');

  expect(await screen.findByRole('alert')).toHaveTextContent(/code/);
  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
});

test('a connection error keeps the code for Retry', async () => {
  const { server, code } = await openCodeScreen();
  const reconnect = server.disconnectRoute('POST /auth/code/verify');
  await enterText('Sign-in code', code);
  await screen.findByText(/can’t reach Vouchmint/);

  reconnect();
  await pressButton('Retry');

  expect(await screen.findByText('How will you use Vouchmint?')).toBeVisible();
});

test('resending is disabled at first, with the time left', async () => {
  await openCodeScreen();

  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeDisabled();
  expect(screen.getByText(/Available in \d+ seconds/)).toBeVisible();
});

test('sends a new code after the delay', async () => {
  enableFakeTimers();
  const { server } = await openCodeScreen();

  await advanceTime(RESEND_DELAY_SECONDS * 1000);
  await pressButton('Send a new code');

  expect(await screen.findByText('We sent you a new code.')).toBeOnTheScreen();
  expect(server.countRequests('POST /auth/code/request')).toBe(1);
});
