import type { ReactNode } from 'react';

import { Button } from '@/src/components/controls/Button';
import { ProgressView } from '@/src/components/controls/ProgressView';
import { Sheet } from '@/src/components/controls/Sheet';
import { OutcomeView } from '@/src/components/import/OutcomeView';
import { useStores, useStoreValue } from '@/src/hooks/useAppContext';

import { DeliveryBanner } from './DeliveryBanner';
import { DestinationButtons } from './DestinationButtons';
import { ExportResult } from './ExportResult';
import { FORMAT_DESCRIPTIONS } from './formatDescriptions';

export interface ExportJobSheetProps {
  /** Views that rendering needs. */
  children: ReactNode;
}

export function ExportJobSheet({ children }: ExportJobSheetProps) {
  const { closeJob, retryExport, deliverFile } = useStores().exporting.getState();
  const job = useStoreValue('exporting', (state) => state.job);
  if (!job) return null;

  if (job.status === 'done') {
    const footer = (
      <>
        {job.delivery && <DeliveryBanner delivery={job.delivery} />}
        <DestinationButtons format={job.format} onChoose={(destination) => void deliverFile(destination)} />
      </>
    );
    return (
      <Sheet title="Export" onBack={closeJob} footer={footer}>
        <ExportResult format={job.format} file={job.file} />
      </Sheet>
    );
  }
  if (job.status === 'failed') {
    return (
      <Sheet title="Export" onBack={closeJob}>
        <OutcomeView
          icon="warning"
          title="The export failed"
          message="Your score is unchanged. Check that this device has free space, then try again."
        >
          <Button label="Try again" onPress={() => void retryExport()} />
        </OutcomeView>
      </Sheet>
    );
  }
  const { label } = FORMAT_DESCRIPTIONS[job.format];
  return (
    <Sheet title="Export" closeLabel="Close">
      <ProgressView
        label={job.status === 'adShowing' ? 'Your export starts after the ad' : `Exporting ${label}`}
        progress={job.status === 'rendering' ? job.progress : undefined}
      >
        <Button label="Cancel" variant="secondary" onPress={closeJob} />
      </ProgressView>
      {children}
    </Sheet>
  );
}
