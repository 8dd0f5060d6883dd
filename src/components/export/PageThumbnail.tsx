import { StyleSheet, useWindowDimensions } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Icon } from '@/src/components/controls/Icon';
import { Touchable } from '@/src/components/controls/Touchable';
import { colors, spacing } from '@/src/theme';

import { PageView } from './PageView';
import type { PagePreview } from './usePagePreview';

const A4_HEIGHT_RATIO = Math.SQRT2;
// The thumbnail leaves room for the options beside it and the formats under it.
const MAX_WINDOW_WIDTH_SHARE = 0.42;
const MAX_WINDOW_HEIGHT_SHARE = 0.27;
const MIN_WIDTH_POINTS = 88;

export interface PageThumbnailProps {
  preview: PagePreview;
  onPress: () => void;
}

export function PageThumbnail({ preview, onPress }: PageThumbnailProps) {
  const dimensions = useWindowDimensions();
  const fittingWidth = Math.min(
    dimensions.width * MAX_WINDOW_WIDTH_SHARE,
    (dimensions.height * MAX_WINDOW_HEIGHT_SHARE) / A4_HEIGHT_RATIO,
  );
  const width = Math.max(MIN_WIDTH_POINTS, Math.round(fittingWidth));
  return (
    <Touchable
      label="Preview pages"
      isDisabled={!preview.pages}
      onPress={onPress}
      style={[
        styles.frame,
        !preview.pages && [styles.placeholder, { width, height: width * A4_HEIGHT_RATIO }],
      ]}
    >
      {preview.pages && <PageView page={preview.pages[0]} width={width} />}
      {preview.status === 'engraving' && <ActivityIndicator aria-hidden />}
      {preview.status === 'failed' && <Icon name="warning" color="textSecondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: spacing.tiny, overflow: 'hidden' },
  placeholder: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.card },
});
