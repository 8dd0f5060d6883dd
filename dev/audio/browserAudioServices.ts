import { toBase64 } from '@exodus/bytes/base64.js';

import { createAudioExporter } from '@/src/audio/export/audioExporter';
import { createSamplePlayer } from '@/src/audio/samplePlayer';
import { SAMPLE_RATE_HZ, type SampleSetId } from '@/src/playback/sampleSets';
import { deviceAudioFilePlayer } from '@/src/services/audio/audioFilePlayer';
import { getSampleSetUri } from '@/src/services/audio/sampleAssets';
import type { AudioServices, AudioSession } from '@/src/types/audioServices';

import { getObjectUrl } from '../files/browserFiles';

/** A browser has no phone calls, and grants no wake lock to a test. */
const browserAudioSession: AudioSession = {
  subscribeToInterruptions: () => () => {},
  keepScreenAwake: () => () => {},
};

async function fetchSampleSet(id: SampleSetId): Promise<ArrayBuffer> {
  return (await fetch(await getSampleSetUri(id))).arrayBuffer();
}

export function createBrowserAudioServices(): AudioServices {
  return {
    samplePlayer: createSamplePlayer(
      () => new AudioContext({ sampleRate: SAMPLE_RATE_HZ }),
      async (id) => new OfflineAudioContext(1, 1, SAMPLE_RATE_HZ).decodeAudioData(await fetchSampleSet(id)),
    ),
    audioFilePlayer: {
      ...deviceAudioFilePlayer,
      playFile: (uri, onEnd) => deviceAudioFilePlayer.playFile(getObjectUrl(uri), onEnd),
    },
    audioSession: browserAudioSession,
    audioExporter: createAudioExporter(
      async (id) => toBase64(new Uint8Array(await fetchSampleSet(id))),
      browserAudioSession,
    ),
  };
}
