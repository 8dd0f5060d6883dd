import { strFromU8, Unzip, UnzipInflate, unzipSync, type UnzipFileInfo } from 'fflate';
import { runSubtask, type Task } from '@/src/score/task';
import { computeChecksum, inflateChunks } from '../../byteChunks';
import { checkContentSize } from '../../limits';
import { createDamageError, FOREIGN_FILE_MESSAGE, UnreadableFileError } from '../../unreadableFileError';
import type { LossCounter } from './losses';
import { findChild, parseXml } from './xmlElement';

const CONTAINER_PATH = 'META-INF/container.xml';
const MAX_CONTAINER_BYTES = 64 * 1024;
/** The container, and the resource forks that macOS adds. */
const METADATA_PATH_PATTERN = /(^|[\\/])(META-INF[\\/]|__MACOSX[\\/]|\._)/i;
const SCORE_PATH_PATTERN = /\.(musicxml|xml|mxl|stavelet)$/i;
const XML_PATH_PATTERN = /xml$/i;
const DIRECTORY_ENTRY_SIGNATURE = 0x02014b50;
const DIRECTORY_ENTRY_CHECKSUM_OFFSET = 16;
const DIRECTORY_ENTRY_BYTES = 46;

export function isZipArchive(bytes: Uint8Array): boolean {
  return bytes[0] === 0x50 && bytes[1] === 0x4b;
}

function listEntries(archive: Uint8Array): { entries: UnzipFileInfo[]; container?: Uint8Array } {
  const entries: UnzipFileInfo[] = [];
  const filter = (entry: UnzipFileInfo) => {
    entries.push(entry);
    return entry.name === CONTAINER_PATH && Math.max(entry.size, entry.originalSize) <= MAX_CONTAINER_BYTES;
  };
  try {
    return { entries, container: unzipSync(archive, { filter })[CONTAINER_PATH] };
  } catch (cause) {
    throw createDamageError(cause);
  }
}

/** Returns the entry that the container names. A score that was zipped by hand has no container. */
function findScoreEntry(archive: Uint8Array, losses: LossCounter): UnzipFileInfo {
  const { entries, container } = listEntries(archive);
  const rootFiles = container && findChild(parseXml(strFromU8(container).trim()), 'rootfiles');
  const rootPath = findChild(rootFiles, 'rootfile')?.attributes['full-path'];
  const rootEntry = entries.find(({ name }) => name === rootPath);
  if (rootEntry) return rootEntry;
  const scoreEntries = entries.filter(
    ({ name }) => SCORE_PATH_PATTERN.test(name) && !METADATA_PATH_PATTERN.test(name),
  );
  if (scoreEntries.length === 0) throw new UnreadableFileError(FOREIGN_FILE_MESSAGE);
  const entry = scoreEntries.find(({ name }) => XML_PATH_PATTERN.test(name));
  if (!entry) throw new UnreadableFileError('It is a ZIP archive. Unzip it, then import the score inside.');
  losses.add('archiveEntry', scoreEntries.length - 1);
  return entry;
}

function hasEntryWithChecksum(archive: Uint8Array, checksum: number): boolean {
  const view = new DataView(archive.buffer, archive.byteOffset, archive.length);
  for (let offset = archive.length - DIRECTORY_ENTRY_BYTES; offset >= 0; offset--) {
    const isEntry = view.getInt32(offset, true) === DIRECTORY_ENTRY_SIGNATURE;
    if (isEntry && view.getInt32(offset + DIRECTORY_ENTRY_CHECKSUM_OFFSET, true) === checksum) return true;
  }
  return false;
}

/** Returns the content of the score in a ZIP archive. */
export function* inflateScoreEntry(archive: Uint8Array, losses: LossCounter): Task<readonly Uint8Array[]> {
  const entry = findScoreEntry(archive, losses);
  checkContentSize(entry.originalSize);
  const inflation = inflateChunks(archive, (addChunk) => {
    const unzip = new Unzip((file) => {
      if (file.name !== entry.name) return;
      file.ondata = (error, chunk) => {
        if (error) throw error;
        addChunk(chunk);
      };
      file.start();
    });
    unzip.register(UnzipInflate);
    return unzip;
  });
  const chunks = yield* runSubtask(inflation, 0, 0.5);
  const checksum = yield* runSubtask(computeChecksum(chunks), 0.5, 1);
  if (!hasEntryWithChecksum(archive, checksum))
    throw createDamageError(`the CRC-32 of ${entry.name} differs`);
  return chunks;
}
