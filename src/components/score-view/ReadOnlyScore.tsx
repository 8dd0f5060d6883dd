import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useScoreColors } from '@/src/hooks/useScoreColors';
import { ZERO } from '@/src/score/fraction';
import { FULL_SCORE_VIEW } from '@/src/score/parts';
import type { Score, ScorePosition, ScoreViewOptions } from '@/src/score/types';

import { Playhead } from './Playhead';
import { ScoreErrorBoundary } from './ScoreErrorBoundary';
import { createFrame, START_ANCHOR, type ScoreFrame } from './scoreFrame';
import { createMeasureSpan } from './scoreRects';
import { ScoreScrollView } from './ScoreScrollView';
import { SpanHighlight } from './SpanHighlight';
import { SystemList } from './SystemList';
import { useScaledLayout } from './useScaledLayout';
import { useScoreScroll } from './useScoreScroll';

/** An inline score sits in a card, which is narrower than the screen. */
const INLINE_ZOOM_PERCENT = 88;

export interface ReadOnlyScoreProps {
  /** Shows a playhead while the playback store previews this object. */
  score: Score;
  /** What a screen reader says for the picture. */
  label: string;
  view?: ScoreViewOptions;
  /** Measures to highlight. A scrolling score opens at the first of them. */
  markedMeasureIds?: ReadonlySet<string>;
  /** Shows a short score at its full height, inside a screen that scrolls. Otherwise it fills its parent. */
  isInline?: boolean;
}

interface ScorePictureProps extends ReadOnlyScoreProps {
  frame: ScoreFrame;
  onPlayheadMove?: (position: ScorePosition | null) => void;
}

function ScorePicture({ frame, score, label, markedMeasureIds, onPlayheadMove }: ScorePictureProps) {
  const markedIndexes = frame.systems
    .flatMap(({ system }) => system.measures.map((box) => box.measureIndex))
    .filter((measureIndex) => markedMeasureIds?.has(score.measures[measureIndex].id));
  return (
    <View accessible role="img" aria-label={label} style={{ width: frame.width, height: frame.height }}>
      {markedIndexes.map((index) => (
        <SpanHighlight
          key={index}
          testID="marked-measure"
          frame={frame}
          span={createMeasureSpan(score, index, index)}
        />
      ))}
      <SystemList frame={frame} />
      <Playhead frame={frame} previewedScore={score} onMove={onPlayheadMove} />
    </View>
  );
}

function InlineScore(props: ReadOnlyScoreProps) {
  const { background } = useScoreColors();
  const { scaled, viewport, measureViewport } = useScaledLayout(
    props.score,
    props.view ?? FULL_SCORE_VIEW,
    INLINE_ZOOM_PERCENT,
  );
  const frame = useMemo(
    () => createFrame(scaled, START_ANCHOR, { width: viewport.width, height: Infinity }),
    [scaled, viewport.width],
  );
  return (
    <View onLayout={measureViewport} style={{ backgroundColor: background }}>
      <ScrollView horizontal alwaysBounceHorizontal={false}>
        <ScorePicture {...props} frame={frame} />
      </ScrollView>
    </View>
  );
}

function ScrollingScore(props: ReadOnlyScoreProps) {
  const { score, markedMeasureIds } = props;
  const { background } = useScoreColors();
  const [zoomPercent, setZoomPercent] = useState(100);
  const { scaled, viewport, measureViewport } = useScaledLayout(
    props.score,
    props.view ?? FULL_SCORE_VIEW,
    zoomPercent,
  );
  const scroll = useScoreScroll(scaled, viewport);
  const firstMarkedIndex = score.measures.findIndex(({ id }) => markedMeasureIds?.has(id));
  const revealMeasure = useEffectEvent((measureIndex: number) =>
    scroll.revealPosition({ measureIndex, offset: ZERO }),
  );
  useEffect(() => {
    if (firstMarkedIndex >= 0) revealMeasure(firstMarkedIndex);
  }, [firstMarkedIndex, viewport]);
  return (
    <View onLayout={measureViewport} style={[styles.fill, { backgroundColor: background }]}>
      <ScoreScrollView scroll={scroll} zoomPercent={zoomPercent} onZoom={setZoomPercent}>
        <ScorePicture {...props} frame={scroll.frame} onPlayheadMove={scroll.followPlayhead} />
      </ScoreScrollView>
    </View>
  );
}

/** A score that can be read and heard but not edited: a stored version, or an example. */
export function ReadOnlyScore(props: ReadOnlyScoreProps) {
  return (
    <ScoreErrorBoundary resetKey={props.score}>
      {props.isInline ? <InlineScore {...props} /> : <ScrollingScore {...props} />}
    </ScoreErrorBoundary>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
