import { useLocalSearchParams } from 'expo-router';

import { ExportSheet } from '@/src/components/export/ExportSheet';

export default function ExportRoute() {
  const { scoreId } = useLocalSearchParams<{ scoreId: string }>();
  return <ExportSheet key={scoreId} scoreId={scoreId} />;
}
