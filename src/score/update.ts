// Each function copies only the path to the change, so everything else keeps its object identity.
import { compareFractions } from './fraction';
import type { Measure, MeasureStaff, Score, ScoreEvent, EventAddress, StaffAddress } from './types';

export function updateMeasure(
  score: Score,
  measureIndex: number,
  update: (measure: Measure) => Measure,
): Score {
  const measure = update(score.measures[measureIndex]);
  if (measure === score.measures[measureIndex]) return score;
  const measures = score.measures.slice();
  measures[measureIndex] = measure;
  return { ...score, measures };
}

export function updateStaff(
  measure: Measure,
  address: StaffAddress,
  update: (staff: MeasureStaff) => MeasureStaff,
): Measure {
  const measurePart = measure.parts[address.partId];
  const staff = update(measurePart.staves[address.staffIndex]);
  if (staff === measurePart.staves[address.staffIndex]) return measure;
  const staves = measurePart.staves.map((other, index) => (index === address.staffIndex ? staff : other));
  return { ...measure, parts: { ...measure.parts, [address.partId]: { ...measurePart, staves } } };
}

/** Replaces the stored event that starts at `address`. `update` must keep its offset and length. */
export function updateEvent(
  score: Score,
  address: EventAddress,
  update: (event: ScoreEvent) => ScoreEvent,
): Score {
  const updateIfAddressed = (event: ScoreEvent) =>
    compareFractions(event.offset, address.offset) === 0 ? update(event) : event;
  return updateMeasure(score, address.measureIndex, (measure) =>
    updateStaff(measure, address, (staff) => ({
      ...staff,
      voices: staff.voices.map((voice) =>
        voice.number === address.voiceNumber
          ? { ...voice, events: voice.events.map(updateIfAddressed) }
          : voice,
      ),
    })),
  );
}
