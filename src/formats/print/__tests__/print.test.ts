import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { completeTask } from '@/src/score/task';
import { buildMelody, engraveAllPages } from '@/testing/engraving/engrave';

import { formatPageSvg } from '../pageSvg';
import { formatPrintHtml } from '../printHtml';

/** The Japanese character sends the whole title to the system font, as text. */
const MARKUP_TITLE = '<b>A & B</b> / "C" 桜';
const LONG_SCORE_PAGES = engraveAllPages(buildMelody(Array(200).fill('G4/4 A4 B4 C5').join('|')));

function listMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}

describe('formatPageSvg', () => {
  it('keeps markup in a title as text', () => {
    const svg = formatPageSvg(engraveAllPages(buildMelody('C5/1', { title: MARKUP_TITLE }))[0]);

    expect(XMLValidator.validate(svg)).toBe(true);
    expect(new XMLParser().parse(svg)).toMatchObject({ svg: { text: MARKUP_TITLE } });
  });

  it('replaces control characters, which XML forbids', () => {
    const svg = formatPageSvg(engraveAllPages(buildMelody('C5/1', { title: '桜\u0001桜' }))[0]);

    expect(svg).toContain('>桜 桜<');
  });
});

describe('formatPrintHtml', () => {
  const html = completeTask(formatPrintHtml(LONG_SCORE_PAGES, MARKUP_TITLE));

  it('has one section for each page', () => {
    expect(html.match(/<section>/g)).toHaveLength(LONG_SCORE_PAGES.length);
  });

  it('defines each glyph that it uses exactly once', () => {
    const usedIds = new Set(listMatches(html, /href="#(\w+)"/g));

    expect(listMatches(html, /<path id="(\w+)"/g)).toEqual([...usedIds]);
  });

  it('escapes the document title', () => {
    expect(html).toContain('<title>&lt;b&gt;A &amp; B&lt;/b&gt; / &quot;C&quot; 桜</title>');
  });
});
