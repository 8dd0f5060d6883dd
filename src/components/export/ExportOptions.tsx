import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getFormFactor } from '@/src/components/score-view/formFactor';
import { spacing } from '@/src/theme';

import { ContentOptions, type ContentOptionsProps } from './ContentOptions';
import { FormatPicker } from './FormatPicker';

export function ExportOptions(props: ContentOptionsProps) {
  const isSideBySide = getFormFactor(useWindowDimensions()) === 'landscapePhone';
  return (
    <View style={[styles.groups, isSideBySide && styles.row]}>
      <View style={isSideBySide && styles.column}>
        <ContentOptions {...props} />
      </View>
      <View style={isSideBySide && styles.column}>
        <FormatPicker
          format={props.choices.format}
          isCompact={isSideBySide}
          onChange={(format) => props.onChange({ format })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  groups: { rowGap: spacing.gap, columnGap: spacing.screen },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
