import { SPANNER_KINDS } from '@/src/score/enums';
import { comparePositions, getEventEnd } from '@/src/score/measure';
import { findTieTarget } from '@/src/score/ties';
import type { EventAddress, Part, Score, ScoreEvent, SpannerMarker } from '@/src/score/types';
import { updateEvent, updateMeasure, updateStaff } from '@/src/score/update';
import type { Choices } from './choices';

interface LocatedEvent {
  readonly address: EventAddress;
  readonly event: ScoreEvent;
}

/** Returns the events of `part` that have notes, in time order. */
function listChords(score: Score, part: Part): LocatedEvent[] {
  const events = score.measures.flatMap((measure, measureIndex) =>
    measure.parts[part.id].staves.flatMap((staff, staffIndex) =>
      staff.voices.flatMap(({ number: voiceNumber, events }) =>
        events.map((event) => ({
          event,
          address: { partId: part.id, staffIndex, voiceNumber, measureIndex, offset: event.offset },
        })),
      ),
    ),
  );
  return events
    .filter(({ event }) => event.notes.length > 0)
    .sort((left, right) => comparePositions(left.address, right.address));
}

function addMarker(score: Score, address: EventAddress, marker: SpannerMarker): Score {
  return updateMeasure(score, address.measureIndex, (measure) =>
    updateStaff(measure, address, (staff) => ({
      ...staff,
      spannerMarkers: [...(staff.spannerMarkers ?? []), marker],
    })),
  );
}

function addSpanner(choices: Choices, score: Score, chords: readonly LocatedEvent[]): Score {
  const firstIndex = choices.pickInteger(0, chords.length - 1);
  const first = chords[firstIndex];
  const last = chords[Math.min(chords.length - 1, firstIndex + choices.pickInteger(0, 6))];
  const kind = choices.isChosen(2) ? choices.pickOne(SPANNER_KINDS) : 'slur';
  const id = choices.createId('spanner');
  const placement = choices.isChosen(3) && choices.pickOne(['above', 'below'] as const);
  const start: SpannerMarker = {
    id,
    kind,
    edge: 'start',
    offset: first.address.offset,
    ...(placement && { placement }),
  };
  if (kind !== 'slur') {
    const offset = getEventEnd(last.event, score.measures[last.address.measureIndex]);
    const endAddress = { ...last.address, staffIndex: first.address.staffIndex };
    return addMarker(addMarker(score, first.address, start), endAddress, { id, kind, edge: 'end', offset });
  }
  const startsOnGraceNote = first.event.graceNotes !== undefined;
  if (!startsOnGraceNote && comparePositions(first.address, last.address) === 0) return score;
  const slurStart = {
    ...start,
    voiceNumber: first.address.voiceNumber,
    ...(startsOnGraceNote && { graceIndex: 0 }),
  };
  const { offset, voiceNumber } = last.address;
  return addMarker(addMarker(score, first.address, slurStart), last.address, {
    id,
    kind,
    edge: 'end',
    offset,
    voiceNumber,
  });
}

function addTies(choices: Choices, score: Score, { address, event }: LocatedEvent): Score {
  const notes = event.notes.map((note) =>
    findTieTarget(score.measures, address, event, note) && choices.isChosen(2)
      ? { ...note, tieNext: true as const }
      : note,
  );
  return updateEvent(score, address, (current) => ({ ...current, notes }));
}

/** Adds ties, slurs and lines to `part`. */
export function addLinks(choices: Choices, score: Score, part: Part): Score {
  const chords = listChords(score, part);
  let linked = chords.reduce((current, chord) => addTies(choices, current, chord), score);
  for (let count = chords.length > 0 ? choices.pickInteger(0, 3) : 0; count > 0; count--) {
    linked = addSpanner(choices, linked, chords);
  }
  return linked;
}
