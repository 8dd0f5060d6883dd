import { isNavigationSign } from '@/src/score/navigationMarks';
import type { Measure, MeasureStaff, SystemDirection } from '@/src/score/types';

import type { MeasureLayout } from '../measure/types';
import type { ScoreSource } from '../scoreSource';
import { SPACING } from '../style';
import { layOutInnerBoundary } from '../system/boundary';

function listStaves(source: ScoreSource, measure: Measure): MeasureStaff[] {
  return source.parts.flatMap((part) => measure.parts[part.id].staves);
}

function isVisible(direction: SystemDirection): boolean {
  return (
    direction.text !== undefined || (direction.kind === 'tempo' && direction.metronome?.isHidden !== true)
  );
}

function isStaffSilent({ voices, spannerMarkers, clefChanges, directions = [] }: MeasureStaff): boolean {
  return (
    !spannerMarkers &&
    !clefChanges &&
    directions.every(({ offset, kind }) => offset.numerator === 0 && kind !== 'chordSymbol') &&
    voices.every(({ events }) =>
      events.every(
        (event) => event.notes.length === 0 && !event.hasFermata && !event.graceNotes && !event.lyrics,
      ),
    )
  );
}

function isSilent(source: ScoreSource, measure: Measure): boolean {
  const hasLaterDirection = measure.directions?.some(
    (direction) => isVisible(direction) && direction.offset.numerator > 0,
  );
  return (
    !hasLaterDirection &&
    !measure.irregularLength &&
    !measure.voltaPasses &&
    listStaves(source, measure).every(isStaffSilent)
  );
}

/** Returns whether something that a player must see stands at the barline before `measureIndex`. */
function interruptsRest(source: ScoreSource, measureIndex: number): boolean {
  const previous = source.measures[measureIndex - 1];
  const measure = source.measures[measureIndex];
  const endsSection =
    previous.barline ||
    previous.repeatCount ||
    previous.hasSystemBreak ||
    previous.navigationMarks?.some((mark) => !isNavigationSign(mark));
  const startsSection =
    measure.hasRepeatStart ||
    measure.directions?.some(isVisible) ||
    measure.navigationMarks?.some(isNavigationSign);
  return (
    Boolean(endsSection || startsSection) ||
    listStaves(source, measure).some((staff) => staff.directions) ||
    layOutInnerBoundary(source, measureIndex).signatures.length > 0
  );
}

/** Lays out the measure at `measureIndex`, joined with the silent measures that follow it. */
export function layOutMeasureOrRests(source: ScoreSource, measureIndex: number): MeasureLayout {
  const { measures } = source;
  const layout = source.layOutMeasure(measureIndex);
  if (!isSilent(source, measures[measureIndex])) return layout;
  let end = measureIndex + 1;
  while (end < measures.length && isSilent(source, measures[end]) && !interruptsRest(source, end)) end++;
  if (end === measureIndex + 1) return layout;
  return {
    ...layout,
    measureCount: end - measureIndex,
    columnTimes: [0, layout.columnTimes[layout.columnTimes.length - 1]],
    idealWidths: [0, SPACING.multiMeasureRest],
    minimumWidths: [SPACING.barlineToNote, SPACING.minimumMeasure],
  };
}
