import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCloseScreen } from '@/src/hooks/useCloseScreen';
import { colors, sizes, spacing } from '@/src/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { IconButton } from './IconButton';

export interface SheetProps {
  title: string;
  closeLabel?: string;
  /** Replaces the default, which closes the sheet. */
  onClose?: () => void;
  /** Shows a back button, for a second page inside the sheet. */
  onBack?: () => void;
  /** Stays under the scrolling content. */
  footer?: ReactNode;
  /** Identifies the page of a sheet that has several. A new page starts scrolled to the top. */
  pageKey?: string;
  children: ReactNode;
}

/**
 * The content of a form sheet route. It draws its own header, since Android sheets have none.
 *
 * A route mounts one `Sheet` and changes pages through its props. Android exempts only the first scroll
 * view of a sheet from the drag that dismisses it, so a remounted one would close the sheet as it scrolls.
 */
export function Sheet({
  title,
  closeLabel = 'Done',
  onClose,
  onBack,
  footer,
  pageKey,
  children,
}: SheetProps) {
  const closeScreen = useCloseScreen();
  const { bottom } = useSafeAreaInsets();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [pageKey]);

  return (
    <View collapsable={false} style={styles.sheet}>
      <Portal.Host>
        <View style={styles.header}>
          {onBack && <IconButton icon="chevronLeft" label="Back" onPress={onBack} />}
          <AppText
            variant="title"
            role="heading"
            numberOfLines={1}
            style={[styles.title, !onBack && styles.leadingTitle]}
          >
            {title}
          </AppText>
          <Button label={closeLabel} variant="text" onPress={onClose ?? closeScreen} />
        </View>
        <KeyboardAwareScrollView
          ref={scrollViewRef}
          testID="sheet-content"
          nestedScrollEnabled
          keyboardShouldPersistTaps="handled"
          bottomOffset={sizes.button}
          contentContainerStyle={styles.content}
        >
          {children}
        </KeyboardAwareScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
        <View style={{ height: bottom }} />
      </Portal.Host>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    marginHorizontal: 'auto',
    backgroundColor: colors.screen,
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingTop: spacing.card },
  title: { flex: 1 },
  leadingTitle: { marginLeft: spacing.screen },
  content: { flexGrow: 1, gap: spacing.gap, padding: spacing.screen, paddingTop: spacing.tiny },
  footer: {
    gap: spacing.small,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.gap,
    borderTopWidth: sizes.hairline,
    borderTopColor: colors.hairline,
  },
});
