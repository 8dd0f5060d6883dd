import { createId } from '@/src/score/id';
import type { EventAddress, Measure, SpannerKind, SpannerMarker } from '@/src/score/types';
import type { ScoreDraft } from './draft';
import { removeItems, setField } from './fields';

/** One end of a spanner. For a line, `address.voiceNumber` is 1. */
export interface SpannerEnd {
  readonly address: EventAddress;
  readonly marker: SpannerMarker;
}

export function listSpannerEnds(
  measures: readonly Measure[],
  measureIndex: number,
  partId: string,
): SpannerEnd[] {
  const ends: SpannerEnd[] = [];
  const { staves } = measures[measureIndex].parts[partId];
  for (let staffIndex = 0; staffIndex < staves.length; staffIndex++) {
    for (const marker of staves[staffIndex].spannerMarkers ?? []) {
      const { offset, voiceNumber = 1 } = marker;
      ends.push({ address: { partId, staffIndex, voiceNumber, measureIndex, offset }, marker });
    }
  }
  return ends;
}

/** Returns the other end of a spanner, reading only the measures that the spanner covers. */
export function getOppositeEnd(measures: readonly Measure[], { address, marker }: SpannerEnd): SpannerEnd {
  const step = marker.edge === 'start' ? 1 : -1;
  for (let index = address.measureIndex; index >= 0 && index < measures.length; index += step) {
    const opposite = listSpannerEnds(measures, index, address.partId).find(
      (end) => end.marker.id === marker.id && end.marker.edge !== marker.edge,
    );
    if (opposite) return opposite;
  }
  throw new RangeError(`spanner ${marker.id} has no marker opposite its ${marker.edge}`);
}

function addMarker(draft: ScoreDraft, address: EventAddress, marker: SpannerMarker): void {
  const placed = setField(
    { ...marker, offset: address.offset },
    'voiceNumber',
    marker.kind === 'slur' && address.voiceNumber,
  );
  draft.updateStaff(address.measureIndex, address, (staff) => ({
    ...staff,
    spannerMarkers: [...(staff.spannerMarkers ?? []), placed],
  }));
}

function removeMarker(draft: ScoreDraft, { address, marker }: SpannerEnd): void {
  const isMarker = (other: SpannerMarker) => other.id === marker.id && other.edge === marker.edge;
  draft.updateStaff(address.measureIndex, address, (staff) =>
    setField(staff, 'spannerMarkers', removeItems(staff.spannerMarkers, isMarker)),
  );
}

export function addSpanner(
  draft: ScoreDraft,
  kind: SpannerKind,
  start: EventAddress,
  end: EventAddress,
): void {
  const id = createId();
  addMarker(draft, start, { id, kind, edge: 'start', offset: start.offset });
  addMarker(draft, end, { id, kind, edge: 'end', offset: end.offset });
}

export function removeSpanner(draft: ScoreDraft, end: SpannerEnd): void {
  removeMarker(draft, getOppositeEnd(draft.measures, end));
  removeMarker(draft, end);
}

/** Moves one end of a spanner to the event or time at `address`. */
export function moveSpannerEnd(draft: ScoreDraft, end: SpannerEnd, address: EventAddress): void {
  removeMarker(draft, end);
  addMarker(draft, address, setField(end.marker, 'graceIndex', undefined));
}
