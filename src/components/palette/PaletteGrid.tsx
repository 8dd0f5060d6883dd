import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { PaletteCategory } from './paletteCategories';
import { PaletteTile } from './PaletteTile';

export const TILE_GAP = 6;
const MAX_CAPTION_SCALE = 1.3;

export interface PaletteGridProps {
  category: PaletteCategory;
  width: number;
  tileHeight: number;
}

export function PaletteGrid({ category, width, tileHeight }: PaletteGridProps) {
  const { items, minTileWidth, Header, Footer } = category;
  const captionScale = Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_CAPTION_SCALE);
  const fittingCount = Math.floor((width + TILE_GAP) / (minTileWidth * captionScale + TILE_GAP));
  const columnCount = Math.max(Math.min(fittingCount, items.length), 1);
  const tileWidth = Math.floor((width + TILE_GAP) / columnCount - TILE_GAP);
  return (
    <View style={styles.category}>
      {Header && <Header />}
      {items.length > 0 && (
        <View style={styles.tiles}>
          {items.map((item) => (
            <PaletteTile key={item.label} item={item} width={tileWidth} height={tileHeight} />
          ))}
        </View>
      )}
      {Footer && <Footer />}
    </View>
  );
}

const styles = StyleSheet.create({
  category: { gap: TILE_GAP },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
});
