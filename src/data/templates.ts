import { CLEFS } from '@/src/score/clef';
import type { PartOptions } from '@/src/score/createScore';

import { GUITAR_WITH_TAB, VOICE_TYPES } from './instrumentChoices';

export interface ScoreTemplate {
  readonly name: string;
  /** In score order. */
  readonly parts: readonly PartOptions[];
}

/** The first template is the default of a new score. */
export const SCORE_TEMPLATES: readonly ScoreTemplate[] = [
  { name: 'Piano', parts: [{ instrument: 'piano' }] },
  { name: 'Lead sheet', parts: [{ instrument: 'voice' }] },
  { name: 'Voice and piano', parts: [{ instrument: 'voice' }, { instrument: 'piano' }] },
  { name: 'Guitar with TAB', parts: [GUITAR_WITH_TAB] },
  {
    name: 'Band',
    parts: [
      { instrument: 'voice' },
      GUITAR_WITH_TAB,
      { instrument: 'piano' },
      { instrument: 'doubleBass' },
      { instrument: 'drums' },
    ],
  },
  { name: 'SATB', parts: Object.values(VOICE_TYPES) },
  {
    name: 'Chorale on two staves',
    parts: [
      { instrument: 'voice', name: 'Soprano, Alto', shortName: 'S. A.' },
      { instrument: 'voice', name: 'Tenor, Bass', shortName: 'T. B.', clefs: [CLEFS.bass] },
    ],
  },
  {
    name: 'String quartet',
    parts: [
      { instrument: 'violin', name: 'Violin I', shortName: 'Vln. I' },
      { instrument: 'violin', name: 'Violin II', shortName: 'Vln. II' },
      { instrument: 'viola' },
      { instrument: 'cello' },
    ],
  },
  {
    name: 'Wind quintet',
    parts: [
      { instrument: 'flute' },
      { instrument: 'oboe' },
      { instrument: 'clarinetBb' },
      { instrument: 'hornF' },
      { instrument: 'bassoon' },
    ],
  },
];
