import { composeFigure } from '../figures/compose';
import { createStretchedGlyph, getGlyph } from '../figures/glyphs';
import { createParagraph } from '../figures/paragraph';
import { createRectangle } from '../figures/strokes';
import type { ScoreSource } from '../scoreSource';
import type { RowRange } from '../staffRows';
import { MARGIN, STAFF, TEXT_STYLES, THICKNESS } from '../style';
import type { Figure, StaffBox } from '../types';
import { createShape, type MovableShape } from './shape';

/** On a narrow screen, this many parts are told apart without names after the first system. */
const MAX_UNNAMED_PART_COUNT = 4;
const BRACE = { widthScale: 3.4, gap: 0.3 };
const BRACKET = { gap: 0.35, overhang: 0.3, tipScale: 0.85 };

/** What stands left of the staves. */
interface LeftMargin {
  readonly width: number;
  /** One right-aligned figure for each part, or none. */
  readonly names: readonly Figure[];
  readonly namesRight: number;
}

export interface LeftMargins {
  readonly first: LeftMargin;
  readonly other: LeftMargin;
}

function createNames({ parts }: ScoreSource, isFirstSystem: boolean, systemWidth: number): Figure[] {
  const isNarrow = systemWidth < MARGIN.narrowSystem;
  if (parts.length === 1 || (isNarrow && !isFirstSystem && parts.length <= MAX_UNNAMED_PART_COUNT)) return [];
  return parts.map(({ name, shortName }) => {
    if (isNarrow) return createParagraph(shortName, TEXT_STYLES.narrowPartName, MARGIN.narrowName, 'right');
    return createParagraph(
      isFirstSystem ? name : shortName,
      TEXT_STYLES.partName,
      isFirstSystem ? MARGIN.fullName : MARGIN.shortName,
      'right',
    );
  });
}

function layOutMargin(source: ScoreSource, isFirstSystem: boolean, systemWidth: number): LeftMargin {
  const { braces, brackets } = source.arrangement;
  const groupWidth = braces.length > 0 ? MARGIN.brace : brackets.length > 0 ? MARGIN.bracket : 0;
  const names = createNames(source, isFirstSystem, systemWidth);
  const namesRight = Math.max(0, ...names.map((name) => -name.left));
  return { width: (namesRight > 0 ? namesRight + MARGIN.partName : 0) + groupWidth, names, namesRight };
}

export function layOutLeftMargins(source: ScoreSource, systemWidth: number): LeftMargins {
  return { first: layOutMargin(source, true, systemWidth), other: layOutMargin(source, false, systemWidth) };
}

export function getLeftMargin(margins: LeftMargins, measureIndex: number): LeftMargin {
  return measureIndex === 0 ? margins.first : margins.other;
}

function createBracket(height: number): Figure {
  const top = -BRACKET.overhang;
  const bottom = height + BRACKET.overhang;
  return composeFigure([
    { x: 0, y: top, figure: createRectangle(THICKNESS.bracket, bottom - top) },
    { x: 0, y: top, figure: getGlyph('bracketTop', BRACKET.tipScale) },
    { x: 0, y: bottom, figure: getGlyph('bracketBottom', BRACKET.tipScale) },
  ]);
}

/** Returns the part names, braces and brackets of a system, and the line that joins its staves. */
export function drawLeftMargin(
  source: ScoreSource,
  margin: LeftMargin,
  staves: readonly StaffBox[],
): MovableShape[] {
  const { partRanges, braces, brackets } = source.arrangement;
  const getTop = ({ firstRow }: RowRange) => staves[firstRow].top;
  const getHeight = (range: RowRange) => staves[range.lastRow].bottom - getTop(range);
  const shapes = margin.names.map((name, partIndex) => {
    const centerY = getTop(partRanges[partIndex]) + getHeight(partRanges[partIndex]) / 2;
    return createShape('label', name, margin.namesRight, centerY - (name.top + name.bottom) / 2);
  });
  for (const range of braces) {
    const brace = {
      ...createStretchedGlyph('brace', BRACE.widthScale, getHeight(range) / STAFF.height),
      isGlyph: false,
    };
    shapes.push(
      createShape('bracket', brace, margin.width - BRACE.gap - brace.right, staves[range.lastRow].bottom),
    );
  }
  for (const range of brackets) {
    shapes.push(
      createShape(
        'bracket',
        createBracket(getHeight(range)),
        margin.width - BRACKET.gap - THICKNESS.bracket,
        getTop(range),
      ),
    );
  }
  if (staves.length > 1) {
    const line = createRectangle(
      THICKNESS.thinBarline,
      getHeight({ firstRow: 0, lastRow: staves.length - 1 }),
    );
    shapes.push(createShape('barline', line, margin.width, staves[0].top));
  }
  return shapes;
}
