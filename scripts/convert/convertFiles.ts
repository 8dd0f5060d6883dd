import { mkdir, readFile } from 'node:fs/promises';
import { basename, parse, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import type { ImportReport } from '@/src/formats/importReport';
import { importScore } from '@/src/formats/importScore';
import { UnreadableFileError } from '@/src/formats/unreadableFileError';
import { completeTask } from '@/src/score/task';
import type { Converter } from './converter';

interface ConversionOptions {
  readonly format: string;
  readonly converter: Converter;
  readonly outputDirectory: string;
  /** 1-based. Absent for the whole score. */
  readonly partNumber: number | undefined;
  readonly paths: readonly string[];
}

type Converters = Readonly<Record<string, Converter>>;

const EXIT_CODES = { success: 0, failedFile: 1, usage: 2 };

function parseOptions(args: string[], converters: Converters): ConversionOptions {
  const { values, positionals: paths } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      format: { type: 'string' },
      'output-directory': { type: 'string' },
      'part-number': { type: 'string' },
    },
  });
  const { format = '', 'output-directory': outputDirectory, 'part-number': partNumber } = values;
  if (!Object.hasOwn(converters, format)) throw new RangeError(`--format "${format}" is not supported`);
  if (!outputDirectory) throw new RangeError('--output-directory is missing');
  if (partNumber !== undefined && !/^[1-9]\d*$/.test(partNumber)) {
    throw new RangeError(`--part-number "${partNumber}" is not a positive integer`);
  }
  if (paths.length === 0) throw new RangeError('FILE is missing');
  return {
    format,
    converter: converters[format],
    outputDirectory,
    partNumber: partNumber ? Number(partNumber) : undefined,
    paths,
  };
}

function formatReport({ dropped, changed, substitutions }: ImportReport): string {
  const sections = Object.entries({ dropped, changed, substituted: substitutions })
    .filter(([, entries]) => entries.length > 0)
    .map(([heading, entries]) => `${heading}: ${entries.join('; ')}`);
  return ['converted', ...sections].join(' | ');
}

function formatError(error: unknown): string {
  const message = (error instanceof Error ? error.message : String(error)).replace(/\s+/g, ' ');
  return error instanceof UnreadableFileError ? `This file could not be read. ${message}` : message;
}

/** `convertedPaths` holds the inputs that already have an output. */
function checkOutputName(
  path: string,
  convertedPaths: readonly string[],
  { format, outputDirectory, paths }: ConversionOptions,
): void {
  const { name } = parse(path);
  // The usual file systems of macOS and Windows ignore case.
  const earlierPath = convertedPaths.find((other) => parse(other).name.toLowerCase() === name.toLowerCase());
  if (earlierPath) throw new Error(`its output would overwrite that of ${earlierPath}`);
  const outputPath = resolve(outputDirectory, `${name}.${format}`);
  const inputPath = paths.find((other) => resolve(other) === outputPath);
  if (inputPath) throw new Error(`its output would overwrite the input ${inputPath}`);
}

async function convertFile(
  path: string,
  { converter, outputDirectory, partNumber }: ConversionOptions,
): Promise<ImportReport> {
  const { score, report } = completeTask(importScore(await readFile(path), basename(path)));
  if (partNumber !== undefined && partNumber > score.parts.length) {
    throw new RangeError(`--part-number ${partNumber} is outside 1..${score.parts.length}`);
  }
  await mkdir(outputDirectory, { recursive: true });
  const partId = partNumber === undefined ? null : score.parts[partNumber - 1].id;
  await converter({ score, partId, outputDirectory, baseName: parse(path).name });
  return report;
}

/** Converts the files that the command line `args` names, prints one line for each, and returns the exit code. */
export async function convertFiles(
  args: string[],
  converters: Converters,
  output: Pick<Console, 'log' | 'error'>,
): Promise<number> {
  let options: ConversionOptions;
  try {
    options = parseOptions(args, converters);
  } catch (error) {
    const formats = Object.keys(converters).join('|');
    output.error(formatError(error));
    output.error(
      `Usage: npm run convert -- --format ${formats} --output-directory DIRECTORY [--part-number NUMBER] FILE...`,
    );
    return EXIT_CODES.usage;
  }
  let exitCode = EXIT_CODES.success;
  const convertedPaths: string[] = [];
  for (const path of options.paths) {
    try {
      checkOutputName(path, convertedPaths, options);
      output.log(`${path}: ${formatReport(await convertFile(path, options))}`);
      convertedPaths.push(path);
    } catch (error) {
      output.log(`${path}: error: ${formatError(error)}`);
      exitCode = EXIT_CODES.failedFile;
    }
  }
  return exitCode;
}
