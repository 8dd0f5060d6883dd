import type { MeasureStaff, SpannerKind, SpannerMarker } from '@/src/score/types';

const MAX_NUMBER = 16;

function getGroup(kind: SpannerKind): string {
  if (kind === 'slur' || kind === 'pedal') return kind;
  return kind === 'crescendo' || kind === 'diminuendo' ? 'wedge' : 'octave-shift';
}

function isLocal(marker: SpannerMarker, { spannerMarkers = [] }: MeasureStaff): boolean {
  return spannerMarkers.some(
    (other) => other !== marker && other.id === marker.id && other.voiceNumber === marker.voiceNumber,
  );
}

/**
 * Numbers the spanners of one part. A reader pairs ends by number, some in file order and some in time
 * order, so a spanner that leaves its voice or measure keeps its number for whole measures.
 */
export class SpannerNumbers {
  private readonly open = new Map<
    string,
    { readonly group: string; readonly number: number; readonly isLocal: boolean }
  >();
  private endedIds: string[] = [];

  startMeasure(staves: readonly MeasureStaff[]): void {
    for (const id of this.endedIds) this.open.delete(id);
    this.endedIds = [];
    for (const staff of staves) {
      for (const marker of staff.spannerMarkers ?? []) {
        if (marker.edge === 'end') this.endedIds.push(marker.id);
        else if (!isLocal(marker, staff)) this.reserve(marker, false);
      }
    }
  }

  /** Must be called once for each marker, in file order. */
  takeNumber(marker: SpannerMarker): number {
    const reserved = this.open.get(marker.id);
    if (!reserved) return this.reserve(marker, true);
    if (reserved.isLocal) this.open.delete(marker.id);
    return reserved.number;
  }

  private reserve({ id, kind }: SpannerMarker, isLocal: boolean): number {
    const group = getGroup(kind);
    const usedNumbers = [...this.open.values()]
      .filter((other) => other.group === group)
      .map((other) => other.number);
    let number = 1;
    while (number < MAX_NUMBER && usedNumbers.includes(number)) number++;
    this.open.set(id, { group, number, isLocal });
    return number;
  }
}

/** Orders markers so that a spanner ends before the next one starts at the same time. */
export function sortEndsFirst(markers: readonly SpannerMarker[]): SpannerMarker[] {
  return [...markers.filter(({ edge }) => edge === 'end'), ...markers.filter(({ edge }) => edge === 'start')];
}
