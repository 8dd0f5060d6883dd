import { createFakeAuthorization, type FakeDriveSettings } from '@/dev/drive/fakeAuthorization';
import { createId } from '@/src/score/id';

/** A test that transfers files sets `driveBaseUrl` to the URL of its own fake Drive. */
export function createTestDriveServices() {
  const values = new Map<string, string>();
  const storage = {
    getItem: async (key: string) => values.get(key) ?? null,
    setItem: async (key: string, value: string) => void values.set(key, value),
  };
  const driveSettings: { -readonly [Key in keyof FakeDriveSettings]: FakeDriveSettings[Key] } = {
    driveAccount: `${createId()}@stavelet.example`,
    driveFailure: 'none',
  };
  return {
    googleAuthorization: createFakeAuthorization(storage, () => driveSettings),
    driveBaseUrl: '',
    driveSettings,
  };
}
