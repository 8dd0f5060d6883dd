// This module needs WebAssembly and OfflineAudioContext, so only a WebView or a browser loads it.
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { registerAacEncoder } from '@mediabunny/aac-encoder';
import { registerMp3Encoder } from '@mediabunny/mp3-encoder';
import {
  type AudioEncodingConfig,
  AudioSample,
  AudioSampleSource,
  Mp3OutputFormat,
  Mp4OutputFormat,
  Output,
  type OutputFormat,
  StreamTarget,
  type StreamTargetChunk,
  WavOutputFormat,
} from 'mediabunny';

import { SAMPLE_RATE_HZ } from '@/src/playback/sampleSets';
import type { AudioExportBridge, AudioFileFormat } from '@/src/types/audioServices';

import { createSampleBank } from '../sampleBank';
import { CHANNEL_COUNT, type MixRenderer, renderMix } from './renderMix';

const CHUNK_BYTE_COUNT = 512 * 1024;

const ENCODINGS: Record<AudioFileFormat, { config: AudioEncodingConfig; createFormat(): OutputFormat }> = {
  wav: { config: { codec: 'pcm-s16' }, createFormat: () => new WavOutputFormat() },
  mp3: { config: { codec: 'mp3', bitrate: 192_000 }, createFormat: () => new Mp3OutputFormat() },
  // Moving the index to the front would hold the whole file in memory.
  m4a: {
    config: { codec: 'aac', bitrate: 160_000 },
    createFormat: () => new Mp4OutputFormat({ fastStart: false }),
  },
};

function createRenderer(bridge: AudioExportBridge): MixRenderer {
  const createContext = (frameCount: number) =>
    new OfflineAudioContext(CHANNEL_COUNT, frameCount, SAMPLE_RATE_HZ);
  const bank = createSampleBank(async (id) => {
    const bytes = fromBase64(await bridge.readSampleSet(id));
    return createContext(1).decodeAudioData(bytes.slice().buffer);
  });
  return { bank, createContext };
}

async function encodeFile(bridge: AudioExportBridge): Promise<void> {
  const { score, format } = await bridge.readRequest();
  registerMp3Encoder();
  registerAacEncoder();
  const stream = new WritableStream<StreamTargetChunk>({
    write: ({ data, position }) => bridge.writeChunk(toBase64(data), position),
  });
  const output = new Output({
    format: ENCODINGS[format].createFormat(),
    target: new StreamTarget(stream, { chunked: true, chunkSize: CHUNK_BYTE_COUNT }),
  });
  const source = new AudioSampleSource(ENCODINGS[format].config);
  output.addAudioTrack(source);
  output.setMetadataTags({ title: score.title, ...(score.composer && { artist: score.composer }) });
  await output.start();
  try {
    for await (const { planarFrames, startSeconds, progress } of renderMix(score, createRenderer(bridge))) {
      const sample = new AudioSample({
        data: planarFrames,
        format: 'f32-planar',
        numberOfChannels: CHANNEL_COUNT,
        sampleRate: SAMPLE_RATE_HZ,
        timestamp: startSeconds,
      });
      await source.add(sample).finally(() => sample.close());
      await bridge.reportProgress(progress);
    }
  } catch (error) {
    await Promise.allSettled([output.cancel()]);
    throw error;
  }
  await output.finalize();
}

/** Renders and encodes the score of `bridge`, and reports how that ended. */
export async function runAudioExport(bridge: AudioExportBridge): Promise<void> {
  try {
    await encodeFile(bridge);
    await bridge.reportEnd(null);
  } catch (error) {
    await bridge.reportEnd(String(error));
  }
}
