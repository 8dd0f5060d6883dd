import {
  createFrame,
  SIDE_MARGIN,
  START_ANCHOR,
  type ScoreFrame,
} from '@/src/components/score-view/scoreFrame';
import { createScreenEngraver } from '@/src/engraving/screenLayout';
import { FULL_SCORE_VIEW } from '@/src/score/parts';
import type { Score } from '@/src/score/types';

export const PHONE_VIEWPORT = { width: 390, height: 400 };
const STAFF_SPACE = 7;

/** Returns the top of `score` as a phone shows it. */
export function createTestFrame(score: Score): ScoreFrame {
  const engraver = createScreenEngraver(
    FULL_SCORE_VIEW,
    (PHONE_VIEWPORT.width - 2 * SIDE_MARGIN) / STAFF_SPACE,
  );
  return createFrame(
    { layout: engraver.layOut(score), staffSpace: STAFF_SPACE },
    START_ANCHOR,
    PHONE_VIEWPORT,
  );
}
