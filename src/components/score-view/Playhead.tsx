import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { useStores } from '@/src/hooks/useAppContext';
import { useScoreColors } from '@/src/hooks/useScoreColors';
import type { Score, ScorePosition } from '@/src/score/types';

import { findPlacedSystem, type Rect, type ScoreFrame } from './scoreFrame';
import { getColumnRect } from './scoreRects';

const WIDTH = 2.5;
const UNSCALED_HEIGHT = 100;

export interface PlayheadProps {
  frame: ScoreFrame;
  /** The previewed score to follow. Absent for the score that is open in the Editor. */
  previewedScore?: Score;
  /** Receives `null` when playback stops. */
  onMove?: (position: ScorePosition | null) => void;
}

/** Moves through a shared value, so that playback renders nothing. */
export function Playhead({ frame, previewedScore, onMove }: PlayheadProps) {
  const { playback } = useStores();
  const { selection } = useScoreColors();
  const rect = useSharedValue<Rect | null>(null);
  const movePlayhead = useEffectEvent((position: ScorePosition | null) => {
    const placed = position && findPlacedSystem(frame, position.measureIndex);
    rect.set(placed ? getColumnRect(frame, placed, position) : null);
    onMove?.(position);
  });
  useEffect(() => {
    const unsubscribe = playback
      .getState()
      .subscribeToPlayhead((position) => movePlayhead(position), previewedScore);
    return () => {
      unsubscribe();
      rect.set(null);
    };
  }, [playback, previewedScore, rect]);
  // Only a transform changes, which needs no layout: the bar is stretched to the system.
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, height } = rect.get() ?? { x: 0, y: 0, height: 1 };
    return {
      opacity: rect.get() ? 1 : 0,
      transform: [
        { translateX: x + WIDTH },
        { translateY: y + (height - UNSCALED_HEIGHT) / 2 },
        { scaleY: height / UNSCALED_HEIGHT },
      ],
    };
  });
  return (
    <Animated.View testID="playhead" style={[styles.bar, { backgroundColor: selection }, animatedStyle]} />
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    top: 0,
    width: WIDTH,
    height: UNSCALED_HEIGHT,
    pointerEvents: 'none',
  },
});
