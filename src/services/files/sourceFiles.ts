import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import type { SourceFiles } from '@/src/types/filesServices';

/** Where iOS copies a file that is opened with the app. */
const INBOX_DIRECTORY_NAME = 'Inbox';
/** The last segment of an Android content URI is often a row id rather than a file name. */
const UNKNOWN_FILE_NAME = 'Imported score';

function deleteIfPresent(file: File): void {
  if (file.exists) file.delete();
}

export const deviceSourceFiles: SourceFiles = {
  async pickFile() {
    // The picker filters by MIME type only, and providers rarely know that of a score. Without the
    // copy to the cache, an oversized file is refused before it is read.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    if (!assets) return null;
    const [{ uri, name, size }] = assets;
    const file = new File(uri);
    return {
      name,
      byteCount: size ?? file.size,
      readBytes: () => file.bytes(),
      // iOS returns a temporary copy. A content URI on Android is the user's original.
      release: uri.startsWith('file:') ? () => deleteIfPresent(file) : undefined,
    };
  },

  openFile(uri) {
    const file = new File(uri);
    return {
      name: file.extension ? file.name : UNKNOWN_FILE_NAME,
      byteCount: file.size,
      readBytes: () => file.bytes(),
      // Any link can supply `uri`, so only a file of that name in the inbox is deleted.
      release: () => deleteIfPresent(new File(Paths.document, INBOX_DIRECTORY_NAME, file.name)),
    };
  },
};
