import { DRUM_KIT } from '@/src/score/drums';
import { INSTRUMENTS } from '@/src/score/instruments';
import type { InstrumentId } from '@/src/score/types';

import { measureLoudness, measurePeak } from './analysis';
import { getPreset } from './sampleSet';
import { synthesizeNotes } from './synthesizer';
import { trimDecay } from './zoneEditing';

const ARPEGGIO_SEMITONES = [-7, -3, 0, 5];
const DRUM_PHRASE = ['kick', 'closedHiHat', 'snare', 'closedHiHat', 'kick', 'crash'] as const;
const NOTE_SECONDS = 0.25;
const FINAL_NOTE_SECONDS = 0.9;
const TOTAL_SECONDS = 3;
const TARGET_LOUDNESS = 0.14;
const MAX_PEAK = 0.85;

function getPhraseKeys(id: InstrumentId): number[] {
  if (id === 'drums') return DRUM_PHRASE.map((name) => DRUM_KIT[name].note.drumKey);
  const { lowestKey, highestKey } = INSTRUMENTS[id].range;
  return ARPEGGIO_SEMITONES.map((semitones) => Math.floor((lowestKey + highestKey) / 2) + semitones);
}

/** Returns a short phrase in the middle of the instrument's range. */
export function recordPreview(soundFontPath: string, id: InstrumentId): Float32Array {
  const notes = getPhraseKeys(id).map((key, index, keys) => ({
    key,
    startSeconds: index * NOTE_SECONDS,
    durationSeconds: index === keys.length - 1 ? FINAL_NOTE_SECONDS : NOTE_SECONDS,
  }));
  const frames = trimDecay(
    synthesizeNotes(soundFontPath, getPreset(id), notes, TOTAL_SECONDS),
    TOTAL_SECONDS,
  );
  const gain = Math.min(TARGET_LOUDNESS / measureLoudness(frames), MAX_PEAK / measurePeak(frames));
  return frames.map((value) => value * gain);
}
