import { useLocalSearchParams } from 'expo-router';

import { ExportScreen } from '@/src/components/export/ExportScreen';

export default function ExportRoute() {
  const { scoreId } = useLocalSearchParams<{ scoreId: string }>();
  return <ExportScreen scoreId={scoreId} />;
}
