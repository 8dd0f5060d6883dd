import { findDrum } from '@/src/score/drums';
import { getFrettedKey, type FretPosition } from '@/src/score/fretboard';
import { spellInKey } from '@/src/score/key';
import { MAX_FRET } from '@/src/score/limits';
import type { Measure, Note, Part } from '@/src/score/types';
import { EditRefusal } from './command';
import { checkMidiKey } from './notes';

/** One tap on the keyboard, the fretboard or a drum pad. */
export type NoteInput =
  /** `midiKey` is the sounding pitch, or the part's written pitch when `isWritten`. */
  | { readonly kind: 'key'; readonly midiKey: number; readonly isWritten?: boolean }
  /** `fret` counts from the capo. */
  | ({ readonly kind: 'fret' } & FretPosition)
  | { readonly kind: 'drum'; readonly drumKey: number };

function createDrumNote(drumKey: number): Note {
  const drum = findDrum(drumKey);
  if (!drum) throw new RangeError(`drumKey ${drumKey} is not in DRUM_KIT`);
  return drum.note;
}

function createFrettedNote({ string, fret }: FretPosition, part: Part, measure: Measure): Note {
  const { fretboard } = part;
  if (!fretboard || string > fretboard.tuning.length)
    throw new EditRefusal(`${part.name} has no such string`);
  if (fret + fretboard.capo > MAX_FRET) throw new EditRefusal('That fret is past the end of the neck');
  return { pitch: spellInKey(getFrettedKey(fretboard, { string, fret }), measure.key), string, fret };
}

/** Returns the note that `input` enters in `part`, spelled for the key of `measure`. */
export function createInputNote(input: NoteInput, part: Part, measure: Measure): Note {
  const isPercussion = part.staffType === 'percussion';
  if (isPercussion !== (input.kind === 'drum')) {
    throw new EditRefusal(isPercussion ? 'Use the drum pads in this part' : 'Drums need a drum part');
  }
  if (input.kind === 'drum') return createDrumNote(input.drumKey);
  if (input.kind === 'fret') return createFrettedNote(input, part, measure);
  const { transposition = part.transposition } = measure.parts[part.id];
  const midiKey = input.midiKey - (input.isWritten ? transposition.chromatic : 0);
  checkMidiKey(midiKey);
  return { pitch: spellInKey(midiKey, measure.key) };
}
