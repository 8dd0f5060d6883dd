export const STEPS = ['C', 'D', 'E', 'F', 'G', 'A', 'B'] as const;

/** Longest first, each half as long as the one before. */
export const DURATION_BASES = [
  'breve',
  'whole',
  'half',
  'quarter',
  'eighth',
  '16th',
  '32nd',
  '64th',
  '128th',
] as const;

export const INSTRUMENT_IDS = [
  'voice',
  'piano',
  'organ',
  'harpsichord',
  'harp',
  'guitar',
  'drums',
  'flute',
  'oboe',
  'clarinetBb',
  'clarinetA',
  'bassoon',
  'hornF',
  'trumpetBb',
  'trombone',
  'tuba',
  'violin',
  'viola',
  'cello',
  'doubleBass',
] as const;

export const STAFF_TYPES = ['standard', 'grand', 'tabLinked', 'percussion'] as const;

export const CLEF_SIGNS = ['G', 'F', 'C', 'percussion'] as const;

export const ARTICULATIONS = [
  'staccato',
  'staccatissimo',
  'tenuto',
  'portato',
  'accent',
  'marcato',
  'upBow',
  'downBow',
  'harmonic',
  'open',
  'stopped',
  'breathMark',
  'caesura',
] as const;

export const ORNAMENTS = ['trill', 'mordent', 'invertedMordent', 'turn', 'invertedTurn'] as const;

export const NOTEHEADS = ['x', 'circleX', 'diamond', 'triangle', 'slash'] as const;

export const SYLLABICS = ['single', 'begin', 'middle', 'end'] as const;

export const BARLINE_STYLES = ['double', 'final', 'dashed', 'none'] as const;

export const NAVIGATION_MARKS = [
  'segno',
  'coda',
  'fine',
  'toCoda',
  'daCapo',
  'daCapoAlFine',
  'daCapoAlCoda',
  'dalSegno',
  'dalSegnoAlFine',
  'dalSegnoAlCoda',
] as const;

/** `8va` and `15ma` write the notes lower than they sound; `8vb` and `15mb` write them higher. */
export const SPANNER_KINDS = [
  'slur',
  'crescendo',
  'diminuendo',
  'pedal',
  '8va',
  '8vb',
  '15ma',
  '15mb',
] as const;
