import { router } from 'expo-router';
import { ScrollView } from 'react-native';

import { AppText } from '@/src/components/controls/AppText';
import { tabContentStyle, TabScreen } from '@/src/components/controls/TabScreen';
import { LEARN_TOPICS } from '@/src/data/learn/topics';

import { TopicCard } from './TopicCard';

export function LearnScreen() {
  return (
    <TabScreen title="Learn">
      <ScrollView contentContainerStyle={tabContentStyle}>
        <AppText variant="detail" color="textSecondary">
          Short lessons, each with an example to hear and make your own.
        </AppText>
        {LEARN_TOPICS.map((topic) => (
          <TopicCard key={topic.id} topic={topic} onPress={() => router.navigate(`/learn/${topic.id}`)} />
        ))}
      </ScrollView>
    </TabScreen>
  );
}
