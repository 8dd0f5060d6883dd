import type { Score } from '@/src/score/types';
import type { Edit } from './command';
import { ScoreDraft } from './draft';
import { repairLinks } from './repairLinks';
import type { Selection } from './selection';

/**
 * Runs `edit` on a draft of `score`, then repairs the ties, slurs and tremolos that it broke.
 * `edit` returns the new selection, or nothing to keep `selection`.
 */
export function editScore(
  score: Score,
  selection: Selection,
  edit: (draft: ScoreDraft) => Selection | void,
): Edit {
  const draft = new ScoreDraft(score);
  const newSelection = edit(draft) ?? selection;
  if (!draft.isChanged) return { score, selection: newSelection };
  repairLinks(draft);
  return { score: { ...score, measures: draft.measures }, selection: newSelection };
}
