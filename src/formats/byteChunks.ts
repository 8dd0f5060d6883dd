import { TextDecoder } from '@exodus/bytes/encoding.js';
import { ZipPassThrough } from 'fflate';
import type { Task } from '@/src/score/task';
import { checkContentSize } from './limits';
import { createDamageError } from './unreadableFileError';

/** Deflate expands at most 1,032 times, so one step inflates at most about a megabyte. */
const COMPRESSED_CHUNK_BYTES = 1024;
const PLAIN_CHUNK_BYTES = 64 * 1024;

/** An fflate stream. */
interface Decompressor {
  push(chunk: Uint8Array, isFinal: boolean): void;
}

export function splitIntoChunks(bytes: Uint8Array, chunkSize = PLAIN_CHUNK_BYTES): Uint8Array[] {
  return Array.from({ length: Math.ceil(bytes.length / chunkSize) }, (_, index) =>
    bytes.subarray(index * chunkSize, (index + 1) * chunkSize),
  );
}

export function concatenateChunks(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/**
 * Streams `bytes` through the decompressor that `createDecompressor` returns, and collects what it
 * passes to `addChunk`. Stops as soon as that exceeds the size limit.
 */
export function* inflateChunks(
  bytes: Uint8Array,
  createDecompressor: (addChunk: (chunk: Uint8Array) => void) => Decompressor,
): Task<Uint8Array[]> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  const decompressor = createDecompressor((chunk) => {
    chunks.push(...splitIntoChunks(chunk));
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

/** Returns the CRC-32 of `chunks` as a signed integer. fflate does not verify the one that a file stores. */
export function* computeChecksum(chunks: readonly Uint8Array[]): Task<number> {
  // This is the only stream through which fflate exposes its CRC-32.
  const stream = new ZipPassThrough('content');
  stream.ondata = () => {};
  for (const [index, chunk] of chunks.entries()) {
    stream.push(chunk, index === chunks.length - 1);
    yield (index + 1) / chunks.length;
  }
  return stream.crc;
}

export function* decodeChunks(chunks: readonly Uint8Array[], encoding: string): Task<string[]> {
  const decoder = new TextDecoder(encoding);
  const texts: string[] = [];
  for (const chunk of chunks) {
    texts.push(decoder.decode(chunk, { stream: true }));
    yield texts.length / chunks.length;
  }
  return texts;
}
