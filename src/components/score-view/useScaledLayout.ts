import { useMemo, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { createScreenEngraver } from '@/src/engraving/screenLayout';
import type { Score, ScoreViewOptions } from '@/src/score/types';

import { getDefaultStaffSpace, getFormFactor } from './formFactor';
import { SIDE_MARGIN, type Size } from './scoreFrame';

/** Lays `score` out for the view that is given `measureViewport` as its `onLayout`. */
export function useScaledLayout(score: Score, view: ScoreViewOptions, zoomPercent: number) {
  // The score usually has the width of the window, so the first render can already engrave it.
  const windowSize = useWindowDimensions();
  const [viewport, setViewport] = useState<Size>(windowSize);
  const staffSpace = (getDefaultStaffSpace(getFormFactor(windowSize), score, view) * zoomPercent) / 100;
  const widthSpaces = (viewport.width - 2 * SIDE_MARGIN) / staffSpace;
  const engraver = useMemo(() => createScreenEngraver(view, widthSpaces), [view, widthSpaces]);
  const scaled = useMemo(
    () => ({ layout: engraver.layOut(score), staffSpace }),
    [engraver, score, staffSpace],
  );
  const measureViewport = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A screen that is covered by another can report no width.
    if (layout.width > 2 * SIDE_MARGIN) setViewport({ width: layout.width, height: layout.height });
  };
  return { scaled, viewport, measureViewport };
}
