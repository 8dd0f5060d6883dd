/** Both fonts have 1000 units an em. An em of the music font is four staff spaces. */
export const FONT_UNITS_PER_EM = 1000;
export const STAFF_SPACES_PER_EM = 4;

/** Metrics are in staff spaces from the glyph's origin, with y pointing down. */
export interface MusicGlyph {
  readonly codePoint: number;
  readonly advance: number;
  readonly left: number;
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
  /** Where an upward and a downward stem meet a notehead, as y. */
  readonly stemUpY?: number;
  readonly stemDownY?: number;
  /** Relative SVG path commands in font units, with y pointing down. */
  readonly outline: string;
}

/** All in font units, with y pointing down from the baseline. */
export type TextGlyph = readonly [advance: number, top: number, bottom: number, outline: string];

export interface TextFont {
  /** Keyed by character. */
  readonly glyphs: Readonly<Record<string, TextGlyph | undefined>>;
  /** The change of advance in font units, keyed by a pair of characters. */
  readonly kerning: Readonly<Record<string, number | undefined>>;
}
