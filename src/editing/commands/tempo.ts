import { areFractionsEqual } from '@/src/score/fraction';
import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '@/src/score/limits';
import { createMetronomeMark } from '@/src/score/tempo';
import type { Score, ScorePosition, SystemDirection, TempoDirection } from '@/src/score/types';
import { updateMeasure } from '@/src/score/update';
import { EditRefusal, type Edit } from '../command';
import { mergeByOffset, removeItems, setField } from '../fields';
import type { Selection } from '../selection';

export interface TempoText {
  /** Words such as "Allegro". Empty for none. */
  readonly text: string;
  /** Beats of the time signature a minute. Absent for no metronome mark. */
  readonly bpm?: number;
}

function isTempoAt(direction: SystemDirection, position: ScorePosition): direction is TempoDirection {
  return direction.kind === 'tempo' && areFractionsEqual(direction.offset, position.offset);
}

/** Returns the tempo at `position`. An import can hold its words and its metronome mark as two directions. */
export function findTempo(score: Score, position: ScorePosition): TempoDirection | undefined {
  const directions = score.measures[position.measureIndex].directions ?? [];
  const tempos = directions.filter((direction) => isTempoAt(direction, position));
  return tempos.length === 0 ? undefined : tempos.reduce((merged, tempo) => ({ ...merged, ...tempo }));
}

/** Replaces the tempo mark at `position`, or removes it when `tempo` is empty. */
export function writeTempo(score: Score, position: ScorePosition, { text, bpm }: TempoText): Score {
  const previous = findTempo(score, position);
  const isBpmKept = bpm === previous?.metronome?.bpm;
  if (isBpmKept && text.trim() === (previous?.text ?? '')) return score;
  if (!isBpmKept && bpm !== undefined && !(bpm >= MIN_TEMPO_BPM && bpm <= MAX_TEMPO_BPM)) {
    throw new EditRefusal(`Choose a tempo from ${MIN_TEMPO_BPM} to ${MAX_TEMPO_BPM}`);
  }
  return updateMeasure(score, position.measureIndex, (measure) => {
    const metronome = isBpmKept
      ? previous?.metronome
      : bpm !== undefined && createMetronomeMark(bpm, measure.timeSignature);
    const empty: TempoDirection = { kind: 'tempo', offset: position.offset };
    const tempo = setField(setField(empty, 'text', text.trim()), 'metronome', metronome);
    const others = removeItems(measure.directions, (direction) => isTempoAt(direction, position));
    return setField(measure, 'directions', mergeByOffset(others, tempo === empty ? [] : [tempo]));
  });
}

export function setTempo(
  score: Score,
  selection: Selection,
  position: ScorePosition,
  tempo: TempoText,
): Edit {
  return { score: writeTempo(score, position, tempo), selection };
}
