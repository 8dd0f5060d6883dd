import type { ExportFormat } from '@/src/jobs/export/exportFormats';
import type { IconName } from '@/src/theme/icons';

interface FormatDescription {
  readonly label: string;
  readonly icon: IconName;
  readonly purpose: string;
}

export const FORMAT_DESCRIPTIONS: Record<ExportFormat, FormatDescription> = {
  pdf: { label: 'PDF', icon: 'pdf', purpose: 'Sharp pages to print or read on screen.' },
  png: {
    label: 'PNG',
    icon: 'image',
    purpose: 'A picture of each page. Several pages come as one ZIP file.',
  },
  musicxml: { label: 'MusicXML', icon: 'code', purpose: 'Opens in other notation programs.' },
  native: {
    label: 'Score file',
    icon: 'note',
    purpose: 'An exact copy to edit in Stavelet on another device.',
  },
  m4a: { label: 'M4A', icon: 'waveform', purpose: 'A small recording for phones.' },
  mp3: { label: 'MP3', icon: 'waveform', purpose: 'A recording that plays everywhere.' },
  wav: { label: 'WAV', icon: 'waveform', purpose: 'A large, uncompressed recording.' },
  midi: { label: 'MIDI', icon: 'keyboard', purpose: 'The notes, for music production programs.' },
};
