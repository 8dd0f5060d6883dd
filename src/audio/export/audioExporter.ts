import { fromBase64 } from '@exodus/bytes/base64.js';
import { createStore } from 'zustand';

import { createId } from '@/src/score/id';
import type {
  AudioExportBridge,
  AudioExporter,
  AudioExportJob,
  AudioExportRequest,
  AudioSession,
} from '@/src/types/audioServices';

const WATCHDOG_INTERVAL_MS = 5000;
/** Ticks are counted instead of elapsed time, so that time spent in the background is not a timeout. */
const MAX_IDLE_TICK_COUNT = 12;

/** Returns the app's end of the bridge. Once `completion` settles, every call fails, which stops the renderer. */
export function openExportBridge(
  { score, format, writeChunk, onProgress, signal }: AudioExportRequest,
  readSampleSet: AudioExportBridge['readSampleSet'],
): { bridge: AudioExportBridge; completion: Promise<void> } {
  let isOpen = true;
  let idleTickCount = 0;
  let lastWrite: Promise<void> = Promise.resolve();
  let resolveEnd: (error: unknown) => void;
  const end = new Promise<unknown>((resolve) => (resolveEnd = resolve));

  function close(error: unknown): void {
    isOpen = false;
    resolveEnd(error);
  }

  function guard<Arguments extends unknown[], Result>(
    call: (...args: Arguments) => Result | Promise<Result>,
  ) {
    return async (...args: Arguments): Promise<Result> => {
      if (!isOpen) throw new Error('audio export has ended');
      idleTickCount = 0;
      try {
        return await call(...args);
      } catch (error) {
        // The caller gets the original error, such as a full disk, which JSON would reduce to its message.
        close(error);
        throw error;
      }
    };
  }

  async function waitForEnd(): Promise<void> {
    const cancel = () => close(new Error('audio export was cancelled'));
    const watchdog = setInterval(() => {
      if (++idleTickCount >= MAX_IDLE_TICK_COUNT) close(new Error('audio export timed out'));
    }, WATCHDOG_INTERVAL_MS);
    signal?.addEventListener('abort', cancel);
    if (signal?.aborted) cancel();
    const error = await end;
    clearInterval(watchdog);
    signal?.removeEventListener('abort', cancel);
    await Promise.allSettled([lastWrite]);
    if (error !== null) throw error;
  }

  const bridge: AudioExportBridge = {
    readRequest: guard(() => ({ score, format })),
    readSampleSet: guard(readSampleSet),
    writeChunk: guard((base64: string, byteOffset: number) => {
      lastWrite = Promise.resolve(writeChunk(fromBase64(base64), byteOffset));
      return lastWrite;
    }),
    reportProgress: guard((fraction: number) => onProgress?.(fraction)),
    reportEnd: async (errorMessage) => close(errorMessage === null ? null : new Error(errorMessage)),
  };
  return { bridge, completion: waitForEnd() };
}

export function createAudioExporter(
  readSampleSet: AudioExportBridge['readSampleSet'],
  audioSession: AudioSession,
): AudioExporter {
  const jobs = createStore<readonly AudioExportJob[]>(() => []);
  return {
    async renderAudio(request) {
      const { bridge, completion } = openExportBridge(request, readSampleSet);
      const job = { id: createId(), bridge };
      const allowScreenSleep = audioSession.keepScreenAwake();
      jobs.setState([...jobs.getState(), job], true);
      try {
        await completion;
      } finally {
        const otherJobs = jobs.getState().filter((other) => other !== job);
        jobs.setState(otherJobs, true);
        allowScreenSleep();
      }
    },
    getJobs: jobs.getState,
    subscribeToJobs: jobs.subscribe,
  };
}
