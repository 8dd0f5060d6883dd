import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/src/theme';

import { AppText } from './AppText';

export interface SectionProps {
  title: string;
  footnote?: string;
  children: ReactNode;
}

export function Section({ title, footnote, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <AppText variant="label" color="accent" role="heading">
        {title}
      </AppText>
      {children}
      {footnote !== undefined && (
        <AppText variant="caption" color="textMuted">
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.small, marginTop: spacing.small },
});
