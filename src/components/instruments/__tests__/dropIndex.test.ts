import { getDropIndex } from '../dropIndex';

const HEIGHTS = [100, 100, 260, 100];
const GAP = 10;

it.each([
  [60, 1],
  [140, 1],
  [141, 2],
  [331, 3],
  [5000, 3],
  [-60, 1],
  [-61, 0],
  [-5000, 0],
])('drops the second item, dragged by %i points, at index %i', (translationY, expectedIndex) => {
  expect(getDropIndex(HEIGHTS, GAP, 1, translationY)).toBe(expectedIndex);
});
