import { type MidiEvent, writeMidi } from 'midi-file';

import type { Task } from '@/src/score/task';

import { concatenateChunks } from '../byteChunks';
import { TICKS_PER_QUARTER } from './conductorTrack';

const FILE_HEADER_BYTES = 14;
const TRACK_HEADER_BYTES = 8;
const TRACK_LENGTH_OFFSET = 4;
/** midi-file copies its whole output for each long delta time, so its cost grows with the square of a track. */
const EVENTS_PER_BATCH = 128;

function encodeFile(tracks: MidiEvent[][]): Uint8Array {
  return Uint8Array.from(
    writeMidi({ header: { format: 1, numTracks: tracks.length, ticksPerBeat: TICKS_PER_QUARTER }, tracks }),
  );
}

/** Returns a Standard MIDI file of type 1. */
export function* encodeTracks(tracks: readonly MidiEvent[][]): Task<Uint8Array> {
  const chunks = [encodeFile(tracks.map(() => [])).subarray(0, FILE_HEADER_BYTES)];
  for (const [trackIndex, events] of tracks.entries()) {
    const trackHeader = encodeFile([[]]).slice(FILE_HEADER_BYTES);
    let byteCount = 0;
    chunks.push(trackHeader);
    for (let start = 0; start < events.length; start += EVENTS_PER_BATCH) {
      const batch = encodeFile([events.slice(start, start + EVENTS_PER_BATCH)]).subarray(
        FILE_HEADER_BYTES + TRACK_HEADER_BYTES,
      );
      chunks.push(batch);
      byteCount += batch.length;
      yield (trackIndex + start / events.length) / tracks.length;
    }
    new DataView(trackHeader.buffer).setUint32(TRACK_LENGTH_OFFSET, byteCount);
  }
  return concatenateChunks(chunks);
}
