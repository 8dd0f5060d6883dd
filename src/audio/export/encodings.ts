import { registerAacEncoder } from '@mediabunny/aac-encoder';
import { registerMp3Encoder } from '@mediabunny/mp3-encoder';
import {
  type AudioEncodingConfig,
  AudioSample,
  AudioSampleSource,
  type AudioSource,
  EncodedAudioPacketSource,
  EncodedPacket,
  Mp3OutputFormat,
  Mp4OutputFormat,
  type OutputFormat,
  WavOutputFormat,
} from 'mediabunny';

import { SAMPLE_RATE_HZ } from '@/src/playback/sampleSets';
import type { AudioFileFormat } from '@/src/types/audioServices';

import { CHANNEL_COUNT, type MixBlock } from './renderMix';

export interface Encoding {
  readonly container: OutputFormat;
  readonly source: AudioSource;
  addBlock(block: MixBlock): Promise<void>;
}

const LAYOUT = { numberOfChannels: CHANNEL_COUNT, sampleRate: SAMPLE_RATE_HZ };
const PCM_CODEC = 'pcm-s16';
const MAX_PCM_VALUE = 32_767;
const MP3_BITS_PER_SECOND = 192_000;
const AAC_BITS_PER_SECOND = 160_000;

/** `Math.round` branches on the fraction, which is unpredictable in audio and makes it several times slower. */
function convertToPcm(amplitude: number): number {
  return Math.floor(amplitude * MAX_PCM_VALUE + 0.5);
}

/** Mediabunny's general PCM encoder takes as long as all the rest of a WAV export. */
function createPcmEncoding(): Encoding {
  const source = new EncodedAudioPacketSource(PCM_CODEC);
  return {
    container: new WavOutputFormat(),
    source,
    addBlock({ planarFrames, startSeconds }) {
      const frameCount = planarFrames.length / CHANNEL_COUNT;
      const pcm = new Int16Array(planarFrames.length);
      for (let frame = 0; frame < frameCount; frame++) {
        pcm[2 * frame] = convertToPcm(planarFrames[frame]);
        pcm[2 * frame + 1] = convertToPcm(planarFrames[frameCount + frame]);
      }
      const packet = new EncodedPacket(
        new Uint8Array(pcm.buffer),
        'key',
        startSeconds,
        frameCount / SAMPLE_RATE_HZ,
      );
      return source.add(packet, { decoderConfig: { codec: PCM_CODEC, ...LAYOUT } });
    },
  };
}

function createCompressedEncoding(container: OutputFormat, config: AudioEncodingConfig): Encoding {
  const source = new AudioSampleSource(config);
  return {
    container,
    source,
    addBlock({ planarFrames, startSeconds }) {
      const sample = new AudioSample({
        data: planarFrames,
        format: 'f32-planar',
        timestamp: startSeconds,
        ...LAYOUT,
      });
      return source.add(sample).finally(() => sample.close());
    },
  };
}

export function createEncoding(format: AudioFileFormat): Encoding {
  switch (format) {
    case 'wav':
      return createPcmEncoding();
    case 'mp3':
      registerMp3Encoder();
      return createCompressedEncoding(new Mp3OutputFormat(), { codec: 'mp3', bitrate: MP3_BITS_PER_SECOND });
    case 'm4a':
      registerAacEncoder();
      // Moving the index to the front would hold the whole file in memory.
      return createCompressedEncoding(new Mp4OutputFormat({ fastStart: false }), {
        codec: 'aac',
        bitrate: AAC_BITS_PER_SECOND,
      });
  }
}
