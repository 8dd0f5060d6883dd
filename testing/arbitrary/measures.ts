import { NO_CHORD } from '@/src/score/chordSymbol';
import { areClefsEqual, CLEFS, getFinalClef } from '@/src/score/clef';
import { BARLINE_STYLES, NAVIGATION_MARKS, STEPS } from '@/src/score/enums';
import { compareFractions, scaleFraction } from '@/src/score/fraction';
import { INSTRUMENTS } from '@/src/score/instruments';
import { getMeasureLength } from '@/src/score/measure';
import { FOUR_FOUR, getTimeSignatureLength } from '@/src/score/meter';
import { createMetronomeMark } from '@/src/score/tempo';
import type {
  ChordSymbol,
  Clef,
  Fraction,
  Measure,
  MeasurePart,
  MeasureStaff,
  Part,
  StaffDirection,
  SystemDirection,
  TimeSignature,
} from '@/src/score/types';
import type { Choices } from './choices';
import { VoiceBuilder } from './voices';

const TIME_SIGNATURES: readonly TimeSignature[] = [
  FOUR_FOUR,
  { ...FOUR_FOUR, symbol: 'common' },
  { numerator: 2, denominator: 2, symbol: 'cut' },
  { numerator: 3, denominator: 4 },
  { numerator: 6, denominator: 8 },
  { numerator: 7, denominator: 8 },
  { numerator: 4, denominator: 2 },
  { numerator: 5, denominator: 16 },
];
const PITCHED_CLEFS = Object.values(CLEFS).filter((clef) => clef.sign !== 'percussion');
const CHORD_SUFFIXES = ['', 'm', '7', 'maj7', 'm7b5', '7#9', 'sus4', '6/9', 'add9'];
const DYNAMICS = ['p', 'mf', 'fff', 'sfz', 'fp', 'più f'];

/** Returns a quarter of `length`, a half, three quarters or zero. */
function pickOffset(choices: Choices, length: Fraction): Fraction {
  return scaleFraction(length, choices.pickInteger(0, 3), 4);
}

function createChordSymbol(choices: Choices): ChordSymbol {
  if (choices.isChosen(8)) return NO_CHORD;
  const createPitchClass = () => ({ step: choices.pickOne(STEPS), alter: choices.pickOne([0, 0, -1, 1]) });
  return {
    root: createPitchClass(),
    suffix: choices.pickOne(CHORD_SUFFIXES),
    ...(choices.isChosen(3) && { bass: createPitchClass() }),
  };
}

function createStaffDirection(choices: Choices, length: Fraction): StaffDirection {
  const offset = pickOffset(choices, length);
  const placement = choices.pickOne(['above', 'below'] as const);
  const kind = choices.pickOne(['dynamic', 'chordSymbol', 'text'] as const);
  if (kind === 'chordSymbol') return { kind, offset, symbol: createChordSymbol(choices) };
  if (kind === 'dynamic')
    return { kind, offset, value: choices.pickOne(DYNAMICS), ...(choices.isChosen(3) && { placement }) };
  return {
    kind,
    offset,
    text: choices.pickText(),
    placement,
    ...(choices.isChosen(2) && { isItalic: true }),
  };
}

function createSystemDirection(choices: Choices, measure: Measure): SystemDirection {
  const offset = pickOffset(choices, getMeasureLength(measure));
  const bpm = choices.pickInteger(40, 200);
  const metronome = createMetronomeMark(bpm, measure.timeSignature);
  return choices.pickOne<SystemDirection>([
    { kind: 'tempo', offset, metronome },
    { kind: 'tempo', offset, text: choices.pickText() },
    {
      kind: 'tempo',
      offset,
      text: choices.pickText(),
      metronome: { ...createMetronomeMark(bpm, FOUR_FOUR), isHidden: true },
    },
    { kind: 'rehearsal', offset, text: choices.pickText() },
  ]);
}

function createStaff(
  choices: Choices,
  part: Part,
  staffIndex: number,
  previousClef: Clef,
  length: Fraction,
): MeasureStaff {
  const isPitched = part.staffType !== 'percussion';
  const clef = isPitched && choices.isChosen(10) ? choices.pickOne(PITCHED_CLEFS) : previousClef;
  const otherClefs = PITCHED_CLEFS.filter((other) => !areClefsEqual(other, clef));
  const voiceNumbers = choices.isChosen(4) ? choices.pickSome([1, 2, 3, 4]) : [1];
  const createDirections = () =>
    choices
      .createList(1, 2, () => createStaffDirection(choices, length))
      .sort((left, right) => compareFractions(left.offset, right.offset));
  return {
    clef,
    voices: choices.isChosen(8)
      ? []
      : voiceNumbers.flatMap((number) => new VoiceBuilder(choices, part, staffIndex).build(number, length)),
    ...(isPitched &&
      choices.isChosen(10) && {
        clefChanges: [{ offset: scaleFraction(length, 1, 2), clef: choices.pickOne(otherClefs) }],
      }),
    ...(isPitched && choices.isChosen(20) && { keyOverrideFifths: choices.pickInteger(-3, 3) }),
    ...(choices.isChosen(3) && { directions: createDirections() }),
  };
}

function createMeasurePart(
  choices: Choices,
  part: Part,
  previous: MeasurePart | undefined,
  length: Fraction,
): MeasurePart {
  const clefs = previous?.staves.map(getFinalClef) ?? INSTRUMENTS[part.instrument].clefs;
  const staves = clefs.map((clef, staffIndex) => createStaff(choices, part, staffIndex, clef, length));
  const changesInstrument = part.instrument === 'clarinetBb' && choices.isChosen(3);
  return changesInstrument ? { staves, transposition: INSTRUMENTS.clarinetA.transposition } : { staves };
}

export function createMeasure(
  choices: Choices,
  parts: readonly Part[],
  previous: Measure | undefined,
): Measure {
  const timeSignature =
    previous && !choices.isChosen(4) ? previous.timeSignature : choices.pickOne(TIME_SIGNATURES);
  const createKey = () => ({
    fifths: choices.isChosen(2) ? choices.pickInteger(-7, 7) : 0,
    mode: choices.pickOne(['major', 'minor'] as const),
  });
  const irregularLength = scaleFraction(getTimeSignatureLength(timeSignature), choices.pickOne([1, 2, 5]), 4);
  const frame: Measure = {
    id: choices.createId('measure'),
    timeSignature,
    key: previous && !choices.isChosen(4) ? previous.key : createKey(),
    ...(choices.isChosen(6) && { irregularLength }),
    ...(choices.isChosen(8) && { hasRepeatStart: true }),
    ...(choices.isChosen(8)
      ? { repeatCount: choices.pickInteger(2, 4) }
      : choices.isChosen(8) && { barline: choices.pickOne(BARLINE_STYLES) }),
    ...(choices.isChosen(8) && { voltaPasses: choices.pickSome([1, 2, 3]) }),
    ...(choices.isChosen(8) && { navigationMarks: [choices.pickOne(NAVIGATION_MARKS)] }),
    ...(choices.isChosen(8) && { hasSystemBreak: true }),
    parts: {},
  };
  const length = getMeasureLength(frame);
  const entries = parts.map(
    (part) => [part.id, createMeasurePart(choices, part, previous?.parts[part.id], length)] as const,
  );
  return {
    ...frame,
    ...(choices.isChosen(3) && { directions: [createSystemDirection(choices, frame)] }),
    parts: Object.fromEntries(entries),
  };
}
