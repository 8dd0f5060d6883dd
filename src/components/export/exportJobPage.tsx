import type { ReactNode } from 'react';

import { Button } from '@/src/components/controls/Button';
import { OutcomeView } from '@/src/components/controls/OutcomeView';
import { ProgressView } from '@/src/components/controls/ProgressView';
import type { SheetProps } from '@/src/components/controls/Sheet';
import type { ExportJob, ExportState } from '@/src/stores/exportStore';

import { DeliveryBanner } from './DeliveryBanner';
import { DestinationButtons } from './DestinationButtons';
import { ExportResult } from './ExportResult';
import { FORMAT_DESCRIPTIONS } from './formatDescriptions';

/** `captureView` has to be mounted while a PNG export renders. */
export function createExportJobPage(
  job: ExportJob,
  { closeJob, retryExport, deliverFile }: ExportState,
  captureView: ReactNode,
): SheetProps {
  const page = { pageKey: job.id, title: 'Export' };
  if (job.status === 'done') {
    return {
      ...page,
      onBack: closeJob,
      children: <ExportResult format={job.format} file={job.file} />,
      footer: (
        <>
          {job.delivery && <DeliveryBanner delivery={job.delivery} />}
          <DestinationButtons format={job.format} onChoose={(destination) => void deliverFile(destination)} />
        </>
      ),
    };
  }
  if (job.status === 'failed') {
    return {
      ...page,
      closeLabel: 'Close',
      onBack: closeJob,
      children: (
        <OutcomeView
          icon="warning"
          title="The export failed"
          message="Your score is unchanged. Check that this device has free space, then try again."
        >
          <Button label="Try again" onPress={() => void retryExport()} />
        </OutcomeView>
      ),
    };
  }
  const { label } = FORMAT_DESCRIPTIONS[job.format];
  return {
    ...page,
    closeLabel: 'Close',
    children: (
      <>
        <ProgressView
          label={job.status === 'adShowing' ? 'Your export starts after the ad' : `Exporting ${label}`}
          progress={job.status === 'rendering' ? job.progress : undefined}
        >
          <Button label="Cancel" variant="secondary" onPress={closeJob} />
        </ProgressView>
        {captureView}
      </>
    ),
  };
}
