import type { Score } from '@/src/score/types';

import { drawShapes, findShapesIn } from './drawing';
import { clamp, formatCoordinate } from './numbers';
import { createScreenEngraver } from './screenLayout';

const SYSTEM_WIDTH_SPACES = 34;
const MIN_SIDE_SPACES = 17;
const MAX_SIDE_SPACES = 26;
const PADDING_SPACES = 1.5;
const STAFF_MARGIN_SPACES = 3;
/** More than fit into `SYSTEM_WIDTH_SPACES`. */
const OPENING_MEASURE_COUNT = 6;

export interface Thumbnail {
  /** A square, in the syntax of the SVG attribute. */
  readonly viewBox: string;
  readonly path: string;
}

/** Returns the opening of the first part, without tempo and rehearsal marks, which the edge would cut. */
export function createThumbnail(score: Score): Thumbnail {
  const measures = score.measures
    .slice(0, OPENING_MEASURE_COUNT)
    .map(({ directions, ...measure }) => measure);
  const view = { partId: score.parts[0].id, isConcertPitch: false };
  const { staves, shapes } = createScreenEngraver(view, SYSTEM_WIDTH_SPACES)
    .layOut({ ...score, measures })
    .getSystem(0);
  const stavesHeight = staves[staves.length - 1].bottom - staves[0].top;
  const side = clamp(stavesHeight + 2 * STAFF_MARGIN_SPACES, MIN_SIDE_SPACES, MAX_SIDE_SPACES);
  const left = -PADDING_SPACES;
  const top = staves[0].top - Math.max(STAFF_MARGIN_SPACES, (side - stavesHeight) / 2);
  const { inkPath, warningPath } = drawShapes(
    findShapesIn(shapes, { left, top, right: left + side, bottom: top + side }),
  );
  return { viewBox: [left, top, side, side].map(formatCoordinate).join(' '), path: inkPath + warningPath };
}
