import { METRONOME_KEYS, type SampleSetId, type SampleZone } from '@/src/playback/sampleSets';
import { DRUM_KIT } from '@/src/score/drums';
import { INSTRUMENTS } from '@/src/score/instruments';

import { measureLoudness, measurePeak, measureZoneTuningCents } from './analysis';
import { type Preset, synthesizeNotes } from './synthesizer';
import {
  convertToFrames,
  createLoop,
  levelSustain,
  STRUCK_ONSET,
  SUSTAINED_ONSET,
  trimDecay,
  trimToOnset,
} from './zoneEditing';

export interface RecordedZone extends Omit<SampleZone, 'startFrame' | 'frameCount'> {
  readonly frames: Float32Array;
}

const ZONE_SPACING_SEMITONES = 3;
const METRONOME_PROGRAM = 55;
const HOLD_SECONDS = 8;
/** Lets the longest release die away before the next note. */
const SLOT_SECONDS = 20;
const TARGET_LOUDNESS = 0.1;
const MAX_PEAK = 0.7;
const MAX_PERCUSSION_SECONDS = 3;

/** The longest recording, at the bottom and top of the range, of each instrument that is not looped. */
const DECAY_SECONDS: Partial<Record<SampleSetId, readonly [number, number]>> = {
  piano: [7, 2.5],
  harpsichord: [4, 2],
  harp: [4, 1.5],
  guitar: [4.5, 2],
};

export function getPreset(id: SampleSetId): Preset {
  if (id === 'metronome') return { program: METRONOME_PROGRAM, isPercussion: true };
  return { program: INSTRUMENTS[id].midiProgram, isPercussion: id === 'drums' };
}

function getZoneKeys(id: SampleSetId): number[] {
  if (id === 'metronome') return Object.values(METRONOME_KEYS);
  const { lowestKey, highestKey } = INSTRUMENTS[id].range;
  const spacing = id === 'drums' ? 1 : ZONE_SPACING_SEMITONES;
  const firstKey = lowestKey + Math.floor(spacing / 2);
  const zoneCount = Math.ceil((highestKey - lowestKey + 1) / spacing);
  return Array.from({ length: zoneCount }, (_, index) => Math.min(highestKey, firstKey + index * spacing));
}

function getNormalizingGain(frames: Float32Array): number {
  return Math.min(TARGET_LOUDNESS / measureLoudness(frames), MAX_PEAK / measurePeak(frames));
}

function editPitchedZone(
  id: SampleSetId,
  key: number,
  source: Float32Array,
  rangeRatio: number,
): RecordedZone {
  const decaySeconds = DECAY_SECONDS[id];
  const { frames, ...loop } = decaySeconds
    ? { frames: trimDecay(source, decaySeconds[0] + (decaySeconds[1] - decaySeconds[0]) * rangeRatio) }
    : createLoop(levelSustain(source));
  const tuningCents = measureZoneTuningCents(frames, key, !decaySeconds);
  const gain = getNormalizingGain(frames);
  return { key, tuningCents, ...loop, frames: frames.map((value) => value * gain) };
}

/** One gain for all zones keeps the balance of the kit, and of the accented click to the plain one. */
function editPercussionZones(keys: number[], sources: Float32Array[], referenceKey: number): RecordedZone[] {
  const sharedGain = getNormalizingGain(sources[keys.indexOf(referenceKey)]);
  return sources.map((source, index) => {
    const gain = Math.min(sharedGain, MAX_PEAK / measurePeak(source));
    return {
      key: keys[index],
      frames: trimDecay(source, MAX_PERCUSSION_SECONDS).map((value) => value * gain),
    };
  });
}

export function recordSampleSet(soundFontPath: string, id: SampleSetId): RecordedZone[] {
  const keys = getZoneKeys(id);
  const notes = keys.map((key, index) => ({
    key,
    startSeconds: index * SLOT_SECONDS,
    durationSeconds: HOLD_SECONDS,
  }));
  const frames = synthesizeNotes(soundFontPath, getPreset(id), notes, keys.length * SLOT_SECONDS);
  const onset = getPreset(id).isPercussion || DECAY_SECONDS[id] ? STRUCK_ONSET : SUSTAINED_ONSET;
  const sources = notes.map(({ startSeconds }) =>
    trimToOnset(
      frames.subarray(convertToFrames(startSeconds), convertToFrames(startSeconds + HOLD_SECONDS)),
      onset,
    ),
  );
  if (id === 'metronome') return editPercussionZones(keys, sources, METRONOME_KEYS.accent);
  if (id === 'drums') return editPercussionZones(keys, sources, DRUM_KIT.snare.note.drumKey);
  return sources.map((source, index) => editPitchedZone(id, keys[index], source, index / (keys.length - 1)));
}
