import { CancellationError, runTask } from '../runTask';
import { completeTask, runSubtask, type Task } from '../task';

function* countToFour(): Task<string> {
  for (let count = 1; count <= 4; count++) yield count / 4;
  return 'done';
}

beforeEach(() => {
  let time = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (time += 100));
});

afterEach(() => jest.restoreAllMocks());

it('returns the result of the task', async () => {
  expect(await runTask(countToFour())).toBe('done');
});

it('completes a task without pausing', () => {
  expect(completeTask(countToFour())).toBe('done');
});

it('reports the progress of a subtask within its span', async () => {
  const onProgress = jest.fn();

  await runTask(runSubtask(countToFour(), 0.5, 1), { onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([0.625, 0.75, 0.875, 1]);
});

it('stops at the next pause after cancellation', async () => {
  const controller = new AbortController();

  const result = runTask(countToFour(), { signal: controller.signal, onProgress: () => controller.abort() });

  await expect(result).rejects.toBeInstanceOf(CancellationError);
});
