import type { Score, ScoreViewOptions, MeasureRange } from '@/src/score/types';

import { drawShapes } from './drawing';
import { findFloorIndex } from './numbers';
import { ScoreSource } from './scoreSource';
import { SystemBreaker, type SystemBreaks } from './screen/systemBreaks';
import { SystemCache } from './screen/systemCache';
import { estimateStavesHeight } from './staffRows';
import { VERTICAL } from './style';
import { engraveSystem, type SystemOptions } from './system/engraveSystem';
import { layOutLeftMargins } from './system/leftMargin';
import type { EngravedSystem } from './types';

export interface SystemEntry extends MeasureRange {
  /** The id of the first measure. */
  readonly key: string;
}

/** The systems of one version of a score. It stays valid after later versions are laid out. */
export interface ScreenLayout {
  readonly score: Score;
  readonly systems: readonly SystemEntry[];
  /** Engraves a system, or returns the object of an earlier call if nothing that it shows has changed. */
  getSystem(systemIndex: number): EngravedSystem;
  /** Returns the height that the system had when it was last engraved, or an estimate. Engraves nothing. */
  getSystemHeight(systemIndex: number): number;
  findSystemIndex(measureIndex: number): number;
}

export interface ScreenEngraver {
  /** Returns the layout of `score`, reusing the work done for the previous one. */
  layOut(score: Score): ScreenLayout;
}

/** The caches, which hold for as long as the visible parts look the same. */
interface Caches {
  readonly breaker: SystemBreaker;
  readonly systems: SystemCache;
}

interface Version {
  readonly source: ScoreSource;
  readonly caches: Caches;
  readonly breaks: SystemBreaks;
  readonly layout: ScreenLayout;
}

function createCaches(firstSource: ScoreSource, width: number): Caches {
  const options: SystemOptions = {
    width,
    margins: layOutLeftMargins(firstSource, width),
  };
  const systems = new SystemCache((source, { firstMeasureIndex, lastMeasureIndex }) => {
    const layouts = Array.from({ length: lastMeasureIndex - firstMeasureIndex + 1 }, (_, index) =>
      source.layOutMeasure(firstMeasureIndex + index),
    );
    const system = engraveSystem(source, layouts, options);
    return { ...system, ...drawShapes(system.shapes) };
  });
  return { breaker: new SystemBreaker(width, options.margins), systems };
}

/** Keeps the objects of `previousEntries` that still hold. */
function listSystems(
  { measures, startIndexes }: SystemBreaks,
  previousEntries: readonly SystemEntry[],
): SystemEntry[] {
  return startIndexes.map((firstMeasureIndex, index) => {
    const lastMeasureIndex =
      (index + 1 < startIndexes.length ? startIndexes[index + 1] : measures.length) - 1;
    const key = measures[firstMeasureIndex].id;
    const entry: SystemEntry | undefined = previousEntries[index];
    const isUnchanged =
      entry?.key === key &&
      entry.firstMeasureIndex === firstMeasureIndex &&
      entry.lastMeasureIndex === lastMeasureIndex;
    return isUnchanged ? entry : { key, firstMeasureIndex, lastMeasureIndex };
  });
}

function createVersion(
  score: Score,
  view: ScoreViewOptions,
  width: number,
  previous: Version | undefined,
): Version {
  const source = new ScoreSource(score, view, 'screen', previous?.source);
  const reusable = previous?.source.parts === source.parts ? previous : undefined;
  const caches = reusable?.caches ?? createCaches(source, width);
  const breaks = caches.breaker.findBreaks(source, reusable?.breaks);
  const systems = listSystems(breaks, previous?.layout.systems ?? []);
  const estimatedHeight = estimateStavesHeight(source.arrangement) + 2 * VERTICAL.screenMargin;
  return {
    source,
    caches,
    breaks,
    layout: createLayout(score, source, caches.systems, breaks, systems, estimatedHeight),
  };
}

/** Its closures must not capture the previous version, or every version would stay in memory. */
function createLayout(
  score: Score,
  source: ScoreSource,
  cache: SystemCache,
  breaks: SystemBreaks,
  systems: readonly SystemEntry[],
  estimatedHeight: number,
): ScreenLayout {
  return {
    score,
    systems,
    getSystem: (systemIndex) => cache.getSystem(source, systems[systemIndex]),
    getSystemHeight: (systemIndex) => cache.findHeight(systems[systemIndex].key) ?? estimatedHeight,
    findSystemIndex: (measureIndex) => findFloorIndex(breaks.startIndexes, measureIndex),
  };
}

/** Creates the engraver of an editing view whose systems are `width` staff spaces wide, without margins. */
export function createScreenEngraver(view: ScoreViewOptions, width: number): ScreenEngraver {
  let version: Version | undefined;
  return {
    layOut(score) {
      if (version?.layout.score !== score) version = createVersion(score, view, width, version);
      return version.layout;
    },
  };
}
