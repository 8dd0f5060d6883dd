import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { getUptimeAsync } from 'expo-device';

import type { PlanServices } from '@/src/types/planServices';

import { getNotifyUrl, startCrashReporter } from './crashReporter';
import { deviceSecureStorage } from './secureStorage';
import { unconfiguredAds, unconfiguredBilling } from './unconfigured';

export function createDevicePlanServices(): PlanServices {
  const apiKey: string | undefined = Constants.expoConfig?.extra?.bugsnag?.apiKey;
  return {
    ads: unconfiguredAds,
    billing: unconfiguredBilling,
    crashReporter: startCrashReporter({ apiKey, notifyUrl: getNotifyUrl(apiKey) }),
    secureStorage: deviceSecureStorage,
    settingsStorage: AsyncStorage,
    getUptimeMs: getUptimeAsync,
  };
}
