import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View, type LayoutRectangle } from 'react-native';

import { Chip } from '@/src/components/controls/Chip';
import { IconButton } from '@/src/components/controls/IconButton';
import type { PaletteCategoryId } from '@/src/stores/editor/editorState';
import { sizes, spacing } from '@/src/theme';

import { PALETTE_CATEGORIES } from './paletteCategories';

/** The share of the visible tabs that one tap on the arrow scrolls past. */
const PAGE_RATIO = 0.85;

export interface PaletteTabsProps {
  selectedId: PaletteCategoryId;
  width: number;
  onSelect: (categoryId: PaletteCategoryId) => void;
}

/** Centres the selected tab. The arrow shows that the row goes on, also when no tab is cut by its edge. */
export function PaletteTabs({ selectedId, width, onSelect }: PaletteTabsProps) {
  const scrollRef = useRef<ScrollView>(null);
  const scrollXRef = useRef(0);
  const layoutsRef = useRef<Partial<Record<PaletteCategoryId, LayoutRectangle>>>({});
  const [isAtEnd, setIsAtEnd] = useState(false);
  const visibleWidth = width - sizes.touchTarget;

  const centerTab = (categoryId: PaletteCategoryId, animated: boolean) => {
    const layout = layoutsRef.current[categoryId];
    if (!layout) return;
    scrollRef.current?.scrollTo({ x: Math.max(layout.x + (layout.width - visibleWidth) / 2, 0), animated });
  };
  const scrollPage = () =>
    scrollRef.current?.scrollTo({ x: isAtEnd ? 0 : scrollXRef.current + visibleWidth * PAGE_RATIO });

  return (
    <View style={styles.row}>
      <ScrollView
        ref={scrollRef}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent: { contentOffset, contentSize } }) => {
          scrollXRef.current = contentOffset.x;
          setIsAtEnd(contentOffset.x + visibleWidth >= contentSize.width - spacing.screen);
        }}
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
      <IconButton
        icon={isAtEnd ? 'chevronLeft' : 'chevronRight'}
        label={isAtEnd ? 'First categories' : 'More categories'}
        onPress={scrollPage}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  content: { paddingHorizontal: spacing.tiny },
});
