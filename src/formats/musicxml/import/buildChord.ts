import { getClefAt, getStaffPosition } from '@/src/score/clef';
import { ARTICULATIONS, ORNAMENTS } from '@/src/score/enums';
import { getFretPositions } from '@/src/score/fretboard';
import {
  comparePitches,
  createNaturalPitch,
  getDiatonicIndex,
  getMidiKey,
  parsePitch,
} from '@/src/score/pitch';
import {
  addOctaves,
  getIntervalFifths,
  invertInterval,
  OCTAVE,
  transposePitch,
} from '@/src/score/transposition';
import type { Chord, Interval, Lyric, MeasureStaff, Note, Pitch } from '@/src/score/types';
import { MAX_VERSE_NUMBER } from '../../limits';
import { getStaffIndex, type PartDescription } from './describePart';
import type { Mutable, Notations, NoteItem } from './items';
import type { LossCounter } from './losses';
import type { SourceChord } from './sourcePart';

/** One measure of one part while its content is built. */
export interface MeasureContext {
  readonly description: PartDescription;
  readonly measureIndex: number;
  readonly staves: readonly Mutable<MeasureStaff>[];
  /** From concert to written pitch on each staff, as the engraver will apply it. */
  readonly intervals: readonly Interval[];
  readonly losses: LossCounter;
}

const TREBLE_BOTTOM_LINE_INDEX = getDiatonicIndex(parsePitch('E4'));

/** Returns the interval from written to concert pitch: the size that the file states, spelled as the staff's. */
export function getConcertInterval(stated: Interval, staffInterval: Interval): Interval {
  const octaveCount = (stated.chromatic - staffInterval.chromatic) / OCTAVE.chromatic;
  return invertInterval(Number.isInteger(octaveCount) ? addOctaves(staffInterval, octaveCount) : stated);
}

function addFretPosition(
  note: Mutable<Note>,
  { string, fret }: Notations,
  { description, losses }: MeasureContext,
): void {
  const { fretboard } = description.part;
  const positions = fretboard ? getFretPositions(fretboard, getMidiKey(note.pitch)) : [];
  const position = positions.find((candidate) => candidate.string === string);
  if (position) Object.assign(note, position);
  if (fret === undefined ? !position : fret !== position?.fret)
    losses.add(fret === undefined ? 'technique' : 'fret');
}

function buildNote(
  item: NoteItem,
  written: Pitch,
  chord: SourceChord,
  voiceStaffIndex: number,
  context: MeasureContext,
): Note {
  const { description, losses } = context;
  const staffIndex = getStaffIndex(description, item.staffIndex);
  const note: Mutable<Note> = { pitch: written };
  if (description.getDrumKey) {
    const position = getStaffPosition(written, getClefAt(context.staves[staffIndex], chord.offset));
    note.pitch = createNaturalPitch(TREBLE_BOTTOM_LINE_INDEX + position);
    note.drumKey = description.getDrumKey(item, note.pitch);
    if (!item.isUnpitched) losses.add('pitchedDrumNote');
  } else {
    const staffInterval = context.intervals[staffIndex];
    if (chord.transposition.chromatic !== 0 || getIntervalFifths(staffInterval) !== 0) {
      note.pitch = transposePitch(written, getConcertInterval(chord.transposition, staffInterval));
    }
    if (item.isUnpitched) losses.add('unpitchedNote');
  }
  if (item.hasTie) note.tieNext = true;
  if (item.notehead) note.notehead = item.notehead;
  if (staffIndex !== voiceStaffIndex) note.displayStaffIndex = staffIndex;
  if (item.accidental === 'cautionary') note.courtesyAccidental = 'plain';
  if (item.accidental === 'parenthesized') note.courtesyAccidental = 'parenthesized';
  if (item.notations?.fingering) note.fingering = item.notations.fingering;
  if (item.notations?.string !== undefined) addFretPosition(note, item.notations, context);
  return note;
}

/** Returns the notes of `chord` at concert pitch, ascending. */
export function buildNotes(chord: SourceChord, voiceStaffIndex: number, context: MeasureContext): Note[] {
  const notes: Note[] = [];
  for (const item of chord.items) {
    if (item.pitch) notes.push(buildNote(item, item.pitch, chord, voiceStaffIndex, context));
  }
  return notes.length > 1 ? notes.sort((left, right) => comparePitches(left.pitch, right.pitch)) : notes;
}

/** Turns the tie of `note`, which reaches no other note, into one that is only drawn. */
export function openTie(note: Mutable<Note>, losses: LossCounter): void {
  delete note.tieNext;
  note.hasOpenTie = true;
  losses.add('unfinishedTie');
}

function mergeMarks<Mark>(
  order: readonly Mark[],
  existing: readonly Mark[] | undefined,
  added: readonly Mark[],
): readonly Mark[] {
  if (!existing && added.length === 1) return added;
  return order.filter((mark) => added.includes(mark) || existing?.includes(mark));
}

function addLyrics(target: Mutable<Chord>, item: NoteItem, { description, losses }: MeasureContext): void {
  const lyrics: Lyric[] = [...(target.lyrics ?? [])];
  for (const { verseName, ...syllable } of item.lyrics ?? []) {
    let verse = description.verses.get(verseName) ?? 1;
    while (lyrics.some((lyric) => lyric.verse === verse)) verse++;
    if (verse > MAX_VERSE_NUMBER) losses.add('lyric');
    else lyrics.push({ verse, ...syllable });
  }
  if (lyrics.length > 0) target.lyrics = lyrics.sort((left, right) => left.verse - right.verse);
}

/** Adds to `target` the marks and lyrics of every note of `chord`. */
export function addChordMarks(target: Mutable<Chord>, chord: SourceChord, context: MeasureContext): void {
  for (const item of chord.items) {
    if (item.lyrics) addLyrics(target, item, context);
    if (!item.notations) continue;
    const { articulations, ornaments, hasFermata, tremolo, arpeggio } = item.notations;
    if (articulations) target.articulations = mergeMarks(ARTICULATIONS, target.articulations, articulations);
    if (ornaments) target.ornaments = mergeMarks(ORNAMENTS, target.ornaments, ornaments);
    if (hasFermata) target.hasFermata = true;
    if (tremolo) target.tremolo ??= tremolo;
    if (arpeggio) target.arpeggio ??= arpeggio;
  }
}
