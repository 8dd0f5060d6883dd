import { getPart, getVisibleParts } from '@/src/score/parts';
import { completeTask, runSubtask, type Task } from '@/src/score/task';
import type { Score, ScoreViewOptions } from '@/src/score/types';

import type { MeasureLayout } from './measure/types';
import { BalancedBreaker } from './pages/balancedBreaks';
import { listTuningNotes, type HeadingText } from './pages/heading';
import { layOutMeasureOrRests } from './pages/multiMeasureRests';
import { PageBuilder } from './pages/pageBuilder';
import { chooseSpacePoints, type PageSize } from './pages/paper';
import { ScoreSource } from './scoreSource';
import { engraveSystem } from './system/engraveSystem';
import { layOutLeftMargins } from './system/leftMargin';
import type { Page } from './types';

/** A page that must shrink for its system shrinks a little more, since the system is engraved anew. */
const SHRINK_SAFETY_RATIO = 0.99;

/** Staff sizes to try when only the last system spills onto a second page. */
const ORPHAN_SHRINK_RATIOS = [0.95, 0.9, 0.86];

export type PageContent =
  | { readonly kind: 'score' }
  | { readonly kind: 'part'; readonly partId: string }
  | { readonly kind: 'allParts' };

export interface PageOptions {
  readonly content: PageContent;
  readonly pageSize: PageSize;
  readonly isConcertPitch: boolean;
}

interface PageStyle {
  readonly pageSize: PageSize;
  readonly headingText: HeadingText;
  readonly isPart: boolean;
}

interface Pagination {
  readonly pages: Page[];
  /** Whether the second page holds nothing but the last system. */
  readonly hasOrphan: boolean;
}

function listViews(score: Score, { content, isConcertPitch }: PageOptions): ScoreViewOptions[] {
  if (content.kind === 'allParts') return score.parts.map((part) => ({ partId: part.id, isConcertPitch }));
  return [{ partId: content.kind === 'part' ? content.partId : null, isConcertPitch }];
}

/** Engraves `source` with staff spaces of `usualSpacePoints`, up to `maxPageCount` pages. */
function* paginate(
  source: ScoreSource,
  style: PageStyle,
  usualSpacePoints: number,
  maxPageCount: number,
): Task<Pagination> {
  const pages: Page[] = [];
  const startPage = (spacePoints: number) =>
    new PageBuilder(style.pageSize, spacePoints, style.headingText, pages.length + 1);
  let page = startPage(usualSpacePoints);
  let hasOrphan = false;
  const margins = layOutLeftMargins(source, page.contentWidth);
  const breaker = new BalancedBreaker(source, margins, page.contentWidth);
  const engrave = (layouts: readonly MeasureLayout[]) =>
    engraveSystem(source, layouts, { width: page.contentWidth, margins });
  const layOutAt = (measureIndex: number) =>
    style.isPart ? layOutMeasureOrRests(source, measureIndex) : source.layOutMeasure(measureIndex);

  for (const layouts of breaker.breakIntoSystems(layOutAt)) {
    let system = engrave(layouts);
    const progress = (system.lastMeasureIndex + 1) / source.measures.length;
    if (!page.isEmpty() && page.getFitRatio(system) < 1) {
      pages.push(page.finish(false));
      hasOrphan = pages.length === 1 && pages[0].systems.length > 1 && progress === 1;
      if (pages.length === maxPageCount) return { pages, hasOrphan };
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
    yield progress;
  }
  return { pages: [...pages, page.finish(true)], hasOrphan };
}

/** Engraves the score or one part, up to `maxPageCount` pages. */
function* engraveView(
  score: Score,
  view: ScoreViewOptions,
  pageSize: PageSize,
  maxPageCount: number,
): Task<Page[]> {
  const source = new ScoreSource(score, view, 'page');
  const partName = view.partId === null ? '' : getPart(score, view.partId).name;
  const style = {
    pageSize,
    headingText: {
      title: score.title,
      composer: score.composer,
      partName,
      tuningNotes: listTuningNotes(getVisibleParts(score, view)),
    },
    isPart: view.partId !== null,
  };
  const spacePoints = chooseSpacePoints(source.arrangement, pageSize);
  const { pages, hasOrphan } = yield* paginate(source, style, spacePoints, maxPageCount);
  if (!hasOrphan) return pages;
  for (const ratio of ORPHAN_SHRINK_RATIOS) {
    const smaller = completeTask(paginate(source, style, spacePoints * ratio, Infinity));
    if (smaller.pages.length === 1) return smaller.pages;
  }
  return pages;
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
