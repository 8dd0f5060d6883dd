import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/controls/AppText';
import { IconButton } from '@/src/components/controls/IconButton';
import { Touchable } from '@/src/components/controls/Touchable';
import { formatEditTime } from '@/src/data/timeText';
import { useStoreValue } from '@/src/hooks/useAppContext';
import type { ScoreSummary } from '@/src/storage/scoreSummary';
import { colors, radii, spacing } from '@/src/theme';

import { ScoreThumbnail } from './ScoreThumbnail';

export interface ScoreCardProps {
  summary: ScoreSummary;
  now: number;
  onOpen: (summary: ScoreSummary) => void;
  onShowMenu: (summary: ScoreSummary) => void;
}

export function ScoreCard({ summary, now, onOpen, onShowMenu }: ScoreCardProps) {
  const { id, title, composer, instrumentSummary, signatureSummary, updatedAt } = summary;
  const isDamaged = useStoreValue('library', (state) => state.damagedScoreIds.includes(id));
  const description = isDamaged
    ? 'Damaged. Tap to recover it.'
    : [instrumentSummary, composer].filter(Boolean).join(' · ');
  const editTime = formatEditTime(updatedAt, now);
  return (
    <View style={styles.card}>
      <Touchable
        label={title}
        hint={`${description}, edited ${editTime}`}
        onPress={() => onOpen(summary)}
        onLongPress={() => onShowMenu(summary)}
        style={styles.content}
      >
        <ScoreThumbnail summary={summary} isDamaged={isDamaged} />
        <View style={styles.texts}>
          <AppText variant="heading" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="detail" color={isDamaged ? 'danger' : 'textSecondary'} numberOfLines={2}>
            {description}
          </AppText>
          <AppText variant="metadata" color="textMuted" style={styles.metadata}>
            {/* No-break spaces keep the time whole when the line wraps. */}
            {`${signatureSummary} · ${editTime.replaceAll(' ', '\u00a0')}`}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon="more"
        color="textSecondary"
        label={`Actions for ${title}`}
        onPress={() => onShowMenu(summary)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12, paddingRight: 0 },
  texts: { flex: 1, gap: 2 },
  metadata: { marginTop: spacing.tiny },
});
