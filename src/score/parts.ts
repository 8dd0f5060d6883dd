import type { Part, Score, ScoreViewOptions } from './types';

export const FULL_SCORE_VIEW: ScoreViewOptions = { partId: null, isConcertPitch: false };

export function getPart(score: Score, partId: string): Part {
  const part = score.parts.find((candidate) => candidate.id === partId);
  if (!part) throw new RangeError(`partId ${partId} is not a part of score ${score.id}`);
  return part;
}

export function getVisibleParts(score: Score, view: ScoreViewOptions): readonly Part[] {
  return view.partId === null ? score.parts : [getPart(score, view.partId)];
}
