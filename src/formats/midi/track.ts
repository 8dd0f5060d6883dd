import { strFromU8, strToU8 } from 'fflate';
import type { MidiEvent } from 'midi-file';

export interface TimedEvent {
  tick: number;
  readonly event: MidiEvent;
}

export const META = { meta: true, deltaTime: 0 } as const;

export function createNameEvent(name: string): TimedEvent {
  // midi-file writes one byte for each character, so text goes in as its UTF-8 bytes.
  return { tick: 0, event: { ...META, type: 'trackName', text: strFromU8(strToU8(name), true) } };
}

/** Orders `events` by tick, keeping their order within a tick, and ends the track no earlier than `endTick`. */
export function createTrack(events: TimedEvent[], endTick: number): MidiEvent[] {
  let previousTick = 0;
  const track = events
    .sort((left, right) => left.tick - right.tick)
    .map(({ tick, event }) => {
      event.deltaTime = tick - previousTick;
      previousTick = tick;
      return event;
    });
  track.push({ type: 'endOfTrack', meta: true, deltaTime: Math.max(0, endTick - previousTick) });
  return track;
}
