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

/** Keeps the selection in view after each edit or move, and when the view changes or is resized. */
export function useRevealSelection(scroll: ScoreScroll, selection: Selection, view: ScoreViewOptions): void {
  const previousSelectionRef = useRef(selection);
  const isTyping = useStoreValue('editor', (state) => state.textEntry !== null);
  const { score } = scroll.frame.layout;
  const revealSelection = useEffectEvent(() => {
    const address = getFocusAddress(score, selection, previousSelectionRef.current, isTyping);
    previousSelectionRef.current = selection;
    scroll.revealPosition(address, address);
  });
  useEffect(() => revealSelection(), [selection, score, view, scroll.viewport]);
}
