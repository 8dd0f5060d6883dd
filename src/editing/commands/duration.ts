import type { Duration, Score } from '@/src/score/types';
import { EditRefusal, type Edit } from '../command';
import { editScore } from '../editScore';
import { mapGraceNotes } from '../notes';
import { getSelectedGraceIndex, SELECT_NOTE_MESSAGE } from '../selectedEvents';
import type { Selection } from '../selection';
import { findEventAt } from '../traversal';
import { writeEvent } from '../voiceSpans';

/** Gives the selected event `duration`. A longer one overwrites what follows, a shorter one leaves a rest. */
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
    if (event.duration.base === duration.base && event.duration.dots === duration.dots) return selection;
    const caret = writeEvent(draft, address, { ...event, duration });
    return selection.kind === 'entry' ? { ...selection, caret } : { ...selection, address };
  });
}
