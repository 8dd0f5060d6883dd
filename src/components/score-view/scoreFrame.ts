/** Places the systems near the scroll position. Lengths are in points, from the top left of the content. */
import type { ScreenLayout } from '@/src/engraving/screenLayout';
import type { EngravedSystem, Point } from '@/src/engraving/types';

export const SIDE_MARGIN = 10;
const VERTICAL_MARGIN = 4;
/** Content this far outside the viewport is mounted, so that a scroll does not outrun it. */
export const OVERSCAN = 500;
/** A correction stops a fling, so it waits for the start of the score unless the error grows past this. */
const MAX_DRIFT = 2000;

export interface Size {
  readonly width: number;
  readonly height: number;
}

export interface Rect extends Point, Size {}

export interface PlacedSystem {
  readonly key: string;
  readonly index: number;
  readonly system: EngravedSystem;
  readonly top: number;
  readonly bottom: number;
}

/**
 * Pins the system at the scroll position. The others are placed from it, so the music in view stays
 * still when an estimated height above it turns out to be wrong.
 */
export interface ScrollAnchor {
  readonly measureIndex: number;
  /** The top of the system that holds `measureIndex`. */
  readonly top: number;
  readonly scrollY: number;
}

export const START_ANCHOR: ScrollAnchor = { measureIndex: 0, top: VERTICAL_MARGIN, scrollY: 0 };

export interface ScaledLayout {
  readonly layout: ScreenLayout;
  /** Points for each staff space. */
  readonly staffSpace: number;
}

/** `width` and `height` are those of the whole content, with estimates for what is not placed. */
export interface ScoreFrame extends ScaledLayout, Size {
  /** Top first, and never empty. */
  readonly systems: readonly PlacedSystem[];
  readonly mountedTop: number;
  readonly mountedBottom: number;
}

function estimateHeight(
  { layout, staffSpace }: ScaledLayout,
  startIndex: number,
  endIndex = startIndex + 1,
): number {
  let height = 0;
  for (let index = startIndex; index < endIndex; index++)
    height += Math.round(layout.getSystemHeight(index) * staffSpace);
  return height;
}

function placeSystem(
  { layout, staffSpace }: ScaledLayout,
  index: number,
  edge: 'top' | 'bottom',
  y: number,
): PlacedSystem {
  const system = layout.getSystem(index);
  const height = Math.round(system.height * staffSpace);
  const top = edge === 'top' ? y : y - height;
  return { key: layout.systems[index].key, index, system, top, bottom: top + height };
}

/** Engraves and places the systems within `OVERSCAN` of the viewport, and no others. */
export function createFrame(scaled: ScaledLayout, anchor: ScrollAnchor, viewport: Size): ScoreFrame {
  const systemCount = scaled.layout.systems.length;
  const mountedTop = anchor.scrollY - OVERSCAN;
  const mountedBottom = anchor.scrollY + viewport.height + OVERSCAN;
  let first = placeSystem(scaled, scaled.layout.findSystemIndex(anchor.measureIndex), 'top', anchor.top);
  let last = first;
  const systems = [first];
  while (first.index > 0 && first.top > mountedTop) {
    first = placeSystem(scaled, first.index - 1, 'bottom', first.top);
    systems.unshift(first);
  }
  while (last.index < systemCount - 1 && last.bottom < mountedBottom) {
    last = placeSystem(scaled, last.index + 1, 'top', last.bottom);
    systems.push(last);
  }
  const overfullWidths = systems
    .filter(({ system }) => system.isOverfull)
    .map(({ system }) => Math.ceil(system.width * scaled.staffSpace) + 2 * SIDE_MARGIN);
  const width = Math.max(viewport.width, ...overfullWidths);
  const height = last.bottom + estimateHeight(scaled, last.index + 1, systemCount) + VERTICAL_MARGIN;
  return { ...scaled, systems, mountedTop, mountedBottom, width, height };
}

/** Returns the anchor that continues `frame` at `scrollY`. */
export function createAnchor(frame: ScoreFrame, scrollY: number): ScrollAnchor {
  const { systems } = frame.layout;
  let { index, top } = frame.systems[0];
  while (index > 0 && top > scrollY + OVERSCAN) top -= estimateHeight(frame, --index);
  while (index < systems.length - 1 && top + estimateHeight(frame, index) <= scrollY)
    top += estimateHeight(frame, index++);
  return { measureIndex: systems[index].firstMeasureIndex, top, scrollY };
}

/** Returns how far the systems and the scroll position must both move for the score to start at the top. */
export function getTopCorrection(frame: ScoreFrame): number {
  const [{ index, top }] = frame.systems;
  const correction = VERTICAL_MARGIN + estimateHeight(frame, 0, index) - top;
  return index === 0 || top < VERTICAL_MARGIN || Math.abs(correction) > MAX_DRIFT ? correction : 0;
}

export function findPlacedSystem(frame: ScoreFrame, measureIndex: number): PlacedSystem | undefined {
  return frame.systems.find(
    ({ system }) => measureIndex >= system.firstMeasureIndex && measureIndex <= system.lastMeasureIndex,
  );
}

/** Places the system of a measure that is outside `frame`, for a jump to it. */
export function placeDistantSystem(frame: ScoreFrame, measureIndex: number): PlacedSystem {
  const index = frame.layout.findSystemIndex(measureIndex);
  return placeSystem(frame, index, 'top', VERTICAL_MARGIN + estimateHeight(frame, 0, index));
}

/** Returns the placed system nearest to `point`, and the point in that system's staff spaces. */
export function locatePoint(frame: ScoreFrame, { x, y }: Point): { system: EngravedSystem; point: Point } {
  const { system, top } =
    frame.systems.find(({ bottom }) => y < bottom) ?? frame.systems[frame.systems.length - 1];
  return { system, point: { x: (x - SIDE_MARGIN) / frame.staffSpace, y: (y - top) / frame.staffSpace } };
}
