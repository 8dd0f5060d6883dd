import { createStore } from 'zustand';

import { type PlaybackRun, startPlaybackRun } from '@/src/audio/playbackRun';
import type { SequencerSettings } from '@/src/audio/sequencer';
import { getAuditionChannel } from '@/src/playback/mix';
import { remapRange } from '@/src/playback/playOrder';
import type { SampleSetId } from '@/src/playback/sampleSets';
import { getStartPosition, SCORE_START } from '@/src/playback/startPosition';
import type { InstrumentId, Score, ScorePosition, MeasureRange } from '@/src/score/types';
import type { AudioServices } from '@/src/types/audioServices';

export const MIN_SPEED_PERCENT = 25;
export const MAX_SPEED_PERCENT = 200;
export const FULL_SPEED_PERCENT = 100;
export const SPEED_RAMP_STEP_PERCENT = 5;

const AUDITION_NOTE = { durationSeconds: 0.45, velocity: 88, endVelocity: 88 };

export type PlaybackStatus = 'stopped' | 'loading' | 'playing' | 'failed';
export type PlayheadListener = (position: ScorePosition | null) => void;

export interface PracticeSettings {
  readonly speedPercent: number;
  readonly isMetronomeOn: boolean;
  readonly isCountInOn: boolean;
  /** Raises the speed on each pass of the loop, up to 100%. */
  readonly isSpeedRampOn: boolean;
  /** `null` when the loop is off. It follows its measures through edits. */
  readonly loopRange: MeasureRange | null;
}

/** One thing sounds at a time: the open score, a previewed score, an instrument preview or a file. */
export interface PlaybackState extends PracticeSettings {
  /** The status of `previewedScore` if there is one, otherwise of the open score. */
  readonly status: PlaybackStatus;
  readonly previewedScore: Score | null;
  readonly previewedInstrument: InstrumentId | null;
  readonly playingFileUri: string | null;

  /**
   * Opens a score, or hands over its edited version, and preloads its instruments. `null` closes
   * it, which stops it, releases its instruments and resets the practice settings.
   */
  setScore(score: Score | null): void;
  /** Opens `score` and plays it with the practice settings, from the loop if there is one. */
  play(score: Score, from?: ScorePosition): Promise<void>;
  /** Plays `score` once as written, leaving the open score and the practice settings alone. */
  previewScore(score: Score, from?: ScorePosition): Promise<void>;
  previewInstrument(instrument: InstrumentId): void;
  playFile(uri: string): void;
  stop(): void;
  setPracticeSettings(changes: Partial<PracticeSettings>): void;
  /** Sounds MIDI keys at once, for a key, fret or pad press. See `getSoundingKey`. */
  auditionNotes(instrument: InstrumentId, keys: readonly number[]): Promise<void>;
  /**
   * Calls `listener` once a frame while the open score, or the given `previewedScore`, plays, and
   * with `null` when it stops. The position is not state, so it renders nothing.
   */
  subscribeToPlayhead(listener: PlayheadListener, previewedScore?: Score): () => void;
}

export type PlaybackStore = ReturnType<typeof createPlaybackStore>;

const DEFAULT_PRACTICE_SETTINGS: PracticeSettings = {
  speedPercent: FULL_SPEED_PERCENT,
  isMetronomeOn: false,
  isCountInOn: false,
  isSpeedRampOn: false,
  loopRange: null,
};
const SILENT_STATE = {
  status: 'stopped',
  previewedScore: null,
  previewedInstrument: null,
  playingFileUri: null,
} as const;

/** Returns whether `previewedScore`, or the open score if it is `null`, is playing or about to. */
export function isScoreActive(state: PlaybackState, previewedScore: Score | null = null): boolean {
  return (
    (state.status === 'playing' || state.status === 'loading') && state.previewedScore === previewedScore
  );
}

export function createPlaybackStore({ services }: { services: AudioServices }) {
  const { samplePlayer, audioFilePlayer } = services;
  const subscriptions = new Set<{ listener: PlayheadListener; previewedScore: Score | null }>();
  let openScore: Score | null = null;
  let auditionedInstrument: InstrumentId | null = null;
  let run: PlaybackRun | undefined;
  let stopFile: (() => void) | undefined;
  /** Changes on every stop, so that a start that was still loading gives up. */
  let generation = 0;

  return createStore<PlaybackState>((set, get) => {
    function loadSampleSets(): Promise<void> {
      const scores = [openScore, get().previewedScore];
      const ids = new Set<SampleSetId>(
        scores.flatMap((score) => score?.parts.map((part) => part.instrument) ?? []),
      );
      if (openScore) ids.add('metronome');
      if (auditionedInstrument) ids.add(auditionedInstrument);
      return samplePlayer.loadOnly([...ids]);
    }

    function preloadSampleSets(): void {
      // Playing loads again, and reports a failure then.
      loadSampleSets().catch(() => {});
    }

    function publishPlayhead(position: ScorePosition | null): void {
      subscriptions.forEach(({ listener, previewedScore }) => {
        if (previewedScore === get().previewedScore) listener(position);
      });
    }

    function updateRun(): void {
      if (openScore && !get().previewedScore) run?.update({ ...get(), score: openScore });
    }

    function rampSpeed(): void {
      const { isSpeedRampOn, speedPercent, setPracticeSettings } = get();
      if (!isSpeedRampOn || speedPercent >= FULL_SPEED_PERCENT) return;
      setPracticeSettings({
        speedPercent: Math.min(FULL_SPEED_PERCENT, speedPercent + SPEED_RAMP_STEP_PERCENT),
      });
    }

    /** Ends whatever sounds and enters `nextState`. */
    function replaceSound(nextState: Partial<PlaybackState> = {}): void {
      generation++;
      if (run) publishPlayhead(null);
      run?.stop();
      stopFile?.();
      run = undefined;
      stopFile = undefined;
      set({ ...SILENT_STATE, ...nextState });
      samplePlayer.suspend();
      preloadSampleSets();
    }

    function handleRunEnd(hasFailed: boolean): void {
      publishPlayhead(null);
      // The run has released everything, and its last notes ring out.
      run = undefined;
      replaceSound(hasFailed ? { status: 'failed', previewedScore: get().previewedScore } : {});
    }

    async function startScore(previewedScore: Score | null, from: ScorePosition): Promise<void> {
      replaceSound({ status: 'loading', previewedScore });
      const startGeneration = generation;
      try {
        await Promise.all([loadSampleSets(), samplePlayer.resume()]);
        const score = previewedScore ?? openScore;
        if (generation !== startGeneration || !score) return;
        const practiceSettings = previewedScore ? DEFAULT_PRACTICE_SETTINGS : get();
        const settings: SequencerSettings = { ...practiceSettings, score };
        run = startPlaybackRun(services, settings, {
          start: getStartPosition(score, from, settings.loopRange),
          hasCountIn: practiceSettings.isCountInOn,
          onLoopRestart: rampSpeed,
          onPosition: publishPlayhead,
          onEnd: handleRunEnd,
        });
        set({ status: 'playing' });
      } catch {
        if (generation === startGeneration) replaceSound({ status: 'failed', previewedScore });
      }
    }

    return {
      ...DEFAULT_PRACTICE_SETTINGS,
      ...SILENT_STATE,

      setScore(score) {
        const previousScore = openScore;
        if (score === previousScore) return;
        openScore = score;
        const { loopRange, previewedScore, status } = get();
        if (score && previousScore && score.id === previousScore.id) {
          const newRange = loopRange && remapRange(loopRange, previousScore.measures, score.measures);
          if (newRange !== loopRange) set({ loopRange: newRange });
          updateRun();
        } else if (previousScore) {
          auditionedInstrument = null;
          if (status !== 'stopped' && !previewedScore) replaceSound();
          set(DEFAULT_PRACTICE_SETTINGS);
        }
        if (score?.parts !== previousScore?.parts) preloadSampleSets();
      },

      play(score, from = SCORE_START) {
        get().setScore(score);
        return startScore(null, from);
      },

      previewScore: (score, from = SCORE_START) => startScore(score, from),

      previewInstrument(instrument) {
        replaceSound({ previewedInstrument: instrument });
        stopFile = audioFilePlayer.playInstrumentPreview(instrument, get().stop);
      },

      playFile(uri) {
        replaceSound({ playingFileUri: uri });
        stopFile = audioFilePlayer.playFile(uri, get().stop);
      },

      stop: () => replaceSound(),

      setPracticeSettings(changes) {
        const speedPercent = changes.speedPercent ?? get().speedPercent;
        set({
          ...changes,
          speedPercent: Math.min(MAX_SPEED_PERCENT, Math.max(MIN_SPEED_PERCENT, speedPercent)),
        });
        updateRun();
      },

      async auditionNotes(instrument, keys) {
        auditionedInstrument = instrument;
        const channel = getAuditionChannel(instrument);
        const isIdle = () => !isScoreActive(get(), get().previewedScore);
        try {
          await Promise.all([loadSampleSets(), samplePlayer.resume()]);
          const startSeconds = samplePlayer.getCurrentSeconds();
          for (const key of samplePlayer.isLoaded(instrument) ? keys : []) {
            samplePlayer.playNote({ ...AUDITION_NOTE, partId: channel.partId, key, startSeconds }, channel);
          }
        } catch {
          if (isIdle()) set({ status: 'failed', previewedScore: null });
        }
        if (isIdle()) samplePlayer.suspend();
      },

      subscribeToPlayhead(listener, previewedScore) {
        const subscription = { listener, previewedScore: previewedScore ?? null };
        subscriptions.add(subscription);
        return () => void subscriptions.delete(subscription);
      },
    };
  });
}
