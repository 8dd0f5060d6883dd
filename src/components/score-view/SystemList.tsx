import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { splitIntoTiles } from '@/src/engraving/drawing';
import type { EngravedSystem } from '@/src/engraving/types';
import { useScoreColors } from '@/src/hooks/useScoreColors';

import { DrawingView, MAX_SVG_SIZE } from './DrawingView';
import { SIDE_MARGIN, type ScoreFrame } from './scoreFrame';

interface SystemViewProps {
  system: EngravedSystem;
  staffSpace: number;
  top: number;
  /** Only the tiles that touch this band of the system are mounted. */
  mountedTop: number;
  mountedBottom: number;
}

const SystemView = memo(function SystemView({
  system,
  staffSpace,
  top,
  mountedTop,
  mountedBottom,
}: SystemViewProps) {
  const { ink, outOfRange } = useScoreColors();
  const tiles = useMemo(
    () => splitIntoTiles(system, MAX_SVG_SIZE.width / staffSpace, MAX_SVG_SIZE.height / staffSpace),
    [system, staffSpace],
  );
  const size = { width: system.width * staffSpace, height: system.height * staffSpace };
  return (
    <View testID={`system-${system.firstMeasureIndex}`} style={[styles.system, size, { top }]}>
      {tiles.map(
        (tile, index) =>
          (tile.y + tile.height) * staffSpace > mountedTop &&
          tile.y * staffSpace < mountedBottom && (
            <DrawingView
              key={index}
              testID="system-tile"
              tile={tile}
              staffSpace={staffSpace}
              inkColor={ink}
              warningColor={outOfRange}
            />
          ),
      )}
    </View>
  );
});

export interface SystemListProps {
  frame: ScoreFrame;
}

export function SystemList({ frame }: SystemListProps) {
  return frame.systems.map(({ key, system, top, bottom }) => (
    <SystemView
      key={key}
      system={system}
      staffSpace={frame.staffSpace}
      top={top}
      mountedTop={Math.max(top, frame.mountedTop) - top}
      mountedBottom={Math.min(bottom, frame.mountedBottom) - top}
    />
  ));
}

const styles = StyleSheet.create({
  system: { position: 'absolute', left: SIDE_MARGIN, pointerEvents: 'none' },
});
