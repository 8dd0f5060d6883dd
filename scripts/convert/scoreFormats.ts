import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { encodeScoreFile, SCORE_FILE_EXTENSION } from '@/src/formats/native/scoreFile';
import { completeTask } from '@/src/score/task';
import type { Converter } from './converter';

const convertToScoreFile: Converter = async ({ score, partId, outputDirectory, baseName }) => {
  if (partId !== null)
    throw new RangeError('--part-number does not apply: a score file holds the whole score');
  await writeFile(
    join(outputDirectory, `${baseName}.${SCORE_FILE_EXTENSION}`),
    completeTask(encodeScoreFile(score)),
  );
};

export const SCORE_FORMATS: Record<string, Converter> = { stavelet: convertToScoreFile };
