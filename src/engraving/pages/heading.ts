import { formatTuning } from '@/src/data/partDescription';
import { STANDARD_FRETBOARD } from '@/src/score/fretboard';
import type { Part } from '@/src/score/types';

import { composeFigure } from '../figures/compose';
import { createParagraph, type Alignment } from '../figures/paragraph';
import { createText } from '../figures/text';
import type { Figure, PlacedFigure } from '../types';

/** Headings keep their size on paper whatever the staff size. */
const SIZE_POINTS = { title: 21, longTitle: 16, credit: 11, tuning: 9, runningHead: 9 };

const GAP_POINTS = 10;
/** Sizes are rounded so that pages share their scaled letters. */
const SIZE_STEPS_PER_SPACE = 10;
/** `title` is a little less than `center`, so that a title of rounded size does not wrap. */
const WIDTH_SHARES = { left: 0.48, center: 0.88, right: 0.48, title: 0.85 };
/** Longer credits are cut, so that the heading leaves room for music. */
const MAX_TEXT_LENGTH = 240;

export interface HeadingText {
  readonly title: string;
  readonly composer: string;
  /** Empty for a full score. */
  readonly partName: string;
  /** From `listTuningNotes`. */
  readonly tuningNotes: readonly string[];
}

/** Returns the tuning and capo of each TAB whose frets cannot be read without them. */
export function listTuningNotes(parts: readonly Part[]): string[] {
  return parts.flatMap(({ name, staffType, fretboard }) => {
    if (staffType !== 'tabLinked' || !fretboard) return [];
    const { tuning, capo } = fretboard;
    const isStandard = tuning.join() === STANDARD_FRETBOARD.tuning.join();
    const note = [!isStandard && `Tuning ${formatTuning(tuning)}`, capo > 0 && `Capo ${capo}`]
      .filter(Boolean)
      .join(', ');
    if (!note) return [];
    return parts.length > 1 ? `${name}: ${note}` : note;
  });
}

function chooseTitlePoints(title: string, pageWidthPoints: number): number {
  const widthEm = createText(title, { face: 'roman', size: 1 }).right;
  const fitsOneLine = widthEm * SIZE_POINTS.title <= pageWidthPoints * WIDTH_SHARES.title;
  return fitsOneLine ? SIZE_POINTS.title : SIZE_POINTS.longTitle;
}

/** Returns the heading of a page, with its origin at the top left. Its `bottom` is where music may start. */
export function createHeading(
  { title, composer, partName, tuningNotes }: HeadingText,
  pageNumber: number,
  width: number,
  spacePoints: number,
): Figure {
  const pieces: PlacedFigure[] = [];
  const getBottom = () => composeFigure(pieces).bottom + GAP_POINTS / spacePoints;
  const addText = (text: string, sizePoints: number, top: number, alignment: Alignment) => {
    const size = Math.round((sizePoints / spacePoints) * SIZE_STEPS_PER_SPACE) / SIZE_STEPS_PER_SPACE;
    const line = [...text].slice(0, MAX_TEXT_LENGTH).join('').replace(/\s+/g, ' ');
    const figure = createParagraph(line, { face: 'roman', size }, width * WIDTH_SHARES[alignment], alignment);
    pieces.push({ x: { left: 0, center: width / 2, right: width }[alignment], y: top + size, figure });
  };
  if (pageNumber > 1) {
    addText(partName ? `${title} – ${partName}` : title, SIZE_POINTS.runningHead, 0, 'center');
    addText(String(pageNumber), SIZE_POINTS.runningHead, 0, pageNumber % 2 === 0 ? 'left' : 'right');
  } else {
    addText(title, chooseTitlePoints(title, width * spacePoints), 0, 'center');
    const creditTop = getBottom();
    if (partName) addText(partName, SIZE_POINTS.credit, creditTop, 'left');
    if (composer) addText(composer, SIZE_POINTS.credit, creditTop, 'right');
    if (tuningNotes.length > 0) addText(tuningNotes.join('; '), SIZE_POINTS.tuning, getBottom(), 'left');
  }
  return { ...composeFigure(pieces), bottom: getBottom() };
}
