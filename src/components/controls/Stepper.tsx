import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/src/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface StepperProps {
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  step?: number;
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  minimum,
  maximum,
  step = 1,
  formatValue = String,
  onChange,
}: StepperProps) {
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        label={`Decrease ${label}`}
        isDisabled={value <= minimum}
        onPress={() => onChange(Math.max(minimum, value - step))}
      />
      <AppText
        variant="value"
        aria-label={`${label}: ${formatValue(value)}`}
        aria-live="polite"
        style={styles.value}
      >
        {formatValue(value)}
      </AppText>
      <IconButton
        icon="add"
        label={`Increase ${label}`}
        isDisabled={value >= maximum}
        onPress={() => onChange(Math.min(maximum, value + step))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.control,
  },
  value: { minWidth: 36, flexGrow: 1, textAlign: 'center' },
});
