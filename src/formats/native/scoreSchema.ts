// The shape of the score model. `findInvariantViolations` checks how the values relate to each other.
import { z } from 'zod';
import {
  ARTICULATIONS,
  BARLINE_STYLES,
  CLEF_SIGNS,
  DURATION_BASES,
  INSTRUMENT_IDS,
  NAVIGATION_MARKS,
  NOTEHEADS,
  ORNAMENTS,
  SPANNER_KINDS,
  STAFF_TYPES,
  STEPS,
  SYLLABICS,
} from '@/src/score/enums';
import { getGreatestCommonDivisor } from '@/src/score/fraction';
import { MAX_ALTER, MAX_DOT_COUNT, MAX_KEY_FIFTHS, MAX_PASS_COUNT } from '@/src/score/limits';
import type * as Model from '@/src/score/types';
import {
  MAX_INTERVAL_SEMITONES,
  MAX_MIDI_KEY,
  MAX_OCTAVE,
  MAX_STRING_COUNT,
  MAX_STROKE_COUNT,
  MAX_VERSE_NUMBER,
  MIN_OCTAVE,
} from '../limits';

const createIntegerSchema = (minimum: number, maximum: number) => z.int().min(minimum).max(maximum);
const createSignedSchema = (magnitude: number) => createIntegerSchema(-magnitude, magnitude);
const createListSchema = <Item extends z.ZodType>(item: Item) => z.array(item).min(1).optional();

const flag = z.literal(true).optional();
const id = z.string().min(1);
const index = z.int().nonnegative();
const count = z.int().positive();
const placement = z.enum(['above', 'below']);
const midiKey = createIntegerSchema(0, MAX_MIDI_KEY);
const fifths = createSignedSchema(MAX_KEY_FIFTHS);
const passNumber = createIntegerSchema(1, MAX_PASS_COUNT);

const fraction = z
  .object({ numerator: index, denominator: count })
  .refine((value) => getGreatestCommonDivisor(value.numerator, value.denominator) === 1);
const pitchClass = z.object({ step: z.enum(STEPS), alter: createSignedSchema(MAX_ALTER) });
const intervalSize = createSignedSchema(MAX_INTERVAL_SEMITONES);
const interval = z.object({ diatonic: intervalSize, chromatic: intervalSize });
const tupletRatio = z.object({ actual: count, normal: count });
const duration = z.object({
  base: z.enum(DURATION_BASES),
  dots: createIntegerSchema(0, MAX_DOT_COUNT),
  tuplet: tupletRatio.optional(),
});
const clef = z.object({
  sign: z.enum(CLEF_SIGNS),
  line: createIntegerSchema(1, 5),
  octaveChange: createSignedSchema(2),
});

const note = z.object({
  pitch: pitchClass.extend({ octave: createIntegerSchema(MIN_OCTAVE, MAX_OCTAVE) }),
  tieNext: flag,
  hasOpenTie: flag,
  drumKey: midiKey.optional(),
  notehead: z.enum(NOTEHEADS).optional(),
  string: count.optional(),
  fret: index.optional(),
  displayStaffIndex: index.optional(),
  fingering: z.string().optional(),
  courtesyAccidental: z.enum(['plain', 'parenthesized']).optional(),
});

const lyric = z.object({
  verse: createIntegerSchema(1, MAX_VERSE_NUMBER),
  text: z.string(),
  syllabic: z.enum(SYLLABICS),
  hasExtender: flag,
});

const chord = z.object({
  duration,
  notes: z.array(note),
  articulations: createListSchema(z.enum(ARTICULATIONS)),
  ornaments: createListSchema(z.enum(ORNAMENTS)),
  hasFermata: flag,
  tremolo: z
    .object({
      kind: z.enum(['single', 'start', 'stop']),
      strokeCount: createIntegerSchema(1, MAX_STROKE_COUNT),
    })
    .optional(),
  arpeggio: z.enum(['plain', 'up', 'down']).optional(),
  lyrics: createListSchema(lyric),
});

const graceNotes = createListSchema(chord.extend({ isSlashed: flag }));

const event = chord.extend({
  offset: fraction,
  graceNotes,
  trailingGraceNotes: graceNotes,
  isMeasureRest: flag,
  isHidden: flag,
  isCue: flag,
});

const voice = z.object({
  number: count,
  events: z.array(event),
  tuplets: createListSchema(tupletRatio.extend({ offset: fraction, length: fraction, isHidden: flag })),
});

const staffDirection = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('dynamic'),
    offset: fraction,
    value: z.string(),
    placement: placement.optional(),
  }),
  z.object({
    kind: z.literal('chordSymbol'),
    offset: fraction,
    symbol: z.object({ root: pitchClass.optional(), suffix: z.string(), bass: pitchClass.optional() }),
  }),
  z.object({ kind: z.literal('text'), offset: fraction, text: z.string(), placement, isItalic: flag }),
]);

const systemDirection = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('tempo'),
    offset: fraction,
    text: z.string().optional(),
    metronome: z.object({ beatUnit: duration, bpm: z.number().positive(), isHidden: flag }).optional(),
  }),
  z.object({ kind: z.literal('rehearsal'), offset: fraction, text: z.string() }),
]);

const spannerMarker = z.object({
  id,
  kind: z.enum(SPANNER_KINDS),
  edge: z.enum(['start', 'end']),
  offset: fraction,
  voiceNumber: count.optional(),
  graceIndex: index.optional(),
  placement: placement.optional(),
});

const measureStaff = z.object({
  clef,
  clefChanges: createListSchema(z.object({ offset: fraction, clef })),
  keyOverrideFifths: fifths.optional(),
  voices: z.array(voice),
  directions: createListSchema(staffDirection),
  spannerMarkers: createListSchema(spannerMarker),
});

/** A measure as the file stores it: its parts are in score order, not keyed by id. */
export const storedMeasureSchema = z.object({
  id,
  timeSignature: z.object({
    numerator: count,
    denominator: count,
    symbol: z.enum(['common', 'cut']).optional(),
  }),
  key: z.object({ fifths, mode: z.enum(['major', 'minor']) }),
  irregularLength: fraction.optional(),
  hasRepeatStart: flag,
  repeatCount: passNumber.optional(),
  voltaPasses: createListSchema(passNumber),
  navigationMarks: createListSchema(z.enum(NAVIGATION_MARKS)),
  barline: z.enum(BARLINE_STYLES).optional(),
  hasSystemBreak: flag,
  directions: createListSchema(systemDirection),
  parts: z.array(z.object({ staves: z.array(measureStaff), transposition: interval.optional() })),
}) satisfies z.ZodType<StoredMeasure>;

export type StoredMeasure = Omit<Model.Measure, 'parts'> & { readonly parts: readonly Model.MeasurePart[] };

const part = z.object({
  id,
  instrument: z.enum(INSTRUMENT_IDS),
  name: z.string(),
  shortName: z.string(),
  transposition: interval,
  staffType: z.enum(STAFF_TYPES),
  staffCount: count,
  fretboard: z.object({ tuning: z.array(midiKey).min(1).max(MAX_STRING_COUNT), capo: index }).optional(),
  isMuted: z.boolean(),
  isSolo: z.boolean(),
  volume: z.number(),
});

/** A score without its measures. */
export const scoreHeaderSchema = z.object({
  id,
  title: z.string(),
  composer: z.string(),
  parts: z.array(part),
}) satisfies z.ZodType<Omit<Model.Score, 'measures'>>;
