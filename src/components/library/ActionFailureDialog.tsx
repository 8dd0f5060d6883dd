import { AppDialog } from '@/src/components/controls/AppDialog';
import { AppText } from '@/src/components/controls/AppText';
import { Button } from '@/src/components/controls/Button';
import type { StorageAction } from '@/src/hooks/useStorageAction';

export interface ActionFailureDialogProps {
  action: StorageAction;
}

/** Opens above the dialog that started the action, which keeps any typed text for another try. */
export function ActionFailureDialog({
  action: { failureMessage, dismissFailure },
}: ActionFailureDialogProps) {
  if (failureMessage === null) return null;
  return (
    <AppDialog
      title="Nothing was changed"
      onDismiss={dismissFailure}
      actions={<Button label="Close" onPress={dismissFailure} />}
    >
      <AppText role="alert" color="textSecondary">
        {failureMessage}
      </AppText>
    </AppDialog>
  );
}
