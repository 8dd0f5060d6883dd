// A file numbers its voices freely across a part. The model has four on each staff.
import { addFractions, areFractionsEqual, compareFractions } from '@/src/score/fraction';
import { MAX_VOICE_COUNT } from '@/src/score/limits';
import type { Fraction } from '@/src/score/types';
import { getStaffIndex, type PartDescription } from './describePart';
import type { LossCounter } from './losses';
import { isGraceChord, isRest, type SourceChord } from './sourcePart';

export interface VoiceSlot {
  readonly staffIndex: number;
  readonly number: number;
}

export interface AssignedVoice extends VoiceSlot {
  /** Ascending by offset and not overlapping. */
  readonly chords: SourceChord[];
}

/** Chords of one voice name that follow each other. A name that overlaps itself has several. */
interface Sequence {
  readonly name: string;
  readonly chords: SourceChord[];
  end: Fraction;
}

const VOICE_NUMBERS = Array.from({ length: MAX_VOICE_COUNT }, (_, index) => index + 1);

/** Returns where each voice name of the part usually lies. */
export function findHomeSlots(description: PartDescription): Map<string, VoiceSlot> {
  const voices = Array.from(description.voiceUsage, ([name, usage]) => ({
    name,
    usage,
    number: Number(name),
  }));
  voices.sort((left, right) => left.number - right.number || left.name.localeCompare(right.name));
  // Most programs number the first staff 1 to 4, the second 5 to 8, and so on.
  const getBlockIndex = (number: number) => Math.floor((number - 1) / MAX_VOICE_COUNT);
  const isNumberedInBlocks =
    (description.part.staffCount === 1 || voices.some(({ number }) => number > MAX_VOICE_COUNT)) &&
    voices.every(({ number, usage }) => Number.isInteger(number) && usage[getBlockIndex(number)] > 0);
  const voiceCounts = description.sourceStaffIndexes.map(() => 0);
  const slots = new Map<string, VoiceSlot>();
  for (const { name, usage, number } of voices) {
    const sourceStaffIndex = isNumberedInBlocks ? getBlockIndex(number) : usage.indexOf(Math.max(...usage));
    const staffIndex = getStaffIndex(description, sourceStaffIndex);
    const rank = ++voiceCounts[staffIndex];
    slots.set(name, { staffIndex, number: isNumberedInBlocks ? ((number - 1) % MAX_VOICE_COUNT) + 1 : rank });
  }
  return slots;
}

function getEnd(chord: SourceChord, measureLength: Fraction): Fraction {
  return chord.isMeasureRest ? measureLength : addFractions(chord.offset, chord.length);
}

function collectSequences(chords: readonly SourceChord[], measureLength: Fraction): Sequence[] {
  const sequences: Sequence[] = [];
  for (const chord of chords) {
    const end = getEnd(chord, measureLength);
    // Only the rests of a silent part can reach past the barline.
    if (isGraceChord(chord) || compareFractions(end, measureLength) > 0) continue;
    const { voice, staffIndex } = chord.items[0];
    let sequence: Sequence | undefined;
    for (const candidate of sequences) {
      if (candidate.name !== voice || compareFractions(candidate.end, chord.offset) > 0) continue;
      const isOnSameStaff = candidate.chords[candidate.chords.length - 1].items[0].staffIndex === staffIndex;
      if (isOnSameStaff || !sequence) sequence = candidate;
      if (isOnSameStaff) break;
    }
    if (sequence) {
      sequence.chords.push(chord);
      sequence.end = end;
    } else {
      sequences.push({ name: voice, chords: [chord], end });
    }
  }
  return sequences;
}

/** A sequence stays on its home staff unless it has nothing there. */
function findSlot(
  { name, chords }: Sequence,
  homeSlots: ReadonlyMap<string, VoiceSlot>,
  description: PartDescription,
): VoiceSlot {
  const home = homeSlots.get(name);
  const isAtHome = chords.some(({ items }) =>
    items.some((item) => getStaffIndex(description, item.staffIndex) === home?.staffIndex),
  );
  if (home && isAtHome) return home;
  return { staffIndex: getStaffIndex(description, chords[0].items[0].staffIndex), number: Infinity };
}

/** Adds `chord` to a chord of the same timing in `voice`, or to a silent span. Returns whether it fits. */
function mergeChord(voice: AssignedVoice, chord: SourceChord, measureLength: Fraction): boolean {
  const end = getEnd(chord, measureLength);
  const overlapping = voice.chords.filter(
    (other) =>
      compareFractions(other.offset, end) < 0 &&
      compareFractions(chord.offset, getEnd(other, measureLength)) < 0,
  );
  const [first] = overlapping;
  if (overlapping.every((other) => isRest(other) && !other.graceChords && !other.trailingGraceChords)) {
    const kept = voice.chords.filter((other) => !overlapping.includes(other));
    voice.chords.splice(
      0,
      Infinity,
      ...[...kept, chord].sort((left, right) => compareFractions(left.offset, right.offset)),
    );
    return true;
  }
  const hasSameTiming =
    areFractionsEqual(first.offset, chord.offset) && areFractionsEqual(first.length, chord.length);
  if (!hasSameTiming || isRest(first) || chord.graceChords || chord.trailingGraceChords) return false;
  first.items.push(...chord.items);
  return true;
}

function findFreeNumbers(voices: readonly VoiceSlot[], staffIndex: number): number[] {
  return VOICE_NUMBERS.filter(
    (number) => !voices.some((voice) => voice.staffIndex === staffIndex && voice.number === number),
  );
}

/**
 * Adds the notes of a fifth voice to the other voices of its staff, or to a free voice of another
 * staff that displays them across. Returns the number of notes that fit nowhere.
 */
function addOverflow(
  voices: AssignedVoice[],
  overflow: AssignedVoice,
  measureLength: Fraction,
  staffCount: number,
): number {
  const staffVoices = voices.filter((voice) => voice.staffIndex === overflow.staffIndex);
  const chords = overflow.chords.filter(
    (chord) => !isRest(chord) && !staffVoices.some((voice) => mergeChord(voice, chord, measureLength)),
  );
  for (let staffIndex = 0; staffIndex < staffCount && chords.length > 0; staffIndex++) {
    const number = findFreeNumbers(voices, staffIndex).pop();
    if (number === undefined) continue;
    voices.push({ staffIndex, number, chords });
    return 0;
  }
  return chords.reduce((noteCount, chord) => noteCount + chord.items.length, 0);
}

/** Returns the voices of one measure of a part, ascending by staff and number. */
export function assignVoices(
  chords: readonly SourceChord[],
  measureLength: Fraction,
  homeSlots: ReadonlyMap<string, VoiceSlot>,
  description: PartDescription,
  losses: LossCounter,
): AssignedVoice[] {
  const requests = collectSequences(chords, measureLength).map((sequence) => {
    const { staffIndex, number } = findSlot(sequence, homeSlots, description);
    return { staffIndex, number: Math.min(number, MAX_VOICE_COUNT + 1), chords: sequence.chords };
  });
  const compareSlots = (left: VoiceSlot, right: VoiceSlot) =>
    left.staffIndex - right.staffIndex || left.number - right.number;
  const voices: AssignedVoice[] = [];
  const overflow: AssignedVoice[] = [];
  for (const request of requests.sort(compareSlots)) {
    const freeNumbers = findFreeNumbers(voices, request.staffIndex);
    // A staff without a first voice would be drawn with a rest that the file does not have.
    const number =
      freeNumbers[0] > 1 && freeNumbers.includes(request.number) ? request.number : freeNumbers.at(0);
    if (number === undefined) overflow.push(request);
    else voices.push({ ...request, number });
  }
  for (const request of overflow) {
    losses.add('extraVoiceNote', addOverflow(voices, request, measureLength, description.part.staffCount));
  }
  return voices.sort(compareSlots);
}
