// A tempo is in whole notes a minute. Times are in whole notes from the start of the written score.
import { convertToNumber } from '@/src/score/fraction';
import { DEFAULT_METRONOME_MARK, getWholeNotesPerMinute } from '@/src/score/tempo';
import type { Measure } from '@/src/score/types';

import { createStep, type Curve, getValueAt } from './curve';
import { parseTempoText, type TempoInstruction } from './expressionText';

type TempoMark = { readonly time: number; readonly measureIndex: number } & (
  TempoInstruction | { readonly kind: 'metronome'; readonly tempo: number } | { readonly kind: 'movement' }
);

/** A ritardando or accelerando reaches its tempo within this many measures, and then holds it. */
const MAX_GRADUAL_MEASURE_COUNT = 4;
/** At one time a mark with a higher rank comes later, so that "Allegro, poco rit." starts from the new tempo. */
const MARK_RANKS = { aTempo: 0, tempoPrimo: 1, metronome: 2, movement: 3, gradual: 4 };

/** A number on a tempo mark overrides its words. Words that give no speed, such as "Allegro", end a gradual change. */
function collectSystemMarks(measure: Measure, measureIndex: number, measureStart: number): TempoMark[] {
  return (measure.directions ?? []).flatMap((direction): TempoMark[] => {
    if (direction.kind !== 'tempo') return [];
    const { offset, metronome, text = '' } = direction;
    const position = { time: measureStart + convertToNumber(offset), measureIndex };
    if (metronome) return [{ ...position, kind: 'metronome', tempo: getWholeNotesPerMinute(metronome) }];
    return [{ ...position, ...(parseTempoText(text) ?? { kind: 'aTempo' }) }];
  });
}

/** Files from other programs often hold "rit." and "a tempo" as the text of one staff. */
function collectStaffMarks(measure: Measure, measureIndex: number, measureStart: number): TempoMark[] {
  const marks: TempoMark[] = [];
  for (const part of Object.values(measure.parts)) {
    for (const staff of part.staves) {
      staff.directions?.forEach((direction) => {
        const instruction = direction.kind === 'text' && parseTempoText(direction.text);
        if (!instruction) return;
        marks.push({ ...instruction, time: measureStart + convertToNumber(direction.offset), measureIndex });
      });
    }
  }
  return marks;
}

function collectMarks(measures: readonly Measure[], measureStarts: readonly number[]): TempoMark[] {
  const marks: TempoMark[] = [];
  measures.forEach((measure, measureIndex) => {
    const time = measureStarts[measureIndex];
    const previous: Measure | undefined = measures[measureIndex - 1];
    if (!previous || previous.barline === 'final') marks.push({ kind: 'movement', time, measureIndex });
    // The music after a repeat sign is in tempo, even if the passage before it slows down.
    else if (previous.repeatCount) marks.push({ kind: 'aTempo', time, measureIndex });
    marks.push(
      ...collectSystemMarks(measure, measureIndex, time),
      ...collectStaffMarks(measure, measureIndex, time),
    );
  });
  return marks.sort(
    (left, right) => left.time - right.time || MARK_RANKS[left.kind] - MARK_RANKS[right.kind],
  );
}

/** Returns where the gradual change `mark` ends, and the tempo of a metronome mark that stands there. */
function findGradualEnd(mark: TempoMark, marks: readonly TempoMark[], measureStarts: readonly number[]) {
  const latestTime =
    measureStarts[Math.min(mark.measureIndex + MAX_GRADUAL_MEASURE_COUNT, measureStarts.length - 1)];
  const endTime = Math.min(latestTime, marks.find(({ time }) => time > mark.time)?.time ?? Infinity);
  const target = marks.find(({ kind, time }) => kind === 'metronome' && time === endTime);
  return { endTime, targetTempo: target?.kind === 'metronome' ? target.tempo : undefined };
}

export function createTempoCurve(measures: readonly Measure[], measureStarts: readonly number[]): Curve {
  const marks = collectMarks(measures, measureStarts);
  let markedTempo = getWholeNotesPerMinute(DEFAULT_METRONOME_MARK);
  let openingTempo = markedTempo;
  const curve = [createStep(0, markedTempo)];
  for (const mark of marks) {
    if (mark.kind === 'gradual') {
      const value = getValueAt(curve, mark.time);
      const { endTime, targetTempo = value } = findGradualEnd(mark, marks, measureStarts);
      const isInDirection = (tempo: number) => (tempo - value) * (mark.ratio - 1) > 0;
      const endValue = [targetTempo, markedTempo * mark.ratio].find(isInDirection) ?? value;
      curve.push({ time: mark.time, value, endTime, endValue });
      continue;
    }
    if (mark.kind === 'metronome') markedTempo = mark.tempo;
    if (mark.kind === 'tempoPrimo') markedTempo = openingTempo;
    if (mark.kind === 'movement') openingTempo = markedTempo;
    curve.push(createStep(mark.time, markedTempo));
  }
  return curve;
}
