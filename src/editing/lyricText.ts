export interface Syllable {
  readonly text: string;
  readonly hasHyphen: boolean;
  readonly hasExtender: boolean;
}

/** What a typed line gives one note: a syllable, the continuation of the one before, or no change. */
export type LyricSlot = Syllable | 'held' | 'skipped';

export interface LyricLine {
  /** One for each note, from the note where typing began. */
  readonly slots: readonly LyricSlot[];
  /** The index of the note that the next typed letter goes to. */
  readonly currentIndex: number;
}

/** Pasted verses hold line breaks, with any blank lines and indentation, and typographic hyphens. */
const LINE_BREAK_PATTERN = /\s*[\r\n]\s*/g;
const TYPOGRAPHIC_HYPHEN_PATTERN = /[\u00ad\u2010-\u2013]/g;
const TOKEN_PATTERN = /[\s_-]|[^\s_-]+/g;

/**
 * Parses a line such as "A-maz-ing_ grace". A space or hyphen after a syllable moves to the next
 * note, and each further one skips a note. Each underscore holds the syllable over one more note.
 */
export function parseLyricLine(text: string): LyricLine {
  const slots: LyricSlot[] = [];
  let syllableIndex = -1;
  let previousToken = ' ';
  const updateSyllable = (change: Partial<Syllable>) => {
    const syllable = slots[syllableIndex];
    if (typeof syllable === 'object') slots[syllableIndex] = { ...syllable, ...change };
  };
  const plainText = text.replace(LINE_BREAK_PATTERN, ' ').replace(TYPOGRAPHIC_HYPHEN_PATTERN, '-');
  for (const match of plainText.match(TOKEN_PATTERN) ?? []) {
    const token = match.trim() || ' ';
    if (token === ' ') {
      if (previousToken === ' ') slots.push('skipped');
    } else if (token === '-') {
      if (previousToken === '-') slots.push('held');
      updateSyllable({ hasHyphen: true, hasExtender: false });
    } else if (token === '_') {
      slots.push('held');
      updateSyllable({ hasExtender: true });
    } else {
      syllableIndex = slots.push({ text: token, hasHyphen: false, hasExtender: false }) - 1;
    }
    previousToken = token;
  }
  const isTypingSyllable = !' -_'.includes(previousToken);
  return { slots, currentIndex: slots.length - (isTypingSyllable ? 1 : 0) };
}
