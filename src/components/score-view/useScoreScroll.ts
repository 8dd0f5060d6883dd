import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { clamp } from '@/src/engraving/numbers';
import type { Point } from '@/src/engraving/types';
import type { ScorePosition, StaffAddress } from '@/src/score/types';

import { getRevealX, getRevealY } from './revealOffset';
import {
  createAnchor,
  createFrame,
  findPlacedSystem,
  getTopCorrection,
  OVERSCAN,
  placeDistantSystem,
  START_ANCHOR,
  type ScaledLayout,
  type Size,
} from './scoreFrame';
import { getColumnRect } from './scoreRects';

/** The mounted systems are chosen again after a scroll of this many points. */
const REANCHOR_DISTANCE = OVERSCAN / 3;
/** Playback leaves the scroll position alone for this long after the user has scrolled or selected. */
const FOLLOW_PAUSE_MS = 3000;
/** Lets the last system scroll clear of a message. */
export const BOTTOM_CLEARANCE = 72;

type ScrollEvent = NativeSyntheticEvent<NativeScrollEvent>;

export type ScoreScroll = ReturnType<typeof useScoreScroll>;

/** Virtualizes the systems of a `ScoreScrollView`, and scrolls it to positions of the score. */
export function useScoreScroll(scaled: ScaledLayout, viewport: Size) {
  const verticalRef = useRef<ScrollView>(null);
  const horizontalRef = useRef<ScrollView>(null);
  const offsetRef = useRef<Point>({ x: 0, y: 0 });
  /** Where a scroll that was asked for has yet to arrive. */
  const targetYRef = useRef<number | null>(null);
  const lastInteractionMsRef = useRef(-Infinity);
  const isMotionReduced = useReducedMotion();
  const [anchor, setAnchor] = useState(START_ANCHOR);
  const frame = useMemo(() => createFrame(scaled, anchor, viewport), [scaled, anchor, viewport]);
  const maxScrollY = Math.max(0, frame.height + BOTTOM_CLEARANCE - viewport.height);

  const getScrollY = () => targetYRef.current ?? offsetRef.current.y;
  const scrollToY = (y: number, isAnimated: boolean) => {
    if (Math.abs(y - getScrollY()) < 1) return;
    targetYRef.current = y;
    verticalRef.current?.scrollTo({ y, animated: isAnimated && !isMotionReduced });
  };

  const correctScrollPosition = useEffectEvent(() => {
    const correction = getTopCorrection(frame);
    const scrollY = clamp(getScrollY() + correction, 0, Math.max(0, maxScrollY + correction));
    if (correction !== 0) setAnchor({ ...anchor, top: anchor.top + correction, scrollY });
    if (correction !== 0 || getScrollY() > maxScrollY + REANCHOR_DISTANCE) scrollToY(scrollY, false);
  });
  useEffect(() => correctScrollPosition(), [frame]);

  const scrollToPosition = (
    position: ScorePosition,
    staff: StaffAddress | undefined,
    isPlayback: boolean,
  ) => {
    const mounted = findPlacedSystem(frame, position.measureIndex);
    const placed = mounted ?? placeDistantSystem(frame, position.measureIndex);
    const rect = getColumnRect(frame, placed, position, [staff ?? placed.system.staves[0]]);
    const x = getRevealX(offsetRef.current.x, viewport.width, rect);
    if (x !== offsetRef.current.x) horizontalRef.current?.scrollTo({ x, animated: false });
    if (mounted && getRevealY(getScrollY(), viewport.height, placed, rect) === getScrollY()) return;
    // A jump, like a page turn in playback, puts the system at the top to show what follows it.
    const preferredY = mounted && !isPlayback ? getScrollY() : placed.top;
    const y = Math.max(0, getRevealY(preferredY, viewport.height, placed, rect));
    if (!mounted) setAnchor({ measureIndex: position.measureIndex, top: placed.top, scrollY: y });
    scrollToY(mounted ? Math.min(y, maxScrollY) : y, mounted !== undefined);
  };

  return {
    frame,
    viewport,
    verticalRef,
    horizontalRef,
    getOffset: () => offsetRef.current,

    revealPosition(position: ScorePosition, staff?: StaffAddress) {
      lastInteractionMsRef.current = Date.now();
      scrollToPosition(position, staff, false);
    },

    followPlayhead(position: ScorePosition, staff?: StaffAddress) {
      const isPaused = Date.now() - lastInteractionMsRef.current < FOLLOW_PAUSE_MS;
      if (!isPaused && position.measureIndex < frame.layout.score.measures.length)
        scrollToPosition(position, staff, true);
    },

    handleVerticalScroll({ nativeEvent: { contentOffset } }: ScrollEvent) {
      const { y } = contentOffset;
      offsetRef.current = { ...offsetRef.current, y };
      if (Math.abs(y - Math.min(getScrollY(), maxScrollY)) < 1) targetYRef.current = null;
      if (Math.abs(y - anchor.scrollY) > REANCHOR_DISTANCE) setAnchor(createAnchor(frame, y));
    },

    handleHorizontalScroll({ nativeEvent: { contentOffset } }: ScrollEvent) {
      offsetRef.current = { ...offsetRef.current, x: contentOffset.x };
    },

    handleDragStart() {
      targetYRef.current = null;
      lastInteractionMsRef.current = Date.now();
    },

    /** A scroll to a system that an edit has just added stops at the old end of the content. */
    repeatPendingScroll() {
      if (targetYRef.current !== null)
        verticalRef.current?.scrollTo({ y: targetYRef.current, animated: false });
    },
  };
}
