import type { Measure } from '@/src/score/types';
import { BARLINE_NAMES, DEFAULT_REPEAT_COUNT } from '../vocabulary';
import { createGroup, createNode, type XmlChild } from './xmlNode';

/** Returns the `<ending>` of `measure` unless its bracket continues into `neighbor`. */
function createEnding(measure: Measure, neighbor: Measure | undefined, type: string): XmlChild {
  const number = measure.voltaPasses?.join(', ');
  if (number === undefined || number === neighbor?.voltaPasses?.join(', ')) return undefined;
  return createNode('ending', [], { number, type });
}

export function createLeftBarline(measures: readonly Measure[], measureIndex: number): XmlChild {
  const measure = measures[measureIndex];
  const children = [
    measure.hasRepeatStart && createNode('bar-style', 'heavy-light'),
    createEnding(measure, measures[measureIndex - 1], 'start'),
    measure.hasRepeatStart && createNode('repeat', [], { direction: 'forward' }),
  ];
  return createGroup('barline', children, { location: 'left' });
}

export function createRightBarline(measures: readonly Measure[], measureIndex: number): XmlChild {
  const measure = measures[measureIndex];
  const { repeatCount } = measure;
  const isLast = measureIndex === measures.length - 1;
  const style = repeatCount ? 'final' : (measure.barline ?? (isLast ? 'final' : undefined));
  const times = repeatCount !== DEFAULT_REPEAT_COUNT && repeatCount;
  const children = [
    style && createNode('bar-style', BARLINE_NAMES[style]),
    createEnding(measure, measures[measureIndex + 1], repeatCount ? 'stop' : 'discontinue'),
    repeatCount !== undefined && createNode('repeat', [], { direction: 'backward', times }),
  ];
  return createGroup('barline', children, { location: 'right' });
}
