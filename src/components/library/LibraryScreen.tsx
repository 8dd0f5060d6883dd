import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, type FlatList } from 'react-native';

import { Button } from '@/src/components/controls/Button';
import { IconButton } from '@/src/components/controls/IconButton';
import { StatusView } from '@/src/components/controls/StatusView';
import { TabScreen } from '@/src/components/controls/TabScreen';
import { useStores, useStoreValue } from '@/src/hooks/useAppContext';
import { useStorageAction } from '@/src/hooks/useStorageAction';
import { searchSummaries, type ScoreSummary } from '@/src/storage/scoreSummary';
import { spacing } from '@/src/theme';

import { ActionFailureDialog } from './ActionFailureDialog';
import { EmptyLibrary } from './EmptyLibrary';
import { SaveFailureBanner } from './SaveFailureBanner';
import { ScoreDialog, type ScoreDialogState } from './ScoreDialog';
import { ScoreList } from './ScoreList';
import { ScoreListPlaceholder } from './ScoreListPlaceholder';
import { SearchField } from './SearchField';

export function LibraryScreen() {
  const { library } = useStores();
  const status = useStoreValue('library', (state) => state.status);
  const summaries = useStoreValue('library', (state) => state.summaries);
  const [query, setQuery] = useState('');
  const [dialog, setDialog] = useState<ScoreDialogState | null>(null);
  const action = useStorageAction();
  const listRef = useRef<FlatList<ScoreSummary>>(null);
  const hasScores = status === 'ready' && summaries.length > 0;
  const matchingSummaries = hasScores ? searchSummaries(summaries, query) : [];
  const firstScoreId = matchingSummaries.at(0)?.id;

  // The search field hides with the last score, and its query must not filter the next one out.
  if (!hasScores && query !== '') setQuery('');

  useEffect(() => void library.getState().loadSummaries(), [library]);
  // A new, copied or edited score moves to the top, where the user expects to find it.
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [firstScoreId]);

  const showDialog = (kind: ScoreDialogState['kind'], summary: ScoreSummary) => {
    Keyboard.dismiss();
    setDialog({ kind, summary });
  };
  const openScore = (summary: ScoreSummary) => {
    if (library.getState().damagedScoreIds.includes(summary.id)) return showDialog('recover', summary);
    Keyboard.dismiss();
    router.navigate({ pathname: '/score/[scoreId]', params: { scoreId: summary.id } });
  };

  const emptyContents = {
    loading: <ScoreListPlaceholder />,
    failed: (
      <StatusView icon="warning" title="Your scores could not be loaded" message="Nothing has been deleted.">
        <Button label="Try again" onPress={() => void library.getState().loadSummaries()} />
      </StatusView>
    ),
    ready: hasScores ? (
      <StatusView
        icon="search"
        title="No matching scores"
        message={`No title, composer or instrument matches “${query.trim()}”.`}
      >
        <Button label="Show all scores" variant="secondary" onPress={() => setQuery('')} />
      </StatusView>
    ) : (
      <EmptyLibrary />
    ),
  };

  return (
    <TabScreen
      title="Library"
      actions={
        <>
          <IconButton icon="import" label="Import" onPress={() => router.navigate('/import')} />
          <IconButton icon="add" label="New score" isFilled onPress={() => router.navigate('/new-score')} />
        </>
      }
    >
      <SaveFailureBanner style={styles.banner} />
      {hasScores && <SearchField query={query} onChangeQuery={setQuery} />}
      <ScoreList
        ref={listRef}
        summaries={matchingSummaries}
        emptyContent={emptyContents[status]}
        onOpen={openScore}
        onShowMenu={(summary) => showDialog('menu', summary)}
      />
      {dialog && <ScoreDialog dialog={dialog} action={action} onChangeDialog={setDialog} />}
      <ActionFailureDialog action={action} />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.screen, marginBottom: spacing.gap },
});
