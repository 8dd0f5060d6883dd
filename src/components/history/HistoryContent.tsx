import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/src/components/controls/AppText';
import { Banner } from '@/src/components/controls/Banner';
import { Card } from '@/src/components/controls/Card';
import { Row } from '@/src/components/controls/Row';
import { RowGroup } from '@/src/components/controls/RowGroup';
import { TextPromptDialog } from '@/src/components/controls/TextPromptDialog';
import { ActionFailureDialog } from '@/src/components/library/ActionFailureDialog';
import { SaveFailureBanner } from '@/src/components/library/SaveFailureBanner';
import { ScoreRecovery } from '@/src/components/library/ScoreRecovery';
import { formatCount } from '@/src/data/quantityText';
import { useStores, useStoreValue } from '@/src/hooks/useAppContext';
import { useCloseScreen } from '@/src/hooks/useCloseScreen';
import { useStorageAction } from '@/src/hooks/useStorageAction';
import { nameSchema } from '@/src/score/fieldSchemas';
import type { ScoreSummary } from '@/src/storage/scoreSummary';
import { MAX_VERSION_COUNT, type Version } from '@/src/storage/versionRows';

import { VersionList } from './VersionList';

export interface HistoryContentProps {
  summary: ScoreSummary;
  versions: readonly Version[];
}

export function HistoryContent({ summary, versions }: HistoryContentProps) {
  const { history } = useStores();
  const closeScreen = useCloseScreen();
  const intervalMin = useStoreValue('settings', (state) => state.snapshotIntervalMin);
  const isDamaged = useStoreValue('library', (state) => state.damagedScoreIds.includes(summary.id));
  const isSaved = useStoreValue('saving', (state) => state.status === 'saved');
  const [namingTarget, setNamingTarget] = useState<Version | 'currentScore' | null>(null);
  const action = useStorageAction();
  const hasNewEdits = summary.hasUnversionedEdits || !isSaved;

  const saveName = async (target: Version | 'currentScore', label: string) => {
    if (target === 'currentScore') await history.getState().saveNamedVersion(summary.id, label);
    else await history.getState().labelVersion(summary.id, target.id, label);
    setNamingTarget(null);
  };
  const schedule = `A version is added every ${formatCount(intervalMin, 'minute')} while you edit, and when you close the score. The last ${MAX_VERSION_COUNT} are kept.`;

  return (
    <>
      <View>
        <AppText variant="heading" numberOfLines={2}>
          {summary.title}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          Tap a version to see, hear or restore it.
        </AppText>
      </View>
      <SaveFailureBanner />
      {isDamaged && (
        <Card>
          <AppText variant="heading" color="danger" role="heading">
            This score is damaged
          </AppText>
          <ScoreRecovery scoreId={summary.id} onRecovered={closeScreen} />
        </Card>
      )}
      {hasNewEdits && !isDamaged && (
        <RowGroup>
          <Row
            icon="bookmark"
            title="Save a version now"
            detail="You have edited the score since its latest version."
            onPress={() => setNamingTarget('currentScore')}
          />
        </RowGroup>
      )}
      <VersionList
        scoreId={summary.id}
        versions={versions}
        currentVersionId={hasNewEdits || isDamaged ? null : summary.currentVersionId}
        onName={setNamingTarget}
      />
      {versions.length === 1 ? (
        <Banner icon="history" message={`This is the only version so far. ${schedule}`} />
      ) : (
        <AppText variant="caption" color="textMuted">
          {schedule}
        </AppText>
      )}
      {namingTarget && (
        <TextPromptDialog
          title="Name this version"
          label="Name"
          placeholder="First draft"
          initialText={namingTarget === 'currentScore' ? '' : (namingTarget.label ?? '')}
          schema={nameSchema}
          submitLabel="Save"
          onSubmit={(label) => action.runAction(() => saveName(namingTarget, label))}
          onCancel={() => setNamingTarget(null)}
        />
      )}
      <ActionFailureDialog action={action} />
    </>
  );
}
