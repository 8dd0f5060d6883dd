import { addFractions, areFractionsEqual, convertToNumber } from '@/src/score/fraction';
import { comparePitches } from '@/src/score/pitch';
import type { ScoreEvent } from '@/src/score/types';
import { setField } from './fields';
import type { PassageEvent, StaffPassage, Timeline } from './passage';
import { isFullyTied } from './traversal';

const PLAIN_EVENT_FIELDS = ['offset', 'duration', 'notes', 'isMeasureRest'];

function hasNoMarks(event: ScoreEvent): boolean {
  return (
    Object.keys(event).every((key) => PLAIN_EVENT_FIELDS.includes(key)) &&
    event.notes.every((note) => !note.fingering)
  );
}

/** Returns whether the end of `event` carries nothing that needs it to stay a separate note. */
function canExtend({
  duration,
  hasFermata,
  trailingGraceNotes,
  tremolo,
  isHidden,
  isCue,
}: ScoreEvent): boolean {
  return !(duration.tuplet || hasFermata || trailingGraceNotes || tremolo || isHidden || isCue);
}

function canJoin(left: PassageEvent, right: PassageEvent): boolean {
  const { notes } = left.event;
  return (
    isFullyTied(left.event) &&
    notes.length === right.event.notes.length &&
    notes.every((note, index) => comparePitches(note.pitch, right.event.notes[index].pitch) === 0) &&
    canExtend(left.event) &&
    !right.event.duration.tuplet &&
    hasNoMarks(right.event) &&
    areFractionsEqual(addFractions(left.offset, left.length), right.offset)
  );
}

function joinEvents(left: PassageEvent, right: PassageEvent): PassageEvent {
  const notes = left.event.notes.map((note, index) =>
    setField(note, 'tieNext', right.event.notes[index].tieNext),
  );
  return {
    offset: left.offset,
    length: addFractions(left.length, right.length),
    event: { ...left.event, notes },
  };
}

/** Drops plain measure rests and joins the notes that an old barline split, so that changing back restores them. */
export function removeBarlineSplits(passage: StaffPassage, timeline: Timeline): StaffPassage {
  const joinableOffsets = new Set(timeline.map(({ shift }) => convertToNumber(shift)));
  for (const marker of passage.spannerMarkers) {
    if (marker.kind === 'slur') joinableOffsets.delete(convertToNumber(marker.offset));
  }
  const voices = passage.voices.map((voice) => {
    const events: PassageEvent[] = [];
    for (const current of voice.events) {
      if (current.event.isMeasureRest && hasNoMarks(current.event)) continue;
      const previous = events.at(-1);
      const isJoined =
        previous && canJoin(previous, current) && joinableOffsets.has(convertToNumber(current.offset));
      if (isJoined) events[events.length - 1] = joinEvents(previous, current);
      else events.push(current);
    }
    return { ...voice, events };
  });
  return { ...passage, voices: voices.filter((voice) => voice.events.length > 0) };
}
