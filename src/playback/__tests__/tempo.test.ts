import { QUARTER } from '@/src/score/duration';
import { ZERO } from '@/src/score/fraction';
import type { Score, TempoDirection } from '@/src/score/types';
import { addStaffText, buildMelody, changeMeasure } from '@/testing/audio/scoreEdits';

import { parseTempoText } from '../expressionText';
import { createScoreIndex } from '../scoreIndex';

/** At the opening tempo each measure lasts 4 s. */
const fourMeasures = buildMelody('C5/1 | C5/1 | C5/1 | C5/1');

function addTempo(score: Score, measureIndex: number, content: Partial<TempoDirection>): Score {
  return changeMeasure(score, measureIndex, { directions: [{ kind: 'tempo', offset: ZERO, ...content }] });
}

function getMeasureSeconds(score: Score): number[] {
  const index = createScoreIndex(score);
  return score.measures.map((_, measureIndex) =>
    Number(index.getTiming(measureIndex).durationSeconds.toFixed(1)),
  );
}

const ritardando = addTempo(fourMeasures, 1, { text: 'rit.' });

it('slows down from "rit." until "a tempo"', () => {
  expect(getMeasureSeconds(addTempo(ritardando, 3, { text: 'a tempo' }))).toEqual([4, 4.4, 5.4, 4]);
});

it('slows down from "rit." to the end of the score', () => {
  expect(getMeasureSeconds(ritardando)).toEqual([4, 4.2, 4.8, 5.5]);
});

it('holds the tempo that a ritardando has reached after four measures', () => {
  const score = addTempo(buildMelody('| | | | | |'), 1, { text: 'rit.' });

  expect(getMeasureSeconds(score).slice(-2)).toEqual([6, 6]);
});

it('speeds up from "accel." to the metronome mark that follows', () => {
  const accelerando = addTempo(fourMeasures, 1, { text: 'accel.' });
  const score = addTempo(accelerando, 3, { metronome: { beatUnit: QUARTER, bpm: 120 } });

  expect(getMeasureSeconds(score)).toEqual([4, 3.2, 2.3, 2]);
});

it('does not speed up at "poco rit." after "molto rit."', () => {
  const score = addTempo(addTempo(fourMeasures, 1, { text: 'molto rit.' }), 2, { text: 'poco rit.' });

  expect(getMeasureSeconds(score).slice(2)).toEqual([8, 8]);
});

it('ends a ritardando at other tempo words', () => {
  expect(getMeasureSeconds(addTempo(ritardando, 2, { text: 'Allegro' }))).toEqual([4, 4.9, 4, 4]);
});

it('ends a ritardando at a repeat sign', () => {
  expect(getMeasureSeconds(changeMeasure(ritardando, 1, { repeatCount: 2 }))).toEqual([4, 4.9, 4, 4]);
});

it('reads "rit." from the text of a staff', () => {
  expect(getMeasureSeconds(addStaffText(fourMeasures, [3, 0], 'rit.'))).toEqual([4, 4, 4, 4.9]);
});

it('prefers the number of a tempo mark to its words', () => {
  const score = addTempo(fourMeasures, 2, { text: 'rit.', metronome: { beatUnit: QUARTER, bpm: 48 } });

  expect(getMeasureSeconds(score)).toEqual([4, 4, 5, 5]);
});

it('returns to the opening tempo at "Tempo I"', () => {
  const faster = addTempo(fourMeasures, 1, { metronome: { beatUnit: QUARTER, bpm: 120 } });

  expect(getMeasureSeconds(addTempo(faster, 3, { text: 'Tempo I' }))).toEqual([4, 2, 2, 4]);
});

it.each([
  ['Rall.', 1 / 1.5],
  ['poco ritenuto', 1 / 1.2],
  ['molto rit.', 1 / 2],
  ['accel. poco a poco', 1.5],
  ['stringendo', 1.5],
])('parses "%s" as a gradual change', (text, ratio) => {
  expect(parseTempoText(text)).toEqual({ kind: 'gradual', ratio });
});

it.each(['senza rit.', 'con spirito', 'G string', 'Elle chante et elle rit du matin jusqu’au soir'])(
  'finds no tempo instruction in "%s"',
  (text) => {
    expect(parseTempoText(text)).toBeUndefined();
  },
);
