import type { AudioServices } from '@/src/types/audioServices';

export function createDevAudioServices(): AudioServices {
  return {};
}
