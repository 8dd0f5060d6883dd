// MusicXML writes notation and TAB as two copies of the notes. The model has one, with strings and frets.
import { CLEFS } from '@/src/score/clef';
import { convertToNumber, ZERO } from '@/src/score/fraction';
import { getFrettedKey, STANDARD_FRETBOARD } from '@/src/score/fretboard';
import { getMidiKey, SEMITONES_PER_OCTAVE } from '@/src/score/pitch';
import type { Task } from '@/src/score/task';
import type { Fretboard } from '@/src/score/types';
import type { NoteItem } from './items';
import type { LossCounter } from './losses';
import {
  isGraceChord,
  type SourceChord,
  type SourceMarking,
  type SourceMeasure,
  type SourcePart,
} from './sourcePart';

/** A TAB whose lowest string is below this C2 is for a bass. */
const LOWEST_GUITAR_KEY = 36;

interface SoundingNote {
  readonly chord: SourceChord;
  readonly item: NoteItem;
  readonly key: number;
}

function listNotes(chords: readonly SourceChord[]): SoundingNote[] {
  return chords.flatMap((chord) =>
    chord.items.flatMap((item) =>
      item.pitch ? [{ chord, item, key: getMidiKey(item.pitch) - chord.transposition.chromatic }] : [],
    ),
  );
}

/** The two copies can differ by an octave, since guitar notation is written an octave above its sound. */
function getMatchKey({ chord, key }: SoundingNote): string {
  return `${convertToNumber(chord.offset)} ${isGraceChord(chord)} ${key % SEMITONES_PER_OCTAVE}`;
}

/** Returns the note of `chords` that each note of `tabChords` repeats, or `undefined` for it. */
function matchNotes(chords: readonly SourceChord[], tabChords: readonly SourceChord[]) {
  const sortByKey = (notes: SoundingNote[]) => notes.sort((left, right) => left.key - right.key);
  const candidates = new Map<string, SoundingNote[]>();
  for (const note of sortByKey(listNotes(chords))) {
    candidates.set(getMatchKey(note), [...(candidates.get(getMatchKey(note)) ?? []), note]);
  }
  return sortByKey(listNotes(tabChords)).map((tabNote) => {
    const notes = candidates.get(getMatchKey(tabNote)) ?? [];
    const index = Math.max(
      0,
      notes.findIndex((note) => note.key === tabNote.key),
    );
    return { tabItem: tabNote.item, note: notes.splice(index, 1).at(0) };
  });
}

/** Adds to `measure` what only its TAB copy has: strings, frets, lyrics and other kinds of marking. */
function mergeTabCopy(
  measure: SourceMeasure,
  tabChords: readonly SourceChord[],
  tabMarkings: readonly SourceMarking[],
  losses: LossCounter,
): void {
  const hasLyrics = measure.chords.some(({ items }) => items.some((item) => item.lyrics));
  for (const { tabItem, note } of matchNotes(measure.chords, tabChords)) {
    if (!note) {
      losses.add('tabNote');
      continue;
    }
    const { string, fret } = tabItem.notations ?? {};
    const { items } = note.chord;
    items[items.indexOf(note.item)] = {
      ...note.item,
      ...(string !== undefined && { notations: { ...note.item.notations, string, fret } }),
      ...(!hasLyrics && { lyrics: tabItem.lyrics }),
    };
  }
  const notationKinds = new Set(measure.markings.map(({ marking }) => marking.kind));
  measure.markings.push(...tabMarkings.filter(({ marking }) => !notationKinds.has(marking.kind)));
}

function isTabOnly(part: SourcePart): boolean {
  return part.tabStaffIndexes.size >= part.staffCount;
}

/** A staff that changes between a TAB clef and another clef is notation throughout. */
function demoteMixedStaves(part: SourcePart, losses: LossCounter): void {
  for (const staffIndex of part.tabStaffIndexes) {
    const hasNotationClef = part.measures.some(({ clefs }) =>
      clefs.some((clef) => clef.staffIndex === staffIndex),
    );
    if (hasNotationClef) losses.add('clef');
    if (hasNotationClef || staffIndex >= part.staffCount) part.tabStaffIndexes.delete(staffIndex);
  }
}

function* foldTabStaves(part: SourcePart, losses: LossCounter): Task<void> {
  const isOnTab = (chord: SourceChord) => part.tabStaffIndexes.has(chord.items[0].staffIndex);
  for (const [index, measure] of part.measures.entries()) {
    const tabChords = measure.chords.filter(isOnTab);
    measure.chords = measure.chords.filter((chord) => !isOnTab(chord));
    const tabMarkings = measure.markings.filter(({ staffIndex }) => part.tabStaffIndexes.has(staffIndex));
    measure.markings = measure.markings.filter((marking) => !tabMarkings.includes(marking));
    mergeTabCopy(measure, tabChords, tabMarkings, losses);
    yield index / part.measures.length;
  }
}

/** Leaves one copy of the notes in a part with TAB, and gives a part with only TAB a clef. */
export function* linkTabStaves(part: SourcePart, losses: LossCounter): Task<void> {
  demoteMixedStaves(part, losses);
  if (part.tabStaffIndexes.size === 0) return;
  if (!isTabOnly(part)) return yield* foldTabStaves(part, losses);
  const isBass = Math.min(...(part.tuning ?? STANDARD_FRETBOARD.tuning)) < LOWEST_GUITAR_KEY;
  const clef = isBass ? { ...CLEFS.bass, octaveChange: -1 } : CLEFS.trebleOctaveDown;
  for (const staffIndex of part.tabStaffIndexes)
    part.measures[0].clefs.push({ offset: ZERO, staffIndex, clef });
}

/** Folds `tabPart` into `part` if it is only the TAB of the same notes, and returns whether it is. */
export function* linkTabPart(part: SourcePart, tabPart: SourcePart, losses: LossCounter): Task<boolean> {
  if (!isTabOnly(tabPart) || part.tabStaffIndexes.size > 0 || part.staffCount > 1) return false;
  let noteCount = 0;
  for (const [index, { chords }] of part.measures.entries()) {
    const matches = matchNotes(chords, tabPart.measures[index].chords);
    if (matches.some(({ note }) => !note) || matches.length * 2 < listNotes(chords).length) return false;
    noteCount += matches.length;
    yield index / part.measures.length;
  }
  if (noteCount === 0) return false;
  for (const [index, measure] of part.measures.entries()) {
    const { chords, markings } = tabPart.measures[index];
    mergeTabCopy(measure, chords, markings, losses);
    yield 1;
  }
  part.tabStaffIndexes.add(part.staffCount++);
  part.tuning = tabPart.tuning;
  part.capo = tabPart.capo;
  losses.add('tabPart');
  return true;
}

/** Returns the staves of the file that become notation staves. */
export function getNotationStaffIndexes(part: SourcePart): number[] {
  const indexes = Array.from({ length: part.staffCount }, (_, index) => index);
  return isTabOnly(part) ? indexes : indexes.filter((index) => !part.tabStaffIndexes.has(index));
}

/** Returns the tuning at sounding pitch. Some programs state it at written pitch, an octave higher. */
export function getFretboard(part: SourcePart): Fretboard {
  const fretboard = { tuning: part.tuning ?? STANDARD_FRETBOARD.tuning, capo: part.capo };
  for (const { chords } of part.tuning ? part.measures : []) {
    for (const { item, key } of listNotes(chords)) {
      const { string, fret } = item.notations ?? {};
      if (string === undefined || fret === undefined) continue;
      const isWrittenPitch = getFrettedKey(fretboard, { string, fret }) - key === SEMITONES_PER_OCTAVE;
      if (!isWrittenPitch) return fretboard;
      return { ...fretboard, tuning: fretboard.tuning.map((openKey) => openKey - SEMITONES_PER_OCTAVE) };
    }
  }
  return fretboard;
}
