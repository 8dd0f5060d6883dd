import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/src/components/controls/Button';
import { IconButton } from '@/src/components/controls/IconButton';
import { ProgressView } from '@/src/components/controls/ProgressView';
import { StatusView } from '@/src/components/controls/StatusView';
import { useStores, useStoreValue } from '@/src/hooks/useAppContext';
import { useCloseScreen } from '@/src/hooks/useCloseScreen';
import { colors, sizes } from '@/src/theme';

import { EditorWorkspace } from './EditorWorkspace';

export interface EditorScreenProps {
  scoreId: string;
}

function goToLibrary(): void {
  router.dismissTo('/');
}

/** Opens the score while it is mounted. */
export function EditorScreen({ scoreId }: EditorScreenProps) {
  const { editor } = useStores();
  const closeScreen = useCloseScreen();
  const status = useStoreValue('editor', (state) => (state.scoreId === scoreId ? state.status : 'opening'));

  // Opens again on return from a second Editor that a link put above this one, or from a restore.
  useFocusEffect(
    useCallback(() => {
      const state = editor.getState();
      if (state.scoreId !== scoreId || state.status === 'unreadable') void state.openScore(scoreId);
    }, [editor, scoreId]),
  );
  useEffect(() => () => void editor.getState().closeScore(scoreId), [editor, scoreId]);

  if (status === 'ready') return <EditorWorkspace scoreId={scoreId} />;
  return (
    <SafeAreaView style={styles.screen}>
      <View style={styles.bar}>
        <IconButton icon="chevronLeft" label="Close score" onPress={closeScreen} />
      </View>
      <ScrollView contentContainerStyle={styles.content}>
        {status === 'notFound' ? (
          <StatusView
            icon="search"
            title="Score not found"
            message="It may have been deleted from this device."
          >
            <Button label="Go to Library" onPress={goToLibrary} />
          </StatusView>
        ) : status === 'unreadable' ? (
          <StatusView
            icon="warning"
            title="This score could not be read"
            message="An earlier version may still open."
          >
            <Button label="Version history" onPress={() => router.navigate(`/score/${scoreId}/history`)} />
            <Button label="Go to Library" variant="text" onPress={goToLibrary} />
          </StatusView>
        ) : (
          <ProgressView label="Opening score" />
        )}
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.screen },
  content: { flexGrow: 1 },
  bar: { minHeight: sizes.button, justifyContent: 'center' },
});
