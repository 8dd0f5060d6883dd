import { ScrollView, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { AppText } from '@/src/components/controls/AppText';
import { Chip } from '@/src/components/controls/Chip';
import { FieldError } from '@/src/components/controls/FieldError';
import { IconButton } from '@/src/components/controls/IconButton';
import { MAX_TEXT_LENGTH } from '@/src/editing/commands/directions';
import { MAX_VERSE_COUNT } from '@/src/editing/commands/lyrics';
import { createCursor } from '@/src/editing/selection';
import { isSpreadText, type TextEntry } from '@/src/editing/textEntry';
import { useStores, useStoreValue } from '@/src/hooks/useAppContext';
import { colors, radii, sizes, spacing, textStyles } from '@/src/theme';

import { ConfirmButton } from './ConfirmButton';
import { getTextEntryDescription } from './textEntryDescriptions';

/** A pasted verse fits, and one change rewrites a bounded number of notes. */
const MAX_LINE_LENGTH = 2000;
const MAX_BPM_DIGIT_COUNT = 3;
const VERSES = Array.from({ length: MAX_VERSE_COUNT }, (_, index) => index + 1);

function EntryInput({ style, ...props }: TextInputProps) {
  const { editor } = useStores();
  return (
    <TextInput
      autoCorrect={false}
      autoComplete="off"
      spellCheck={false}
      disableFullscreenUI
      keyboardAppearance="dark"
      returnKeyType="done"
      submitBehavior="submit"
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.accent}
      maxFontSizeMultiplier={1.3}
      onSubmitEditing={() => editor.getState().finishTextEntry()}
      style={[styles.input, style]}
      {...props}
    />
  );
}

function ShortcutRow({ entry }: { entry: TextEntry }) {
  const { editor } = useStores();
  const { changeTextEntry, moveTextEntry, select, startTextEntry } = editor.getState();
  const { target, text, bpmText } = entry;
  const { label, shortcutKeys } = getTextEntryDescription(target);
  const changeVerse = (verse: number) => {
    // The next verse starts where this one did.
    select(createCursor(entry.start));
    startTextEntry({ kind: 'lyric', verse });
  };
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.shortcuts}
    >
      {target.kind === 'rehearsal' && (
        <AppText variant="label" color="textSecondary" style={styles.title}>
          {label}
        </AppText>
      )}
      {target.kind === 'chordSymbol' && (
        <Chip label="Next measure" onPress={() => moveTextEntry('nextMeasure')} />
      )}
      {shortcutKeys.map((key) => (
        <Chip
          key={key.label}
          label={key.label}
          text={key.caption}
          onPress={() => changeTextEntry({ text: key.isWholeText ? key.text : text + key.text })}
        />
      ))}
      {target.kind === 'lyric' &&
        VERSES.map((verse) => (
          <Chip
            key={verse}
            role="radio"
            label={`Verse ${verse}`}
            isPlain
            isSelected={verse === target.verse}
            onPress={() => changeVerse(verse)}
          />
        ))}
      {target.kind === 'rehearsal' || target.kind === 'tempo' ? (
        <Chip
          label="Remove mark"
          isDisabled={text + bpmText === ''}
          onPress={() => changeTextEntry({ text: '', bpmText: '' })}
        />
      ) : null}
    </ScrollView>
  );
}

/**
 * Sits above the system keyboard while the editor store has a `textEntry`. The field keeps the whole
 * typed line and the store derives the score from it, because Android keyboards send no key events.
 */
export function TextEntryBar() {
  const { editor } = useStores();
  const entry = useStoreValue('editor', (state) => state.textEntry);
  const error = useStoreValue('editor', (state) => state.textEntryError);
  if (!entry) return null;
  const { changeTextEntry, moveTextEntry, finishTextEntry } = editor.getState();
  const { label, placeholder, autoCapitalize, stepName } = getTextEntryDescription(entry.target);
  return (
    <View style={styles.bar}>
      <ShortcutRow entry={entry} />
      {error !== null && (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      )}
      <View style={styles.fields}>
        <EntryInput
          aria-label={label}
          accessibilityHint={error ?? placeholder}
          autoFocus
          autoCapitalize={autoCapitalize}
          placeholder={placeholder}
          maxLength={isSpreadText(entry.target) ? MAX_LINE_LENGTH : MAX_TEXT_LENGTH}
          value={entry.text}
          onChangeText={(text) => changeTextEntry({ text })}
          style={styles.text}
        />
        {entry.target.kind === 'tempo' && (
          <EntryInput
            aria-label="Beats per minute"
            inputMode="numeric"
            maxLength={MAX_BPM_DIGIT_COUNT}
            value={entry.bpmText}
            onChangeText={(text) => changeTextEntry({ bpmText: text.replace(/\D/g, '') })}
            style={styles.bpm}
          />
        )}
        {entry.target.kind === 'tempo' && (
          <AppText variant="toolLabel" color="textSecondary" aria-hidden>
            BPM
          </AppText>
        )}
        {stepName !== undefined && (
          <View style={styles.arrows}>
            <IconButton
              icon="chevronLeft"
              label={`Previous ${stepName}`}
              onPress={() => moveTextEntry('previous')}
            />
            <IconButton
              icon="chevronRight"
              label={`Next ${stepName}`}
              onPress={() => moveTextEntry('next')}
            />
          </View>
        )}
        <ConfirmButton label="Done" text="Done" onPress={finishTextEntry} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingBottom: spacing.small,
    borderTopWidth: sizes.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.screen,
  },
  shortcuts: { alignItems: 'center', gap: spacing.tiny, paddingHorizontal: spacing.small },
  title: { paddingHorizontal: spacing.small },
  error: { paddingHorizontal: spacing.card, paddingBottom: spacing.tiny },
  fields: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny, paddingHorizontal: spacing.small },
  input: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.gap,
    borderRadius: radii.control,
    backgroundColor: colors.control,
    color: colors.text,
    fontSize: textStyles.body.fontSize,
  },
  text: { flex: 1, minWidth: 0 },
  bpm: { width: 60, textAlign: 'center' },
  arrows: { flexDirection: 'row' },
});
