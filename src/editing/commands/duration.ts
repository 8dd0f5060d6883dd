import { comparePositions } from '@/src/score/measure';
import type { Duration, EventAddress, Score } from '@/src/score/types';
import { moveAttachedMarks } from '../attachedMarks';
import { EditRefusal, type Edit } from '../command';
import type { ScoreDraft } from '../draft';
import { editScore } from '../editScore';
import { areNoteValuesEqual, mapGraceNotes } from '../notes';
import { getSelectedGraceIndex, SELECT_NOTE_MESSAGE } from '../selectedEvents';
import { moveAddress, type Selection } from '../selection';
import { createPieces, splitMeasureSpan } from '../splitEvent';
import { findEventAt, getEndPosition, hasNotes } from '../traversal';
import { createTupletPieces, findTupletsAt, replaceSpan, writeEvent } from '../voiceSpans';

/** Restores the note that the event lengthened from `start` to `end` covers in part. It now starts at `end`. */
function restoreOverlappedNote(draft: ScoreDraft, start: EventAddress, end: EventAddress): void {
  const { measures } = draft.original;
  const { measureIndex } = end;
  const overlapped = measureIndex < measures.length && findEventAt(measures, end);
  if (!overlapped || !hasNotes(overlapped.event)) return;
  const { address, event } = overlapped;
  if (comparePositions(address, start) <= 0 || comparePositions(address, end) === 0) return;
  const enclosingTuplets = findTupletsAt(draft.measures, end);
  const isTupletRemoved = findTupletsAt(measures, end).length !== enclosingTuplets.length;
  if (isTupletRemoved) return;
  const span = { start: end.offset, end: getEndPosition(measures, overlapped).offset };
  const events =
    enclosingTuplets.length > 0
      ? createTupletPieces(event, span, enclosingTuplets)
      : createPieces(event, span.start, splitMeasureSpan(measures, measureIndex, span));
  replaceSpan(draft, end, { measureIndex, ...span, events, enclosingTuplets });
  moveAttachedMarks(draft, end, [{ from: event.offset, to: span.start }]);
}

/** Gives the selected event `duration`. A longer one takes its time from what follows, a shorter one leaves a rest. */
export function changeDuration(score: Score, selection: Selection, duration: Duration): Edit {
  const located = findEventAt(score.measures, selection.address);
  if (!located || selection.kind === 'range') throw new EditRefusal(SELECT_NOTE_MESSAGE);
  const { address, event } = located;
  const graceIndex = getSelectedGraceIndex(selection);
  return editScore(score, selection, (draft) => {
    if (graceIndex !== undefined) {
      draft.updateEvent(address, () =>
        mapGraceNotes(event, (grace, index) => (index === graceIndex ? { ...grace, duration } : grace)),
      );
      return selection;
    }
    if (areNoteValuesEqual(event.duration, duration)) return selection;
    const caret = writeEvent(draft, address, { ...event, duration });
    restoreOverlappedNote(draft, address, moveAddress(address, caret));
    return selection.kind === 'entry' ? { ...selection, caret } : { ...selection, address };
  });
}
