import { ZERO } from '@/src/score/fraction';
import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '@/src/score/limits';
import type { Duration, EventAddress, Placement, Score } from '@/src/score/types';
import type { Edit } from './command';
import { findAdjacentBeat, findInvalidChord, getChordText, typeChordSymbols } from './commands/chordSymbols';
import { findRehearsalMark, findText, setRehearsalMark, setText } from './commands/directions';
import {
  findAdjacentLyricNote,
  getLyricText,
  requireLyricNote,
  requireVerseStart,
  typeLyrics,
} from './commands/lyrics';
import { selectNext, selectPrevious } from './commands/navigation';
import { findTempo, setTempo, TEMPO_RANGE_MESSAGE } from './commands/tempo';
import { createCursor, moveAddress, type Selection } from './selection';

export type TextTarget =
  | { readonly kind: 'lyric'; readonly verse: number }
  | { readonly kind: 'text'; readonly placement: Placement }
  | { readonly kind: 'chordSymbol' | 'tempo' | 'rehearsal' };

export interface TextFields {
  readonly text: string;
  /** The digits of a tempo's metronome mark. Empty for every other target. */
  readonly bpmText: string;
}

/** What the text entry bar holds. The score follows each change of it. */
export interface TextEntry extends TextFields {
  readonly target: TextTarget;
  /** Where the first word of `text` goes. */
  readonly start: EventAddress;
  /** The score before the first change of the fields. */
  readonly originalScore: Score;
  /** The note value that an existing metronome mark counts, kept while its digits are retyped. */
  readonly beatUnit?: Duration;
}

export type TextEntryMove = 'previous' | 'next' | 'nextMeasure';

/** Returns whether the words typed for `target` spread over several notes or beats. */
export function isSpreadText(target: TextTarget): boolean {
  return target.kind === 'lyric' || target.kind === 'chordSymbol';
}

function getStart(score: Score, selection: Selection, target: TextTarget): EventAddress {
  if (target.kind === 'lyric') return requireLyricNote(score, selection).address;
  const direction = selection.kind === 'mark' && 'direction' in selection.mark && selection.mark.direction;
  return direction && direction.kind === target.kind
    ? { ...selection.address, offset: direction.offset }
    : selection.address;
}

/** Returns what the score already has for `target` at `address`. */
export function readTextFields(
  score: Score,
  address: EventAddress,
  target: TextTarget,
  isConcertPitch: boolean,
): TextFields {
  switch (target.kind) {
    case 'lyric':
      return { text: getLyricText(score, address, target.verse), bpmText: '' };
    case 'chordSymbol':
      return { text: getChordText(score, address, isConcertPitch), bpmText: '' };
    case 'text':
      return { text: findText(score, address, target.placement)?.text ?? '', bpmText: '' };
    case 'rehearsal':
      return { text: findRehearsalMark(score, address)?.text ?? '', bpmText: '' };
    case 'tempo': {
      const tempo = findTempo(score, address);
      return { text: tempo?.text ?? '', bpmText: String(tempo?.metronome?.bpm ?? '') };
    }
  }
}

/** Refuses lyrics in a voice that has no notes. */
export function createTextEntry(
  score: Score,
  selection: Selection,
  target: TextTarget,
  isConcertPitch: boolean,
): TextEntry {
  const start = getStart(score, selection, target);
  const beatUnit = findTempo(score, start)?.metronome?.beatUnit;
  return {
    target,
    start,
    originalScore: score,
    beatUnit,
    ...readTextFields(score, start, target, isConcertPitch),
  };
}

/** Like `createTextEntry`, for the moment when the bar opens. */
export function createOpeningTextEntry(
  score: Score,
  selection: Selection,
  target: TextTarget,
  isConcertPitch: boolean,
): TextEntry {
  const start =
    target.kind === 'lyric' ? createCursor(requireVerseStart(score, selection, target.verse)) : selection;
  return createTextEntry(score, start, target, isConcertPitch);
}

/** Phone keyboards replace a second space with ". " and a second hyphen with a dash. */
const SMART_PUNCTUATION = [
  { key: ' ', replacement: '. ' },
  { key: '-', replacement: '—' },
];

/** Returns the field's new `text` with the doubled space or hyphen that was typed, where those skip a note or beat. */
export function revertSmartPunctuation({ target, text: previousText }: TextEntry, text: string): string {
  if (!isSpreadText(target)) return text;
  const replaced = SMART_PUNCTUATION.find(
    ({ key, replacement }) => previousText.endsWith(key) && text === previousText.slice(0, -1) + replacement,
  );
  return replaced ? previousText + replaced.key : text;
}

function isValidBpmText(bpmText: string): boolean {
  return bpmText === '' || (Number(bpmText) >= MIN_TEMPO_BPM && Number(bpmText) <= MAX_TEMPO_BPM);
}

/** Returns what the user must correct before the score holds all of `entry`. */
export function findTextEntryError({ target, text, bpmText }: TextEntry): string | undefined {
  if (!isValidBpmText(bpmText)) return TEMPO_RANGE_MESSAGE;
  const invalidChord = target.kind === 'chordSymbol' ? findInvalidChord(text) : undefined;
  return invalidChord === undefined ? undefined : `“${invalidChord}” is not a chord. Try C, F#m7 or Bb/D`;
}

/** Writes `entry`, whose text was `previousText`, into the score. */
export function writeTextEntry(
  score: Score,
  selection: Selection,
  entry: TextEntry,
  previousText: string,
  isConcertPitch: boolean,
): Edit {
  const { target, start, originalScore, text, bpmText } = entry;
  switch (target.kind) {
    case 'lyric':
      return typeLyrics(score, selection, { start, verse: target.verse, text, previousText, originalScore });
    case 'chordSymbol':
      return typeChordSymbols(score, selection, { start, text, previousText, originalScore, isConcertPitch });
    case 'text':
      return setText(score, selection, start, target.placement, text);
    case 'rehearsal':
      return setRehearsalMark(score, selection, start, text);
    case 'tempo': {
      const typedBpm = bpmText === '' ? undefined : Number(bpmText);
      // The first digits of a valid number are usually out of range.
      const bpm = isValidBpmText(bpmText) ? typedBpm : findTempo(score, start)?.metronome?.bpm;
      return setTempo(score, selection, start, { text, bpm, beatUnit: entry.beatUnit });
    }
  }
}

/** Returns the selection that the bar's arrows lead to: a note for lyrics, a beat for chord symbols. */
export function moveTextSelection(
  score: Score,
  selection: Selection,
  target: TextTarget,
  move: TextEntryMove,
): Selection {
  const { address } = selection;
  if (move === 'nextMeasure') {
    const measureIndex = address.measureIndex + 1;
    return createCursor(
      score.measures[measureIndex] ? moveAddress(address, { measureIndex, offset: ZERO }) : address,
    );
  }
  const direction = move === 'next' ? 1 : -1;
  if (target.kind === 'lyric')
    return createCursor(findAdjacentLyricNote(score.measures, address, direction)?.address ?? address);
  if (target.kind === 'chordSymbol')
    return createCursor(findAdjacentBeat(score, address, direction) ?? address);
  return (move === 'next' ? selectNext : selectPrevious)(score, createCursor(address)).selection;
}
