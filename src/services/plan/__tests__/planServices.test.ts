import AsyncStorage from '@react-native-async-storage/async-storage';
import { setItemAsync } from 'expo-secure-store';

import { createDevicePlanServices } from '..';

jest.mock('expo-secure-store', () => ({ getItemAsync: jest.fn(), setItemAsync: jest.fn() }));

const services = createDevicePlanServices();

it('skips every ad', async () => {
  const request = { isPersonalized: false, onDisplay: jest.fn(), signal: new AbortController().signal };

  expect(await services.ads.showInterstitial(request)).toBe('skipped');
});

it.each(['getEntitlement', 'buyPlan', 'restorePurchases'] as const)('rejects billing.%s', async (method) => {
  await expect(services.billing[method]()).rejects.toThrow('no store connection');
});

it('writes secure values to expo-secure-store', async () => {
  await services.secureStorage.setItem('entitlement', 'token');

  expect(setItemAsync).toHaveBeenCalledWith('entitlement', 'token');
});

it('writes settings to AsyncStorage', async () => {
  await services.settingsStorage.setItem('settings', '{}');

  expect(await AsyncStorage.getItem('settings')).toBe('{}');
});
