import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/controls/AppText';
import { Button } from '@/src/components/controls/Button';
import { ConfirmDialog } from '@/src/components/controls/ConfirmDialog';
import { ActionFailureDialog } from '@/src/components/library/ActionFailureDialog';
import { ScorePreviewButton } from '@/src/components/playback/ScorePreviewButton';
import { ReadOnlyScore } from '@/src/components/score-view/ReadOnlyScore';
import { formatFullTime } from '@/src/data/timeText';
import { useStores } from '@/src/hooks/useAppContext';
import { useCloseScreen } from '@/src/hooks/useCloseScreen';
import { useStorageAction } from '@/src/hooks/useStorageAction';
import type { VersionPreview } from '@/src/stores/storage/historyStore';
import { spacing } from '@/src/theme';

import { describeDifference, hasDifference } from './versionText';

export interface VersionContentProps {
  preview: VersionPreview;
}

export function VersionContent({ preview: { version, score, difference } }: VersionContentProps) {
  const { history } = useStores();
  const closeScreen = useCloseScreen();
  const action = useStorageAction();
  const [isConfirming, setIsConfirming] = useState(false);
  const time = formatFullTime(version.createdAt);
  const replacementNote = difference
    ? 'Its current state is kept in Version History, so you can return to it.'
    : 'This replaces the damaged score.';

  const restoreVersion = () => {
    setIsConfirming(false);
    action.runAction(() => history.getState().restoreVersion(score.id, version.id).then(closeScreen));
  };

  return (
    <>
      <ReadOnlyScore
        score={score}
        label={`${score.title}, as of ${time}`}
        markedMeasureIds={difference?.changedMeasureIds}
      />
      <View style={styles.bar}>
        <ScorePreviewButton score={score} />
        <AppText variant="caption" color="textSecondary" style={styles.difference}>
          {describeDifference(difference)}
        </AppText>
        <Button
          label="Restore"
          hint="Makes this version the current score"
          isDisabled={difference !== null && !hasDifference(difference)}
          isBusy={action.isRunning}
          onPress={() => setIsConfirming(true)}
        />
      </View>
      {isConfirming && (
        <ConfirmDialog
          title="Restore this version?"
          message={`The score goes back to ${time}. ${replacementNote}`}
          confirmLabel="Restore version"
          onConfirm={restoreVersion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
      <ActionFailureDialog action={action} />
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingLeft: spacing.gap,
    paddingRight: spacing.screen,
    paddingVertical: spacing.gap,
  },
  difference: { flex: 1 },
});
