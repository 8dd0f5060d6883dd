import { readFileSync } from 'node:fs';
import path from 'node:path';

import { OfflineAudioContext } from 'node-web-audio-api';

import { renderMix } from '@/src/audio/export/renderMix';
import { createSampleBank } from '@/src/audio/sampleBank';
import { createSamplePlayer } from '@/src/audio/samplePlayer';
import { createSequencer, type SequencerSettings, START_DELAY_SECONDS } from '@/src/audio/sequencer';
import type { WebAudioBuffer } from '@/src/audio/webAudio';
import { SAMPLE_RATE_HZ, type SampleSetId } from '@/src/playback/sampleSets';
import { getStartPosition, SCORE_START } from '@/src/playback/startPosition';
import type { Score } from '@/src/score/types';

import { createPhoneSafeContext } from './phoneSafeContext';

export const SAMPLE_DIRECTORY = path.join(__dirname, '../../assets/samples');

const TICK_SECONDS = 0.04;
const decodedSets = new Map<SampleSetId, Promise<WebAudioBuffer>>();

export function decodeSampleSet(id: SampleSetId): Promise<WebAudioBuffer> {
  const readBytes = () => new Uint8Array(readFileSync(path.join(SAMPLE_DIRECTORY, `${id}.flac`))).buffer;
  const decoding =
    decodedSets.get(id) ?? new OfflineAudioContext(1, 1, SAMPLE_RATE_HZ).decodeAudioData(readBytes());
  decodedSets.set(id, decoding);
  return decoding;
}

export interface RenderedAudio {
  readonly left: Float32Array;
  readonly right: Float32Array;
}

export interface PlaybackScript extends Partial<Omit<SequencerSettings, 'score'>> {
  /** Returns the settings to change at each tick of the scheduler, or "stop". */
  readonly onTick?: (seconds: number) => Partial<SequencerSettings> | 'stop' | undefined;
}

/** Plays `score` as a phone does, and returns `seconds` of audio from the moment that the music starts. */
export async function renderPlayback(
  score: Score,
  seconds: number,
  script: PlaybackScript = {},
): Promise<RenderedAudio> {
  const context = createPhoneSafeContext(seconds + START_DELAY_SECONDS);
  const player = createSamplePlayer(() => context, decodeSampleSet);
  await player.loadOnly(['metronome', ...score.parts.map((part) => part.instrument)]);
  await player.resume();
  let settings: SequencerSettings = {
    score,
    loopRange: null,
    speedPercent: 100,
    isMetronomeOn: false,
    ...script,
  };
  const start = getStartPosition(score, SCORE_START, settings.loopRange);
  const sequencer = createSequencer(player, settings, { start, hasCountIn: false, onLoopRestart: () => {} });
  for (; context.currentTime < seconds && sequencer.advance(); context.currentTime += TICK_SECONDS) {
    const changes = script.onTick?.(context.currentTime - START_DELAY_SECONDS);
    if (changes === 'stop') {
      player.silence();
      break;
    }
    if (changes) sequencer.update((settings = { ...settings, ...changes }));
  }
  const buffer = await context.startRendering();
  const startFrame = Math.round(START_DELAY_SECONDS * SAMPLE_RATE_HZ);
  return {
    left: buffer.getChannelData(0).slice(startFrame),
    right: buffer.getChannelData(1).slice(startFrame),
  };
}

function concatenateFrames(sections: readonly Float32Array[]): Float32Array {
  const frames = new Float32Array(sections.reduce((sum, section) => sum + section.length, 0));
  let frameCount = 0;
  for (const section of sections) {
    frames.set(section, frameCount);
    frameCount += section.length;
  }
  return frames;
}

/** Renders `score` as an audio export does, before encoding. */
export async function renderExport(score: Score): Promise<RenderedAudio> {
  const createContext = (frameCount: number) => new OfflineAudioContext(2, frameCount, SAMPLE_RATE_HZ);
  const blocks: Float32Array[] = [];
  for await (const { planarFrames } of renderMix(score, {
    bank: createSampleBank(decodeSampleSet),
    createContext,
  })) {
    blocks.push(planarFrames);
  }
  const left = concatenateFrames(blocks.map((frames) => frames.subarray(0, frames.length / 2)));
  const right = concatenateFrames(blocks.map((frames) => frames.subarray(frames.length / 2)));
  return { left, right };
}

export function sliceSeconds(frames: Float32Array, startSeconds: number, endSeconds?: number): Float32Array {
  const endFrame = endSeconds === undefined ? frames.length : Math.round(endSeconds * SAMPLE_RATE_HZ);
  return frames.subarray(Math.round(startSeconds * SAMPLE_RATE_HZ), endFrame);
}
