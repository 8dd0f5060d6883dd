import { getOutermostY, UP, type Side } from '../side';
import { STAFF, STEM, VERTICAL } from '../style';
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
  return y + side * (chord.hasStem && chord.direction === side ? STEM.length : 0.5);
}

/** Sets the height of every rest, moving it by whole spaces to clear the other voices. */
export function placeRests(chords: readonly ChordLayout[]): void {
  for (const chord of chords) {
    if (!chord.rest) continue;
    chord.restY = getUsualRestY(chord);
    if (!chord.isPolyphonic) continue;
    const side = chord.direction;
    const innerEdge = side === UP ? chord.rest.bottom : chord.rest.top;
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
    chord.restY = y;
  }
}
