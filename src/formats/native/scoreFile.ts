// A score file is gzip-compressed JSON Lines: a header, then one line for each measure.
import { Gunzip, Gzip, strToU8 } from 'fflate';
import { z } from 'zod';

import { checkInvariants } from '@/src/score/invariants';
import { runSubtask, type Task } from '@/src/score/task';
import type { Measure, Part, Score } from '@/src/score/types';
import {
  computeChecksum,
  concatenateChunks,
  decodeChunks,
  inflateChunks,
  splitIntoChunks,
} from '../byteChunks';
import { checkMeasureCount, checkPartCount } from '../limits';
import { createDamageError, FOREIGN_FILE_MESSAGE, UnreadableFileError } from '../unreadableFileError';
import { scoreHeaderSchema, storedMeasureSchema, type StoredMeasure } from './scoreSchema';

export const SCORE_FILE_EXTENSION = 'stavelet';
/** Raise this with any change to the schema, and upgrade older lines in `decodeTrustedScoreFile`. */
export const SCORE_FILE_VERSION = 1;

const FORMAT_NAME = 'stavelet';
const GZIP_TRAILER_BYTES = 8;
/** Higher levels save little on this repetitive text and take several times as long. */
const COMPRESSION_LEVEL = 2;
/** Without a flush, fflate collects more text than a phone can compress between two frames. */
const BYTES_PER_STEP = 12 * 1024;

/** The part of the header that every version keeps. */
const versionSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int().positive() });

export function isScoreFile(bytes: Uint8Array): boolean {
  return bytes[0] === 0x1f && bytes[1] === 0x8b;
}

function sortKeys(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  const sorted: Record<string, unknown> = {};
  for (const key of Object.keys(value).sort()) sorted[key] = (value as Record<string, unknown>)[key];
  return sorted;
}

function encodeLine(value: object): Uint8Array {
  return strToU8(`${JSON.stringify(value, sortKeys)}\n`);
}

/** Returns the bytes of a `.stavelet` file. Equal scores give equal bytes. */
export function* encodeScoreFile(score: Score): Task<Uint8Array> {
  const { measures, ...header } = score;
  const chunks: Uint8Array[] = [];
  const gzip = new Gzip({ level: COMPRESSION_LEVEL, mtime: 0 }, (chunk) => chunks.push(chunk));
  gzip.push(encodeLine({ format: FORMAT_NAME, version: SCORE_FILE_VERSION, ...header }));
  let pendingByteCount = 0;
  for (const [index, measure] of measures.entries()) {
    const stored: StoredMeasure = { ...measure, parts: score.parts.map((part) => measure.parts[part.id]) };
    for (const chunk of splitIntoChunks(encodeLine(stored), BYTES_PER_STEP)) {
      gzip.push(chunk);
      pendingByteCount += chunk.length;
      if (pendingByteCount >= BYTES_PER_STEP) {
        gzip.flush();
        pendingByteCount = 0;
      }
      yield index / measures.length;
    }
  }
  gzip.push(new Uint8Array(), true);
  return concatenateChunks(chunks);
}

function readStoredChecksum(bytes: Uint8Array): number {
  return new DataView(bytes.buffer, bytes.byteOffset).getInt32(bytes.length - GZIP_TRAILER_BYTES, true);
}

/** Returns the lines of the text that `texts` are consecutive pieces of. */
function* splitLines(texts: readonly string[]): Task<string[]> {
  const lines = [''];
  for (const [index, text] of texts.entries()) {
    const [continuation, ...newLines] = text.split('\n');
    lines[lines.length - 1] += continuation;
    lines.push(...newLines);
    yield index / texts.length;
  }
  return lines.filter((line) => line !== '');
}

function* readLines(bytes: Uint8Array): Task<string[]> {
  const inflation = inflateChunks(bytes, (addChunk) => new Gunzip(addChunk));
  const chunks = yield* runSubtask(inflation, 0, 0.4);
  const checksum = yield* runSubtask(computeChecksum(chunks), 0.4, 0.8);
  if (chunks.length === 0 || checksum !== readStoredChecksum(bytes)) {
    throw createDamageError('the CRC-32 of the content differs from the gzip trailer');
  }
  const texts = yield* runSubtask(decodeChunks(chunks, 'utf-8'), 0.8, 0.9);
  return yield* runSubtask(splitLines(texts), 0.9, 1);
}

function parseLine<Value>(line: string, schema: z.ZodType<Value>): Value {
  try {
    return schema.parse(JSON.parse(line));
  } catch (cause) {
    throw createDamageError(cause);
  }
}

function checkVersion(headerLine: string): void {
  if (!headerLine.includes(`"${FORMAT_NAME}"`)) throw new UnreadableFileError(FOREIGN_FILE_MESSAGE);
  if (parseLine(headerLine, versionSchema).version > SCORE_FILE_VERSION) {
    throw new UnreadableFileError('It was saved by a newer version of Stavelet. Update the app to open it.');
  }
}

function parseMeasure(line: string, parts: readonly Part[]): Measure {
  const stored = parseLine(line, storedMeasureSchema);
  if (stored.parts.length !== parts.length) {
    throw createDamageError(
      `measure ${stored.id} has ${stored.parts.length} parts, expected ${parts.length}`,
    );
  }
  return { ...stored, parts: Object.fromEntries(parts.map((part, index) => [part.id, stored.parts[index]])) };
}

/**
 * Checks the checksum, version and schema, but not the invariants: a version that the app itself stored
 * must open whenever the score that it was taken from did.
 */
export function* decodeTrustedScoreFile(bytes: Uint8Array): Task<Score> {
  const [headerLine = '', ...measureLines] = yield* runSubtask(readLines(bytes), 0, 0.3);
  checkVersion(headerLine);
  const header = parseLine(headerLine, scoreHeaderSchema);
  checkPartCount(header.parts.length);
  checkMeasureCount(measureLines.length);
  const measures: Measure[] = [];
  for (const line of measureLines) {
    measures.push(parseMeasure(line, header.parts));
    yield 0.3 + (0.7 * measures.length) / measureLines.length;
  }
  return { ...header, measures };
}

/** Returns the validated score in the bytes of a `.stavelet` file, or throws an `UnreadableFileError`. */
export function* decodeScoreFile(bytes: Uint8Array): Task<Score> {
  const score = yield* runSubtask(decodeTrustedScoreFile(bytes), 0, 0.9);
  const violations = yield* runSubtask(checkInvariants(score), 0.9, 1);
  if (violations.length > 0) throw createDamageError(violations[0]);
  return score;
}
