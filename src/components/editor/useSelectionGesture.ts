import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Gesture } from 'react-native-gesture-handler';

import type { ScoreFrame } from '@/src/components/score-view/scoreFrame';
import type { RangeSelection } from '@/src/editing/selection';
import type { Point } from '@/src/engraving/types';
import { useStores } from '@/src/hooks/useAppContext';
import { useAudition } from '@/src/hooks/useAudition';
import type { EventAddress } from '@/src/score/types';

import { createMeasureRangeBetween, findAddressAt, getTapSelection } from './touchSelection';
import { useDragState } from './useDragState';

const LONG_PRESS_MS = 400;
const MAX_TAP_DISTANCE = 12;

/** A tap moves the cursor. A long press selects a measure, and dragging on selects more. */
export function useSelectionGesture(frame: ScoreFrame, onSelectRange: (range: RangeSelection) => void) {
  const { editor } = useStores();
  const auditionSelection = useAudition();
  const dragAnchor = useDragState<EventAddress>();
  const { score } = frame.layout;

  const selectPoint = (point: Point) => {
    const { selection, select } = editor.getState();
    if (!selection) return;
    select(getTapSelection(frame, point, selection));
    auditionSelection();
  };
  const tap = Gesture.Tap()
    .withTestId('score-tap')
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onEnd((point, isCompleted) => isCompleted && selectPoint(point));
  const drag = Gesture.Pan()
    .withTestId('score-long-press')
    .runOnJS(true)
    .maxPointers(1)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart((point) => {
      const address = findAddressAt(frame, point);
      void impactAsync(ImpactFeedbackStyle.Medium);
      dragAnchor.setValue(address);
      onSelectRange(createMeasureRangeBetween(score, address, address));
    })
    .onUpdate((point) => {
      const anchor = dragAnchor.getValue();
      if (anchor) onSelectRange(createMeasureRangeBetween(score, anchor, findAddressAt(frame, point)));
    })
    .onFinalize(() => dragAnchor.setValue(undefined));
  return Gesture.Race(drag, tap);
}
