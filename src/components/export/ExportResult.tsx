import { Banner } from '@/src/components/controls/Banner';
import { Button } from '@/src/components/controls/Button';
import { OutcomeView } from '@/src/components/import/OutcomeView';
import { formatByteCount } from '@/src/components/import/quantityText';
import { useStores, useStoreValue } from '@/src/hooks/useAppContext';
import { EXPORT_FORMATS, type ExportFormat } from '@/src/jobs/export/exportFormats';
import type { Delivery, ExportDestination } from '@/src/stores/exportStore';
import type { ExportedFile } from '@/src/types/filesServices';

import { FORMAT_DESCRIPTIONS } from './formatDescriptions';

const DELIVERY_FAILURE_MESSAGES: Record<ExportDestination, string> = {
  share: 'The file could not be shared. Try again, or save it instead.',
  print: 'The file could not be printed. Try again, or share it instead.',
  save: 'The file could not be saved there. Try another folder, or share it instead.',
  play: 'The file could not be played. You can still share or save it.',
};

export interface ExportResultProps {
  format: ExportFormat;
  file: ExportedFile;
  delivery?: Delivery;
}

export function ExportResult({ format, file, delivery }: ExportResultProps) {
  const { exporting, playback } = useStores();
  const isPlaying = useStoreValue('playback', (state) => state.playingFileUri === file.uri);
  const togglePlaying = () =>
    isPlaying ? playback.getState().stop() : void exporting.getState().deliverFile('play');
  return (
    <>
      <OutcomeView
        icon={FORMAT_DESCRIPTIONS[format].icon}
        title="Your file is ready"
        message={`${file.name}\n${formatByteCount(file.byteCount)}`}
      >
        {EXPORT_FORMATS[format].kind === 'audio' && (
          <Button
            label={isPlaying ? 'Stop audio' : 'Play audio'}
            icon={isPlaying ? 'stop' : 'play'}
            variant="secondary"
            onPress={togglePlaying}
          />
        )}
      </OutcomeView>
      {delivery?.status === 'saved' && (
        <Banner icon="checkCircle" message="Saved to the folder that you chose." />
      )}
      {delivery?.status === 'failed' && (
        <Banner isError message={DELIVERY_FAILURE_MESSAGES[delivery.destination]} />
      )}
    </>
  );
}
