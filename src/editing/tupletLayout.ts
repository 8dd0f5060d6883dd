import { getDurationLength } from '@/src/score/duration';
import {
  addFractions,
  areFractionsEqual,
  compareFractions,
  scaleFraction,
  subtractFractions,
  getLater,
} from '@/src/score/fraction';
import { getMeasureLength } from '@/src/score/measure';
import type { Duration, EventAddress, Fraction, ScoreEvent, Tuplet, TupletRatio } from '@/src/score/types';
import { moveAttachedMarks, type EventMove } from './attachedMarks';
import { EditRefusal } from './command';
import type { ScoreDraft } from './draft';
import { getTupletSpan, type Span } from './spans';
import { findEventAt, getEndPosition, hasNotes } from './traversal';
import { createFillRests, createRest, createTupletPieces, replaceSpan, scaleDuration } from './voiceSpans';

interface MovedEvents {
  readonly events: readonly ScoreEvent[];
  /** One for each source that moved. */
  readonly moves: readonly EventMove[];
  readonly end: Fraction;
}

export interface NewTuplet {
  readonly ratio: TupletRatio;
  /** The note value of which the tuplet holds `ratio.actual`. */
  readonly unit: Duration;
  /** The events that move into it, as far as they fit. */
  readonly sources: readonly ScoreEvent[];
  /** Outermost first. */
  readonly enclosingTuplets?: readonly Tuplet[];
}

/** Lays `sources` end to end from `span.start`, scaled by `ratios`, as far as they fit in `span`. */
export function rescaleEvents(
  sources: readonly ScoreEvent[],
  span: Span,
  ratios: readonly TupletRatio[],
): MovedEvents {
  const events: ScoreEvent[] = [];
  const moves: EventMove[] = [];
  let end = span.start;
  for (const source of sources) {
    const duration = scaleDuration(source.duration, ratios);
    const eventEnd = addFractions(end, getDurationLength(duration));
    if (compareFractions(eventEnd, span.end) > 0) break;
    events.push({ ...source, offset: end, duration });
    moves.push({ from: source.offset, to: end });
    end = eventEnd;
  }
  return { events, moves, end };
}

/** Like `rescaleEvents`, and cuts a note to the time that is left where `span` would overwrite it. */
function fitEvents(sources: readonly ScoreEvent[], span: Span, ratios: readonly TupletRatio[]): MovedEvents {
  const moved = rescaleEvents(sources, span, ratios);
  const next = sources.at(moved.moves.length);
  const isOverwritten = next && hasNotes(next) && compareFractions(next.offset, span.end) < 0;
  if (!isOverwritten || areFractionsEqual(moved.end, span.end)) return moved;
  return {
    events: [...moved.events, ...createTupletPieces(next, { start: moved.end, end: span.end }, ratios)],
    moves: [...moved.moves, { from: next.offset, to: moved.end }],
    end: span.end,
  };
}

/** Returns rests that fill `span`, with one `unit` for each division that is wholly free. */
function createUnitRests(span: Span, unit: Duration, ratios: readonly TupletRatio[]): ScoreEvent[] {
  const duration = scaleDuration(unit, ratios);
  const length = getDurationLength(duration);
  const rests: ScoreEvent[] = [];
  let restsStart = span.end;
  while (compareFractions(subtractFractions(restsStart, length), span.start) >= 0) {
    restsStart = subtractFractions(restsStart, length);
    rests.unshift(createRest(duration, restsStart));
  }
  return [...createFillRests({ start: span.start, end: restsStart }, ratios), ...rests];
}

/** Writes a tuplet at `address`. A first source that is as long as the tuplet becomes its first division. */
export function writeTuplet(draft: ScoreDraft, address: EventAddress, newTuplet: NewTuplet): void {
  const { ratio, unit, sources, enclosingTuplets = [] } = newTuplet;
  const { measureIndex, offset } = address;
  const ratios = [...enclosingTuplets, ratio];
  const length = scaleFraction(getDurationLength(scaleDuration(unit, ratios)), ratio.actual);
  const tuplet: Tuplet = { actual: ratio.actual, normal: ratio.normal, offset, length };
  const span = getTupletSpan(tuplet);
  if (compareFractions(span.end, getMeasureLength(draft.measures[measureIndex])) > 0) {
    throw new EditRefusal('This tuplet does not fit in the measure. Choose a shorter note');
  }
  const first = sources.at(0);
  const isDivided = first && areFractionsEqual(getDurationLength(first.duration), length);
  const moved = fitEvents(isDivided ? [{ ...first, duration: unit }] : sources, span, ratios);
  const events = [...moved.events, ...createUnitRests({ start: moved.end, end: span.end }, unit, ratios)];
  const lastMove = moved.moves.at(-1);
  const lastSource = lastMove && findEventAt(draft.measures, { ...address, offset: lastMove.from });
  const end = lastSource ? getLater(span.end, getEndPosition(draft.measures, lastSource).offset) : span.end;
  replaceSpan(draft, address, {
    measureIndex,
    start: offset,
    end,
    events,
    tuplets: [tuplet],
    enclosingTuplets,
  });
  moveAttachedMarks(draft, address, moved.moves);
}
