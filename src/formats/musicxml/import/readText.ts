import { getEncoding } from 'encoding-sniffer/sniffer';
import { runSubtask, type Task } from '@/src/score/task';
import { concatenateChunks, decodeChunks, splitIntoChunks } from '../../byteChunks';
import { UnreadableFileError } from '../../unreadableFileError';
import type { LossCounter } from './losses';
import { inflateScoreEntry, isZipArchive } from './readArchive';

/** The decoder writes this for bytes that are not valid in the declared encoding. */
const REPLACEMENT_CHARACTER = '\uFFFD';
/** The encoding declaration lies within this many chunks, even when the first ones are tiny. */
const SNIFFED_CHUNK_COUNT = 4;

function countReplacements(text: string): number {
  let count = 0;
  for (let index = text.indexOf(REPLACEMENT_CHARACTER); index >= 0; count++) {
    index = text.indexOf(REPLACEMENT_CHARACTER, index + 1);
  }
  return count;
}

/** Returns the XML text of a plain or compressed MusicXML file. */
export function* readText(bytes: Uint8Array, losses: LossCounter): Task<string> {
  const chunks = isZipArchive(bytes)
    ? yield* runSubtask(inflateScoreEntry(bytes, losses), 0, 0.8)
    : splitIntoChunks(bytes);
  const encoding = getEncoding(concatenateChunks(chunks.slice(0, SNIFFED_CHUNK_COUNT)), {
    defaultEncoding: 'utf-8',
  });
  // The sniffer gives this name to encodings that no decoder supports.
  if (encoding === 'replacement') throw new UnreadableFileError('Its text encoding is not supported.');
  const text = (yield* runSubtask(decodeChunks(chunks, encoding), 0.8, 1)).join('');
  losses.add('character', countReplacements(text));
  return text;
}
