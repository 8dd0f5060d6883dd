import { Button } from '@/src/components/controls/Button';
import { OutcomeView } from '@/src/components/controls/OutcomeView';
import { formatByteCount } from '@/src/data/quantityText';
import { useStores, useStoreValue } from '@/src/hooks/useAppContext';
import { EXPORT_FORMATS, type ExportFormat } from '@/src/jobs/export/exportFormats';
import type { ExportedFile } from '@/src/types/filesServices';

import { FORMAT_DESCRIPTIONS } from './formatDescriptions';

export interface ExportResultProps {
  format: ExportFormat;
  file: ExportedFile;
}

export function ExportResult({ format, file }: ExportResultProps) {
  const { exporting, playback } = useStores();
  const isPlaying = useStoreValue('playback', (state) => state.playingFileUri === file.uri);
  const togglePlaying = () =>
    isPlaying ? playback.getState().stop() : void exporting.getState().deliverFile('play');
  return (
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
  );
}
