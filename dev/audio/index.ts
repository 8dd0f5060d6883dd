import { Platform } from 'react-native';

import { createDeviceAudioServices } from '@/src/services/audio';
import type { AudioServices } from '@/src/types/audioServices';

import { createBrowserAudioServices } from './browserAudioServices';
import { createLoggingSamplePlayer } from './loggingSamplePlayer';

export function createDevAudioServices(): AudioServices {
  const services = Platform.OS === 'web' ? createBrowserAudioServices() : createDeviceAudioServices();
  return { ...services, samplePlayer: createLoggingSamplePlayer(services.samplePlayer) };
}
