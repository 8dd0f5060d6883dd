import type { AudioExportRequest } from '@/src/types/audioServices';
import { createTestAudioServices } from '@/testing/audio';
import { buildMelody } from '@/testing/audio/scoreEdits';

import { createAudioExporter } from '../export/audioExporter';

function startExport(changes: Partial<AudioExportRequest> = {}) {
  const { audioSession } = createTestAudioServices();
  const exporter = createAudioExporter(async () => '', audioSession);
  const completion = exporter.renderAudio({
    score: buildMelody('C5'),
    format: 'wav',
    writeChunk: () => {},
    ...changes,
  });
  return { exporter, completion, audioSession, bridge: exporter.getJobs()[0].bridge };
}

beforeEach(() => jest.useFakeTimers());

it('writes each chunk at its offset', async () => {
  const writeChunk = jest.fn();
  const { bridge } = startExport({ writeChunk });
  await bridge.writeChunk('AQID', 44);

  expect([[...writeChunk.mock.calls[0][0]], writeChunk.mock.calls[0][1]]).toEqual([[1, 2, 3], 44]);
});

it('removes its job and lets the screen sleep when it ends', async () => {
  const { exporter, bridge, completion, audioSession } = startExport();
  await bridge.reportEnd(null);
  await completion;

  expect(exporter.getJobs()).toEqual([]);
  expect(audioSession.keepScreenAwake.mock.results[0].value).toHaveBeenCalled();
});

it('rejects with the error that the WebView reports', async () => {
  const { bridge, completion } = startExport();
  void bridge.reportEnd('encoder failed');

  await expect(completion).rejects.toThrow('encoder failed');
});

it('rejects with the error of a failed write', async () => {
  const error = new Error('disk full');
  const { bridge, completion } = startExport({ writeChunk: () => Promise.reject(error) });

  await Promise.all([
    expect(bridge.writeChunk('', 0)).rejects.toBe(error),
    expect(completion).rejects.toBe(error),
  ]);
});

it('writes nothing after cancellation', async () => {
  const controller = new AbortController();
  const writeChunk = jest.fn();
  const { bridge, completion } = startExport({ writeChunk, signal: controller.signal });
  controller.abort();
  await Promise.allSettled([completion, bridge.writeChunk('AQID', 0)]);

  await expect(completion).rejects.toThrow('cancelled');
  expect(writeChunk).not.toHaveBeenCalled();
});

it('lets a running write finish before it rejects', async () => {
  const controller = new AbortController();
  const steps: string[] = [];
  const writeChunk = () =>
    new Promise((resolve) => setTimeout(resolve, 100)).then(() => void steps.push('written'));
  const { bridge, completion } = startExport({ writeChunk, signal: controller.signal });
  completion.catch(() => steps.push('rejected'));
  void bridge.writeChunk('AQID', 0);
  controller.abort();
  await jest.advanceTimersByTimeAsync(100);

  expect(steps).toEqual(['written', 'rejected']);
});

it('times out after a minute without a call', async () => {
  const { completion } = startExport();
  jest.advanceTimersByTime(60_000);

  await expect(completion).rejects.toThrow('timed out');
});

it('does not time out while it makes progress', async () => {
  const { bridge, completion } = startExport();
  jest.advanceTimersByTime(50_000);
  await bridge.reportProgress(0.5);
  jest.advanceTimersByTime(50_000);
  await bridge.reportEnd(null);

  await expect(completion).resolves.toBeUndefined();
});
