import { useRef, useState } from 'react';

import { describeStorageFailure } from '@/src/storage/errors';

export interface StorageAction {
  readonly isRunning: boolean;
  readonly failureMessage: string | null;
  /** Ignored while another action runs, so that a double tap acts once. */
  runAction(action: () => Promise<unknown>): void;
  dismissFailure(): void;
}

/** Tracks a Library or History action from the tap to its outcome. */
export function useStorageAction(): StorageAction {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const updateIsRunning = (value: boolean) => {
    isRunningRef.current = value;
    setIsRunning(value);
  };
  return {
    isRunning,
    failureMessage,
    runAction(action) {
      if (isRunningRef.current) return;
      updateIsRunning(true);
      setFailureMessage(null);
      action()
        .catch((error: unknown) => setFailureMessage(describeStorageFailure(error)))
        .finally(() => updateIsRunning(false));
    },
    dismissFailure: () => setFailureMessage(null),
  };
}
