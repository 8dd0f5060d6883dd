import { clamp, formatCoordinate } from '../numbers';
import { CURVE } from '../style';
import type { Figure, Point } from '../types';

/** A cubic curve reaches this share of the height of its control points. */
const APEX_RATIO = 0.75;
const MAX_SHOULDER_SPACES = 5;
const SAMPLE_DISTANCE_SPACES = 0.7;
const MIN_SAMPLE_COUNT = 4;

/** A point of an arch: how far along it is and how high, both 0..1. */
export interface ArchSample {
  readonly progress: number;
  readonly elevation: number;
}

/** Returns the share of `width` between an end and its control point. Long curves are flatter. */
function getShoulderRatio(width: number): number {
  return clamp(MAX_SHOULDER_SPACES / width, 0.14, 0.27);
}

/** Returns the share of its height that an arch has at the curve parameter `t`, which is near its progress. */
export function getArchElevation(t: number): number {
  return 4 * t * (1 - t);
}

export function sampleArch(width: number): ArchSample[] {
  const shoulder = getShoulderRatio(width);
  const count = Math.max(MIN_SAMPLE_COUNT, Math.ceil(width / SAMPLE_DISTANCE_SPACES));
  const samples: ArchSample[] = [];
  for (let index = 0; index <= count; index++) {
    const t = index / count;
    const u = 1 - t;
    const progress = 3 * u * t * (u * shoulder + t * (1 - shoulder)) + t * t * t;
    samples.push({ progress, elevation: getArchElevation(t) });
  }
  return samples;
}

function formatPoint(x: number, y: number): string {
  return formatCoordinate(x) + ' ' + formatCoordinate(y);
}

/** Returns a slur or tie from the origin to (`width`, `deltaY`). A negative `height` arches upwards. */
export function createCurve(
  width: number,
  deltaY: number,
  height: number,
  samples = sampleArch(width),
): Figure {
  const shoulder = getShoulderRatio(width);
  const nearX = width * shoulder;
  const farX = width - nearX;
  const nearY = deltaY * shoulder;
  const farY = deltaY - nearY;
  const swelling = (CURVE.middleThickness - CURVE.endThickness) / 2;
  const lower = (height + swelling) / APEX_RATIO;
  const upper = (height - swelling) / APEX_RATIO;
  const outline =
    `c${formatPoint(nearX, nearY + lower)} ${formatPoint(farX, farY + lower)} ${formatPoint(width, deltaY)}` +
    `v${formatCoordinate(-CURVE.endThickness)}` +
    `c${formatPoint(-nearX, upper - nearY)} ${formatPoint(-farX, upper - farY)} ${formatPoint(-width, -deltaY)}z`;
  let top = 0;
  let bottom = 0;
  const centerline = samples.map(({ progress, elevation }): Point => {
    const y = deltaY * progress + height * elevation;
    if (y < top) top = y;
    if (y > bottom) bottom = y;
    return { x: width * progress, y };
  });
  const margin = CURVE.middleThickness / 2;
  return {
    left: 0,
    top: top - margin,
    right: width,
    bottom: bottom + margin,
    outline,
    isGlyph: false,
    centerline,
  };
}
