import { useEffect, useEffectEvent } from 'react';
import type Animated from 'react-native-reanimated';
import { useAnimatedRef, useReducedMotion, useScrollOffset } from 'react-native-reanimated';

import type { NoteInput } from '@/src/editing/noteInput';

import { getInputId, type TouchTracker } from './touchTracker';

export interface SurfaceTarget {
  readonly input: NoteInput;
  readonly left: number;
  readonly width: number;
}

/** Controls the horizontal scroll view of a surface, and scrolls it when no selected input is in view. */
export function useSurfaceScroll(
  tracker: TouchTracker,
  targets: readonly SurfaceTarget[],
  viewportWidth: number,
) {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useScrollOffset(scrollRef);
  const isMotionReduced = useReducedMotion();
  const scrollToOffset = (x: number, isAnimated = false) =>
    scrollRef.current?.scrollTo({ x, animated: isAnimated && !isMotionReduced });

  const revealInputs = useEffectEvent((inputIds: readonly string[]) => {
    const selectedTargets = targets.filter(({ input }) => inputIds.includes(getInputId(input)));
    const offset = scrollOffset.get();
    const isAnyVisible = selectedTargets.some(
      ({ left, width }) => left + width > offset && left < offset + viewportWidth,
    );
    if (selectedTargets.length === 0 || isAnyVisible) return;
    const [{ left, width }] = selectedTargets;
    scrollToOffset(Math.max(0, left + width / 2 - viewportWidth / 2), true);
  });
  useEffect(
    () =>
      tracker.subscribe((state, previous) => {
        if (state.selectedIds !== previous.selectedIds) revealInputs(state.selectedIds);
      }),
    [tracker],
  );
  return { scrollRef, scrollOffset, scrollToOffset };
}
