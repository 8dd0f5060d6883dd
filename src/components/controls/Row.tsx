import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/src/theme';
import type { IconName } from '@/src/theme/icons';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends Partial<
  Pick<TouchableProps, 'onPress' | 'role' | 'isSelected' | 'isDisabled'>
> {
  title: string;
  detail?: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** Shown at the end of the row: a value, a chevron or a control. */
  children?: ReactNode;
}

export function Row({ title, detail, icon, isDestructive = false, children, onPress, ...props }: RowProps) {
  const overrideColor = props.isDisabled ? 'textDisabled' : isDestructive ? 'danger' : undefined;
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={overrideColor ?? 'accent'} />}
      <View style={styles.texts}>
        <AppText color={overrideColor}>{title}</AppText>
        {detail !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
      {children}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable label={title} hint={detail} onPress={onPress} style={styles.row} {...props}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.tiny,
  },
  texts: { flex: 1, paddingVertical: spacing.tiny },
});
