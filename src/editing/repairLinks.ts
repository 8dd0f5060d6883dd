import { areFractionsEqual } from '@/src/score/fraction';
import { comparePositions } from '@/src/score/measure';
import { findTieTarget } from '@/src/score/ties';
import type { MeasureStaff, Note, ScoreEvent, Voice } from '@/src/score/types';
import { mapStaffEvents, type ScoreDraft } from './draft';
import { mapItems, setField } from './fields';
import { listGraceNotes } from './notes';
import { areAddressesEqual } from './selection';
import {
  getOppositeEnd,
  listSpannerEnds,
  moveSpannerEnd,
  removeSpanner,
  type SpannerEnd,
} from './spannerEnds';
import { findEventAt, findNextEvent, findPreviousEvent, hasNotes } from './traversal';

function isTied(note: Note): boolean {
  return note.tieNext === true;
}

function isLinked(event: ScoreEvent): boolean {
  return event.tremolo !== undefined || event.notes.some(isTied);
}

function hasLinkedEvents(voice: Voice): boolean {
  return voice.events.some(isLinked);
}

function hasSpannerMarkers(staff: MeasureStaff): boolean {
  return staff.spannerMarkers !== undefined;
}

function removeUnpairedTremolo(event: ScoreEvent, { events }: Voice): ScoreEvent {
  if (!event.tremolo || event.tremolo.kind === 'single') return event;
  const isStart = event.tremolo.kind === 'start';
  const partner: ScoreEvent | undefined = events[events.indexOf(event) + (isStart ? 1 : -1)];
  const isPaired = partner?.tremolo?.kind === (isStart ? 'stop' : 'start');
  return isPaired ? event : setField(event, 'tremolo', undefined);
}

function repairEvents(draft: ScoreDraft, measureIndex: number, partId: string): void {
  const { staves } = draft.measures[measureIndex].parts[partId];
  for (let staffIndex = 0; staffIndex < staves.length; staffIndex++) {
    if (!staves[staffIndex].voices.some(hasLinkedEvents)) continue;
    draft.updateStaff(measureIndex, { partId, staffIndex }, (staff) =>
      mapStaffEvents(staff, (original, voice) => {
        const event = removeUnpairedTremolo(original, voice);
        if (!event.notes.some(isTied)) return event;
        const address = { partId, staffIndex, voiceNumber: voice.number, measureIndex, offset: event.offset };
        const notes = mapItems(event.notes, (note) =>
          note.tieNext && !findTieTarget(draft.measures, address, event, note)
            ? setField(note, 'tieNext', undefined)
            : note,
        );
        return setField(event, 'notes', notes);
      }),
    );
  }
}

function isDetachedSlurEnd(draft: ScoreDraft, { address, marker }: SpannerEnd): boolean {
  if (marker.kind !== 'slur') return false;
  const event = findEventAt(draft.measures, address)?.event;
  if (!event || !areFractionsEqual(event.offset, address.offset)) return true;
  if (marker.graceIndex === undefined) return !hasNotes(event);
  return !listGraceNotes(event)[marker.graceIndex]?.notes.length;
}

/** Deleting measures can move one end of a slur onto the note of its other end. */
function isCollapsedSlurEnd(end: SpannerEnd, ends: readonly SpannerEnd[]): boolean {
  const isOppositeEnd = (other: SpannerEnd) => other !== end && other.marker.id === end.marker.id;
  const opposite = end.marker.kind === 'slur' ? ends.find(isOppositeEnd) : undefined;
  return (
    opposite !== undefined &&
    opposite.marker.graceIndex === end.marker.graceIndex &&
    areAddressesEqual(opposite.address, end.address)
  );
}

/** Moves a slur's end inward to the nearest note, or removes the slur when it would join no two notes. */
function reattachSlurEnd(draft: ScoreDraft, end: SpannerEnd): void {
  const opposite = getOppositeEnd(draft.measures, end).address;
  const direction = end.marker.edge === 'start' ? 1 : -1;
  const findNeighbor = direction > 0 ? findNextEvent : findPreviousEvent;
  const target =
    end.marker.graceIndex === undefined &&
    findNeighbor(draft.measures, end.address, hasNotes, opposite.measureIndex);
  if (target && comparePositions(opposite, target.address) * direction > 0) {
    moveSpannerEnd(draft, end, target.address);
  } else {
    removeSpanner(draft, end);
  }
}

function repairSlurs(draft: ScoreDraft, measureIndex: number, partId: string): void {
  while (draft.measures[measureIndex].parts[partId].staves.some(hasSpannerMarkers)) {
    const ends = listSpannerEnds(draft.measures, measureIndex, partId);
    const detachedEnd = ends.find((end) => isDetachedSlurEnd(draft, end) || isCollapsedSlurEnd(end, ends));
    if (!detachedEnd) return;
    reattachSlurEnd(draft, detachedEnd);
  }
}

/** Restores the invariants that link events to each other, in and before the changed measures of `draft`. */
export function repairLinks(draft: ScoreDraft): void {
  const changes = new Map([...draft.changedPartIds].map(([index, partIds]) => [index, new Set(partIds)]));
  changes.forEach((partIds, measureIndex) => {
    const previousPartIds = changes.get(measureIndex - 1);
    for (const partId of partIds) {
      repairSlurs(draft, measureIndex, partId);
      repairEvents(draft, measureIndex, partId);
      if (measureIndex > 0 && !previousPartIds?.has(partId)) repairEvents(draft, measureIndex - 1, partId);
    }
  });
}
