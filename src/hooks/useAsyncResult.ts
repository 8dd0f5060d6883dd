import { useEffect, useState } from 'react';

export type AsyncResult<Value> =
  | { readonly status: 'loading' }
  | { readonly status: 'ready'; readonly value: Value }
  | { readonly status: 'failed'; readonly error: unknown };

/** Calls `load` whenever it or `reloadKey` changes. The previous result stays until the next arrives. */
export function useAsyncResult<Value>(load: () => Promise<Value>, reloadKey?: unknown): AsyncResult<Value> {
  const [result, setResult] = useState<AsyncResult<Value>>({ status: 'loading' });
  useEffect(() => {
    let isCurrent = true;
    load().then(
      (value) => isCurrent && setResult({ status: 'ready', value }),
      (error: unknown) => isCurrent && setResult({ status: 'failed', error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, reloadKey]);
  return result;
}
