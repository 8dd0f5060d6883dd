import type { GoogleAuthorization } from '@/src/types/driveServices';
import type { KeyValueStorage } from '@/src/types/planServices';

import type { DevSettings } from '../devSettings';

const ACCOUNT_KEY = 'fakeGoogleAccount';

export type FakeDriveSettings = Pick<DevSettings, 'driveAccount' | 'driveFailure'>;

/**
 * Signs in without a dialog. A token is `<failure>:<account>`, so the fake Drive keeps no state
 * about failures and one client's failure does not reach another.
 */
export function createFakeAuthorization(
  storage: KeyValueStorage,
  getSettings: () => FakeDriveSettings,
): GoogleAuthorization {
  let isTokenFresh = false;
  return {
    isConfigured: () => getSettings().driveFailure !== 'notConfigured',
    async signIn() {
      if (getSettings().driveFailure === 'denySignIn') return false;
      await storage.setItem(ACCOUNT_KEY, getSettings().driveAccount);
      return true;
    },
    signOut: () => storage.setItem(ACCOUNT_KEY, ''),
    async getAccessToken() {
      const account = await storage.getItem(ACCOUNT_KEY);
      const { driveFailure } = getSettings();
      const failure = driveFailure === 'expiredToken' && isTokenFresh ? 'none' : driveFailure;
      isTokenFresh = false;
      return account ? `${failure}:${account}` : null;
    },
    async discardAccessToken() {
      isTokenFresh = true;
    },
  };
}
