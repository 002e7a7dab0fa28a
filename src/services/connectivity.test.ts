import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createDeviceConnectivity } from './connectivity';

const connectivity = createDeviceConnectivity('https://api.example');

test('checks reachability against the API and no third party', () => {
  connectivity.subscribe(jest.fn());

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://api.example/config' }),
  );
});

test.each([
  { isInternetReachable: true, expected: true },
  { isInternetReachable: null, expected: true },
  { isInternetReachable: false, expected: false },
])(
  'reports $expected when isInternetReachable is $isInternetReachable',
  ({ expected, ...state }) => {
    const listener = jest.fn();
    connectivity.subscribe(listener);

    jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0](state as NetInfoState);

    expect(listener).toHaveBeenCalledWith(expected);
  },
);

test('checks the connection again on return to the foreground', () => {
  connectivity.subscribe(jest.fn());

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
