import { useLocalSearchParams } from 'expo-router';

import { InstrumentsSheet } from '@/src/components/instruments/InstrumentsSheet';

export default function InstrumentsRoute() {
  const { scoreId } = useLocalSearchParams<{ scoreId: string }>();
  return <InstrumentsSheet scoreId={scoreId} />;
}
