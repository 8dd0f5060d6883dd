import { Directory, File, FileMode } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { getUnusedFileName } from '@/src/jobs/fileName';
import { runTask } from '@/src/score/runTask';
import type { Task } from '@/src/score/task';
import type { FileDestinations } from '@/src/types/filesServices';

/** Most exports fit in one chunk, and so do not depend on a document provider's support for appending. */
const COPY_CHUNK_BYTES = 4 * 1024 * 1024;

/** The codes with which the Android and iOS directory pickers and the iOS print dialog report Cancel. */
const CANCELLATION_CODES: readonly unknown[] = [
  'ERR_PICKER_CANCELLED',
  'ERR_FILE_PICKING_CANCELLED',
  'ERR_PRINT_INCOMPLETE',
];

function ignoreCancellation(error: { code?: string }): undefined {
  if (!CANCELLATION_CODES.includes(error.code)) throw error;
}

/**
 * On Android, `File.copy` deletes the new document first, and garbage collection can close a `FileHandle`
 * of a document while it is in use. `File.write` opens and closes a stream of its own.
 */
function* copyContent(source: File, destination: File): Task<void> {
  const byteCount = source.size;
  const reader = source.open(FileMode.ReadOnly);
  try {
    for (let offset = 0; offset < byteCount; offset += COPY_CHUNK_BYTES) {
      const chunk = reader.readBytes(Math.min(COPY_CHUNK_BYTES, byteCount - offset));
      destination.write(chunk, { append: offset > 0 });
      yield offset / byteCount;
    }
  } finally {
    reader.close();
  }
}

export const deviceFileDestinations: FileDestinations = {
  shareFile: ({ uri, name, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name }),

  printFile: ({ uri }) => printAsync({ uri }).catch(ignoreCancellation),

  async saveFile({ uri, name, mimeType }) {
    const directory = await Directory.pickDirectoryAsync().catch(ignoreCancellation);
    if (!directory) return false;
    const usedNames = directory.list().map((entry) => entry.name);
    const destination = directory.createFile(getUnusedFileName(name, usedNames), mimeType);
    try {
      await runTask(copyContent(new File(uri), destination));
    } catch (error) {
      destination.delete();
      throw error;
    }
    return true;
  },
};
