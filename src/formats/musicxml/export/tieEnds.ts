import { getSoundingKey } from '@/src/score/pitch';
import { findTieTarget } from '@/src/score/ties';
import type { EventAddress } from '@/src/score/types';
import type { PartPlan } from './partPlan';

export interface TieEnd {
  readonly address: EventAddress;
  readonly soundingKey: number;
}

function listTiesFrom({ score: { measures }, part }: PartPlan, measureIndex: number): TieEnd[] {
  const ends: TieEnd[] = [];
  measures[measureIndex]?.parts[part.id].staves.forEach(({ voices }, staffIndex) => {
    for (const { number: voiceNumber, events } of voices) {
      for (const event of events) {
        const address = { partId: part.id, staffIndex, voiceNumber, measureIndex, offset: event.offset };
        for (const note of event.notes) {
          const target = note.tieNext && findTieTarget(measures, address, event, note);
          if (target) ends.push({ address: target.address, soundingKey: getSoundingKey(note) });
        }
      }
    }
  });
  return ends;
}

/** Returns the ties that end in a measure. MusicXML marks both ends of a tie, and the model only its start. */
export function listTieEnds(plan: PartPlan, measureIndex: number): TieEnd[] {
  const ends = [...listTiesFrom(plan, measureIndex - 1), ...listTiesFrom(plan, measureIndex)];
  return ends.filter(({ address }) => address.measureIndex === measureIndex);
}
