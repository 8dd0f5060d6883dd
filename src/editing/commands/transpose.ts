import { transposeChordSymbol } from '@/src/score/chordSymbol';
import { getDiatonicIndex } from '@/src/score/pitch';
import { fitIntervalToKey, getIntervalFifths, transposePitch } from '@/src/score/transposition';
import type {
  Fretboard,
  Interval,
  Measure,
  MeasurePart,
  MeasureStaff,
  Note,
  Part,
  Pitch,
  Score,
  ScoreEvent,
} from '@/src/score/types';
import { EditRefusal, type Edit } from '../command';
import { mapStaffEvents } from '../draft';
import { editScore } from '../editScore';
import { mapItems, setField } from '../fields';
import { mapEventNotes, setNotePitch } from '../notes';
import { visitRange } from '../selectedEvents';
import type { Selection } from '../selection';
import { isInSpan, type Span } from '../spans';
import { changeNotesTiedToRange, changeSelectedNotes, type NoteChange } from './pitch';

/** More than the five alterations of a step, so that each spelling has its own cache index. */
const SPELLINGS_PER_STEP = 8;

/** Returns a function that transposes events and computes each distinct pitch once. */
function createEventTransposer(interval: Interval, fretboard: Fretboard | undefined) {
  const pitches = new Map<number, Pitch>();
  const transposeNote = (note: Note): Note => {
    const spelling = getDiatonicIndex(note.pitch) * SPELLINGS_PER_STEP + note.pitch.alter;
    const known = pitches.get(spelling);
    if (known && note.string === undefined) return { ...note, pitch: known };
    const transposed = setNotePitch(note, transposePitch(note.pitch, interval), fretboard);
    pitches.set(spelling, transposed.pitch);
    return transposed;
  };
  return (event: ScoreEvent) => mapEventNotes(event, transposeNote);
}

function transposeChordSymbols(
  staff: MeasureStaff,
  interval: Interval,
  span: Span | undefined,
): MeasureStaff {
  if (!staff.directions) return staff;
  const directions = mapItems(staff.directions, (direction) =>
    direction.kind === 'chordSymbol' && (!span || isInSpan(direction.offset, span))
      ? { ...direction, symbol: transposeChordSymbol(direction.symbol, interval) }
      : direction,
  );
  return setField(staff, 'directions', directions);
}

/** Without `span` it transposes the whole measure. */
type StaffTransposer = (staff: MeasureStaff, span?: Span) => MeasureStaff;

function createStaffTransposer(interval: Interval, part: Part): StaffTransposer {
  const transposeEvent = createEventTransposer(interval, part.fretboard);
  return (staff, span) => {
    const withChords = transposeChordSymbols(staff, interval, span);
    if (part.staffType === 'percussion' || staff.voices.length === 0) return withChords;
    return mapStaffEvents(
      withChords,
      span ? (event) => (isInSpan(event.offset, span) ? transposeEvent(event) : event) : transposeEvent,
    );
  };
}

function createPartTransposers(score: Score, interval: Interval): Record<string, StaffTransposer> {
  return Object.fromEntries(score.parts.map((part) => [part.id, createStaffTransposer(interval, part)]));
}

function isUnison({ diatonic, chromatic }: Interval): boolean {
  return diatonic === 0 && chromatic === 0;
}

/** Transposes the selected notes, and the chord symbols of a range. Key signatures and drums stay. */
export function transposeSelection(score: Score, selection: Selection, interval: Interval): Edit {
  if (isUnison(interval)) return { score, selection };
  const transposeNote: NoteChange = (note, { part }) =>
    setNotePitch(note, transposePitch(note.pitch, interval), part.fretboard);
  if (selection.kind !== 'range') return changeSelectedNotes(score, selection, transposeNote);
  const transposers = createPartTransposers(score, interval);
  const edit = editScore(score, selection, (draft) => {
    visitRange(score.measures, selection, (measureIndex, address, span) => {
      const isOnEdge =
        measureIndex === selection.address.measureIndex || measureIndex === selection.end.measureIndex;
      draft.updateStaff(measureIndex, address, (staff) =>
        transposers[address.partId](staff, isOnEdge ? span : undefined),
      );
    });
    changeNotesTiedToRange(draft, selection, transposeNote);
  });
  if (edit.score === score) throw new EditRefusal('There are no pitched notes to transpose here');
  return edit;
}

function transposeFifths(fifths: number, interval: Interval): number {
  return fifths + getIntervalFifths(fitIntervalToKey(interval, fifths));
}

/** An override of zero is a staff written without a key signature, in any key. */
function transposeKeyOverride(staff: MeasureStaff, interval: Interval): MeasureStaff {
  if (!staff.keyOverrideFifths) return staff;
  return setField(staff, 'keyOverrideFifths', transposeFifths(staff.keyOverrideFifths, interval));
}

/** Transposes every part with its keys and chord symbols. A key past seven accidentals is respelled with its notes. */
export function transposeScore(score: Score, selection: Selection, interval: Interval): Edit {
  if (isUnison(interval)) return { score, selection };
  const transposersByDiatonic = new Map<number, Record<string, StaffTransposer>>();
  // Every pitch moves by the same number of semitones, so no tie needs repair.
  const measures = mapItems(score.measures, (measure): Measure => {
    const fitted = fitIntervalToKey(interval, measure.key.fifths);
    const transposers = transposersByDiatonic.get(fitted.diatonic) ?? createPartTransposers(score, fitted);
    transposersByDiatonic.set(fitted.diatonic, transposers);
    const parts: Record<string, MeasurePart> = {};
    for (const { id } of score.parts) {
      const staves = mapItems(measure.parts[id].staves, (staff) =>
        transposeKeyOverride(transposers[id](staff), fitted),
      );
      parts[id] = setField(measure.parts[id], 'staves', staves);
    }
    return {
      ...measure,
      key: { ...measure.key, fifths: transposeFifths(measure.key.fifths, interval) },
      parts,
    };
  });
  return { score: { ...score, measures }, selection };
}
