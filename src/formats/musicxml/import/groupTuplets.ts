import { getDurationLength } from '@/src/score/duration';
import { addFractions, areFractionsEqual, createFraction, subtractFractions } from '@/src/score/fraction';
import type { Fraction, ScoreEvent, Tuplet, TupletRatio } from '@/src/score/types';
import type { TupletEnd } from './items';

/** The events `first` to `last` of a voice, both included. */
interface Span {
  readonly first: number;
  readonly last: number;
}

interface Bracket extends Span {
  readonly start: TupletEnd;
}

const NO_RATIO: TupletRatio = { actual: 1, normal: 1 };

function getEnd(event: ScoreEvent): Fraction {
  return addFractions(event.offset, getDurationLength(event.duration));
}

function areAdjacent(events: readonly ScoreEvent[], index: number): boolean {
  return areFractionsEqual(getEnd(events[index]), events[index + 1].offset);
}

function areRatiosEqual(left: TupletRatio, right: TupletRatio): boolean {
  return left.actual * right.normal === right.actual * left.normal;
}

/** Returns the ratio that `event` has beyond `outer`. It keeps a form such as 6:4 where it can. */
function getInnerRatio({ duration: { tuplet = NO_RATIO } }: ScoreEvent, outer: TupletRatio): TupletRatio {
  if (tuplet.actual % outer.actual === 0 && tuplet.normal % outer.normal === 0) {
    return { actual: tuplet.actual / outer.actual, normal: tuplet.normal / outer.normal };
  }
  const ratio = createFraction(tuplet.actual * outer.normal, tuplet.normal * outer.actual);
  return { actual: ratio.numerator, normal: ratio.denominator };
}

/** Returns the brackets of the file, an outer one before those inside it. A gap ends a bracket. */
function findBrackets(
  events: readonly ScoreEvent[],
  ends: ReadonlyMap<ScoreEvent, readonly TupletEnd[]>,
): Bracket[] {
  const brackets: Bracket[] = [];
  const open = new Map<string, Omit<Bracket, 'last'>>();
  events.forEach((event, index) => {
    const eventEnds = ends.get(event) ?? [];
    for (const start of eventEnds) if (start.isStart) open.set(start.number, { start, first: index });
    const isBeforeGap = index === events.length - 1 || !areAdjacent(events, index);
    for (const [number, bracket] of open) {
      const hasStop = eventEnds.some((end) => !end.isStart && end.number === number);
      if (!hasStop && !isBeforeGap && events[index + 1].duration.tuplet) continue;
      brackets.push({ ...bracket, last: index });
      open.delete(number);
    }
  });
  return brackets.sort((left, right) => left.first - right.first || right.last - left.last);
}

class TupletGrouper {
  readonly tuplets: Tuplet[] = [];

  constructor(
    private readonly events: readonly ScoreEvent[],
    private readonly brackets: Bracket[],
  ) {}

  /** Adds the tuplets inside `span`, whose enclosing tuplets multiply to `outer`. */
  group(span: Span, outer: TupletRatio): void {
    let first = span.first;
    while (first <= span.last) {
      const bracket = this.takeBracket(first, span.last);
      const ratio = bracket
        ? this.findBracketRatio(bracket, outer)
        : getInnerRatio(this.events[first], outer);
      if (ratio.actual === ratio.normal) {
        if (!bracket) first++;
        continue;
      }
      const last = bracket?.last ?? this.findUnbracketedEnd(first, span.last, outer);
      const { offset } = this.events[first];
      const length = subtractFractions(getEnd(this.events[last]), offset);
      const isHidden = bracket?.start.isHidden ?? true;
      this.tuplets.push({ ...ratio, offset, length, ...(isHidden && { isHidden }) });
      this.group(
        { first, last },
        { actual: outer.actual * ratio.actual, normal: outer.normal * ratio.normal },
      );
      first = last + 1;
    }
  }

  private takeBracket(first: number, limit: number): Bracket | undefined {
    const index = this.brackets.findIndex((bracket) => bracket.first === first && bracket.last <= limit);
    return index < 0 ? undefined : this.brackets.splice(index, 1)[0];
  }

  /** The events directly inside a bracket give its ratio, since the printed numbers can be anything. */
  private findBracketRatio({ first, last, start }: Bracket, outer: TupletRatio): TupletRatio {
    for (let index = first; index <= last; index++) {
      const isNested = this.brackets.some(
        (other) => other.first >= first && other.first <= index && index <= other.last,
      );
      if (isNested) continue;
      const ratio = getInnerRatio(this.events[index], outer);
      return start.ratio && areRatiosEqual(start.ratio, ratio) ? start.ratio : ratio;
    }
    return start.ratio ?? NO_RATIO;
  }

  /** A tuplet without a bracket ends as soon as its length could be written without it. */
  private findUnbracketedEnd(first: number, limit: number, outer: TupletRatio): number {
    const { events } = this;
    const ratio = getInnerRatio(events[first], outer);
    for (let last = first; last < limit; last++) {
      const length = subtractFractions(getEnd(events[last]), events[first].offset);
      const { denominator } = createFraction(
        length.numerator * outer.actual,
        length.denominator * outer.normal,
      );
      const isComplete = last > first && Number.isInteger(Math.log2(denominator));
      const isContinued =
        areAdjacent(events, last) &&
        areRatiosEqual(getInnerRatio(events[last + 1], outer), ratio) &&
        !this.brackets.some((bracket) => bracket.first === last + 1);
      if (isComplete || !isContinued) return last;
    }
    return limit;
  }
}

/** Returns tuplets that account for the ratio of every event. Those that the file does not mark are hidden. */
export function groupTuplets(
  events: readonly ScoreEvent[],
  ends: ReadonlyMap<ScoreEvent, readonly TupletEnd[]>,
): Tuplet[] {
  const grouper = new TupletGrouper(events, findBrackets(events, ends));
  grouper.group({ first: 0, last: events.length - 1 }, NO_RATIO);
  return grouper.tuplets;
}
