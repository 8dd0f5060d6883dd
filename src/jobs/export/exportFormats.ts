import type { PageContent } from '@/src/engraving/pageLayout';
import { MUSICXML_EXTENSION } from '@/src/formats/musicxml/export/exportMusicXml';
import { SCORE_FILE_EXTENSION } from '@/src/formats/native/scoreFile';

export interface FileType {
  readonly extension: string;
  readonly mimeType: string;
}

interface FormatRules extends FileType {
  /** `pages` and `audio` exports can be preceded by an ad. */
  readonly kind: 'pages' | 'audio' | 'data';
  readonly contentKinds: readonly PageContent['kind'][];
}

const PAGES = { kind: 'pages', contentKinds: ['score', 'part', 'allParts'] } as const;
const AUDIO = { kind: 'audio', contentKinds: ['score'] } as const;
const DATA = { kind: 'data', contentKinds: ['score'] } as const;

export type ExportFormat = 'pdf' | 'png' | 'musicxml' | 'native' | 'm4a' | 'mp3' | 'wav' | 'midi';

export const EXPORT_FORMATS: Record<ExportFormat, FormatRules> = {
  pdf: { ...PAGES, extension: 'pdf', mimeType: 'application/pdf' },
  png: { ...PAGES, extension: 'png', mimeType: 'image/png' },
  musicxml: {
    ...DATA,
    contentKinds: ['score', 'part'],
    extension: MUSICXML_EXTENSION,
    mimeType: 'application/vnd.recordare.musicxml+xml',
  },
  native: { ...DATA, extension: SCORE_FILE_EXTENSION, mimeType: 'application/x-stavelet' },
  m4a: { ...AUDIO, extension: 'm4a', mimeType: 'audio/mp4' },
  mp3: { ...AUDIO, extension: 'mp3', mimeType: 'audio/mpeg' },
  wav: { ...AUDIO, extension: 'wav', mimeType: 'audio/wav' },
  midi: { ...DATA, extension: 'mid', mimeType: 'audio/midi' },
};

export const ZIP_TYPE: FileType = { extension: 'zip', mimeType: 'application/zip' };
