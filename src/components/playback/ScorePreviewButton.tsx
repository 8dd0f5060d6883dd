import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { IconButton } from '@/src/components/controls/IconButton';
import { useStores, useStoreValue } from '@/src/hooks/useAppContext';
import type { Score } from '@/src/score/types';

import { PlayStopButton } from './PlayStopButton';

export interface ScorePreviewButtonProps {
  /** Its identity must be stable between renders. */
  score: Score;
  subject?: string;
}

/** Plays a score that is not being edited, and stops it when the screen is left. */
export function ScorePreviewButton({ score, subject }: ScorePreviewButtonProps) {
  const { playback } = useStores();
  const status = useStoreValue('playback', (state) =>
    state.previewedScore === score ? state.status : 'stopped',
  );
  useFocusEffect(
    useCallback(
      () => () => {
        if (playback.getState().previewedScore === score) playback.getState().stop();
      },
      [playback, score],
    ),
  );
  const play = () => void playback.getState().previewScore(score);
  if (status === 'failed') {
    return <IconButton icon="retry" color="danger" label="Playback failed. Try again" onPress={play} />;
  }
  return (
    <PlayStopButton
      isPlaying={status === 'playing'}
      isLoading={status === 'loading'}
      subject={subject}
      onPlay={play}
      onStop={() => playback.getState().stop()}
    />
  );
}
