import type { SpannerKind } from '@/src/score/types';

import { composeFigure } from '../figures/compose';
import { getGlyph } from '../figures/glyphs';
import { createDashedLine, createHook, createRectangle } from '../figures/strokes';
import type { MusicGlyphName } from '../fonts/musicGlyphs.generated';
import { DOWN, UP, type Side } from '../side';
import { LINE, SCALE, THICKNESS } from '../style';
import type { Figure, PlacedFigure } from '../types';
import { drawAlignedMarks, type PendingMark } from './alignedMarks';
import type { PartCanvas } from './partCanvas';
import { getLineExtent, type SpannerSegment } from './spanners';

const OCTAVE_LINES: Partial<Record<SpannerKind, { glyph: MusicGlyphName; side: Side }>> = {
  '8va': { glyph: 'ottavaAlta', side: UP },
  '15ma': { glyph: 'quindicesimaAlta', side: UP },
  '8vb': { glyph: 'ottavaBassaVb', side: DOWN },
  '15mb': { glyph: 'quindicesimaBassaMb', side: DOWN },
};

const SIGN_GAP_SPACES = 0.3;
const MIN_LINE_SPACES = 1;

function createOctaveLine(sign: Figure, side: Side, width: number, hasEnd: boolean): Figure {
  const pieces: PlacedFigure[] = [{ x: 0, y: 0, figure: sign }];
  const lineX = sign.right + SIGN_GAP_SPACES;
  const y = side === UP ? sign.top + SIGN_GAP_SPACES : -THICKNESS.line;
  if (width - lineX >= MIN_LINE_SPACES) {
    pieces.push({ x: lineX, y, figure: createDashedLine(width - lineX, 'x', THICKNESS.line) });
    if (hasEnd) pieces.push({ x: width - THICKNESS.line, y, figure: createHook(-side * LINE.hook) });
  }
  return composeFigure(pieces);
}

/** Draws `segment` if it is an octave line. */
export function drawOctaveLine(part: PartCanvas, segment: SpannerSegment): void {
  const style = OCTAVE_LINES[segment.startMarker.kind];
  const extent = style && getLineExtent(part, segment);
  if (!style || !extent) return;
  const canvas = part.staves[segment.staffIndex];
  const sign = getGlyph(style.glyph, SCALE.octaveSign);
  const figure = createOctaveLine(sign, style.side, extent.right - extent.left, segment.end !== undefined);
  drawAlignedMarks(
    canvas,
    style.side,
    [{ kind: 'line', figure, x: canvas.fitX(figure, extent.left), mark: segment.mark }],
    0,
  );
}

/** Returns "Ped." and a line to the release. A pedalling too short for the sign is a bracket. */
function createPedalLine({ start, end }: SpannerSegment, width: number): Figure {
  const sign = getGlyph('keyboardPedalPed', SCALE.pedalSign);
  const hasSign = start !== undefined && width >= sign.right + MIN_LINE_SPACES;
  const lineX = hasSign ? sign.right + SIGN_GAP_SPACES : 0;
  const hook = createHook(-LINE.hook);
  const y = -THICKNESS.line;
  const pieces: PlacedFigure[] = [{ x: lineX, y, figure: createRectangle(width - lineX, THICKNESS.line) }];
  if (start) pieces.push(hasSign ? { x: 0, y: 0, figure: sign } : { x: 0, y, figure: hook });
  if (end) pieces.push({ x: width - THICKNESS.line, y, figure: hook });
  return composeFigure(pieces);
}

/** Draws all pedal lines on one level below the part's lowest notation staff. */
export function drawPedalLines(part: PartCanvas, segments: readonly SpannerSegment[]): void {
  const canvas = part.staves[part.part.staffCount - 1];
  const marks: PendingMark[] = [];
  for (const segment of segments) {
    const extent = segment.startMarker.kind === 'pedal' && getLineExtent(part, segment);
    if (!extent) continue;
    const figure = createPedalLine(segment, Math.max(MIN_LINE_SPACES, extent.right - extent.left));
    marks.push({ kind: 'line', figure, x: canvas.fitX(figure, extent.left), mark: segment.mark });
  }
  drawAlignedMarks(canvas, DOWN, marks, Infinity);
}
