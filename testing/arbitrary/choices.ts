import fc from 'fast-check';

/** Texts that break a careless SVG, HTML, XML or SQL writer, beside ordinary ones. */
const TEXTS = [
  'la',
  'dolce',
  'Glück',
  '1.',
  '007',
  'R&B',
  '<b>',
  '"it\'s"',
  '&amp;',
  ']]>',
  'さくら',
  '🎵',
  'a b',
];

/** Random choices that fast-check can replay and shrink. Each shrinks to its first or absent value. */
export class Choices {
  private idCount = 0;

  constructor(private readonly generate: fc.GeneratorValue) {}

  pickInteger(min: number, max: number): number {
    return min + this.generate(fc.nat, max - min);
  }

  pickOne<Value>(values: readonly Value[]): Value {
    return values[this.pickInteger(0, values.length - 1)];
  }

  /** Returns one or two of `values`, in their order. */
  pickSome<Value>(values: readonly Value[]): Value[] {
    const picked = [this.pickOne(values), this.pickOne(values)];
    return values.filter((value) => picked.includes(value));
  }

  pickText(): string {
    return this.pickOne(TEXTS);
  }

  /** Returns `true` about once in `period` calls. */
  isChosen(period: number): boolean {
    return this.pickInteger(1, period) === period;
  }

  createList<Value>(minLength: number, maxLength: number, create: (index: number) => Value): Value[] {
    return Array.from({ length: this.pickInteger(minLength, maxLength) }, (_, index) => create(index));
  }

  createId(prefix: string): string {
    return `${prefix}-${++this.idCount}`;
  }
}
