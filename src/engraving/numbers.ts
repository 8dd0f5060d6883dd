/** Times closer than this, in whole notes, differ only by floating-point error. */
export const TIME_EPSILON = 1e-7;

/** Lengths closer than this, in staff spaces, differ only by rounding. */
export const LENGTH_EPSILON = 0.01;

export function clamp(value: number, minimum: number, maximum: number): number {
  return value < minimum ? minimum : value > maximum ? maximum : value;
}

/** Covers a page of the smallest usual staves. */
const CACHED_HUNDREDTHS_COUNT = 30_000;

/**
 * Returns a function that formats a coordinate after `prefix`, rounded to two decimals. It keeps its
 * texts, since printing a float costs several times a lookup.
 */
export function createCoordinateFormatter(prefix: string): (value: number) => string {
  const texts = new Array<string | undefined>(CACHED_HUNDREDTHS_COUNT).fill(undefined);
  return (value) => {
    const hundredths = Math.round(value * 100);
    // NaN is not cached either, so that a fault shows in the output.
    if (!(hundredths >= 0 && hundredths < CACHED_HUNDREDTHS_COUNT)) return prefix + hundredths / 100;
    return (texts[hundredths] ??= prefix + hundredths / 100);
  };
}

const formatMagnitude = createCoordinateFormatter('');

/** Formats `value` for path data. Opposite values round alike, so that a relative outline closes. */
export function formatCoordinate(value: number): string {
  return value < 0 ? '-' + formatMagnitude(-value) : formatMagnitude(value);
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
