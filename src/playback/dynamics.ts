// Loudness is a MIDI velocity, 1..127. Times are in whole notes from the start of the written score.
import { createStep, type Curve, getValueAt, interpolateRamp, type Ramp } from './curve';
import { findIndexAtOrBefore } from './sortedSearch';

export interface DynamicMark {
  readonly time: number;
  readonly value: string;
}

export interface Hairpin {
  readonly start: number;
  readonly end: number;
  readonly isCrescendo: boolean;
}

export interface DynamicCurve {
  readonly levels: Curve;
  /** The velocity of the notes that start on a mark such as sf or fp. */
  readonly attackVelocities: ReadonlyMap<number, number>;
}

export const MAX_VELOCITY = 127;

const DEFAULT_VELOCITY = 80;
const MIN_VELOCITY = 24;
const LEVEL_VELOCITIES = new Map([
  ['ppp', 32],
  ['pp', 43],
  ['p', 55],
  ['mp', 67],
  ['mf', DEFAULT_VELOCITY],
  ['pf', 88],
  ['f', 96],
  ['ff', 112],
  ['fff', MAX_VELOCITY],
]);
const SFORZANDO_VELOCITY_GAIN = 28;
/** How far a hairpin goes when no dynamic follows it. */
const HAIRPIN_VELOCITY_STEP = 20;
/** A dynamic up to a quarter note after a hairpin is its target. */
const HAIRPIN_TARGET_DISTANCE = 1 / 4;
/** sf, sfz, sffz, fz, rf and rfz; then fp, sfp and sfzpp, whose group is the level after the attack. */
const ATTACK_PATTERN = /^(?:[sr]f+z?|f+z|[sr]?f+z?(p+))$/;

function parseLevel(value: string): number | undefined {
  if (/^p{4,}$/.test(value)) return MIN_VELOCITY;
  if (/^f{4,}$/.test(value)) return MAX_VELOCITY;
  return LEVEL_VELOCITIES.get(ATTACK_PATTERN.exec(value)?.[1] ?? value);
}

export function clampVelocity(velocity: number): number {
  return Math.min(MAX_VELOCITY, Math.max(MIN_VELOCITY, velocity));
}

function createHairpinRamp(hairpin: Hairpin, levels: Curve, index: number): Ramp {
  const velocity = interpolateRamp(levels[index], hairpin.start);
  const direction = hairpin.isCrescendo ? 1 : -1;
  const next = levels[index + 1];
  const isTarget =
    next && next.time <= hairpin.end + HAIRPIN_TARGET_DISTANCE && (next.value - velocity) * direction > 0;
  return {
    time: hairpin.start,
    value: velocity,
    endTime: Math.min(hairpin.end, next?.time ?? Infinity),
    endValue: isTarget ? next.value : clampVelocity(velocity + direction * HAIRPIN_VELOCITY_STEP),
  };
}

/** `marks` and `hairpins` are ascending by time. */
export function createDynamicCurve(
  marks: readonly DynamicMark[],
  hairpins: readonly Hairpin[],
): DynamicCurve {
  const levels = [createStep(0, DEFAULT_VELOCITY)];
  for (const { time, value } of marks) {
    const velocity = parseLevel(value);
    if (velocity !== undefined) levels.push(createStep(time, velocity));
  }
  for (const hairpin of hairpins) {
    const index = findIndexAtOrBefore(levels, 'time', hairpin.start);
    levels.splice(index + 1, 0, createHairpinRamp(hairpin, levels, index));
  }
  const attackVelocities = new Map<number, number>();
  for (const { time, value } of marks) {
    if (!ATTACK_PATTERN.test(value)) continue;
    const level = getValueAt(levels, time);
    attackVelocities.set(time, clampVelocity(Math.max(level, DEFAULT_VELOCITY) + SFORZANDO_VELOCITY_GAIN));
  }
  return { levels, attackVelocities };
}

export function getAttackVelocity({ levels, attackVelocities }: DynamicCurve, time: number): number {
  return attackVelocities.get(time) ?? getValueAt(levels, time);
}

/** Returns the level that a note held from `start` reaches at `end`. Hairpins change it; a new dynamic does not. */
export function getReleaseVelocity({ levels }: DynamicCurve, start: number, end: number): number {
  const firstIndex = findIndexAtOrBefore(levels, 'time', start);
  let ramp = levels[firstIndex];
  for (let index = firstIndex + 1; levels[index]?.time < end; index++) {
    if (levels[index].endTime > levels[index].time) ramp = levels[index];
  }
  return interpolateRamp(ramp, end);
}
