/** Times closer than this, in whole notes, differ only by floating-point error. */
export const TIME_EPSILON = 1e-7;

export function clamp(value: number, minimum: number, maximum: number): number {
  return value < minimum ? minimum : value > maximum ? maximum : value;
}

/** "", ".01", … ".1", … ".99". Joining integers is several times faster than printing a float. */
const DECIMAL_SUFFIXES = Array.from({ length: 100 }, (_, hundredths) => String(hundredths / 100).slice(1));

/** Formats `value` for path data, rounded to two decimals. */
export function formatCoordinate(value: number): string {
  const hundredths = Math.round(value < 0 ? value * -100 : value * 100);
  const remainder = hundredths % 100;
  const magnitude = (hundredths - remainder) / 100 + DECIMAL_SUFFIXES[remainder];
  return value < 0 ? '-' + magnitude : magnitude;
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
