import type { Page } from '@/src/engraving/types';
import type { Task } from '@/src/score/task';

import { escapeMarkup } from './markup';
import { formatPageContent, formatViewBox, GlyphDefinitions } from './pageSvg';

/** A page as tall as its sheet can spill onto a blank one by rounding. The strip cut off is margin. */
const SHEET_HEIGHT_SHARE = 0.99;

/** A page takes the width of its sheet, since WebViews differ in how many points they give a CSS pixel. */
function formatStyleSheet({ widthPoints, heightPoints }: Page): string {
  const heightPercent = ((heightPoints / widthPoints) * SHEET_HEIGHT_SHARE * 100).toFixed(2);
  return [
    `@page{size:${widthPoints}pt ${heightPoints}pt;margin:0}`,
    'html,body{margin:0}',
    'svg{position:absolute;top:0;left:0}',
    `section{position:relative;padding-top:${heightPercent}%;overflow:hidden;break-inside:avoid}`,
    'section+section{break-before:page}',
    'section svg{width:100%;height:100%}',
  ].join('');
}

/** Returns a document that prints each of `pages` on its own sheet. `pages` must not be empty. */
export function* formatPrintHtml(pages: readonly Page[], title: string): Task<string> {
  const definitions = new GlyphDefinitions();
  const sections: string[] = [];
  for (const page of pages) {
    const content = formatPageContent(page, definitions);
    sections.push(
      `<section><svg viewBox="${formatViewBox(page)}" preserveAspectRatio="xMidYMin slice">${content}</svg></section>`,
    );
    yield sections.length / pages.length;
  }
  const head = `<meta charset="utf-8"><title>${escapeMarkup(title)}</title><style>${formatStyleSheet(pages[0])}</style>`;
  const glyphs = `<svg width="0" height="0">${definitions.format()}</svg>`;
  return `<!DOCTYPE html><html><head>${head}</head><body>${glyphs}${sections.join('')}</body></html>`;
}
