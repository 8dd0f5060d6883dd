import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/src/theme';
import type { IconName } from '@/src/theme/icons';

import { AppText } from './AppText';
import { Icon } from './Icon';

/** In a shorter window, such as a phone in landscape, a picture or padding would push the buttons out of view. */
const MIN_REGULAR_HEIGHT_POINTS = 560;

export interface StatusViewProps {
  title: string;
  message?: string;
  icon?: IconName;
  /** Replaces `icon`. */
  illustration?: ReactNode;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** An empty, finished or failed state, centred in the space it is given. */
export function StatusView({ title, message, icon, illustration, children }: StatusViewProps) {
  const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT_POINTS;
  const textStyle = [styles.text, isCompact && styles.wideText];
  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      {!isCompact && illustration}
      {!isCompact && icon && (
        <View style={styles.badge}>
          <Icon name={icon} size={32} color="accent" />
        </View>
      )}
      <AppText variant="title" role="heading" style={textStyle}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textSecondary" style={textStyle}>
          {message}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    padding: spacing.section,
  },
  compact: { paddingVertical: 0 },
  badge: {
    padding: spacing.screen,
    marginBottom: spacing.small,
    borderRadius: radii.pill,
    backgroundColor: colors.accentSurface,
  },
  text: { maxWidth: 340, textAlign: 'center' },
  wideText: { maxWidth: 520 },
  actions: { minWidth: sizes.actionWidth, gap: spacing.small, marginTop: spacing.card },
});
