import type { TextInputProps } from 'react-native';

import type { TextTarget } from '@/src/editing/textEntry';

export interface ShortcutKey {
  readonly label: string;
  readonly caption: string;
  readonly text: string;
  /** Replaces the typed text instead of continuing it. */
  readonly isWholeText?: boolean;
}

export interface TextEntryDescription {
  readonly label: string;
  readonly placeholder: string;
  readonly autoCapitalize: TextInputProps['autoCapitalize'];
  /** What the arrows move by. Absent when the bar has no arrows. */
  readonly stepName?: string;
  /** Characters and words that a phone keyboard hides or lacks. */
  readonly shortcutKeys: readonly ShortcutKey[];
}

function createKeys(texts: readonly string[], isWholeText = false): ShortcutKey[] {
  return texts.map((text) => ({ label: `Type ${text}`, caption: text, text, isWholeText }));
}

const DESCRIPTIONS = {
  lyric: {
    label: 'Lyrics',
    placeholder: 'Space moves to the next note',
    autoCapitalize: 'none',
    stepName: 'note',
    shortcutKeys: [
      { label: 'Hyphen', caption: '- Split', text: '-' },
      { label: 'Extend syllable', caption: '_ Hold', text: '_' },
    ],
  },
  chordSymbol: {
    label: 'Chord symbols',
    placeholder: 'Space moves a beat',
    autoCapitalize: 'words',
    stepName: 'beat',
    shortcutKeys: [
      { label: 'Type sharp', caption: '♯', text: '#' },
      { label: 'Type flat', caption: '♭', text: 'b' },
      ...createKeys(['m', '7', '/', 'maj7', 'sus4', 'dim', 'aug', '6', '9', 'N.C.']),
    ],
  },
  textAbove: {
    label: 'Text above',
    placeholder: 'Text above the staff',
    autoCapitalize: 'none',
    stepName: 'note',
    shortcutKeys: createKeys(['dolce', 'espress.', 'legato', 'pizz.', 'arco', 'Solo', 'Tutti'], true),
  },
  textBelow: {
    label: 'Text below',
    placeholder: 'Text below the staff',
    autoCapitalize: 'none',
    stepName: 'note',
    shortcutKeys: createKeys(['I', 'ii', 'iii', 'IV', 'V', 'vi', 'vii°', '6', '7']),
  },
  tempo: {
    label: 'Tempo words',
    placeholder: 'Words, such as Allegro',
    autoCapitalize: 'sentences',
    shortcutKeys: createKeys(
      ['Adagio', 'Andante', 'Moderato', 'Allegro', 'Presto', 'rit.', 'accel.', 'a tempo'],
      true,
    ),
  },
  rehearsal: {
    label: 'Rehearsal mark',
    placeholder: 'A letter, number or name',
    autoCapitalize: 'sentences',
    shortcutKeys: [],
  },
} as const satisfies Record<string, TextEntryDescription>;

export function getTextEntryDescription(target: TextTarget): TextEntryDescription {
  if (target.kind !== 'text') return DESCRIPTIONS[target.kind];
  return target.placement === 'above' ? DESCRIPTIONS.textAbove : DESCRIPTIONS.textBelow;
}
