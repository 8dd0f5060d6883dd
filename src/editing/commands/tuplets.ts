import { findPlainDuration, getDurationLength } from '@/src/score/duration';
import { DURATION_BASES } from '@/src/score/enums';
import {
  addFractions,
  areFractionsEqual,
  compareFractions,
  scaleFraction,
  subtractFractions,
} from '@/src/score/fraction';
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
import { EditRefusal, type Edit } from '../command';
import type { ScoreDraft } from '../draft';
import { editScore } from '../editScore';
import { mapItems, setField } from '../fields';
import { createCursor, type RangeSelection, type Selection } from '../selection';
import type { Span } from '../splitEvent';
import { findEventAt, findNextEvent, getEndPosition, hasNotes } from '../traversal';
import {
  createFillRests,
  createRest,
  findTupletsAt,
  getTupletSpan,
  isInSpan,
  isSpanInside,
  replaceSpan,
  scaleDuration,
} from '../voiceSpans';
import { createEntrySelection, prepareEntryAddress } from './entry';

export const MAX_TUPLET_NUMBER = 16;

interface MovedEvents {
  readonly sources: readonly ScoreEvent[];
  readonly events: readonly ScoreEvent[];
  readonly end: Fraction;
}

/** Lays `sources` end to end from `span.start`, scaled by `ratios`, as far as they fit in `span`. */
function rescaleEvents(
  sources: readonly ScoreEvent[],
  span: Span,
  ratios: readonly TupletRatio[],
): MovedEvents {
  const events: ScoreEvent[] = [];
  let end = span.start;
  for (const source of sources) {
    const duration = scaleDuration(source.duration, ratios);
    const eventEnd = addFractions(end, getDurationLength(duration));
    if (compareFractions(eventEnd, span.end) > 0) break;
    events.push({ ...source, offset: end, duration });
    end = eventEnd;
  }
  return { sources: sources.slice(0, events.length), events, end };
}

/** Moves the slurs of the moved events with them. */
function moveSlurEnds(draft: ScoreDraft, address: EventAddress, { sources, events }: MovedEvents): void {
  draft.updateStaff(address.measureIndex, address, (staff) => {
    const markers = mapItems(staff.spannerMarkers ?? [], (marker) => {
      const index = sources.findIndex((source) => areFractionsEqual(source.offset, marker.offset));
      const isMoved = marker.kind === 'slur' && marker.voiceNumber === address.voiceNumber && index >= 0;
      return isMoved ? { ...marker, offset: events[index].offset } : marker;
    });
    return setField(staff, 'spannerMarkers', markers);
  });
}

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

/** Writes a tuplet of `ratio.actual` times `unit` at `address`. `sources` move into it as far as they fit, and rests fill it. */
function writeTuplet(
  draft: ScoreDraft,
  address: EventAddress,
  ratio: TupletRatio,
  unit: Duration,
  sources: readonly ScoreEvent[],
): void {
  const { measureIndex, offset } = address;
  const unitDuration = scaleDuration(unit, [ratio]);
  const unitLength = getDurationLength(unitDuration);
  const tuplet: Tuplet = {
    actual: ratio.actual,
    normal: ratio.normal,
    offset,
    length: scaleFraction(unitLength, ratio.actual),
  };
  const span = getTupletSpan(tuplet);
  if (compareFractions(span.end, getMeasureLength(draft.measures[measureIndex])) > 0) {
    throw new EditRefusal('This tuplet does not fit in the measure. Choose a shorter note');
  }
  const moved = rescaleEvents(sources, span, [ratio]);
  const rests: ScoreEvent[] = [];
  let restsStart = span.end;
  while (compareFractions(subtractFractions(restsStart, unitLength), moved.end) >= 0) {
    restsStart = subtractFractions(restsStart, unitLength);
    rests.unshift(createRest(unitDuration, restsStart));
  }
  const events = [
    ...moved.events,
    ...createFillRests({ start: moved.end, end: restsStart }, [ratio]),
    ...rests,
  ];
  const lastSource = moved.sources.at(-1);
  const lastMoved = lastSource && findEventAt(draft.measures, { ...address, offset: lastSource.offset });
  if (lastMoved) {
    const end = getEndPosition(draft.measures, lastMoved).offset;
    replaceSpan(draft, address, { measureIndex, start: offset, end, events: [] });
  }
  replaceSpan(draft, address, { measureIndex, ...span, events, tuplets: [tuplet] });
  moveSlurEnds(draft, address, moved);
}

/** Returns the selection on the event at `address` after its length changed. */
function reselect(draft: ScoreDraft, selection: Selection, address: EventAddress): Selection {
  const located = selection.kind === 'entry' && findEventAt(draft.measures, address);
  return located && hasNotes(located.event) ? createEntrySelection(draft, located) : createCursor(address);
}

/** Returns the events of `tuplet` up to its last note. Refuses a tuplet that holds another. */
function getTupletNotes(score: Score, address: EventAddress, tuplet: Tuplet): ScoreEvent[] {
  const { events = [], tuplets = [] } = findVoice(score.measures[address.measureIndex], address) ?? {};
  const span = getTupletSpan(tuplet);
  if (tuplets.slice(tuplets.indexOf(tuplet) + 1).some((other) => isSpanInside(getTupletSpan(other), span))) {
    throw new EditRefusal('Remove the inner tuplet first');
  }
  const members = events.filter((event) => isInSpan(event.offset, span));
  return members.slice(0, members.map(hasNotes).lastIndexOf(true) + 1);
}

function halveDuration(event: ScoreEvent): ScoreEvent {
  const base = DURATION_BASES.at(DURATION_BASES.indexOf(event.duration.base) + 1);
  if (!base) throw new EditRefusal('These notes have no room outside their tuplet');
  return { ...event, duration: { ...event.duration, base } };
}

/** Gives the notes of the innermost tuplet at the selection their plain lengths, or shorter ones where those have no room. */
export function removeTuplet(score: Score, selection: Selection): Edit {
  const { address } = selection;
  const { measureIndex } = address;
  const enclosingTuplets = findTupletsAt(score.measures, address);
  const tuplet = enclosingTuplets.pop();
  if (!tuplet) return { score, selection };
  const span = getTupletSpan(tuplet);
  const next = findNextEvent(score.measures, address, (event) => !isInSpan(event.offset, span), measureIndex);
  const silenceEnd = next?.address.offset ?? getMeasureLength(score.measures[measureIndex]);
  const room = { start: span.start, end: enclosingTuplets.length > 0 ? span.end : silenceEnd };
  const notes = getTupletNotes(score, address, tuplet);
  let sources = notes;
  while (rescaleEvents(sources, room, enclosingTuplets).events.length < notes.length)
    sources = sources.map(halveDuration);
  const moved = rescaleEvents(sources, room, enclosingTuplets);
  const start = { ...address, offset: span.start };
  const edit = editScore(score, selection, (draft) => {
    replaceSpan(draft, address, { measureIndex, ...span, events: moved.events, enclosingTuplets });
    moveSlurEnds(draft, address, moved);
    return notes.length === 1 ? reselect(draft, selection, start) : createCursor(start);
  });
  return sources === notes ? edit : { ...edit, message: 'The notes were shortened to fit' };
}

/** Divides the time of `tuplet` by another `ratio`, with one of its notes on each division. */
function redivideTuplet(score: Score, selection: Selection, tuplet: Tuplet, ratio: TupletRatio): Edit {
  const start = { ...selection.address, offset: tuplet.offset };
  const notes = getTupletNotes(score, start, tuplet);
  const unit = findPlainDuration(scaleFraction(tuplet.length, 1, ratio.normal));
  if (!unit || findTupletsAt(score.measures, start).length > 1)
    throw new EditRefusal('Remove this tuplet first');
  if (notes.length > ratio.actual) throw new EditRefusal(`This tuplet has more than ${ratio.actual} notes`);
  return editScore(score, selection, (draft) => {
    writeTuplet(
      draft,
      start,
      ratio,
      unit,
      notes.map((event) => ({ ...event, duration: unit })),
    );
    return notes.length === 1 ? reselect(draft, selection, start) : createCursor(start);
  });
}

/** Right after entry, a new duration or a finished tuplet means that the user is preparing the next note. */
function isTupletForNextNote(score: Score, selection: Selection, inputDuration: Duration): boolean {
  if (selection.kind !== 'entry') return false;
  const event = findEventAt(score.measures, selection.address)?.event;
  const isTupletOpen = findTupletsAt(score.measures, selection.address).some(
    (tuplet) =>
      comparePositions({ ...selection.address, offset: getTupletSpan(tuplet).end }, selection.caret) > 0 &&
      selection.caret.measureIndex === selection.address.measureIndex,
  );
  if (event?.duration.tuplet) return !isTupletOpen;
  return event?.duration.base !== inputDuration.base || event.duration.dots !== inputDuration.dots;
}

/** Returns the tuplet that a tap on a Palette tuplet would remove or replace. */
export function findSelectedTuplet(
  score: Score,
  selection: Selection,
  inputDuration: Duration,
): Tuplet | undefined {
  if (isTupletForNextNote(score, selection, inputDuration)) return undefined;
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
 * Starts a tuplet whose first note is the selected one, or an empty one of `inputDuration` on a rest.
 * Removes a tuplet of the same ratio, and replaces one of another.
 */
export function toggleTuplet(
  score: Score,
  selection: Selection,
  ratio: TupletRatio,
  inputDuration: Duration,
): Edit {
  const isValid = [ratio.actual, ratio.normal].every((count) => count >= 1 && count <= MAX_TUPLET_NUMBER);
  if (!isValid || ratio.actual === ratio.normal) {
    throw new EditRefusal(`Choose two different numbers up to ${MAX_TUPLET_NUMBER}`);
  }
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
    const unit = (selection.kind === 'range' && findRangeUnit(selection, ratio)) || noteDuration;
    writeTuplet(draft, address, ratio, unit, getAdjacentEvents(draft, address));
    return isForNextNote ? createCursor(address) : reselect(draft, selection, address);
  });
}
