import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';

import { AppContext, type AppContextValue } from '@/src/hooks/useAppContext';
import { colors } from '@/src/theme';
import { paperTheme } from '@/src/theme/libraryThemes';

export interface AppProvidersProps {
  context: AppContextValue;
  children: ReactNode;
}

export function AppProviders({ context, children }: AppProvidersProps) {
  return (
    <AppContext value={context}>
      <GestureHandlerRootView style={styles.root}>
        <KeyboardProvider>
          <PaperProvider theme={paperTheme}>{children}</PaperProvider>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </AppContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.screen },
});
