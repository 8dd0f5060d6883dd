/** A file cannot be imported. `message` is the cause in a musician's words, ready to display. */
export class UnreadableFileError extends Error {
  override readonly name = 'UnreadableFileError';
}

export const FOREIGN_FILE_MESSAGE = 'It is not a MusicXML file or a Stavelet score.';

/** `cause` is the technical reason, which is not displayed. */
export function createDamageError(cause: unknown): UnreadableFileError {
  return new UnreadableFileError('It is damaged or incomplete. Save or download it again.', { cause });
}

export function rejectDamagedFile(cause: string): never {
  throw createDamageError(cause);
}
