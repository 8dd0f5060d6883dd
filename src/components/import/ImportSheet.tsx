import { useEffect, useState } from 'react';

import { Sheet, type SheetProps } from '@/src/components/controls/Sheet';
import { useStores, useStoreValue } from '@/src/hooks/useAppContext';

import { createDriveTransferPage } from './driveTransferPage';
import { createImportResultPage } from './importResultPage';
import { ImportSources } from './ImportSources';
import { ImportStepView } from './ImportStepView';
import { parseFileParameter, type OpenWithParameters } from './openWith';
import { UploadPicker } from './UploadPicker';

export interface ImportSheetProps {
  openWith: OpenWithParameters;
}

export function ImportSheet({ openWith: { file, requestId } }: ImportSheetProps) {
  const { importing, drive } = useStores();
  const step = useStoreValue('importing', (state) => state.step);
  const transfer = useStoreValue('drive', (state) => state.transfer);
  const [isChoosingUpload, setIsChoosingUpload] = useState(false);

  useEffect(
    () => () => {
      importing.getState().reset();
      drive.getState().closeTransfer();
    },
    [importing, drive],
  );

  useEffect(() => {
    const uri = parseFileParameter(file);
    if (uri !== null && requestId) void importing.getState().openFile(uri);
  }, [importing, file, requestId]);

  function uploadScore(scoreId: string): void {
    setIsChoosingUpload(false);
    void drive.getState().uploadScore(scoreId);
  }

  function createPage(): SheetProps {
    if (step.status === 'done') return createImportResultPage(step.score, importing.getState().reset);
    if (step.status !== 'idle' && step.status !== 'picking') {
      return {
        pageKey: 'step',
        title: 'Import',
        closeLabel: 'Close',
        children: <ImportStepView step={step} />,
      };
    }
    if (transfer) return createDriveTransferPage(transfer, drive.getState().closeTransfer);
    if (isChoosingUpload) {
      return {
        pageKey: 'upload',
        title: 'Save to Drive',
        onBack: () => setIsChoosingUpload(false),
        children: <UploadPicker onChoose={uploadScore} />,
      };
    }
    return {
      pageKey: 'sources',
      title: 'Import',
      children: <ImportSources onChooseUpload={() => setIsChoosingUpload(true)} />,
    };
  }

  return <Sheet {...createPage()} />;
}
