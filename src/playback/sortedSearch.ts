/** Returns the index of the last of the ascending `items` whose `field` is at most `value`, or 0 if none is. */
export function findIndexAtOrBefore<Field extends string>(
  items: readonly Readonly<Record<Field, number>>[],
  field: Field,
  value: number,
): number {
  let low = 0;
  let high = items.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (items[middle][field] <= value) low = middle;
    else high = middle - 1;
  }
  return low;
}
