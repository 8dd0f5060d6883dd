import { Redirect, useLocalSearchParams } from 'expo-router';

import { TopicScreen } from '@/src/components/learn/TopicScreen';
import { LEARN_TOPICS } from '@/src/data/learn/topics';

export default function TopicRoute() {
  const { topicId } = useLocalSearchParams<{ topicId: string }>();
  const topic = LEARN_TOPICS.find(({ id }) => id === topicId);
  return topic ? <TopicScreen key={topic.id} topic={topic} /> : <Redirect href="/learn" />;
}
