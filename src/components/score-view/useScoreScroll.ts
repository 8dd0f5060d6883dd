import { useEffectEvent, useLayoutEffect, useMemo, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';
import { useReducedMotion, useSharedValue } from 'react-native-reanimated';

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
  const scrollX = useSharedValue(0);
  /** Where a scroll that was asked for has yet to arrive. */
  const targetYRef = useRef<number | null>(null);
  /** Where to scroll once the systems of a jump are mounted. */
  const jumpYRef = useRef<number | null>(null);
  /** When the user last scrolled or selected during playback, or `null` while nothing plays. */
  const lastInteractionMsRef = useRef<number | null>(null);
  const hasScrolledAwayRef = useRef(false);
  const isMotionReduced = useReducedMotion();
  const [anchor, setAnchor] = useState(START_ANCHOR);
  const [totalCorrection, setTotalCorrection] = useState(0);
  const appliedCorrectionRef = useRef(0);
  const frame = useMemo(() => createFrame(scaled, anchor, viewport), [scaled, anchor, viewport]);
  const maxScrollY = Math.max(0, frame.height + BOTTOM_CLEARANCE - viewport.height);

  const pauseFollowing = () => {
    if (lastInteractionMsRef.current !== null) lastInteractionMsRef.current = Date.now();
  };
  const getScrollY = () => targetYRef.current ?? offsetRef.current.y;
  const handleUserScroll = () => {
    targetYRef.current = null;
    hasScrolledAwayRef.current = true;
    pauseFollowing();
  };
  const scrollToY = (y: number, isAnimated: boolean) => {
    if (Math.abs(y - getScrollY()) < 1) return;
    targetYRef.current = y;
    verticalRef.current?.scrollTo({ y, animated: isAnimated && !isMotionReduced });
  };

  // The systems move before this render is committed, and the scroll position follows once it is.
  const correction = getTopCorrection(frame);
  if (correction !== 0) {
    setAnchor({ ...anchor, top: anchor.top + correction, scrollY: Math.max(0, anchor.scrollY + correction) });
    setTotalCorrection(totalCorrection + correction);
  }
  const synchronizeScrollPosition = useEffectEvent(() => {
    const distance = totalCorrection - appliedCorrectionRef.current;
    const y = (jumpYRef.current ?? getScrollY()) + distance;
    // A deletion can leave the view past the end of the content, further than a bounce would.
    const mustScroll = distance !== 0 || jumpYRef.current !== null || y > maxScrollY + REANCHOR_DISTANCE;
    appliedCorrectionRef.current = totalCorrection;
    jumpYRef.current = null;
    if (mustScroll) scrollToY(clamp(y, 0, maxScrollY), false);
  });
  useLayoutEffect(() => synchronizeScrollPosition(), [frame]);

  const scrollToPosition = (
    position: ScorePosition,
    staff: StaffAddress | undefined,
    isPlayback: boolean,
  ) => {
    const mounted = findPlacedSystem(frame, position.measureIndex);
    const placed = mounted ?? placeDistantSystem(frame, position.measureIndex);
    const rect = getColumnRect(frame, placed, position, [staff ?? placed.system.staves[0]]);
    const x = placed.system.isOverfull ? getRevealX(offsetRef.current.x, viewport.width, rect) : 0;
    if (x !== offsetRef.current.x) horizontalRef.current?.scrollTo({ x, animated: false });
    if (mounted && getRevealY(getScrollY(), viewport.height, placed, rect) === getScrollY()) return;
    // A jump, like a page turn in playback, puts the system at the top to show what follows it.
    const preferredY = mounted && !isPlayback ? getScrollY() : placed.top;
    const y = Math.max(0, getRevealY(preferredY, viewport.height, placed, rect));
    if (mounted) return scrollToY(Math.min(y, maxScrollY), true);
    jumpYRef.current = y;
    setAnchor({ measureIndex: position.measureIndex, top: placed.top, scrollY: y });
  };

  return {
    frame,
    viewport,
    verticalRef,
    horizontalRef,
    scrollX,
    getOffset: () => offsetRef.current,
    /** Returns whether the user or playback has moved the view since the last `revealPosition`. */
    hasScrolledAway: () => hasScrolledAwayRef.current,

    revealPosition(position: ScorePosition, staff?: StaffAddress) {
      pauseFollowing();
      hasScrolledAwayRef.current = false;
      scrollToPosition(position, staff, false);
    },

    followPlayhead(position: ScorePosition | null, staff?: StaffAddress) {
      lastInteractionMsRef.current = position && (lastInteractionMsRef.current ?? -Infinity);
      if (!position || Date.now() - (lastInteractionMsRef.current ?? 0) < FOLLOW_PAUSE_MS) return;
      hasScrolledAwayRef.current = true;
      // The playhead can report a measure that an edit has added before that edit is rendered.
      if (position.measureIndex < frame.layout.score.measures.length) scrollToPosition(position, staff, true);
    },

    handleVerticalScroll({ nativeEvent: { contentOffset } }: ScrollEvent) {
      const { y } = contentOffset;
      const expectedY = getScrollY();
      // A scroll that was asked for only ever approaches its target.
      if (Math.abs(y - expectedY) >= Math.abs(offsetRef.current.y - expectedY) + 1) handleUserScroll();
      offsetRef.current = { ...offsetRef.current, y };
      if (Math.abs(y - Math.min(getScrollY(), maxScrollY)) < 1) targetYRef.current = null;
      const isFarFromAnchor = Math.abs(y - anchor.scrollY) > REANCHOR_DISTANCE;
      if (isFarFromAnchor && jumpYRef.current === null) setAnchor(createAnchor(frame, y));
    },

    handleHorizontalScroll({ nativeEvent: { contentOffset } }: ScrollEvent) {
      offsetRef.current = { ...offsetRef.current, x: contentOffset.x };
      scrollX.set(contentOffset.x);
    },

    scrollToX(x: number) {
      handleUserScroll();
      horizontalRef.current?.scrollTo({ x: clamp(x, 0, frame.width - viewport.width), animated: false });
    },

    handleUserScroll,

    /** A scroll to a system that an edit has just added stops at the old end of the content. */
    repeatPendingScroll() {
      if (targetYRef.current !== null)
        verticalRef.current?.scrollTo({ y: targetYRef.current, animated: false });
    },
  };
}
