import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { exportMusicXml, MUSICXML_EXTENSION } from '@/src/formats/musicxml/export/exportMusicXml';
import { encodeScoreFile, SCORE_FILE_EXTENSION } from '@/src/formats/native/scoreFile';
import { completeTask } from '@/src/score/task';
import type { Converter } from './converter';

const convertToMusicXml: Converter = async ({ score, partId, outputDirectory, baseName }) => {
  await writeFile(
    join(outputDirectory, `${baseName}.${MUSICXML_EXTENSION}`),
    completeTask(exportMusicXml(score, partId)),
  );
};

const convertToScoreFile: Converter = async ({ score, partId, outputDirectory, baseName }) => {
  if (partId !== null)
    throw new RangeError('--part-number does not apply: a score file holds the whole score');
  await writeFile(
    join(outputDirectory, `${baseName}.${SCORE_FILE_EXTENSION}`),
    completeTask(encodeScoreFile(score)),
  );
};

export const SCORE_FORMATS: Record<string, Converter> = {
  musicxml: convertToMusicXml,
  stavelet: convertToScoreFile,
};
