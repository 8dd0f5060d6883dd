import { areFractionsEqual } from '@/src/score/fraction';
import { getMeasureLength } from '@/src/score/measure';
import { areTimeSignaturesEqual } from '@/src/score/meter';
import type { MeasurePart, MeasureStaff } from '@/src/score/types';

import { areContextsEqual } from './context';
import { layOutPart } from './partLayout';
import type { PartInput, PartLayout } from './types';

function isStaffEmpty({ voices, directions, clefChanges }: MeasureStaff): boolean {
  return voices.length === 0 && !directions && !clefChanges;
}

function haveEqualLength(left: PartInput, right: PartInput): boolean {
  return (
    areTimeSignaturesEqual(left.measure.timeSignature, right.measure.timeSignature) &&
    (left.measure.irregularLength === right.measure.irregularLength ||
      areFractionsEqual(getMeasureLength(left.measure), getMeasureLength(right.measure)))
  );
}

/** Returns whether two inputs that hold the same `MeasurePart` give the same layout. */
function areSurroundingsEqual(left: PartInput, right: PartInput): boolean {
  return (
    left.measure.key.fifths === right.measure.key.fifths &&
    haveEqualLength(left, right) &&
    areFractionsEqual(left.metricOffset, right.metricOffset) &&
    areContextsEqual(left.context, right.context)
  );
}

/** Lays out the measures of one part, reusing earlier layouts. */
export class PartLayoutCache {
  private readonly layouts: WeakMap<MeasurePart, PartLayout> | undefined;
  /** Serves every empty measure of its length: about half of an orchestral score. */
  private emptyLayout: PartLayout | undefined;

  /** A score that is laid out only once does not keep layouts, which would just slow garbage collection. */
  constructor(isForEditing: boolean) {
    this.layouts = isForEditing ? new WeakMap() : undefined;
  }

  getLayout(input: PartInput): PartLayout {
    const measurePart = input.measure.parts[input.part.id];
    if (measurePart.staves.every(isStaffEmpty)) {
      if (!this.emptyLayout || !haveEqualLength(this.emptyLayout.input, input))
        this.emptyLayout = layOutPart(input);
      return this.emptyLayout;
    }
    const cached = this.layouts?.get(measurePart);
    if (cached && areSurroundingsEqual(cached.input, input)) return cached;
    const layout = layOutPart(input);
    this.layouts?.set(measurePart, layout);
    return layout;
  }
}
