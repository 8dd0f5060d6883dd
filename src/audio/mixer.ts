import type { Channel } from '@/src/playback/mix';
import type { SamplePlayer } from '@/src/types/audioServices';

import type { SampleBank } from './sampleBank';
import { scheduleNote } from './scheduleNote';
import type { WebAudioContext, WebAudioNode } from './webAudio';

export type Mixer = Pick<SamplePlayer, 'playNote' | 'updateChannel' | 'silence'>;

/** The nodes of one channel. */
interface Strip {
  readonly fader: ReturnType<WebAudioContext['createGain']>;
  gain: number;
  rampEndSeconds: number;
  /** When the last of its notes ends. */
  endSeconds: number;
}

const GAIN_RAMP_SECONDS = 0.012;

export function createMixer(context: WebAudioContext, bank: SampleBank, output: WebAudioNode): Mixer {
  const strips = new Map<string, Strip>();

  function createStrip({ partId, gain, pan }: Channel): Strip {
    const fader = context.createGain();
    const panner = context.createStereoPanner();
    fader.gain.value = gain;
    panner.pan.value = pan;
    fader.connect(panner);
    panner.connect(output);
    const strip = { fader, gain, rampEndSeconds: 0, endSeconds: 0 };
    strips.set(partId, strip);
    return strip;
  }

  function rampGain(strip: Strip, gain: number): void {
    const startSeconds = Math.max(context.currentTime, strip.rampEndSeconds);
    strip.rampEndSeconds = startSeconds + GAIN_RAMP_SECONDS;
    strip.fader.gain.setValueAtTime(strip.gain, startSeconds);
    strip.fader.gain.linearRampToValueAtTime(gain, strip.rampEndSeconds);
    strip.gain = gain;
  }

  return {
    playNote(note, channel) {
      const strip = strips.get(channel.partId) ?? createStrip(channel);
      const soundingNote = scheduleNote(context, bank, channel.sampleSetId, note, strip.fader);
      strip.endSeconds = Math.max(strip.endSeconds, soundingNote.endSeconds);
      return soundingNote;
    },

    updateChannel({ partId, gain }) {
      const strip = strips.get(partId);
      if (!strip || strip.gain === gain) return;
      // A phone does not process an idle node, so its gain events would pile up. The next note rebuilds it.
      if (strip.endSeconds <= context.currentTime) strips.delete(partId);
      else rampGain(strip, gain);
    },

    silence() {
      // The sources run to their end behind the closed faders: one stopped before its start leaks on a phone.
      strips.forEach((strip) => rampGain(strip, 0));
      strips.clear();
    },
  };
}
