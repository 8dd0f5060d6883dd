import { ZERO } from '@/src/score/fraction';
import { MAX_TITLE_LENGTH } from '@/src/score/limits';
import { getOpeningTempoBpm } from '@/src/score/tempo';
import type { Score } from '@/src/score/types';
import { EditRefusal, type Edit } from '../command';
import type { Selection } from '../selection';
import { findTempo, writeTempo } from './tempo';

export interface ScoreDetails {
  readonly title: string;
  readonly composer: string;
  /** Beats of the first time signature a minute. */
  readonly tempoBpm: number;
}

/** Sets any of the title, the composer and the opening tempo. */
export function setScoreDetails(score: Score, selection: Selection, details: Partial<ScoreDetails>): Edit {
  const title = details.title?.trim() ?? score.title;
  const composer = details.composer?.trim() ?? score.composer;
  if (title === '') throw new EditRefusal('Enter a title');
  if (title.length > MAX_TITLE_LENGTH) {
    throw new EditRefusal(`A title can have up to ${MAX_TITLE_LENGTH} characters`);
  }
  const named = title === score.title && composer === score.composer ? score : { ...score, title, composer };
  const { tempoBpm } = details;
  if (tempoBpm === undefined || tempoBpm === getOpeningTempoBpm(score)) return { score: named, selection };
  const start = { measureIndex: 0, offset: ZERO };
  const text = findTempo(score, start)?.text ?? '';
  return { score: writeTempo(named, start, { text, bpm: tempoBpm }), selection };
}
