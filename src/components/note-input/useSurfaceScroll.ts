import { useEffect, useEffectEvent } from 'react';
import type Animated from 'react-native-reanimated';
import { useAnimatedRef, useReducedMotion, useScrollOffset } from 'react-native-reanimated';

import type { NoteInput } from '@/src/editing/noteInput';

import { getInputId, type TouchTracker } from './touchTracker';

interface SurfaceTarget {
  readonly input: NoteInput;
  readonly left: number;
  readonly width: number;
}

/** Controls the horizontal scroll view of a surface, and scrolls it by whole columns when no selected input is in view. */
export function useSurfaceScroll(
  tracker: TouchTracker,
  targets: readonly SurfaceTarget[],
  viewportWidth: number,
  columnWidth: number,
) {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useScrollOffset(scrollRef);
  const isMotionReduced = useReducedMotion();
  const scrollToOffset = (x: number, isAnimated = false) =>
    scrollRef.current?.scrollTo({ x, animated: isAnimated && !isMotionReduced });

  /** Returns the offset that centres the selected inputs, unless one of them is in view at `offset`. */
  const findRevealOffset = (offset: number): number | undefined => {
    const { selectedIds } = tracker.getState();
    const selectedTargets = targets.filter(({ input }) => selectedIds.includes(getInputId(input)));
    const isAnyVisible = selectedTargets.some(
      ({ left, width }) => left + width / 2 > offset && left + width / 2 < offset + viewportWidth,
    );
    if (selectedTargets.length === 0 || isAnyVisible) return undefined;
    const [{ left, width }] = selectedTargets;
    return Math.max(0, Math.round((left + width / 2 - viewportWidth / 2) / columnWidth)) * columnWidth;
  };
  const revealSelectedInputs = useEffectEvent(() => {
    const offset = findRevealOffset(scrollOffset.get());
    // An animation would still be running when a change of part resets the scroll position.
    if (offset !== undefined) scrollToOffset(offset);
  });
  /** Scrolls to `defaultOffset`, or to the selected inputs if that would hide them. */
  const resetScroll = (defaultOffset: number) =>
    scrollToOffset(findRevealOffset(defaultOffset) ?? defaultOffset);
  useEffect(
    () =>
      tracker.subscribe((state, previous) => {
        if (state.selectedIds !== previous.selectedIds) revealSelectedInputs();
      }),
    [tracker],
  );
  return { scrollRef, scrollOffset, scrollToOffset, resetScroll };
}
