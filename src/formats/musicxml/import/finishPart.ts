import { checkVoice } from '@/src/score/invariants/voiceViolations';
import type { Task } from '@/src/score/task';
import { findTieTarget } from '@/src/score/ties';
import type { Measure, Part, Voice, VoiceAddress } from '@/src/score/types';
import { rejectDamagedFile } from '../../unreadableFileError';
import { openTie } from './buildChord';
import type { LossCounter } from './losses';

const MEASURES_PER_STEP = 16;

function openUnmatchedTies(
  measures: readonly Measure[],
  measureIndex: number,
  address: VoiceAddress,
  voice: Voice,
  losses: LossCounter,
): void {
  for (const event of voice.events) {
    for (const note of event.notes) {
      if (
        note.tieNext &&
        !findTieTarget(measures, { ...address, measureIndex, offset: event.offset }, event, note)
      )
        openTie(note, losses);
    }
  }
}

/**
 * Opens the ties of `part` that reach no note. Refuses a file whose tuplets are so irregular that
 * their arithmetic is no longer exact.
 */
export function* finishPart(part: Part, measures: readonly Measure[], losses: LossCounter): Task<void> {
  for (let measureIndex = 0; measureIndex < measures.length; measureIndex++) {
    const measure = measures[measureIndex];
    measure.parts[part.id].staves.forEach(({ voices }, staffIndex) => {
      for (const voice of voices) {
        if (voice.tuplets) checkVoice(voice, measure, part, rejectDamagedFile);
        const address = { partId: part.id, staffIndex, voiceNumber: voice.number };
        openUnmatchedTies(measures, measureIndex, address, voice, losses);
      }
    });
    if (measureIndex % MEASURES_PER_STEP === 0) yield measureIndex / measures.length;
  }
}
