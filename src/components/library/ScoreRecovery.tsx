import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/controls/AppText';
import { Banner } from '@/src/components/controls/Banner';
import { Button } from '@/src/components/controls/Button';
import { ProgressView } from '@/src/components/controls/ProgressView';
import { formatFullTime } from '@/src/data/timeText';
import { useStores } from '@/src/hooks/useAppContext';
import { useAsyncResult } from '@/src/hooks/useAsyncResult';
import { useStorageAction } from '@/src/hooks/useStorageAction';
import { spacing } from '@/src/theme';

export interface ScoreRecoveryProps {
  scoreId: string;
  /** Called once the score can be opened again. */
  onRecovered: () => void;
}

/** Offers the latest readable version of a score that cannot be read. */
export function ScoreRecovery({ scoreId, onRecovered }: ScoreRecoveryProps) {
  const { history } = useStores();
  const action = useStorageAction();
  const result = useAsyncResult(
    useCallback(() => history.getState().findLatestReadableVersion(scoreId), [history, scoreId]),
  );
  if (result.status === 'loading') return <ProgressView label="Looking for a saved version" />;
  if (result.status === 'failed') {
    return <Banner isError message="Its versions could not be read. Restart Stavelet and try again." />;
  }
  const version = result.value;
  if (!version) {
    return (
      <Banner isError message="None of its versions can be read. If you exported it, import that file." />
    );
  }
  const recoverScore = async () => {
    await history.getState().restoreVersion(scoreId, version.id);
    onRecovered();
  };
  return (
    <View style={styles.container}>
      <AppText color="textSecondary">
        {`The latest readable version is from ${formatFullTime(version.createdAt)}. Recovering it replaces the damaged score.`}
      </AppText>
      {action.failureMessage !== null && <Banner isError message={action.failureMessage} />}
      <Button
        label="Recover this version"
        icon="history"
        isBusy={action.isRunning}
        onPress={() => action.runAction(recoverScore)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.card },
});
