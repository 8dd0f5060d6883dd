import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/src/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

const TRACK_INSET = 3;

export interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { readonly value: Value; readonly label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({ label, options, value, onChange }: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            isSelected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <AppText variant="control" color={isSelected ? 'text' : 'textSecondary'} numberOfLines={1}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.control, backgroundColor: colors.control },
  segment: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, padding: TRACK_INSET },
  thumb: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.small,
    borderRadius: radii.small,
  },
  selectedThumb: { backgroundColor: colors.controlRaised },
});
