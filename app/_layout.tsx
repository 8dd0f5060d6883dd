import { Stack } from 'expo-router';
import { ThemeProvider } from 'expo-router/react-navigation';
import { StatusBar } from 'expo-status-bar';

import { navigationTheme } from '@/src/theme/libraryThemes';
import { sheetScreenOptions, stackScreenOptions } from '@/src/theme/screenOptions';

export { ErrorScreen as ErrorBoundary } from '@/src/components/ErrorScreen';

/** A deep link opens above the Library, so there is always a screen to go back to. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style="light" />
      <Stack screenOptions={{ ...stackScreenOptions, headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="new-score" options={sheetScreenOptions} />
        <Stack.Screen name="import" options={sheetScreenOptions} />
        <Stack.Screen name="plan" options={sheetScreenOptions} />
        {/* A swipe from the edge plays the lowest key or scrolls the fretboard; it must not close the score. */}
        <Stack.Screen name="score/[scoreId]/index" options={{ gestureEnabled: false }} />
        <Stack.Screen name="score/[scoreId]/instruments" options={sheetScreenOptions} />
        <Stack.Screen name="score/[scoreId]/export" options={sheetScreenOptions} />
        <Stack.Screen name="score/[scoreId]/history" options={sheetScreenOptions} />
        <Stack.Screen
          name="score/[scoreId]/versions/[versionId]"
          options={{ presentation: 'fullScreenModal' }}
        />
      </Stack>
    </ThemeProvider>
  );
}
