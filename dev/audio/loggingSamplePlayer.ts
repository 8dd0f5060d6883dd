import type { PlannedNote } from '@/src/playback/planMeasure';
import type { SamplePlayer } from '@/src/types/audioServices';

export interface NoteOn extends PlannedNote {
  readonly channelGain: number;
}

export interface LoggingSamplePlayer extends SamplePlayer {
  /** Returns the audible notes of one part, or of all parts, oldest first. A muted part logs none. */
  getNoteOns(partId?: string): NoteOn[];
  clearNoteOns(): void;
}

const MAX_LOG_LENGTH = 10_000;

export function createLoggingSamplePlayer(player: SamplePlayer): LoggingSamplePlayer {
  let noteOns: NoteOn[] = [];
  return {
    ...player,
    playNote(note, channel) {
      if (channel.gain > 0 && note.takeoverSeconds === undefined)
        noteOns.push({ ...note, channelGain: channel.gain });
      if (noteOns.length > MAX_LOG_LENGTH) noteOns.shift();
      return player.playNote(note, channel);
    },
    getNoteOns: (partId) => noteOns.filter((noteOn) => partId === undefined || noteOn.partId === partId),
    clearNoteOns() {
      noteOns = [];
    },
  };
}
