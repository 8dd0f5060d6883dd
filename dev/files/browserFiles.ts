import { getDocumentAsync } from 'expo-document-picker';

import type { ExportedFile, FilesServices, PdfSource, SourceFile } from '@/src/types/filesServices';

import { PDF_PATH } from '../server/paths';
import { createMemoryFiles, type MemoryFiles } from './memoryFiles';

async function renderPdf(source: PdfSource): Promise<Uint8Array> {
  const response = await fetch(PDF_PATH, { method: 'POST', body: JSON.stringify(source) });
  if (!response.ok) throw new Error(`${PDF_PATH} returned ${response.status}: ${await response.text()}`);
  return new Uint8Array(await response.arrayBuffer());
}

async function pickFile(): Promise<SourceFile | null> {
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!asset?.file) return null;
  const { file, uri } = asset;
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    release: () => URL.revokeObjectURL(uri),
  };
}

let printFrame: HTMLIFrameElement | undefined;

function printDocument(url: string): void {
  printFrame?.remove();
  const frame = Object.assign(document.createElement('iframe'), { src: url, hidden: true });
  frame.onload = () => frame.contentWindow?.print();
  document.body.append(frame);
  printFrame = frame;
}

/** Holds exports in memory. Share and Save download the file. */
export const browserFiles: MemoryFiles = createMemoryFiles(renderPdf);

let latestObjectUrl = '';

/** Returns a URL for the temporary file at `uri`, valid until the next call. */
export function getObjectUrl(uri: string, mimeType?: string): string {
  URL.revokeObjectURL(latestObjectUrl);
  latestObjectUrl = URL.createObjectURL(new Blob([browserFiles.readFile(uri)], { type: mimeType }));
  return latestObjectUrl;
}

function downloadFile({ uri, name, mimeType }: ExportedFile): void {
  Object.assign(document.createElement('a'), { href: getObjectUrl(uri, mimeType), download: name }).click();
}

export const browserFilesServices: FilesServices = {
  sourceFiles: {
    pickFile,
    openFile(uri) {
      throw new Error(`a browser cannot open uri ${uri}`);
    },
  },
  temporaryFiles: browserFiles,
  fileDestinations: {
    shareFile: async (file) => downloadFile(file),
    printFile: async ({ uri, mimeType }) => printDocument(getObjectUrl(uri, mimeType)),
    async saveFile(file) {
      downloadFile(file);
      return true;
    },
  },
};
