import { convertToNumber } from '@/src/score/fraction';
import { STEPS_PER_OCTAVE } from '@/src/score/pitch';
import type { MeasureStaff, SpannerKind } from '@/src/score/types';

import { findEndMarker, findStartMarkers } from './context';
import type { PartContext } from './types';

const WRITTEN_OCTAVES: Partial<Record<SpannerKind, number>> = { '8va': -1, '8vb': 1, '15ma': -2, '15mb': 2 };

export interface OctaveShift {
  readonly staffIndex: number;
  readonly startTime: number;
  readonly endTime: number;
  readonly stepCount: number;
}

export function findOctaveShifts(staves: readonly MeasureStaff[], context: PartContext): OctaveShift[] {
  const shifts: OctaveShift[] = [];
  const starts = findStartMarkers(staves);
  for (const spanner of starts.concat(context.openSpanners)) {
    const { marker, staffIndex } = spanner;
    const octaveCount = WRITTEN_OCTAVES[marker.kind];
    if (octaveCount === undefined) continue;
    const end = findEndMarker(staves, marker.id);
    shifts.push({
      staffIndex,
      startTime: starts.includes(spanner) ? convertToNumber(marker.offset) : 0,
      endTime: end ? convertToNumber(end.marker.offset) : Infinity,
      stepCount: octaveCount * STEPS_PER_OCTAVE,
    });
  }
  return shifts;
}

/** Returns the staff steps by which an octave line moves a note. */
export function getOctaveShiftSteps(
  shifts: readonly OctaveShift[],
  staffIndex: number,
  time: number,
): number {
  for (let index = 0; index < shifts.length; index++) {
    const shift = shifts[index];
    if (shift.staffIndex === staffIndex && time >= shift.startTime && time < shift.endTime)
      return shift.stepCount;
  }
  return 0;
}
