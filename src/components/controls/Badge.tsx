import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/src/theme';

import { AppText } from './AppText';

export interface BadgeProps {
  text: string;
}

export function Badge({ text }: BadgeProps) {
  return (
    <View style={styles.badge}>
      <AppText variant="toolLabel" color="accent">
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.small,
    paddingVertical: spacing.tiny,
    borderRadius: radii.pill,
    backgroundColor: colors.accentSurface,
  },
});
