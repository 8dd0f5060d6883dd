import { hasHyphen } from '@/src/score/lyrics';
import type { EventAddress, Lyric, Measure, Score, ScoreEvent } from '@/src/score/types';
import { EditRefusal, type Edit } from '../command';
import type { ScoreDraft } from '../draft';
import { editScore } from '../editScore';
import { setField } from '../fields';
import { parseLyricLine, type Syllable } from '../lyricText';
import { findSelectedNote } from '../selectedEvents';
import { createCursor, type Selection } from '../selection';
import {
  findEventAt,
  findEventEndingAt,
  findNextEvent,
  findPreviousEvent,
  hasNotes,
  isFullyTied,
  type LocatedEvent,
} from '../traversal';

export const MAX_VERSE_COUNT = 9;

/** The syllables of one word are looked for within this many measures of each other. */
const MAX_WORD_MEASURE_COUNT = 16;

export interface TypedLyrics {
  /** The note where typing began. */
  readonly start: EventAddress;
  readonly verse: number;
  readonly text: string;
  /** The text before this change. */
  readonly previousText: string;
  /** The score when typing began. A later note that only `previousText` reached gets its lyric back from it. */
  readonly originalScore?: Score;
}

function findLyric(event: ScoreEvent | undefined, verse: number): Lyric | undefined {
  return event?.lyrics?.find((lyric) => lyric.verse === verse);
}

function findSyllable(event: ScoreEvent | undefined, verse: number): Syllable | undefined {
  const lyric = findLyric(event, verse);
  return lyric && { text: lyric.text, hasHyphen: hasHyphen(lyric), hasExtender: lyric.hasExtender === true };
}

/** Returns the text that types the lyric of the note at `address`. */
export function getLyricText(score: Score, address: EventAddress, verse: number): string {
  const lyric = findLyric(findEventAt(score.measures, address)?.event, verse);
  if (!lyric) return '';
  return lyric.text + (hasHyphen(lyric) ? '-' : lyric.hasExtender ? '_' : '');
}

function isTiedContinuation(measures: readonly Measure[], { address, event }: LocatedEvent): boolean {
  const previous = findEventEndingAt(measures, address)?.event;
  return !event.lyrics && previous !== undefined && isFullyTied(previous);
}

/** Returns the next (1) or previous (-1) note of the voice that can take a syllable. */
export function findAdjacentLyricNote(
  measures: readonly Measure[],
  address: EventAddress,
  direction: 1 | -1,
): LocatedEvent | undefined {
  const findNeighbor = direction > 0 ? findNextEvent : findPreviousEvent;
  let located = findNeighbor(measures, address, hasNotes);
  while (located && isTiedContinuation(measures, located))
    located = findNeighbor(measures, located.address, hasNotes);
  return located;
}

/** Returns the selected note, or else the nearest one of the voice. */
export function requireLyricNote(score: Score, selection: Selection): LocatedEvent {
  const located =
    findSelectedNote(score, selection) ??
    findAdjacentLyricNote(score.measures, selection.address, 1) ??
    findAdjacentLyricNote(score.measures, selection.address, -1);
  if (!located) throw new EditRefusal('Enter some notes first, then add their lyrics');
  return located;
}

/** Like `requireLyricNote`, but from the last note of a melody it goes back to the first that `verse` has not reached. */
export function requireVerseStart(score: Score, selection: Selection, verse: number): EventAddress {
  const { address, event } = requireLyricNote(score, selection);
  if (findLyric(event, verse) || findAdjacentLyricNote(score.measures, address, 1)) return address;
  for (let start = address; ;) {
    const previous = findAdjacentLyricNote(score.measures, start, -1);
    if (!previous || findLyric(previous.event, verse)) return start;
    start = previous.address;
  }
}

function setEventLyric(event: ScoreEvent, verse: number, lyric: Lyric | undefined): ScoreEvent {
  const present = findLyric(event, verse);
  const isUnchanged =
    present?.text === lyric?.text &&
    present?.syllabic === lyric?.syllabic &&
    present?.hasExtender === lyric?.hasExtender;
  if (isUnchanged) return event;
  const lyrics = [...(event.lyrics ?? []).filter((other) => other !== present), ...(lyric ? [lyric] : [])];
  return setField(
    event,
    'lyrics',
    lyrics.sort((left, right) => left.verse - right.verse),
  );
}

function writeSyllable(draft: ScoreDraft, address: EventAddress, verse: number, syllable: Syllable): void {
  const firstMeasureIndex = address.measureIndex - MAX_WORD_MEASURE_COUNT;
  const hasVerse = (event: ScoreEvent) => findLyric(event, verse) !== undefined;
  const previous = findPreviousEvent(draft.measures, address, hasVerse, firstMeasureIndex);
  const isWordOpen = hasHyphen(findLyric(previous?.event, verse));
  const syllabic = syllable.hasHyphen ? (isWordOpen ? 'middle' : 'begin') : isWordOpen ? 'end' : 'single';
  const plain: Lyric = { verse, text: syllable.text, syllabic };
  const lyric = setField(plain, 'hasExtender', syllable.hasExtender && !syllable.hasHyphen);
  draft.updateEvent(address, (event) => setEventLyric(event, verse, lyric));
}

/** Makes the first syllable after `address` continue or start a word, as the one before it now requires. */
function relinkNextSyllable(draft: ScoreDraft, address: EventAddress, verse: number): void {
  const hasVerse = (event: ScoreEvent) => findLyric(event, verse) !== undefined;
  const next = findNextEvent(
    draft.measures,
    address,
    hasVerse,
    address.measureIndex + MAX_WORD_MEASURE_COUNT,
  );
  const syllable = findSyllable(next?.event, verse);
  if (next && syllable) writeSyllable(draft, next.address, verse, syllable);
}

export function removeLyric(draft: ScoreDraft, address: EventAddress, verse: number): void {
  draft.updateEvent(address, (event) => setEventLyric(event, verse, undefined));
  relinkNextSyllable(draft, address, verse);
}

/**
 * Spreads a typed line over the notes from `typed.start`, and selects the note that typing has
 * reached. It takes the whole line on each change, so backspace and paste need no key events.
 */
export function typeLyrics(score: Score, selection: Selection, typed: TypedLyrics): Edit {
  const { start, verse, originalScore = score } = typed;
  const { slots, currentIndex } = parseLyricLine(typed.text);
  const previousSlots = parseLyricLine(typed.previousText).slots;
  const addresses = [start];
  while (addresses.length <= Math.max(slots.length, previousSlots.length)) {
    const next = findAdjacentLyricNote(score.measures, addresses[addresses.length - 1], 1);
    if (!next) break;
    addresses.push(next.address);
  }
  const edit = editScore(score, selection, (draft) => {
    addresses.forEach((address, index) => {
      const slot = slots.at(index) ?? 'skipped';
      if (slot === 'skipped' && (previousSlots.at(index) ?? 'skipped') === 'skipped') return;
      const isRestored = slot === 'skipped' && index > 0;
      const syllable = isRestored
        ? findSyllable(findEventAt(originalScore.measures, address)?.event, verse)
        : slot;
      if (typeof syllable === 'object') writeSyllable(draft, address, verse, syllable);
      else removeLyric(draft, address, verse);
    });
    const lastIndex = Math.min(Math.max(slots.length, previousSlots.length, 1), addresses.length) - 1;
    relinkNextSyllable(draft, addresses[lastIndex], verse);
    return createCursor(addresses[Math.min(currentIndex, addresses.length - 1)]);
  });
  const hasUnplacedSyllable = slots.slice(addresses.length).some((slot) => typeof slot === 'object');
  return hasUnplacedSyllable ? { ...edit, message: 'There are no more notes for these words' } : edit;
}
