import { areFractionsEqual } from '@/src/score/fraction';
import { MAX_MEASURE_COUNT } from '@/src/score/limits';
import { createFollowingMeasure } from '@/src/score/measure';
import type {
  EventAddress,
  Measure,
  MeasurePart,
  MeasureStaff,
  Score,
  ScoreEvent,
  StaffAddress,
  Voice,
  VoiceAddress,
} from '@/src/score/types';
import { EditRefusal } from './command';
import { mapItems, setField } from './fields';

export function checkMeasureCount(measureCount: number): void {
  if (measureCount > MAX_MEASURE_COUNT) {
    throw new EditRefusal(`A score can have up to ${MAX_MEASURE_COUNT.toLocaleString('en-US')} measures`);
  }
}

export function mapStaffEvents(
  staff: MeasureStaff,
  update: (event: ScoreEvent, voice: Voice) => ScoreEvent,
): MeasureStaff {
  const voices = mapItems(staff.voices, (voice) => {
    const events = mapItems(voice.events, (event) => update(event, voice));
    return events === voice.events ? voice : { ...voice, events };
  });
  return voices === staff.voices ? staff : { ...staff, voices };
}

/**
 * The working copy of one edit. It copies the measure list once, however many measures change, and
 * records which parts of which measures changed, so that `editScore` repairs only those.
 */
export class ScoreDraft {
  readonly measures: Measure[];
  readonly changedPartIds = new Map<number, Set<string>>();
  isChanged = false;
  private readonly copiedParts = new Set<Measure['parts']>();

  constructor(readonly original: Score) {
    this.measures = original.measures.slice();
  }

  /** For the fields of the measure itself. Use `updateStaff` for its music. */
  updateMeasure(measureIndex: number, update: (measure: Measure) => Measure): void {
    const measure = update(this.measures[measureIndex]);
    if (measure === this.measures[measureIndex]) return;
    this.measures[measureIndex] = measure;
    this.isChanged = true;
  }

  updateStaff(
    measureIndex: number,
    address: StaffAddress,
    update: (staff: MeasureStaff) => MeasureStaff,
  ): void {
    const { partId, staffIndex } = address;
    const measurePart = this.measures[measureIndex].parts[partId];
    const staff = update(measurePart.staves[staffIndex]);
    if (staff === measurePart.staves[staffIndex]) return;
    const staves = measurePart.staves.slice();
    staves[staffIndex] = staff;
    this.getWritableParts(measureIndex)[partId] = { ...measurePart, staves };
    this.recordChange(measureIndex, partId);
  }

  /** `update` receives a voice without events when there is none, and can return one to remove it. */
  updateVoice(measureIndex: number, address: VoiceAddress, update: (voice: Voice) => Voice): void {
    this.updateStaff(measureIndex, address, (staff) => {
      const stored = staff.voices.find((voice) => voice.number === address.voiceNumber);
      const updated = update(stored ?? { number: address.voiceNumber, events: [] });
      if (updated === stored || (!stored && updated.events.length === 0)) return staff;
      const voices = staff.voices.filter((voice) => voice !== stored);
      if (updated.events.length > 0) voices.push(updated);
      return { ...staff, voices: voices.sort((left, right) => left.number - right.number) };
    });
  }

  /** Replaces the stored event that starts at `address`. `update` must keep its offset and length. */
  updateEvent(address: EventAddress, update: (event: ScoreEvent) => ScoreEvent): void {
    this.updateStaff(address.measureIndex, address, (staff) =>
      mapStaffEvents(staff, (event, voice) =>
        voice.number === address.voiceNumber && areFractionsEqual(event.offset, address.offset)
          ? update(event)
          : event,
      ),
    );
  }

  /** Appends empty measures until `measureIndex` exists. */
  extendTo(measureIndex: number): void {
    checkMeasureCount(measureIndex + 1);
    while (this.measures.length <= measureIndex) {
      const lastIndex = this.measures.length - 1;
      this.updateMeasure(lastIndex, (last) =>
        last.barline === 'final' ? setField(last, 'barline', undefined) : last,
      );
      this.measures.push(createFollowingMeasure(this.measures[lastIndex]));
      this.isChanged = true;
    }
  }

  /** Replaces `removedCount` measures from `startIndex` with `inserted`. */
  spliceMeasures(startIndex: number, removedCount: number, inserted: readonly Measure[]): void {
    const shift = inserted.length - removedCount;
    checkMeasureCount(this.measures.length + shift);
    this.measures.splice(startIndex, removedCount, ...inserted);
    this.isChanged = true;
    if (shift !== 0) this.shiftChanges(startIndex, removedCount, shift);
    const lastIndex = Math.min(startIndex + Math.max(inserted.length - 1, 0), this.measures.length - 1);
    for (let index = Math.max(startIndex - 1, 0); index <= lastIndex; index++) {
      for (const part of this.original.parts) this.recordChange(index, part.id);
    }
  }

  /** Copies the parts of a measure on its first change only. A copy for each staff is quadratic in the part count. */
  private getWritableParts(measureIndex: number): Record<string, MeasurePart> {
    const { parts } = this.measures[measureIndex];
    if (this.copiedParts.has(parts)) return parts;
    const copy = { ...parts };
    this.copiedParts.add(copy);
    this.updateMeasure(measureIndex, (measure) => ({ ...measure, parts: copy }));
    return copy;
  }

  private shiftChanges(startIndex: number, removedCount: number, shift: number): void {
    const laterChanges = [...this.changedPartIds].filter(([index]) => index >= startIndex);
    for (const [index] of laterChanges) this.changedPartIds.delete(index);
    for (const [index, partIds] of laterChanges) {
      if (index >= startIndex + removedCount) this.changedPartIds.set(index + shift, partIds);
    }
  }

  private recordChange(measureIndex: number, partId: string): void {
    const partIds = this.changedPartIds.get(measureIndex);
    if (partIds) partIds.add(partId);
    else this.changedPartIds.set(measureIndex, new Set([partId]));
  }
}
