import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGestureHandlerEventPayload } from 'react-native-gesture-handler';

import { getSpanRects, type SpanRect } from '@/src/components/score-view/scoreRects';
import type { ScoreScroll } from '@/src/components/score-view/useScoreScroll';
import { createRange } from '@/src/editing/selectedEvents';
import type { RangeSelection } from '@/src/editing/selection';
import type { Point } from '@/src/engraving/types';
import { useScoreColors } from '@/src/hooks/useScoreColors';
import type { EventAddress } from '@/src/score/types';
import { radii, sizes } from '@/src/theme';

import { findAddressAt, getLastRangeAddress } from './touchSelection';
import { useDragState } from './useDragState';

const KNOB_DIAMETER = 14;
const BAR_WIDTH = 2.5;
/** A handle selects from this far inside its corner, where the staff's first or last note is. */
const PROBE_INSET_SPACES = { x: 1.5, y: 3.6 };

export interface RangeHandlesProps {
  scroll: ScoreScroll;
  range: RangeSelection;
  onSelect: (range: RangeSelection) => void;
}

interface RangeHandleProps extends RangeHandlesProps {
  edge: 'start' | 'end';
  rect: SpanRect;
}

interface Drag {
  readonly anchor: EventAddress;
  /** From the finger on the screen to the point of the viewport that the handle selects. */
  readonly displacement: Point;
}

function RangeHandle({ scroll, range, edge, rect, onSelect }: RangeHandleProps) {
  const { frame, getOffset } = scroll;
  const { score } = frame.layout;
  const color = useScoreColors().selection;
  const dragState = useDragState<Drag>();
  const isStart = edge === 'start';
  const corner = isStart ? rect : { x: rect.x + rect.width, y: rect.y + rect.height };
  const inwardSpace = isStart ? frame.staffSpace : -frame.staffSpace;
  const selectToFinger = ({ absoluteX, absoluteY }: PanGestureHandlerEventPayload) => {
    const drag = dragState.getValue();
    if (!drag) return;
    const x = absoluteX + drag.displacement.x + getOffset().x;
    const y = absoluteY + drag.displacement.y + getOffset().y;
    onSelect(createRange(score, drag.anchor, findAddressAt(frame, { x, y })));
  };
  const gesture = Gesture.Pan()
    .withTestId(`range-${edge}`)
    .runOnJS(true)
    // Activates on touch: with a threshold, a drag that starts fast is lost.
    .minDistance(0)
    .onBegin(({ absoluteX, absoluteY }) => {
      const x = corner.x + PROBE_INSET_SPACES.x * inwardSpace - getOffset().x - absoluteX;
      const y = corner.y + PROBE_INSET_SPACES.y * inwardSpace - getOffset().y - absoluteY;
      dragState.setValue({
        anchor: isStart ? getLastRangeAddress(score, range) : range.address,
        displacement: { x, y },
      });
    })
    .onUpdate(selectToFinger)
    .onFinalize(() => dragState.setValue(undefined));
  const targetPosition = { left: corner.x - sizes.touchTarget / 2, top: corner.y - sizes.touchTarget / 2 };
  return (
    <>
      <View
        style={[
          styles.bar,
          { left: corner.x - BAR_WIDTH / 2, top: rect.y, height: rect.height, backgroundColor: color },
        ]}
      />
      <GestureDetector gesture={gesture}>
        <View testID={`range-${edge}`} style={[styles.target, targetPosition]}>
          <View style={[styles.knob, { backgroundColor: color }]} />
        </View>
      </GestureDetector>
    </>
  );
}

/** The two handles that resize a range by beats and by staves. */
export function RangeHandles(props: RangeHandlesProps) {
  const { address, end, staves } = props.range;
  const rects = getSpanRects(props.scroll.frame, { start: address, end, staves });
  const startRect = rects.find((rect) => rect.hasStart);
  const endRect = rects.find((rect) => rect.hasEnd);
  return (
    <>
      {startRect && <RangeHandle {...props} edge="start" rect={startRect} />}
      {endRect && <RangeHandle {...props} edge="end" rect={endRect} />}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', width: BAR_WIDTH, pointerEvents: 'none' },
  target: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: { width: KNOB_DIAMETER, height: KNOB_DIAMETER, borderRadius: radii.pill },
});
