import type { Task } from '@/src/score/task';
import type { Score } from '@/src/score/types';
import { EMPTY_IMPORT_REPORT, type ImportReport } from './importReport';
import { checkContentSize } from './limits';
import { importMusicXml } from './musicxml/import/importMusicXml';
import { decodeScoreFile, isScoreFile } from './native/scoreFile';
import { UnreadableFileError } from './unreadableFileError';

export interface ImportResult {
  /** A score file keeps the ids that it was saved with. MusicXML gets new ids. */
  readonly score: Score;
  readonly report: ImportReport;
  readonly format: 'musicxml' | 'stavelet';
}

/**
 * Reads a MusicXML or `.stavelet` file, recognized by its content. `fileName` only gives the title of
 * a score that has none. Throws an `UnreadableFileError` for any other or damaged content.
 */
export function* importScore(bytes: Uint8Array, fileName: string): Task<ImportResult> {
  if (bytes.length === 0) throw new UnreadableFileError('It is empty.');
  checkContentSize(bytes.length);
  if (isScoreFile(bytes)) {
    return { score: yield* decodeScoreFile(bytes), report: EMPTY_IMPORT_REPORT, format: 'stavelet' };
  }
  const { score, report } = yield* importMusicXml(bytes, fileName.replace(/\.\w+$/, ''));
  return { score, report, format: 'musicxml' };
}
