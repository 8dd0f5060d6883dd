import { useLocalSearchParams } from 'expo-router';

import { ImportSheet } from '@/src/components/import/ImportSheet';
import type { OpenWithParameters } from '@/src/components/import/openWith';

export default function ImportRoute() {
  const openWith = useLocalSearchParams<OpenWithParameters>();
  return <ImportSheet openWith={openWith} />;
}
