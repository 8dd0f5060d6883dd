import { File } from 'expo-file-system';
import { AppState } from 'react-native';
import { AudioContext, AudioManager, decodeAudioData } from 'react-native-audio-api';

import { createAudioExporter } from '@/src/audio/export/audioExporter';
import { createSamplePlayer } from '@/src/audio/samplePlayer';
import { SAMPLE_RATE_HZ } from '@/src/playback/sampleSets';
import type { AudioServices } from '@/src/types/audioServices';

import { deviceAudioFilePlayer } from './audioFilePlayer';
import { deviceAudioSession } from './audioSession';
import { getSampleSetUri } from './sampleAssets';

function createDeviceContext(): AudioContext {
  // The playback category sounds with the silent switch on, and needs no microphone permission.
  AudioManager.setAudioSessionOptions({ iosCategory: 'playback', iosMode: 'default' });
  const context = new AudioContext({ sampleRate: SAMPLE_RATE_HZ });
  // Timers do not run in the background, so the player's own delayed suspension would not happen.
  AppState.addEventListener('change', (state) => {
    if (state === 'background') void context.suspend();
  });
  return context;
}

export function createDeviceAudioServices(): AudioServices {
  return {
    samplePlayer: createSamplePlayer(createDeviceContext, async (id) =>
      decodeAudioData(await getSampleSetUri(id), SAMPLE_RATE_HZ),
    ),
    audioFilePlayer: deviceAudioFilePlayer,
    audioSession: deviceAudioSession,
    audioExporter: createAudioExporter(
      async (id) => new File(await getSampleSetUri(id)).base64(),
      deviceAudioSession,
    ),
  };
}
