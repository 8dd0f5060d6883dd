import { getNetworkStateAsync } from 'expo-network';

import { deviceConnectivity } from '../connectivity';

jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));

it.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false }, false],
])('maps the network state %j to online = %s', async (state, expected) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(state);

  expect(await deviceConnectivity.isOnline()).toBe(expected);
});
