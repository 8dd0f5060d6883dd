import { buildScore } from '@/src/score/buildScore';
import { ZERO } from '@/src/score/fraction';
import type { Measure, Score } from '@/src/score/types';
import { findShapesOutside } from '@/testing/engraving/collisions';
import { decorate, setMeasure } from '@/testing/engraving/decorate';
import { buildMelody, engraveAllPages, listGlyphNames, listShapes } from '@/testing/engraving/engrave';

import { getShapeBounds } from '../drawing';
import { engraveFirstPage, engravePages } from '../pageLayout';
import type { Page } from '../types';

const OPTIONS = { content: { kind: 'score' }, pageSize: 'a4', isConcertPitch: false } as const;

function repeatMeasure(count: number): string {
  return Array(count).fill('G4/4 A4 B4 C5').join('|');
}

function listMeasureCounts(pages: readonly Page[]): number[] {
  return pages
    .flatMap((page) => page.systems)
    .map((system) => system.lastMeasureIndex - system.firstMeasureIndex + 1);
}

describe('pages', () => {
  it.each([
    ['a4', 595, 842],
    ['letter', 612, 792],
  ] as const)('makes %s pages %i by %i points', (pageSize, widthPoints, heightPoints) => {
    expect(engraveAllPages(buildMelody('C5/1'), { pageSize })).toMatchObject([{ widthPoints, heightPoints }]);
  });

  it('sets every measure once, in order', () => {
    const systems = engraveAllPages(buildMelody(repeatMeasure(200))).flatMap((page) => page.systems);

    expect([...systems.map((system) => system.firstMeasureIndex), 200]).toEqual([
      0,
      ...systems.map((system) => system.lastMeasureIndex + 1),
    ]);
  });

  it.each([8, 13, 15, 22, 43, 50])('balances the systems of %i equal measures', (measureCount) => {
    const counts = listMeasureCounts(engraveAllPages(buildMelody(repeatMeasure(measureCount))));

    expect(Math.max(...counts) - Math.min(...counts)).toBeLessThanOrEqual(2);
  });

  it('shrinks the staves rather than leave one system on a second page', () => {
    const breakEveryMeasure = (count: number) =>
      decorate(
        buildMelody(repeatMeasure(count)),
        ...Array.from({ length: count }, (_, index) => setMeasure(index, { hasSystemBreak: true })),
      );
    const fullPageSystemCount = engraveAllPages(breakEveryMeasure(30))[0].systems.length;

    expect(engraveAllPages(breakEveryMeasure(fullPageSystemCount + 1))).toHaveLength(1);
  });

  it('justifies the last system of a short melody', () => {
    const [page] = engraveAllPages(buildMelody(repeatMeasure(8)));

    const lineEnds = listShapes(page, 'staffLine').map((line) => getShapeBounds(line).right.toFixed(2));
    expect(new Set(lineEnds).size).toBe(1);
  });

  it('ends a system at a manual break', () => {
    const score = decorate(buildMelody(repeatMeasure(5)), setMeasure(1, { hasSystemBreak: true }));

    expect(listMeasureCounts(engraveAllPages(score))).toEqual([2, 3]);
  });

  it.each([18, 60])('fits a system of %i parts on the page', (partCount) => {
    const score = buildScore(Array(partCount).fill({ instrument: 'violin', staves: ['G3/2 G6'] }));

    expect(engraveAllPages(score).flatMap(findShapesOutside)).toEqual([]);
  });

  it('fits a measure that is wider than the page', () => {
    expect(engraveAllPages(buildMelody('G4/128 '.repeat(128))).flatMap(findShapesOutside)).toEqual([]);
  });

  it('wraps a long title without spaces inside the page', () => {
    expect(
      engraveAllPages(buildMelody('C5/1', { title: 'W'.repeat(120) })).flatMap(findShapesOutside),
    ).toEqual([]);
  });

  it('previews the same first page as the export has', () => {
    const score = buildMelody(repeatMeasure(200));

    expect(engraveFirstPage(score, OPTIONS)).toEqual(engraveAllPages(score)[0]);
  });

  it('reports rising progress up to 1', () => {
    const progress = [...engravePages(buildMelody(repeatMeasure(30)), OPTIONS)];

    expect(progress).toEqual([...progress.slice(0, -1).sort(), 1]);
  });

  it('prints an unplayable guitar note without a warning', () => {
    const [page] = engraveAllPages(buildScore([{ instrument: 'guitar', staves: ['C2/1'] }]));

    expect(page.shapes.filter((shape) => shape.isWarning)).toEqual([]);
  });
});

describe('parts', () => {
  const duet = buildScore([
    { instrument: 'flute', staves: [repeatMeasure(8)] },
    { instrument: 'oboe', staves: ['C5/1'] },
  ]);

  function engraveOboe(score: Score): Page {
    return engraveAllPages(score, { content: { kind: 'part', partId: score.parts[1].id } })[0];
  }

  function listRestCounts(score: Score): string[] {
    return listGlyphNames(listShapes(engraveOboe(score), 'label'));
  }

  it('starts each part on a new page', () => {
    expect(
      engraveAllPages(duet, { content: { kind: 'allParts' } }).map(
        (page) => page.systems[0].firstMeasureIndex,
      ),
    ).toEqual([0, 0]);
  });

  it('joins silent measures into one rest', () => {
    expect(listRestCounts(duet)).toEqual(['timeSig7']);
  });

  it.each<[string, number, Partial<Measure>]>([
    ['rehearsal mark', 4, { directions: [{ kind: 'rehearsal', offset: ZERO, text: 'A' }] }],
    ['tempo mark', 4, { directions: [{ kind: 'tempo', offset: ZERO, text: 'Lento' }] }],
    ['repeat start', 4, { hasRepeatStart: true }],
    ['repeat end', 3, { repeatCount: 2 }],
    ['segno', 4, { navigationMarks: ['segno'] }],
    ['jump', 3, { navigationMarks: ['daCapo'] }],
  ])('breaks a rest at a %s', (_, measureIndex, fields) => {
    expect(listRestCounts(decorate(duet, setMeasure(measureIndex, fields)))).toEqual([
      'timeSig3',
      'timeSig4',
    ]);
  });

  it.each<[string, Partial<Measure>]>([
    ['key', { key: { fifths: 2, mode: 'major' } }],
    ['time', { timeSignature: { numerator: 2, denominator: 2 } }],
  ])('breaks a rest at a %s change', (_, fields) => {
    const score = decorate(duet, ...[4, 5, 6, 7].map((measureIndex) => setMeasure(measureIndex, fields)));

    expect(listRestCounts(score)).toEqual(['timeSig3', 'timeSig4']);
  });

  it('shows the tempo and a jump at the end of a rest in a lower part', () => {
    const { shapes } = engraveOboe(decorate(duet, setMeasure(7, { navigationMarks: ['daCapo'] })));

    expect(shapes.flatMap(({ mark }) => mark?.mark.kind ?? []).sort()).toEqual([
      'navigation',
      'systemDirection',
    ]);
  });
});
