import { findPlainDuration, getDurationLength } from '@/src/score/duration';
import { DURATION_BASES } from '@/src/score/enums';
import {
  addFractions,
  areFractionsEqual,
  compareFractions,
  scaleFraction,
  subtractFractions,
} from '@/src/score/fraction';
import { isIntegerInRange } from '@/src/score/invariants/checks';
import { comparePositions, findVoice, getMeasureLength } from '@/src/score/measure';
import type {
  Duration,
  EventAddress,
  Fraction,
  Score,
  ScoreEvent,
  Tuplet,
  TupletRatio,
} from '@/src/score/types';
import { moveAttachedMarks } from '../attachedMarks';
import { EditRefusal, type Edit } from '../command';
import type { ScoreDraft } from '../draft';
import { editScore } from '../editScore';
import { areNoteValuesEqual } from '../notes';
import { convertToRange } from '../selectedEvents';
import { createCursor, hasPendingLink, type RangeSelection, type Selection } from '../selection';
import { getTupletSpan, isInSpan, isSpanInside, type Span } from '../spans';
import { findEventAt, findNextEvent, hasNotes, snapAddress } from '../traversal';
import { rescaleEvents, writeTuplet } from '../tupletLayout';
import { findTupletsAt, multiplyRatios, replaceSpan } from '../voiceSpans';
import { createEntrySelection, prepareEntryAddress } from './entry';

export const MAX_TUPLET_NUMBER = 16;
const MAX_TUPLET_DEPTH = 3;
const INNER_TUPLET_MESSAGE = 'Remove the inner tuplet first';

/** Returns the plain events that follow each other without a gap from `address`. */
function getAdjacentEvents(draft: ScoreDraft, address: EventAddress): ScoreEvent[] {
  const adjacent: ScoreEvent[] = [];
  let { offset } = address;
  for (const event of findVoice(draft.measures[address.measureIndex], address)?.events ?? []) {
    if (!areFractionsEqual(event.offset, offset) || event.isMeasureRest) continue;
    if (findTupletsAt(draft.measures, { ...address, offset }).length > 0) break;
    adjacent.push(event);
    offset = addFractions(offset, getDurationLength(event.duration));
  }
  return adjacent;
}

/** Returns the selection on the event at `address` after its length changed. */
function createEventSelection(draft: ScoreDraft, selection: Selection, address: EventAddress): Selection {
  const located = selection.kind === 'entry' && findEventAt(draft.measures, address);
  return located && hasNotes(located.event) ? createEntrySelection(draft, located) : createCursor(address);
}

/** Returns the events of `tuplet` up to its last note. Refuses a tuplet that holds another. */
function getTupletNotes(score: Score, address: EventAddress, tuplet: Tuplet): ScoreEvent[] {
  const { events = [], tuplets = [] } = findVoice(score.measures[address.measureIndex], address) ?? {};
  const span = getTupletSpan(tuplet);
  if (tuplets.slice(tuplets.indexOf(tuplet) + 1).some((other) => isSpanInside(getTupletSpan(other), span))) {
    throw new EditRefusal(INNER_TUPLET_MESSAGE);
  }
  const members = events.filter((event) => isInSpan(event.offset, span));
  return members.slice(0, members.map(hasNotes).lastIndexOf(true) + 1);
}

function halveDuration(event: ScoreEvent): ScoreEvent {
  const base = DURATION_BASES.at(DURATION_BASES.indexOf(event.duration.base) + 1);
  if (!base) throw new EditRefusal('These notes have no room outside their tuplet');
  return { ...event, duration: { ...event.duration, base } };
}

/** Gives the notes of the innermost tuplet at the selection their plain lengths, or shorter ones where those do not fit. */
export function removeTuplet(score: Score, selection: Selection): Edit {
  const { address } = selection;
  const { measureIndex } = address;
  const enclosingTuplets = findTupletsAt(score.measures, address);
  const tuplet = enclosingTuplets.pop();
  if (!tuplet) return { score, selection };
  const span = getTupletSpan(tuplet);
  const next = findNextEvent(score.measures, address, (event) => !isInSpan(event.offset, span), measureIndex);
  const silenceEnd = next?.address.offset ?? getMeasureLength(score.measures[measureIndex]);
  const availableSpan = { start: span.start, end: enclosingTuplets.length > 0 ? span.end : silenceEnd };
  const notes = getTupletNotes(score, address, tuplet);
  let sources = notes;
  while (rescaleEvents(sources, availableSpan, enclosingTuplets).events.length < notes.length)
    sources = sources.map(halveDuration);
  const moved = rescaleEvents(sources, availableSpan, enclosingTuplets);
  const start = { ...address, offset: span.start };
  const edit = editScore(score, selection, (draft) => {
    replaceSpan(draft, address, { measureIndex, ...span, events: moved.events, enclosingTuplets });
    moveAttachedMarks(draft, address, moved.moves);
    return notes.length === 1 ? createEventSelection(draft, selection, start) : createCursor(start);
  });
  return sources === notes ? edit : { ...edit, message: 'The notes were shortened to fit' };
}

/** Returns the note value of a tuplet of `ratio` that lasts `length` inside `enclosingTuplets`, if there is one. */
function findDivision(
  length: Fraction,
  ratio: TupletRatio,
  enclosingTuplets: readonly Tuplet[] = [],
): Duration | undefined {
  const { actual, normal } = multiplyRatios(enclosingTuplets);
  return findPlainDuration(scaleFraction(length, actual, normal * ratio.normal));
}

/** Returns the span of a range that covers only a part of the innermost tuplet at its start. */
function findPartialTupletSpan(score: Score, selection: Selection): Span | undefined {
  if (selection.kind !== 'range' || selection.end.measureIndex !== selection.address.measureIndex)
    return undefined;
  const span = { start: selection.address.offset, end: selection.end.offset };
  const tuplet = findTupletsAt(score.measures, selection.address).at(-1);
  const tupletSpan = tuplet && getTupletSpan(tuplet);
  return tupletSpan && isSpanInside(span, tupletSpan) && !isSpanInside(tupletSpan, span) ? span : undefined;
}

/** Divides the selected notes of a tuplet by `ratio`, as a tuplet inside it. */
export function nestTuplet(score: Score, selection: Selection, ratio: TupletRatio): Edit {
  const range = convertToRange(score, selection);
  const span = findPartialTupletSpan(score, range);
  if (!span) throw new EditRefusal('Select a note inside a tuplet first');
  const address = snapAddress(score.measures, range.address);
  const enclosingTuplets = findTupletsAt(score.measures, address);
  if (enclosingTuplets.length >= MAX_TUPLET_DEPTH)
    throw new EditRefusal(`Tuplets nest up to ${MAX_TUPLET_DEPTH} deep`);
  const { events = [] } = findVoice(score.measures[address.measureIndex], address) ?? {};
  const sources = events.filter(({ offset }) => isInSpan(offset, { start: address.offset, end: span.end }));
  const isInInnerTuplet = ({ offset }: ScoreEvent) =>
    findTupletsAt(score.measures, { ...address, offset }).length > enclosingTuplets.length;
  if (sources.some(isInInnerTuplet)) throw new EditRefusal(INNER_TUPLET_MESSAGE);
  const length = sources.map((event) => getDurationLength(event.duration)).reduce(addFractions);
  const unit = findDivision(length, ratio, enclosingTuplets);
  if (!unit) throw new EditRefusal('These notes cannot be divided that way');
  return editScore(score, selection, (draft) => {
    writeTuplet(draft, address, { ratio, unit, sources, enclosingTuplets });
    return createEventSelection(draft, selection, address);
  });
}

/** Divides the time of `tuplet` by another `ratio`, with one of its notes on each division. */
function redivideTuplet(score: Score, selection: Selection, tuplet: Tuplet, ratio: TupletRatio): Edit {
  const start = { ...selection.address, offset: tuplet.offset };
  const notes = getTupletNotes(score, start, tuplet);
  const enclosingTuplets = findTupletsAt(score.measures, start).slice(0, -1);
  const unit = findDivision(tuplet.length, ratio, enclosingTuplets);
  if (!unit) throw new EditRefusal('Remove this tuplet first');
  if (notes.length > ratio.actual) throw new EditRefusal(`This tuplet has more than ${ratio.actual} notes`);
  return editScore(score, selection, (draft) => {
    const sources = notes.map((event) => ({ ...event, duration: unit }));
    writeTuplet(draft, start, { ratio, unit, sources, enclosingTuplets });
    return notes.length === 1 ? createEventSelection(draft, selection, start) : createCursor(start);
  });
}

/** Right after entry, a new duration, a pending tie or a finished tuplet means that the user is preparing the next note. */
function isTupletForNextNote(score: Score, selection: Selection, inputDuration: Duration): boolean {
  if (selection.kind !== 'entry') return false;
  const event = findEventAt(score.measures, selection.address)?.event;
  const isTupletOpen = findTupletsAt(score.measures, selection.address).some(
    (tuplet) =>
      comparePositions({ ...selection.address, offset: getTupletSpan(tuplet).end }, selection.caret) > 0 &&
      selection.caret.measureIndex === selection.address.measureIndex,
  );
  if (event?.duration.tuplet) return !isTupletOpen;
  return !event || hasPendingLink(selection) || !areNoteValuesEqual(event.duration, inputDuration);
}

/** Returns the tuplet that a tap on a Palette tuplet would remove or replace. */
export function findSelectedTuplet(
  score: Score,
  selection: Selection,
  inputDuration: Duration,
): Tuplet | undefined {
  if (isTupletForNextNote(score, selection, inputDuration) || findPartialTupletSpan(score, selection))
    return undefined;
  return findTupletsAt(score.measures, selection.address).at(-1);
}

/** Returns the value of which the notes of `range` hold `ratio.actual`, if there is one. */
function findRangeUnit(range: RangeSelection, ratio: TupletRatio): Duration | undefined {
  if (range.end.measureIndex !== range.address.measureIndex) return undefined;
  const length = subtractFractions(range.end.offset, range.address.offset);
  const units = [ratio.actual, ratio.normal].map((count) =>
    findPlainDuration(scaleFraction(length, 1, count)),
  );
  return units.find((unit) => unit?.dots === 0);
}

/**
 * Returns the note value of a tuplet that starts with a note of `duration`. That is its own value, but a duplet
 * divides a dotted note, and so does any tuplet that would last longer than `availableLength`.
 */
function chooseUnit(duration: Duration, ratio: TupletRatio, availableLength: Fraction): Duration {
  const division = findDivision(getDurationLength(duration), ratio);
  if (duration.dots > 0 && division?.dots === 0) return division;
  // Three dotted notes in the time of two need no tuplet, so the dot belongs to the rhythm inside it.
  const unit = ratio.actual % 3 === 0 ? { base: duration.base, dots: 0 } : duration;
  const isTooLong =
    compareFractions(scaleFraction(getDurationLength(unit), ratio.normal), availableLength) > 0;
  return isTooLong && division ? division : unit;
}

/**
 * Starts a tuplet whose first note is the selected one, or an empty one of `inputDuration` on a rest.
 * Removes a tuplet of the same ratio, and replaces one of another. A range inside a tuplet gets a nested one.
 */
export function toggleTuplet(
  score: Score,
  selection: Selection,
  ratio: TupletRatio,
  inputDuration: Duration,
): Edit {
  const isValid = [ratio.actual, ratio.normal].every((count) =>
    isIntegerInRange(count, 1, MAX_TUPLET_NUMBER),
  );
  if (!isValid || ratio.actual === ratio.normal) {
    throw new EditRefusal(`Choose two different numbers up to ${MAX_TUPLET_NUMBER}`);
  }
  if (findPartialTupletSpan(score, selection)) return nestTuplet(score, selection, ratio);
  const present = findSelectedTuplet(score, selection, inputDuration);
  if (present) {
    const isSameRatio = present.actual === ratio.actual && present.normal === ratio.normal;
    return isSameRatio ? removeTuplet(score, selection) : redivideTuplet(score, selection, present, ratio);
  }
  const isForNextNote = isTupletForNextNote(score, selection, inputDuration);
  return editScore(score, selection, (draft) => {
    const address = prepareEntryAddress(draft, isForNextNote ? selection : createCursor(selection.address));
    if (findTupletsAt(draft.measures, address).length > 0) throw new EditRefusal('A tuplet already follows');
    const first = isForNextNote ? undefined : findEventAt(draft.measures, address)?.event;
    const noteDuration = first && hasNotes(first) ? first.duration : inputDuration;
    const availableLength = subtractFractions(
      getMeasureLength(draft.measures[address.measureIndex]),
      address.offset,
    );
    const rangeUnit = selection.kind === 'range' ? findRangeUnit(selection, ratio) : undefined;
    const unit = rangeUnit ?? chooseUnit(noteDuration, ratio, availableLength);
    writeTuplet(draft, address, { ratio, unit, sources: getAdjacentEvents(draft, address) });
    if (!isForNextNote) return createEventSelection(draft, selection, address);
    return hasPendingLink(selection) ? selection : createCursor(address);
  });
}
