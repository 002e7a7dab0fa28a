import { get } from 'react-native-passkeys';

import { devicePasskeys } from './passkeys';

jest.mock('react-native-passkeys', () => ({ get: jest.fn() }));

test.each([
  ['iOS', { code: 'ERR_USER_CANCELLED' }],
  ['Android', { code: 'Passkey Get', message: 'UserCancelled' }],
  [
    'an Android provider',
    { code: 'Passkey Get', message: 'DomError: NotAllowedError - Cancelled' },
  ],
])('resolves to null for the cancellation error of %s', async (_, errorFields) => {
  jest.mocked(get).mockRejectedValue(Object.assign(new Error(), errorFields));

  expect(await devicePasskeys.getCredential({})).toBeNull();
});

test('rejects with any other error', async () => {
  jest.mocked(get).mockRejectedValue(new Error('NoCredentials'));

  await expect(devicePasskeys.getCredential({})).rejects.toThrow('NoCredentials');
});

test('replaces null extension results with an empty object', async () => {
  jest.mocked(get).mockResolvedValue({ id: 'credential', clientExtensionResults: null });

  expect(await devicePasskeys.getCredential({})).toEqual({
    id: 'credential',
    clientExtensionResults: {},
  });
});
