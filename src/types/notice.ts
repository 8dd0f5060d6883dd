/** The licence notice of something that ships in the app. */
export interface Notice {
  readonly name: string;
  readonly license: string;
  /** An index into `NOTICE_TEXTS`, since many packages share one text. */
  readonly textIndex: number;
}
