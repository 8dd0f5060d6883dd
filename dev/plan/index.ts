import AsyncStorage from '@react-native-async-storage/async-storage';
import { getUptimeAsync } from 'expo-device';
import { Platform } from 'react-native';

import { deviceSecureStorage } from '@/src/services/plan/secureStorage';
import type { KeyValueStorage, PlanServices } from '@/src/types/planServices';

import { fakeAds } from './fakeAds';
import { fakeBilling } from './fakeBilling';

const browserSecureStorage: KeyValueStorage = {
  getItem: async (key) => localStorage.getItem(`fakeSecureStorage.${key}`),
  setItem: async (key, value) => localStorage.setItem(`fakeSecureStorage.${key}`, value),
};

export function createDevPlanServices(): PlanServices {
  const isBrowser = Platform.OS === 'web';
  return {
    ads: fakeAds,
    billing: fakeBilling,
    crashReporter: { reportError: (error) => console.info('Crash report:', error) },
    secureStorage: isBrowser ? browserSecureStorage : deviceSecureStorage,
    settingsStorage: AsyncStorage,
    getUptimeMs: isBrowser ? async () => Date.now() : getUptimeAsync,
  };
}
