import type { AudioServices } from '@/src/types/audioServices';

export function createTestAudioServices() {
  return {} satisfies AudioServices;
}
