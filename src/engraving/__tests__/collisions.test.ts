import fc from 'fast-check';

import type { Score } from '@/src/score/types';
import { arbitraryScore } from '@/testing/arbitraryScore';
import { describeShape, findCollisions, findShapesOutside } from '@/testing/engraving/collisions';
import {
  engraveAllPages,
  engraveOneSystem,
  engraveSystems,
  listShapes,
  PHONE_WIDTH_SPACES,
} from '@/testing/engraving/engrave';
import { ENGRAVING_FIXTURES } from '@/testing/engraving/fixtures';

import { drawShapes } from '../drawing';

function engraveEverywhere(score: Score) {
  return [
    ...engraveSystems(score, PHONE_WIDTH_SPACES),
    ...engraveAllPages(score),
    ...engraveAllPages(score, { content: { kind: 'allParts' }, pageSize: 'letter' }),
  ];
}

describe('the geometric checks', () => {
  it.each(['notehead', 'accidental', 'lyric', 'direction'] as const)(
    'detect a planted overlap of a %s',
    (kind) => {
      const system = engraveOneSystem(ENGRAVING_FIXTURES.song);
      const [original] = [...listShapes(system, kind), ...listShapes(engraveOneSystem('C#5/1'), kind)];

      expect(findCollisions([original, { ...original, x: original.x + 0.4 }])).toHaveLength(1);
    },
  );

  it.each([-5, NaN])('detect a shape planted at x = %d', (x) => {
    const system = engraveOneSystem('C5/1');

    expect(findShapesOutside({ ...system, shapes: [{ ...system.shapes[0], x }] })).toHaveLength(1);
  });
});

it.each(Object.entries(ENGRAVING_FIXTURES))('engraves the %s fixture without collisions', (_, score) => {
  const collisions = engraveEverywhere(score).flatMap(({ shapes }) => findCollisions(shapes));

  expect(collisions.map((pair) => pair.map(describeShape))).toEqual([]);
});

it('keeps every shape of any score inside its system or page', () => {
  fc.assert(
    fc.property(arbitraryScore, (score) => {
      expect(engraveEverywhere(score).flatMap(findShapesOutside).map(describeShape)).toEqual([]);
    }),
    { numRuns: 25 },
  );
});

it('writes only commands and numbers into the path data of any score', () => {
  fc.assert(
    fc.property(arbitraryScore, (score) => {
      expect(drawShapes(engraveAllPages(score)[0].shapes).inkPath).not.toMatch(/[^Mmlhvcz\d .-]|--/);
    }),
    { numRuns: 25 },
  );
});
