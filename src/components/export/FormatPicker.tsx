import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/controls/AppText';
import { Icon } from '@/src/components/controls/Icon';
import { Section } from '@/src/components/controls/Section';
import { Tile } from '@/src/components/controls/Tile';
import type { ExportFormat } from '@/src/jobs/export/exportFormats';
import { spacing } from '@/src/theme';

import { FORMAT_DESCRIPTIONS } from './formatDescriptions';

const FORMAT_GROUPS: readonly { title: string; formats: readonly ExportFormat[] }[] = [
  { title: 'Pages and files', formats: ['pdf', 'png', 'musicxml', 'native'] },
  { title: 'Audio', formats: ['m4a', 'mp3', 'wav', 'midi'] },
];

export interface FormatPickerProps {
  format: ExportFormat;
  isCompact: boolean;
  onChange: (format: ExportFormat) => void;
}

export function FormatPicker({ format, isCompact, onChange }: FormatPickerProps) {
  return (
    <View role="radiogroup" aria-label="Format" style={styles.groups}>
      {FORMAT_GROUPS.map(({ title, formats }) => (
        <Section key={title} title={title}>
          <View style={styles.row}>
            {formats.map((option) => {
              const { label, icon, purpose } = FORMAT_DESCRIPTIONS[option];
              return (
                <Tile
                  key={option}
                  role="radio"
                  label={label}
                  hint={purpose}
                  caption={label}
                  isSelected={option === format}
                  renderIcon={(color) => <Icon name={icon} size={22} color={color} />}
                  onPress={() => onChange(option)}
                  style={[styles.tile, isCompact && styles.compactTile]}
                />
              );
            })}
          </View>
        </Section>
      ))}
      <AppText variant="detail" color="textSecondary">
        {FORMAT_DESCRIPTIONS[format].purpose}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  groups: { gap: spacing.gap },
  row: { flexDirection: 'row', gap: spacing.small },
  tile: { flex: 1, minHeight: 68, paddingHorizontal: 0 },
  compactTile: { minHeight: 54 },
});
