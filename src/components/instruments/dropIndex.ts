/** Returns the index of a dragged item. It passes a neighbour once it covers half of that neighbour. */
export function getDropIndex(
  heights: readonly number[],
  gap: number,
  dragIndex: number,
  translationY: number,
): number {
  const step = translationY < 0 ? -1 : 1;
  let remainingDistance = Math.abs(translationY);
  let dropIndex = dragIndex;
  while (dropIndex + step >= 0 && dropIndex + step < heights.length) {
    const neighborHeight = heights[dropIndex + step];
    if (remainingDistance <= gap + neighborHeight / 2) break;
    remainingDistance -= gap + neighborHeight;
    dropIndex += step;
  }
  return dropIndex;
}
