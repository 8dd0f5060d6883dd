import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { createId } from '@/src/score/id';
import type { TemporaryFiles } from '@/src/types/filesServices';

const EXPORT_DIRECTORY_NAME = 'exports';
/** Where expo-print writes. A PDF stays there if the app is killed before it is moved. */
const PRINT_DIRECTORY_NAME = 'Print';

/** The receiving app shows the name of the file, so a directory of its own keeps it unique. */
function reserveFile(name: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME, createId());
  directory.create({ intermediates: true });
  return new File(directory, name);
}

function deleteIfPresent(directory: Directory): void {
  if (directory.exists) directory.delete();
}

export const deviceTemporaryFiles: TemporaryFiles = {
  createFile(name) {
    const file = reserveFile(name);
    file.create();
    const handle = file.open();
    return {
      uri: file.uri,
      write(bytes, offset) {
        handle.offset = offset;
        handle.writeBytes(bytes);
      },
      close: () => handle.close(),
    };
  },

  async createPdf(name, { html, widthPoints, heightPoints }) {
    const { uri } = await printToFileAsync({
      html,
      width: widthPoints,
      height: heightPoints,
      margins: { top: 0, right: 0, bottom: 0, left: 0 },
      textZoom: 100,
    });
    const file = reserveFile(name);
    await new File(uri).move(file);
    return file.uri;
  },

  getByteCount: (uri) => new File(uri).size,

  deleteFile: (uri) => deleteIfPresent(new File(uri).parentDirectory),

  deleteAllFiles() {
    deleteIfPresent(new Directory(Paths.cache, EXPORT_DIRECTORY_NAME));
    deleteIfPresent(new Directory(Paths.cache, PRINT_DIRECTORY_NAME));
  },
};
