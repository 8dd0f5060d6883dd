import type { NavigationMark } from '@/src/score/types';
import type { Loss } from './losses';
import type { XmlElement } from './xmlElement';

const JUMP_SOURCE = String.raw`(?:(d\.? ?c|da ?capo)|d\.? ?s|dal segno)\b\.?`;
const MOVEMENT_SOURCE = String.raw`(?:m[ei]nuet+o?|scherzo|marcia|march|gavot+[ae]|bourr[ée]e|polka|men\.|m\.)(?: I)?`;
const STANDARD_JUMP_PATTERN = new RegExp(`^${JUMP_SOURCE}(?: ?al (?:fine|coda))?\\W*$`, 'i');
/** Matches "Menuetto da capo senza replica", but not a remark such as "tacet on D.S." or "D.C. only". */
const JUMP_PATTERN = new RegExp(
  `^\\W*(?:${MOVEMENT_SOURCE} ?)?${JUMP_SOURCE}(?:\\W*$|\\W*(?:al|alla|con|e|ma|no|poi|senza|sin|sino|to|with|without)\\b)`,
  'i',
);
const TO_CODA_PATTERN = /^(to|al|alla) coda\W*$/i;
const FINE_PATTERN = /^\W*fine?\W*$/i;
/** Each sign as a Unicode symbol and as a SMuFL glyph. The word "Coda" by itself only heads a section. */
const SIGN_PATTERNS = { segno: /^(𝄋|\uE047|segno)$/i, coda: /^(𝄌|\uE048)( coda)?$/i };

/** Returns the jump or stop that `text` or the attributes of `sound` give. It replaces `text`. */
export function findInstruction(
  text: string,
  sound: XmlElement | undefined,
  losses: Loss[],
): NavigationMark | undefined {
  const { dacapo, dalsegno, tocoda, fine } = sound?.attributes ?? {};
  const jumpMatch = JUMP_PATTERN.exec(text);
  const checkWording = (pattern: RegExp) => {
    if (text !== '' && !pattern.test(text)) losses.push('jumpText');
  };
  if (dacapo === 'yes' || dalsegno !== undefined || jumpMatch) {
    checkWording(STANDARD_JUMP_PATTERN);
    const jump = dacapo === 'yes' || jumpMatch?.[1] ? 'daCapo' : 'dalSegno';
    if (/coda|𝄌/i.test(text)) return `${jump}AlCoda`;
    return /\bfine?\b/i.test(text) ? `${jump}AlFine` : jump;
  }
  if (tocoda !== undefined || TO_CODA_PATTERN.test(text)) {
    checkWording(TO_CODA_PATTERN);
    return 'toCoda';
  }
  if (fine === undefined && !FINE_PATTERN.test(text)) return undefined;
  checkWording(FINE_PATTERN);
  return 'fine';
}

/** Returns the sign that was typed as `text`. */
export function parseSign(text: string): 'segno' | 'coda' | undefined {
  if (SIGN_PATTERNS.segno.test(text)) return 'segno';
  return SIGN_PATTERNS.coda.test(text) ? 'coda' : undefined;
}
