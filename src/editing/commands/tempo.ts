import { areFractionsEqual } from '@/src/score/fraction';
import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '@/src/score/limits';
import { createMetronomeMark, getWholeNotesPerMinute } from '@/src/score/tempo';
import type {
  Duration,
  MetronomeMark,
  Score,
  ScorePosition,
  SystemDirection,
  TempoDirection,
} from '@/src/score/types';
import { updateMeasure } from '@/src/score/update';
import { EditRefusal, type Edit } from '../command';
import { mergeByOffset, removeItems, setField } from '../fields';
import type { Selection } from '../selection';

export const TEMPO_RANGE_MESSAGE = `Choose a tempo from ${MIN_TEMPO_BPM} to ${MAX_TEMPO_BPM}`;

export interface TempoText {
  /** Words such as "Allegro". Empty for none. */
  readonly text: string;
  /** Absent for no metronome mark. */
  readonly bpm?: number;
  /** What `bpm` counts. Defaults to the beat of the time signature. */
  readonly beatUnit?: Duration;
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

function createMetronome(
  score: Score,
  position: ScorePosition,
  { bpm, beatUnit }: TempoText,
): MetronomeMark | undefined {
  if (bpm === undefined) return undefined;
  const present = findTempo(score, position)?.metronome;
  const mark = beatUnit
    ? { beatUnit, bpm }
    : createMetronomeMark(bpm, score.measures[position.measureIndex].timeSignature);
  if (present?.bpm === bpm && getWholeNotesPerMinute(present) === getWholeNotesPerMinute(mark))
    return present;
  if (!(bpm >= MIN_TEMPO_BPM && bpm <= MAX_TEMPO_BPM)) throw new EditRefusal(TEMPO_RANGE_MESSAGE);
  return mark;
}

/** Replaces the tempo mark at `position`, or removes it when `tempo` is empty. */
export function writeTempo(score: Score, position: ScorePosition, tempo: TempoText): Score {
  const present = findTempo(score, position);
  const text = tempo.text.trim();
  const metronome = createMetronome(score, position, tempo);
  if (metronome === present?.metronome && text === (present?.text ?? '')) return score;
  const empty: TempoDirection = { kind: 'tempo', offset: position.offset };
  const direction = setField(setField(empty, 'text', text), 'metronome', metronome);
  return updateMeasure(score, position.measureIndex, (measure) => {
    const others = removeItems(measure.directions, (other) => isTempoAt(other, position));
    return setField(measure, 'directions', mergeByOffset(others, direction === empty ? [] : [direction]));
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
