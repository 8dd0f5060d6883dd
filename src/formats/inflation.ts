import type { Task } from '@/src/score/task';
import { checkContentSize } from './limits';
import { createDamageError } from './unreadableFileError';

/** Deflate expands at most 1,032 times, so one step never yields more than about a megabyte. */
const COMPRESSED_CHUNK_BYTES = 1024;

/** An fflate stream. */
interface Decompressor {
  push(chunk: Uint8Array, isFinal: boolean): void;
}

/**
 * Streams `bytes` through the decompressor that `createDecompressor` returns, and returns the chunks
 * that it passes to `addChunk`. Stops as soon as they exceed the size limit.
 */
export function* inflateChunks(
  bytes: Uint8Array,
  createDecompressor: (addChunk: (chunk: Uint8Array) => void) => Decompressor,
): Task<Uint8Array[]> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  const decompressor = createDecompressor((chunk) => {
    if (chunk.length > 0) chunks.push(chunk);
    byteCount += chunk.length;
  });
  for (let start = 0; start < bytes.length; start += COMPRESSED_CHUNK_BYTES) {
    const end = Math.min(start + COMPRESSED_CHUNK_BYTES, bytes.length);
    try {
      decompressor.push(bytes.subarray(start, end), end === bytes.length);
    } catch (cause) {
      throw createDamageError(cause);
    }
    checkContentSize(byteCount);
    yield end / bytes.length;
  }
  return chunks;
}
