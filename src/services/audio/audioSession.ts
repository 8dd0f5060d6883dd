import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Platform } from 'react-native';
import { AudioManager } from 'react-native-audio-api';

import { createId } from '@/src/score/id';
import type { AudioSession } from '@/src/types/audioServices';

const OUTPUT_POLL_INTERVAL_MS = 250;

/** react-native-audio-api reports route changes on iOS only. */
function pollForRemovedOutput(listener: () => void): { remove(): void } {
  let previousIds: string[] = [];
  let isRemoved = false;
  const timer = setInterval(async () => {
    const ids = (await AudioManager.getDevicesInfo()).availableOutputs.map((output) => output.id);
    if (!isRemoved && previousIds.some((id) => !ids.includes(id))) listener();
    previousIds = ids;
  }, OUTPUT_POLL_INTERVAL_MS);
  return {
    remove() {
      isRemoved = true;
      clearInterval(timer);
    },
  };
}

function observeRemovedOutput(listener: () => void): { remove(): void } {
  if (Platform.OS === 'android') return pollForRemovedOutput(listener);
  return AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
    if (reason === 'OldDeviceUnavailable') listener();
  });
}

export const deviceAudioSession: AudioSession = {
  subscribeToInterruptions(listener) {
    AudioManager.observeAudioInterruptions(true);
    const subscriptions = [
      AudioManager.addSystemEventListener('interruption', ({ type }) => {
        if (type === 'began') listener();
      }),
      AppState.addEventListener('change', (state) => {
        if (state === 'background') listener();
      }),
      observeRemovedOutput(listener),
    ];
    return () => {
      subscriptions.forEach((subscription) => subscription.remove());
      AudioManager.observeAudioInterruptions(false);
    };
  },

  keepScreenAwake() {
    const tag = createId();
    const activation = activateKeepAwakeAsync(tag);
    return () => void activation.then(() => deactivateKeepAwake(tag));
  },
};
