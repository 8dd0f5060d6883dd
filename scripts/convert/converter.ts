import type { Score } from '@/src/score/types';

export interface ConversionRequest {
  readonly score: Score;
  /** `null` for the whole score. */
  readonly partId: string | null;
  /** Exists before the converter runs. */
  readonly outputDirectory: string;
  /** The name of the input file without its extension. */
  readonly baseName: string;
}

/** Writes the files of one format into `outputDirectory`. */
export type Converter = (request: ConversionRequest) => Promise<void>;
