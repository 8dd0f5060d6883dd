import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useServices, useStores, useStoreValue } from '@/src/hooks/useAppContext';
import { colors } from '@/src/theme';

import { Button } from './controls/Button';
import { StatusView } from './controls/StatusView';

export function ErrorScreen({ error, retry }: ErrorBoundaryProps) {
  const { crashReporter } = useServices();
  const { saving, playback } = useStores();
  const isSaved = useStoreValue('saving', (state) => state.status === 'saved');

  useEffect(() => {
    void saving.getState().flush();
    playback.getState().stop();
    crashReporter.reportError(error);
  }, [saving, playback, crashReporter, error]);

  return (
    <SafeAreaView style={styles.screen}>
      <StatusView
        icon="warning"
        title="Something went wrong"
        message={
          isSaved
            ? 'Your scores are saved.'
            : 'Your latest edits are still being saved. Keep Stavelet open and try again.'
        }
      >
        <Button label="Try again" icon="retry" onPress={retry} />
      </StatusView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.screen },
});
