import { compareFractions, ZERO } from '@/src/score/fraction';
import { comparePositions, getMeasureNumber } from '@/src/score/measure';
import type { Score } from '@/src/score/types';
import { EditRefusal, type Edit } from '../command';
import { editScore } from '../editScore';
import { findSelectedNote } from '../selectedEvents';
import {
  createCursor,
  createMeasureCursor,
  createMeasureRange,
  findStaffIndex,
  getMeasureEnd,
  getSelectedNoteIndex,
  listStaves,
  moveAddress,
  type Selection,
} from '../selection';
import { crossBarline, getPaddedEvents, snapAddress } from '../traversal';
import { prepareEntryAddress } from './entry';

/** Moves to the next note or rest of the voice. After entry at the end of the score it appends a measure. */
export function selectNext(score: Score, selection: Selection): Edit {
  if (selection.kind === 'entry') {
    return editScore(score, selection, (draft) => createCursor(prepareEntryAddress(draft, selection)));
  }
  const { address } = selection;
  if (selection.kind === 'range') {
    const end = moveAddress(address, crossBarline(score.measures, selection.end));
    const isAtScoreEnd = comparePositions(end, getMeasureEnd(score, score.measures.length - 1)) === 0;
    return { score, selection: createCursor(snapAddress(score.measures, isAtScoreEnd ? address : end)) };
  }
  const next = getPaddedEvents(score.measures, address).find(
    (event) => compareFractions(event.offset, address.offset) > 0,
  );
  const measureIndex = address.measureIndex + (next ? 0 : 1);
  if (measureIndex === score.measures.length) return { score, selection: createCursor(address) };
  return {
    score,
    selection: createCursor(moveAddress(address, { measureIndex, offset: next?.offset ?? ZERO })),
  };
}

/** Moves to the previous note or rest of the voice. After entry it selects the note just entered. */
export function selectPrevious(score: Score, selection: Selection): Edit {
  const { address } = selection;
  const isAtMeasureStart = address.offset.numerator === 0;
  if (selection.kind !== 'cursor' || (isAtMeasureStart && address.measureIndex === 0)) {
    return { score, selection: createCursor(address) };
  }
  const measureIndex = address.measureIndex - (isAtMeasureStart ? 1 : 0);
  const previous = getPaddedEvents(score.measures, { ...address, measureIndex })
    .filter((event) => isAtMeasureStart || compareFractions(event.offset, address.offset) < 0)
    .at(-1);
  return {
    score,
    selection: createCursor(moveAddress(address, { measureIndex, offset: previous?.offset ?? ZERO })),
  };
}

/** Moves the cursor to another voice. After entry it returns to the start of the measure, to write along it. */
export function selectVoice(score: Score, selection: Selection, voiceNumber: number): Edit {
  if (voiceNumber === selection.address.voiceNumber) return { score, selection };
  const offset = selection.kind === 'entry' ? ZERO : selection.address.offset;
  const address = snapAddress(score.measures, { ...selection.address, voiceNumber, offset });
  return { score, selection: createCursor(address) };
}

/** Moves the cursor one staff down (1) or up (-1), within the part `partId` or the full score. */
export function selectAdjacentStaff(
  score: Score,
  selection: Selection,
  direction: 1 | -1,
  partId: string | null,
): Edit {
  const staves = listStaves(score, partId);
  const staff = staves[findStaffIndex(staves, selection.address) + direction];
  if (!staff) return { score, selection };
  const address = snapAddress(score.measures, { ...selection.address, ...staff, voiceNumber: 1 });
  return { score, selection: createCursor(address) };
}

/** Steps through the notes of the selected chord from the top down, and then back to the whole chord. */
export function selectNextChordNote(score: Score, selection: Selection): Edit {
  const located = findSelectedNote(score, selection);
  if (!located || located.event.notes.length < 2) return { score, selection };
  const noteIndex = (getSelectedNoteIndex(selection) ?? located.event.notes.length) - 1;
  return { score, selection: createCursor(located.address, noteIndex < 0 ? undefined : noteIndex) };
}

/** Moves the cursor to the start of the measure with the printed `measureNumber`. */
export function selectMeasure(score: Score, selection: Selection, measureNumber: number): Edit {
  const firstNumber = getMeasureNumber(score, 0);
  const measureIndex = measureNumber - firstNumber;
  if (!score.measures[measureIndex]) {
    throw new EditRefusal(
      `Choose a measure from ${firstNumber} to ${firstNumber + score.measures.length - 1}`,
    );
  }
  return { score, selection: createMeasureCursor(selection, measureIndex) };
}

/** Selects every measure of the part `partId`, or of the full score. */
export function selectAll(score: Score, _selection: Selection, partId: string | null): Edit {
  const measures = { firstMeasureIndex: 0, lastMeasureIndex: score.measures.length - 1 };
  return { score, selection: createMeasureRange(score, measures, listStaves(score, partId)) };
}
