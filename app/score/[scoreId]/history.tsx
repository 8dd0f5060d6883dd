import { useLocalSearchParams } from 'expo-router';

import { HistorySheet } from '@/src/components/history/HistorySheet';

export default function HistoryRoute() {
  const { scoreId } = useLocalSearchParams<{ scoreId: string }>();
  return <HistorySheet scoreId={scoreId} />;
}
