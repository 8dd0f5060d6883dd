import { getFlagCount } from '@/src/score/duration';
import { convertToNumber, ZERO } from '@/src/score/fraction';
import { getKeyAlter } from '@/src/score/key';
import { getMeasureLength } from '@/src/score/measure';
import { getDiatonicIndex } from '@/src/score/pitch';
import { padVoice } from '@/src/score/rhythm';
import { getIntervalFifths, UNISON } from '@/src/score/transposition';
import type { Measure, MeasureStaff, Part, ScoreEvent } from '@/src/score/types';

import { createText } from '../figures/text';
import { SPACING, STRETCH, TEXT_STYLES } from '../style';
import { getMinimumMeasureWidth } from './spacing';
import { getDurationSpace } from './springs';
import { createSymbol, getLyricGap, isSymbol } from './textItems';

/** Typical widths in staff spaces, a little above what layout finds. */
const TYPICAL = {
  head: 1.4,
  accidental: 1.25,
  dot: 1,
  flag: 0.8,
  grace: 1.9,
  second: 1.1,
  voices: 0.6,
  clef: 3,
};
const MAX_ACCIDENTAL_COLUMNS = 3;
/** Steps this far apart share a bit of the mask of altered steps. */
const MASK_BIT_COUNT = 28;

/** How far the content at one time reaches to each side of its column. */
interface Reach {
  left: number;
  right: number;
}

function widenColumn(reaches: Map<number, Reach>, time: number, left: number, right: number): void {
  const reach = reaches.get(time);
  if (!reach) {
    reaches.set(time, { left, right });
    return;
  }
  if (left > reach.left) reach.left = left;
  if (right > reach.right) reach.right = right;
}

function isBeamable(event: ScoreEvent | undefined): boolean {
  return event !== undefined && event.notes.length > 0 && getFlagCount(event.duration.base) > 0;
}

function addEvents(
  reaches: Map<number, Reach>,
  events: readonly ScoreEvent[],
  keyFifths: number,
  extraWidth: number,
): void {
  let alteredMask = 0;
  for (let eventIndex = 0; eventIndex < events.length; eventIndex++) {
    const event = events[eventIndex];
    const { notes, lyrics, graceNotes, trailingGraceNotes } = event;
    let accidentalCount = 0;
    let right = TYPICAL.head + extraWidth + event.duration.dots * TYPICAL.dot;
    const hasBeam =
      isBeamable(event) && (isBeamable(events[eventIndex - 1]) || isBeamable(events[eventIndex + 1]));
    if (!hasBeam && getFlagCount(event.duration.base) > (notes.length > 0 ? 0 : 1)) right += TYPICAL.flag;
    let gap: number = SPACING.minimumGap;
    let previousIndex = -Infinity;
    for (let index = 0; index < notes.length; index++) {
      const { pitch, tieNext, hasOpenTie, courtesyAccidental } = notes[index];
      const diatonicIndex = getDiatonicIndex(pitch);
      const bit = 1 << (diatonicIndex % MASK_BIT_COUNT);
      const isAltered = pitch.alter !== getKeyAlter(keyFifths, pitch.step);
      const hasChanged = isAltered !== ((alteredMask & bit) !== 0);
      if (hasChanged) alteredMask ^= bit;
      if (hasChanged || courtesyAccidental) accidentalCount++;
      if (diatonicIndex - previousIndex < 2) right += TYPICAL.second;
      if (tieNext || hasOpenTie) gap = Math.max(gap, hasOpenTie ? SPACING.openTie : SPACING.tie);
      previousIndex = diatonicIndex;
    }
    let left = Math.min(accidentalCount, MAX_ACCIDENTAL_COLUMNS) * TYPICAL.accidental;
    if (event.arpeggio) left += SPACING.arpeggio;
    if (graceNotes) left += graceNotes.length * TYPICAL.grace;
    right += gap + (trailingGraceNotes ? trailingGraceNotes.length * TYPICAL.grace : 0);
    for (let index = 0; lyrics && index < lyrics.length; index++) {
      const overhang = (createText(lyrics[index].text, TEXT_STYLES.lyric).right - TYPICAL.head) / 2;
      left = Math.max(left, overhang);
      right = Math.max(right, TYPICAL.head + overhang + getLyricGap(lyrics[index]));
    }
    widenColumn(reaches, convertToNumber(event.offset), left, right);
  }
}

/** Adds the content of `staff` to `reaches`, and returns the width that it needs besides. */
function addStaff(
  reaches: Map<number, Reach>,
  staff: MeasureStaff,
  measure: Measure,
  keyFifths: number,
): number {
  for (const voice of staff.voices) {
    const events = voice.number === 1 ? padVoice(voice, measure, ZERO) : voice.events;
    addEvents(reaches, events, keyFifths, staff.voices.length > 1 ? TYPICAL.voices : 0);
  }
  staff.directions?.forEach((direction) => {
    if (!isSymbol(direction)) return;
    const { figure, x } = createSymbol(direction, UNISON);
    widenColumn(
      reaches,
      convertToNumber(direction.offset),
      -x - figure.left,
      x + figure.right + SPACING.mark,
    );
  });
  return staff.clefChanges ? staff.clefChanges.length * TYPICAL.clef : 0;
}

/**
 * Returns a comfortable width for `measure` on screen, for a fraction of the cost of laying it out.
 * It lets the screen break a whole score into systems before it engraves any.
 */
export function estimateMeasureWidth(measure: Measure, parts: readonly Part[]): number {
  const reaches = new Map<number, Reach>([[0, { left: 0, right: 0 }]]);
  let clefWidth = 0;
  for (const part of parts) {
    const { staves, transposition = part.transposition } = measure.parts[part.id];
    for (const staff of staves) {
      const { keyOverrideFifths } = staff;
      // Accidentals are counted at concert pitch, against the key that the staff's signature amounts to.
      const keyFifths =
        keyOverrideFifths === undefined
          ? measure.key.fifths
          : keyOverrideFifths - getIntervalFifths(transposition);
      clefWidth = Math.max(clefWidth, addStaff(reaches, staff, measure, keyFifths));
    }
  }
  const measureLength = convertToNumber(getMeasureLength(measure));
  widenColumn(reaches, measureLength, SPACING.noteToBarline - SPACING.minimumGap, 0);
  const columns = [...reaches].sort((first, second) => first[0] - second[0]);
  let width = clefWidth + Math.max(SPACING.barlineToNote, SPACING.barlineToAccidental + columns[0][1].left);
  for (let index = 1; index < columns.length; index++) {
    const idealWidth = getDurationSpace(columns[index][0] - columns[index - 1][0]) * STRETCH.screen;
    width += Math.max(idealWidth, columns[index - 1][1].right + columns[index][1].left);
  }
  return Math.max(width, getMinimumMeasureWidth(measure));
}
