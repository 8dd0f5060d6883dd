import {
  addFractions,
  areFractionsEqual,
  compareFractions,
  convertToNumber,
  ZERO,
  getLater,
} from '@/src/score/fraction';
import { C_MAJOR } from '@/src/score/key';
import { FOUR_FOUR, getTimeSignatureLength } from '@/src/score/meter';
import type { Task } from '@/src/score/task';
import { UNISON } from '@/src/score/transposition';
import type { Fraction, Interval, KeySignature } from '@/src/score/types';
import { QUARTERS_PER_WHOLE } from '../vocabulary';
import type { AttributesItem, BarlineItem, DirectionItem, MeasureItem, NoteItem, StaffValue } from './items';
import type { LossCounter } from './losses';
import { MeasureClock } from './measureClock';
import type { ItemizedMeasure } from './readItems';
import {
  getStaffValue,
  isGraceChord,
  isRest,
  type SourceChord,
  type SourceMeasure,
  type SourcePart,
  type StaffValues,
} from './sourcePart';

const EMPTY_MEASURE: ItemizedMeasure = { isImplicit: false, itemIndexes: [] };
const MEASURES_PER_STEP = 16;

function applyStaffValues<Value>(
  values: StaffValues<Value>,
  changes: readonly StaffValue<Value>[],
): StaffValues<Value> {
  return changes.reduce<StaffValues<Value>>(({ common, byStaff }, { staffIndex, value }) => {
    if (staffIndex === undefined) return { common: value, byStaff: [] };
    const changed = byStaff.slice();
    changed[staffIndex] = value;
    return { common, byStaff: changed };
  }, values);
}

/** Some programs state the divisions after the first notes, or never. A note value then implies them. */
function findOpeningDivisions(measures: readonly ItemizedMeasure[], items: readonly MeasureItem[]): number {
  for (const { itemIndexes } of measures) {
    let implied: number | undefined;
    for (const item of itemIndexes.map((index) => items[index])) {
      if (item.kind === 'attributes' && item.divisions) return item.divisions;
      if (item.kind !== 'note' || !item.pitch || !item.notated || item.duration === 0) continue;
      implied ??= item.duration / convertToNumber(item.notated.length) / QUARTERS_PER_WHOLE;
    }
    if (implied) return implied;
  }
  return 1;
}

/** Walks through the items of one part, and keeps the state that carries from one to the next. */
class ItemPlacer {
  readonly part: SourcePart = {
    measures: [],
    staffCount: 1,
    tabStaffIndexes: new Set(),
    tuning: undefined,
    capo: 0,
  };
  private readonly clock = new MeasureClock();
  private keys: StaffValues<KeySignature> = { common: C_MAJOR, byStaff: [] };
  private transpositions: StaffValues<Interval> = { common: UNISON, byStaff: [] };
  private timeSignature = FOUR_FOUR;
  private lateKeyOffset: Fraction | undefined;

  constructor(
    private readonly items: readonly MeasureItem[],
    divisions: number,
    private readonly losses: LossCounter,
  ) {
    this.clock.divisions = divisions;
  }

  addMeasure({ isImplicit, itemIndexes }: ItemizedMeasure): void {
    const measure: SourceMeasure = {
      isImplicit,
      chords: [],
      markings: [],
      clefs: [],
      barlines: [],
      timeSignature: undefined,
      keys: this.keys,
      transpositions: this.transpositions,
      contentLength: ZERO,
      restLength: ZERO,
      startsSystem: false,
    };
    this.clock.startMeasure();
    this.lateKeyOffset = undefined;
    for (const index of itemIndexes) this.addItem(measure, this.items[index]);
    this.findLengths(measure);
    if (
      this.lateKeyOffset &&
      compareFractions(this.lateKeyOffset, getLater(measure.contentLength, measure.restLength)) < 0
    )
      this.losses.add('lateKey');
    this.part.measures.push(measure);
  }

  private addItem(measure: SourceMeasure, item: MeasureItem): void {
    for (const loss of item.losses) this.losses.add(loss);
    switch (item.kind) {
      case 'note':
        return this.addNote(measure, item);
      case 'direction':
        return this.addDirection(measure, item);
      case 'attributes':
        return this.addAttributes(measure, item);
      case 'move':
        this.clock.move(item.duration);
        if (item.duration > 0) measure.contentLength = getLater(measure.contentLength, this.clock.position);
        break;
      case 'barline':
        return this.addBarline(measure, item);
      case 'layout':
        measure.startsSystem ||= item.startsSystem;
    }
  }

  private addNote(measure: SourceMeasure, item: NoteItem): void {
    const { clock } = this;
    const length = item.grace ? ZERO : clock.getNoteLength(item);
    const host = item.isChordMember ? measure.chords[measure.chords.length - 1] : undefined;
    this.part.staffCount = Math.max(this.part.staffCount, item.staffIndex + 1);
    if (!item.pitch && (host || length.numerator === 0)) return;
    if (host && !isRest(host) && areFractionsEqual(host.length, length)) {
      host.items.push(item);
      return;
    }
    // A chord member with a length of its own becomes a chord of its own, and so another voice.
    const offset = host?.offset ?? clock.position;
    const transposition = getStaffValue(this.transpositions, item.staffIndex);
    measure.chords.push({ offset, length, items: [item], transposition, isMeasureRest: false });
    if (!host && length.numerator > 0) clock.advance(item.duration, length);
  }

  /** A barline without a location is the right one, but some programs open a measure with such a repeat sign. */
  private addBarline(measure: SourceMeasure, item: BarlineItem): void {
    const opensMeasure = item.hasRepeatStart && measure.chords.length === 0;
    measure.barlines.push(opensMeasure ? { ...item, isLeft: true } : item);
  }

  private addDirection(measure: SourceMeasure, { staffIndex, offset, markings }: DirectionItem): void {
    const { clock } = this;
    const position =
      offset === 0 ? clock.position : addFractions(clock.position, clock.convertToLength(offset));
    for (const marking of markings)
      measure.markings.push({ offset: getLater(position, ZERO), staffIndex, marking });
  }

  private addAttributes(measure: SourceMeasure, item: AttributesItem): void {
    const { clock, part } = this;
    const offset = clock.position;
    clock.divisions = item.divisions ?? clock.divisions;
    part.staffCount = Math.max(part.staffCount, item.staffCount ?? 1);
    part.tuning ??= item.tuning;
    part.capo ||= item.capo ?? 0;
    measure.timeSignature ??= item.timeSignature;
    this.timeSignature = item.timeSignature ?? this.timeSignature;
    this.keys = applyStaffValues(this.keys, item.keys);
    this.transpositions = applyStaffValues(this.transpositions, item.transpositions);
    if (offset.numerator === 0) {
      measure.keys = this.keys;
      measure.transpositions = this.transpositions;
    } else if (item.keys.length > 0) {
      this.lateKeyOffset ??= offset;
    }
    for (const { staffIndex, value } of item.clefs) {
      if (value === 'tab') part.tabStaffIndexes.add(staffIndex);
      else measure.clefs.push({ offset, staffIndex, clef: value });
    }
  }

  /** Older programs write a measure rest as a whole rest or as a rest without a note value. */
  private isMeasureRest(chord: SourceChord, next: SourceChord | undefined): boolean {
    const item = chord.items[0];
    const isFollowed = next !== undefined && next.offset.numerator > 0 && next.items[0].voice === item.voice;
    if (item.pitch || chord.offset.numerator > 0 || isFollowed) return false;
    if (item.isMeasureRest) return true;
    const fillsMeasure = compareFractions(chord.length, getTimeSignatureLength(this.timeSignature)) >= 0;
    return (
      fillsMeasure && (item.base === undefined || (item.base === 'whole' && item.dots === 0 && !item.ratio))
    );
  }

  private findLengths(measure: SourceMeasure): void {
    measure.chords.forEach((chord, index) => {
      if (isGraceChord(chord)) return;
      chord.isMeasureRest = this.isMeasureRest(chord, measure.chords[index + 1]);
      if (!chord.isMeasureRest) {
        measure.contentLength = getLater(measure.contentLength, addFractions(chord.offset, chord.length));
        return;
      }
      const length = chord.items[0].isMeasureRest ? chord.length : getTimeSignatureLength(this.timeSignature);
      measure.restLength = getLater(measure.restLength, length);
    });
    if (measure.chords.length === 0 || !measure.chords.every(isRest)) return;
    measure.restLength = getLater(measure.restLength, measure.contentLength);
    measure.contentLength = ZERO;
  }
}

/** Places the items of one part in time. A part with fewer than `measureCount` measures is padded. */
export function* placeItems(
  measures: readonly ItemizedMeasure[],
  measureCount: number,
  items: readonly MeasureItem[],
  losses: LossCounter,
): Task<SourcePart> {
  const placer = new ItemPlacer(items, findOpeningDivisions(measures, items), losses);

  for (let index = 0; index < measureCount; index++) {
    placer.addMeasure(measures[index] ?? EMPTY_MEASURE);
    if (index % MEASURES_PER_STEP === 0) yield index / measureCount;
  }
  return placer.part;
}
