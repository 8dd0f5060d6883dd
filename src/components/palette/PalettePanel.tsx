import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/src/components/controls/AppText';
import { useStores, useStoreValue } from '@/src/hooks/useAppContext';
import { colors, sizes, spacing } from '@/src/theme';

import { PALETTE_CATEGORIES } from './paletteCategories';
import { PaletteGrid, TILE_GAP } from './PaletteGrid';
import { PaletteTabs } from './PaletteTabs';

/** From this height, in points, every category is listed at once and a mark takes one tap. */
const MIN_LIST_HEIGHT = 520;
const MAX_TILE_HEIGHT = 58;
/** Part of a third row shows that the grid scrolls. */
const VISIBLE_ROW_COUNT = 2.35;
const PADDING = spacing.small;

function AllCategories({ width }: { width: number }) {
  return (
    <ScrollView contentContainerStyle={styles.list}>
      {PALETTE_CATEGORIES.map((category) => (
        <View key={category.id} style={styles.section}>
          <AppText variant="label" color="accent" role="heading">
            {category.name}
          </AppText>
          <PaletteGrid category={category} width={width - 2 * PADDING} tileHeight={MAX_TILE_HEIGHT} />
        </View>
      ))}
    </ScrollView>
  );
}

function TabbedCategories({ width, height }: { width: number; height: number }) {
  const { editor } = useStores();
  const gridRef = useRef<ScrollView>(null);
  const selectedId = useStoreValue('editor', (state) => state.paletteCategoryId);
  const category = PALETTE_CATEGORIES.find(({ id }) => id === selectedId) ?? PALETTE_CATEGORIES[0];
  const rowHeight = (height - sizes.touchTarget) / VISIBLE_ROW_COUNT;
  const tileHeight = Math.round(Math.min(Math.max(rowHeight - TILE_GAP, sizes.touchTarget), MAX_TILE_HEIGHT));
  return (
    <>
      <PaletteTabs
        selectedId={selectedId}
        width={width}
        onSelect={(id) => editor.getState().setPaletteCategory(id)}
      />
      <ScrollView
        key={selectedId}
        ref={gridRef}
        onContentSizeChange={() => gridRef.current?.flashScrollIndicators()}
        persistentScrollbar
        indicatorStyle="white"
        contentContainerStyle={styles.grid}
      >
        <PaletteGrid category={category} width={width - 2 * PADDING} tileHeight={tileHeight} />
      </ScrollView>
    </>
  );
}

/** Fills the box that it is given: tabs over a grid when that is low, one list of all marks when it is tall. */
export function PalettePanel() {
  const windowWidth = useWindowDimensions().width;
  const [size, setSize] = useState<{ width: number; height: number } | null>(null);
  const { width, height } = size ?? { width: windowWidth, height: 0 };
  return (
    <View
      testID="palette"
      // The first frame is drawn before its box is measured.
      style={[styles.panel, size === null && styles.unmeasured]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {height >= MIN_LIST_HEIGHT ? (
        <AllCategories width={width} />
      ) : (
        <TabbedCategories width={width} height={height} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, overflow: 'hidden', backgroundColor: colors.screen },
  unmeasured: { opacity: 0 },
  grid: { paddingHorizontal: PADDING, paddingTop: 2, paddingBottom: PADDING },
  list: { gap: spacing.screen, paddingHorizontal: PADDING, paddingVertical: spacing.card },
  section: { gap: spacing.small },
});
