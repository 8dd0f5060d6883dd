import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Sheet } from '@/src/components/controls/Sheet';
import { DriveTransferSheet } from '@/src/components/import/DriveTransferSheet';
import { getFormFactor } from '@/src/components/score-view/formFactor';
import { useStores, useStoreValue } from '@/src/hooks/useAppContext';
import type { Score } from '@/src/score/types';
import type { ExportDestination } from '@/src/stores/exportStore';
import { spacing } from '@/src/theme';

import { ContentOptions } from './ContentOptions';
import { DestinationButtons } from './DestinationButtons';
import { ExportJobSheet } from './ExportJobSheet';
import { FormatPicker } from './FormatPicker';
import { PageViewerSheet } from './PageViewerSheet';
import { getPageOptions, useExportChoices } from './useExportChoices';
import { usePageCapture } from './usePageCapture';
import { usePagePreview } from './usePagePreview';

export interface ExportSheetProps {
  score: Score;
}

export function ExportSheet({ score }: ExportSheetProps) {
  const { exporting, drive } = useStores();
  const hasJob = useStoreValue('exporting', (state) => state.job !== null);
  const transfer = useStoreValue('drive', (state) => state.transfer);
  const [choices, updateChoices] = useExportChoices(score);
  const preview = usePagePreview(score, choices, hasJob);
  const { capturePage, captureView } = usePageCapture();
  const [isViewingPages, setIsViewingPages] = useState(false);
  const isSideBySide = getFormFactor(useWindowDimensions()) === 'landscapePhone';
  const { format } = choices;

  const startExport = (destination: ExportDestination) => {
    const request = { score, format, options: getPageOptions(choices), pages: preview.pages, capturePage };
    void exporting.getState().startExport(request, destination);
  };

  if (hasJob) return <ExportJobSheet>{captureView}</ExportJobSheet>;
  if (transfer) return <DriveTransferSheet transfer={transfer} />;
  if (isViewingPages && preview.pages) {
    return <PageViewerSheet pages={preview.pages} onBack={() => setIsViewingPages(false)} />;
  }
  return (
    <Sheet
      title="Export"
      footer={
        <DestinationButtons
          format={format}
          onChoose={startExport}
          onListen={() => startExport('play')}
          onSaveToDrive={() => void drive.getState().uploadScore(score.id)}
        />
      }
    >
      <View style={[styles.groups, isSideBySide && styles.row]}>
        <View style={isSideBySide && styles.column}>
          <ContentOptions
            score={score}
            choices={choices}
            preview={preview}
            onChange={updateChoices}
            onViewPages={() => setIsViewingPages(true)}
          />
        </View>
        <View style={isSideBySide && styles.column}>
          <FormatPicker
            format={format}
            isCompact={isSideBySide}
            onChange={(newFormat) => updateChoices({ format: newFormat })}
          />
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  groups: { rowGap: spacing.gap, columnGap: spacing.screen },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
