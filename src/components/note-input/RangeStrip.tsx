import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { STEPS_PER_OCTAVE } from '@/src/score/pitch';
import { colors, spacing } from '@/src/theme';

import { isBlackKey, type KeyboardLayout } from './keyboardLayout';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface RangeStripProps {
  layout: KeyboardLayout;
  /** The visible width of the keyboard. */
  viewportWidth: number;
  scrollOffset: SharedValue<number>;
  onScrollTo: (offset: number) => void;
}

/** The whole range in miniature, with a frame around the visible keys. A tap or drag moves the frame. */
export function RangeStrip({ layout, viewportWidth, scrollOffset, onScrollTo }: RangeStripProps) {
  const [width, setWidth] = useState(viewportWidth);
  const scale = (width - 2 * spacing.small) / layout.width;
  const scrollToNearestKey = (offset: number) => {
    const snappedOffset = Math.round(offset / layout.whiteKeyWidth) * layout.whiteKeyWidth;
    onScrollTo(Math.max(0, Math.min(layout.width - viewportWidth, snappedOffset)));
  };
  const centerOnTouch = ({ x }: { x: number }) =>
    scrollToNearestKey((x - spacing.small) / scale - viewportWidth / 2);
  const gesture = Gesture.Pan().runOnJS(true).minDistance(0).onBegin(centerOnTouch).onUpdate(centerOnTouch);
  const frameStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollOffset.get() * scale }] }));
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label="Keyboard range"
        accessibilityHint="Moves the keyboard by an octave"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => {
          const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
          scrollToNearestKey(scrollOffset.get() + direction * STEPS_PER_OCTAVE * layout.whiteKeyWidth);
        }}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.strip}
      >
        <View style={styles.keys}>
          {layout.keys
            .filter((key) => !isBlackKey(key))
            .map(({ midiKey, pitch }) => (
              <View key={midiKey} style={[styles.key, pitch.step === 'C' && styles.octaveKey]} />
            ))}
        </View>
        <Animated.View style={[styles.frame, { width: viewportWidth * scale }, frameStyle]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1, justifyContent: 'center', paddingHorizontal: spacing.small },
  keys: { height: 12, flexDirection: 'row', gap: 1 },
  key: { flex: 1, backgroundColor: colors.fret },
  octaveKey: { backgroundColor: colors.string },
  frame: {
    position: 'absolute',
    left: spacing.small,
    height: 20,
    borderRadius: 5,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.accentSurface,
  },
});
