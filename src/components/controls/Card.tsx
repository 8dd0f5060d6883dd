import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, spacing } from '@/src/theme';

export function Card({ style, ...props }: ViewProps) {
  return <View style={[styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { padding: spacing.card, gap: spacing.gap, borderRadius: radii.card, backgroundColor: colors.card },
});
