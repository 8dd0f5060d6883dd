import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/controls/AppText';
import { Card } from '@/src/components/controls/Card';
import { Icon } from '@/src/components/controls/Icon';
import { NotationIcon } from '@/src/components/controls/NotationIcon';
import { Touchable } from '@/src/components/controls/Touchable';
import type { LearnTopic } from '@/src/data/learn/topics';
import { MUSIC_GLYPHS, type MusicGlyphName } from '@/src/engraving/fonts/musicGlyphs.generated';
import { colors, radii, spacing } from '@/src/theme';

const BADGE_SIZE = 52;
const MAX_GLYPH_HEIGHT = 36;
const MAX_STAFF_SPACE = 11;

function getStaffSpace(glyph: MusicGlyphName): number {
  const { top, bottom } = MUSIC_GLYPHS[glyph];
  return Math.min(MAX_STAFF_SPACE, MAX_GLYPH_HEIGHT / (bottom - top));
}

export interface TopicCardProps {
  topic: LearnTopic;
  onPress: () => void;
}

export function TopicCard({ topic: { title, summary, icon }, onPress }: TopicCardProps) {
  return (
    <Touchable label={title} hint={summary} onPress={onPress}>
      <Card style={styles.card}>
        <View aria-hidden style={styles.badge}>
          {'glyph' in icon ? (
            <NotationIcon glyph={icon.glyph} staffSpace={getStaffSpace(icon.glyph)} color="accent" />
          ) : (
            <AppText variant="title" color="accent" allowFontScaling={false}>
              {icon.text}
            </AppText>
          )}
        </View>
        <View style={styles.texts}>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="detail" color="textSecondary">
            {summary}
          </AppText>
        </View>
        <Icon name="chevronRight" size={18} color="textMuted" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.card, paddingVertical: spacing.gap },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.accentSurface,
  },
  texts: { flex: 1, gap: 2 },
});
