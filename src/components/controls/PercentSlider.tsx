import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '@/src/theme';

import { AppText } from './AppText';

const STEP_PERCENT = 5;

export interface PercentSliderProps {
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  onChange: (value: number) => void;
  onChangeEnd?: (value: number) => void;
}

export function PercentSlider({ label, value, minimum, maximum, onChange, onChangeEnd }: PercentSliderProps) {
  return (
    <View style={styles.row}>
      <Slider
        accessibilityLabel={label}
        aria-valuemin={minimum}
        aria-valuemax={maximum}
        aria-valuenow={value}
        aria-valuetext={`${value}%`}
        value={value}
        minimumValue={minimum}
        maximumValue={maximum}
        step={STEP_PERCENT}
        tapToSeek
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.controlRaised}
        thumbTintColor={colors.text}
        onValueChange={onChange}
        onSlidingComplete={onChangeEnd}
        style={styles.slider}
      />
      <AppText variant="value" maxFontSizeMultiplier={1.3} aria-hidden style={styles.value}>
        {value}%
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.tiny },
  slider: { flex: 1, height: sizes.touchTarget },
  value: { minWidth: 38, textAlign: 'right' },
});
