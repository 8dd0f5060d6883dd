import type { ScheduledNote, SoundingNote } from '@/src/types/audioServices';

/** The notes that have started and are not yet released. A change of speed moves their ends. */
export interface HeldNotes {
  play(note: ScheduledNote, performanceEndSeconds: number): void;
  /** Corrects each release that is scheduled for, or now belongs in, the given span of the clock. */
  settleReleases(
    startSeconds: number,
    endSeconds: number,
    convertToClockSeconds: (performanceSeconds: number) => number,
  ): void;
}

interface HeldNote {
  readonly note: ScheduledNote;
  readonly soundingNote: SoundingNote;
  readonly performanceEndSeconds: number;
}

/** A release that is off by less than this is not worth a further source. */
const RELEASE_TOLERANCE_SECONDS = 0.02;

/** `playNote` returns `undefined` for a note that cannot sound. */
export function createHeldNotes(playNote: (note: ScheduledNote) => SoundingNote | undefined): HeldNotes {
  const heldNotes = new Set<HeldNote>();

  function play(note: ScheduledNote, performanceEndSeconds: number): void {
    const soundingNote = playNote(note);
    if (soundingNote) heldNotes.add({ note, soundingNote, performanceEndSeconds });
  }

  return {
    play,

    settleReleases(startSeconds, endSeconds, convertToClockSeconds) {
      heldNotes.forEach((heldNote) => {
        const { note, soundingNote, performanceEndSeconds } = heldNote;
        const scheduledSeconds = note.startSeconds + note.durationSeconds;
        const dueSeconds = convertToClockSeconds(performanceEndSeconds);
        if (Math.min(scheduledSeconds, dueSeconds) >= endSeconds) return;
        heldNotes.delete(heldNote);
        const delaySeconds = dueSeconds - scheduledSeconds;
        // After a stall of the scheduler, the release has already sounded.
        const isProlongable = soundingNote.canBeProlonged && scheduledSeconds >= startSeconds;
        if (delaySeconds < -RELEASE_TOLERANCE_SECONDS) soundingNote.releaseAt(dueSeconds);
        if (delaySeconds > RELEASE_TOLERANCE_SECONDS && isProlongable) {
          const durationSeconds = dueSeconds - note.startSeconds;
          play({ ...note, durationSeconds, takeoverSeconds: scheduledSeconds }, performanceEndSeconds);
        }
      });
    },
  };
}
