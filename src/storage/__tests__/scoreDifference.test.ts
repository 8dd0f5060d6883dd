import { buildScore } from '@/src/score/buildScore';
import { completeTask } from '@/src/score/task';
import type { Score } from '@/src/score/types';
import { buildMelody, writeMeasure } from '@/testing/storage/createTestStorage';

import { compareScores } from '../scoreDifference';
import { decodeSnapshot, encodeSnapshot } from '../snapshots';

const NO_DIFFERENCE = { changedMeasureIds: new Set(), addedMeasureCount: 0, isHeaderChanged: false };
const version = buildMelody();
const compareWith = (current: Score) => completeTask(compareScores(version, current));

it('finds no difference between a score and its snapshot', async () => {
  expect(compareWith(await decodeSnapshot(await encodeSnapshot(version)))).toEqual(NO_DIFFERENCE);
});

it('marks a measure with another note', () => {
  const current = writeMeasure(version, 2, 'C5/4 D5 E5 G5');

  expect(compareWith(current)).toEqual({
    ...NO_DIFFERENCE,
    changedMeasureIds: new Set([version.measures[2].id]),
  });
});

it('marks a measure that gained a repeat sign', () => {
  const [first, ...others] = version.measures;

  const difference = compareWith({ ...version, measures: [{ ...first, repeatCount: 2 }, ...others] });

  expect(difference.changedMeasureIds).toEqual(new Set([first.id]));
});

it('marks a removed measure and none after it', () => {
  const current = { ...version, measures: version.measures.slice(1) };

  expect(compareWith(current)).toEqual({
    ...NO_DIFFERENCE,
    changedMeasureIds: new Set([version.measures[0].id]),
  });
});

it('counts an inserted measure without marking any', () => {
  const current = { ...version, measures: [{ ...version.measures[0], id: 'inserted' }, ...version.measures] };

  expect(compareWith(current)).toEqual({ ...NO_DIFFERENCE, addedMeasureCount: 1 });
});

it('reports an added part as a change of the header alone', () => {
  const oboe = buildScore([{ instrument: 'oboe', staves: ['C5/1'] }]);
  const measures = version.measures.map((measure) => ({
    ...measure,
    parts: { ...measure.parts, ...oboe.measures[0].parts },
  }));

  const difference = compareWith({ ...version, parts: [...version.parts, ...oboe.parts], measures });

  expect(difference).toEqual({ ...NO_DIFFERENCE, isHeaderChanged: true });
});
