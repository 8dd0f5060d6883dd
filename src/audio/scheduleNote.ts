import { MAX_VELOCITY } from '@/src/playback/dynamics';
import type { PlannedNote } from '@/src/playback/planMeasure';
import { SAMPLE_RATE_HZ, type SampleSetId, type SampleZone } from '@/src/playback/sampleSets';
import type { ScheduledNote, SoundingNote } from '@/src/types/audioServices';

import { findZone, MAX_BUFFER_SECONDS, type SampleBank } from './sampleBank';
import type { WebAudioContext, WebAudioNode } from './webAudio';

/** The time constant of the decay after a note ends. */
const RELEASE_SECONDS: Partial<Record<SampleSetId, number>> = {
  voice: 0.06,
  piano: 0.06,
  organ: 0.05,
  harpsichord: 0.05,
  harp: 0.3,
  guitar: 0.06,
  violin: 0.06,
  viola: 0.06,
  cello: 0.07,
  doubleBass: 0.08,
};
const DEFAULT_RELEASE_SECONDS = 0.035;
/** The release has fallen by 60 dB after this many time constants. */
const RELEASE_TIME_CONSTANT_COUNT = 7;

function getPlaybackRate(zone: SampleZone, key: number): number {
  if (zone.tuningCents === undefined) return 1;
  return 2 ** ((key - zone.key - zone.tuningCents / 100) / 12);
}

/** The General MIDI velocity curve. */
function convertVelocityToGain(velocity: number): number {
  return (velocity / MAX_VELOCITY) ** 2;
}

function getNoteShape(id: SampleSetId, note: PlannedNote) {
  const zone = findZone(id, note.key);
  const rate = getPlaybackRate(zone, note.key);
  const timeConstant = RELEASE_SECONDS[id] ?? DEFAULT_RELEASE_SECONDS;
  const tailSeconds = timeConstant * RELEASE_TIME_CONSTANT_COUNT;
  const isLooped = zone.loopStartFrame !== undefined;
  const sampleSeconds = zone.frameCount / SAMPLE_RATE_HZ / rate;
  const maxHoldSeconds = isLooped ? MAX_BUFFER_SECONDS / rate - tailSeconds : sampleSeconds;
  // A drum rings out whatever its written length.
  const holdSeconds = Math.min(
    maxHoldSeconds,
    zone.tuningCents === undefined ? Infinity : note.durationSeconds,
  );
  return { zone, rate, timeConstant, tailSeconds, holdSeconds, isLooped };
}

/** Returns how long `note` sounds, with its release. */
export function getSoundingSeconds(id: SampleSetId, note: PlannedNote): number {
  const { holdSeconds, tailSeconds } = getNoteShape(id, note);
  return holdSeconds + tailSeconds;
}

/** Sounds `note`, whose seconds are on the clock of `context`. Playback and export both call this. */
export function scheduleNote(
  context: WebAudioContext,
  bank: SampleBank,
  id: SampleSetId,
  note: ScheduledNote,
  destination: WebAudioNode,
): SoundingNote {
  const { zone, rate, timeConstant, tailSeconds, holdSeconds, isLooped } = getNoteShape(id, note);
  const { startSeconds, takeoverSeconds } = note;
  const sourceStartSeconds = takeoverSeconds ?? startSeconds;
  const isPitched = zone.tuningCents !== undefined;
  const startGain = convertVelocityToGain(note.velocity);
  const gainChange = isLooped ? convertVelocityToGain(note.endVelocity) - startGain : 0;
  const source = context.createBufferSource();
  const envelope = context.createGain();
  let releaseSeconds = startSeconds + holdSeconds;

  function scheduleRelease(): void {
    if (takeoverSeconds === undefined) {
      const gain = startGain + (gainChange * (releaseSeconds - startSeconds)) / holdSeconds;
      envelope.gain.linearRampToValueAtTime(gain, releaseSeconds);
    } else {
      const fadeInRatio = 1 - Math.exp((takeoverSeconds - releaseSeconds) / timeConstant);
      envelope.gain.setValueAtTime((startGain + gainChange) * fadeInRatio, releaseSeconds);
    }
    envelope.gain.setTargetAtTime(0, releaseSeconds, timeConstant);
  }

  source.buffer = bank.getBuffer(context, id, zone, (holdSeconds + tailSeconds) * rate);
  source.playbackRate.value = rate;
  if (takeoverSeconds === undefined) {
    envelope.gain.setValueAtTime(startGain, startSeconds);
  } else {
    // A phone can start the source one frame before the first event of its envelope.
    envelope.gain.value = 0;
    // This mirrors the release of the earlier source, which plays the same frames, so their sum is level.
    envelope.gain.setValueAtTime(0, takeoverSeconds);
    envelope.gain.setTargetAtTime(startGain + gainChange, takeoverSeconds, timeConstant);
  }
  scheduleRelease();
  source.connect(envelope);
  envelope.connect(destination);
  source.start(sourceStartSeconds, (sourceStartSeconds - startSeconds) * rate);
  source.stop(releaseSeconds + tailSeconds);

  return {
    canBeProlonged: isPitched && holdSeconds === note.durationSeconds,
    endSeconds: releaseSeconds + tailSeconds,
    releaseAt(seconds) {
      if (seconds >= releaseSeconds || seconds <= sourceStartSeconds || !isPitched) return;
      releaseSeconds = seconds;
      envelope.gain.cancelScheduledValues(seconds);
      scheduleRelease();
    },
  };
}
