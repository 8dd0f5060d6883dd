import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/controls/AppText';
import { IconButton } from '@/src/components/controls/IconButton';
import type { SheetProps } from '@/src/components/controls/Sheet';
import type { Page } from '@/src/engraving/types';
import { spacing } from '@/src/theme';

import { PageView } from './PageView';

function FullWidthPage({ page }: { page: Page }) {
  const [width, setWidth] = useState(0);
  return (
    <View style={styles.area} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {width > 0 && <PageView page={page} width={width} />}
    </View>
  );
}

/** Shows `pages[pageIndex]`. The back button passes `null` to `onChangePageIndex`. */
export function createPreviewPage(
  pages: readonly Page[],
  pageIndex: number,
  onChangePageIndex: (pageIndex: number | null) => void,
): SheetProps {
  return {
    pageKey: `preview:${pageIndex}`,
    title: 'Preview',
    onBack: () => onChangePageIndex(null),
    children: <FullWidthPage page={pages[pageIndex]} />,
    footer: (
      <View style={styles.pager}>
        <IconButton
          icon="chevronLeft"
          label="Previous page"
          isDisabled={pageIndex === 0}
          onPress={() => onChangePageIndex(pageIndex - 1)}
        />
        <AppText variant="value" aria-live="polite">{`Page ${pageIndex + 1} of ${pages.length}`}</AppText>
        <IconButton
          icon="chevronRight"
          label="Next page"
          isDisabled={pageIndex === pages.length - 1}
          onPress={() => onChangePageIndex(pageIndex + 1)}
        />
      </View>
    ),
  };
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, justifyContent: 'center' },
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.screen },
});
