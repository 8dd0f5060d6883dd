import fc from 'fast-check';
import { findInvariantViolations } from '@/src/score/invariants';
import { arbitraryScore } from '../arbitraryScore';

it('generates only scores that satisfy the invariants', () => {
  fc.assert(fc.property(arbitraryScore, (score) => void expect(findInvariantViolations(score)).toEqual([])));
});
