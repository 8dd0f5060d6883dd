import { MAX_FRET } from './limits';
import { getMidiKey } from './pitch';
import type { Fretboard, Note } from './types';

export const GUITAR_TUNINGS = {
  standard: { name: 'Standard', tuning: [64, 59, 55, 50, 45, 40] },
  dropD: { name: 'Drop D', tuning: [64, 59, 55, 50, 45, 38] },
  dadgad: { name: 'DADGAD', tuning: [62, 57, 55, 50, 45, 38] },
  openG: { name: 'Open G', tuning: [62, 59, 55, 50, 43, 38] },
  openD: { name: 'Open D', tuning: [62, 57, 54, 50, 45, 38] },
  halfStepDown: { name: 'Half step down', tuning: [63, 58, 54, 49, 44, 39] },
} as const;

export const STANDARD_FRETBOARD: Fretboard = { tuning: GUITAR_TUNINGS.standard.tuning, capo: 0 };

export interface FretPosition {
  readonly string: number;
  readonly fret: number;
}

/** Returns the MIDI key that `position` sounds. */
export function getFrettedKey(fretboard: Fretboard, position: FretPosition): number {
  return fretboard.tuning[position.string - 1] + fretboard.capo + position.fret;
}

/** Returns the positions that sound `midiKey`, lowest fret first. Empty when it is out of range. */
export function getFretPositions(fretboard: Fretboard, midiKey: number): FretPosition[] {
  return fretboard.tuning
    .map((openKey, index) => ({ string: index + 1, fret: midiKey - openKey - fretboard.capo }))
    .filter(({ fret }) => fret >= 0 && fret + fretboard.capo <= MAX_FRET)
    .sort((left, right) => left.fret - right.fret);
}

interface Assignment {
  readonly positions: readonly (FretPosition | undefined)[];
  readonly cost: number;
}

/** Exceeds any sum of frets, so that an assignment with more playable notes always wins. */
const UNPLAYABLE_COST = 1000;

/**
 * Returns a position for each of the simultaneous `notes`: its own string and fret if it has them,
 * otherwise the lowest frets on distinct strings. A note that no free string plays gets `undefined`.
 */
export function assignFretPositions(
  fretboard: Fretboard,
  notes: readonly Note[],
): readonly (FretPosition | undefined)[] {
  const chosenStringMask = notes.reduce((mask, note) => (note.string ? mask | (1 << note.string) : mask), 0);
  // The cheapest assignment of the notes so far, for each set of occupied strings.
  let assignments = new Map<number, Assignment>([[chosenStringMask, { positions: [], cost: 0 }]]);
  for (const note of notes) {
    const extended = new Map<number, Assignment>();
    const offer = (mask: number, previous: Assignment, position: FretPosition | undefined) => {
      const cost = previous.cost + (position?.fret ?? UNPLAYABLE_COST);
      if (cost < (extended.get(mask)?.cost ?? Infinity))
        extended.set(mask, { positions: [...previous.positions, position], cost });
    };
    const candidates = getFretPositions(fretboard, getMidiKey(note.pitch));
    assignments.forEach((assignment, mask) => {
      if (note.string !== undefined && note.fret !== undefined) {
        offer(mask, assignment, { string: note.string, fret: note.fret });
        return;
      }
      for (const position of candidates) {
        if ((mask & (1 << position.string)) === 0) offer(mask | (1 << position.string), assignment, position);
      }
      offer(mask, assignment, undefined);
    });
    assignments = extended;
  }
  return [...assignments.values()].reduce((best, other) => (other.cost < best.cost ? other : best)).positions;
}
