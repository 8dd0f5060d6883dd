import { convertToNumber } from '@/src/score/fraction';
import type { SpannerMarker } from '@/src/score/types';

import { findEndMarker, findStartMarkers } from '../measure/context';
import type { OpenSpanner, StaffMarker } from '../measure/types';
import type { MarkAddress } from '../types';
import { getTimeX } from './frame';
import type { PartCanvas } from './partCanvas';
import type { PlacedPart } from './types';

const LINE_END_GAP_SPACES = 0.6;

export interface SpannerEnd extends StaffMarker {
  readonly placed: PlacedPart;
}

/** The stretch of a spanner in one system. `start` or `end` is absent when it lies in another system. */
export interface SpannerSegment {
  readonly startMarker: SpannerMarker;
  readonly staffIndex: number;
  readonly mark: MarkAddress;
  readonly start: SpannerEnd | undefined;
  readonly end: SpannerEnd | undefined;
}

function findEnd(part: PartCanvas, spannerId: string, firstIndex: number): SpannerEnd | undefined {
  for (let index = firstIndex; index < part.measures.length; index++) {
    const placed = part.measures[index];
    const end = findEndMarker(placed.measure.measure.parts[part.part.id].staves, spannerId);
    if (end) return { marker: end.marker, staffIndex: end.staffIndex, placed };
  }
  return undefined;
}

function createSegment(
  part: PartCanvas,
  { marker, staffIndex, measureIndex }: OpenSpanner,
  placedIndex: number | undefined,
): SpannerSegment {
  const address = part.createAddress(staffIndex, marker.voiceNumber ?? 1, measureIndex, marker.offset);
  return {
    startMarker: marker,
    staffIndex,
    mark: { address, mark: { kind: 'spanner', spannerKind: marker.kind, id: marker.id } },
    start: placedIndex === undefined ? undefined : { marker, staffIndex, placed: part.measures[placedIndex] },
    end: findEnd(part, marker.id, placedIndex ?? 0),
  };
}

export function collectSpanners(part: PartCanvas): SpannerSegment[] {
  const segments = part.context.openSpanners.map((spanner) => createSegment(part, spanner, undefined));
  part.measures.forEach(({ measure: { measure, measureIndex } }, placedIndex) => {
    for (const { marker, staffIndex } of findStartMarkers(measure.parts[part.part.id].staves)) {
      segments.push(createSegment(part, { marker, staffIndex, measureIndex }, placedIndex));
    }
  });
  return segments;
}

function getMarkerX({ placed, marker }: SpannerEnd): number {
  return getTimeX(placed.measure, convertToNumber(marker.offset));
}

/** Returns the horizontal extent of a line, or `undefined` when it ends just as the system starts. */
export function getLineExtent(
  { frame }: PartCanvas,
  { start, end }: SpannerSegment,
): { left: number; right: number } | undefined {
  const left = start ? getMarkerX(start) : frame.measures[0].columnXs[0] - LINE_END_GAP_SPACES;
  if (!end) return { left, right: frame.lastMeasure.right - LINE_END_GAP_SPACES };
  const { measure } = end.placed;
  const endsAtBarline = end.marker.offset.numerator === 0;
  if (endsAtBarline && measure === frame.measures[0] && !start) return undefined;
  return { left, right: (endsAtBarline ? measure.opening.x : getMarkerX(end)) - LINE_END_GAP_SPACES };
}
