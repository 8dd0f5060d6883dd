import { convertToRect } from '@/src/components/score-view/scoreRects';
import { createCursor, createMeasureRange, createStartCursor, listStaves } from '@/src/editing/selection';
import { getShapeBounds } from '@/src/engraving/drawing';
import type { ShapeKind } from '@/src/engraving/types';
import { buildScore } from '@/src/score/buildScore';
import { createFraction } from '@/src/score/fraction';
import { FULL_SCORE_VIEW } from '@/src/score/parts';
import { createTestFrame } from '@/testing/editor/createTestFrame';

import { getLastRangeAddress, getTapSelection } from '../touchSelection';

const score = buildScore([{ instrument: 'flute', staves: ['D5/2 C4+G5/2 | '] }]);
const frame = createTestFrame(score);
const startCursor = createStartCursor(score, FULL_SCORE_VIEW);
const chordAddress = { ...startCursor.address, offset: createFraction(1, 2) };

function getShapeCenter(kind: ShapeKind, noteIndex?: number) {
  const [placed] = frame.systems;
  const [shape] = placed.system.shapes.filter(
    (candidate) => candidate.kind === kind && candidate.noteIndex === noteIndex,
  );
  const { x, y, width, height } = convertToRect(frame, placed, getShapeBounds(shape));
  return { x: x + width / 2, y: y + height / 2 };
}

it('selects a whole chord with the first tap', () => {
  expect(getTapSelection(frame, getShapeCenter('notehead', 1), startCursor)).toEqual(
    createCursor(chordAddress),
  );
});

it('selects one note of the chord with a second tap', () => {
  const selection = getTapSelection(frame, getShapeCenter('notehead', 1), createCursor(chordAddress));

  expect(selection).toEqual(createCursor(chordAddress, 1));
});

it('keeps the chosen voice in an empty measure', () => {
  const inVoiceTwo = createCursor({ ...startCursor.address, voiceNumber: 2 });

  const { address } = getTapSelection(frame, getShapeCenter('rest'), inVoiceTwo);

  expect(address).toMatchObject({ measureIndex: 1, voiceNumber: 2 });
});

it('selects a tapped mark', () => {
  const selection = getTapSelection(frame, getShapeCenter('direction'), startCursor);

  expect(selection).toMatchObject({ kind: 'mark', mark: { direction: { kind: 'tempo' } } });
});

it('anchors the start handle at the last note of the range', () => {
  const range = createMeasureRange(score, { firstMeasureIndex: 0, lastMeasureIndex: 0 }, listStaves(score));

  expect(getLastRangeAddress(score, range)).toEqual(chordAddress);
});
