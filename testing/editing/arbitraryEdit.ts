import fc from 'fast-check';

import type { Command, EditState } from '@/src/editing/command';
import { toggleClef } from '@/src/editing/commands/clefs';
import { copySelection, paste } from '@/src/editing/commands/clipboard';
import { deleteSelection } from '@/src/editing/commands/deletion';
import { setScoreDetails } from '@/src/editing/commands/details';
import { toggleDynamic } from '@/src/editing/commands/directions';
import { changeDuration } from '@/src/editing/commands/duration';
import { addChordNotes, enterNotes, enterRest, toggleChordNote } from '@/src/editing/commands/entry';
import { toggleGraceNote } from '@/src/editing/commands/graceNotes';
import { resizeSpanner, toggleLine } from '@/src/editing/commands/lines';
import { setMeasureLength, togglePickup } from '@/src/editing/commands/measureLength';
import * as measureMarks from '@/src/editing/commands/measureMarks';
import { appendMeasures, deleteMeasures, insertMeasures } from '@/src/editing/commands/measures';
import * as navigation from '@/src/editing/commands/navigation';
import * as noteMarks from '@/src/editing/commands/noteMarks';
import * as parts from '@/src/editing/commands/parts';
import * as pitch from '@/src/editing/commands/pitch';
import { removeMark } from '@/src/editing/commands/removeMark';
import { toggleKey, toggleTimeSignature } from '@/src/editing/commands/signatures';
import { toggleSlur, toggleTie } from '@/src/editing/commands/ties';
import { transposeScore, transposeSelection } from '@/src/editing/commands/transpose';
import { nestTuplet, toggleTuplet } from '@/src/editing/commands/tuplets';
import { listMarks } from '@/src/editing/marks';
import type { NoteInput } from '@/src/editing/noteInput';
import { createRange } from '@/src/editing/selectedEvents';
import { createCursor, listStaves } from '@/src/editing/selection';
import { createTextEntry, writeTextEntry, type TextTarget } from '@/src/editing/textEntry';
import { getPaddedEvents } from '@/src/editing/traversal';
import { CLEFS } from '@/src/score/clef';
import { DRUM_KIT } from '@/src/score/drums';
import { ARTICULATIONS, BARLINE_STYLES, DURATION_BASES, NAVIGATION_MARKS } from '@/src/score/enums';
import { createFraction } from '@/src/score/fraction';
import { GUITAR_TUNINGS } from '@/src/score/fretboard';
import { getPart } from '@/src/score/parts';
import type { Duration, EventAddress, Score } from '@/src/score/types';

/** Mostly neighbors, so that ties find equal notes, and both ends of the range. */
const MIDI_KEYS = [12, 59, 60, 60, 61, 62, 63, 127];
/** Longer than any field allows, and ends in half a surrogate pair. */
const LONG_TEXT = `${'a'.repeat(300)}\ud83c`;

/** The choices of one edit. It makes them against the score that it meets, so any sequence is applicable. */
class Choices {
  private index = 0;

  constructor(private readonly numbers: readonly number[]) {}

  pickInteger(minimum: number, maximum: number): number {
    return minimum + (this.numbers[this.index++ % this.numbers.length] % (maximum - minimum + 1));
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.pickInteger(0, items.length - 1)];
  }

  pickBoolean(): boolean {
    return this.pickItem([false, true]);
  }

  pickDirection(): 1 | -1 {
    return this.pickItem([1, -1] as const);
  }

  pickDuration(): Duration {
    return {
      base: this.pickItem([...DURATION_BASES.slice(1, 8), 'quarter', 'eighth']),
      dots: this.pickItem([0, 0, 0, 0, 1, 1, 2]),
    };
  }

  /** Stays near `measureIndex`, so that the edits of a sequence meet each other in a long score too. */
  pickAddress(score: Score, nearIndex: number): EventAddress {
    const measureIndex = Math.min(
      Math.max(nearIndex + this.pickInteger(-2, 2), 0),
      score.measures.length - 1,
    );
    const voice = {
      ...this.pickItem(listStaves(score)),
      voiceNumber: this.pickItem([1, 1, 1, 2, 4]),
      measureIndex,
    };
    const start = { ...voice, offset: createFraction(0, 1) };
    return { ...voice, offset: this.pickItem(getPaddedEvents(score.measures, start)).offset };
  }

  pickInput({ score, selection }: EditState): NoteInput {
    const part = getPart(score, selection.address.partId);
    if (part.staffType === 'percussion')
      return { kind: 'drum', drumKey: this.pickItem(Object.values(DRUM_KIT)).note.drumKey };
    if (part.fretboard && this.pickBoolean())
      return { kind: 'fret', string: this.pickInteger(1, 6), fret: this.pickInteger(0, 24) };
    return { kind: 'key', midiKey: this.pickItem(MIDI_KEYS), isWritten: this.pickBoolean() };
  }
}

type EditFactory = (choices: Choices, state: EditState) => Command;

function bindCommand<Arguments extends unknown[]>(
  command: Command<Arguments>,
  ...commandArguments: Arguments
): Command {
  return (score, selection) => command(score, selection, ...commandArguments);
}

function typeText(target: TextTarget, text: string, bpmText = ''): Command {
  return (score, selection) => {
    const entry = createTextEntry(score, selection, target, false);
    return writeTextEntry(score, selection, { ...entry, text, bpmText }, entry.text, false);
  };
}

const INTERVALS = [
  { diatonic: 1, chromatic: 2 },
  { diatonic: 0, chromatic: 1 },
  { diatonic: -3, chromatic: -6 },
  { diatonic: -7, chromatic: -12 },
];
const TUPLET_RATIOS = [
  { actual: 3, normal: 2 },
  { actual: 2, normal: 3 },
  { actual: 5, normal: 4 },
  { actual: 7, normal: 4 },
  { actual: 13, normal: 16 },
];
const MEASURE_MARKS = [
  measureMarks.REPEAT_START_MARK,
  measureMarks.REPEAT_END_MARK,
  measureMarks.SYSTEM_BREAK_MARK,
  ...BARLINE_STYLES.map(measureMarks.createBarlineMark),
  ...NAVIGATION_MARKS.map(measureMarks.createNavigationMark),
];

const SELECTION_EDITS: Record<string, EditFactory> = {
  tap:
    (choices, { selection }) =>
    (score) => ({
      score,
      selection: createCursor(
        choices.pickAddress(score, selection.address.measureIndex),
        choices.pickItem([undefined, 0, 1]),
      ),
    }),
  selectRange:
    (choices) =>
    (score, { address }) => ({
      score,
      selection: createRange(score, address, choices.pickAddress(score, address.measureIndex)),
    }),
  selectMark: (choices) => (score, selection) => {
    const marks = listMarks(score, selection.address);
    return {
      score,
      selection: marks.length
        ? { kind: 'mark', address: selection.address, mark: choices.pickItem(marks) }
        : selection,
    };
  },
  selectNext: () => navigation.selectNext,
  selectPrevious: () => navigation.selectPrevious,
  selectNextChordNote: () => navigation.selectNextChordNote,
  selectVoice: (choices) => bindCommand(navigation.selectVoice, choices.pickInteger(1, 4)),
  selectAdjacentStaff: (choices) =>
    bindCommand(navigation.selectAdjacentStaff, choices.pickDirection(), null),
};

const NOTE_EDITS: Record<string, EditFactory> = {
  enterNotes: (choices, state) => bindCommand(enterNotes, [choices.pickInput(state)], choices.pickDuration()),
  enterChord: (choices, state) =>
    bindCommand(enterNotes, [choices.pickInput(state), choices.pickInput(state)], choices.pickDuration()),
  enterRest: (choices) => bindCommand(enterRest, choices.pickDuration()),
  addChordNotes: (choices, state) =>
    bindCommand(addChordNotes, [choices.pickInput(state)], choices.pickDuration()),
  toggleChordNote: (choices, state) =>
    bindCommand(toggleChordNote, choices.pickInput(state), choices.pickDuration()),
  deleteSelection: () => deleteSelection,
  changeDuration: (choices) => bindCommand(changeDuration, choices.pickDuration()),
  toggleTie: () => toggleTie,
  toggleSlur: () => toggleSlur,
  toggleTuplet: (choices) =>
    bindCommand(toggleTuplet, choices.pickItem(TUPLET_RATIOS), choices.pickDuration()),
  nestTuplet: (choices) => bindCommand(nestTuplet, choices.pickItem(TUPLET_RATIOS)),
  copyAndPaste: (choices) => (score, selection) =>
    paste(
      score,
      createCursor(choices.pickAddress(score, selection.address.measureIndex)),
      copySelection(score, selection),
    ),
};

const OTHER_EDITS: Record<string, EditFactory> = {
  movePitch: (choices) =>
    bindCommand(
      pitch.movePitch,
      choices.pickItem(['step', 'semitone', 'octave'] as const),
      choices.pickDirection(),
    ),
  setAccidental: (choices) =>
    bindCommand(pitch.setAccidental, choices.pickInteger(-2, 2), choices.pickBoolean()),
  respellNotes: (choices) => bindCommand(pitch.respellNotes, choices.pickBoolean()),
  moveToString: (choices) => bindCommand(pitch.moveToString, choices.pickDirection()),
  addInterval: (choices) => bindCommand(pitch.addInterval, choices.pickItem([2, 7, -5])),
  transposeSelection: (choices) => bindCommand(transposeSelection, choices.pickItem(INTERVALS)),
  transposeScore: (choices) => bindCommand(transposeScore, choices.pickItem(INTERVALS)),
  toggleArticulation: (choices) =>
    bindCommand(noteMarks.toggleEventMark, noteMarks.createArticulationMark(choices.pickItem(ARTICULATIONS))),
  toggleFermata: () => noteMarks.toggleFermata,
  toggleFingering: () => bindCommand(noteMarks.toggleFingering, '3'),
  toggleGraceNote: (choices) => bindCommand(toggleGraceNote, choices.pickBoolean()),
  toggleDynamic: (choices) => bindCommand(toggleDynamic, choices.pickItem(['p', 'ff'])),
  toggleLine: (choices) =>
    bindCommand(toggleLine, choices.pickItem(['crescendo', 'diminuendo', 'pedal', '8va'] as const)),
  resizeSpanner: (choices) => bindCommand(resizeSpanner, choices.pickDirection()),
  removeMark: (choices) => (score, selection) => {
    const marks = listMarks(score, selection.address);
    return marks.length ? removeMark(score, selection, choices.pickItem(marks)) : { score, selection };
  },
  typeLyrics: (choices) =>
    typeText(
      { kind: 'lyric', verse: choices.pickInteger(1, 2) },
      choices.pickItem(['', 'la', 'A-men_ so', LONG_TEXT]),
    ),
  typeChords: (choices) => typeText({ kind: 'chordSymbol' }, choices.pickItem(['', 'Bbm7/F', 'C  G7 N.C.'])),
  typeText: (choices) =>
    typeText({ kind: 'text', placement: 'above' }, choices.pickItem(['', 'dolce', LONG_TEXT])),
  typeTempo: (choices) =>
    typeText({ kind: 'tempo' }, choices.pickItem(['', 'Lento', LONG_TEXT]), choices.pickItem(['', '72'])),
  typeRehearsal: (choices) => typeText({ kind: 'rehearsal' }, choices.pickItem(['', 'A'])),
  toggleMeasureMark: (choices) =>
    bindCommand(measureMarks.toggleMeasureMark, choices.pickItem(MEASURE_MARKS)),
  toggleVolta: (choices) =>
    bindCommand(measureMarks.toggleVolta, choices.pickItem([[1], [2], [1, 2], [101]])),
  toggleClef: (choices) => bindCommand(toggleClef, choices.pickItem(Object.values(CLEFS))),
  toggleKey: (choices) => bindCommand(toggleKey, { fifths: choices.pickInteger(-7, 7), mode: 'major' }),
  toggleTimeSignature: (choices) =>
    bindCommand(toggleTimeSignature, {
      numerator: choices.pickInteger(1, 9),
      denominator: choices.pickItem([2, 4, 4, 8]),
    }),
  insertMeasures: (choices) =>
    bindCommand(insertMeasures, choices.pickItem(['before', 'after'] as const), choices.pickInteger(1, 2)),
  appendMeasures: () => appendMeasures,
  deleteMeasures: () => deleteMeasures,
  togglePickup: (choices) => bindCommand(togglePickup, createFraction(choices.pickInteger(1, 3), 8)),
  setMeasureLength: (choices) => bindCommand(setMeasureLength, createFraction(choices.pickInteger(1, 12), 8)),
  setScoreDetails: (choices) =>
    bindCommand(setScoreDetails, { title: 'Song', tempoBpm: choices.pickInteger(10, 310) }),
  addPart: (choices) =>
    bindCommand(parts.addPart, {
      instrument: choices.pickItem(['piano', 'guitar', 'drums', 'hornF'] as const),
    }),
  removePart: (choices, { score }) => bindCommand(parts.removePart, choices.pickItem(score.parts).id),
  movePart: (choices, { score }) =>
    bindCommand(parts.movePart, choices.pickItem(score.parts).id, choices.pickInteger(0, 3)),
  setPartSolo: (choices, { score }) =>
    bindCommand(parts.setPartSolo, choices.pickItem(score.parts).id, choices.pickBoolean()),
  setLinkedTab: (choices, { score }) =>
    bindCommand(parts.setLinkedTab, choices.pickItem(score.parts).id, choices.pickBoolean()),
  setTuning: (choices, { selection }) =>
    bindCommand(
      parts.setTuning,
      selection.address.partId,
      choices.pickItem(Object.values(GUITAR_TUNINGS)).tuning,
    ),
  setCapo: (choices, { selection }) =>
    bindCommand(parts.setCapo, selection.address.partId, choices.pickInteger(0, 7)),
};

const EDITS = { ...SELECTION_EDITS, ...NOTE_EDITS, ...OTHER_EDITS };
const CHOICE_COUNT = 8;

export interface RandomEdit {
  readonly name: string;
  readonly numbers: readonly number[];
}

export const arbitraryEdit: fc.Arbitrary<RandomEdit> = fc.record({
  name: fc.oneof(
    ...[SELECTION_EDITS, NOTE_EDITS, OTHER_EDITS].map((edits) => fc.constantFrom(...Object.keys(edits))),
  ),
  numbers: fc.array(fc.nat(), { minLength: CHOICE_COUNT, maxLength: CHOICE_COUNT }),
});

export function createRandomCommand({ name, numbers }: RandomEdit): Command {
  return (score, selection) => EDITS[name](new Choices(numbers), { score, selection })(score, selection);
}
