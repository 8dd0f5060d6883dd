import type { Placement } from '@/src/score/types';

/** A side of the staff or a stem direction, as the sign of a step in y. */
export type Side = -1 | 1;

export const UP = -1;
export const DOWN = 1;

export function getOppositeSide(side: Side): Side {
  return side === UP ? DOWN : UP;
}

export function getUsualVoiceSide(voiceNumber: number): Side {
  return voiceNumber % 2 === 1 ? UP : DOWN;
}

export function getPlacementSide(placement: Placement): Side {
  return placement === 'above' ? UP : DOWN;
}

/** Returns whichever y lies further towards `side`. */
export function getOutermostY(side: Side, firstY: number, secondY: number): number {
  return side * firstY > side * secondY ? firstY : secondY;
}
