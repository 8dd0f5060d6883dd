import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useScoreColors } from '@/src/hooks/useScoreColors';
import { colors, radii, scoreColors } from '@/src/theme';

import { ScrollStrip } from './ScrollStrip';
import { BOTTOM_CLEARANCE, type ScoreScroll } from './useScoreScroll';

export const MIN_ZOOM_PERCENT = 50;
export const MAX_ZOOM_PERCENT = 220;
const SCROLL_EVENT_INTERVAL_MS = 32;
const SCROLL_BAR_HEIGHT = 24;

export interface ScoreScrollViewProps {
  scroll: ScoreScroll;
  zoomPercent: number;
  onZoom: (zoomPercent: number) => void;
  /** One view with the size of the frame. */
  children: ReactNode;
}

/** Scrolls a score down, and sideways while a system is too wide. A pinch scales the picture until it ends. */
export function ScoreScrollView({ scroll, zoomPercent, onZoom, children }: ScoreScrollViewProps) {
  const {
    frame,
    viewport,
    verticalRef,
    horizontalRef,
    handleVerticalScroll,
    scrollX,
    scrollToX,
    handleHorizontalScroll,
    handleUserScroll,
    repeatPendingScroll,
  } = scroll;
  const themeColors = useScoreColors();
  const indicatorStyle = themeColors === scoreColors.night ? 'white' : 'black';
  const pinchScale = useSharedValue(1);
  const applyZoom = (scale: number) => {
    onZoom(Math.round(zoomPercent * scale));
    pinchScale.set(1);
  };
  const scrollGesture = Gesture.Native();
  const pinchGesture = Gesture.Pinch()
    .withTestId('score-pinch')
    .simultaneousWithExternalGesture(scrollGesture)
    .onUpdate(({ scale }) => {
      'worklet';
      pinchScale.set(
        Math.min(MAX_ZOOM_PERCENT, Math.max(MIN_ZOOM_PERCENT, zoomPercent * scale)) / zoomPercent,
      );
    })
    .onEnd(() => {
      'worklet';
      scheduleOnRN(applyZoom, pinchScale.get());
    });
  const pinchStyle = useAnimatedStyle(() => ({ transform: [{ scale: pinchScale.get() }] }));
  return (
    <GestureDetector gesture={pinchGesture} touchAction="pan-y">
      <View style={styles.clip}>
        <Animated.View style={[styles.picture, pinchStyle]}>
          <GestureDetector gesture={scrollGesture} touchAction="pan-y">
            <ScrollView
              ref={verticalRef}
              testID="score-scroll"
              indicatorStyle={indicatorStyle}
              keyboardShouldPersistTaps="always"
              scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
              onScroll={handleVerticalScroll}
              onScrollBeginDrag={handleUserScroll}
              onContentSizeChange={repeatPendingScroll}
              contentContainerStyle={styles.content}
            >
              <ScrollView
                ref={horizontalRef}
                horizontal
                alwaysBounceHorizontal={false}
                overScrollMode="never"
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="always"
                scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
                onScroll={handleHorizontalScroll}
                onScrollBeginDrag={handleUserScroll}
              >
                {children}
              </ScrollView>
            </ScrollView>
          </GestureDetector>
        </Animated.View>
        {/* The scroll view's own indicator would be at the end of the score, out of view. */}
        {frame.width > viewport.width && (
          <View testID="score-scroll-bar" style={styles.scrollBar}>
            <ScrollStrip
              contentWidth={frame.width}
              viewportWidth={viewport.width}
              scrollOffset={scrollX}
              onScrollTo={scrollToX}
              thumbStyle={styles.thumb}
            >
              <View style={[styles.track, { backgroundColor: themeColors.selectionSurface }]} />
            </ScrollStrip>
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  clip: { flex: 1, overflow: 'hidden' },
  picture: { flex: 1, transformOrigin: 'left top' },
  content: { paddingBottom: BOTTOM_CLEARANCE },
  scrollBar: { position: 'absolute', left: 0, right: 0, bottom: 0, height: SCROLL_BAR_HEIGHT },
  track: { height: 6, borderRadius: radii.pill },
  thumb: { height: 6, borderRadius: radii.pill, backgroundColor: colors.accent },
});
