import { memo } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';

import type { Tile } from '@/src/engraving/types';

/** Android draws each `Svg` into one bitmap, and fails near 100 MB. At three pixels a point this is 20 MB. */
export const MAX_SVG_SIZE = { width: 1100, height: 500 };

const SERIF_FONT_FAMILY = Platform.select({ ios: 'Times New Roman', default: 'serif' });
/** Covers the antialiased edge of the same shapes underneath. */
const OVERPRINT_STROKE_SPACES = 0.1;

export interface DrawingViewProps {
  tile: Tile;
  staffSpace: number;
  inkColor: string;
  warningColor: string;
  /** Set when the tile recolours shapes that are already drawn. */
  isOverprint?: boolean;
  testID?: string;
}

/** Draws `tile` at its position in its system. */
export const DrawingView = memo(function DrawingView({
  tile,
  staffSpace,
  inkColor,
  warningColor,
  isOverprint = false,
  testID,
}: DrawingViewProps) {
  // `Svg` truncates its size to whole points, so the view box follows the rounded edges.
  const left = Math.round(tile.x * staffSpace);
  const top = Math.round(tile.y * staffSpace);
  const width = Math.round((tile.x + tile.width) * staffSpace) - left;
  const height = Math.round((tile.y + tile.height) * staffSpace) - top;
  const viewBox = [left, top, width, height].map((length) => length / staffSpace).join(' ');
  return (
    <Svg testID={testID} width={width} height={height} viewBox={viewBox} style={[styles.tile, { left, top }]}>
      <Path
        d={tile.inkPath}
        fill={inkColor}
        stroke={isOverprint ? inkColor : 'none'}
        strokeWidth={OVERPRINT_STROKE_SPACES}
      />
      {tile.warningPath !== '' && <Path d={tile.warningPath} fill={warningColor} />}
      {/* Text is sized in points and scaled back, since Android lays out tiny font sizes badly. */}
      {tile.textRuns.map((run, index) => (
        <Text
          key={index}
          transform={`translate(${run.centerX} ${run.baselineY}) scale(${1 / staffSpace})`}
          textAnchor="middle"
          fontFamily={SERIF_FONT_FAMILY}
          fontSize={run.size * staffSpace}
          fontStyle={run.face === 'italic' ? 'italic' : 'normal'}
          fontWeight={run.face === 'bold' ? 'bold' : 'normal'}
          fill={inkColor}
        >
          {run.text}
        </Text>
      ))}
    </Svg>
  );
});

const styles = StyleSheet.create({
  tile: { position: 'absolute' },
});
