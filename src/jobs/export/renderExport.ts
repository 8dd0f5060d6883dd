import { Zip, ZipPassThrough } from 'fflate';

import { engravePages, type PageOptions } from '@/src/engraving/pageLayout';
import type { Page } from '@/src/engraving/types';
import { writeMidiFile } from '@/src/formats/midi/writeMidiFile';
import { exportMusicXml } from '@/src/formats/musicxml/export/exportMusicXml';
import { encodeScoreFile } from '@/src/formats/native/scoreFile';
import { formatPrintHtml } from '@/src/formats/print/printHtml';
import { getPart } from '@/src/score/parts';
import { runTask, throwIfCancelled } from '@/src/score/runTask';
import { runSubtask, type Task } from '@/src/score/task';
import type { Score } from '@/src/score/types';
import type { AudioFileFormat } from '@/src/types/audioServices';
import type { ExportedFile, FileWriter } from '@/src/types/filesServices';
import type { Services } from '@/src/types/services';

import { createFileName } from '../fileName';
import { EXPORT_FORMATS, ZIP_TYPE, type ExportFormat, type FileType } from './exportFormats';

// Where each stage of a page export ends on the progress bar. The system's PDF printer reports none.
const ENGRAVING_END = 0.4;
const HTML_END = 0.7;

export interface ExportRequest {
  readonly score: Score;
  readonly format: ExportFormat;
  /** Its `content` is of a kind that `format` supports. */
  readonly options: PageOptions;
  /** The pages for `options`, if the preview has already engraved them. */
  readonly pages?: readonly Page[];
  /** Draws one page and resolves to its PNG file. */
  capturePage(page: Page): Promise<Uint8Array>;
}

export type RenderServices = Pick<Services, 'temporaryFiles' | 'audioExporter'>;

export interface RenderContext {
  readonly services: RenderServices;
  readonly signal: AbortSignal;
  readonly onProgress: (progress: number) => void;
}

type Rendering = ExportRequest & RenderContext;

function createName({ score, options: { content } }: Rendering, { extension }: FileType): string {
  if (content.kind === 'score') return createFileName(score.title, extension);
  const qualifier = content.kind === 'part' ? getPart(score, content.partId).name : 'Parts';
  return createFileName(score.title, extension, qualifier);
}

function describeFile(rendering: Rendering, type: FileType, uri: string): ExportedFile {
  const byteCount = rendering.services.temporaryFiles.getByteCount(uri);
  return { uri, name: createName(rendering, type), mimeType: type.mimeType, byteCount };
}

/** Deletes the file again if `writeContent` fails. */
async function writeFile(
  rendering: Rendering,
  type: FileType,
  writeContent: (writer: FileWriter) => Promise<void>,
): Promise<ExportedFile> {
  const { temporaryFiles } = rendering.services;
  const writer = temporaryFiles.createFile(createName(rendering, type));
  try {
    await writeContent(writer).finally(writer.close);
  } catch (error) {
    temporaryFiles.deleteFile(writer.uri);
    throw error;
  }
  return describeFile(rendering, type, writer.uri);
}

function writeTaskResult(rendering: Rendering, task: Task<Uint8Array>): Promise<ExportedFile> {
  return writeFile(rendering, EXPORT_FORMATS[rendering.format], async (writer) => {
    writer.write(await runTask(task, rendering), 0);
  });
}

async function getPages(rendering: Rendering): Promise<readonly Page[]> {
  const { score, options, pages } = rendering;
  return pages ?? runTask(runSubtask(engravePages(score, options), 0, ENGRAVING_END), rendering);
}

async function renderPdf(rendering: Rendering): Promise<ExportedFile> {
  const pages = await getPages(rendering);
  const htmlTask = formatPrintHtml(pages, rendering.score.title);
  const html = await runTask(runSubtask(htmlTask, ENGRAVING_END, HTML_END), rendering);
  rendering.onProgress(HTML_END);
  const [{ widthPoints, heightPoints }] = pages;
  const name = createName(rendering, EXPORT_FORMATS.pdf);
  const uri = await rendering.services.temporaryFiles.createPdf(name, { html, widthPoints, heightPoints });
  return describeFile(rendering, EXPORT_FORMATS.pdf, uri);
}

/** Streams each image into the archive, so only one is in memory at a time. */
async function writePageArchive(rendering: Rendering, pages: readonly Page[], writer: FileWriter) {
  let offset = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    writer.write(chunk, offset);
    offset += chunk.length;
  });
  for (const [index, page] of pages.entries()) {
    throwIfCancelled(rendering.signal);
    rendering.onProgress(ENGRAVING_END + ((1 - ENGRAVING_END) * index) / pages.length);
    const pageNumber = String(index + 1).padStart(String(pages.length).length, '0');
    // The title stays out of the entry names, since some unzip tools garble names outside ASCII.
    const entry = new ZipPassThrough(`Page ${pageNumber}.png`);
    zip.add(entry);
    entry.push(await rendering.capturePage(page), true);
  }
  zip.end();
}

async function renderImages(rendering: Rendering): Promise<ExportedFile> {
  const pages = await getPages(rendering);
  if (pages.length > 1) {
    return writeFile(rendering, ZIP_TYPE, (writer) => writePageArchive(rendering, pages, writer));
  }
  const image = await rendering.capturePage(pages[0]);
  return writeFile(rendering, EXPORT_FORMATS.png, async (writer) => writer.write(image, 0));
}

function renderAudio(rendering: Rendering, format: AudioFileFormat): Promise<ExportedFile> {
  const { score, signal, onProgress, services } = rendering;
  return writeFile(rendering, EXPORT_FORMATS[format], (writer) =>
    services.audioExporter.renderAudio({ score, format, signal, onProgress, writeChunk: writer.write }),
  );
}

function renderFormat(rendering: Rendering): Promise<ExportedFile> {
  const { score, format } = rendering;
  const { content } = rendering.options;
  switch (format) {
    case 'pdf':
      return renderPdf(rendering);
    case 'png':
      return renderImages(rendering);
    case 'musicxml':
      return writeTaskResult(
        rendering,
        exportMusicXml(score, content.kind === 'part' ? content.partId : null),
      );
    case 'native':
      return writeTaskResult(rendering, encodeScoreFile(score));
    case 'midi':
      return writeTaskResult(rendering, writeMidiFile(score));
    default:
      return renderAudio(rendering, format);
  }
}

/** Renders a temporary file. A failure or cancellation leaves none behind. */
export async function renderExport(request: ExportRequest, context: RenderContext): Promise<ExportedFile> {
  throwIfCancelled(context.signal);
  const file = await renderFormat({ ...request, ...context });
  if (context.signal.aborted) context.services.temporaryFiles.deleteFile(file.uri);
  throwIfCancelled(context.signal);
  return file;
}
