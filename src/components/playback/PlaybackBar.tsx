import { StyleSheet, View } from 'react-native';

import { Banner } from '@/src/components/controls/Banner';
import { IconButton } from '@/src/components/controls/IconButton';
import { PercentSlider } from '@/src/components/controls/PercentSlider';
import { useStoreValue } from '@/src/hooks/useAppContext';
import type { MeasureRange } from '@/src/score/types';
import { MAX_SPEED_PERCENT, MIN_SPEED_PERCENT } from '@/src/stores/playbackStore';
import { colors, spacing } from '@/src/theme';

import { PlayStopButton } from './PlayStopButton';
import { TransportButton } from './TransportButton';

export interface PlaybackBarProps {
  /** Calls the playback store's `play` with the score and the cursor. */
  onPlay: () => void;
  /** Returns the measures to loop: the selected ones, or all if none is selected. */
  getLoopRange: () => MeasureRange;
  onOpenMixer: () => void;
}

export function PlaybackBar({ onPlay, getLoopRange, onOpenMixer }: PlaybackBarProps) {
  const playback = useStoreValue('playback', (state) => state);
  const { isMetronomeOn, loopRange, setPracticeSettings, stop } = playback;
  const status = playback.previewedScore ? 'stopped' : playback.status;
  return (
    <View style={styles.container}>
      {status === 'failed' && (
        <View style={styles.banner}>
          <Banner isError message="The sound could not start. Press play to try again.">
            <IconButton icon="close" label="Dismiss" color="textSecondary" onPress={stop} />
          </Banner>
        </View>
      )}
      <View role="toolbar" aria-label="Playback" style={styles.bar}>
        <PlayStopButton
          isPlaying={status === 'playing'}
          isLoading={status === 'loading'}
          onPlay={onPlay}
          onStop={stop}
        />
        <View style={styles.speed}>
          <PercentSlider
            label="Speed"
            value={playback.speedPercent}
            minimum={MIN_SPEED_PERCENT}
            maximum={MAX_SPEED_PERCENT}
            onChange={(speedPercent) => setPracticeSettings({ speedPercent })}
          />
        </View>
        <TransportButton
          glyph="metronome"
          role="switch"
          label="Metronome"
          color={isMetronomeOn ? 'accent' : 'textSecondary'}
          isSelected={isMetronomeOn}
          onPress={() => setPracticeSettings({ isMetronomeOn: !isMetronomeOn })}
        />
        <IconButton
          icon="loop"
          role="switch"
          label="Loop"
          hint="Repeats the selected measures"
          color="textSecondary"
          isSelected={loopRange !== null}
          onPress={() => setPracticeSettings({ loopRange: loopRange ? null : getLoopRange() })}
        />
        <IconButton
          icon="mixer"
          label="Mixer"
          hint="Opens the instruments"
          color="textSecondary"
          onPress={onOpenMixer}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { backgroundColor: colors.card },
  banner: { padding: spacing.small, paddingBottom: 0 },
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny / 2, padding: spacing.tiny },
  speed: { flex: 1, flexDirection: 'row', marginHorizontal: spacing.tiny / 2 },
});
