import { createScore, type PartOptions, type ScoreOptions } from './createScore';
import { C_MAJOR } from './key';
import { FOUR_FOUR } from './meter';
import type { Measure, Score, Voice } from './types';
import { parseVoice } from './voiceText';

export interface PartText extends PartOptions {
  /** The music of each staff in the syntax of `parseVoice`, with "|" between measures and "&" between voices. */
  readonly staves: readonly string[];
}

export type BuildOptions = Partial<Omit<ScoreOptions, 'parts' | 'measureCount'>>;

function parseVoices(measureText = ''): Voice[] {
  return measureText.split('&').flatMap((text, index) => (text.trim() ? [parseVoice(text, index + 1)] : []));
}

/** Builds a score from text, for the examples of the Learn tab and for tests. */
export function buildScore(partTexts: readonly PartText[], options: BuildOptions = {}): Score {
  const measureTexts = partTexts.map((part) => part.staves.map((staffText) => staffText.split('|')));
  const totalMeasureCount = Math.max(1, ...measureTexts.flat().map((texts) => texts.length));
  const score = createScore({
    title: 'Untitled',
    composer: '',
    key: C_MAJOR,
    timeSignature: FOUR_FOUR,
    tempoBpm: 120,
    ...options,
    parts: partTexts,
    measureCount: totalMeasureCount - (options.pickupLength ? 1 : 0),
  });
  const measures = score.measures.map((measure, measureIndex): Measure => {
    const entries = score.parts.map((part, partIndex) => {
      const staves = measure.parts[part.id].staves.map((staff, staffIndex) => ({
        ...staff,
        voices: parseVoices(measureTexts[partIndex][staffIndex]?.[measureIndex]),
      }));
      return [part.id, { staves }] as const;
    });
    return { ...measure, parts: Object.fromEntries(entries) };
  });
  return { ...score, measures };
}
