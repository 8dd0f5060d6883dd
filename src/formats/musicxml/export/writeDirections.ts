import { transposeChordSymbol } from '@/src/score/chordSymbol';
import { compareFractions, ZERO } from '@/src/score/fraction';
import { getMeasureLength } from '@/src/score/measure';
import { getWholeNotesPerMinute } from '@/src/score/tempo';
import type {
  Fraction,
  Measure,
  NavigationMark,
  Placement,
  SpannerMarker,
  StaffDirection,
  SystemDirection,
  TempoDirection,
} from '@/src/score/types';
import { OCTAVE_SHIFTS, QUARTERS_PER_WHOLE } from '../vocabulary';
import { getFileInterval, type PartPlan } from './partPlan';
import { sortEndsFirst, type SpannerNumbers } from './spannerNumbers';
import { createChordSymbolNodes } from './writeHarmony';
import { createNode, repeatNode, type XmlChild, type XmlNode } from './xmlNode';

/** Something at an offset of a staff, other than a note. */
export interface TimedNode {
  readonly offset: Fraction;
  /** `position` holds the `<offset>` from the note that it precedes, and the `<staff>`. */
  readonly create: (position: readonly XmlChild[]) => XmlNode;
}

interface DirectionContent {
  readonly symbols: readonly XmlNode[];
  readonly placement: Placement | undefined;
  readonly sound?: XmlNode;
  readonly isDirective?: boolean;
}

const STANDARD_DYNAMICS = new Set(
  'p pp ppp pppp ppppp pppppp f ff fff ffff fffff ffffff mp mf sf sfp sfpp fp rf rfz sfz sffz fz n pf sfzp'.split(
    ' ',
  ),
);

const NAVIGATION: Record<
  NavigationMark,
  { readonly words?: string; readonly sound: Record<string, string> }
> = {
  segno: { sound: { segno: 'segno' } },
  coda: { sound: { coda: 'coda' } },
  fine: { words: 'Fine', sound: { fine: 'yes' } },
  toCoda: { words: 'To Coda', sound: { tocoda: 'coda' } },
  daCapo: { words: 'D.C.', sound: { dacapo: 'yes' } },
  daCapoAlFine: { words: 'D.C. al Fine', sound: { dacapo: 'yes' } },
  daCapoAlCoda: { words: 'D.C. al Coda', sound: { dacapo: 'yes' } },
  dalSegno: { words: 'D.S.', sound: { dalsegno: 'segno' } },
  dalSegnoAlFine: { words: 'D.S. al Fine', sound: { dalsegno: 'segno' } },
  dalSegnoAlCoda: { words: 'D.S. al Coda', sound: { dalsegno: 'segno' } },
};

function createDirection(
  { symbols, placement, sound, isDirective }: DirectionContent,
  position: readonly XmlChild[],
): XmlNode {
  const types = symbols.map((symbol) => createNode('direction-type', [symbol]));
  return createNode('direction', [...types, ...position, sound], {
    placement,
    directive: isDirective && 'yes',
  });
}

function roundTempo(bpm: number): number {
  return Math.round(bpm * 1000) / 1000;
}

function describeTempo({ text, metronome }: TempoDirection): DirectionContent {
  const symbols: XmlNode[] = [];
  const isPrinted = metronome && !metronome.isHidden;
  // A direction needs a symbol, so a hidden tempo gets empty words.
  if (text || !isPrinted)
    symbols.push(createNode('words', isPrinted ? `${text} ` : (text ?? ''), { 'font-weight': 'bold' }));
  if (isPrinted) {
    const { beatUnit, bpm } = metronome;
    const unit = [createNode('beat-unit', beatUnit.base), ...repeatNode('beat-unit-dot', beatUnit.dots)];
    symbols.push(createNode('metronome', [...unit, createNode('per-minute', roundTempo(bpm))]));
  }
  const sound =
    metronome &&
    createNode('sound', [], { tempo: roundTempo(getWholeNotesPerMinute(metronome) * QUARTERS_PER_WHOLE) });
  return { symbols, placement: 'above', sound, isDirective: true };
}

function describeDirection(
  direction: Exclude<StaffDirection, { kind: 'chordSymbol' }> | SystemDirection,
): DirectionContent {
  switch (direction.kind) {
    case 'tempo':
      return describeTempo(direction);
    case 'rehearsal':
      return { symbols: [createNode('rehearsal', direction.text)], placement: 'above' };
    case 'text': {
      const words = createNode('words', direction.text, { 'font-style': direction.isItalic && 'italic' });
      return { symbols: [words], placement: direction.placement };
    }
    case 'dynamic': {
      const { value, placement } = direction;
      const dynamic = STANDARD_DYNAMICS.has(value) ? createNode(value) : createNode('other-dynamics', value);
      return { symbols: [createNode('dynamics', [dynamic])], placement };
    }
  }
}

function describeLine({ kind, edge, placement }: SpannerMarker, number: number): DirectionContent {
  const createSymbol = (name: string, startType: string, attributes = {}) => ({
    symbols: [createNode(name, [], { type: edge === 'start' ? startType : 'stop', number, ...attributes })],
    placement,
  });
  const shift = OCTAVE_SHIFTS.find((candidate) => candidate.kind === kind);
  if (shift) return createSymbol('octave-shift', shift.type, { size: shift.size });
  return kind === 'pedal' ? createSymbol('pedal', 'start', { line: 'yes' }) : createSymbol('wedge', kind);
}

function createNavigationNode(mark: NavigationMark, measure: Measure): TimedNode {
  const { words, sound } = NAVIGATION[mark];
  const symbols = [words ? createNode('words', words) : createNode(mark)];
  return {
    offset: words ? getMeasureLength(measure) : ZERO,
    create: (position) =>
      createDirection({ symbols, placement: 'above', sound: createNode('sound', [], sound) }, position),
  };
}

/** Returns the directions, chord symbols and lines of one staff, ascending by offset. */
export function listTimedNodes(
  plan: PartPlan,
  measure: Measure,
  staffIndex: number,
  numbers: SpannerNumbers,
): TimedNode[] {
  const { directions = [], spannerMarkers = [] } = measure.parts[plan.part.id].staves[staffIndex];
  const isTopStaff = plan.isFirst && staffIndex === 0;
  const { directions: systemDirections = [], navigationMarks = [] } = isTopStaff ? measure : {};
  const directionNodes = [...systemDirections, ...directions].map((direction): TimedNode => ({
    offset: direction.offset,
    create: (position) => {
      if (direction.kind !== 'chordSymbol') return createDirection(describeDirection(direction), position);
      const symbol = transposeChordSymbol(direction.symbol, getFileInterval(plan, measure, staffIndex));
      return createNode('harmony', [...createChordSymbolNodes(symbol), ...position]);
    },
  }));
  const lineNodes = sortEndsFirst(spannerMarkers.filter(({ kind }) => kind !== 'slur')).map(
    (marker): TimedNode => ({
      offset: marker.offset,
      create: (position) => createDirection(describeLine(marker, numbers.takeNumber(marker)), position),
    }),
  );
  const navigationNodes = navigationMarks.map((mark) => createNavigationNode(mark, measure));
  return [...navigationNodes, ...directionNodes, ...lineNodes].sort((left, right) =>
    compareFractions(left.offset, right.offset),
  );
}
