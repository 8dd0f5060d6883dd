import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { colors } from '@/src/theme';

import { Row, type RowProps } from './Row';

export interface SwitchRowProps extends Pick<RowProps, 'title' | 'detail' | 'icon' | 'isDisabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so the target is large and a screen reader finds one control. */
export function SwitchRow({ value, onChange, ...props }: SwitchRowProps) {
  return (
    <Row {...props} role="switch" isSelected={value} onPress={() => onChange(!value)}>
      <View aria-hidden style={styles.indicator}>
        <Switch value={value} color={colors.accent} disabled={props.isDisabled} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
