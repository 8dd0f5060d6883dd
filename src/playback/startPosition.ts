import { compareFractions, ZERO } from '@/src/score/fraction';
import { getEventEnd } from '@/src/score/measure';
import type { Fraction, Measure, Score, ScorePosition, MeasureRange } from '@/src/score/types';

export const SCORE_START: ScorePosition = { measureIndex: 0, offset: ZERO };

function hasNoteAfter(measure: Measure, offset: Fraction): boolean {
  return Object.values(measure.parts).some(({ staves }) =>
    staves.some(({ voices }) =>
      voices.some(({ events }) =>
        events.some(
          (event) => event.notes.length > 0 && compareFractions(getEventEnd(event, measure), offset) > 0,
        ),
      ),
    ),
  );
}

/**
 * Returns where playback starts: at the loop, otherwise at `cursor`. Entering notes leaves the
 * cursor after the last one, where there is nothing to hear, so from there it starts at the beginning.
 */
export function getStartPosition(
  score: Score,
  cursor: ScorePosition,
  loopRange: MeasureRange | null,
): ScorePosition {
  if (loopRange) return { measureIndex: loopRange.firstMeasureIndex, offset: ZERO };
  const hasMusicAhead = score.measures
    .slice(cursor.measureIndex)
    .some((measure, distance) => hasNoteAfter(measure, distance === 0 ? cursor.offset : ZERO));
  return hasMusicAhead ? cursor : SCORE_START;
}
