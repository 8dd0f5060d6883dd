import { areFractionsEqual } from '@/src/score/fraction';
import { isIntegerInRange } from '@/src/score/invariants/checks';
import { MAX_TIME_NUMERATOR, TIME_DENOMINATORS } from '@/src/score/limits';
import { hasPickup } from '@/src/score/measure';
import { areTimeSignaturesEqual, getTimeSignatureLength } from '@/src/score/meter';
import type { KeySignature, Measure, Score, TimeSignature, MeasureRange } from '@/src/score/types';
import { EditRefusal, type Edit } from '../command';
import { editScore } from '../editScore';
import { rebarMeasures } from '../rebar';
import { createMeasureCursor, getSelectedMeasures, type Selection } from '../selection';

function areKeysEqual(left: KeySignature, right: KeySignature): boolean {
  return left.fifths === right.fifths && left.mode === right.mode;
}

/**
 * Returns the measures from the selection up to the next one that `isSame` tells apart from the last selected.
 * A pickup changes together with the measure that it leads into.
 */
function getChangedMeasures(
  score: Score,
  selection: Selection,
  isSame: (left: Measure, right: Measure) => boolean,
): MeasureRange {
  const { measures } = score;
  const { firstMeasureIndex, lastMeasureIndex: lastSelectedIndex } = getSelectedMeasures(selection);
  let lastMeasureIndex = lastSelectedIndex;
  while (
    lastMeasureIndex + 1 < measures.length &&
    isSame(measures[lastSelectedIndex], measures[lastMeasureIndex + 1])
  )
    lastMeasureIndex++;
  const hasSamePickup = firstMeasureIndex === 1 && hasPickup(score) && isSame(measures[0], measures[1]);
  return { firstMeasureIndex: hasSamePickup ? 0 : firstMeasureIndex, lastMeasureIndex };
}

/** Sets the concert key from the selected measure up to the next key change. The notes keep their pitches. */
function setKey(score: Score, selection: Selection, key: KeySignature): Edit {
  const { firstMeasureIndex, lastMeasureIndex } = getChangedMeasures(score, selection, (left, right) =>
    areKeysEqual(left.key, right.key),
  );
  return editScore(score, selection, (draft) => {
    for (let index = firstMeasureIndex; index <= lastMeasureIndex; index++) {
      draft.updateMeasure(index, (measure) =>
        areKeysEqual(measure.key, key) ? measure : { ...measure, key },
      );
    }
  });
}

export function isKeyActive(score: Score, { address }: Selection, key: KeySignature): boolean {
  return areKeysEqual(score.measures[address.measureIndex].key, key);
}

function getPreviousOrFirst(score: Score, { address }: Selection): Measure {
  return score.measures[Math.max(address.measureIndex - 1, 0)];
}

/** Sets the key. If the key changes to `key` at the selected measure, removes that change. */
export function toggleKey(score: Score, selection: Selection, key: KeySignature): Edit {
  return setKey(
    score,
    selection,
    isKeyActive(score, selection, key) ? getPreviousOrFirst(score, selection).key : key,
  );
}

/** Sets the time signature from the selected measure up to the next time change, and re-bars that music. */
export function setTimeSignature(score: Score, selection: Selection, timeSignature: TimeSignature): Edit {
  const { numerator, denominator } = timeSignature;
  if (!isIntegerInRange(numerator, 1, MAX_TIME_NUMERATOR) || !TIME_DENOMINATORS.includes(denominator)) {
    throw new EditRefusal('That is not a time signature');
  }
  const range = getChangedMeasures(score, selection, (left, right) =>
    areTimeSignaturesEqual(left.timeSignature, right.timeSignature),
  );
  const length = getTimeSignatureLength(timeSignature);
  const isLengthKept = score.measures
    .slice(range.firstMeasureIndex, range.lastMeasureIndex + 1)
    .every((measure) => areFractionsEqual(getTimeSignatureLength(measure.timeSignature), length));
  return editScore(score, selection, (draft) => {
    if (!isLengthKept) {
      rebarMeasures(draft, range, timeSignature);
      return createMeasureCursor(
        selection,
        Math.min(selection.address.measureIndex, draft.measures.length - 1),
      );
    }
    for (let index = range.firstMeasureIndex; index <= range.lastMeasureIndex; index++) {
      draft.updateMeasure(index, (measure) =>
        areTimeSignaturesEqual(measure.timeSignature, timeSignature)
          ? measure
          : { ...measure, timeSignature },
      );
    }
  });
}

export function isTimeSignatureActive(
  score: Score,
  { address }: Selection,
  timeSignature: TimeSignature,
): boolean {
  return areTimeSignaturesEqual(score.measures[address.measureIndex].timeSignature, timeSignature);
}

/** Sets the time signature. If it changes to `timeSignature` at the selected measure, removes that change. */
export function toggleTimeSignature(score: Score, selection: Selection, timeSignature: TimeSignature): Edit {
  const isActive = isTimeSignatureActive(score, selection, timeSignature);
  return setTimeSignature(
    score,
    selection,
    isActive ? getPreviousOrFirst(score, selection).timeSignature : timeSignature,
  );
}
