import { Button } from '@/src/components/controls/Button';
import { ProgressView } from '@/src/components/controls/ProgressView';
import { Sheet } from '@/src/components/controls/Sheet';
import { formatFullTime } from '@/src/components/library/timeText';
import { useStores } from '@/src/hooks/useAppContext';
import type { DriveTransfer } from '@/src/stores/driveStore';

import { DriveFailureView } from './DriveFailureView';
import { OutcomeView } from './OutcomeView';

export interface DriveTransferSheetProps {
  transfer: DriveTransfer;
}

function TransferStatus({ transfer }: DriveTransferSheetProps) {
  const { resolveConflict, retryTransfer, closeTransfer } = useStores().drive.getState();
  switch (transfer.status) {
    case 'uploading':
      return (
        <ProgressView label="Saving to Google Drive">
          <Button label="Cancel" variant="secondary" onPress={closeTransfer} />
        </ProgressView>
      );
    case 'saved':
      return (
        <OutcomeView
          icon="checkCircle"
          title="Saved to Drive"
          message={`On your other device, open Import and choose “${transfer.file.name}”.`}
        />
      );
    case 'conflict': {
      const { name, modifiedTime } = transfer.file;
      return (
        <OutcomeView
          icon="cloudUpload"
          title="Drive has a different version"
          message={`“${name}” was saved on ${formatFullTime(Date.parse(modifiedTime))}, and this device does not have those changes.`}
        >
          <Button label="Keep both" onPress={() => void resolveConflict('keepBoth')} />
          <Button label="Replace on Drive" variant="danger" onPress={() => void resolveConflict('replace')} />
          <Button label="Cancel" variant="text" onPress={closeTransfer} />
        </OutcomeView>
      );
    }
    case 'failed':
      return <DriveFailureView failure={transfer.failure} onRetry={() => void retryTransfer()} />;
  }
}

export function DriveTransferSheet({ transfer }: DriveTransferSheetProps) {
  const { closeTransfer } = useStores().drive.getState();
  const isFinished = transfer.status === 'saved';
  return (
    <Sheet title="Google Drive" closeLabel={isFinished ? 'Done' : 'Close'} onBack={closeTransfer}>
      <TransferStatus transfer={transfer} />
    </Sheet>
  );
}
