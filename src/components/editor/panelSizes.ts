import type { FormFactor } from '@/src/components/score-view/formFactor';

export const TABLET_PALETTE_WIDTH = 340;

const MIN_TALL_PHONE_HEIGHT = 700;
const SIDE_PANEL_WIDTH_RATIO = 0.46;
const BOTTOM_PANEL_HEIGHTS = { phone: 184, smallPhone: 152, landscapePhone: 116, tablet: 216 };

/** Returns the height of an input surface under the score. `safeHeight` is the window's without its insets. */
export function getBottomPanelHeight(
  formFactor: FormFactor,
  safeHeight: number,
  isSurfaceTall: boolean,
): number {
  const isSmallPhone = formFactor === 'phone' && safeHeight < MIN_TALL_PHONE_HEIGHT && !isSurfaceTall;
  return BOTTOM_PANEL_HEIGHTS[isSmallPhone ? 'smallPhone' : formFactor];
}

/** Returns the width of an input surface beside the score, on a phone in landscape. */
export function getSidePanelWidth(safeWidth: number): number {
  return Math.round(safeWidth * SIDE_PANEL_WIDTH_RATIO);
}
