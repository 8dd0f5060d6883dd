import { Stack } from 'expo-router';

import { stackScreenOptions } from '@/src/theme/screenOptions';

export const unstable_settings = { anchor: 'settings' };

export default function SettingsLayout() {
  return (
    <Stack screenOptions={stackScreenOptions}>
      <Stack.Screen name="settings" options={{ title: 'Settings', headerShown: false }} />
      <Stack.Screen name="licenses" options={{ title: 'Open-source licences' }} />
    </Stack>
  );
}
