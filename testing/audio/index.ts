import { createLoggingSamplePlayer } from '@/dev/audio/loggingSamplePlayer';
import type {
  AudioExportJob,
  AudioExportRequest,
  AudioFilePlayer,
  AudioServices,
  SamplePlayer,
} from '@/src/types/audioServices';

const NO_JOBS: readonly AudioExportJob[] = [];

/** Makes no sound. Its clock is `Date.now`, which Jest's fake timers control. */
function createSilentSamplePlayer() {
  return {
    loadOnly: jest.fn<Promise<void>, Parameters<SamplePlayer['loadOnly']>>(async () => {}),
    isLoaded: () => true,
    isRunning: jest.fn(() => true),
    resume: jest.fn(async () => {}),
    suspend: jest.fn(),
    getCurrentSeconds: () => (Date.now() % 1e9) / 1000,
    playNote: (note) => ({
      endSeconds: note.startSeconds + note.durationSeconds,
      canBeProlonged: true,
      releaseAt: () => {},
    }),
    updateChannel: jest.fn(),
    silence: jest.fn(),
  } satisfies SamplePlayer;
}

export function createTestAudioServices() {
  const silentPlayer = createSilentSamplePlayer();
  const { playNote, getNoteOns, clearNoteOns } = createLoggingSamplePlayer(silentPlayer);
  const samplePlayer = { ...silentPlayer, playNote, getNoteOns, clearNoteOns };
  return {
    samplePlayer,
    audioFilePlayer: {
      playFile: jest.fn<() => void, Parameters<AudioFilePlayer['playFile']>>(() => jest.fn()),
      playInstrumentPreview: jest.fn<() => void, Parameters<AudioFilePlayer['playInstrumentPreview']>>(() =>
        jest.fn(),
      ),
    },
    audioSession: {
      subscribeToInterruptions: jest.fn((_listener: () => void): (() => void) => jest.fn()),
      keepScreenAwake: jest.fn((): (() => void) => jest.fn()),
    },
    audioExporter: {
      /** Writes the name of the format as the file's content. */
      renderAudio: jest.fn(async ({ format, writeChunk, onProgress }: AudioExportRequest) => {
        await writeChunk(new TextEncoder().encode(format), 0);
        onProgress?.(1);
      }),
      getJobs: () => NO_JOBS,
      subscribeToJobs: () => () => {},
    },
  } satisfies AudioServices;
}
