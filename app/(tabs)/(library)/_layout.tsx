import { Stack } from 'expo-router';

import { stackScreenOptions } from '@/src/theme/screenOptions';

export const unstable_settings = { anchor: 'index' };

export default function LibraryLayout() {
  return (
    <Stack screenOptions={stackScreenOptions}>
      <Stack.Screen name="index" options={{ title: 'Library', headerShown: false }} />
    </Stack>
  );
}
