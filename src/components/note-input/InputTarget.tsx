import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import type { NoteInput } from '@/src/editing/noteInput';

import { getInputId, isInputHighlighted, type TouchTracker } from './touchTracker';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

export interface InputTargetProps {
  tracker: TouchTracker;
  input: NoteInput;
  label: string;
  style: StyleProp<ViewStyle>;
  highlightStyle?: StyleProp<ViewStyle>;
  renderContent?: (isHighlighted: boolean) => ReactNode;
}

/** One key, fret or pad. Its `TouchSurface` handles fingers, and it handles a screen reader itself. */
export function InputTarget({
  tracker,
  input,
  label,
  style,
  highlightStyle,
  renderContent,
}: InputTargetProps) {
  const inputId = getInputId(input);
  const isHighlighted = useStore(tracker, (state) => isInputHighlighted(state, inputId));
  const activateInput = () => tracker.getState().activateInput(input);
  return (
    <View
      accessible
      role="button"
      aria-label={label}
      aria-selected={isHighlighted}
      // VoiceOver's double tap arrives as the first and TalkBack's as the second.
      onAccessibilityTap={activateInput}
      onAccessibilityAction={activateInput}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      style={[style, isHighlighted && highlightStyle]}
    >
      {renderContent?.(isHighlighted)}
    </View>
  );
}
