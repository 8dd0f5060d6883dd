import type { ViewProps } from 'react-native';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Returns the props of a view that a screen reader adjusts with a swipe up or down. */
export function getAdjustableProps(label: string, onAdjust: (direction: 1 | -1) => void): ViewProps {
  return {
    accessible: true,
    // `role="slider"` does not give the view the Adjustable trait on iOS.
    accessibilityRole: 'adjustable',
    'aria-label': label,
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) => onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
