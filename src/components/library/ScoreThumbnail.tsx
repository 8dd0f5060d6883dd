import { StyleSheet, View } from 'react-native';

import { Icon } from '@/src/components/controls/Icon';
import { useScoreColors } from '@/src/hooks/useScoreColors';
import type { ScoreSummary } from '@/src/storage/scoreSummary';
import { colors, radii } from '@/src/theme';

export const THUMBNAIL_SIZE_POINTS = 76;

export interface ScoreThumbnailProps {
  summary: ScoreSummary;
  isDamaged: boolean;
}

export function ScoreThumbnail({ isDamaged }: ScoreThumbnailProps) {
  const { background } = useScoreColors();
  return (
    <View
      aria-hidden
      style={[styles.frame, { backgroundColor: isDamaged ? colors.dangerSurface : background }]}
    >
      {isDamaged && <Icon name="warning" size={28} color="danger" />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: THUMBNAIL_SIZE_POINTS,
    height: THUMBNAIL_SIZE_POINTS,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    overflow: 'hidden',
  },
});
