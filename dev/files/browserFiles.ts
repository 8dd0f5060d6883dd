import { getDocumentAsync } from 'expo-document-picker';

import type { ExportedFile, FilesServices, PdfSource, SourceFile } from '@/src/types/filesServices';

import { PDF_PATH } from '../server/paths';
import { createMemoryFiles } from './memoryFiles';

/** Not every browser can print a PDF from a frame, so Print uses the HTML of the latest one. */
let latestPdfHtml = '';

async function renderPdf(source: PdfSource): Promise<Uint8Array> {
  latestPdfHtml = source.html;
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

function printHtml(html: string): void {
  printFrame?.remove();
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, hidden: true });
  frame.onload = () => frame.contentWindow?.print();
  document.body.append(frame);
  printFrame = frame;
}

const browserFiles = createMemoryFiles(renderPdf);

let latestObject = { uri: '', url: '' };

/** Returns a URL for the temporary file at `uri`, valid until a URL for another file is requested. */
export function getObjectUrl(uri: string): string {
  if (latestObject.uri !== uri) {
    URL.revokeObjectURL(latestObject.url);
    latestObject = { uri, url: URL.createObjectURL(new Blob([browserFiles.readFile(uri)])) };
  }
  return latestObject.url;
}

function downloadFile({ uri, name }: ExportedFile): void {
  Object.assign(document.createElement('a'), { href: getObjectUrl(uri), download: name }).click();
}

/** Holds exports in memory. Share and Save download the file. */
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
    printFile: async () => printHtml(latestPdfHtml),
    async saveFile(file) {
      downloadFile(file);
      return true;
    },
  },
};
