import { z } from 'zod';

import { createThumbnail, type Thumbnail } from '@/src/engraving/thumbnail';
import type { Score } from '@/src/score/types';
import type { SqlConnection } from '@/src/types/storageServices';

import { selectJsonText, upsertJson } from './jsonRows';

const thumbnailSchema = z.object({ viewBox: z.string(), path: z.string() }).nullable();

/** Music that the engraver fails on must still be saved, so it gets no thumbnail. */
function tryCreateThumbnail(score: Score): Thumbnail | null {
  try {
    return createThumbnail(score);
  } catch {
    return null;
  }
}

export function writeThumbnail(connection: SqlConnection, score: Score): Promise<void> {
  return upsertJson(connection, 'thumbnails', score.id, tryCreateThumbnail(score));
}

export async function selectThumbnail(connection: SqlConnection, scoreId: string): Promise<Thumbnail | null> {
  const text = await selectJsonText(connection, 'thumbnails', scoreId);
  return text === undefined ? null : thumbnailSchema.parse(JSON.parse(text));
}
