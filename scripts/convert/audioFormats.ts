import { open, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { writeMidiFile } from '@/src/formats/midi/writeMidiFile';
import { completeTask } from '@/src/score/task';
import type { Score } from '@/src/score/types';
import type { AudioFileFormat } from '@/src/types/audioServices';

import { launchChromium } from '../chromium';
import { exportAudioInChromium } from './audioExportInChromium';
import type { ConversionRequest, Converter } from './converter';

function soloRequestedPart({ score, partId }: ConversionRequest): Score {
  if (partId === null) return score;
  return { ...score, parts: score.parts.map((part) => ({ ...part, isSolo: part.id === partId })) };
}

async function writeAudioFile(score: Score, format: AudioFileFormat, filePath: string): Promise<void> {
  const browser = await launchChromium();
  try {
    const file = await open(filePath, 'w');
    await exportAudioInChromium(browser, {
      score,
      format,
      writeChunk: async (bytes, byteOffset) => void (await file.write(bytes, 0, bytes.length, byteOffset)),
    }).finally(() => file.close());
  } finally {
    await browser.close();
  }
}

function createAudioConverter(format: AudioFileFormat): Converter {
  return async (request) => {
    const filePath = path.join(request.outputDirectory, `${request.baseName}.${format}`);
    const partialPath = `${filePath}.partial`;
    try {
      await writeAudioFile(soloRequestedPart(request), format, partialPath);
      await rename(partialPath, filePath);
    } finally {
      await rm(partialPath, { force: true });
    }
  };
}

export const AUDIO_FORMATS: Record<string, Converter> = {
  mid: (request) =>
    writeFile(
      path.join(request.outputDirectory, `${request.baseName}.mid`),
      completeTask(writeMidiFile(soloRequestedPart(request))),
    ),
  wav: createAudioConverter('wav'),
  mp3: createAudioConverter('mp3'),
  m4a: createAudioConverter('m4a'),
};
