import { comparePositions, findEvent } from '../measure';
import { formatPitch } from '../pitch';
import { findTieTarget } from '../ties';
import type { Part, Score, ScorePosition, SpannerMarker } from '../types';
import type { ReportViolation } from './checks';

type LocatedMarker = SpannerMarker & ScorePosition;

/** Checks that every spanner of `part` has two ends in order, and that a slur's ends are on notes. */
export function checkSpanners(score: Score, part: Part, report: ReportViolation): void {
  const markersById = new Map<string, LocatedMarker[]>();
  score.measures.forEach((measure, measureIndex) => {
    measure.parts[part.id].staves.forEach((staff, staffIndex) => {
      for (const marker of staff.spannerMarkers ?? []) {
        markersById.set(marker.id, [...(markersById.get(marker.id) ?? []), { ...marker, measureIndex }]);
        if (marker.kind !== 'slur') continue;
        const { offset, voiceNumber = 0, graceIndex } = marker;
        const event = findEvent(score, { partId: part.id, staffIndex, voiceNumber, measureIndex, offset });
        const graceNotes = [...(event?.graceNotes ?? []), ...(event?.trailingGraceNotes ?? [])];
        const chord = graceIndex === undefined ? event : graceNotes[graceIndex];
        if (!chord?.notes.length) report(`slur ${marker.id} has no note in measure ${measureIndex}`);
      }
    });
  });
  markersById.forEach((markers, id) => {
    const start = markers.find((marker) => marker.edge === 'start');
    const end = markers.find((marker) => marker.edge === 'end');
    if (markers.length !== 2 || !start || !end || start.kind !== end.kind) {
      report(`spanner ${id} does not have one start and one end of the same kind`);
    } else if (comparePositions(start, end) > 0) {
      report(`spanner ${id} ends before it starts`);
    }
  });
}

/** Checks that every tie of `part` reaches a note of equal sound. */
export function checkTies(score: Score, part: Part, report: ReportViolation): void {
  score.measures.forEach((measure, measureIndex) => {
    measure.parts[part.id].staves.forEach((staff, staffIndex) => {
      for (const voice of staff.voices) {
        for (const event of voice.events) {
          for (const note of event.notes) {
            if (!note.tieNext) continue;
            const address = {
              partId: part.id,
              staffIndex,
              voiceNumber: voice.number,
              measureIndex,
              offset: event.offset,
            };
            if (!findTieTarget(score.measures, address, event, note)) {
              report(`tie from ${formatPitch(note.pitch)} in measure ${measureIndex} reaches no note`);
            }
          }
        }
      }
    });
  });
}
