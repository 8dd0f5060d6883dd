import type { AudioServices } from '@/src/types/audioServices';

export function createDeviceAudioServices(): AudioServices {
  return {};
}
