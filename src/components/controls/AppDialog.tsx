import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Dialog, Portal } from 'react-native-paper';

import { colors, radii, spacing } from '@/src/theme';

import { AppText } from './AppText';

const MAX_WIDTH_POINTS = 420;

export interface AppDialogProps {
  title: string;
  onDismiss: () => void;
  /** Buttons, laid out in one row under the content. */
  actions?: ReactNode;
  children: ReactNode;
}

/**
 * Shown while mounted. It renders in the nearest portal host, which is the enclosing `Sheet` if
 * there is one, so it is never behind a native sheet. Its content has no navigation context.
 */
export function AppDialog({ title, onDismiss, actions, children }: AppDialogProps) {
  // On iOS Paper splits the style between two views, so a relative size would apply twice.
  const width = Math.min(MAX_WIDTH_POINTS, useWindowDimensions().width - 2 * spacing.section);
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" automaticOffset style={StyleSheet.absoluteFill}>
        <View style={styles.area}>
          <Dialog visible onDismiss={onDismiss} style={[styles.dialog, { width }]}>
            <AppText variant="title" role="heading" numberOfLines={3} style={styles.title}>
              {title}
            </AppText>
            <ScrollView
              nestedScrollEnabled
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, actions !== undefined && styles.contentAboveActions]}
            >
              {children}
            </ScrollView>
            {actions && <View style={styles.actions}>{actions}</View>}
          </Dialog>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  dialog: {
    flexShrink: 1,
    maxHeight: '100%',
    marginVertical: spacing.screen,
    alignSelf: 'center',
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  title: { marginHorizontal: spacing.screen, marginBottom: spacing.gap },
  content: { gap: spacing.card, paddingHorizontal: spacing.screen, paddingBottom: spacing.screen },
  contentAboveActions: { paddingBottom: spacing.tiny },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.small,
    padding: spacing.screen,
    paddingTop: spacing.gap,
  },
});
