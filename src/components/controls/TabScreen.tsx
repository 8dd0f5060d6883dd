import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '@/src/theme';

import { AppText } from './AppText';

export interface TabScreenProps {
  title: string;
  /** Icon buttons beside the title. */
  actions?: ReactNode;
  /** Ends with a scroll view or list that uses `tabContentStyle`. */
  children: ReactNode;
}

/** The first screen of a tab: a large title above content of readable width. */
export function TabScreen({ title, actions, children }: TabScreenProps) {
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
      <View style={styles.column}>
        <View style={styles.header}>
          <AppText variant="largeTitle" role="heading" numberOfLines={1} style={styles.title}>
            {title}
          </AppText>
          {actions}
        </View>
        {children}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.screen },
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    paddingLeft: spacing.screen,
    paddingRight: spacing.card,
    paddingVertical: spacing.gap,
  },
  title: { flex: 1 },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.screen,
    paddingBottom: sizes.tabBarClearance,
  },
});

/** The `contentContainerStyle` of a scroll view or list under the tab bar. */
export const tabContentStyle = styles.content;
