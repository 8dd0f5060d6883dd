import {
  areFractionsEqual,
  compareFractions,
  subtractFractions,
  ZERO,
  getEarlier,
  getLater,
} from '@/src/score/fraction';
import { getEventEnd, getMeasureLength, hasPickup } from '@/src/score/measure';
import { getTimeSignatureLength } from '@/src/score/meter';
import type { Fraction, Measure, MeasureStaff, Score, ScoreEvent, Voice } from '@/src/score/types';
import { EditRefusal, type Edit } from '../command';
import type { ScoreDraft } from '../draft';
import { editScore } from '../editScore';
import { setField } from '../fields';
import { shiftOffsets } from '../passage';
import { createMeasureCursor, listStaves, type Selection } from '../selection';
import { getTupletSpan, isSpanInside, type Span } from '../spans';
import { hasNotes } from '../traversal';
import { applyClefChanges } from './clefs';
import { insertEmptyMeasures, removeMeasures } from './measures';

/** In whole notes: the longest time signature, 32/1. */
const MAX_MEASURE_LENGTH: Fraction = { numerator: 32, denominator: 1 };

function listVoices(measure: Measure): Voice[] {
  return Object.values(measure.parts).flatMap(({ staves }) => staves.flatMap((staff) => staff.voices));
}

function getSpan(event: ScoreEvent, measure: Measure): Span {
  return { start: event.offset, end: getEventEnd(event, measure) };
}

/** Returns the spans of the notes and tuplets of `measure`, which a change of length must keep. */
function listOccupiedSpans(measure: Measure): Span[] {
  return listVoices(measure).flatMap((voice) => [
    ...voice.events.filter(hasNotes).map((event) => getSpan(event, measure)),
    ...(voice.tuplets ?? []).map(getTupletSpan),
  ]);
}

function doesMusicFit(measure: Measure, kept: Span): boolean {
  return listOccupiedSpans(measure).every((span) => isSpanInside(span, kept));
}

/** Moves marks with the music and keeps those outside `kept` on its nearest edge. */
function cropMarks<Item extends { readonly offset: Fraction }>(
  items: readonly Item[] | undefined,
  kept: Span,
): Item[] {
  return (items ?? []).map((item) => ({
    ...item,
    offset: subtractFractions(getLater(kept.start, getEarlier(item.offset, kept.end)), kept.start),
  }));
}

function cropStaff(staff: MeasureStaff, measure: Measure, kept: Span): MeasureStaff {
  const shift = subtractFractions(ZERO, kept.start);
  const voices = staff.voices.map((voice) => {
    const events = voice.events[0].isMeasureRest
      ? voice.events
      : shiftOffsets(
          voice.events.filter((event) => isSpanInside(getSpan(event, measure), kept)),
          shift,
        );
    return setField({ ...voice, events }, 'tuplets', shiftOffsets(voice.tuplets ?? [], shift));
  });
  let cropped: MeasureStaff = { ...staff, voices: voices.filter((voice) => voice.events.length > 0) };
  cropped = setField(cropped, 'directions', cropMarks(staff.directions, kept));
  cropped = setField(cropped, 'spannerMarkers', cropMarks(staff.spannerMarkers, kept));
  return applyClefChanges(cropped, cropMarks(staff.clefChanges, kept));
}

/** Makes the span `kept` of a measure its whole length. `kept` can reach outside the measure on either side. */
function cropMeasure(draft: ScoreDraft, measureIndex: number, kept: Span): void {
  const measure = draft.measures[measureIndex];
  if (!doesMusicFit(measure, kept))
    throw new EditRefusal('The notes of this measure do not fit in that length');
  const length = subtractFractions(kept.end, kept.start);
  const isRegular = areFractionsEqual(length, getTimeSignatureLength(measure.timeSignature));
  for (const address of listStaves(draft.original)) {
    draft.updateStaff(measureIndex, address, (staff) => cropStaff(staff, measure, kept));
  }
  // A tempo or rehearsal mark at the start of the measure stays there.
  const directions = measure.directions?.map((direction) =>
    direction.offset.numerator === 0 ? direction : cropMarks([direction], kept)[0],
  );
  draft.updateMeasure(measureIndex, (cropped) =>
    setField(setField(cropped, 'directions', directions), 'irregularLength', !isRegular && length),
  );
}

function getEndAlignedSpan(measure: Measure, length: Fraction): Span {
  const end = getMeasureLength(measure);
  return { start: subtractFractions(end, length), end };
}

/** Gives the selected measure `length`, whatever its time signature. Refuses to cut off a note. */
export function setMeasureLength(score: Score, selection: Selection, length: Fraction): Edit {
  const { measureIndex } = selection.address;
  if (length.numerator <= 0) throw new EditRefusal('A measure cannot be any shorter');
  if (compareFractions(length, MAX_MEASURE_LENGTH) > 0)
    throw new EditRefusal('A measure cannot be any longer');
  if (areFractionsEqual(length, getMeasureLength(score.measures[measureIndex]))) return { score, selection };
  return editScore(score, createMeasureCursor(selection, measureIndex), (draft) =>
    cropMeasure(draft, measureIndex, { start: ZERO, end: length }),
  );
}

export function isPickupActive(score: Score, length: Fraction): boolean {
  return hasPickup(score) && areFractionsEqual(getMeasureLength(score.measures[0]), length);
}

/** An empty pickup goes away. One with notes becomes a full measure that ends with them. */
function removePickup(draft: ScoreDraft): void {
  const first = draft.measures[0];
  if (listOccupiedSpans(first).length === 0 && draft.measures.length > 1) {
    removeMeasures(draft, { firstMeasureIndex: 0, lastMeasureIndex: 0 });
  } else {
    cropMeasure(draft, 0, getEndAlignedSpan(first, getTimeSignatureLength(first.timeSignature)));
  }
}

/** The first measure becomes the pickup if it is one already or its notes fit. Otherwise a pickup goes before it. */
function writePickup(draft: ScoreDraft, length: Fraction): void {
  const first = draft.measures[0];
  const startAligned = { start: ZERO, end: length };
  const fitting = [getEndAlignedSpan(first, length), startAligned].find((span) => doesMusicFit(first, span));
  if (hasPickup(draft.original) || (fitting && listOccupiedSpans(first).length > 0)) {
    cropMeasure(draft, 0, fitting ?? startAligned);
  } else {
    insertEmptyMeasures(draft, 0, 1);
    cropMeasure(draft, 0, startAligned);
  }
}

/** Starts the score with a pickup of `length`, or removes a pickup of that length. */
export function togglePickup(score: Score, selection: Selection, length: Fraction): Edit {
  if (compareFractions(length, getTimeSignatureLength(score.measures[0].timeSignature)) >= 0) {
    throw new EditRefusal('A pickup must be shorter than a measure');
  }
  return editScore(score, createMeasureCursor(selection, 0), (draft) =>
    isPickupActive(score, length) ? removePickup(draft) : writePickup(draft, length),
  );
}
