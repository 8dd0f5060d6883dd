import { areClefsEqual, getFinalClef } from '@/src/score/clef';
import { compareFractions } from '@/src/score/fraction';
import { getStaff } from '@/src/score/measure';
import type { EventAddress, Fraction, Measure, Score, ScoreEvent } from '@/src/score/types';
import type { Mark, SingleMarkKind } from './markTypes';
import { listGraceNotes } from './notes';
import { isDirectionInSpan, isLineEnd } from './passage';
import { createRange } from './selectedEvents';
import { listSpannerEnds, type SpannerEnd } from './spannerEnds';
import { isInSpan, type Span } from './spans';
import { findEventAt, getPaddedEventAt } from './traversal';
import { findTupletsAt } from './voiceSpans';

/** Returns the time that the note or rest at `address` takes in its measure. */
function getEventSpan(score: Score, address: EventAddress): Span {
  const start = getPaddedEventAt(score.measures, address).address.offset;
  return { start, end: createRange(score, address, address).end.offset };
}

function listPresentKinds(presence: Partial<Record<SingleMarkKind, unknown>>): Mark[] {
  const kinds = Object.keys(presence) as SingleMarkKind[];
  return kinds.filter((kind) => presence[kind]).map((kind) => ({ kind }));
}

function listEventMarks(event: ScoreEvent): Mark[] {
  const { notes } = event;
  return [
    ...(event.articulations ?? []).map((articulation): Mark => ({ kind: 'articulation', articulation })),
    ...(event.ornaments ?? []).map((ornament): Mark => ({ kind: 'ornament', ornament })),
    ...(event.lyrics ?? []).map(({ verse }): Mark => ({ kind: 'lyric', verse })),
    ...listGraceNotes(event).map((_, graceIndex): Mark => ({ kind: 'graceNote', graceIndex })),
    ...listPresentKinds({
      fermata: event.hasFermata,
      tremolo: event.tremolo,
      arpeggio: event.arpeggio,
      hidden: event.isHidden,
      cue: event.isCue,
      tie: notes.some((note) => note.tieNext),
      fingering: notes.some((note) => note.fingering !== undefined),
      courtesyAccidental: notes.some((note) => note.courtesyAccidental),
      notehead: notes.some((note) => note.notehead && note.drumKey === undefined),
      openTie: notes.some((note) => note.hasOpenTie),
      crossStaff: notes.some((note) => note.displayStaffIndex !== undefined),
    }),
  ];
}

/** Returns the ends of the slurs and lines that start or end on the note or rest at `address`. */
export function findSpannerEndsAt(score: Score, address: EventAddress): SpannerEnd[] {
  const span = getEventSpan(score, address);
  const measure = score.measures[address.measureIndex];
  return listSpannerEnds(score.measures, address.measureIndex, address.partId).filter((end) => {
    const { marker } = end;
    if (end.address.staffIndex !== address.staffIndex) return false;
    if (marker.kind === 'slur')
      return marker.voiceNumber === address.voiceNumber && isInSpan(marker.offset, span);
    if (!isLineEnd(marker) || marker.offset.numerator === 0) return isDirectionInSpan(marker, span, measure);
    return compareFractions(span.start, marker.offset) < 0 && compareFractions(marker.offset, span.end) <= 0;
  });
}

/** Returns where the clef changes during the note or rest at `address`, if it does. */
export function findClefChangeOffset(score: Score, address: EventAddress): Fraction | undefined {
  const span = getEventSpan(score, address);
  const measure = score.measures[address.measureIndex];
  const staff = getStaff(measure, address);
  const previous: Measure | undefined = score.measures[address.measureIndex - 1];
  const isChangedAtBarline =
    previous && !areClefsEqual(getFinalClef(getStaff(previous, address)), staff.clef);
  if (isChangedAtBarline && span.start.numerator === 0) return span.start;
  return staff.clefChanges?.find((change) => isDirectionInSpan(change, span, measure))?.offset;
}

function listTimedMarks(score: Score, address: EventAddress): Mark[] {
  const span = getEventSpan(score, address);
  const measure = score.measures[address.measureIndex];
  const spannerKinds = new Map(
    findSpannerEndsAt(score, address).map(({ marker }) => [marker.id, marker.kind]),
  );
  return [
    ...[...spannerKinds].map(([id, spannerKind]): Mark => ({ kind: 'spanner', spannerKind, id })),
    ...(getStaff(measure, address).directions ?? [])
      .filter((direction) => isDirectionInSpan(direction, span, measure))
      .map((direction): Mark => ({ kind: 'staffDirection', direction })),
    ...(measure.directions ?? [])
      .filter((direction) => isDirectionInSpan(direction, span, measure))
      .map((direction): Mark => ({ kind: 'systemDirection', direction })),
    ...listPresentKinds({
      tuplet: findTupletsAt(score.measures, address).length > 0,
      clefChange: findClefChangeOffset(score, address),
    }),
  ];
}

function listMeasureMarks(measure: Measure, address: EventAddress): Mark[] {
  return [
    ...(measure.navigationMarks ?? []).map((navigationMark): Mark => ({
      kind: 'navigation',
      navigationMark,
    })),
    ...listPresentKinds({
      repeatStart: measure.hasRepeatStart,
      repeatEnd: measure.repeatCount !== undefined,
      volta: measure.voltaPasses,
      barline: measure.barline,
      systemBreak: measure.hasSystemBreak,
      keyOverride: getStaff(measure, address).keyOverrideFifths !== undefined,
      transpositionChange: measure.parts[address.partId].transposition,
    }),
  ];
}

/** Returns every mark on the note or rest at `address` and on its measure, also those that only an import creates. */
export function listMarks(score: Score, address: EventAddress): Mark[] {
  const event = findEventAt(score.measures, address)?.event;
  return [
    ...(event ? listEventMarks(event) : []),
    ...listTimedMarks(score, address),
    ...listMeasureMarks(score.measures[address.measureIndex], address),
  ];
}

function getMarkValue(mark: Mark): unknown {
  switch (mark.kind) {
    case 'articulation':
      return mark.articulation;
    case 'ornament':
      return mark.ornament;
    case 'lyric':
      return mark.verse;
    case 'graceNote':
      return mark.graceIndex;
    case 'spanner':
      return mark.id;
    case 'staffDirection':
    case 'systemDirection':
      return mark.direction;
    case 'navigation':
      return mark.navigationMark;
    default:
      return undefined;
  }
}

export function areMarksEqual(left: Mark, right: Mark): boolean {
  return left.kind === right.kind && getMarkValue(left) === getMarkValue(right);
}
