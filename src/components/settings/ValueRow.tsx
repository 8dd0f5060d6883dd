import { StyleSheet } from 'react-native';

import { AppText } from '@/src/components/controls/AppText';
import { Icon } from '@/src/components/controls/Icon';
import { Row, type RowProps } from '@/src/components/controls/Row';
import { Touchable } from '@/src/components/controls/Touchable';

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
