import { compareFractions } from './fraction';
import { getDiatonicIndex, parsePitch, STEPS_PER_OCTAVE } from './pitch';
import type { Clef, Fraction, MeasureStaff, Pitch } from './types';

export const CLEFS = {
  treble: { sign: 'G', line: 2, octaveChange: 0 },
  trebleOctaveDown: { sign: 'G', line: 2, octaveChange: -1 },
  bass: { sign: 'F', line: 4, octaveChange: 0 },
  alto: { sign: 'C', line: 3, octaveChange: 0 },
  tenor: { sign: 'C', line: 4, octaveChange: 0 },
  percussion: { sign: 'percussion', line: 3, octaveChange: 0 },
} as const satisfies Record<string, Clef>;

const REFERENCE_DIATONIC_INDEXES: Record<Clef['sign'], number> = {
  G: getDiatonicIndex(parsePitch('G4')),
  F: getDiatonicIndex(parsePitch('F3')),
  C: getDiatonicIndex(parsePitch('C4')),
  percussion: getDiatonicIndex(parsePitch('B4')),
};

export function areClefsEqual(left: Clef, right: Clef): boolean {
  return left.sign === right.sign && left.line === right.line && left.octaveChange === right.octaveChange;
}

/** Returns the staff steps from the bottom line up to `writtenPitch`: 4 is the middle line. */
export function getStaffPosition(writtenPitch: Pitch, clef: Clef): number {
  const referenceIndex = REFERENCE_DIATONIC_INDEXES[clef.sign] + clef.octaveChange * STEPS_PER_OCTAVE;
  return getDiatonicIndex(writtenPitch) - referenceIndex + (clef.line - 1) * 2;
}

export function getClefAt(staff: MeasureStaff, offset: Fraction): Clef {
  let clef = staff.clef;
  for (const change of staff.clefChanges ?? []) {
    if (compareFractions(change.offset, offset) <= 0) clef = change.clef;
  }
  return clef;
}

/** Returns the clef in force at the end of the measure. */
export function getFinalClef(staff: MeasureStaff): Clef {
  return staff.clefChanges ? staff.clefChanges[staff.clefChanges.length - 1].clef : staff.clef;
}
