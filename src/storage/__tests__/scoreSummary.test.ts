import { buildScore } from '@/src/score/buildScore';
import type { InstrumentId } from '@/src/score/types';

import {
  createSearchText,
  searchSummaries,
  summarizeInstruments,
  summarizeSignatures,
  type ScoreSummary,
} from '../scoreSummary';

function buildEnsemble(instruments: readonly InstrumentId[], options = {}) {
  return buildScore(
    instruments.map((instrument) => ({ instrument, staves: [] })),
    options,
  );
}

describe('searchSummaries', () => {
  const score = buildEnsemble(['clarinetBb', 'piano'], { title: 'Größe Étude (50%)', composer: 'Dvořák' });
  const summaries = [{ searchText: createSearchText(score) } as ScoreSummary];

  it.each(['', 'ETUDE', 'e\u0301tude', 'grosse', 'dvorak', 'clarinet in bb', ' piano  dvořák ', '(50%)'])(
    'matches "%s"',
    (query) => expect(searchSummaries(summaries, query)).toHaveLength(1),
  );

  it.each(['flute', 'piano brahms', '.*', '_'])('does not match "%s"', (query) => {
    expect(searchSummaries(summaries, query)).toHaveLength(0);
  });
});

it.each<[InstrumentId[], string]>([
  [['flute'], 'Flute'],
  [['violin', 'violin', 'viola', 'cello'], 'Violin ×2, Viola, Cello'],
  [['flute', 'oboe', 'bassoon', 'hornF', 'hornF'], 'Flute, Oboe, Bassoon +2'],
])('summarizes %j as "%s"', (instruments, expected) => {
  expect(summarizeInstruments(buildEnsemble(instruments).parts)).toBe(expected);
});

it.each<[InstrumentId, string]>([
  ['flute', 'C major · 4/4'],
  ['drums', '4/4'],
])('summarizes the signatures of a %s score as "%s"', (instrument, expected) => {
  expect(summarizeSignatures(buildEnsemble([instrument]))).toBe(expected);
});
