import { GoogleOneTapSignIn } from 'react-native-nitro-google-signin';

import { DRIVE_SCOPE, type GoogleAuthorization } from '@/src/types/driveServices';

/** Asks Android's `AuthorizationClient` for the Drive scope alone. It shows no dialog once that is granted. */
async function requestAccessToken(): Promise<string | null> {
  return (await GoogleOneTapSignIn.requestScopes([DRIVE_SCOPE])).accessToken;
}

export function createGoogleAuthorization({ web: webClientId }: { web?: string }): GoogleAuthorization {
  if (webClientId) GoogleOneTapSignIn.configure({ webClientId });
  return {
    isConfigured: () => Boolean(webClientId),
    async signIn() {
      await GoogleOneTapSignIn.checkPlayServices();
      if ((await GoogleOneTapSignIn.presentExplicitSignIn()).type !== 'success') return false;
      // The library rejects when the user declines the consent screen.
      const accessToken = await requestAccessToken().catch(() => null);
      if (!accessToken) await GoogleOneTapSignIn.signOut();
      return accessToken !== null;
    },
    signOut: () => GoogleOneTapSignIn.signOut(),
    getAccessToken: async () => (GoogleOneTapSignIn.getCurrentUser() ? requestAccessToken() : null),
    discardAccessToken: (accessToken) => GoogleOneTapSignIn.clearCachedAccessToken(accessToken),
  };
}
