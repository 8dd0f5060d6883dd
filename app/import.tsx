import { useLocalSearchParams } from 'expo-router';

import { ImportSheet } from '@/src/components/import/ImportSheet';

export default function ImportRoute() {
  const { file } = useLocalSearchParams<{ file?: string }>();
  return <ImportSheet fileParameter={file} />;
}
