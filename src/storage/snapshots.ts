import { decodeTrustedScoreFile, encodeScoreFile } from '@/src/formats/native/scoreFile';
import { runTask, type TaskOptions } from '@/src/score/runTask';
import type { Score } from '@/src/score/types';

/** Lets a caller compress ahead of a write, and spares a retried write the compression. */
const snapshotCache = new WeakMap<Score, Uint8Array>();

/** Compresses `score` in slices, so that touches and playback continue. */
export async function encodeSnapshot(score: Score, options?: TaskOptions): Promise<Uint8Array> {
  const snapshot = snapshotCache.get(score) ?? (await runTask(encodeScoreFile(score), options));
  snapshotCache.set(score, snapshot);
  return snapshot;
}

/** Rejects with an `UnreadableFileError` when `snapshot` is damaged. */
export function decodeSnapshot(snapshot: Uint8Array): Promise<Score> {
  return runTask(decodeTrustedScoreFile(snapshot));
}
