import { createMeasureQueue, type MeasurePlan } from '@/src/playback/measureQueue';
import { convertSecondsToOffset } from '@/src/playback/measureTiming';
import { planCountIn } from '@/src/playback/metronome';
import { type Channel, COUNT_IN_CHANNEL, getChannels, METRONOME_CHANNEL } from '@/src/playback/mix';
import { compareStarts, type PlannedNote } from '@/src/playback/planMeasure';
import { createScoreIndex } from '@/src/playback/scoreIndex';
import { shiftNote } from '@/src/playback/timeline';
import { convertToNumber, createFraction } from '@/src/score/fraction';
import { getMeasureLength } from '@/src/score/measure';
import type { Score, ScorePosition, MeasureRange } from '@/src/score/types';
import type { SamplePlayer } from '@/src/types/audioServices';

import { createHeldNotes } from './heldNotes';

export interface SequencerSettings {
  readonly score: Score;
  readonly loopRange: MeasureRange | null;
  readonly speedPercent: number;
  readonly isMetronomeOn: boolean;
}

export interface SequencerOptions {
  readonly start: ScorePosition;
  readonly hasCountIn: boolean;
  /** Runs just before a further pass of the loop is scheduled, and can update the speed for it. */
  readonly onLoopRestart: () => void;
}

export interface Sequencer {
  /** Schedules the notes that start within the lookahead. Returns `false` once the performance has ended. */
  advance(): boolean;
  update(settings: SequencerSettings): void;
  /** Returns `null` while the measure that sounds is no longer in the score. */
  getPosition(): ScorePosition | null;
}

/** A scheduled span of one measure at one speed. */
interface Slice {
  readonly plan: MeasurePlan;
  readonly clockSeconds: number;
  readonly measureSeconds: number;
  readonly speed: number;
}

/** Long enough to play through the re-engraving of an edit, short enough for the speed slider. */
const LOOKAHEAD_SECONDS = 0.75;
export const START_DELAY_SECONDS = 0.08;
const SLICE_SECONDS = 0.1;
/** A note takes about twelve of the 1,024 entries in a phone's queue to the audio thread. */
const MAX_BATCH_NOTE_COUNT = 64;
const PLAYHEAD_STEPS_PER_WHOLE_NOTE = 3840;

function mapChannels({ score, isMetronomeOn }: SequencerSettings): Map<string, Channel> {
  const metronome = isMetronomeOn ? METRONOME_CHANNEL : { ...METRONOME_CHANNEL, gain: 0 };
  const channels = [...getChannels(score.parts), metronome, COUNT_IN_CHANNEL];
  return new Map(channels.map((channel) => [channel.partId, channel]));
}

/**
 * Feeds `player` a little ahead of its clock. Performance seconds count from the start at 100%
 * speed; clock seconds are the player's.
 */
export function createSequencer(
  player: SamplePlayer,
  initialSettings: SequencerSettings,
  { start, hasCountIn, onLoopRestart }: SequencerOptions,
): Sequencer {
  const index = createScoreIndex(initialSettings.score);
  const queue = createMeasureQueue(index, start, initialSettings.loopRange);
  const countIn = hasCountIn
    ? planCountIn(index, start.measureIndex, convertToNumber(start.offset))
    : undefined;
  const slices: Slice[] = [];
  let settings = initialSettings;
  let channels = mapChannels(settings);
  let speed = settings.speedPercent / 100;
  const heldNotes = createHeldNotes((note) => {
    const channel = channels.get(note.partId);
    // An edit can remove the part, or add one whose sounds are still loading.
    return channel && player.isLoaded(channel.sampleSetId) ? player.playNote(note, channel) : undefined;
  });
  let plan: MeasurePlan | undefined;
  let pendingNotes: PlannedNote[] = countIn?.clicks ?? [];
  let measureEndSeconds = countIn?.durationSeconds ?? 0;
  // Everything before this moment is scheduled. It is held on both time axes.
  let performanceSeconds = 0;
  let clockSeconds = -Infinity;

  function enterNextMeasure(): boolean {
    const nextPlan = queue.planNextMeasure();
    if (!nextPlan) return false;
    plan = nextPlan;
    const originSeconds = performanceSeconds - plan.startSeconds;
    measureEndSeconds = originSeconds + plan.timing.durationSeconds;
    pendingNotes = pendingNotes
      .concat(plan.notes.map((note) => shiftNote(note, originSeconds)))
      .sort(compareStarts);
    if (plan.isLoopRestart) onLoopRestart();
    return true;
  }

  function convertToClockSeconds(seconds: number): number {
    return clockSeconds + (seconds - performanceSeconds) / speed;
  }

  function playNote(note: PlannedNote): void {
    const startSeconds = convertToClockSeconds(note.startSeconds);
    heldNotes.play(
      { ...note, startSeconds, durationSeconds: note.durationSeconds / speed },
      note.startSeconds + note.durationSeconds,
    );
  }

  /** Returns the number of notes that it scheduled. */
  function scheduleSlice(): number {
    speed = settings.speedPercent / 100;
    const endSeconds = Math.min(measureEndSeconds, performanceSeconds + SLICE_SECONDS * speed);
    let noteCount = 0;
    while (pendingNotes[noteCount]?.startSeconds < endSeconds) playNote(pendingNotes[noteCount++]);
    pendingNotes.splice(0, noteCount);
    heldNotes.settleReleases(clockSeconds, convertToClockSeconds(endSeconds), convertToClockSeconds);
    if (plan) {
      const measureSeconds = plan.timing.durationSeconds - (measureEndSeconds - performanceSeconds);
      slices.push({ plan, clockSeconds, measureSeconds, speed });
    }
    clockSeconds = convertToClockSeconds(endSeconds);
    performanceSeconds = endSeconds;
    return noteCount;
  }

  function discardPastSlices(nowSeconds: number): void {
    while (slices[1]?.clockSeconds <= nowSeconds) slices.shift();
  }

  return {
    advance() {
      if (!player.isRunning()) return true;
      const nowSeconds = player.getCurrentSeconds();
      discardPastSlices(nowSeconds);
      let noteCount = 0;
      while (clockSeconds < nowSeconds + LOOKAHEAD_SECONDS && noteCount < MAX_BATCH_NOTE_COUNT) {
        if (performanceSeconds >= measureEndSeconds && !enterNextMeasure()) return nowSeconds < clockSeconds;
        // After a stall the music goes on from where it was, instead of playing the missed notes at once.
        const currentSeconds = player.getCurrentSeconds();
        if (clockSeconds < currentSeconds) clockSeconds = currentSeconds + START_DELAY_SECONDS;
        noteCount += scheduleSlice();
      }
      return true;
    },

    update(newSettings) {
      if (newSettings.score !== settings.score || newSettings.loopRange !== settings.loopRange) {
        queue.update(newSettings.score, newSettings.loopRange);
      }
      const newChannels = mapChannels(newSettings);
      channels.forEach((channel, partId) =>
        player.updateChannel(newChannels.get(partId) ?? { ...channel, gain: 0 }),
      );
      channels = newChannels;
      settings = newSettings;
    },

    getPosition() {
      const nowSeconds = Math.min(player.getCurrentSeconds(), clockSeconds);
      discardPastSlices(nowSeconds);
      const { measures } = settings.score;
      const slice: Slice | undefined = slices[0];
      if (!slice) return start.measureIndex < measures.length ? start : null;
      const measureIndex = measures.findIndex((measure) => measure.id === slice.plan.measureId);
      if (measureIndex < 0) return null;
      const seconds = slice.measureSeconds + Math.max(0, nowSeconds - slice.clockSeconds) * slice.speed;
      const length = convertToNumber(getMeasureLength(measures[measureIndex]));
      const step = Math.min(
        Math.round(convertSecondsToOffset(slice.plan.timing, seconds) * PLAYHEAD_STEPS_PER_WHOLE_NOTE),
        Math.floor(length * PLAYHEAD_STEPS_PER_WHOLE_NOTE) - 1,
      );
      return { measureIndex, offset: createFraction(Math.max(0, step), PLAYHEAD_STEPS_PER_WHOLE_NOTE) };
    },
  };
}
