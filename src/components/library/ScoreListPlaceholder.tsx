import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/src/theme';

const CARD_OPACITIES = [1, 0.7, 0.4];
const CARD_HEIGHT_POINTS = 100;

/** Outlines of cards, calmer than a spinner for a wait that is usually a few frames. */
export function ScoreListPlaceholder() {
  return (
    <View accessible role="progressbar" aria-label="Loading scores" style={styles.list}>
      {CARD_OPACITIES.map((opacity) => (
        <View key={opacity} style={[styles.card, { opacity }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.gap },
  card: { height: CARD_HEIGHT_POINTS, borderRadius: radii.card, backgroundColor: colors.card },
});
