import { formatFraction } from '@/src/score/fraction';
import { getSoundingKey } from '@/src/score/pitch';
import { findTieTarget } from '@/src/score/ties';
import type { Note, Score, ScoreEvent, VoiceAddress } from '@/src/score/types';

/** An event on one visit of its measure. */
export interface PlayedEvent {
  readonly voice: VoiceAddress;
  /** An index into the play order. */
  readonly orderIndex: number;
  readonly event: ScoreEvent;
}

export interface PlayedNote extends PlayedEvent {
  readonly note: Note;
}

/** Identifies a note within one part of one measure. */
export function getNoteId({ voice, event, note }: PlayedNote): string {
  return `${voice.staffIndex} ${voice.voiceNumber} ${formatFraction(event.offset)} ${getSoundingKey(note)}`;
}

/**
 * Returns the note that prolongs `played` without a new attack. A tie reaches into whichever ending
 * plays next, but not back to the start of a repeat or loop.
 */
function findContinuation(
  score: Score,
  order: readonly number[],
  played: PlayedNote,
): PlayedNote | undefined {
  const { voice, orderIndex, event, note } = played;
  if (!note.tieNext || event.tremolo || event.isCue || event.trailingGraceNotes) return undefined;
  const measures = [score.measures[order[orderIndex]]];
  if (order[orderIndex + 1] > order[orderIndex]) measures.push(score.measures[order[orderIndex + 1]]);
  const target = findTieTarget(measures, { ...voice, measureIndex: 0, offset: event.offset }, event, note);
  if (!target || target.event.tremolo || target.event.ornaments || target.event.isCue) return undefined;
  const { address } = target;
  return {
    voice: address,
    orderIndex: orderIndex + address.measureIndex,
    event: target.event,
    note: target.note,
  };
}

export function findChainEnd(score: Score, order: readonly number[], played: PlayedNote): PlayedNote {
  let last = played;
  for (let next: PlayedNote | undefined = played; next; next = findContinuation(score, order, next))
    last = next;
  return last;
}

/** Returns the ids of the notes of a part at `orderIndex` that only prolong an earlier note. */
export function findContinuationIds(
  score: Score,
  order: readonly number[],
  orderIndex: number,
  partId: string,
): Set<string> {
  const ids = new Set<string>();
  for (let sourceIndex = Math.max(0, orderIndex - 1); sourceIndex <= orderIndex; sourceIndex++) {
    score.measures[order[sourceIndex]].parts[partId].staves.forEach((staff, staffIndex) => {
      for (const { number: voiceNumber, events } of staff.voices) {
        for (const event of events) {
          for (const note of event.notes) {
            if (!note.tieNext) continue;
            const voice = { partId, staffIndex, voiceNumber };
            const next = findContinuation(score, order, { voice, orderIndex: sourceIndex, event, note });
            if (next?.orderIndex === orderIndex) ids.add(getNoteId(next));
          }
        }
      }
    });
  }
  return ids;
}
