import { strToU8 } from 'fflate';

import { createMemoryFiles } from '@/dev/files/memoryFiles';
import type { ExportedFile, FilesServices, SourceFile } from '@/src/types/filesServices';

export function createSourceFile(name: string, bytes: Uint8Array) {
  return {
    name,
    byteCount: bytes.length,
    readBytes: jest.fn(async () => bytes),
    release: jest.fn(),
  } satisfies SourceFile;
}

export function createTestFilesServices() {
  return {
    sourceFiles: {
      pickFile: jest.fn<Promise<SourceFile | null>, []>(async () => null),
      openFile: jest.fn<SourceFile, [string]>(),
    },
    // A "PDF" holds the HTML that it was made from.
    temporaryFiles: createMemoryFiles(async ({ html }) => strToU8(html)),
    fileDestinations: {
      shareFile: jest.fn(async (_file: ExportedFile) => {}),
      printFile: jest.fn(async (_file: ExportedFile) => {}),
      saveFile: jest.fn(async (_file: ExportedFile) => true),
    },
  } satisfies FilesServices;
}
