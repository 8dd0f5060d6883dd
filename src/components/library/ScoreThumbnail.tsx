import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon } from '@/src/components/controls/Icon';
import { useStores } from '@/src/hooks/useAppContext';
import { useAsyncResult } from '@/src/hooks/useAsyncResult';
import { useScoreColors } from '@/src/hooks/useScoreColors';
import type { ScoreSummary } from '@/src/storage/scoreSummary';
import { colors, radii } from '@/src/theme';

const SIZE_POINTS = 76;
const ICON_SIZE_POINTS = 28;

export interface ScoreThumbnailProps {
  summary: ScoreSummary;
  isDamaged: boolean;
}

/** Reads its own drawing, so that the Library loads only those of the rendered cards. */
function OpeningMusic({ summary: { id, currentVersionId } }: Pick<ScoreThumbnailProps, 'summary'>) {
  const { library } = useStores();
  const { ink } = useScoreColors();
  const loadThumbnail = useCallback(() => library.getState().findThumbnail(id), [library, id]);
  const result = useAsyncResult(loadThumbnail, currentVersionId);
  if (result.status === 'loading') return null;
  if (result.status === 'failed' || !result.value) {
    return <Icon name="note" size={ICON_SIZE_POINTS} color="textMuted" />;
  }
  return (
    <Svg width={SIZE_POINTS} height={SIZE_POINTS} viewBox={result.value.viewBox}>
      <Path d={result.value.path} fill={ink} />
    </Svg>
  );
}

export function ScoreThumbnail({ summary, isDamaged }: ScoreThumbnailProps) {
  const { background } = useScoreColors();
  return (
    <View
      aria-hidden
      style={[styles.frame, { backgroundColor: isDamaged ? colors.dangerSurface : background }]}
    >
      {isDamaged ? (
        <Icon name="warning" size={ICON_SIZE_POINTS} color="danger" />
      ) : (
        <OpeningMusic summary={summary} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: SIZE_POINTS,
    height: SIZE_POINTS,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
