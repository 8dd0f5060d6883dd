import type { Score } from '@/src/score/types';
import { addSpanner, type Beat, buildMelody, getBeatPosition } from '@/testing/audio/scoreEdits';

import { createMeasureQueue } from '../measureQueue';
import { createScoreIndex } from '../scoreIndex';

function planNotesFrom(score: Score, beat: Beat) {
  const plan = createMeasureQueue(createScoreIndex(score), getBeatPosition(beat), null).planNextMeasure();
  return plan?.notes.filter((note) => note.partId === score.parts[0].id);
}

it('does not strike the earlier notes that only the pedal holds at the start', () => {
  const score = addSpanner(buildMelody('C4 E4 G4 C5', 'piano'), 'pedal', [0, 0], [0, 4]);

  expect(planNotesFrom(score, [0, 2])).toMatchObject([{ key: 67 }, { key: 72 }]);
});

it('does not strike a drum again in the middle of its note', () => {
  expect(planNotesFrom(buildMelody('crash/2 snare', 'drums'), [0, 1])).toMatchObject([{ key: 38 }]);
});

it('starts a held note at the level that its hairpin has reached', () => {
  const score = addSpanner(buildMelody('C5/1'), 'crescendo', [0, 0], [0, 4]);

  expect(planNotesFrom(score, [0, 2])).toMatchObject([{ velocity: expect.closeTo(90) }]);
});
