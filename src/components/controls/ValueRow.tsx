import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row, type RowProps } from './Row';
import { Touchable } from './Touchable';

export interface ValueRowProps extends Pick<RowProps, 'title' | 'detail' | 'icon'> {
  value?: string;
  onPress: () => void;
}

/** A row that shows a value and opens its editor. A screen reader hears the value with the title. */
export function ValueRow({ value, onPress, ...props }: ValueRowProps) {
  return (
    <Touchable label={value ? `${props.title}: ${value}` : props.title} hint={props.detail} onPress={onPress}>
      <Row {...props}>
        {value !== undefined && (
          <AppText variant="value" color="textSecondary" style={styles.value}>
            {value}
          </AppText>
        )}
        <Icon name="chevronRight" size={18} color="textMuted" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '55%', textAlign: 'right', marginRight: -6 },
});
