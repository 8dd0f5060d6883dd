import { type Channel, getChannels, limitAmplitude } from '@/src/playback/mix';
import type { PlannedNote } from '@/src/playback/planMeasure';
import { SAMPLE_RATE_HZ } from '@/src/playback/sampleSets';
import { planTimeline, shiftNote } from '@/src/playback/timeline';
import { completeTask } from '@/src/score/task';
import type { Score } from '@/src/score/types';

import { createMixer } from '../mixer';
import type { SampleBank } from '../sampleBank';
import { getSoundingSeconds } from '../scheduleNote';
import type { WebAudioBuffer, WebAudioContext } from '../webAudio';

export const CHANNEL_COUNT = 2;
/** Follows the last measure, for the last notes to die away. */
export const TAIL_SECONDS = 1.5;

/** An audio context slows down with every node it holds, so each one renders only this span's notes. */
const WINDOW_SECONDS = 1;
const WINDOW_FRAME_COUNT = WINDOW_SECONDS * SAMPLE_RATE_HZ;
/** Contexts render on their own threads while earlier windows are encoded. */
const PREFETCHED_WINDOW_COUNT = 6;
const FADE_OUT_FRAME_COUNT = SAMPLE_RATE_HZ / 2;

export interface OfflineContext extends WebAudioContext {
  startRendering(): Promise<WebAudioBuffer>;
}

export interface MixRenderer {
  readonly bank: SampleBank;
  createContext(frameCount: number): OfflineContext;
}

export interface MixBlock {
  /** The frames of the left channel, then those of the right. */
  readonly planarFrames: Float32Array;
  readonly startSeconds: number;
  /** The part of the whole that is complete with this block, 0..1. */
  readonly progress: number;
}

interface WindowNote {
  readonly note: PlannedNote;
  readonly channel: Channel;
}

/** Returns the frames of each output channel, from the window's start to the end of its longest note. */
async function renderWindow(renderer: MixRenderer, notes: readonly WindowNote[]): Promise<Float32Array[]> {
  if (notes.length === 0) return [];
  const seconds = notes.reduce(
    (end, { note, channel }) =>
      Math.max(end, note.startSeconds + getSoundingSeconds(channel.sampleSetId, note)),
    0,
  );
  const context = renderer.createContext(Math.ceil(seconds * SAMPLE_RATE_HZ));
  const mixer = createMixer(context, renderer.bank, context.destination);
  notes.forEach(({ note, channel }) => mixer.playNote(note, channel));
  const buffer = await context.startRendering();
  return Array.from({ length: CHANNEL_COUNT }, (_, channelIndex) => buffer.getChannelData(channelIndex));
}

function addFrames(target: Float32Array, source: Float32Array): void {
  const frameCount = Math.min(target.length, source.length);
  for (let frame = 0; frame < frameCount; frame++) target[frame] += source[frame];
}

function sumWindows(windows: readonly Float32Array[][], frameCount: number): Float32Array {
  const planarFrames = new Float32Array(CHANNEL_COUNT * frameCount);
  for (const channelFrames of windows) {
    channelFrames.forEach((frames, channelIndex) =>
      addFrames(planarFrames.subarray(channelIndex * frameCount, (channelIndex + 1) * frameCount), frames),
    );
  }
  return planarFrames;
}

/** Limits the peaks of a block, and fades it out if the end of the file is near. */
function masterBlock(planarFrames: Float32Array, remainingFrameCount: number): void {
  const frameCount = planarFrames.length / CHANNEL_COUNT;
  for (let offset = 0; offset < planarFrames.length; offset += frameCount) {
    for (let frame = 0; frame < frameCount; frame++) {
      const fade = Math.min(1, (remainingFrameCount - frame) / FADE_OUT_FRAME_COUNT);
      planarFrames[offset + frame] = fade * limitAmplitude(planarFrames[offset + frame]);
    }
  }
}

/** Renders the audible parts of `score` in consecutive blocks, so that memory does not grow with its length. */
export async function* renderMix(score: Score, renderer: MixRenderer): AsyncGenerator<MixBlock> {
  const channels = getChannels(score.parts).filter((channel) => channel.gain > 0);
  const channelsByPartId = new Map(channels.map((channel) => [channel.partId, channel]));
  const { notes, durationSeconds } = completeTask(planTimeline(score));
  const totalFrameCount = Math.round((durationSeconds + TAIL_SECONDS) * SAMPLE_RATE_HZ);
  const windowCount = Math.ceil(totalFrameCount / WINDOW_FRAME_COUNT);
  const notesByWindow = Array.from({ length: windowCount }, (): WindowNote[] => []);
  for (const note of notes) {
    const channel = channelsByPartId.get(note.partId);
    const windowIndex = Math.floor(note.startSeconds / WINDOW_SECONDS);
    if (channel)
      notesByWindow[windowIndex].push({ note: shiftNote(note, -windowIndex * WINDOW_SECONDS), channel });
  }
  await renderer.bank.loadOnly(channels.map((channel) => channel.sampleSetId));

  const rendering = notesByWindow
    .slice(0, PREFETCHED_WINDOW_COUNT)
    .map((windowNotes) => renderWindow(renderer, windowNotes));
  let soundingWindows: Float32Array[][] = [];
  for (let windowIndex = 0; windowIndex < windowCount; windowIndex++) {
    soundingWindows.push((await rendering.shift()) ?? []);
    rendering.push(renderWindow(renderer, notesByWindow[windowIndex + PREFETCHED_WINDOW_COUNT] ?? []));
    const remainingFrameCount = totalFrameCount - windowIndex * WINDOW_FRAME_COUNT;
    const planarFrames = sumWindows(soundingWindows, Math.min(WINDOW_FRAME_COUNT, remainingFrameCount));
    masterBlock(planarFrames, remainingFrameCount);
    soundingWindows = soundingWindows
      .filter((channelFrames) => channelFrames[0]?.length > WINDOW_FRAME_COUNT)
      .map((channelFrames) => channelFrames.map((frames) => frames.subarray(WINDOW_FRAME_COUNT)));
    yield {
      planarFrames,
      startSeconds: windowIndex * WINDOW_SECONDS,
      progress: (windowIndex + 1) / windowCount,
    };
  }
}
