import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppText } from '@/src/components/controls/AppText';
import { Banner } from '@/src/components/controls/Banner';
import { IconButton } from '@/src/components/controls/IconButton';
import type { EditState } from '@/src/editing/command';
import { useStores, useStoreValue } from '@/src/hooks/useAppContext';
import { useEditValue } from '@/src/hooks/useEditValue';
import { getPart } from '@/src/score/parts';
import type { Score } from '@/src/score/types';
import { colors, radii, spacing } from '@/src/theme';

const MESSAGE_TIMEOUT_MS = 4000;
const FADE_DURATION_MS = 120;

function isScoreEmpty({ measures, parts }: Score): boolean {
  return measures.every((measure) =>
    parts.every((part) => measure.parts[part.id].staves.every((staff) => staff.voices.length === 0)),
  );
}

function getInputName({ score, selection }: EditState): string {
  const part = getPart(score, selection.address.partId);
  if (part.staffType === 'percussion') return 'a pad';
  return part.fretboard ? 'a fret' : 'a key';
}

/** Shows in an empty score until it is dismissed or a first note is entered. */
function EntryHint() {
  const { editor, settings } = useStores();
  const inputName = useEditValue((state) => (isScoreEmpty(state.score) ? getInputName(state) : undefined));
  useEffect(
    () =>
      editor.subscribe(({ selection }) => {
        if (selection?.kind === 'entry') settings.getState().updateSettings({ isEntryHintDismissed: true });
      }),
    [editor, settings],
  );
  if (inputName === undefined) return null;
  return (
    <Banner
      icon="hint"
      message={`Choose a note length, then tap ${inputName} to write it at the orange cursor.`}
    >
      <IconButton
        icon="close"
        label="Dismiss hint"
        color="textSecondary"
        onPress={() => settings.getState().updateSettings({ isEntryHintDismissed: true })}
      />
    </Banner>
  );
}

function Message() {
  const { dismissMessage } = useStores().editor.getState();
  const message = useStoreValue('editor', (state) => state.message);
  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message.text);
    const timeoutId = setTimeout(dismissMessage, MESSAGE_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [message, dismissMessage]);
  if (!message) return null;
  return (
    <Animated.View entering={FadeIn.duration(FADE_DURATION_MS)} style={styles.message}>
      <AppText variant="detail">{message.text}</AppText>
    </Animated.View>
  );
}

export interface EditorNoticesProps {
  canShowHint: boolean;
}

/** The hint and the editor's messages, over the bottom of the score. */
export function EditorNotices({ canShowHint }: EditorNoticesProps) {
  const isHintDismissed = useStoreValue('settings', (state) => state.isEntryHintDismissed);
  return (
    <View style={styles.notices}>
      <Message />
      {canShowHint && !isHintDismissed && (
        <View style={styles.hint}>
          <EntryHint />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: {
    position: 'absolute',
    left: spacing.gap,
    right: spacing.gap,
    bottom: spacing.gap,
    alignItems: 'center',
    gap: spacing.small,
    pointerEvents: 'box-none',
  },
  hint: { width: '100%', maxWidth: 620 },
  message: {
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.gap,
    borderRadius: radii.card,
    backgroundColor: colors.control,
    pointerEvents: 'none',
  },
});
