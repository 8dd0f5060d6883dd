import { createId } from '@/src/score/id';
import { comparePositions } from '@/src/score/measure';
import type { MeasureStaff, ScorePosition, SpannerMarker } from '@/src/score/types';
import type { Mutable, SpannerEnd } from './items';
import type { LossCounter } from './losses';

interface LocatedEnd extends ScorePosition {
  readonly end: SpannerEnd;
  readonly staff: Mutable<MeasureStaff>;
  readonly staffIndex: number;
  /** For a slur. */
  readonly voiceNumber?: number;
  readonly graceIndex?: number;
  /** Orders the grace notes and the main note of one event. */
  readonly order: number;
}

/** Spanners that are never closed would otherwise make the search quadratic. */
const MAX_OPEN_COUNT = 32;

function isBefore(start: LocatedEnd, stop: LocatedEnd): boolean {
  return (comparePositions(start, stop) || start.order - stop.order) < 0;
}

function isInSameVoice(left: LocatedEnd, right: LocatedEnd): boolean {
  return left.staffIndex === right.staffIndex && left.voiceNumber === right.voiceNumber;
}

/**
 * Pairs the starts and stops of one part. A file lists voices one after another, so a stop can come
 * before its start, and two voices can use the same number at the same time.
 */
export class SpannerLinker {
  private starts: LocatedEnd[] = [];
  private earlyStops: LocatedEnd[] = [];

  constructor(private readonly losses: LossCounter) {}

  add(located: LocatedEnd): void {
    if (located.end.startKind) this.addStart(located);
    else this.addStop(located);
  }

  /** Pairs the stops of the measure that no start in their own voice preceded. */
  finishMeasure(): void {
    if (this.earlyStops.length === 0) return;
    for (const stop of this.earlyStops) {
      const start = this.findStarts(stop).pop();
      if (start) this.link(start, stop);
      else this.countLoss(stop);
    }
    this.earlyStops = [];
  }

  finishPart(): void {
    for (const start of this.starts) this.countLoss(start);
  }

  private findStarts(stop: LocatedEnd): LocatedEnd[] {
    const starts = this.starts.filter((start) => start.end.key === stop.end.key && isBefore(start, stop));
    return starts.sort(comparePositions);
  }

  private addStart(start: LocatedEnd): void {
    this.starts.push(start);
    const abandoned = this.starts.length > MAX_OPEN_COUNT ? this.starts.shift() : undefined;
    if (abandoned) this.countLoss(abandoned);
  }

  private addStop(stop: LocatedEnd): void {
    const starts = this.findStarts(stop);
    const ownStart = starts.filter((start) => isInSameVoice(start, stop)).pop();
    // A start in the same voice that is older than another voice's was left open by mistake.
    if (ownStart && ownStart.measureIndex >= starts[starts.length - 1].measureIndex - 1)
      this.link(ownStart, stop);
    else this.earlyStops.push(stop);
  }

  private link(start: LocatedEnd, stop: LocatedEnd): void {
    const { startKind: kind, placement } = start.end;
    if (!kind) return;
    // An earlier start with the same number would otherwise reach a stray stop, pages later.
    const isAbandoned = (other: LocatedEnd) =>
      other.end.key === start.end.key &&
      isInSameVoice(other, start) &&
      other.measureIndex < start.measureIndex - 1;
    for (const other of this.starts) if (isAbandoned(other)) this.countLoss(other);
    this.starts = this.starts.filter((other) => other !== start && !isAbandoned(other));
    const id = createId();
    for (const { staff, offset, voiceNumber, graceIndex, end } of [start, stop]) {
      const marker: Mutable<SpannerMarker> = { id, kind, edge: end.startKind ? 'start' : 'end', offset };
      if (voiceNumber !== undefined) marker.voiceNumber = voiceNumber;
      if (graceIndex !== undefined) marker.graceIndex = graceIndex;
      if (placement && end.startKind) marker.placement = placement;
      staff.spannerMarkers = [...(staff.spannerMarkers ?? []), marker];
    }
  }

  private countLoss({ voiceNumber }: LocatedEnd): void {
    this.losses.add(voiceNumber === undefined ? 'unfinishedLine' : 'unfinishedSlur');
  }
}
