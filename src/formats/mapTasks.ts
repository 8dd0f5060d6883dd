import { runSubtask, type Task } from '@/src/score/task';

/** Runs the task that `createTask` returns for each of `inputs`, in equal shares of the progress. */
export function* mapTasks<Input, Result>(
  inputs: readonly Input[],
  createTask: (input: Input, index: number) => Task<Result>,
): Task<Result[]> {
  const results: Result[] = [];
  for (const [index, input] of inputs.entries()) {
    results.push(
      yield* runSubtask(createTask(input, index), index / inputs.length, (index + 1) / inputs.length),
    );
  }
  return results;
}
