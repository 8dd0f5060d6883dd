import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { type MidiEvent, writeMidi } from 'midi-file';

import { SAMPLE_RATE_HZ } from '@/src/playback/sampleSets';

export interface Preset {
  readonly program: number;
  readonly isPercussion: boolean;
}

export interface SynthesizerNote {
  readonly key: number;
  readonly startSeconds: number;
  readonly durationSeconds: number;
}

const VELOCITY = 88;
const PERCUSSION_CHANNEL = 9;
const TICKS_PER_BEAT = 500;
/** At MIDI's default tempo of two beats a second. */
const TICKS_PER_SECOND = 2 * TICKS_PER_BEAT;

function createMidiFile(preset: Preset, notes: readonly SynthesizerNote[], totalSeconds: number): Uint8Array {
  const channel = preset.isPercussion ? PERCUSSION_CHANNEL : 0;
  const switches = notes
    .flatMap(({ key, startSeconds, durationSeconds }) => [
      { type: 'noteOn' as const, key, tick: Math.round(startSeconds * TICKS_PER_SECOND) },
      {
        type: 'noteOff' as const,
        key,
        tick: Math.round((startSeconds + durationSeconds) * TICKS_PER_SECOND),
      },
    ])
    .sort((left, right) => left.tick - right.tick);
  const track: MidiEvent[] = [
    { type: 'programChange', deltaTime: 0, channel, programNumber: preset.program },
  ];
  let previousTick = 0;
  for (const { type, key, tick } of switches) {
    track.push({ type, deltaTime: tick - previousTick, channel, noteNumber: key, velocity: VELOCITY });
    previousTick = tick;
  }
  track.push({ type: 'endOfTrack', meta: true, deltaTime: totalSeconds * TICKS_PER_SECOND - previousTick });
  return Uint8Array.from(
    writeMidi({ header: { format: 0, numTracks: 1, ticksPerBeat: TICKS_PER_BEAT }, tracks: [track] }),
  );
}

/** Plays `notes` through FluidSynth without reverb or chorus and returns mono frames. */
export function synthesizeNotes(
  soundFontPath: string,
  preset: Preset,
  notes: readonly SynthesizerNote[],
  totalSeconds: number,
): Float32Array {
  const directory = mkdtempSync(path.join(tmpdir(), 'samples-'));
  const midiPath = path.join(directory, 'notes.mid');
  const outputPath = path.join(directory, 'notes.raw');
  try {
    writeFileSync(midiPath, createMidiFile(preset, notes, totalSeconds));
    execFileSync('fluidsynth', [
      ...['-niq', '--reverb=0', '--chorus=0', '-o', 'synth.dynamic-sample-loading=1'],
      ...[`--sample-rate=${SAMPLE_RATE_HZ}`, '--audio-file-type=raw', '--audio-file-format=float'],
      ...[`--fast-render=${outputPath}`, soundFontPath, midiPath],
    ]);
    const stereoFrames = new Float32Array(new Uint8Array(readFileSync(outputPath)).buffer);
    return new Float32Array(totalSeconds * SAMPLE_RATE_HZ).map(
      (_, index) => stereoFrames[2 * index] + stereoFrames[2 * index + 1],
    );
  } finally {
    rmSync(directory, { recursive: true });
  }
}
