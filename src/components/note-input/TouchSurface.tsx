import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector, type TouchData } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import type { NoteInput } from '@/src/editing/noteInput';

import type { TouchTracker } from './touchTracker';

export interface TouchSurfaceProps {
  tracker: TouchTracker;
  /** Returns the input at a point of this view. */
  findInput: (x: number, y: number) => NoteInput | undefined;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Reports every finger by position: Android sends all fingers of a touch to the view under the first. */
export function TouchSurface({ tracker, findInput, style, children }: TouchSurfaceProps) {
  const { pressInput, releasePointer, cancelPointers } = tracker.getState();
  const pressTouches = (touches: TouchData[]) => {
    for (const { id, x, y } of touches) {
      const input = findInput(x, y);
      if (input) pressInput(id, input);
    }
  };
  const gesture = Gesture.Manual()
    .withTestId('input-surface')
    .onTouchesDown((event) => {
      'worklet';
      scheduleOnRN(pressTouches, event.changedTouches);
    })
    .onTouchesUp((event, stateManager) => {
      'worklet';
      for (const touch of event.changedTouches) scheduleOnRN(releasePointer, touch.id);
      // The gesture never activates, which leaves an enclosing scroll view free to take the touch.
      if (event.numberOfTouches === 0) stateManager.fail();
    })
    .onTouchesCancelled(() => {
      'worklet';
      scheduleOnRN(cancelPointers);
    });
  return (
    <GestureDetector gesture={gesture} touchAction="pan-x">
      <View style={style}>{children}</View>
    </GestureDetector>
  );
}
