import { getSelectedNotes } from '@/src/editing/selectedEvents';
import { getPart } from '@/src/score/parts';
import { getSoundingKey } from '@/src/score/pitch';
import { isScoreActive } from '@/src/stores/playbackStore';

import { useStores } from './useAppContext';

/** Returns a function that sounds the selected note or chord, unless the score is playing. */
export function useAudition(): () => void {
  const { editor, playback } = useStores();
  return () => {
    const { score, selection } = editor.getState();
    if (!score || !selection || selection.kind === 'range' || isScoreActive(playback.getState())) return;
    const keys = getSelectedNotes(score, selection).map(getSoundingKey);
    const { instrument } = getPart(score, selection.address.partId);
    if (keys.length > 0) void playback.getState().auditionNotes(instrument, keys);
  };
}
