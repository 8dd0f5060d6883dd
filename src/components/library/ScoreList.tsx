import type { ReactElement, Ref } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { tabContentStyle } from '@/src/components/controls/TabScreen';
import { useCurrentTime } from '@/src/hooks/useCurrentTime';
import type { ScoreSummary } from '@/src/storage/scoreSummary';
import { sizes, spacing } from '@/src/theme';

import { ScoreCard, type ScoreCardProps } from './ScoreCard';

/** In screens. Each row holds an `Svg`, which Android keeps as a bitmap. */
const RENDER_WINDOW_SIZE = 7;

export interface ScoreListProps extends Pick<ScoreCardProps, 'onOpen' | 'onShowMenu'> {
  summaries: readonly ScoreSummary[];
  emptyContent: ReactElement;
  ref: Ref<FlatList<ScoreSummary>>;
}

export function ScoreList({ summaries, emptyContent, onOpen, onShowMenu, ref }: ScoreListProps) {
  const now = useCurrentTime();
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = width >= sizes.maxContentWidth && fontScale < 1.2;
  return (
    <FlatList
      // FlatList cannot change `numColumns` while mounted.
      key={String(hasTwoColumns)}
      ref={ref}
      data={summaries}
      numColumns={hasTwoColumns ? 2 : 1}
      columnWrapperStyle={hasTwoColumns ? styles.row : undefined}
      windowSize={RENDER_WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={tabContentStyle}
      ListEmptyComponent={emptyContent}
      renderItem={({ item }) => (
        <View style={hasTwoColumns && styles.cell}>
          <ScoreCard summary={item} now={now} onOpen={onOpen} onShowMenu={onShowMenu} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.gap / 2 },
  cell: { width: '50%', paddingHorizontal: spacing.gap / 2 },
});
