import { z } from 'zod';

import { encodeScoreFile, SCORE_FILE_EXTENSION } from '@/src/formats/native/scoreFile';
import { runTask } from '@/src/score/runTask';
import type { Score } from '@/src/score/types';
import { readStoredValue, writeStoredValue } from '@/src/storage/storedValue';
import type { KeyValueStorage } from '@/src/types/planServices';
import type { Services } from '@/src/types/services';

import { createFileName, getUnusedFileName } from '../fileName';
import { createDriveClient, type DriveFile } from './driveClient';
import type { DriveRequestServices } from './driveRequest';

export type UploadServices = DriveRequestServices & Pick<Services, 'settingsStorage'>;

/** The Drive revision that a score on this device was last uploaded as or downloaded from. */
const baseRevisionSchema = z.object({ id: z.string(), headRevisionId: z.string() });

/** The user's answer to a conflict. Replacing applies only to the revision that the user was asked about. */
export type ConflictResolution =
  { readonly kind: 'keepBoth' } | { readonly kind: 'replace'; readonly file: DriveFile };

export interface UploadOutcome {
  /** After `conflict`, Drive is unchanged and `file` holds content that this device has not seen. */
  readonly status: 'saved' | 'conflict';
  readonly file: DriveFile;
}

function getStorageKey(scoreId: string): string {
  return `driveBaseRevision.${scoreId}`;
}

/** If this write fails, the next upload asks about a conflict, which loses nothing. */
export async function saveBaseRevision(storage: KeyValueStorage, scoreId: string, file: DriveFile) {
  await writeStoredValue(storage, getStorageKey(scoreId), baseRevisionSchema.parse(file));
}

export async function uploadScore(
  services: UploadServices,
  score: Score,
  signal: AbortSignal,
  resolution?: ConflictResolution,
): Promise<UploadOutcome> {
  const client = createDriveClient(services, signal);
  // Drive has no conditional update, so the slow step comes before the check and not after it.
  const bytes = await runTask(encodeScoreFile(score), { signal });
  const baseRevision =
    resolution?.kind === 'replace'
      ? resolution.file
      : await readStoredValue(services.settingsStorage, getStorageKey(score.id), baseRevisionSchema);
  const files = await client.listFiles();
  const copies = files.filter((file) => file.appProperties?.scoreId === score.id);
  const existingFile =
    resolution?.kind === 'keepBoth'
      ? undefined
      : (copies.find((file) => file.id === baseRevision?.id) ?? copies.at(0));
  if (existingFile && existingFile.headRevisionId !== baseRevision?.headRevisionId) {
    return { status: 'conflict', file: existingFile };
  }
  const usedNames = files.filter((file) => file !== existingFile).map((file) => file.name);
  const name = getUnusedFileName(createFileName(score.title, SCORE_FILE_EXTENSION), usedNames);
  const upload = { name, scoreId: score.id, bytes };
  const file = await (existingFile ? client.updateFile(existingFile.id, upload) : client.createFile(upload));
  await saveBaseRevision(services.settingsStorage, score.id, file);
  return { status: 'saved', file };
}
