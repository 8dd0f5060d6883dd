import { useEffect, useState } from 'react';

import { Icon } from '@/src/components/controls/Icon';
import { Row } from '@/src/components/controls/Row';
import { RowGroup } from '@/src/components/controls/RowGroup';
import { Section } from '@/src/components/controls/Section';
import { Sheet } from '@/src/components/controls/Sheet';
import { useStores, useStoreValue } from '@/src/hooks/useAppContext';

import { DriveSection } from './DriveSection';
import { DriveTransferSheet } from './DriveTransferSheet';
import { ImportResultSheet } from './ImportResultSheet';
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

  if (step.status === 'done') return <ImportResultSheet score={step.score} />;
  if (step.status !== 'idle' && step.status !== 'picking') {
    return (
      <Sheet title="Import" closeLabel="Close">
        <ImportStepView step={step} />
      </Sheet>
    );
  }
  if (transfer) return <DriveTransferSheet transfer={transfer} />;
  if (isChoosingUpload) {
    const uploadScore = (scoreId: string) => {
      setIsChoosingUpload(false);
      void drive.getState().uploadScore(scoreId);
    };
    return (
      <Sheet title="Save to Drive" isScrollable={false} onBack={() => setIsChoosingUpload(false)}>
        <UploadPicker onChoose={uploadScore} />
      </Sheet>
    );
  }
  return (
    <Sheet title="Import">
      <Section title="From a file">
        <RowGroup>
          <Row
            icon="directory"
            title="Choose a file"
            detail="MusicXML or a Stavelet score file"
            onPress={() => void importing.getState().pickFile()}
          >
            <Icon name="chevronRight" size={18} color="textSecondary" />
          </Row>
        </RowGroup>
      </Section>
      <DriveSection onChooseUpload={() => setIsChoosingUpload(true)} />
    </Sheet>
  );
}
