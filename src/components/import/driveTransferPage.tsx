import { Button } from '@/src/components/controls/Button';
import { OutcomeView } from '@/src/components/controls/OutcomeView';
import { ProgressView } from '@/src/components/controls/ProgressView';
import type { SheetProps } from '@/src/components/controls/Sheet';
import { formatFullTime } from '@/src/data/timeText';
import { useStores } from '@/src/hooks/useAppContext';
import type { DriveTransfer } from '@/src/stores/driveStore';

import { DriveFailureView } from './DriveFailureView';

interface TransferStatusProps {
  transfer: DriveTransfer;
}

function TransferStatus({ transfer }: TransferStatusProps) {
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

export function createDriveTransferPage(transfer: DriveTransfer, onBack: () => void): SheetProps {
  return {
    pageKey: 'driveTransfer',
    title: 'Google Drive',
    closeLabel: transfer.status === 'saved' ? 'Done' : 'Close',
    onBack,
    children: <TransferStatus transfer={transfer} />,
  };
}
