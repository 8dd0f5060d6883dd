import { readTextFields, type TextTarget } from '@/src/editing/textEntry';

import type { PaletteIcon, PaletteItem } from '../paletteItem';

function createTextItem(label: string, icon: PaletteIcon, target: TextTarget): PaletteItem {
  return {
    label,
    icon,
    hint: 'Opens the keyboard to type or change it',
    isActive: ({ score, selection }, { view }) => {
      const { text, bpmText } = readTextFields(score, selection.address, target, view.isConcertPitch);
      return text !== '' || bpmText !== '';
    },
    apply: (editor) => editor.startTextEntry(target),
  };
}

export const TEXT_ITEMS: readonly PaletteItem[] = [
  createTextItem('Lyrics', { symbol: 'lyrics' }, { kind: 'lyric', verse: 1 }),
  createTextItem('Verse 2', { text: '2.' }, { kind: 'lyric', verse: 2 }),
  createTextItem('Verse 3', { text: '3.' }, { kind: 'lyric', verse: 3 }),
  { ...createTextItem('Chord symbol', { text: 'Gm7' }, { kind: 'chordSymbol' }), caption: 'Chord' },
  createTextItem('Text above', { text: 'dolce', isItalic: true }, { kind: 'text', placement: 'above' }),
  createTextItem('Text below', { text: 'IV' }, { kind: 'text', placement: 'below' }),
  createTextItem('Tempo', { symbol: 'metronome' }, { kind: 'tempo' }),
  createTextItem('Rehearsal', { text: '[A]' }, { kind: 'rehearsal' }),
];
