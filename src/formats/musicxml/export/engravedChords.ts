// Beams, accidentals and TAB strings come from the engraver, so the file shows what the app shows.
import { EMPTY_CONTEXT } from '@/src/engraving/measure/context';
import { layOutPart } from '@/src/engraving/measure/partLayout';
import type { ChordLayout } from '@/src/engraving/measure/types';
import { convertToNumber } from '@/src/score/fraction';
import { getMetricOffset } from '@/src/score/measure';
import type { Fraction, Note } from '@/src/score/types';
import type { PartPlan } from './partPlan';

export interface EngravedChord {
  /** The value of `<beam>` at each level, the primary beam first. */
  readonly beams: string[];
  readonly notesWithAccidental: Set<Note>;
  readonly tabStrings: Map<Note, number>;
}

export function getChordKey(
  staffIndex: number,
  voiceNumber: number,
  offset: Fraction,
  graceIndex?: number,
): string {
  return `${staffIndex} ${voiceNumber} ${convertToNumber(offset)} ${graceIndex}`;
}

function getBeamValue(group: readonly ChordLayout[], index: number, level: number): string {
  const hasPrevious = index > 0 && group[index - 1].flagCount >= level;
  const hasNext = index < group.length - 1 && group[index + 1].flagCount >= level;
  if (hasPrevious) return hasNext ? 'continue' : 'end';
  if (hasNext) return 'begin';
  return index === 0 ? 'forward hook' : 'backward hook';
}

/** Returns the visible chords of a measure by `getChordKey`. Ties carry `tiedKeys` over its opening barline. */
export function engraveMeasure(
  { score: { measures }, part }: PartPlan,
  measureIndex: number,
  tiedKeys: readonly number[],
): ReadonlyMap<string, EngravedChord> {
  const measure = measures[measureIndex];
  const metricOffset = getMetricOffset(measure, measures[measureIndex - 1]);
  const context = { ...EMPTY_CONTEXT, tiedKeys };
  const layout = layOutPart({ measure, part, context, metricOffset, isConcertPitch: false });
  const chords = new Map<string, EngravedChord>();
  const getEngraved = ({ voiceStaffIndex, voiceNumber, event, graceIndex }: ChordLayout) => {
    const key = getChordKey(voiceStaffIndex, voiceNumber, event.offset, graceIndex);
    const engraved: EngravedChord = chords.get(key) ?? {
      beams: [],
      notesWithAccidental: new Set(),
      tabStrings: new Map(),
    };
    chords.set(key, engraved);
    return engraved;
  };
  for (const chord of layout.chords) {
    for (const { note, accidental, tab } of chord.notes) {
      if (accidental) getEngraved(chord).notesWithAccidental.add(note);
      if (tab) getEngraved(chord).tabStrings.set(note, tab.string);
    }
  }
  for (const group of layout.beams) {
    group.forEach((chord, index) => {
      for (let level = 1; level <= chord.flagCount; level++)
        getEngraved(chord).beams.push(getBeamValue(group, index, level));
    });
  }
  return chords;
}
