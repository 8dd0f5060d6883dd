import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/src/theme';

import { AppDialog } from './AppDialog';
import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

export interface MenuAction extends Pick<
  RowProps,
  'title' | 'detail' | 'icon' | 'isDestructive' | 'isDisabled' | 'isSelected'
> {
  onPress: () => void;
}

export interface ActionMenuProps {
  title: string;
  actions: readonly MenuAction[];
  /** Also called before an action runs. */
  onDismiss: () => void;
  /** Further rows, such as a `SwitchRow`. */
  children?: ReactNode;
}

export function ActionMenu({ title, actions, onDismiss, children }: ActionMenuProps) {
  return (
    <AppDialog title={title} onDismiss={onDismiss}>
      <View role="menu" style={styles.menu}>
        {actions.map(({ onPress, ...action }, index) => (
          <Row
            key={index}
            {...action}
            role="menuitem"
            onPress={() => {
              onDismiss();
              onPress();
            }}
          >
            {action.isSelected && <Icon name="check" size={20} color="accent" />}
          </Row>
        ))}
        {children}
      </View>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  menu: { marginHorizontal: -spacing.card, marginBottom: -spacing.small },
});
