import { useLocalSearchParams } from 'expo-router';

import { VersionScreen } from '@/src/components/history/VersionScreen';

export default function VersionRoute() {
  const { scoreId, versionId } = useLocalSearchParams<{ scoreId: string; versionId: string }>();
  return <VersionScreen scoreId={scoreId} versionId={versionId} />;
}
