import { AuthRequest, exchangeCodeAsync, refreshAsync, TokenError, TokenResponse } from 'expo-auth-session';
import { Platform } from 'react-native';
import { GoogleOneTapSignIn, type OneTapSuccessData } from 'react-native-nitro-google-signin';

import { DRIVE_SCOPE } from '@/src/types/driveServices';

import { createDeviceDriveServices } from '..';
import { createGoogleAuthorization } from '../googleAuthorization';

const mockKeychain = new Map<string, string>();

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key: string) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => mockKeychain.set(key, value),
  deleteItemAsync: async (key: string) => mockKeychain.delete(key),
}));
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  exchangeCodeAsync: jest.fn(),
  refreshAsync: jest.fn(),
}));

const CLIENT_IDS = { ios: '1-a.apps.googleusercontent.com', web: '1-b.apps.googleusercontent.com' };

beforeEach(() => {
  jest.resetAllMocks();
  mockKeychain.clear();
});

it('is not configured without a client id', () => {
  expect(createDeviceDriveServices().googleAuthorization.isConfigured()).toBe(false);
});

it('has no token before sign-in', async () => {
  expect(await createGoogleAuthorization(CLIENT_IDS).getAccessToken()).toBeNull();
});

if (Platform.OS === 'ios') {
  const promptAsync = jest.spyOn(AuthRequest.prototype, 'promptAsync');

  async function createSignedInAuthorization() {
    const params = { code: 'code' };
    promptAsync.mockResolvedValue({
      type: 'success',
      params,
      errorCode: null,
      authentication: null,
      url: '',
    });
    const tokens = new TokenResponse({ accessToken: 'first', refreshToken: 'refresh' });
    jest.mocked(exchangeCodeAsync).mockResolvedValue(tokens);
    jest.mocked(refreshAsync).mockResolvedValue(new TokenResponse({ accessToken: 'second' }));
    const authorization = createGoogleAuthorization(CLIENT_IDS);
    await authorization.signIn();
    return authorization;
  }

  it('asks for the Drive scope alone', async () => {
    await createSignedInAuthorization();

    expect(promptAsync.mock.contexts[0]).toMatchObject({
      scopes: [DRIVE_SCOPE],
      redirectUri: 'com.googleusercontent.apps.1-a:/oauth2redirect',
    });
  });

  it('reports a cancelled sign-in', async () => {
    promptAsync.mockResolvedValue({ type: 'cancel' });

    expect(await createGoogleAuthorization(CLIENT_IDS).signIn()).toBe(false);
  });

  it('refreshes a discarded token', async () => {
    const authorization = await createSignedInAuthorization();

    await authorization.discardAccessToken('first');

    expect(await authorization.getAccessToken()).toBe('second');
  });

  it('is signed out after a restart when access was revoked', async () => {
    await createSignedInAuthorization();
    jest.mocked(refreshAsync).mockRejectedValue(new TokenError({ error: 'invalid_grant' }));

    expect(await createGoogleAuthorization(CLIENT_IDS).getAccessToken()).toBeNull();
    expect(mockKeychain.size).toBe(0);
  });
} else {
  const library = jest.mocked(GoogleOneTapSignIn);

  beforeEach(() => {
    library.presentExplicitSignIn.mockResolvedValue({ type: 'success', data: {} as OneTapSuccessData });
  });

  it('asks for the Drive scope alone', async () => {
    library.requestScopes.mockResolvedValue({ accessToken: 'first', serverAuthCode: null });

    expect(await createGoogleAuthorization(CLIENT_IDS).signIn()).toBe(true);
    expect(library.requestScopes.mock.calls).toEqual([[[DRIVE_SCOPE]]]);
  });

  it('reports a cancelled sign-in', async () => {
    library.presentExplicitSignIn.mockResolvedValue({ type: 'cancelled', data: null });

    expect(await createGoogleAuthorization(CLIENT_IDS).signIn()).toBe(false);
  });

  it('signs out when the Drive scope is declined', async () => {
    library.requestScopes.mockRejectedValue(new Error('cancelled'));

    expect(await createGoogleAuthorization(CLIENT_IDS).signIn()).toBe(false);
    expect(library.signOut).toHaveBeenCalled();
  });
}
