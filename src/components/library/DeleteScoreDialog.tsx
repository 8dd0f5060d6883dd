import { useEffect, useState } from 'react';

import { ConfirmDialog } from '@/src/components/controls/ConfirmDialog';
import { DOUBLE_TAP_INTERVAL_MS } from '@/src/theme';

export interface DeleteScoreDialogProps {
  title: string;
  onDelete: () => void;
  onCancel: () => void;
}

export function DeleteScoreDialog({ title, onDelete, onCancel }: DeleteScoreDialogProps) {
  // The Delete button opens under the menu's Delete row, where the second tap of a double tap would confirm.
  const [canDelete, setCanDelete] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setCanDelete(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <ConfirmDialog
      title="Delete this score?"
      message={`“${title}” and all its versions will be removed from this device. This cannot be undone.`}
      confirmLabel="Delete"
      isDestructive
      isConfirmDisabled={!canDelete}
      onConfirm={onDelete}
      onCancel={onCancel}
    />
  );
}
