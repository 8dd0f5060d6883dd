import { INSTRUMENTS } from '@/src/score/instruments';
import type { Part } from '@/src/score/types';

export interface MidiAddress {
  readonly port: number;
  readonly channel: number;
}

const PERCUSSION_CHANNEL = 9;
const MELODIC_CHANNELS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 10, 11, 12, 13, 14, 15];

/**
 * Returns a port and channel of its own for each part id. Many players ignore ports, so a part that
 * finds no free channel takes, on a further port, the channel of a part with the same program.
 */
export function assignMidiAddresses(parts: readonly Part[]): Map<string, MidiAddress> {
  const programs = new Set(
    parts
      .filter((part) => part.instrument !== 'drums')
      .map((part) => INSTRUMENTS[part.instrument].midiProgram),
  );
  const channelsByProgram = new Map<number, number>();
  const partCountsByChannel = new Map<number, number>();
  let takenChannelCount = 0;

  function takeChannel({ instrument }: Part): number {
    if (instrument === 'drums') return PERCUSSION_CHANNEL;
    const program = INSTRUMENTS[instrument].midiProgram;
    const sameProgramChannel = channelsByProgram.get(program);
    const reservedChannelCount = programs.size - channelsByProgram.size;
    const hasSpareChannel = takenChannelCount + reservedChannelCount < MELODIC_CHANNELS.length;
    if (sameProgramChannel !== undefined && !hasSpareChannel) return sameProgramChannel;
    const channel = MELODIC_CHANNELS[takenChannelCount++ % MELODIC_CHANNELS.length];
    channelsByProgram.set(program, channel);
    return channel;
  }

  return new Map(
    parts.map((part) => {
      const channel = takeChannel(part);
      const port = partCountsByChannel.get(channel) ?? 0;
      partCountsByChannel.set(channel, port + 1);
      return [part.id, { port, channel }];
    }),
  );
}
