import { INSTRUMENTS } from '@/src/score/instruments';
import type { InstrumentMatch } from './matchInstrument';

const MAX_UNABBREVIATED_LENGTH = 4;
const ABBREVIATED_LENGTH = 3;
/** Such as "2", "II", "1, 2", "3 & 4" or "1st". */
const NUMBER_PATTERN = /(?:^|\s)((?:\d+|[IVX]+)(?:\s?[,&+/.-]\s?(?:\d+|[IVX]+))*)(?:st|nd|rd|th|\.)?(?=\s|$)/;
const KEY_OR_REMARK_PATTERN = /\s(?:in\s\S+(?:\sflat)?|\(.*\))/g;
const REGISTER_PATTERN = /^(?:soprano|alto|tenor|baritone|bass)\s|^contra\s?(?=bassoon|fagot)/i;

function abbreviateWord(word: string): string {
  const characters = [...word];
  if (characters.length <= MAX_UNABBREVIATED_LENGTH) return word;
  return `${characters.slice(0, ABBREVIATED_LENGTH).join('')}.`;
}

function abbreviateWords(name: string, { instrument, isSubstitute }: InstrumentMatch): string {
  // "Soprano" and "Tenor" are both the instrument Voice, and a substitute has another name altogether.
  const hasOwnName = isSubstitute || instrument === 'voice' || instrument === 'drums';
  if (!hasOwnName && name.length > MAX_UNABBREVIATED_LENGTH) {
    const { shortName } = INSTRUMENTS[instrument];
    return REGISTER_PATTERN.test(name) ? `${name[0]}. ${shortName}` : shortName;
  }
  const words = name.split(' ');
  if (words.length === 1) return abbreviateWord(name);
  return `${[...name][0]}. ${abbreviateWord(words[words.length - 1])}`;
}

/** Returns a short name that still tells the part `name` from its neighbours, such as "B. Cl. 2". */
export function abbreviateName(name: string, match: InstrumentMatch): string {
  const number = NUMBER_PATTERN.exec(name)?.[1];
  const words = name.replace(NUMBER_PATTERN, '').replace(KEY_OR_REMARK_PATTERN, '').trim();
  return [abbreviateWords(words, match), number].filter(Boolean).join(' ');
}
