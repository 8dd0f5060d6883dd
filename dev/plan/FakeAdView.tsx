import { Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useStore } from 'zustand';

import { StatusView } from '@/src/components/controls/StatusView';
import { colors } from '@/src/theme';

import { visibleAdRequest } from './fakeAds';

export function FakeAdView() {
  const request = useStore(visibleAdRequest);
  if (!request) return null;
  const placeholder = (
    <View testID="fake-ad" style={styles.placeholder}>
      <StatusView
        icon="ad"
        title="Test ad"
        message={`A ${request.isPersonalized ? 'personalized' : 'non-personalized'} ad would play here. It closes by itself.`}
      />
    </View>
  );
  // iOS cannot present a Modal from the root while a native sheet is open.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{placeholder}</FullWindowOverlay>;
  return <Modal transparent>{placeholder}</Modal>;
}

const styles = StyleSheet.create({
  placeholder: { position: 'absolute', inset: 0, backgroundColor: colors.card },
});
