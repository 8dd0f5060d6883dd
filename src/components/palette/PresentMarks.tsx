import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/controls/AppText';
import { Icon } from '@/src/components/controls/Icon';
import { Touchable } from '@/src/components/controls/Touchable';
import { removeMark } from '@/src/editing/commands/removeMark';
import { describeMark } from '@/src/editing/markNames';
import { listMarks } from '@/src/editing/marks';
import { useStores, useStoreValue } from '@/src/hooks/useAppContext';
import { colors, radii, sizes, spacing } from '@/src/theme';

/** Lists every mark at the selection, also those that only an import creates, and removes the one tapped. */
export function PresentMarks() {
  const { editor } = useStores();
  const score = useStoreValue('editor', (state) => state.score);
  const address = useStoreValue('editor', (state) => state.selection?.address);
  const isConcertPitch = useStoreValue('editor', (state) => state.view.isConcertPitch);
  if (!score || !address) return null;
  const marks = listMarks(score, address);
  if (marks.length === 0) {
    return (
      <AppText variant="detail" color="textSecondary" style={styles.empty}>
        Nothing is marked here. Tap a note to see its marks and remove any of them.
      </AppText>
    );
  }
  return (
    <View style={styles.marks}>
      {marks.map((mark, index) => {
        const name = describeMark(score, address, mark, isConcertPitch);
        return (
          <Touchable
            key={index}
            label={`Remove ${name}`}
            onPress={() => editor.getState().runCommand(removeMark, mark)}
            style={styles.mark}
          >
            <AppText variant="control" numberOfLines={1} style={styles.name}>
              {name}
            </AppText>
            <Icon name="close" size={16} color="accent" />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { padding: spacing.screen, textAlign: 'center' },
  marks: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  mark: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.card,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  name: { flexShrink: 1 },
});
