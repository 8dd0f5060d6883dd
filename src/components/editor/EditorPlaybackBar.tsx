import { router } from 'expo-router';

import { PlaybackBar } from '@/src/components/playback/PlaybackBar';
import type { Selection } from '@/src/editing/selection';
import { getSelectedMeasures } from '@/src/editing/selection';
import { useStores } from '@/src/hooks/useAppContext';
import { getStartPosition, SCORE_START } from '@/src/playback/startPosition';
import { ZERO } from '@/src/score/fraction';
import type { Score, ScorePosition } from '@/src/score/types';

export interface EditorPlaybackBarProps {
  scoreId: string;
}

/** After entry, plays the whole piece if the note is its last, and otherwise from the note's measure. */
function getPlayPosition(score: Score, selection: Selection): ScorePosition {
  if (selection.kind !== 'entry') return selection.address;
  const isLastNote = getStartPosition(score, selection.caret, null) === SCORE_START;
  return isLastNote ? SCORE_START : { measureIndex: selection.address.measureIndex, offset: ZERO };
}

export function EditorPlaybackBar({ scoreId }: EditorPlaybackBarProps) {
  const { editor, playback } = useStores();
  const startPlayback = () => {
    const { score, selection } = editor.getState();
    if (!score || !selection) return;
    void playback.getState().play(score, getPlayPosition(score, selection));
  };
  const getLoopRange = () => {
    const { score, selection } = editor.getState();
    if (selection?.kind === 'range') return getSelectedMeasures(selection);
    return { firstMeasureIndex: 0, lastMeasureIndex: (score?.measures.length ?? 1) - 1 };
  };
  return (
    <PlaybackBar
      onPlay={startPlayback}
      getLoopRange={getLoopRange}
      onOpenMixer={() => router.navigate(`/score/${scoreId}/instruments`)}
    />
  );
}
