// Google's iOS SDK always adds the email and profile scopes. This runs the same system sign-in sheet
// with the Drive scope alone. Android has its own implementation in googleAuthorization.android.ts.
import { AuthRequest, exchangeCodeAsync, Prompt, refreshAsync, TokenError } from 'expo-auth-session';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import { DRIVE_SCOPE, type GoogleAuthorization } from '@/src/types/driveServices';

const REFRESH_TOKEN_KEY = 'googleRefreshToken';
const ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

export function createGoogleAuthorization({ ios: clientId = '' }: { ios?: string }): GoogleAuthorization {
  const redirectUri = `${clientId.split('.').reverse().join('.')}:/oauth2redirect`;
  let accessToken: string | null = null;

  async function signOut(): Promise<void> {
    accessToken = null;
    await deleteItemAsync(REFRESH_TOKEN_KEY);
  }

  async function refreshAccessToken(): Promise<string | null> {
    const refreshToken = await getItemAsync(REFRESH_TOKEN_KEY);
    if (!refreshToken) return null;
    try {
      return (await refreshAsync({ clientId, refreshToken }, ENDPOINTS)).accessToken;
    } catch (error) {
      const isAccessRevoked = error instanceof TokenError && error.code === 'invalid_grant';
      if (!isAccessRevoked) throw error;
      await signOut();
      return null;
    }
  }

  return {
    isConfigured: () => clientId !== '',
    async signIn() {
      const request = new AuthRequest({
        clientId,
        redirectUri,
        scopes: [DRIVE_SCOPE],
        prompt: Prompt.SelectAccount,
      });
      const result = await request.promptAsync(ENDPOINTS);
      if (result.type !== 'success') return false;
      const extraParams = { code_verifier: request.codeVerifier ?? '' };
      const tokens = await exchangeCodeAsync(
        { clientId, redirectUri, code: result.params.code, extraParams },
        ENDPOINTS,
      );
      if (tokens.refreshToken) await setItemAsync(REFRESH_TOKEN_KEY, tokens.refreshToken);
      accessToken = tokens.accessToken;
      return true;
    },
    signOut,
    getAccessToken: async () => (accessToken ??= await refreshAccessToken()),
    async discardAccessToken() {
      accessToken = null;
    },
  };
}
