import { createId } from '@/src/score/id';
import type { PdfSource, TemporaryFiles } from '@/src/types/filesServices';

interface Write {
  readonly bytes: Uint8Array;
  readonly offset: number;
}

export interface MemoryFiles extends TemporaryFiles {
  readFile(uri: string): Uint8Array<ArrayBuffer>;
  listUris(): string[];
}

/** Temporary files for the browser preview and for Jest, which have no file system. */
export function createMemoryFiles(renderPdf: (source: PdfSource) => Promise<Uint8Array>): MemoryFiles {
  const writesByUri = new Map<string, Write[]>();

  function addFile(name: string, writes: Write[]): string {
    const uri = `memory:${createId()}/${name}`;
    writesByUri.set(uri, writes);
    return uri;
  }

  function getWrites(uri: string): Write[] {
    const writes = writesByUri.get(uri);
    if (!writes) throw new Error(`uri ${uri} is not a temporary file`);
    return writes;
  }

  function getByteCount(uri: string): number {
    return getWrites(uri).reduce((end, { bytes, offset }) => Math.max(end, offset + bytes.length), 0);
  }

  return {
    createFile(name) {
      const uri = addFile(name, []);
      return { uri, write: (bytes, offset) => getWrites(uri).push({ bytes, offset }), close() {} };
    },
    createPdf: async (name, source) => addFile(name, [{ bytes: await renderPdf(source), offset: 0 }]),
    getByteCount,
    deleteFile: (uri) => writesByUri.delete(uri),
    deleteAllFiles: () => writesByUri.clear(),
    readFile(uri) {
      const content = new Uint8Array(getByteCount(uri));
      for (const { bytes, offset } of getWrites(uri)) content.set(bytes, offset);
      return content;
    },
    listUris: () => [...writesByUri.keys()],
  };
}
