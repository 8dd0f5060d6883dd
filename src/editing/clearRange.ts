import { comparePositions, getStaff } from '@/src/score/measure';
import type { Measure, ScoreEvent, SpannerMarker, Voice } from '@/src/score/types';
import type { ScoreDraft } from './draft';
import { removeItems, setField } from './fields';
import { isDirectionInSpan, isLineEnd } from './passage';
import { visitRange } from './selectedEvents';
import { isInRange, type RangeSelection } from './selection';
import { getTupletSpan, isInSpan, isSpanInside, type Span } from './spans';
import { createRest } from './voiceSpans';

/** Returns the ids of the slurs and lines that have both ends in `range`. */
export function findContainedSpannerIds(measures: readonly Measure[], range: RangeSelection): Set<string> {
  const seenIds = new Set<string>();
  const containedIds = new Set<string>();
  visitRange(measures, range, (measureIndex, address) => {
    for (const marker of getStaff(measures[measureIndex], address).spannerMarkers ?? []) {
      const position = { measureIndex, offset: marker.offset };
      const isOnEnd = isLineEnd(marker) && comparePositions(position, range.end) === 0;
      if (isOnEnd || isInRange(position, range))
        (seenIds.has(marker.id) ? containedIds : seenIds).add(marker.id);
    }
  });
  return containedIds;
}

/** Removes the directions and the whole spanners in `range` that `isRemoved` accepts. */
export function clearRangeMarks(
  draft: ScoreDraft,
  range: RangeSelection,
  isRemoved: (kind: string) => boolean = () => true,
): void {
  const spannerIds = findContainedSpannerIds(draft.measures, range);
  const isMarkerRemoved = (marker: SpannerMarker) => spannerIds.has(marker.id) && isRemoved(marker.kind);
  visitRange(draft.measures, range, (measureIndex, address, span) => {
    const measure = draft.measures[measureIndex];
    draft.updateStaff(measureIndex, address, (staff) => {
      const directions = removeItems(
        staff.directions,
        (direction) => isDirectionInSpan(direction, span, measure) && isRemoved(direction.kind),
      );
      const markers = removeItems(staff.spannerMarkers, isMarkerRemoved);
      return setField(setField(staff, 'directions', directions), 'spannerMarkers', markers);
    });
  });
}

/** Removes the events that start in `span`. In a tuplet that reaches outside it, rests replace them. */
export function clearVoiceSpan(voice: Voice, span: Span): Voice {
  if (!voice.events.some((event) => isInSpan(event.offset, span))) return voice;
  const tuplets = removeItems(voice.tuplets, (tuplet) => isSpanInside(getTupletSpan(tuplet), span));
  const keptSpans = (tuplets ?? []).map(getTupletSpan);
  const nestedTuplets = voice.tuplets?.filter(({ offset }) =>
    keptSpans.some((kept) => isInSpan(offset, kept)),
  );
  const events = voice.events.flatMap((event): ScoreEvent[] => {
    if (!isInSpan(event.offset, span)) return [event];
    return keptSpans.some((kept) => isInSpan(event.offset, kept))
      ? [createRest(event.duration, event.offset)]
      : [];
  });
  return setField({ ...voice, events }, 'tuplets', nestedTuplets);
}

/** Removes the events, directions and whole spanners of `range`. */
export function clearRange(draft: ScoreDraft, range: RangeSelection): void {
  clearRangeMarks(draft, range);
  visitRange(draft.measures, range, (measureIndex, address, span) => {
    for (const { number } of getStaff(draft.measures[measureIndex], address).voices) {
      draft.updateVoice(measureIndex, { ...address, voiceNumber: number }, (voice) =>
        clearVoiceSpan(voice, span),
      );
    }
  });
}
