import { getOppositeSide, getOutermostY, UP, type Side } from '../side';
import { BEAM, STAFF, STEM, VERTICAL } from '../style';
import { areSimultaneous } from './stemDirections';
import type { ChordLayout } from './types';

/** How far a rest leaves its usual line for another voice, whatever that voice holds. */
const VOICE_SHIFT_SPACES = 1;

function getUsualRestY(chord: ChordLayout): number {
  const hangsFromLine = chord.event.isMeasureRest || chord.source.duration.base === 'whole';
  return hangsFromLine ? STAFF.middleY - 1 : STAFF.middleY;
}

/** Returns the y that `chord` reaches towards `side`. */
function getReachY(chord: ChordLayout, side: Side): number {
  if (chord.rest) return chord.restY + (side === UP ? chord.rest.top : chord.rest.bottom);
  const { y } = chord.notes[side === UP ? chord.notes.length - 1 : 0];
  return y + side * (chord.hasStem && chord.direction === side ? STEM.length : STAFF.headHalfHeight);
}

/** Returns the y at which the rest of `chord` clears the other voices among `chords`. */
function findPolyphonicRestY(chord: ChordLayout, chords: readonly ChordLayout[]): number {
  const side = chord.direction;
  const innerEdge = getReachY(chord, getOppositeSide(side)) - chord.restY;
  let y = getOutermostY(side, chord.restY, STAFF.middleY) + side * VOICE_SHIFT_SPACES;
  for (const other of chords) {
    const isUnplacedRest = other.rest !== undefined && other.index >= chord.index;
    const isOwnVoice =
      other.voiceNumber === chord.voiceNumber && other.voiceStaffIndex === chord.voiceStaffIndex;
    if (isUnplacedRest || isOwnVoice || other.staffIndex !== chord.staffIndex) continue;
    // A measure rest is centred, so it can meet a chord at any time.
    const canMeet = chord.isCentered || other.isCentered || other.time === chord.time;
    if (!areSimultaneous(chord, chord, other) || (!canMeet && other.direction === side)) continue;
    const clearY = getReachY(other, side) + side * VERTICAL.articulationClearance - innerEdge;
    y = getOutermostY(side, y, side * Math.ceil(side * clearY));
  }
  return y;
}

/** Moves the rests under the beam of `chord` away from it, so that its stems keep their length. */
function moveBeamedRests({ beamedRests, notes, direction }: ChordLayout): void {
  const beamY = notes[direction === UP ? notes.length - 1 : 0].y + direction * BEAM.freeStemLength;
  for (const rest of beamedRests) {
    const overlap = direction * (getReachY(rest, direction) - beamY);
    if (!rest.isPolyphonic) rest.restY -= direction * Math.max(0, Math.round(overlap));
  }
}

/** Sets the height of every rest, moving it by whole spaces to clear other voices and beams. */
export function placeRests(chords: readonly ChordLayout[]): void {
  for (const chord of chords) {
    if (chord.beamedRests.length > 0) moveBeamedRests(chord);
    if (!chord.rest) continue;
    chord.restY = getUsualRestY(chord);
    if (chord.isPolyphonic) chord.restY = findPolyphonicRestY(chord, chords);
  }
}
