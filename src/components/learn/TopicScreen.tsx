import { Stack } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/src/components/controls/AppText';
import { Card } from '@/src/components/controls/Card';
import { Section } from '@/src/components/controls/Section';
import { tabContentStyle } from '@/src/components/controls/TabScreen';
import type { LearnTopic } from '@/src/data/learn/topics';
import { spacing } from '@/src/theme';

import { ExampleCard } from './ExampleCard';

export interface TopicScreenProps {
  topic: LearnTopic;
}

export function TopicScreen({ topic }: TopicScreenProps) {
  return (
    <SafeAreaView edges={['left', 'right']} style={styles.screen}>
      <Stack.Screen options={{ title: topic.title }} />
      <ScrollView contentContainerStyle={[tabContentStyle, styles.content]}>
        {topic.paragraphs.map((paragraph) => (
          <AppText key={paragraph}>{paragraph}</AppText>
        ))}
        <ExampleCard topic={topic} />
        <Section title="Try it">
          <Card style={styles.steps}>
            {topic.steps.map((step, index) => (
              <View key={step} accessible style={styles.step}>
                <AppText variant="value" color="accent">
                  {index + 1}
                </AppText>
                <AppText style={styles.stepText}>{step}</AppText>
              </View>
            ))}
          </Card>
        </Section>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { gap: spacing.card, paddingTop: spacing.small },
  steps: { gap: spacing.card },
  step: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.card },
  stepText: { flex: 1 },
});
