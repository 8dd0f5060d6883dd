import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/controls/AppText';
import { Tile } from '@/src/components/controls/Tile';
import { colors, spacing } from '@/src/theme';

export interface Choice {
  readonly label: string;
  readonly detail?: string;
  readonly isSelected: boolean;
  readonly onSelect: () => void;
}

export interface ChoiceGridProps {
  label: string;
  choices: readonly Choice[];
  columnCount: number;
  /** Lightens the tiles so that they stand out from a dialog. */
  isInDialog?: boolean;
}

export function ChoiceGrid({ label, choices, columnCount, isInDialog = false }: ChoiceGridProps) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {choices.map((choice) => (
        <View
          key={choice.label}
          style={[styles.cell, { width: `${Math.floor(10_000 / columnCount) / 100}%` }]}
        >
          <Tile
            role="radio"
            label={choice.label}
            hint={choice.detail}
            isSelected={choice.isSelected}
            onPress={choice.onSelect}
            style={[styles.tile, isInDialog && !choice.isSelected && styles.dialogTile]}
            renderIcon={(color) => (
              <>
                <AppText variant="control" color={color} style={styles.text}>
                  {choice.label}
                </AppText>
                {choice.detail !== undefined && (
                  <AppText variant="caption" color="textSecondary" style={styles.text}>
                    {choice.detail}
                  </AppText>
                )}
              </>
            )}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.tiny },
  cell: { padding: spacing.tiny },
  tile: { flexGrow: 1, gap: 0, paddingVertical: spacing.tiny },
  dialogTile: { backgroundColor: colors.control },
  text: { textAlign: 'center' },
});
