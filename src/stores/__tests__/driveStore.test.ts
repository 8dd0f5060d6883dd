import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { openAccountDirectory } from '@/dev/drive/server/accountDirectory';
import { startFakeDrive, type FakeDrive } from '@/dev/drive/server/fakeDrive';
import { createDriveClient, MAX_UPLOAD_MEGABYTES } from '@/src/jobs/drive/driveClient';
import { DRIVE_TIMEOUT_MS } from '@/src/jobs/drive/driveRequest';
import { createAppInstance } from '@/testing/files/transferFixtures';
import { createDuet } from '@/testing/files/transferScores';

type AppInstance = Awaited<ReturnType<typeof createAppInstance>>;

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'fake-drive-'));
const score = createDuet();
let fakeDrive: FakeDrive;
let phone: AppInstance;

beforeAll(async () => {
  fakeDrive = await startFakeDrive(rootDirectory);
});

afterAll(() => {
  fakeDrive.server.close().closeAllConnections();
  rmSync(rootDirectory, { recursive: true });
});

beforeEach(async () => {
  phone = await createAppInstance(fakeDrive.url);
  await phone.library.getState().addScore(score);
});

async function listFiles(app: AppInstance) {
  await app.drive.getState().loadFiles();
  const { listing } = app.drive.getState();
  if (listing.status !== 'ready') throw new Error(`listing is ${JSON.stringify(listing)}`);
  return listing.files;
}

async function listNames(app: AppInstance): Promise<string[]> {
  return (await listFiles(app)).map((file) => file.name).sort();
}

async function uploadScore(app: AppInstance, newTitle?: string) {
  if (newTitle) await app.library.getState().renameScore(score.id, newTitle);
  await app.drive.getState().uploadScore(score.id);
  return app.drive.getState().transfer;
}

function openPhoneAccount() {
  return openAccountDirectory(rootDirectory, phone.services.driveSettings.driveAccount);
}

describe('one device', () => {
  it('lists nothing before sign-in', async () => {
    await phone.drive.getState().loadFiles();

    expect(phone.drive.getState().listing).toEqual({ status: 'failed', failure: 'signedOut' });
  });

  it('keeps one folder and one file when a score is saved twice', async () => {
    await uploadScore(phone);
    await uploadScore(phone, `Bach's \\ "Air"`);

    const names = openPhoneAccount()
      .listFiles()
      .map((file) => file.name);
    expect(names.sort()).toEqual(["Bach's _ _Air_.stavelet", 'Stavelet']);
  });

  it('uploads once on a double tap', async () => {
    await Promise.all([uploadScore(phone), uploadScore(phone)]);

    expect(await listNames(phone)).toEqual(['Air.stavelet']);
  });

  it('lists every page of the folder, without trashed files', async () => {
    await uploadScore(phone);
    const account = openPhoneAccount();
    const { parents } = account.listFiles().find((file) => file.headRevisionId)!;
    for (let index = 0; index < 30; index++) account.writeFile({ parents, trashed: index < 5 }, Buffer.of(1));

    expect(await listFiles(phone)).toHaveLength(26);
  });

  it('refreshes an expired token', async () => {
    phone.services.driveSettings.driveFailure = 'expiredToken';

    expect(await uploadScore(phone)).toMatchObject({ status: 'saved' });
  });

  it.each([
    ['notConfigured', 'notConfigured'],
    ['denySignIn', 'denied'],
    ['401', 'unauthorized'],
    ['403', 'failed'],
    ['429', 'failed'],
    ['500', 'failed'],
  ] as const)('reports %s as %s, and saves the score on retry', async (driveFailure, failure) => {
    phone.services.driveSettings.driveFailure = driveFailure;
    expect(await uploadScore(phone)).toEqual({ status: 'failed', failure });

    phone.services.driveSettings.driveFailure = 'none';
    await phone.drive.getState().retryTransfer();

    expect(await listNames(phone)).toEqual(['Air.stavelet']);
  });

  it('does not ask to sign in while offline', async () => {
    phone.services.connectivity.isOnline.mockResolvedValue(false);

    expect(await uploadScore(phone)).toEqual({ status: 'failed', failure: 'offline' });
    expect(await phone.services.googleAuthorization.getAccessToken()).toBeNull();
  });

  it('fails when Drive does not answer before the timeout', async () => {
    await phone.services.googleAuthorization.signIn();
    phone.services.driveSettings.driveFailure = 'timeout';
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
    fakeDrive.server.once('request', () => jest.advanceTimersByTime(DRIVE_TIMEOUT_MS));

    await phone.drive.getState().loadFiles().finally(jest.useRealTimers);

    expect(phone.drive.getState().listing).toEqual({ status: 'failed', failure: 'failed' });
  });

  it('stops waiting when an upload is cancelled', async () => {
    phone.services.driveSettings.driveFailure = 'timeout';
    fakeDrive.server.once('request', phone.drive.getState().closeTransfer);

    expect(await uploadScore(phone)).toBeNull();
  });

  it('refuses an upload above the multipart limit', async () => {
    await phone.services.googleAuthorization.signIn();
    const client = createDriveClient(phone.services, new AbortController().signal);
    const bytes = new Uint8Array(MAX_UPLOAD_MEGABYTES * 1024 * 1024 + 1);

    await expect(client.createFile({ name: 'Air', scoreId: score.id, bytes })).rejects.toMatchObject({
      failure: 'tooLarge',
    });
  });

  it('shows a failed download as a Drive failure, not as an unreadable file', async () => {
    await uploadScore(phone);
    const [file] = await listFiles(phone);
    phone.services.driveSettings.driveFailure = '500';

    await phone.drive.getState().importFile(file);

    expect(phone.drive.getState().transfer).toEqual({ status: 'failed', failure: 'failed' });
    expect(phone.importing.getState().step.status).toBe('idle');
  });
});

describe('two devices', () => {
  let tablet: AppInstance;

  async function importLatestFile(app: AppInstance): Promise<void> {
    app.importing.getState().reset();
    await app.drive.getState().importFile((await listFiles(app))[0]);
  }

  beforeEach(async () => {
    await uploadScore(phone);
    tablet = await createAppInstance(fakeDrive.url);
    tablet.services.driveSettings.driveAccount = phone.services.driveSettings.driveAccount;
    await tablet.services.googleAuthorization.signIn();
    await importLatestFile(tablet);
  });

  it('moves a score unchanged', async () => {
    expect(await tablet.library.getState().readScore(score.id)).toEqual(score);
  });

  it('updates the file without asking when it has the latest version', async () => {
    expect(await uploadScore(tablet, 'Tablet')).toMatchObject({ status: 'saved' });
  });

  describe('after both changed the score', () => {
    beforeEach(async () => {
      await uploadScore(tablet, 'Tablet');
      await uploadScore(phone, 'Phone');
    });

    it('asks, and leaves Drive unchanged', async () => {
      expect(phone.drive.getState().transfer?.status).toBe('conflict');
      expect(await listNames(phone)).toEqual(['Tablet.stavelet']);
    });

    it('keeps both, and goes on updating its own file', async () => {
      await phone.drive.getState().resolveConflict('keepBoth');
      await uploadScore(phone, 'Phone again');

      expect(await listNames(phone)).toEqual(['Phone again.stavelet', 'Tablet.stavelet']);
    });

    it('replaces the file', async () => {
      await phone.drive.getState().resolveConflict('replace');

      expect(await listNames(phone)).toEqual(['Phone.stavelet']);
    });

    it('asks again when the file changes while the question is open', async () => {
      await uploadScore(tablet, 'Tablet again');

      await phone.drive.getState().resolveConflict('replace');

      expect(phone.drive.getState().transfer).toMatchObject({
        status: 'conflict',
        file: { name: 'Tablet again.stavelet' },
      });
    });

    it.each([
      ['replace', 'saved'],
      ['keepBoth', 'conflict'],
    ] as const)('after an import with %s, the next upload ends as %s', async (resolution, status) => {
      await importLatestFile(phone);
      await phone.importing.getState().resolveDuplicate(resolution);

      expect(await uploadScore(phone)).toMatchObject({ status });
    });
  });
});
