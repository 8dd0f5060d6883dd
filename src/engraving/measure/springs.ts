import { SPACING } from '../style';
import type { Springs } from './types';

const SPACING_EXPONENT = Math.log2(SPACING.doublingRatio);

/** Returns the ideal space after a note of `length` whole notes. */
export function getDurationSpace(length: number): number {
  return SPACING.quarterNote * (length * 4) ** SPACING_EXPONENT;
}

/** Returns the total width of `springs` when their ideal widths are multiplied by `stretch`. */
export function getStretchedWidth({ idealWidths, minimumWidths }: Springs, stretch: number): number {
  let width = 0;
  for (let index = 0; index < idealWidths.length; index++) {
    width += Math.max(minimumWidths[index], idealWidths[index] * stretch);
  }
  return width;
}

/** Returns the stretch at which `springs` are `width` wide, or 0 if their minimum is wider. */
export function solveStretch({ idealWidths, minimumWidths }: Springs, width: number): number {
  // Each round fixes the springs that are at their minimum, which can only lower the stretch.
  let stretch = Infinity;
  for (;;) {
    let fixedWidth = 0;
    let flexibleWidth = 0;
    for (let index = 0; index < idealWidths.length; index++) {
      if (idealWidths[index] * stretch > minimumWidths[index]) flexibleWidth += idealWidths[index];
      else fixedWidth += minimumWidths[index];
    }
    if (flexibleWidth === 0) return 0;
    const nextStretch = (width - fixedWidth) / flexibleWidth;
    if (nextStretch >= stretch) return stretch;
    stretch = nextStretch;
  }
}
