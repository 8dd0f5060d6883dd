import { createFraction } from '@/src/score/fraction';
import { buildMelody } from '@/testing/audio/scoreEdits';

import { planClicks, planCountIn } from '../metronome';
import type { PlannedNote } from '../planMeasure';
import { METRONOME_KEYS } from '../sampleSets';
import { createScoreIndex } from '../scoreIndex';

const pickupIndex = createScoreIndex(buildMelody('G4 | C5', 'flute', { pickupLength: createFraction(1, 4) }));

/** "!" marks an accent. */
function formatClicks(clicks: readonly PlannedNote[]): string {
  return clicks
    .map(({ key, startSeconds }) => `${startSeconds}${key === METRONOME_KEYS.accent ? '!' : ''}`)
    .join(' ');
}

it('clicks every beat and accents the first', () => {
  expect(formatClicks(planClicks(pickupIndex, 1))).toBe('0! 1 2 3');
});

it('clicks twice in 6/8', () => {
  const score = buildMelody('', 'flute', { timeSignature: { numerator: 6, denominator: 8 } });

  expect(formatClicks(planClicks(createScoreIndex(score), 0))).toBe('0! 1');
});

it('counts a pickup from its end', () => {
  expect(formatClicks(planClicks(pickupIndex, 0))).toBe('0');
});

it('counts in one measure', () => {
  const { clicks, durationSeconds } = planCountIn(pickupIndex, 1, 0);

  expect([formatClicks(clicks), durationSeconds]).toEqual(['0! 1 2 3', 4]);
});

it('leaves an eighth-note pickup in 6/8 between the clicks of the count-in and the first measure', () => {
  const timeSignature = { numerator: 6, denominator: 8 };
  const score = buildMelody('G4/8 | C5', 'flute', { timeSignature, pickupLength: createFraction(1, 8) });
  const { clicks, durationSeconds } = planCountIn(createScoreIndex(score), 0, 0);

  expect(clicks.map((click) => durationSeconds - click.startSeconds)).toEqual([
    expect.closeTo(5 / 3),
    expect.closeTo(2 / 3),
  ]);
});

it('counts in to a pickup on the beats that precede it', () => {
  expect(formatClicks(planCountIn(pickupIndex, 0, 0).clicks)).toBe('0 1! 2 3');
});
