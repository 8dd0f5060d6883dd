import { getDurationLength, QUARTER } from '@/src/score/duration';
import {
  addFractions,
  compareFractions,
  subtractFractions,
  ZERO,
  getEarlier,
  getLater,
} from '@/src/score/fraction';
import { findVoice, getEventEnd } from '@/src/score/measure';
import type {
  Duration,
  EventAddress,
  Fraction,
  Measure,
  ScoreEvent,
  ScorePosition,
  Tuplet,
  TupletRatio,
  VoiceAddress,
} from '@/src/score/types';
import type { ScoreDraft } from './draft';
import { mergeByOffset, setField } from './fields';
import { doSpansOverlap, getTupletSpan, isInSpan, type Span } from './spans';
import { createPieces, splitAtBarlines, splitMeasureSpan, splitTupletLength } from './splitEvent';
import { crossBarline } from './traversal';

export interface SpanContent extends Span {
  readonly measureIndex: number;
  readonly events: readonly ScoreEvent[];
  readonly tuplets?: readonly Tuplet[];
  /** The tuplets that contain the span and stay, outermost first. */
  readonly enclosingTuplets?: readonly Tuplet[];
}

/** Returns the tuplets in progress at `address`, outermost first. */
export function findTupletsAt(measures: readonly Measure[], address: EventAddress): Tuplet[] {
  const tuplets = findVoice(measures[address.measureIndex], address)?.tuplets ?? [];
  return tuplets.filter((tuplet) => isInSpan(address.offset, getTupletSpan(tuplet)));
}

export function multiplyRatios(ratios: readonly TupletRatio[]): TupletRatio {
  return ratios.reduce(
    (product, ratio) => ({ actual: product.actual * ratio.actual, normal: product.normal * ratio.normal }),
    { actual: 1, normal: 1 },
  );
}

/** Returns the note value of `duration` as it lasts inside `tuplets`. */
export function scaleDuration({ base, dots }: Duration, tuplets: readonly TupletRatio[]): Duration {
  return tuplets.length === 0 ? { base, dots } : { base, dots, tuplet: multiplyRatios(tuplets) };
}

export function createRest(duration: Duration, offset: Fraction = ZERO): ScoreEvent {
  return { offset, duration, notes: [] };
}

/** Returns `event` as the tied pieces that fill `span` inside `tuplets`, which is not empty. */
export function createTupletPieces(
  event: ScoreEvent,
  span: Span,
  tuplets: readonly TupletRatio[],
): ScoreEvent[] {
  const durations = splitTupletLength(subtractFractions(span.end, span.start), multiplyRatios(tuplets));
  return createPieces(event, span.start, durations);
}

/** Returns the stored rests that fill `span` inside `tuplets`. Outside a tuplet a gap needs none. */
export function createFillRests(span: Span, tuplets: readonly TupletRatio[]): ScoreEvent[] {
  if (tuplets.length === 0 || compareFractions(span.start, span.end) >= 0) return [];
  return createTupletPieces(createRest(QUARTER), span, tuplets);
}

/**
 * Overwrites a span of one voice in one measure with `content`. A note that is in progress at its
 * start is shortened, and a tuplet that it overlaps is removed whole unless it is an enclosing one.
 */
export function replaceSpan(draft: ScoreDraft, address: VoiceAddress, content: SpanContent): void {
  const { measureIndex, enclosingTuplets = [] } = content;
  const measure = draft.measures[measureIndex];
  draft.updateVoice(measureIndex, address, (voice) => {
    let { start, end } = content;
    const keptTuplets: Tuplet[] = [];
    for (const tuplet of voice.tuplets ?? []) {
      const span = getTupletSpan(tuplet);
      if (enclosingTuplets.includes(tuplet) || !doSpansOverlap(span, { start, end })) {
        keptTuplets.push(tuplet);
      } else {
        start = getEarlier(start, span.start);
        end = getLater(end, span.end);
      }
    }
    const before: ScoreEvent[] = [];
    const after: ScoreEvent[] = [];
    let clearedEnd = end;
    for (const event of voice.events) {
      const eventEnd = getEventEnd(event, measure);
      if (compareFractions(eventEnd, start) <= 0) before.push(event);
      else if (compareFractions(event.offset, end) >= 0) after.push(event);
      else {
        clearedEnd = getLater(clearedEnd, eventEnd);
        if (event.notes.length === 0 || compareFractions(event.offset, start) >= 0) continue;
        const durations = splitMeasureSpan(draft.measures, measureIndex, { start: event.offset, end: start });
        before.push(...createPieces(event, event.offset, durations));
      }
    }
    const lastEvent = content.events.at(-1);
    const writtenEnd = lastEvent ? getEventEnd(lastEvent, measure) : start;
    const rests = createFillRests({ start: writtenEnd, end: clearedEnd }, enclosingTuplets);
    const events = before.concat(content.events, rests, after);
    const tuplets = mergeByOffset(keptTuplets, content.tuplets ?? []);
    return setField({ ...voice, events }, 'tuplets', tuplets);
  });
}

/**
 * Overwrites the voice from `address` with `event` and returns where it ends. Inside a tuplet the
 * event is scaled and cut at the tuplet's end. Elsewhere it continues across barlines with ties.
 */
export function writeEvent(draft: ScoreDraft, address: EventAddress, event: ScoreEvent): ScorePosition {
  const enclosingTuplets = findTupletsAt(draft.measures, address);
  const duration = scaleDuration(event.duration, enclosingTuplets);
  const length = getDurationLength(duration);
  const innermost = enclosingTuplets.at(-1);
  if (!innermost) {
    const spans = splitAtBarlines(draft, address, { ...event, duration }, length);
    for (const span of spans) replaceSpan(draft, address, span);
    const lastSpan = spans[spans.length - 1];
    return crossBarline(draft.measures, { measureIndex: lastSpan.measureIndex, offset: lastSpan.end });
  }
  const { measureIndex, offset: start } = address;
  const fullEnd = addFractions(start, length);
  const end = getEarlier(fullEnd, getTupletSpan(innermost).end);
  const events =
    end === fullEnd
      ? createPieces(event, start, [duration])
      : createTupletPieces(event, { start, end }, enclosingTuplets);
  replaceSpan(draft, address, { measureIndex, start, end, events, enclosingTuplets });
  return crossBarline(draft.measures, { measureIndex, offset: end });
}

/** Removes the stored event at `address`. Inside a tuplet a rest replaces it. */
export function eraseEvent(draft: ScoreDraft, address: EventAddress, event: ScoreEvent): void {
  if (findTupletsAt(draft.measures, address).length > 0) {
    draft.updateEvent(address, () => createRest(event.duration, event.offset));
    return;
  }
  const { measureIndex, offset: start } = address;
  const end = getEventEnd(event, draft.measures[measureIndex]);
  replaceSpan(draft, address, { measureIndex, start, end, events: [] });
}
