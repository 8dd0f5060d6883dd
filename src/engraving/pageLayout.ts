import { getPart } from '@/src/score/parts';
import { completeTask, runSubtask, type Task } from '@/src/score/task';
import type { Score, ScoreViewOptions } from '@/src/score/types';

import type { MeasureLayout } from './measure/types';
import { BalancedBreaker } from './pages/balancedBreaks';
import { layOutMeasureOrRests } from './pages/multiMeasureRests';
import { PageBuilder } from './pages/pageBuilder';
import { chooseSpacePoints, type PageSize } from './pages/paper';
import { ScoreSource } from './scoreSource';
import { engraveSystem } from './system/engraveSystem';
import { layOutLeftMargins } from './system/leftMargin';
import type { Page } from './types';

/** A page that must shrink for its system shrinks a little more, since the system is engraved anew. */
const SHRINK_SAFETY_RATIO = 0.99;

export type PageContent =
  | { readonly kind: 'score' }
  | { readonly kind: 'part'; readonly partId: string }
  | { readonly kind: 'allParts' };

export interface PageOptions {
  readonly content: PageContent;
  readonly pageSize: PageSize;
  readonly isConcertPitch: boolean;
}

function listViews(score: Score, { content, isConcertPitch }: PageOptions): ScoreViewOptions[] {
  if (content.kind === 'allParts') return score.parts.map((part) => ({ partId: part.id, isConcertPitch }));
  return [{ partId: content.kind === 'part' ? content.partId : null, isConcertPitch }];
}

/** Engraves the score or one part, up to `maxPageCount` pages. */
function* engraveView(
  score: Score,
  view: ScoreViewOptions,
  pageSize: PageSize,
  maxPageCount: number,
): Task<Page[]> {
  const source = new ScoreSource(score, view, 'page');
  const pages: Page[] = [];
  const partName = view.partId === null ? '' : getPart(score, view.partId).name;
  const headingText = { title: score.title, composer: score.composer, partName };
  const usualSpacePoints = chooseSpacePoints(source.arrangement, pageSize);
  const startPage = (spacePoints: number) =>
    new PageBuilder(pageSize, spacePoints, headingText, pages.length + 1);
  let page = startPage(usualSpacePoints);
  const usualWidth = page.contentWidth;
  const margins = layOutLeftMargins(source, usualWidth);
  const engrave = (layouts: readonly MeasureLayout[]) =>
    engraveSystem(source, layouts, {
      width: page.contentWidth,
      margins,
    });
  const layOutAt = (measureIndex: number) =>
    view.partId === null ? source.layOutMeasure(measureIndex) : layOutMeasureOrRests(source, measureIndex);

  for (const layouts of new BalancedBreaker(source, margins, usualWidth).breakIntoSystems(layOutAt)) {
    let system = engrave(layouts);
    if (!page.isEmpty() && page.getFitRatio(system) < 1) {
      pages.push(page.finish(false));
      if (pages.length === maxPageCount) return pages;
      const wasShrunk = page.spacePoints !== usualSpacePoints;
      page = startPage(usualSpacePoints);
      if (wasShrunk) system = engrave(layouts);
    }
    // A system too tall or too wide for an empty page gets smaller staves.
    while (page.getFitRatio(system) < 1) {
      page = startPage(page.spacePoints * page.getFitRatio(system) * SHRINK_SAFETY_RATIO);
      system = engrave(layouts);
    }
    page.add(system);
    yield (system.lastMeasureIndex + 1) / score.measures.length;
  }
  return [...pages, page.finish(true)];
}

/** Engraves every page. Each part starts on a new page and counts its pages from 1. */
export function* engravePages(score: Score, options: PageOptions): Task<Page[]> {
  const views = listViews(score, options);
  const pages: Page[] = [];
  for (const [index, view] of views.entries()) {
    const task = engraveView(score, view, options.pageSize, Infinity);
    pages.push(...(yield* runSubtask(task, index / views.length, (index + 1) / views.length)));
  }
  return pages;
}

/** Returns the first page of `engravePages` without laying out the rest. */
export function engraveFirstPage(score: Score, options: PageOptions): Page {
  return completeTask(engraveView(score, listViews(score, options)[0], options.pageSize, 1))[0];
}
