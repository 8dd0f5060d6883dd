import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/src/hooks/useAppContext';

import AudioExportView from './AudioExportView';

/** Mounts a hidden WebView for each running audio export, so that an export outlives any screen. */
export function AudioExportHost() {
  const { audioExporter } = useServices();
  const jobs = useSyncExternalStore(audioExporter.subscribeToJobs, audioExporter.getJobs);
  return jobs.map(({ id, bridge }) => {
    const reportTermination = () => void bridge.reportEnd('the WebView process terminated');
    return (
      <View key={id} aria-hidden style={styles.hidden}>
        <AudioExportView
          {...bridge}
          dom={{ onContentProcessDidTerminate: reportTermination, onRenderProcessGone: reportTermination }}
        />
      </View>
    );
  });
}

const styles = StyleSheet.create({
  // The system throttles a WebView that has no size.
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0.01, pointerEvents: 'none' },
});
