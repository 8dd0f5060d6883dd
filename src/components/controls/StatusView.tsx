import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, radii, spacing } from '@/src/theme';
import type { IconName } from '@/src/theme/icons';

import { AppText } from './AppText';
import { Icon } from './Icon';

/** In a shorter window, such as a phone in landscape, a picture would push the buttons out of view. */
const MIN_ILLUSTRATED_HEIGHT_POINTS = 560;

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
  const isIllustrated = useWindowDimensions().height >= MIN_ILLUSTRATED_HEIGHT_POINTS;
  return (
    <View style={styles.container}>
      {isIllustrated && illustration}
      {isIllustrated && icon && (
        <View style={styles.badge}>
          <Icon name={icon} size={32} color="accent" />
        </View>
      )}
      <AppText variant="title" role="heading" style={styles.text}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textSecondary" style={styles.text}>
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
  badge: {
    padding: spacing.screen,
    marginBottom: spacing.small,
    borderRadius: radii.pill,
    backgroundColor: colors.accentSurface,
  },
  text: { maxWidth: 340, textAlign: 'center' },
  actions: { minWidth: 220, gap: spacing.small, marginTop: spacing.card },
});
