import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { colors, radii, sizes, spacing, textStyles } from '@/src/theme';

import { AppText } from './AppText';

export interface ProgressViewProps {
  label: string;
  /** 0..1. A spinner shows when it is unknown. */
  progress?: number;
  /** Usually a Cancel button. */
  children?: ReactNode;
}

export function ProgressView({ label, progress, children }: ProgressViewProps) {
  const percent = Math.round((progress ?? 0) * 100);
  return (
    <View style={styles.container}>
      {progress === undefined ? (
        <ActivityIndicator aria-label={label} />
      ) : (
        <>
          <AppText variant="value" aria-hidden style={styles.percent}>{`${percent}%`}</AppText>
          <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}
          >
            <View style={[styles.fill, { width: `${percent}%` }]} />
          </View>
        </>
      )}
      <AppText color="textSecondary" aria-live="polite" style={styles.label}>
        {label}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.screen,
    padding: spacing.section,
  },
  track: {
    width: sizes.actionWidth,
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
    overflow: 'hidden',
  },
  fill: { height: '100%', backgroundColor: colors.accent },
  percent: { fontSize: textStyles.largeTitle.fontSize },
  label: { textAlign: 'center' },
  actions: { minWidth: sizes.actionWidth },
});
