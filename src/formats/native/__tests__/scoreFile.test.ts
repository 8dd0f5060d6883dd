import { buildScore } from '@/src/score/buildScore';
import { completeTask } from '@/src/score/task';
import { decodeScoreFile, encodeScoreFile } from '../scoreFile';

const score = buildScore([{ instrument: 'piano', staves: ['C4/2 E4~ | E4/1', 'C3/1 | G2'] }], {
  title: 'Étude 🎹',
});

it('decodes the score that it encoded', () => {
  expect(completeTask(decodeScoreFile(completeTask(encodeScoreFile(score))))).toEqual(score);
});
