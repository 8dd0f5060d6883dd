import type { Task } from './task';

/** Work between two pauses: short enough to keep touches and scheduled notes on time. */
const SLICE_MS = 24;

export class CancellationError extends Error {
  constructor() {
    super('the operation was cancelled through its AbortSignal');
    this.name = 'CancellationError';
  }
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new CancellationError();
}

export interface TaskOptions {
  readonly signal?: AbortSignal;
  readonly onProgress?: (progress: number) => void;
}

/** Runs `task` in slices, and lets timers, touches and rendering run between them. */
export async function runTask<Result>(
  task: Task<Result>,
  { signal, onProgress }: TaskOptions = {},
): Promise<Result> {
  for (;;) {
    throwIfCancelled(signal);
    const sliceEnd = performance.now() + SLICE_MS;
    let step = task.next();
    while (!step.done && performance.now() < sliceEnd) step = task.next();
    if (step.done) return step.value;
    onProgress?.(step.value);
    await new Promise((resolve) => setTimeout(resolve, 0));
  }
}
