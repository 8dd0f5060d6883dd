import { useRef } from 'react';
import { ScrollView, StyleSheet, View, type LayoutRectangle } from 'react-native';

import { Chip } from '@/src/components/controls/Chip';
import type { PaletteCategoryId } from '@/src/stores/editor/editorState';
import { spacing } from '@/src/theme';

import { PALETTE_CATEGORIES } from './paletteCategories';

export interface PaletteTabsProps {
  selectedId: PaletteCategoryId;
  width: number;
  onSelect: (categoryId: PaletteCategoryId) => void;
}

/** Centres the selected tab, which brings the tabs beyond it into view. */
export function PaletteTabs({ selectedId, width, onSelect }: PaletteTabsProps) {
  const scrollRef = useRef<ScrollView>(null);
  const layoutsRef = useRef<Partial<Record<PaletteCategoryId, LayoutRectangle>>>({});

  const centerTab = (categoryId: PaletteCategoryId, animated: boolean) => {
    const layout = layoutsRef.current[categoryId];
    if (layout)
      scrollRef.current?.scrollTo({ x: Math.max(layout.x + (layout.width - width) / 2, 0), animated });
  };

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.tabs}
      contentContainerStyle={styles.content}
    >
      {PALETTE_CATEGORIES.map(({ id, name }) => (
        <View
          key={id}
          onLayout={({ nativeEvent }) => {
            layoutsRef.current[id] = nativeEvent.layout;
            if (id === selectedId) centerTab(id, false);
          }}
        >
          <Chip
            role="tab"
            label={name}
            isPlain
            isSelected={id === selectedId}
            onPress={() => {
              onSelect(id);
              centerTab(id, true);
            }}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tabs: { flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: spacing.tiny },
});
