import { useCallback, useState } from 'react';

import { Button } from '@/src/components/controls/Button';
import { ProgressView } from '@/src/components/controls/ProgressView';
import { Sheet } from '@/src/components/controls/Sheet';
import { StatusView } from '@/src/components/controls/StatusView';
import { useStores, useStoreValue } from '@/src/hooks/useAppContext';
import { useAsyncResult } from '@/src/hooks/useAsyncResult';

import { HistoryContent } from './HistoryContent';

export interface HistorySheetProps {
  scoreId: string;
}

function HistoryLoader({ scoreId }: HistorySheetProps) {
  const { library, history, saving } = useStores();
  const revision = useStoreValue('history', (state) => state.revision);
  const [attemptCount, setAttemptCount] = useState(0);
  const loadHistory = useCallback(async () => {
    await saving.getState().flush();
    return Promise.all([library.getState().findSummary(scoreId), history.getState().listVersions(scoreId)]);
  }, [library, history, saving, scoreId]);
  const result = useAsyncResult(loadHistory, revision + attemptCount);

  if (result.status === 'loading') return <ProgressView label="Loading versions" />;
  if (result.status === 'failed') {
    return (
      <StatusView icon="warning" title="The versions could not be loaded" message="Nothing has been deleted.">
        <Button label="Try again" onPress={() => setAttemptCount(attemptCount + 1)} />
      </StatusView>
    );
  }
  const [summary, versions] = result.value;
  if (!summary) {
    return (
      <StatusView
        icon="search"
        title="Score not found"
        message="It may have been deleted, along with its versions."
      />
    );
  }
  return <HistoryContent summary={summary} versions={versions} />;
}

export function HistorySheet({ scoreId }: HistorySheetProps) {
  return (
    <Sheet title="Version History">
      <HistoryLoader scoreId={scoreId} />
    </Sheet>
  );
}
