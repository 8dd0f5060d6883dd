import { StyleSheet, TextInput, View } from 'react-native';

import { Icon } from '@/src/components/controls/Icon';
import { IconButton } from '@/src/components/controls/IconButton';
import { colors, radii, sizes, spacing, textStyles } from '@/src/theme';

export interface SearchFieldProps {
  query: string;
  onChangeQuery: (query: string) => void;
}

export function SearchField({ query, onChangeQuery }: SearchFieldProps) {
  return (
    <View style={styles.field}>
      <Icon name="search" size={20} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label="Search scores"
        accessibilityHint="Searches titles, composers and instruments"
        placeholder="Search scores"
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        keyboardAppearance="dark"
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        value={query}
        onChangeText={onChangeQuery}
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon="close"
          color="textSecondary"
          label="Clear search"
          onPress={() => onChangeQuery('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    marginHorizontal: spacing.screen,
    marginBottom: spacing.card,
    paddingLeft: spacing.card,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    color: colors.text,
    fontSize: textStyles.body.fontSize,
  },
});
