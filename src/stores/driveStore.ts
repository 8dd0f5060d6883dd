import { createStore } from 'zustand';

import { createDriveClient, type DriveFile } from '@/src/jobs/drive/driveClient';
import { checkAvailability, DriveError, type DriveFailure } from '@/src/jobs/drive/driveRequest';
import {
  saveBaseRevision,
  uploadScore,
  type ConflictResolution,
  type UploadOutcome,
  type UploadServices,
} from '@/src/jobs/drive/uploadScore';
import { CancellationError, throwIfCancelled } from '@/src/score/runTask';

import type { ImportStore } from './importStore';
import type { LibraryStore } from './storage/libraryStore';

interface Failure {
  readonly status: 'failed';
  readonly failure: DriveFailure;
}

export type DriveListing =
  | { readonly status: 'loading' }
  | { readonly status: 'ready'; readonly emailAddress: string; readonly files: readonly DriveFile[] }
  | Failure;

/** A download shows its progress as a step of the import store. */
export type DriveTransfer = { readonly status: 'uploading' } | UploadOutcome | Failure;

export interface DriveState {
  readonly listing: DriveListing;
  readonly transfer: DriveTransfer | null;
  /** Lists the files if the user is signed in, and shows no dialog. */
  loadFiles(): Promise<void>;
  signIn(): Promise<void>;
  signOut(): Promise<void>;
  /** Signs in first if needed. */
  uploadScore(scoreId: string): Promise<void>;
  resolveConflict(kind: ConflictResolution['kind']): Promise<void>;
  importFile(file: DriveFile): Promise<void>;
  retryTransfer(): Promise<void>;
  /** Cancels a running upload, or leaves a finished transfer. */
  closeTransfer(): void;
}

interface DriveDependencies {
  readonly services: UploadServices;
  readonly library: LibraryStore;
  readonly importing: ImportStore;
}

export function createDriveStore({ services, library, importing }: DriveDependencies) {
  const { googleAuthorization } = services;
  let listingController = new AbortController();
  let uploadController = new AbortController();
  let uploadedScoreId = '';
  let repeatTransfer = async () => {};

  const store = createStore<DriveState>((set, get) => ({
    listing: { status: 'loading' },
    transfer: null,
    loadFiles: () => updateListing(listFiles),
    async signIn() {
      if (get().listing.status === 'loading') return;
      await updateListing((signal) => runSignedIn(() => listFiles(signal)));
    },
    signOut: () =>
      updateListing(async () => {
        await googleAuthorization.signOut();
        return { status: 'failed', failure: 'signedOut' };
      }),
    uploadScore: (scoreId) => runUpload(scoreId),
    async resolveConflict(kind) {
      const { transfer } = get();
      if (transfer?.status === 'conflict') await runUpload(uploadedScoreId, { kind, file: transfer.file });
    },
    async importFile(file) {
      if (importing.getState().step.status !== 'idle') return;
      repeatTransfer = () => get().importFile(file);
      set({ transfer: null });
      await importing
        .getState()
        .importFile(
          { name: file.name, byteCount: file.size, readBytes: (signal) => downloadFile(file, signal) },
          (scoreId) => saveBaseRevision(services.settingsStorage, scoreId, file),
        );
    },
    retryTransfer: () => repeatTransfer(),
    closeTransfer() {
      uploadController.abort();
      set({ transfer: null });
    },
  }));

  async function createFailure(error: unknown): Promise<Failure> {
    const failure = error instanceof DriveError ? error.failure : 'failed';
    // The next attempt then shows the account chooser. If signing out fails, it meets this failure again.
    if (failure === 'unauthorized') await googleAuthorization.signOut().catch(() => {});
    return { status: 'failed', failure };
  }

  /** Runs `transfer`, and runs it again after signing in if it finds the user signed out. */
  async function runSignedIn<Result>(transfer: () => Promise<Result>): Promise<Result> {
    try {
      return await transfer();
    } catch (error) {
      if (!(error instanceof DriveError && error.failure === 'signedOut')) throw error;
      if (!(await googleAuthorization.signIn())) throw new DriveError('denied', 'signIn returned false');
      return transfer();
    }
  }

  async function listFiles(signal: AbortSignal): Promise<DriveListing> {
    const client = createDriveClient(services, signal);
    return { status: 'ready', emailAddress: await client.getEmailAddress(), files: await client.listFiles() };
  }

  async function updateListing(getListing: (signal: AbortSignal) => Promise<DriveListing>): Promise<void> {
    listingController.abort();
    listingController = new AbortController();
    const { signal } = listingController;
    store.setState({ listing: { status: 'loading' } });
    const listing = await getListing(signal).catch(createFailure);
    if (!signal.aborted) store.setState({ listing });
  }

  async function runUpload(scoreId: string, resolution?: ConflictResolution): Promise<void> {
    if (store.getState().transfer?.status === 'uploading') return;
    uploadController = new AbortController();
    const { signal } = uploadController;
    uploadedScoreId = scoreId;
    repeatTransfer = () => runUpload(scoreId, resolution);
    store.setState({ transfer: { status: 'uploading' } });
    const transfer = await runSignedIn(async () => {
      await checkAvailability(services);
      return uploadScore(services, await library.getState().readScore(scoreId), signal, resolution);
    }).catch(createFailure);
    if (!signal.aborted) store.setState({ transfer });
  }

  /** A failure is shown as a Drive failure, and ends the import as if it were cancelled. */
  async function downloadFile(file: DriveFile, signal: AbortSignal): Promise<Uint8Array> {
    try {
      return await runSignedIn(() => createDriveClient(services, signal).downloadFile(file.id));
    } catch (error) {
      throwIfCancelled(signal);
      store.setState({ transfer: await createFailure(error) });
      throw new CancellationError();
    }
  }

  return store;
}
