import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/src/theme';
import type { IconName } from '@/src/theme/icons';

import { AppText } from './AppText';
import { Icon } from './Icon';

export interface BannerProps {
  message: string;
  icon?: IconName;
  isError?: boolean;
  /** A button at the end of the banner. */
  children?: ReactNode;
}

export function Banner({ message, icon, isError = false, children }: BannerProps) {
  return (
    <View style={[styles.banner, isError && styles.error]}>
      <Icon name={icon ?? (isError ? 'warning' : 'info')} size={20} color={isError ? 'danger' : 'accent'} />
      <AppText variant="detail" role="alert" aria-live="polite" style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingLeft: spacing.card,
    paddingRight: spacing.tiny,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  error: { borderColor: colors.danger },
  message: { flex: 1, paddingVertical: spacing.gap, paddingRight: spacing.gap },
});
