import { Stack } from 'expo-router';

import { stackScreenOptions } from '@/src/theme/screenOptions';

export const unstable_settings = { anchor: 'learn/index' };

export default function LearnLayout() {
  return (
    <Stack screenOptions={stackScreenOptions}>
      <Stack.Screen name="learn/index" options={{ title: 'Learn', headerShown: false }} />
    </Stack>
  );
}
