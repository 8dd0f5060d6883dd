/** The style table. Every length is in staff spaces; y points down from a staff's top line. */

export const STAFF = {
  height: 4,
  middleY: 2,
  /** The staff position of the top line; the bottom line is 0. */
  topPosition: 8,
  middlePosition: 4,
  tabLineSpacing: 1.5,
  headHalfHeight: 0.5,
} as const;

/** Sizes relative to a full-size glyph. */
export const SCALE = {
  grace: 0.66,
  cue: 0.75,
  clefChange: 0.75,
  tupletNumber: 0.8,
  dynamic: 0.9,
  octaveSign: 0.8,
  pedalSign: 0.8,
  navigationSign: 0.85,
  metronomeNote: 0.7,
} as const;

export const THICKNESS = {
  staffLine: 0.11,
  stem: 0.12,
  ledgerLine: 0.16,
  thinBarline: 0.16,
  thickBarline: 0.5,
  bracket: 0.45,
  line: 0.12,
  multiMeasureRest: 0.8,
} as const;

export const SPACING = {
  quarterNote: 3.5,
  /** The factor by which the space grows when the duration doubles. */
  doublingRatio: 1.5,
  minimumGap: 0.35,
  minimumMeasure: 8,
  multiMeasureRest: 14,
  barlineToNote: 1.25,
  barlineToAccidental: 0.7,
  noteToBarline: 0.8,
  accidental: 0.22,
  betweenAccidentals: 0.12,
  dot: 0.4,
  dotAdvance: 0.6,
  clef: 0.75,
  signature: 0.9,
  /** Added to `barlineToNote` after the signatures that open a system. */
  systemStart: 0.6,
  keyAccidental: 0.1,
  barlineStroke: 0.36,
  ledgerExtension: 0.33,
  graceNote: 0.4,
  arpeggio: 1.1,
  crossedVoices: 0.4,
  /** Room for a tie between two noteheads. */
  tie: 1.4,
  /** Room for a tie that reaches no note. */
  openTie: 2.2,
  /** Between neighbouring dynamics, hairpins or words. */
  mark: 0.7,
  chordSymbol: 1.2,
} as const;

/** Factors on the duration-proportional spaces. */
export const STRETCH = {
  /** A system that needs less than this is drawn wider than requested. */
  minimum: 0.3,
  /** The tightest that system breaking aims for, on screen and on a page. */
  screen: 0.8,
  page: 0.88,
  raggedSystem: 1.15,
  /** A last system that fills less of the width than this is not justified. */
  lastSystemFill: { screen: 0.6, page: 0.3 },
} as const;

export const STEM = {
  length: 3.5,
  beamedLength: 3.25,
  /** A stem that points away from the staff loses this for each space, up to `maximumShortening`. */
  shorteningRate: 0.3,
  maximumShortening: 0.75,
  kneeLength: 2,
  tremoloStrokeDistance: 0.75,
  tremoloClearance: 1.6,
} as const;

export const BEAM = {
  thickness: 0.5,
  /** From one beam to the next. */
  distance: 0.75,
  risePerStep: 0.25,
  riseLimits: [
    { width: 3, rise: 0.25 },
    { width: 5, rise: 0.5 },
    { width: 7.5, rise: 0.75 },
    { width: 12, rise: 1.25 },
    { width: Infinity, rise: 1.75 },
  ],
  partialLength: 1.1,
  /** From a notehead to the inner edge of its beams. */
  freeStemLength: 2,
} as const;

export const CURVE = {
  endThickness: 0.08,
  middleThickness: 0.25,
  heightRatio: 0.2,
  minimumSlurHeight: 0.55,
  maximumSlurHeight: 1.6,
  /** The height to which a slur arches over obstacles before its ends move. */
  maximumArchHeight: 3.2,
  /** The ends of even the shortest slur may differ in height by this much. */
  freeRise: 1,
  minimumTieHeight: 0.35,
  maximumTieHeight: 0.8,
  clearance: 0.45,
  /** The least length of the half of a tie or slur at a system break. */
  brokenLength: 1.6,
  /** How far a tie that reaches no note extends past its chord. */
  openTieLength: 1.8,
} as const;

export const VERTICAL = {
  staffGap: 6.5,
  tabGap: 5,
  /** Added between parts that no bracket joins. */
  groupGap: 1,
  systemGap: 8.5,
  staffClearance: 1.15,
  systemClearance: 1.8,
  clearance: 0.5,
  articulationClearance: 0.3,
  /** The least distance of dynamics, text and lines from the staff. */
  markDistance: 1.1,
  /** The least space above and below a system on screen. */
  screenMargin: 4,
  /** The space on screen above and below content that exceeds `screenMargin`. */
  screenPadding: 1.4,
} as const;

export const LINE = {
  hairpinOpening: 1.1,
  minimumHairpin: 1.5,
  hook: 0.9,
  tupletHook: 0.6,
  maximumTupletSlope: 0.25,
  voltaHeight: 2.2,
  dash: 0.5,
  dashGap: 0.4,
} as const;

export const LYRICS = {
  wordGap: 0.7,
  hyphenGap: 1.1,
  hyphenLength: 0.6,
  hyphenHeight: 0.55,
  hyphenInterval: 9,
  ascent: 1.65,
  descent: 0.5,
  /** Below the last verse, so that lyrics stand nearer to their own staff than to the next. */
  bottomMargin: 1.1,
  lineDistance: 2.6,
  musicDistance: 1,
  minimumExtender: 0.8,
} as const;

export const MARGIN = {
  bracket: 1.1,
  brace: 1.5,
  partName: 0.8,
  fullName: 15,
  shortName: 8,
  narrowName: 5.5,
  /** Below this system width, part names are short or absent. */
  narrowSystem: 75,
} as const;

export interface TextStyle {
  readonly face: 'roman' | 'italic' | 'bold';
  /** The em size. */
  readonly size: number;
}

export const TEXT_STYLES = {
  lyric: { face: 'roman', size: 2.15 },
  direction: { face: 'roman', size: 2 },
  expression: { face: 'italic', size: 2.05 },
  tempo: { face: 'bold', size: 2.25 },
  metronome: { face: 'roman', size: 2.15 },
  rehearsal: { face: 'bold', size: 2.5 },
  navigation: { face: 'italic', size: 2.2 },
  chordSymbol: { face: 'roman', size: 2.3 },
  volta: { face: 'bold', size: 1.8 },
  measureNumber: { face: 'italic', size: 1.7 },
  fingering: { face: 'bold', size: 1.45 },
  fret: { face: 'roman', size: 1.75 },
  graceFret: { face: 'roman', size: 1.3 },
  warning: { face: 'bold', size: 2.2 },
  partName: { face: 'roman', size: 2 },
  narrowPartName: { face: 'roman', size: 1.6 },
} as const satisfies Record<string, TextStyle>;
