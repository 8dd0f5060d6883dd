/** How an imported score differs from its file. Each entry is a phrase in a musician's words. */
export interface ImportReport {
  /** What the score does not hold, such as "12 chord diagrams". */
  readonly dropped: readonly string[];
  /** What the score holds in another form, such as "3 microtones, rounded to a semitone". */
  readonly changed: readonly string[];
  /** Parts that play with another sound, such as "Alto Sax plays as Clarinet in B♭". */
  readonly substitutions: readonly string[];
}

export const EMPTY_IMPORT_REPORT: ImportReport = { dropped: [], changed: [], substitutions: [] };
