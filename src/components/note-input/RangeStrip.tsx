import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { ScrollStrip } from '@/src/components/score-view/ScrollStrip';
import { STEPS_PER_OCTAVE } from '@/src/score/pitch';
import { colors } from '@/src/theme';

import { getAdjustableProps } from './adjustableProps';
import { isBlackKey, snapOffset, type KeyboardLayout } from './keyboardLayout';

export interface RangeStripProps {
  layout: KeyboardLayout;
  /** The visible width of the keyboard. */
  viewportWidth: number;
  scrollOffset: SharedValue<number>;
  onScrollTo: (offset: number) => void;
}

/** The keyboard's whole range in miniature, with a frame around the visible keys. */
export function RangeStrip({ layout, viewportWidth, scrollOffset, onScrollTo }: RangeStripProps) {
  const scrollToNearestKey = (offset: number) => onScrollTo(snapOffset(layout, offset, viewportWidth));
  const scrollByOctave = (direction: 1 | -1) =>
    scrollToNearestKey(scrollOffset.get() + direction * STEPS_PER_OCTAVE * layout.whiteKeyWidth);
  return (
    <View
      {...getAdjustableProps('Keyboard range', scrollByOctave)}
      accessibilityHint="Moves the keyboard by an octave"
      style={styles.strip}
    >
      <ScrollStrip
        contentWidth={layout.width}
        viewportWidth={viewportWidth}
        scrollOffset={scrollOffset}
        onScrollTo={scrollToNearestKey}
        thumbStyle={styles.frame}
      >
        <View style={styles.keys}>
          {layout.keys
            .filter((key) => !isBlackKey(key))
            .map(({ midiKey, pitch }) => (
              <View key={midiKey} style={[styles.key, pitch.step === 'C' && styles.octaveKey]} />
            ))}
        </View>
      </ScrollStrip>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1 },
  keys: { height: 12, flexDirection: 'row', gap: 1 },
  key: { flex: 1, backgroundColor: colors.fret },
  octaveKey: { backgroundColor: colors.string },
  frame: {
    height: 20,
    borderRadius: 5,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.accentSurface,
  },
});
