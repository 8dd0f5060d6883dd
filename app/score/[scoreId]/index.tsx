import { useLocalSearchParams } from 'expo-router';

import { EditorScreen } from '@/src/components/editor/EditorScreen';

export default function EditorRoute() {
  const { scoreId } = useLocalSearchParams<{ scoreId: string }>();
  return <EditorScreen scoreId={scoreId} />;
}
