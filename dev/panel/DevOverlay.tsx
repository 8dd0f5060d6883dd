import { registerDevMenuItems } from 'expo-dev-client';
import { usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { IconButton } from '@/src/components/controls/IconButton';
import { spacing } from '@/src/theme';

import { useDevHandle } from '../devHandle';
import { FakeAdView } from '../plan/FakeAdView';
import { DevPanel } from './DevPanel';
import { useDrawerDragExemption } from './useDrawerDragExemption';

/** Opens the dev panel from a button beside the Settings title, and on a phone from the dev menu. */
export function DevOverlay() {
  useDevHandle();
  useDrawerDragExemption();
  const pathname = usePathname();
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  useEffect(() => {
    if (Platform.OS === 'web') return;
    void registerDevMenuItems([
      { name: 'Stavelet dev panel', callback: () => setIsPanelOpen(true), shouldCollapse: true },
    ]);
  }, []);

  return (
    <>
      {pathname === '/settings' && (
        <View style={styles.button}>
          <IconButton icon="tools" color="textMuted" label="Dev panel" onPress={() => setIsPanelOpen(true)} />
        </View>
      )}
      {isPanelOpen && <DevPanel onDismiss={() => setIsPanelOpen(false)} />}
      <FakeAdView />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: (initialWindowMetrics?.insets.top ?? 0) + spacing.gap,
    right: spacing.small,
  },
});
