// A value that changes along the written score. Times are in whole notes from its start.
import { findIndexAtOrBefore } from './sortedSearch';

/** From `time` the value moves linearly to `endValue` at `endTime`, and stays there. */
export interface Ramp {
  readonly time: number;
  readonly value: number;
  readonly endTime: number;
  readonly endValue: number;
}

/** Ascending by time, and not empty. Each ramp replaces the one before it. */
export type Curve = readonly Ramp[];

export function createStep(time: number, value: number): Ramp {
  return { time, value, endTime: time, endValue: value };
}

export function interpolateRamp(ramp: Ramp, time: number): number {
  if (time >= ramp.endTime) return ramp.endValue;
  const progress = (time - ramp.time) / (ramp.endTime - ramp.time);
  return ramp.value + (ramp.endValue - ramp.value) * progress;
}

export function getValueAt(curve: Curve, time: number): number {
  return interpolateRamp(curve[findIndexAtOrBefore(curve, 'time', time)], time);
}
