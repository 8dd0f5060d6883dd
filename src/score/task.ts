/**
 * Long work that can pause. Each `yield` reports the completed fraction, 0..1, and should follow at
 * most a few milliseconds of work, so that a caller on the UI thread can draw frames and cancel.
 */
export type Task<Result> = Generator<number, Result, void>;

/** Runs `task` to its end without pausing. */
export function completeTask<Result>(task: Task<Result>): Result {
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
  }
}

/** Runs `task` as the part of a larger task that spans the progress `start` to `end`. */
export function* runSubtask<Result>(task: Task<Result>, start: number, end: number): Task<Result> {
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
    yield start + step.value * (end - start);
  }
}
