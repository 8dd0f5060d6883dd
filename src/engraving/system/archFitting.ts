import { getArchElevation, type ArchSample } from '../figures/curve';
import { clamp } from '../numbers';
import type { Side } from '../side';
import { CURVE } from '../style';
import type { Point } from '../types';
import { getArchWidth, type Arch } from './curves';
import type { StaffCanvas } from './staffCanvas';

/** Content this near to an end belongs to the end's own chord. */
const END_ZONE_SPACES = 1.05;
/** Obstacles where the arch is lower than this share of its height move the ends, not the middle. */
const MIN_ARCHING_ELEVATION = 0.55;
const MAX_HEIGHT_RATIO = 0.33;

/** `level` is a y that grows towards the side of the slur. */
interface Obstacle extends ArchSample {
  readonly level: number;
}

/** Returns what an arch from `startX` must clear: the skyline between its end zones, and `accidentalEdge`. */
export function listObstacles(
  canvas: StaffCanvas,
  startX: number,
  width: number,
  side: Side,
  samples: readonly ArchSample[],
  accidentalEdge: Point | undefined,
): Obstacle[] {
  const obstacles: Obstacle[] = [];
  const reach = width / samples.length / 2;
  for (const { progress, elevation } of samples) {
    const x = progress * width;
    if (x < END_ZONE_SPACES + reach || x > width - END_ZONE_SPACES - reach) continue;
    const level =
      side * canvas.getContentEdge(side, startX + x - reach, startX + x + reach) + CURVE.clearance;
    obstacles.push({ progress, elevation, level });
  }
  if (accidentalEdge && accidentalEdge.x > startX) {
    const progress = (accidentalEdge.x - startX) / width;
    const level = side * accidentalEdge.y + CURVE.middleThickness;
    obstacles.push({ progress, elevation: getArchElevation(progress), level });
  }
  return obstacles;
}

/** Raises the arch, and then its ends, until it clears `obstacles`. */
export function fitArch(
  start: Point,
  end: Point,
  side: Side,
  obstacles: readonly Obstacle[],
  maximumSlope: number,
): Arch {
  const width = getArchWidth(start, end);
  const maximumRise = width * maximumSlope + CURVE.freeRise;

  let startLevel = Math.max(side * start.y, side * end.y - maximumRise);
  let endLevel = Math.max(side * end.y, side * start.y - maximumRise);
  let height = clamp(width * CURVE.heightRatio, CURVE.minimumSlurHeight, CURVE.maximumSlurHeight);
  const maximumHeight = clamp(width * MAX_HEIGHT_RATIO, height, CURVE.maximumArchHeight);
  for (const { progress, elevation, level } of obstacles) {
    const clearingHeight = (level - startLevel - (endLevel - startLevel) * progress) / elevation;
    if (elevation >= MIN_ARCHING_ELEVATION) height = clamp(clearingHeight, height, maximumHeight);
  }
  for (const { progress, elevation, level } of obstacles) {
    const deficit = level - startLevel - (endLevel - startLevel) * progress - height * elevation;
    if (deficit <= 0) continue;
    const weight = deficit / (progress ** 2 + (1 - progress) ** 2);
    startLevel += weight * (1 - progress);
    endLevel += weight * progress;
  }
  return { start: { x: start.x, y: side * startLevel }, end: { x: end.x, y: side * endLevel }, side, height };
}
