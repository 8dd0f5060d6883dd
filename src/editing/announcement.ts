import { findDrum } from '@/src/score/drums';
import { addFractions, convertToNumber, createFraction } from '@/src/score/fraction';
import { getMeasureNumber, getMetricOffset, getStaff } from '@/src/score/measure';
import { getBeatLength } from '@/src/score/meter';
import { getPart } from '@/src/score/parts';
import { getStaffNotation, getIntervalUnderClef, transposePitch } from '@/src/score/transposition';
import { getClefAt } from '@/src/score/clef';
import type {
  Duration,
  DurationBase,
  EventAddress,
  Interval,
  Note,
  Part,
  Score,
  ScorePosition,
} from '@/src/score/types';
import { describeMark } from './markNames';
import { getSelectedNotes } from './selectedEvents';
import type { RangeSelection, Selection } from './selection';
import { getPaddedEventAt } from './traversal';

const ALTER_NAMES = [' double flat', ' flat', '', ' sharp', ' double sharp'];
const DOT_NAMES = ['', 'dotted ', 'double dotted '];
const BASE_NAMES: Record<DurationBase, string> = {
  breve: 'double whole',
  whole: 'whole',
  half: 'half',
  quarter: 'quarter',
  eighth: 'eighth',
  '16th': 'sixteenth',
  '32nd': 'thirty-second',
  '64th': 'sixty-fourth',
  '128th': 'hundred twenty-eighth',
};

/** Returns a name such as "dotted quarter". */
export function describeDuration({ base, dots, tuplet }: Duration): string {
  const tupletName = tuplet && (tuplet.actual * 2 === tuplet.normal * 3 ? 'triplet ' : 'tuplet ');
  return `${DOT_NAMES[dots]}${tupletName ?? ''}${BASE_NAMES[base]}`;
}

/** Returns a description such as "measure 3, beat 2 and 1/2". */
function describePosition(score: Score, { measureIndex, offset }: ScorePosition): string {
  const measure = score.measures[measureIndex];
  const time = addFractions(offset, getMetricOffset(measure, score.measures[measureIndex - 1]));
  const beat = getBeatLength(measure.timeSignature);
  const beats = createFraction(time.numerator * beat.denominator, time.denominator * beat.numerator);
  const remainder = beats.numerator % beats.denominator;
  const beatName = `${Math.floor(convertToNumber(beats)) + 1}${remainder ? ` and ${remainder}/${beats.denominator}` : ''}`;
  const measureNumber = getMeasureNumber(score, measureIndex);
  return `${measureNumber === 0 ? 'pickup' : `measure ${measureNumber}`}, beat ${beatName}`;
}

function describeVoice(part: Part, { staffIndex, voiceNumber }: EventAddress): string {
  const staffName =
    part.staffCount === 2 ? ['upper staff', 'lower staff'][staffIndex] : `staff ${staffIndex + 1}`;
  return [part.name, part.staffCount > 1 && staffName, voiceNumber > 1 && `voice ${voiceNumber}`]
    .filter(Boolean)
    .join(', ');
}

function describeNote(note: Note, interval: Interval): string {
  if (note.drumKey !== undefined) return findDrum(note.drumKey)?.name ?? 'Percussion';
  const { step, alter, octave } = transposePitch(note.pitch, interval);
  const fretName = note.string === undefined ? '' : ` on string ${note.string} fret ${note.fret}`;
  return `${step}${ALTER_NAMES[alter + 2]} ${octave}${fretName}`;
}

function describeRange(score: Score, { address, end, staves }: RangeSelection): string {
  const partIds = new Set(staves.map((staff) => staff.partId));
  const partName = partIds.size > 1 ? `${partIds.size} parts` : getPart(score, address.partId).name;
  const lastNumber = getMeasureNumber(score, end.measureIndex);
  return `${partName}, selected from ${describePosition(score, address)} to measure ${lastNumber}`;
}

/** Returns what a screen reader says for the selection: "Flute, measure 3, beat 2, F sharp 5, quarter note". */
export function describeSelection(score: Score, selection: Selection, isConcertPitch: boolean): string {
  if (selection.kind === 'range') return describeRange(score, selection);
  const { address } = selection;
  const part = getPart(score, address.partId);
  const location = `${describeVoice(part, address)}, ${describePosition(score, address)}`;
  if (selection.kind === 'mark' && selection.mark.kind !== 'graceNote') {
    return `${location}, ${describeMark(score, address, selection.mark, isConcertPitch)}`;
  }
  const { event } = getPaddedEventAt(score.measures, address);
  const notes = getSelectedNotes(score, selection);
  if (notes.length === 0) {
    return `${location}, ${event.isMeasureRest ? 'empty measure' : `${describeDuration(event.duration)} rest`}`;
  }
  const measure = score.measures[address.measureIndex];
  const interval = getIntervalUnderClef(
    getStaffNotation(measure, part, address.staffIndex, isConcertPitch).interval,
    getClefAt(getStaff(measure, address), address.offset),
  );
  const pitchNames = notes.map((note) => describeNote(note, interval)).join(' and ');
  const isGraceNote = !event.notes.includes(notes[0]);
  const valueName = isGraceNote ? 'grace' : describeDuration(event.duration);
  return `${location}, ${pitchNames}, ${valueName} note${notes.some((note) => note.tieNext) ? ', tied' : ''}`;
}
