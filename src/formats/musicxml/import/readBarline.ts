import type { BarlineStyle } from '@/src/score/types';
import { MAX_PASS_COUNT } from '@/src/score/limits';
import { BARLINE_NAMES, DEFAULT_REPEAT_COUNT, invertNames } from '../vocabulary';
import type { BarlineItem } from './items';
import type { Loss } from './losses';
import { findChild, getChildText, parseInteger, type XmlElement } from './xmlElement';

const PASS_RANGE_PATTERN = /(\d+)(?:\.?\s*[-–]\s*(\d+))?/g;
const WORD_PATTERN = /[a-z]/i;
const STYLES_BY_NAME = new Map<string, BarlineStyle>([
  ...invertNames(BARLINE_NAMES),
  ['dotted', 'dashed'],
  ['heavy', 'final'],
  ['heavy-heavy', 'final'],
]);

/** Parses a list such as "1, 2" or "1.-3.". */
function parsePasses(text = ''): number[] | undefined {
  const passes = new Set<number>();
  for (const [, first, last = first] of text.matchAll(PASS_RANGE_PATTERN)) {
    const lastPass = Math.min(Number(last), MAX_PASS_COUNT);
    for (let pass = Math.max(1, Number(first)); pass <= lastPass; pass++) passes.add(pass);
  }
  return passes.size > 0 ? [...passes].sort((left, right) => left - right) : undefined;
}

/** The printed numbers win, since some programs only count the brackets in `number`. */
function readEndingPasses({ attributes, text }: XmlElement, losses: Loss[]): number[] | undefined {
  const numbered = parsePasses(attributes.number);
  const printed = numbered && WORD_PATTERN.test(text) ? undefined : parsePasses(text);
  if (!numbered && !printed) losses.push('ending');
  if (numbered && printed && numbered.join() !== printed.join()) losses.push('endingNumber');
  return printed ?? numbered;
}

function readRepeatCount({ attributes: { times } }: XmlElement, losses: Loss[]): number {
  const count = parseInteger(times, 1, MAX_PASS_COUNT);
  if (times !== undefined && count === undefined) losses.push('repeatCount');
  return count ?? DEFAULT_REPEAT_COUNT;
}

export function readBarline(element: XmlElement): BarlineItem {
  const losses: Loss[] = [];
  const { location } = element.attributes;
  const repeat = findChild(element, 'repeat');
  const ending = findChild(element, 'ending');
  const isEndingStart = ending?.attributes.type === 'start';
  const endingPasses = isEndingStart ? readEndingPasses(ending, losses) : undefined;
  if (repeat?.attributes['after-jump'] === 'yes') losses.push('repeatAfterJump');
  if (findChild(element, 'fermata')) losses.push('barlineFermata');
  if (location === 'middle') losses.push('innerBarline');
  const hasRepeatStart = repeat?.attributes.direction === 'forward';
  const hasStyle = location !== 'middle' && !repeat;
  return {
    kind: 'barline',
    losses,
    // A repeat sign inside a measure moves to the barline that keeps its notes in the repeat.
    isLeft: location === 'left' || (location === 'middle' && hasRepeatStart),
    style: hasStyle ? STYLES_BY_NAME.get(getChildText(element, 'bar-style')) : undefined,
    hasRepeatStart,
    repeatCount: repeat?.attributes.direction === 'backward' ? readRepeatCount(repeat, losses) : undefined,
    endingPasses,
    hasEndingStop: ending !== undefined && !isEndingStart,
    signs: (['segno', 'coda'] as const).filter(
      (sign) => sign in element.attributes || findChild(element, sign),
    ),
  };
}
