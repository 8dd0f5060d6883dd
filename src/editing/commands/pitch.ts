import { getKeyAlter, spellInKey } from '@/src/score/key';
import { getFretPositions, assignFretPositions } from '@/src/score/fretboard';
import { getPart } from '@/src/score/parts';
import {
  createNaturalPitch,
  getDiatonicIndex,
  getMidiKey,
  spellOnStep,
  STEPS_PER_OCTAVE,
} from '@/src/score/pitch';
import { getStaffNotation, invertInterval, transposePitch } from '@/src/score/transposition';
import type { EventAddress, Measure, Note, Part, Pitch, Score, ScoreEvent } from '@/src/score/types';
import { EditRefusal, type Edit } from '../command';
import type { ScoreDraft } from '../draft';
import { editScore } from '../editScore';
import { setField } from '../fields';
import { checkMidiKey, mapChordNotes, mapEventNotes, mapGraceNotes, setNotePitch, sortNotes } from '../notes';
import {
  getSelectedGraceIndex,
  getSelectedNotes,
  requireSelectedNote,
  updateRangeEvents,
} from '../selectedEvents';
import { createCursor, getSelectedNoteIndex, type RangeSelection, type Selection } from '../selection';
import { listNotesTiedToRange, listTiedNotes, listTiedPieces, replaceNote } from '../tieChains';
import { findEventAt, type LocatedEvent } from '../traversal';

export type PitchUnit = 'semitone' | 'step' | 'octave';

interface NoteContext {
  readonly measure: Measure;
  readonly part: Part;
  readonly staffIndex: number;
}

export type NoteChange = (note: Note, context: NoteContext) => Note;

function getNoteContext(score: Score, { partId, staffIndex, measureIndex }: EventAddress): NoteContext {
  return { measure: score.measures[measureIndex], part: getPart(score, partId), staffIndex };
}

function changeTiedNote(draft: ScoreDraft, located: LocatedEvent, note: Note, changed: Note): void {
  replaceNote(draft, { address: located.address, note }, changed);
  for (const tied of listTiedNotes(draft.original, located, note)) {
    const repitched = { ...tied.note, pitch: changed.pitch };
    replaceNote(draft, tied, setField(setField(repitched, 'string', changed.string), 'fret', changed.fret));
  }
}

/** Applies `change` to the pitched notes outside `range` that are tied to it, so that those ties hold. */
export function changeNotesTiedToRange(draft: ScoreDraft, range: RangeSelection, change: NoteChange): void {
  for (const tied of listNotesTiedToRange(draft.original, range)) {
    if (tied.note.drumKey !== undefined) continue;
    replaceNote(draft, tied, change(tied.note, getNoteContext(draft.original, tied.address)));
  }
}

/** Applies `change` to the selected notes and to the notes that are tied to them. */
export function changeSelectedNotes(score: Score, selection: Selection, change: NoteChange): Edit {
  if (selection.kind === 'range') {
    return editScore(score, selection, (draft) => {
      updateRangeEvents(draft, selection, (event, measure, { partId, staffIndex }) => {
        const context = { measure, part: getPart(score, partId), staffIndex };
        if (context.part.staffType === 'percussion') return event;
        return mapEventNotes(event, (note) => change(note, context));
      });
      changeNotesTiedToRange(draft, selection, change);
    });
  }
  const located = requireSelectedNote(score, selection);
  const context = getNoteContext(score, located.address);
  if (context.part.staffType === 'percussion') throw new EditRefusal('Tap a pad to change a drum');
  const graceIndex = getSelectedGraceIndex(selection);
  return editScore(score, selection, (draft) => {
    if (graceIndex !== undefined) {
      draft.updateEvent(located.address, (event) =>
        mapGraceNotes(event, (grace, index) =>
          index === graceIndex ? mapChordNotes(grace, (note) => change(note, context)) : grace,
        ),
      );
      return selection;
    }
    const notes = getSelectedNotes(score, selection);
    const changedNotes = notes.map((note) => change(note, context));
    notes.forEach((note, index) => {
      if (changedNotes[index] !== note) changeTiedNote(draft, located, note, changedNotes[index]);
    });
    if (selection.kind === 'mark' || getSelectedNoteIndex(selection) === undefined) return selection;
    const noteIndex = findEventAt(draft.measures, located.address)?.event.notes.indexOf(changedNotes[0]);
    return { ...selection, noteIndex };
  });
}

function changePitches(
  score: Score,
  selection: Selection,
  getPitch: (pitch: Pitch, context: NoteContext) => Pitch,
): Edit {
  return changeSelectedNotes(score, selection, (note, context) =>
    setNotePitch(note, getPitch(note.pitch, context), context.part.fretboard),
  );
}

/** Applies `getPitch` to the pitches as the view shows them. */
function changeWrittenPitches(
  score: Score,
  selection: Selection,
  isConcertPitch: boolean,
  getPitch: (writtenPitch: Pitch) => Pitch,
): Edit {
  return changePitches(score, selection, (pitch, { measure, part, staffIndex }) => {
    const { interval } = getStaffNotation(measure, part, staffIndex, isConcertPitch);
    return transposePitch(getPitch(transposePitch(pitch, interval)), invertInterval(interval));
  });
}

/** Returns the pitch `stepCount` steps from `pitch` in the scale of `keyFifths`. */
export function moveBySteps(pitch: Pitch, stepCount: number, keyFifths: number): Pitch {
  const natural = createNaturalPitch(getDiatonicIndex(pitch) + stepCount);
  return { ...natural, alter: getKeyAlter(keyFifths, natural.step) };
}

/** Moves the selected notes up (1) or down (-1). A step follows the key. */
export function movePitch(score: Score, selection: Selection, unit: PitchUnit, direction: 1 | -1): Edit {
  return changePitches(score, selection, (pitch, { measure }) => {
    if (unit === 'octave') return { ...pitch, octave: pitch.octave + direction };
    if (unit === 'step') return moveBySteps(pitch, direction, measure.key.fifths);
    return spellInKey(getMidiKey(pitch) + direction, measure.key);
  });
}

/** Adds to each selected chord the note `stepCount` steps above its top, or below its bottom when negative. */
export function addInterval(score: Score, selection: Selection, stepCount: number): Edit {
  const addNote = (event: ScoreEvent, measure: Measure): ScoreEvent => {
    const edge = event.notes.at(stepCount > 0 ? -1 : 0);
    if (!edge || edge.drumKey !== undefined) return event;
    const inKey = moveBySteps(edge.pitch, stepCount, measure.key.fifths);
    const pitch = stepCount % STEPS_PER_OCTAVE === 0 ? { ...inKey, alter: edge.pitch.alter } : inKey;
    checkMidiKey(getMidiKey(pitch));
    return {
      ...event,
      notes: sortNotes([...event.notes, setField<Note, 'tieNext'>({ pitch }, 'tieNext', edge.tieNext)]),
    };
  };
  const edit = editScore(score, selection, (draft) => {
    if (selection.kind === 'range') return updateRangeEvents(draft, selection, addNote);
    for (const { address } of listTiedPieces(score, selection)) {
      draft.updateEvent(address, (event) => addNote(event, score.measures[address.measureIndex]));
    }
    return selection.kind === 'entry'
      ? setField(selection, 'noteIndex', undefined)
      : createCursor(selection.address);
  });
  if (edit.score === score) throw new EditRefusal('Select a pitched note first');
  return edit;
}

/** Gives the selected notes the accidental `alter`, -2..2, on the step that the view shows. */
export function setAccidental(
  score: Score,
  selection: Selection,
  alter: number,
  isConcertPitch: boolean,
): Edit {
  return changeWrittenPitches(score, selection, isConcertPitch, (pitch) => ({ ...pitch, alter }));
}

function getEnharmonicPitch(pitch: Pitch): Pitch {
  const [above, below] = [1, -1].map((step) =>
    spellOnStep(getMidiKey(pitch), getDiatonicIndex(pitch) + step),
  );
  if (pitch.alter !== 0) return pitch.alter > 0 ? above : below;
  return Math.abs(above.alter) === 1 ? above : below;
}

/** Switches the selected notes to their other spelling, such as F sharp and G flat. */
export function respellNotes(score: Score, selection: Selection, isConcertPitch: boolean): Edit {
  return changeWrittenPitches(score, selection, isConcertPitch, getEnharmonicPitch);
}

/** Plays the selected note on the next free lower (1) or higher (-1) string that reaches its pitch. */
export function moveToString(score: Score, selection: Selection, direction: 1 | -1): Edit {
  const { notes } = requireSelectedNote(score, selection).event;
  const { fretboard } = getPart(score, selection.address.partId);
  const selectedNotes = getSelectedNotes(score, selection);
  const noteIndex = notes.indexOf(selectedNotes[0]);
  if (!fretboard || selectedNotes.length !== 1 || noteIndex < 0)
    throw new EditRefusal('Select one guitar note');
  const strings = assignFretPositions(fretboard, notes).map((position) => position?.string);
  const currentString = strings[noteIndex] ?? 0;
  const [position] = getFretPositions(fretboard, getMidiKey(selectedNotes[0].pitch))
    .filter(({ string }) => !strings.includes(string) && (string - currentString) * direction > 0)
    .sort((left, right) => (left.string - right.string) * direction);
  if (!position) throw new EditRefusal('No other string plays this note');
  return changeSelectedNotes(score, selection, (note) => ({ ...note, ...position }));
}
