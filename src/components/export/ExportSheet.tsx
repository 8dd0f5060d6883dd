import { useCallback, useEffect, useState } from 'react';

import { ProgressView } from '@/src/components/controls/ProgressView';
import { Sheet, type SheetProps } from '@/src/components/controls/Sheet';
import { StatusView } from '@/src/components/controls/StatusView';
import { createDriveTransferPage } from '@/src/components/import/driveTransferPage';
import { useStores, useStoreValue } from '@/src/hooks/useAppContext';
import { useAsyncResult } from '@/src/hooks/useAsyncResult';
import type { Score } from '@/src/score/types';
import type { ExportDestination } from '@/src/stores/exportStore';

import { DestinationButtons } from './DestinationButtons';
import { createExportJobPage } from './exportJobPage';
import { ExportOptions } from './ExportOptions';
import { createPreviewPage } from './previewPage';
import { getPageOptions, useExportChoices } from './useExportChoices';
import { usePageCapture } from './usePageCapture';
import { usePagePreview } from './usePagePreview';

const LOADING_PAGE: SheetProps = { title: 'Export', children: <ProgressView label="Opening the score" /> };

const UNAVAILABLE_PAGE: SheetProps = {
  title: 'Export',
  children: (
    <StatusView
      icon="warning"
      title="This score could not be opened"
      message="It was deleted or is damaged. Look for it in your Library."
    />
  ),
};

export interface ExportSheetProps {
  scoreId: string;
}

/** Reads the score from the Library, with its unsaved edits, so a link can open this without the Editor. */
export function ExportSheet({ scoreId }: ExportSheetProps) {
  const { library, exporting, drive } = useStores();
  const result = useAsyncResult(useCallback(() => library.getState().readScore(scoreId), [library, scoreId]));
  const job = useStoreValue('exporting', (state) => state.job);
  const transfer = useStoreValue('drive', (state) => state.transfer);
  const [choices, updateChoices] = useExportChoices(scoreId);
  const preview = usePagePreview(result.status === 'ready' ? result.value : null, choices, job !== null);
  const [previewPageIndex, setPreviewPageIndex] = useState<number | null>(null);
  const { capturePage, captureView } = usePageCapture();

  useEffect(
    () => () => {
      exporting.getState().closeJob();
      drive.getState().closeTransfer();
    },
    [exporting, drive],
  );

  function createOptionsPage(score: Score): SheetProps {
    const { format } = choices;
    const startExport = (destination: ExportDestination) => {
      const options = getPageOptions(score, choices);
      void exporting
        .getState()
        .startExport({ score, format, options, pages: preview.pages, capturePage }, destination);
    };
    return {
      title: 'Export',
      children: (
        <ExportOptions
          score={score}
          choices={choices}
          preview={preview}
          onChange={updateChoices}
          onViewPages={() => setPreviewPageIndex(0)}
        />
      ),
      footer: (
        <DestinationButtons
          format={format}
          onChoose={startExport}
          onListen={() => startExport('play')}
          onSaveToDrive={() => void drive.getState().uploadScore(scoreId)}
        />
      ),
    };
  }

  function createPage(): SheetProps {
    if (result.status !== 'ready') return result.status === 'loading' ? LOADING_PAGE : UNAVAILABLE_PAGE;
    if (job) return createExportJobPage(job, exporting.getState(), captureView);
    if (transfer) return createDriveTransferPage(transfer, drive.getState().closeTransfer);
    if (previewPageIndex !== null && preview.pages) {
      return createPreviewPage(preview.pages, previewPageIndex, setPreviewPageIndex);
    }
    return createOptionsPage(result.value);
  }

  return <Sheet {...createPage()} />;
}
