import { getFinalClef } from '@/src/score/clef';
import type { Measure, MeasureRange } from '@/src/score/types';

import { areContextsEqual } from '../measure/context';
import type { PartContext } from '../measure/types';
import type { ScoreSource } from '../scoreSource';
import type { EngravedSystem } from '../types';

/** Enough for several screens. It bounds the memory that scrolling through a long score takes. */
const MAX_CACHED_STAFF_COUNT = 400;
const MIN_CACHED_SYSTEM_COUNT = 24;

/** Everything that the look of a system depends on, besides its parts and width. */
interface SystemInputs {
  readonly firstMeasureIndex: number;
  readonly firstMeasureNumber: number;
  readonly measures: readonly Measure[];
  readonly previousMeasure: Measure | undefined;
  readonly nextMeasure: Measure | undefined;
  readonly contexts: readonly PartContext[];
}

function collectInputs(
  source: ScoreSource,
  { firstMeasureIndex, lastMeasureIndex }: MeasureRange,
): SystemInputs {
  return {
    firstMeasureIndex,
    firstMeasureNumber: source.firstMeasureNumber,
    measures: source.measures.slice(firstMeasureIndex, lastMeasureIndex + 1),
    previousMeasure: source.measures[firstMeasureIndex - 1],
    nextMeasure: source.measures[lastMeasureIndex + 1],
    contexts: source.getContexts(firstMeasureIndex),
  };
}

/** Serializes what a measure contributes to the signatures, voltas and beaming of a neighbouring system. */
function serializeAttributes(measure: Measure): string {
  const { timeSignature, key, irregularLength, barline, voltaPasses } = measure;
  const parts = Object.values(measure.parts).map(({ transposition, staves }) => [
    transposition,
    staves.map((staff) => [staff.clef, getFinalClef(staff), staff.keyOverrideFifths]),
  ]);
  return JSON.stringify([timeSignature, key, irregularLength, barline, voltaPasses, parts]);
}

function areNeighboursAlike(left: Measure | undefined, right: Measure | undefined): boolean {
  return (
    left === right ||
    (left !== undefined && right !== undefined && serializeAttributes(left) === serializeAttributes(right))
  );
}

/** In a part view, an edit to another part leaves a measure as it looked. */
function areMeasuresAlike(source: ScoreSource, left: Measure, right: Measure): boolean {
  if (left === right) return true;
  const hasSameMusic = source.parts.every(({ id }) => left.parts[id] === right.parts[id]);
  return (
    hasSameMusic && JSON.stringify({ ...left, parts: null }) === JSON.stringify({ ...right, parts: null })
  );
}

function areInputsAlike(source: ScoreSource, left: SystemInputs, right: SystemInputs): boolean {
  return (
    left.firstMeasureIndex === right.firstMeasureIndex &&
    left.firstMeasureNumber === right.firstMeasureNumber &&
    left.measures.length === right.measures.length &&
    left.measures.every((measure, index) => areMeasuresAlike(source, measure, right.measures[index])) &&
    left.contexts.every((context, index) => areContextsEqual(context, right.contexts[index])) &&
    areNeighboursAlike(left.previousMeasure, right.previousMeasure) &&
    areNeighboursAlike(left.nextMeasure, right.nextMeasure)
  );
}

/** The most recently used systems of one width and one set of parts, keyed by their first measure's id. */
export class SystemCache {
  private readonly entries = new Map<string, { inputs: SystemInputs; system: EngravedSystem }>();
  /** Outlives `entries`, so that a list keeps its scroll position. */
  private readonly heights = new Map<string, number>();

  constructor(private readonly engrave: (source: ScoreSource, range: MeasureRange) => EngravedSystem) {}

  getSystem(source: ScoreSource, range: MeasureRange): EngravedSystem {
    const inputs = collectInputs(source, range);
    const key = inputs.measures[0].id;
    const entry = this.entries.get(key);
    const system =
      entry && areInputsAlike(source, entry.inputs, inputs) ? entry.system : this.engrave(source, range);
    // A map keeps insertion order, so its first key is the least recently used.
    this.entries.delete(key);
    this.entries.set(key, { inputs, system });
    this.heights.set(key, system.height);
    if (
      this.entries.size > Math.max(MIN_CACHED_SYSTEM_COUNT, MAX_CACHED_STAFF_COUNT / system.staves.length)
    ) {
      const [oldestKey] = this.entries.keys();
      this.entries.delete(oldestKey);
    }
    return system;
  }

  findHeight(key: string): number | undefined {
    return this.heights.get(key);
  }
}
