import type { ScorePosition } from '@/src/score/types';
import type { AudioServices } from '@/src/types/audioServices';

import { createSequencer, type SequencerOptions, type SequencerSettings } from './sequencer';

export interface PlaybackRunOptions extends SequencerOptions {
  /** Runs once a frame. */
  readonly onPosition: (position: ScorePosition | null) => void;
  /** Runs when the music ends, the system interrupts it or scheduling fails; not after `stop`. */
  readonly onEnd: (hasFailed: boolean) => void;
}

export interface PlaybackRun {
  update(settings: SequencerSettings): void;
  stop(): void;
}

const SCHEDULING_INTERVAL_MS = 40;

/** Drives a sequencer from a timer, and holds the device's audio session, until the music ends or stops. */
export function startPlaybackRun(
  { samplePlayer, audioSession }: Pick<AudioServices, 'samplePlayer' | 'audioSession'>,
  settings: SequencerSettings,
  options: PlaybackRunOptions,
): PlaybackRun {
  const sequencer = createSequencer(samplePlayer, settings, options);
  const allowScreenSleep = audioSession.keepScreenAwake();
  const unsubscribe = audioSession.subscribeToInterruptions(() => abort(false));
  const timer = setInterval(advance, SCHEDULING_INTERVAL_MS);
  let frameRequest = requestAnimationFrame(reportPosition);

  function reportPosition(): void {
    frameRequest = requestAnimationFrame(reportPosition);
    options.onPosition(sequencer.getPosition());
  }

  function release(): void {
    clearInterval(timer);
    cancelAnimationFrame(frameRequest);
    unsubscribe();
    allowScreenSleep();
  }

  function stop(): void {
    release();
    samplePlayer.silence();
  }

  function abort(hasFailed: boolean): void {
    stop();
    options.onEnd(hasFailed);
  }

  function advance(): void {
    try {
      if (sequencer.advance()) return;
    } catch {
      abort(true);
      return;
    }
    release();
    options.onEnd(false);
  }

  return { update: sequencer.update, stop };
}
