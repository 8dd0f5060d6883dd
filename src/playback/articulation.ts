import type { Articulation, Chord } from '@/src/score/types';

/** The part of its written length that an articulated note sounds. */
const LENGTH_RATIOS: Partial<Record<Articulation, number>> = {
  staccatissimo: 0.3,
  staccato: 0.5,
  marcato: 0.75,
  portato: 0.75,
  caesura: 0.7,
  breathMark: 0.8,
  tenuto: 1,
};
const VELOCITY_GAINS: Partial<Record<Articulation, number>> = { accent: 16, marcato: 24 };
const DETACHED_GAP_RATIO = 0.12;
const MAX_DETACHED_GAP_SECONDS = 0.06;

/** Returns the silence at the end of a `chord` that is written to last `seconds`. */
export function getGapSeconds({ articulations = [] }: Chord, seconds: number, isSlurred: boolean): number {
  const ratios = articulations.flatMap((articulation) => LENGTH_RATIOS[articulation] ?? []);
  if (ratios.length > 0) return seconds * (1 - ratios.reduce((sum, ratio) => sum + ratio) / ratios.length);
  return isSlurred ? 0 : Math.min(MAX_DETACHED_GAP_SECONDS, seconds * DETACHED_GAP_RATIO);
}

export function getVelocityGain({ articulations = [] }: Chord): number {
  return articulations.reduce((gain, articulation) => Math.max(gain, VELOCITY_GAINS[articulation] ?? 0), 0);
}
