import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useScoreColors } from '@/src/hooks/useScoreColors';

import type { Rect, ScoreFrame } from './scoreFrame';
import { getSpanRects, type ScoreSpan } from './scoreRects';

const BRACKET_WIDTH = 2.5;

export function getRectStyle({ x, y, width, height }: Rect): ViewStyle {
  return { position: 'absolute', left: x, top: y, width, height, pointerEvents: 'none' };
}

export interface SpanHighlightProps {
  frame: ScoreFrame;
  span: ScoreSpan;
  /** Draws brackets at both ends, as for a loop. */
  hasBrackets?: boolean;
  testID: string;
}

export function SpanHighlight({ frame, span, hasBrackets = false, testID }: SpanHighlightProps) {
  const { selection, selectionSurface } = useScoreColors();
  return getSpanRects(frame, span).map((rect) => (
    <View
      key={rect.key}
      testID={testID}
      style={[
        getRectStyle(rect),
        { backgroundColor: selectionSurface, borderColor: selection },
        hasBrackets && rect.hasStart && styles.startBracket,
        hasBrackets && rect.hasEnd && styles.endBracket,
      ]}
    />
  ));
}

const styles = StyleSheet.create({
  startBracket: { borderLeftWidth: BRACKET_WIDTH, borderTopLeftRadius: 6, borderBottomLeftRadius: 6 },
  endBracket: { borderRightWidth: BRACKET_WIDTH, borderTopRightRadius: 6, borderBottomRightRadius: 6 },
});
