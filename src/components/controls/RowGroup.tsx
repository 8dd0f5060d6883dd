import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/src/theme';

export interface RowGroupProps {
  children: ReactNode;
}

/** A card of `Row` elements with a hairline between them. */
export function RowGroup({ children }: RowGroupProps) {
  return (
    <View style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={styles.separator} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: radii.card, backgroundColor: colors.card, overflow: 'hidden' },
  separator: { height: sizes.hairline, marginLeft: spacing.card, backgroundColor: colors.controlRaised },
});
