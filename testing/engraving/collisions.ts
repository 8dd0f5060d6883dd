import { getShapeBounds } from '@/src/engraving/drawing';
import type { Bounds, Shape, ShapeKind } from '@/src/engraving/types';

const CHECKED_KINDS: readonly ShapeKind[] = [
  'notehead',
  'rest',
  'fret',
  'accidental',
  'lyric',
  'direction',
  'line',
  'signature',
];
/** Boxes overlap by this much where their rounded glyphs only touch, as the heads of a second do. */
const TOLERANCE_SPACES = 0.15;
const SAME_POSITION_SPACES = 0.001;

type Collision = readonly [first: Shape, second: Shape];

function areOverlapping(first: Bounds, second: Bounds): boolean {
  const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
  const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
  return width > TOLERANCE_SPACES && height > TOLERANCE_SPACES;
}

/** Two voices in unison draw one notehead twice at the same position. */
function isSharedGlyph(first: Shape, second: Shape): boolean {
  const isSamePosition = Math.hypot(first.x - second.x, first.y - second.y) < SAME_POSITION_SPACES;
  return (
    first.kind === 'notehead' &&
    first.figure === second.figure &&
    isSamePosition &&
    first.event?.voiceNumber !== second.event?.voiceNumber
  );
}

/** Returns the pairs of noteheads, rests, accidentals, signatures, lyrics and directions whose bounds overlap. */
export function findCollisions(shapes: readonly Shape[]): Collision[] {
  const boxes = shapes
    .filter((shape) => CHECKED_KINDS.includes(shape.kind))
    .map((shape) => ({ shape, bounds: getShapeBounds(shape) }))
    .sort((first, second) => first.bounds.left - second.bounds.left);
  const collisions: Collision[] = [];
  boxes.forEach(({ shape, bounds }, index) => {
    for (let next = index + 1; next < boxes.length && boxes[next].bounds.left < bounds.right; next++) {
      const other = boxes[next];
      if (areOverlapping(bounds, other.bounds) && !isSharedGlyph(shape, other.shape))
        collisions.push([shape, other.shape]);
    }
  });
  return collisions;
}

/** Returns the shapes that reach outside `width` by `height`, or whose bounds are not numbers. */
export function findShapesOutside({
  shapes,
  width,
  height,
}: {
  shapes: readonly Shape[];
  width: number;
  height: number;
}): Shape[] {
  return shapes.filter((shape) => {
    const { left, top, right, bottom } = getShapeBounds(shape);
    return !(
      left >= -TOLERANCE_SPACES &&
      top >= -TOLERANCE_SPACES &&
      right <= width + TOLERANCE_SPACES &&
      bottom <= height + TOLERANCE_SPACES
    );
  });
}

export function describeShape({ kind, event, mark }: Shape): string {
  const address = event ?? mark?.address;
  return address ? `${kind} (measureIndex ${address.measureIndex}, staffIndex ${address.staffIndex})` : kind;
}
