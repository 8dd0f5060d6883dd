import { StyleSheet, View } from 'react-native';

import { Button } from '@/src/components/controls/Button';
import { EXPORT_FORMATS, type ExportFormat } from '@/src/jobs/export/exportFormats';
import type { ExportDestination } from '@/src/stores/exportStore';
import { spacing } from '@/src/theme';

export interface DestinationButtonsProps {
  format: ExportFormat;
  onChoose: (destination: ExportDestination) => void;
  /** Adds a button for an audio format. */
  onListen?: () => void;
  /** Adds a button for a score file. */
  onSaveToDrive?: () => void;
}

export function DestinationButtons({ format, onChoose, onListen, onSaveToDrive }: DestinationButtonsProps) {
  const secondary = { variant: 'secondary', style: styles.secondary } as const;
  return (
    <View style={styles.row}>
      <Button label="Share" onPress={() => onChoose('share')} style={styles.primary} />
      {format === 'pdf' && <Button label="Print" onPress={() => onChoose('print')} {...secondary} />}
      {EXPORT_FORMATS[format].kind === 'audio' && onListen && (
        <Button label="Listen" hint="Plays the recording here first" onPress={onListen} {...secondary} />
      )}
      {format === 'native' && onSaveToDrive && (
        <Button label="Drive" hint="Saves the score to Google Drive" onPress={onSaveToDrive} {...secondary} />
      )}
      <Button
        label="Save"
        hint="Saves the file to a folder"
        onPress={() => onChoose('save')}
        {...secondary}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.small },
  primary: { flexGrow: 4 },
  secondary: { flexGrow: 1 },
});
