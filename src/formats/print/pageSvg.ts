import { appendSubpath, createTextRun, visitLeaves, type LeafVisitor } from '@/src/engraving/drawing';
import { formatCoordinate } from '@/src/engraving/numbers';
import type { Figure, Page, TextRun } from '@/src/engraving/types';

import { escapeMarkup } from './markup';

const FACE_ATTRIBUTES = { roman: '', italic: ' font-style="italic"', bold: ' font-weight="bold"' };

/** The glyphs that a document uses, each defined once. */
export class GlyphDefinitions {
  private readonly ids = new Map<Figure, string>();

  getId(glyph: Figure): string {
    let id = this.ids.get(glyph);
    if (id === undefined) this.ids.set(glyph, (id = `g${this.ids.size.toString(36)}`));
    return id;
  }

  format(): string {
    const paths = [...this.ids].map(([glyph, id]) => `<path id="${id}" d="${glyph.outline}"/>`);
    return `<defs>${paths.join('')}</defs>`;
  }
}

function formatTextRun({ text, face, size, centerX, baselineY }: TextRun): string {
  const position = `x="${formatCoordinate(centerX)}" y="${formatCoordinate(baselineY)}"`;
  return `<text ${position} font-size="${size}" font-family="serif" text-anchor="middle"${FACE_ATTRIBUTES[face]}>${escapeMarkup(text)}</text>`;
}

/** Returns the elements of `page`, which refer to `definitions` for their glyphs. */
export function formatPageContent(page: Page, definitions: GlyphDefinitions): string {
  const pathFragments: string[] = [];
  const elements: string[] = [];
  const formatLeaf: LeafVisitor = (figure, x, y) => {
    const textRun = createTextRun(figure, x, y);
    if (textRun) elements.push(formatTextRun(textRun));
    else if (figure.isGlyph)
      elements.push(
        `<use href="#${definitions.getId(figure)}" x="${formatCoordinate(x)}" y="${formatCoordinate(y)}"/>`,
      );
    else appendSubpath(pathFragments, figure, x, y);
  };
  for (const { figure, x, y } of page.shapes) visitLeaves(figure, x, y, formatLeaf);
  return `<path d="${pathFragments.join('')}"/>${elements.join('')}`;
}

export function formatViewBox(page: Page): string {
  return `0 0 ${formatCoordinate(page.width)} ${formatCoordinate(page.height)}`;
}

/** Returns `page` as an SVG file: black on white, at the size of its paper. */
export function formatPageSvg(page: Page): string {
  const definitions = new GlyphDefinitions();
  const content = formatPageContent(page, definitions);
  const size = `width="${page.widthPoints}pt" height="${page.heightPoints}pt"`;
  const background = '<rect width="100%" height="100%" fill="#fff"/>';
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="${formatViewBox(page)}">${definitions.format()}${background}${content}</svg>`;
}
