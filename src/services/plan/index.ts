import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { getUptimeAsync } from 'expo-device';

import type { PlanServices } from '@/src/types/planServices';

import { BUGSNAG_NOTIFY_URL, startCrashReporter } from './crashReporter';
import { deviceSecureStorage } from './secureStorage';
import { unconfiguredAds, unconfiguredBilling } from './unconfigured';

export function createDevicePlanServices(): PlanServices {
  return {
    ads: unconfiguredAds,
    billing: unconfiguredBilling,
    crashReporter: startCrashReporter({
      apiKey: Constants.expoConfig?.extra?.bugsnag?.apiKey,
      notifyUrl: BUGSNAG_NOTIFY_URL,
    }),
    secureStorage: deviceSecureStorage,
    settingsStorage: AsyncStorage,
    getUptimeMs: getUptimeAsync,
  };
}
