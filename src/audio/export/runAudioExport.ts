// This module needs WebAssembly and OfflineAudioContext, so only a WebView or a browser loads it.
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { Output, StreamTarget, type StreamTargetChunk } from 'mediabunny';

import { SAMPLE_RATE_HZ } from '@/src/playback/sampleSets';
import type { AudioExportBridge } from '@/src/types/audioServices';

import { createSampleBank } from '../sampleBank';
import { createEncoding } from './encodings';
import { CHANNEL_COUNT, type MixRenderer, renderMix } from './renderMix';

const CHUNK_BYTE_COUNT = 512 * 1024;
/** Rendering goes on while this many chunks wait to cross the bridge. */
const MAX_QUEUED_CHUNK_COUNT = 8;
const PROGRESS_STEP = 0.01;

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
  const { container, source, addBlock } = createEncoding(format);
  const stream = new WritableStream<StreamTargetChunk>(
    {
      write: ({ data, position }) => bridge.writeChunk(toBase64(data), position),
    },
    { highWaterMark: MAX_QUEUED_CHUNK_COUNT },
  );
  const output = new Output({
    format: container,
    target: new StreamTarget(stream, { chunked: true, chunkSize: CHUNK_BYTE_COUNT }),
  });
  output.addAudioTrack(source);
  output.setMetadataTags({ title: score.title, ...(score.composer && { artist: score.composer }) });
  await output.start();
  try {
    let reportedProgress = 0;
    for await (const block of renderMix(score, createRenderer(bridge))) {
      await addBlock(block);
      if (block.progress < 1 && block.progress < reportedProgress + PROGRESS_STEP) continue;
      reportedProgress = block.progress;
      await bridge.reportProgress(reportedProgress);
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
