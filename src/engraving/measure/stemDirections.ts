import { TIME_EPSILON } from '../numbers';
import { DOWN, getUsualVoiceSide, UP, type Side } from '../side';
import { STAFF } from '../style';
import { groupByBeam, groupGraceNotes } from './beamGroups';
import type { ChordLayout, PartInput, VoiceLayout } from './types';

/** Voices whose mean pitches lie this many staff steps apart take their stems from that order. */
const CLEAR_VOICE_DISTANCE_STEPS = 3;

export function areSimultaneous(first: ChordLayout, last: ChordLayout, other: ChordLayout): boolean {
  return (
    other.time < last.time + last.length - TIME_EPSILON &&
    first.time < other.time + other.length - TIME_EPSILON
  );
}

/** The note furthest from the middle line decides; on a tie, the majority does. */
function getNaturalDirection(group: readonly ChordLayout[]): Side {
  let lowest = Infinity;
  let highest = -Infinity;
  let sum = 0;
  for (const { notes } of group) {
    for (let index = 0; index < notes.length; index++) {
      const distance = notes[index].position - STAFF.middlePosition;
      if (distance < lowest) lowest = distance;
      if (distance > highest) highest = distance;
      sum += distance;
    }
  }
  return (lowest + highest || sum) < 0 ? UP : DOWN;
}

function listPositions({ chords }: VoiceLayout): number[] {
  return chords
    .flatMap((chord) => (chord.staffIndex === chord.voiceStaffIndex ? chord.notes : []))
    .map((note) => note.position);
}

function getMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** A voice of rests lies neither above nor below another. */
function liesAbove(upperPositions: readonly number[], lowerPositions: readonly number[]): boolean {
  if (upperPositions.length === 0 || lowerPositions.length === 0) return false;
  return (
    Math.min(...upperPositions) > Math.max(...lowerPositions) ||
    getMean(upperPositions) - getMean(lowerPositions) >= CLEAR_VOICE_DISTANCE_STEPS
  );
}

/** Odd voices point up, unless a voice lies clearly above or below all the `others`. */
function getDirectionAgainst(voice: VoiceLayout, others: readonly VoiceLayout[]): Side {
  const positions = listPositions(voice);
  const otherPositions = others.map(listPositions);
  if (otherPositions.every((other) => liesAbove(positions, other))) return UP;
  if (otherPositions.every((other) => liesAbove(other, positions))) return DOWN;
  const hasOpposite = others.some((other) => other.number % 2 !== voice.number % 2);
  if (hasOpposite) return getUsualVoiceSide(voice.number);
  return voice.number < others[0].number ? UP : DOWN;
}

/** Returns the direction that other voices on the staff dictate while `group` lasts, if any. */
function findVoiceDirection(
  group: readonly ChordLayout[],
  voice: VoiceLayout,
  voices: readonly VoiceLayout[],
): Side | undefined {
  const first = group[0];
  const last = group[group.length - 1];
  const isOnStaff = (chord: ChordLayout) => chord.staffIndex === first.staffIndex;
  const isBeside = (chord: ChordLayout) =>
    areSimultaneous(first, last, chord) && (isOnStaff(chord) || chord.splitChords.some(isOnStaff));
  const others = voices.filter((other) => other !== voice && other.chords.some(isBeside));
  if (others.length === 0) return undefined;
  const foreignVoice = others.find((other) => other.staffIndex !== voice.staffIndex);
  if (foreignVoice && (first.staffIndex !== voice.staffIndex || others.length === 1)) {
    return foreignVoice.staffIndex > voice.staffIndex ? UP : DOWN;
  }
  return getDirectionAgainst(voice, others);
}

/** Points the stems of a beam across staves at the space between them. Returns whether it is one. */
function directKneedBeam(group: readonly ChordLayout[]): boolean {
  if (group.every((chord) => chord.staffIndex === group[0].staffIndex)) return false;
  const upperStaffIndex = Math.min(...group.map((chord) => chord.staffIndex));
  for (const chord of group) chord.direction = chord.staffIndex === upperStaffIndex ? DOWN : UP;
  return true;
}

/** The stem of a chord on two staves ends on the side away from its other notes. */
function findSplitDirection(group: readonly ChordLayout[]): Side | undefined {
  const chord = group.find(({ splitChords }) => splitChords.length > 0);
  return chord && (chord.splitChords[0].staffIndex > chord.staffIndex ? UP : DOWN);
}

function directGroup(
  group: readonly ChordLayout[],
  voiceDirection: Side | undefined,
  fallback: Side | undefined,
  hasSeveralStaves: boolean,
): void {
  const splitDirection = hasSeveralStaves ? findSplitDirection(group) : undefined;
  if (!hasSeveralStaves || splitDirection !== undefined || !directKneedBeam(group)) {
    const direction = voiceDirection ?? splitDirection ?? fallback ?? getNaturalDirection(group);
    for (const chord of group) chord.direction = direction;
  }
  for (const chord of group) {
    chord.isPolyphonic = voiceDirection !== undefined;
    chord.isBeamed = group.length > 1;
    if (hasSeveralStaves) for (const split of chord.splitChords) split.direction = chord.direction;
  }
}

/** Sets the stem direction of every chord and returns the beamed groups. */
export function directStems(voices: readonly VoiceLayout[], input: PartInput): ChordLayout[][] {
  const beams: ChordLayout[][] = [];
  const hasSeveralStaves = input.part.staffCount > 1;
  const fixedDirection = input.part.staffType === 'percussion' ? UP : undefined;
  for (const voice of voices) {
    for (const group of groupByBeam(voice, input)) {
      const voiceDirection = voices.length > 1 ? findVoiceDirection(group, voice, voices) : undefined;
      directGroup(group, voiceDirection, fixedDirection, hasSeveralStaves);
      if (group.length > 1) beams.push(group);
      for (const chord of group) {
        if (chord.graceChords.length === 0) continue;
        for (const graceGroup of groupGraceNotes(chord)) {
          directGroup(graceGroup, voiceDirection, UP, hasSeveralStaves);
          if (graceGroup.length > 1) beams.push(graceGroup);
        }
      }
    }
  }
  return beams;
}
