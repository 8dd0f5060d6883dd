/** Times closer than this, in whole notes, differ only by floating-point error. */
export const TIME_EPSILON = 1e-7;

export function clamp(value: number, minimum: number, maximum: number): number {
  return value < minimum ? minimum : value > maximum ? maximum : value;
}

/** The texts of hundredths up to the size of a page. Printing a float costs several times a lookup. */
const coordinateTexts = new Array<string | undefined>(40_000).fill(undefined);

/** Formats `value` for path data, rounded to two decimals. */
export function formatCoordinate(value: number): string {
  if (value < 0) return '-' + formatCoordinate(-value);
  const hundredths = (value * 100 + 0.5) | 0;
  // NaN also takes this path, so that a fault shows in the output.
  if (!(value * 100 < coordinateTexts.length - 1)) return value.toFixed(2);
  return (coordinateTexts[hundredths] ??= String(hundredths / 100));
}

/** Returns the index of the last element of ascending `values` that is at most `value`, or 0. */
export function findFloorIndex(values: readonly number[], value: number): number {
  let low = 0;
  let high = values.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (values[middle] <= value) low = middle;
    else high = middle - 1;
  }
  return low;
}
