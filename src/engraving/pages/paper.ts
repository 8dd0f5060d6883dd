import { estimateStavesHeight, type StaffArrangement } from '../staffRows';
import { VERTICAL } from '../style';

export type PageSize = 'a4' | 'letter';

const POINTS_PER_MILLIMETER = 72 / 25.4;

/** In points, 72 to the inch. */
export const PAPER_SIZES: Readonly<Record<PageSize, { readonly width: number; readonly height: number }>> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};

export const PAGE_MARGIN_POINTS = 14 * POINTS_PER_MILLIMETER;

/** The size of a staff space for a player's part, for a small ensemble, and the least that is comfortable. */
const SPACE_POINTS = {
  part: 1.75 * POINTS_PER_MILLIMETER,
  ensemble: 1.55 * POINTS_PER_MILLIMETER,
  comfortable: 1.25 * POINTS_PER_MILLIMETER,
};
const MAX_PART_STAFF_COUNT = 2;
const HEADING_ALLOWANCE_SPACES = 12;
/** How much content typically widens the gap below each staff. */
const CONTENT_ALLOWANCE_SPACES = 0.5;

/** Returns the size of a staff space in points at which whole systems fill the page. */
export function chooseSpacePoints(arrangement: StaffArrangement, pageSize: PageSize): number {
  const rowCount = arrangement.rows.length;
  if (rowCount <= MAX_PART_STAFF_COUNT) return SPACE_POINTS.part;
  const printableHeight = PAPER_SIZES[pageSize].height - 2 * PAGE_MARGIN_POINTS;
  const systemHeight =
    estimateStavesHeight(arrangement) + VERTICAL.systemGap + rowCount * CONTENT_ALLOWANCE_SPACES;
  const getFittingSize = (systemCount: number) =>
    printableHeight / (systemCount * systemHeight + HEADING_ALLOWANCE_SPACES);
  return Math.min(
    SPACE_POINTS.ensemble,
    getFittingSize(getFittingSize(2) >= SPACE_POINTS.comfortable ? 2 : 1),
  );
}
