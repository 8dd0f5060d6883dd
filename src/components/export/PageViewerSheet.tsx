import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/controls/AppText';
import { IconButton } from '@/src/components/controls/IconButton';
import { Sheet } from '@/src/components/controls/Sheet';
import type { Page } from '@/src/engraving/types';
import { spacing } from '@/src/theme';

import { PageView } from './PageView';

export interface PageViewerSheetProps {
  pages: readonly Page[];
  onBack: () => void;
}

export function PageViewerSheet({ pages, onBack }: PageViewerSheetProps) {
  const [pageIndex, setPageIndex] = useState(0);
  const [width, setWidth] = useState(0);
  const lastIndex = pages.length - 1;
  const pager = (
    <View style={styles.pager}>
      <IconButton
        icon="chevronLeft"
        label="Previous page"
        isDisabled={pageIndex === 0}
        onPress={() => setPageIndex(pageIndex - 1)}
      />
      <AppText variant="value" aria-live="polite">{`Page ${pageIndex + 1} of ${pages.length}`}</AppText>
      <IconButton
        icon="chevronRight"
        label="Next page"
        isDisabled={pageIndex === lastIndex}
        onPress={() => setPageIndex(pageIndex + 1)}
      />
    </View>
  );
  return (
    <Sheet title="Preview" onBack={onBack} footer={pager}>
      <View style={styles.area} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        {width > 0 && <PageView page={pages[pageIndex]} width={width} />}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, justifyContent: 'center' },
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.screen },
});
