import { IconButton } from '@/src/components/controls/IconButton';
import { useStores, useStoreValue } from '@/src/hooks/useAppContext';
import type { InstrumentId } from '@/src/score/types';

export interface InstrumentPreviewButtonProps {
  instrument: InstrumentId;
  name: string;
}

export function InstrumentPreviewButton({ instrument, name }: InstrumentPreviewButtonProps) {
  const { playback } = useStores();
  const isPlaying = useStoreValue('playback', (state) => state.previewedInstrument === instrument);
  if (isPlaying)
    return <IconButton icon="stop" label={`Stop ${name}`} onPress={() => playback.getState().stop()} />;
  return (
    <IconButton
      icon="volume"
      color="textSecondary"
      label={`Hear ${name}`}
      onPress={() => playback.getState().previewInstrument(instrument)}
    />
  );
}
