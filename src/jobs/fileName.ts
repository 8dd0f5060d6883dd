import { strToU8 } from 'fflate';
import filenamify from 'filenamify/browser';

// Together with an extension and a counter, these stay under the 255 bytes that file systems allow.
const MAX_TITLE_BYTES = 150;
const MAX_QUALIFIER_BYTES = 60;

function createSafeText(text: string, maxByteCount: number): string {
  // filenamify's own truncation needs Intl.Segmenter, which Hermes lacks.
  const safeText = filenamify(text, { replacement: '_', maxLength: Infinity });
  const characters = Array.from(safeText).slice(0, maxByteCount);
  while (strToU8(characters.join('')).length > maxByteCount) characters.pop();
  // A leading dot would hide the file.
  return characters.join('').replace(/^[. ]+/, '_');
}

/** Returns a name that every file system accepts, such as "Air - Flute.pdf" for the `qualifier` "Flute". */
export function createFileName(title: string, extension: string, qualifier?: string): string {
  const suffix = qualifier ? ` - ${createSafeText(qualifier, MAX_QUALIFIER_BYTES)}` : '';
  return `${createSafeText(title, MAX_TITLE_BYTES)}${suffix}.${extension}`;
}

/** Returns `name`, or "Air (2).pdf" and so on when `usedNames` holds it in any letter case. */
export function getUnusedFileName(name: string, usedNames: readonly string[]): string {
  const lowerCaseNames = new Set(usedNames.map((usedName) => usedName.toLowerCase()));
  let candidate = name;
  for (let counter = 2; lowerCaseNames.has(candidate.toLowerCase()); counter += 1) {
    candidate = name.replace(/(\.\w+)?$/, ` (${counter})$1`);
  }
  return candidate;
}
