// The request and response syntax of Drive v3: errors, queries, field masks and multipart bodies.
import type { FileResource } from './accountDirectory';

const DEFAULT_FILE_FIELDS = 'id,name,mimeType';

export class ApiError extends Error {
  constructor(
    readonly code: number,
    readonly reason: string,
  ) {
    super(`status ${code}: ${reason}`);
  }
}

function matchesTerm(file: FileResource, term: string): boolean {
  const parent = /^'([^']*)' in parents$/.exec(term);
  if (parent) return file.parents.includes(parent[1]);
  const comparison = /^(mimeType|trashed) (=|!=) (?:'([^']*)'|(true|false))$/.exec(term);
  if (!comparison) throw new ApiError(400, 'invalid');
  const [, field, operator, text, flag] = comparison;
  const isEqual = String(file[field as 'mimeType' | 'trashed']) === (text ?? flag);
  return isEqual === (operator === '=');
}

/** Supports terms joined by `and`, and parenthesized terms joined by `or`. */
export function matchesQuery(file: FileResource, query: string): boolean {
  return query.split(' and ').every((clause) => {
    const terms = /^\((.*)\)$/.exec(clause)?.[1].split(' or ') ?? [clause];
    return terms.some((term) => matchesTerm(file, term));
  });
}

/** Drive returns only the requested fields. */
export function selectFields(file: FileResource, fields?: string | null): Partial<FileResource> {
  const names = (fields ?? DEFAULT_FILE_FIELDS).split(',');
  return Object.fromEntries(Object.entries(file).filter(([name]) => names.includes(name)));
}

export function parseMultipartBody(contentType: string, body: Buffer) {
  const boundary = /^multipart\/related; ?boundary=(.+)$/.exec(contentType)?.[1];
  // Latin-1 maps each byte to one character and back.
  const [, ...sections] = `\r\n${body.toString('latin1')}`.split(`\r\n--${boundary}`);
  if (sections.length !== 3 || !sections[2].startsWith('--')) throw new ApiError(400, 'badContent');
  const [metadata, content] = sections.map((section) =>
    Buffer.from(section.replace(/^.*?\r\n\r\n/s, ''), 'latin1'),
  );
  return { metadata: JSON.parse(metadata.toString()) as Partial<FileResource>, content };
}
