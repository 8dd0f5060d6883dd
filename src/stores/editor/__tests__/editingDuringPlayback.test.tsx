import fc from 'fast-check';

import { deleteMeasures } from '@/src/editing/commands/measures';
import { selectAll } from '@/src/editing/commands/navigation';
import { removePart } from '@/src/editing/commands/parts';
import { createCursor } from '@/src/editing/selection';
import { buildScore } from '@/src/score/buildScore';
import { SAVE_DELAY_MS } from '@/src/storage/autosave';
import { arbitraryEdit, createRandomCommand } from '@/testing/editing/arbitraryEdit';
import { openTestEditor } from '@/testing/editing/openTestEditor';
import { getAddress } from '@/testing/editing/testEditor';
import { createTestStorage } from '@/testing/storage/createTestStorage';

const MEASURE_MS = 2000;
const EDIT_COUNT = 2000;
const FIRST_TWO_MEASURES = { firstMeasureIndex: 0, lastMeasureIndex: 1 };

let context: Awaited<ReturnType<typeof openTestEditor>>;

const getPlayback = () => context.stores.playback.getState();

/** Returns the MIDI keys that start during the next `durationMs`, each once and in ascending order. */
async function listKeysPlayedFor(durationMs: number): Promise<number[]> {
  const { samplePlayer } = context.services;
  samplePlayer.clearNoteOns();
  await jest.advanceTimersByTimeAsync(durationMs);
  return [...new Set(samplePlayer.getNoteOns().map(({ key }) => key))].sort((left, right) => left - right);
}

function deleteMeasure(measureIndex: number): void {
  context.editor.select(createCursor(getAddress(context.getEditState().score, measureIndex)));
  context.editor.runCommand(deleteMeasures);
}

beforeEach(async () => {
  context = await openTestEditor(
    buildScore([
      { instrument: 'flute', staves: ['C5/1|D5/1|E5/1|F5/1'] },
      { instrument: 'cello', staves: ['C3/1|D3/1|E3/1|F3/1'] },
    ]),
  );
  jest.useFakeTimers({ now: 0 });
  getPlayback().setPracticeSettings({ loopRange: FIRST_TWO_MEASURES });
  await getPlayback().play(context.getEditState().score);
  await jest.advanceTimersByTimeAsync(MEASURE_MS / 4);
});

afterEach(() => {
  getPlayback().stop();
  jest.useRealTimers();
});

it('stores the open score after 2,000 rapid edits with undo and redo', async () => {
  const { editor, getEditState, services } = context;
  const arbitraryStep = fc.record({
    edit: arbitraryEdit,
    undoCount: fc.constantFrom(0, 0, 0, 1, 3),
    redoCount: fc.constantFrom(0, 0, 1, 2),
    delayMs: fc.nat(40),
  });
  const statuses = new Set<string>();

  for (const { edit, undoCount, redoCount, delayMs } of fc.sample(arbitraryStep, {
    numRuns: EDIT_COUNT,
    seed: 1,
  })) {
    editor.runCommand(createRandomCommand(edit));
    for (let count = 0; count < undoCount; count++) editor.undo();
    for (let count = 0; count < redoCount; count++) editor.redo();
    await jest.advanceTimersByTimeAsync(delayMs);
    statuses.add(getPlayback().status);
    // Deleting the looped measures ends the loop, and playback then reaches the end of the score.
    if (!getPlayback().loopRange)
      getPlayback().setPracticeSettings({ loopRange: { firstMeasureIndex: 0, lastMeasureIndex: 0 } });
    if (getPlayback().status === 'stopped') await getPlayback().play(getEditState().score);
  }
  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);

  const { score } = getEditState();
  const restarted = await createTestStorage(services.database);
  expect(statuses).not.toContain('failed');
  expect(await restarted.library.readScore(score.id)).toEqual(score);
});

it('loops the remaining part when the part under the cursor is removed', async () => {
  context.editor.runCommand(removePart, context.getEditState().selection.address.partId);

  expect(await listKeysPlayedFor(4 * MEASURE_MS)).toEqual([48, 50]);
});

it('loops the remaining measure when the one under the playhead is deleted', async () => {
  deleteMeasure(0);

  expect(await listKeysPlayedFor(4 * MEASURE_MS)).toEqual([50, 74]);
});

it('plays on to the end when the whole loop is deleted', async () => {
  deleteMeasure(0);
  deleteMeasure(0);
  await jest.advanceTimersByTimeAsync(4 * MEASURE_MS);

  expect(getPlayback()).toMatchObject({ loopRange: null, status: 'stopped' });
});

it('sounds no further note when every measure is deleted', async () => {
  context.editor.runCommand(selectAll, null);
  context.editor.runCommand(deleteMeasures);

  expect(await listKeysPlayedFor(4 * MEASURE_MS)).toEqual([]);
});
