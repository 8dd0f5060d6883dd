import { StyleSheet, View } from 'react-native';

import { DrawingView, MAX_SVG_SIZE } from '@/src/components/score-view/DrawingView';
import {
  findPlacedSystem,
  SIDE_MARGIN,
  type PlacedSystem,
  type ScoreFrame,
} from '@/src/components/score-view/scoreFrame';
import { getColumnRect, getStavesExtent } from '@/src/components/score-view/scoreRects';
import { getRectStyle } from '@/src/components/score-view/SpanHighlight';
import { findSelectedNote } from '@/src/editing/selectedEvents';
import { getSelectedNoteIndex, type RangeSelection, type Selection } from '@/src/editing/selection';
import { drawEvent, drawMark, getPositionX } from '@/src/engraving/geometry';
import { clamp } from '@/src/engraving/numbers';
import type { Tile } from '@/src/engraving/types';
import { useScoreColors } from '@/src/hooks/useScoreColors';

const CARET_WIDTH = 2.5;

type PointSelection = Exclude<Selection, RangeSelection>;

export interface SelectionOverlayProps {
  frame: ScoreFrame;
  selection: PointSelection;
}

/** Returns the selected shapes in a tile around them that is no larger than one `Svg` may be. */
function drawSelection(
  { staffSpace }: ScoreFrame,
  { system }: PlacedSystem,
  selection: PointSelection,
): Tile {
  const { address } = selection;
  const drawing =
    selection.kind === 'mark'
      ? drawMark(system, selection)
      : drawEvent(system, address, getSelectedNoteIndex(selection));
  const width = Math.min(system.width, MAX_SVG_SIZE.width / staffSpace);
  const height = Math.min(system.height, MAX_SVG_SIZE.height / staffSpace);
  const { top, bottom } = getStavesExtent(system, [address]);
  const x = clamp((getPositionX(system, address) ?? 0) - width / 2, 0, system.width - width);
  const y = clamp((top + bottom - height) / 2, 0, system.height - height);
  return { ...drawing, x, y, width, height };
}

/** Shows where the next note goes: the column of the selected note or rest, or a caret after the note just entered. */
export function Cursor({ frame, selection }: SelectionOverlayProps) {
  const colors = useScoreColors();
  const position = selection.kind === 'entry' ? selection.caret : selection.address;
  const placed = findPlacedSystem(frame, position.measureIndex);
  if (!placed || selection.kind === 'mark') return null;
  const rect = getColumnRect(frame, placed, position, [selection.address]);
  const isCaret = selection.kind === 'entry';
  // A selected note is coloured, and a bar beside it would read as a second stem.
  const hasBar = isCaret || !findSelectedNote(frame.layout.score, selection);
  return (
    <View
      testID="cursor"
      style={[
        getRectStyle(isCaret ? { ...rect, width: CARET_WIDTH } : rect),
        styles.cursor,
        hasBar && styles.bar,
        { backgroundColor: colors.selectionSurface, borderColor: colors.selection },
      ]}
    />
  );
}

/** Draws the selected note or mark again, in the selection colour. */
export function SelectedShapes({ frame, selection }: SelectionOverlayProps) {
  const colors = useScoreColors();
  const { measureIndex } = selection.address;
  // A slur or line can cross into other systems.
  const systems = frame.systems.filter(
    (placed) =>
      placed === findPlacedSystem(frame, measureIndex) ||
      (selection.kind === 'mark' && selection.mark.kind === 'spanner'),
  );
  return systems.map((placed) => {
    const tile = drawSelection(frame, placed, selection);
    if (tile.inkPath === '' && tile.textRuns.length === 0) return null;
    return (
      <View key={placed.key} style={[styles.system, { top: placed.top }]}>
        <DrawingView
          tile={tile}
          staffSpace={frame.staffSpace}
          inkColor={colors.selection}
          warningColor={colors.outOfRange}
          isOverprint
        />
      </View>
    );
  });
}

const styles = StyleSheet.create({
  cursor: { borderRadius: 2 },
  bar: { borderLeftWidth: CARET_WIDTH },
  system: { position: 'absolute', left: SIDE_MARGIN, pointerEvents: 'none' },
});
