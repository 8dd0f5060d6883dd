import { findDrum } from '../src/score/drums';
import type { Score, ScoreEvent } from '../src/score/types';
import { formatEvent } from '../src/score/voiceText';

export interface VoiceIndexes {
  readonly partIndex?: number;
  readonly staffIndex?: number;
  readonly voiceNumber?: number;
}

/** Returns the stored events of one voice, by measure. */
export function listVoiceEvents(
  score: Score,
  { partIndex = 0, staffIndex = 0, voiceNumber = 1 }: VoiceIndexes = {},
): (readonly ScoreEvent[])[] {
  return score.measures.map((measure) => {
    const { voices } = measure.parts[score.parts[partIndex].id].staves[staffIndex];
    return voices.find((voice) => voice.number === voiceNumber)?.events ?? [];
  });
}

function formatEventWithDrumNames(event: ScoreEvent): string {
  const drumNames = event.notes.flatMap((note) => (note.drumKey && findDrum(note.drumKey)?.name) || []);
  return drumNames.length > 0
    ? formatEvent(event).replace(/^[^/]+/, drumNames.join('+'))
    : formatEvent(event);
}

/** Returns one voice as text such as "C4/4 D4/2. | E4/1", without the empty measures at its end. */
export function formatMusic(score: Score, indexes?: VoiceIndexes): string {
  return listVoiceEvents(score, indexes)
    .map((events) => events.map(formatEventWithDrumNames).join(' '))
    .join(' | ')
    .replace(/[ |]+$/, '');
}
