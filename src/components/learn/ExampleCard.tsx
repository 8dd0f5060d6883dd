import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/controls/AppText';
import { Banner } from '@/src/components/controls/Banner';
import { Button } from '@/src/components/controls/Button';
import { ScorePreviewButton } from '@/src/components/playback/ScorePreviewButton';
import { ReadOnlyScore } from '@/src/components/score-view/ReadOnlyScore';
import type { LearnTopic } from '@/src/data/learn/topics';
import { useAddScore } from '@/src/hooks/useAddScore';
import { colors, radii, spacing } from '@/src/theme';

export interface ExampleCardProps {
  topic: LearnTopic;
}

export function ExampleCard({ topic }: ExampleCardProps) {
  const [score] = useState(topic.createExample);
  const { addScore, isAdding, failureMessage } = useAddScore('navigate');
  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText variant="heading" role="heading">
            {score.title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {score.composer || 'Exercise'}
          </AppText>
        </View>
        <ScorePreviewButton score={score} subject="example" />
      </View>
      <ReadOnlyScore isInline score={score} label={`Notation of ${score.title}`} />
      <View style={styles.footer}>
        <AppText variant="detail" color="textSecondary">
          {topic.caption}
        </AppText>
        {failureMessage !== null && <Banner isError message={failureMessage} />}
        <Button
          label="Open as a new score"
          icon="edit"
          variant="secondary"
          isBusy={isAdding}
          onPress={() => addScore(topic.createExample())}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, backgroundColor: colors.card, overflow: 'hidden' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.small,
    paddingRight: spacing.gap,
  },
  titles: { flex: 1, paddingHorizontal: spacing.card },
  footer: { gap: spacing.card, padding: spacing.card },
});
