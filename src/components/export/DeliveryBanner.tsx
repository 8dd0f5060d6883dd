import { Banner } from '@/src/components/controls/Banner';
import type { Delivery, ExportDestination } from '@/src/stores/exportStore';

const FAILURE_MESSAGES: Record<ExportDestination, string> = {
  share: 'The file could not be shared. Try again, or save it instead.',
  print: 'The file could not be printed. Try again, or share it instead.',
  save: 'The file could not be saved there. Try another folder, or share it instead.',
  play: 'The file could not be played. You can still share or save it.',
};

export interface DeliveryBannerProps {
  delivery: Delivery;
}

export function DeliveryBanner({ delivery: { status, destination } }: DeliveryBannerProps) {
  if (status === 'saved') return <Banner icon="checkCircle" message="Saved to the folder that you chose." />;
  return status === 'failed' && <Banner isError message={FAILURE_MESSAGES[destination]} />;
}
