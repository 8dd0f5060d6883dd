import fc from 'fast-check';
import { SCORE_TEMPLATES } from '@/src/data/templates';
import { applyCommand, type EditState } from '@/src/editing/command';
import { createStartCursor } from '@/src/editing/selection';
import { getValidSelection } from '@/src/editing/validSelection';
import { createScore } from '@/src/score/createScore';
import { createFraction } from '@/src/score/fraction';
import { FOUR_FOUR } from '@/src/score/meter';
import { FULL_SCORE_VIEW } from '@/src/score/parts';
import type { Score, TimeSignature } from '@/src/score/types';
import { arbitraryEdit, createRandomCommand } from './editing/arbitraryEdit';

const MAX_EDIT_COUNT = 40;
const SIX_EIGHT: TimeSignature = { numerator: 6, denominator: 8 };

const arbitraryNewScore = fc
  .record({
    parts: fc.constantFrom(...SCORE_TEMPLATES.map((template) => template.parts)),
    key: fc.record({ fifths: fc.integer({ min: -7, max: 7 }), mode: fc.constantFrom('major', 'minor') }),
    timeSignature: fc.constantFrom(FOUR_FOUR, SIX_EIGHT),
    pickupLength: fc.constantFrom(undefined, createFraction(1, 8)),
  })
  .map((options) => createScore({ ...options, title: 'Study', composer: '', tempoBpm: 96, measureCount: 3 }));

/** Scores that a user can make: a template, changed by the Editor's commands. */
export const arbitraryEditedScore: fc.Arbitrary<Score> = fc
  .tuple(arbitraryNewScore, fc.array(arbitraryEdit, { maxLength: MAX_EDIT_COUNT, size: 'max' }))
  .map(([score, edits]) => {
    let state: EditState = { score, selection: createStartCursor(score, FULL_SCORE_VIEW) };
    for (const edit of edits) {
      const result = applyCommand(state, createRandomCommand(edit));
      if ('refusal' in result) continue;
      state = {
        score: result.score,
        selection: getValidSelection(result.score, FULL_SCORE_VIEW, result.selection),
      };
    }
    return state.score;
  });
