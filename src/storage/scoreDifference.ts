import type { Task } from '@/src/score/task';
import type { Measure, Part, Score } from '@/src/score/types';

/** How a version differs from the current score. */
export interface ScoreDifference {
  /** The version's measures that the current score has changed or removed. */
  readonly changedMeasureIds: ReadonlySet<string>;
  /** The current score's measures that the version lacks. */
  readonly addedMeasureCount: number;
  /** Whether the title, the composer or the parts differ. */
  readonly isHeaderChanged: boolean;
}

/** Compares JSON values, whatever the order of their keys. */
function areValuesEqual(left: unknown, right: unknown): boolean {
  if (left === right) return true;
  if (typeof left !== 'object' || typeof right !== 'object' || left === null || right === null) return false;
  const keys = Object.keys({ ...left, ...right });
  return keys.every((key) => areValuesEqual(Reflect.get(left, key), Reflect.get(right, key)));
}

function areMeasuresEqual(left: Measure, right: Measure, parts: readonly Part[]): boolean {
  return (
    areValuesEqual({ ...left, parts: null }, { ...right, parts: null }) &&
    parts.every((part) => areValuesEqual(left.parts[part.id], right.parts[part.id]))
  );
}

/** Matches measures by id, so that an inserted measure does not mark all those after it. */
export function* compareScores(version: Score, current: Score): Task<ScoreDifference> {
  const { measures: versionMeasures, ...versionHeader } = version;
  const { measures: currentMeasures, ...currentHeader } = current;
  // An added or removed part is a change of the header, not of every measure.
  const sharedParts = version.parts.filter((part) => current.parts.some(({ id }) => id === part.id));
  const unmatchedMeasures = new Map(currentMeasures.map((measure) => [measure.id, measure]));
  const changedMeasureIds = new Set<string>();
  for (const [index, measure] of versionMeasures.entries()) {
    const currentMeasure = unmatchedMeasures.get(measure.id);
    unmatchedMeasures.delete(measure.id);
    if (!currentMeasure || !areMeasuresEqual(measure, currentMeasure, sharedParts)) {
      changedMeasureIds.add(measure.id);
    }
    yield index / versionMeasures.length;
  }
  return {
    changedMeasureIds,
    addedMeasureCount: unmatchedMeasures.size,
    isHeaderChanged: !areValuesEqual(versionHeader, currentHeader),
  };
}
