import { MUSIC_GLYPHS, type MusicGlyphName } from '@/src/engraving/fonts/musicGlyphs.generated';
import { getGlyph } from '@/src/engraving/figures/glyphs';
import { engravePages, type PageOptions } from '@/src/engraving/pageLayout';
import { createScreenEngraver, type ScreenLayout } from '@/src/engraving/screenLayout';
import type { EngravedSystem, Figure, Page, Shape, ShapeKind } from '@/src/engraving/types';
import { buildScore, type BuildOptions } from '@/src/score/buildScore';
import { FULL_SCORE_VIEW } from '@/src/score/parts';
import { completeTask } from '@/src/score/task';
import type { Score } from '@/src/score/types';

export const PHONE_WIDTH_SPACES = 52;
const WIDE_WIDTH_SPACES = 120;

export function buildMelody(text: string, options?: BuildOptions): Score {
  return buildScore([{ instrument: 'flute', staves: [text] }], options);
}

export function listSystems(layout: ScreenLayout): EngravedSystem[] {
  return layout.systems.map((_, index) => layout.getSystem(index));
}

export function engraveSystems(
  score: Score,
  width = WIDE_WIDTH_SPACES,
  view = FULL_SCORE_VIEW,
): EngravedSystem[] {
  return listSystems(createScreenEngraver(view, width).layOut(score));
}

/** Engraves a score, or the text of a melody, that fits on one wide system. */
export function engraveOneSystem(source: Score | string, options?: BuildOptions): EngravedSystem {
  return engraveSystems(typeof source === 'string' ? buildMelody(source, options) : source)[0];
}

export function engraveAllPages(score: Score, options: Partial<PageOptions> = {}): Page[] {
  return completeTask(
    engravePages(score, { content: { kind: 'score' }, pageSize: 'a4', isConcertPitch: false, ...options }),
  );
}

/** Returns the shapes of `kind` from left to right. */
export function listShapes({ shapes }: { shapes: readonly Shape[] }, kind: ShapeKind): Shape[] {
  return shapes.filter((shape) => shape.kind === kind).sort((left, right) => left.x - right.x);
}

function listLeaves(figure: Figure): Figure[] {
  return figure.pieces?.flatMap((piece) => listLeaves(piece.figure)) ?? [figure];
}

/** Returns the names of the full-size music glyphs in `shapes`. */
export function listGlyphNames(shapes: readonly Shape[]): MusicGlyphName[] {
  const names = Object.keys(MUSIC_GLYPHS) as MusicGlyphName[];
  return shapes
    .flatMap(({ figure }) => listLeaves(figure))
    .flatMap((leaf) => names.filter((name) => getGlyph(name) === leaf));
}

/** Returns the staff position of each notehead on the staff at `rowIndex`: 0 for its bottom line. */
export function listNotePositions(system: EngravedSystem, rowIndex = 0): number[] {
  return listShapes(system, 'notehead').map(({ y }) => Math.round((system.staves[rowIndex].bottom - y) * 2));
}
