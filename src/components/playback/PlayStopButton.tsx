import { ActivityIndicator, StyleSheet } from 'react-native';

import { Touchable } from '@/src/components/controls/Touchable';
import { colors, sizes } from '@/src/theme';

import { TransportButton } from './TransportButton';

export interface PlayStopButtonProps {
  isPlaying: boolean;
  /** Shows a spinner, which stops when pressed. */
  isLoading?: boolean;
  /** What plays, when a screen has several of these buttons: "Play Flute". */
  subject?: string;
  onPlay: () => void;
  onStop: () => void;
}

export function PlayStopButton({ isPlaying, isLoading, subject, onPlay, onStop }: PlayStopButtonProps) {
  if (isLoading) {
    return (
      <Touchable label="Loading sounds" hint="Cancels playback" onPress={onStop} style={styles.spinner}>
        <ActivityIndicator color={colors.accent} />
      </Touchable>
    );
  }
  const action = isPlaying ? 'Stop' : 'Play';
  return (
    <TransportButton
      glyph={isPlaying ? 'stop' : 'play'}
      label={subject ? `${action} ${subject}` : action}
      isFilled
      onPress={isPlaying ? onStop : onPlay}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { width: sizes.touchTarget, height: sizes.touchTarget, justifyContent: 'center' },
});
