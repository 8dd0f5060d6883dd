import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { getAdjustableProps } from '@/src/components/note-input/adjustableProps';
import { Playhead } from '@/src/components/score-view/Playhead';
import { ScoreErrorBoundary } from '@/src/components/score-view/ScoreErrorBoundary';
import { createMeasureSpan } from '@/src/components/score-view/scoreRects';
import { ScoreScrollView } from '@/src/components/score-view/ScoreScrollView';
import { SpanHighlight } from '@/src/components/score-view/SpanHighlight';
import { SystemList } from '@/src/components/score-view/SystemList';
import { useScaledLayout } from '@/src/components/score-view/useScaledLayout';
import { useScoreScroll } from '@/src/components/score-view/useScoreScroll';
import { describeSelection } from '@/src/editing/announcement';
import type { EditState } from '@/src/editing/command';
import { selectNext, selectPrevious } from '@/src/editing/commands/navigation';
import type { RangeSelection } from '@/src/editing/selection';
import { useStores, useStoreValue } from '@/src/hooks/useAppContext';
import { useScoreColors } from '@/src/hooks/useScoreColors';

import { RangeHandles } from './RangeHandles';
import { Cursor, SelectedShapes } from './SelectionOverlay';
import { useRevealSelection } from './useRevealSelection';
import { useSelectionGesture } from './useSelectionGesture';

export interface EditableScoreProps {
  zoomPercent: number;
  onZoom: (zoomPercent: number) => void;
}

function ScoreCanvas({ score, selection, zoomPercent, onZoom }: EditableScoreProps & EditState) {
  const { editor } = useStores();
  const { background } = useScoreColors();
  const view = useStoreValue('editor', (state) => state.view);
  const loopRange = useStoreValue('playback', (state) => state.loopRange);
  const { scaled, viewport, measureViewport } = useScaledLayout(score, view, zoomPercent);
  const scroll = useScoreScroll(scaled, viewport);
  const { frame } = scroll;
  useRevealSelection(scroll, selection, view);

  const selectRange = (range: RangeSelection) => {
    // A drag reports every movement, and most stay within the same note.
    if (JSON.stringify(range) !== JSON.stringify(editor.getState().selection))
      editor.getState().select(range);
  };
  const gesture = useSelectionGesture(frame, selectRange);

  const description = describeSelection(score, selection, view.isConcertPitch);
  useEffect(() => AccessibilityInfo.announceForAccessibility(description), [description]);
  const moveCursor = (direction: 1 | -1) =>
    editor.getState().runCommand(direction > 0 ? selectNext : selectPrevious);

  const size = { width: frame.width, height: frame.height };
  return (
    <View
      {...getAdjustableProps('Score', moveCursor)}
      aria-valuetext={description}
      onLayout={measureViewport}
      style={[styles.canvas, { backgroundColor: background }]}
    >
      <ScoreScrollView scroll={scroll} zoomPercent={zoomPercent} onZoom={onZoom}>
        <View style={size}>
          <GestureDetector
            gesture={gesture}
            touchAction={frame.width > viewport.width ? 'manipulation' : 'pan-y'}
          >
            <View testID="score-content" style={size}>
              {loopRange && score.measures[loopRange.lastMeasureIndex] && (
                <SpanHighlight
                  testID="loop"
                  frame={frame}
                  span={createMeasureSpan(score, loopRange.firstMeasureIndex, loopRange.lastMeasureIndex)}
                  hasBrackets
                />
              )}
              {selection.kind === 'range' ? (
                <SpanHighlight
                  testID="range"
                  frame={frame}
                  span={{ ...selection, start: selection.address }}
                />
              ) : (
                <Cursor frame={frame} selection={selection} />
              )}
              <SystemList frame={frame} />
              {selection.kind !== 'range' && <SelectedShapes frame={frame} selection={selection} />}
              <Playhead
                frame={frame}
                onMove={(position) => scroll.followPlayhead(position, selection.address)}
              />
            </View>
          </GestureDetector>
          {selection.kind === 'range' && (
            <RangeHandles scroll={scroll} range={selection} onSelect={selectRange} />
          )}
        </View>
      </ScoreScrollView>
    </View>
  );
}

/** The open score with its cursor, selection, loop and playhead. */
export function EditableScore(props: EditableScoreProps) {
  const score = useStoreValue('editor', (state) => state.score);
  const selection = useStoreValue('editor', (state) => state.selection);
  if (!score || !selection) return null;
  return (
    <ScoreErrorBoundary resetKey={score}>
      <ScoreCanvas {...props} score={score} selection={selection} />
    </ScoreErrorBoundary>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1 },
});
