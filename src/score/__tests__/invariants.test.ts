import { buildScore } from '../buildScore';
import { ZERO } from '../fraction';
import { findInvariantViolations } from '../invariants';
import type { MeasureStaff } from '../types';
import { updateMeasure, updateStaff } from '../update';

function findViolations(text: string, update = (staff: MeasureStaff) => staff): string[] {
  const score = buildScore([{ instrument: 'flute', staves: [text] }]);
  const address = { partId: score.parts[0].id, staffIndex: 0 };
  return findInvariantViolations(updateMeasure(score, 0, (measure) => updateStaff(measure, address, update)));
}

it('accepts gaps, tuplets, two voices and an enharmonic tie', () => {
  expect(findViolations('_/4 3:2[ C5/8 D5 E5 ] F#5~/2 & C4/1 | Gb5/4')).toEqual([]);
});

it('reports a voice that is longer than its measure', () => {
  expect(findViolations('C5/1 D5/4')).toEqual([expect.stringContaining('after the end of the measure')]);
});

it('reports a tie between different pitches', () => {
  expect(findViolations('C5~/2 D5')).toEqual([expect.stringContaining('reaches no note')]);
});

it('reports a tuplet with a gap', () => {
  expect(findViolations('3:2[ C5/8 _ E5 ]')).toEqual([expect.stringContaining('do not fill the tuplet')]);
});

it('reports a spanner without an end', () => {
  const violations = findViolations('C5/1', (staff) => ({
    ...staff,
    spannerMarkers: [{ id: 'hairpin', kind: 'crescendo', edge: 'start', offset: ZERO }],
  }));

  expect(violations).toEqual([expect.stringContaining('one start and one end')]);
});
