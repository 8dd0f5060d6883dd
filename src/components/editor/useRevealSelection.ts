import { useEffect, useEffectEvent, useRef } from 'react';

import type { ScoreScroll } from '@/src/components/score-view/useScoreScroll';
import { moveAddress, type Selection } from '@/src/editing/selection';
import { useStoreValue } from '@/src/hooks/useAppContext';
import { comparePositions } from '@/src/score/measure';
import type { EventAddress, Score, ScoreViewOptions } from '@/src/score/types';

import { getLastRangeAddress } from './touchSelection';

/** Returns what must be in view. Of a range, that is the end that moved. */
function getFocusAddress(
  score: Score,
  selection: Selection,
  previous: Selection,
  isTyping: boolean,
): EventAddress {
  const { address } = selection;
  if (selection.kind === 'entry' && !isTyping) return moveAddress(address, selection.caret);
  const hasEndMoved =
    selection.kind === 'range' &&
    previous.kind === 'range' &&
    selection !== previous &&
    comparePositions(address, previous.address) === 0 &&
    address.partId === previous.address.partId;
  return hasEndMoved ? getLastRangeAddress(score, selection) : address;
}

/** Shows the selection after each edit or move, and after a resize or zoom unless the user is reading elsewhere. */
export function useRevealSelection(scroll: ScoreScroll, selection: Selection, view: ScoreViewOptions): void {
  const previousSelectionRef = useRef(selection);
  const isTyping = useStoreValue('editor', (state) => state.textEntry !== null);
  const {
    staffSpace,
    layout: { score },
  } = scroll.frame;
  const revealSelection = useEffectEvent(() => {
    const address = getFocusAddress(score, selection, previousSelectionRef.current, isTyping);
    previousSelectionRef.current = selection;
    scroll.revealPosition(address, address);
  });
  const revealUnlessReading = useEffectEvent(() => {
    if (isTyping || !scroll.hasScrolledAway()) revealSelection();
  });
  useEffect(() => revealSelection(), [selection, score.measures, view]);
  useEffect(() => revealUnlessReading(), [scroll.viewport, staffSpace]);
}
