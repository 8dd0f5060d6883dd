import { Button } from '@/src/components/controls/Button';
import { OutcomeView } from '@/src/components/controls/OutcomeView';
import type { DriveFailure } from '@/src/jobs/drive/driveRequest';

import { DRIVE_FAILURE_DESCRIPTIONS } from './driveFailures';

export interface DriveFailureViewProps {
  failure: DriveFailure;
  onRetry: () => void;
}

export function DriveFailureView({ failure, onRetry }: DriveFailureViewProps) {
  const { actionLabel, ...description } = DRIVE_FAILURE_DESCRIPTIONS[failure];
  return (
    <OutcomeView {...description}>
      {actionLabel && <Button label={actionLabel} onPress={onRetry} />}
    </OutcomeView>
  );
}
