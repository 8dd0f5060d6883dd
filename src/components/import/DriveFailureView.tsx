import { Button } from '@/src/components/controls/Button';
import { StatusView } from '@/src/components/controls/StatusView';
import type { DriveFailure } from '@/src/jobs/drive/driveRequest';

import { DRIVE_FAILURE_DESCRIPTIONS } from './driveFailures';

export interface DriveFailureViewProps {
  failure: DriveFailure;
  onRetry: () => void;
}

export function DriveFailureView({ failure, onRetry }: DriveFailureViewProps) {
  const { actionLabel, ...description } = DRIVE_FAILURE_DESCRIPTIONS[failure];
  return (
    <StatusView {...description}>
      {actionLabel && <Button label={actionLabel} onPress={onRetry} />}
    </StatusView>
  );
}
