import { clamp } from '@/src/engraving/numbers';

import type { PlacedSystem, Rect } from './scoreFrame';

/** Room for ledger lines and lyrics around a staff of a system that is taller than the viewport. */
const STAFF_CLEARANCE = 44;
const HORIZONTAL_CLEARANCE = 48;

/** Returns the offset nearest to `offset` that shows `start` to `end`, or that centres them if they do not fit. */
function getNearestOffset(offset: number, viewportLength: number, start: number, end: number): number {
  return end - start > viewportLength
    ? (start + end - viewportLength) / 2
    : clamp(offset, end - viewportLength, start);
}

/** Returns the vertical offset that shows `rect`, and its whole system if that fits. */
export function getRevealY(
  scrollY: number,
  viewportHeight: number,
  placed: PlacedSystem,
  rect: Rect,
): number {
  if (placed.bottom - placed.top <= viewportHeight)
    return getNearestOffset(scrollY, viewportHeight, placed.top, placed.bottom);
  const start = Math.max(placed.top, rect.y - STAFF_CLEARANCE);
  const end = Math.min(placed.bottom, rect.y + rect.height + STAFF_CLEARANCE);
  return getNearestOffset(scrollY, viewportHeight, start, end);
}

/** Returns the horizontal offset that shows `rect` with the music that follows it. */
export function getRevealX(scrollX: number, viewportWidth: number, rect: Rect): number {
  const isVisible = rect.x >= scrollX && rect.x + rect.width <= scrollX + viewportWidth;
  return isVisible ? scrollX : Math.max(0, rect.x - HORIZONTAL_CLEARANCE);
}
