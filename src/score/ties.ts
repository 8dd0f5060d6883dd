import { areFractionsEqual, ZERO } from './fraction';
import { getEventEnd, getMeasureLength } from './measure';
import { getSoundingKey } from './pitch';
import type { EventAddress, Measure, Note, ScoreEvent } from './types';

export interface TieTarget {
  readonly address: EventAddress;
  readonly event: ScoreEvent;
  readonly note: Note;
}

/**
 * Returns the note that a tie from `note` of the `event` at `address` reaches: one of equal sound
 * that starts where `event` ends, in the same voice if possible, otherwise anywhere in the part.
 */
export function findTieTarget(
  measures: readonly Measure[],
  address: EventAddress,
  event: ScoreEvent,
  note: Note,
): TieTarget | undefined {
  const measure = measures[address.measureIndex];
  const end = getEventEnd(event, measure);
  const isAtBarline = areFractionsEqual(end, getMeasureLength(measure));
  const measureIndex = address.measureIndex + (isAtBarline ? 1 : 0);
  if (measureIndex === measures.length) return undefined;
  const offset = isAtBarline ? ZERO : end;
  const soundingKey = getSoundingKey(note);
  const { staves } = measures[measureIndex].parts[address.partId];
  let otherVoiceTarget: TieTarget | undefined;
  for (let staffIndex = 0; staffIndex < staves.length; staffIndex++) {
    for (const voice of staves[staffIndex].voices) {
      const nextEvent = voice.events.find((candidate) => areFractionsEqual(candidate.offset, offset));
      const nextNote = nextEvent?.notes.find((candidate) => getSoundingKey(candidate) === soundingKey);
      if (!nextEvent || !nextNote) continue;
      const nextAddress = {
        partId: address.partId,
        staffIndex,
        voiceNumber: voice.number,
        measureIndex,
        offset,
      };
      const target = { address: nextAddress, event: nextEvent, note: nextNote };
      if (staffIndex === address.staffIndex && voice.number === address.voiceNumber) return target;
      otherVoiceTarget ??= target;
    }
  }
  return otherVoiceTarget;
}
