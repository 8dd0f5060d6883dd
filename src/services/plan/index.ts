import AsyncStorage from '@react-native-async-storage/async-storage';
import { getUptimeAsync } from 'expo-device';

import type { PlanServices } from '@/src/types/planServices';

import { deviceSecureStorage } from './secureStorage';
import { unconfiguredAds, unconfiguredBilling } from './unconfigured';

export function createDevicePlanServices(): PlanServices {
  return {
    ads: unconfiguredAds,
    billing: unconfiguredBilling,
    crashReporter: { reportError: console.error },
    secureStorage: deviceSecureStorage,
    settingsStorage: AsyncStorage,
    getUptimeMs: getUptimeAsync,
  };
}
