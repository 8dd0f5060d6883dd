import { useEffect, useState } from 'react';

import { ProgressView } from '@/src/components/controls/ProgressView';
import { Sheet } from '@/src/components/controls/Sheet';
import { StatusView } from '@/src/components/controls/StatusView';
import { useStores } from '@/src/hooks/useAppContext';
import type { Score } from '@/src/score/types';

import { ExportSheet } from './ExportSheet';

export interface ExportScreenProps {
  scoreId: string;
}

/** Reads the score from the Library, with its unsaved edits, so a link can open this without the Editor. */
export function ExportScreen({ scoreId }: ExportScreenProps) {
  const { library, exporting, drive } = useStores();
  const [score, setScore] = useState<Score | 'loading' | 'unavailable'>('loading');

  useEffect(() => {
    library
      .getState()
      .readScore(scoreId)
      .then(setScore, () => setScore('unavailable'));
    return () => {
      exporting.getState().closeJob();
      drive.getState().closeTransfer();
    };
  }, [library, exporting, drive, scoreId]);

  if (typeof score === 'object') return <ExportSheet key={score.id} score={score} />;
  return (
    <Sheet title="Export">
      {score === 'loading' ? (
        <ProgressView label="Opening the score" />
      ) : (
        <StatusView
          icon="warning"
          title="This score could not be opened"
          message="It was deleted or is damaged. Look for it in your Library."
        />
      )}
    </Sheet>
  );
}
