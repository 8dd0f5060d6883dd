import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Portal } from 'react-native-paper';

import { DOUBLE_TAP_INTERVAL_MS } from '@/src/theme';

/**
 * Covers the screen briefly after it mounts. The second tap of a double tap would otherwise
 * dismiss the menu that the first opened, or press a key under the menu that the first closed.
 */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  if (!isActive) return null;
  return (
    <Portal>
      {/* On Android, gestures pass through a transparent view that has none of its own. */}
      <GestureDetector gesture={Gesture.Tap()}>
        <View testID="double-tap-guard" style={StyleSheet.absoluteFill} />
      </GestureDetector>
    </Portal>
  );
}
