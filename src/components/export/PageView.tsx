import { memo } from 'react';
import { View } from 'react-native';

import { DrawingView } from '@/src/components/score-view/DrawingView';
import { drawShapes } from '@/src/engraving/drawing';
import type { Page } from '@/src/engraving/types';
import { colors, scoreColors } from '@/src/theme';

export interface PageViewProps {
  page: Page;
  width: number;
}

/** Ink on white paper, also with Night score on. */
export const PageView = memo(function PageView({ page, width }: PageViewProps) {
  const staffSpace = width / page.width;
  const tile = { ...drawShapes(page.shapes), x: 0, y: 0, width: page.width, height: page.height };
  const { ink } = scoreColors.day;
  return (
    <View aria-hidden style={{ width, height: page.height * staffSpace, backgroundColor: colors.page }}>
      <DrawingView tile={tile} staffSpace={staffSpace} inkColor={ink} warningColor={ink} />
    </View>
  );
});
