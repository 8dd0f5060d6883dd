import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { spacing } from '@/src/theme';

export interface ScrollStripProps {
  contentWidth: number;
  viewportWidth: number;
  scrollOffset: SharedValue<number>;
  /** Receives the offset that centres the thumb on the finger. It can lie outside the content. */
  onScrollTo: (offset: number) => void;
  thumbStyle: StyleProp<ViewStyle>;
  /** The track. */
  children: ReactNode;
}

/** A horizontal scroll bar that fills its parent. A tap or drag moves the thumb. */
export function ScrollStrip({
  contentWidth,
  viewportWidth,
  scrollOffset,
  onScrollTo,
  thumbStyle,
  children,
}: ScrollStripProps) {
  const [width, setWidth] = useState(viewportWidth);
  const scale = (width - 2 * spacing.small) / contentWidth;
  const centerOnTouch = ({ x }: { x: number }) => onScrollTo((x - spacing.small) / scale - viewportWidth / 2);
  const gesture = Gesture.Pan().runOnJS(true).minDistance(0).onBegin(centerOnTouch).onUpdate(centerOnTouch);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollOffset.get() * scale }] }));
  return (
    <GestureDetector gesture={gesture}>
      <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)} style={styles.strip}>
        {children}
        <Animated.View style={[styles.thumb, thumbStyle, { width: viewportWidth * scale }, offsetStyle]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1, justifyContent: 'center', paddingHorizontal: spacing.small },
  thumb: { position: 'absolute', left: spacing.small },
});
