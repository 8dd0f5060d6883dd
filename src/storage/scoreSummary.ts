import { INSTRUMENTS } from '@/src/score/instruments';
import { formatKey } from '@/src/score/key';
import { formatTimeSignature } from '@/src/score/meter';
import type { Part, Score } from '@/src/score/types';

/** What the Library shows of a score. Times are milliseconds since the epoch. */
export interface ScoreSummary {
  readonly id: string;
  readonly title: string;
  readonly composer: string;
  readonly instrumentSummary: string;
  readonly signatureSummary: string;
  readonly searchText: string;
  readonly measureCount: number;
  readonly createdAt: number;
  readonly updatedAt: number;
  /** The latest version. The thumbnail changes together with it. */
  readonly currentVersionId: string;
  /** Whether the score was edited after its latest version. */
  readonly hasUnversionedEdits: boolean;
}

const MAX_LISTED_INSTRUMENT_COUNT = 3;

const COMBINING_ACCENT_PATTERN = /[\u0300-\u036f]/g;

/** Characters that have no Unicode decomposition into what a user types for them. */
const PLAIN_SPELLINGS: Readonly<Record<string, string>> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '♭': 'b',
  '♯': '#',
  '’': "'",
  '‘': "'",
};
const SPECIAL_CHARACTER_PATTERN = new RegExp(`[${Object.keys(PLAIN_SPELLINGS).join('')}]`, 'g');

function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENT_PATTERN, '')
    .replace(SPECIAL_CHARACTER_PATTERN, (character) => PLAIN_SPELLINGS[character]);
}

export function createSearchText({ title, composer, parts }: Score): string {
  const partNames = new Set(parts.flatMap((part) => [INSTRUMENTS[part.instrument].name, part.name]));
  return normalizeSearchText([title, composer, ...partNames].join('\n'));
}

/** Returns the summaries that contain every word of `query`, ignoring case and accents. */
export function searchSummaries(summaries: readonly ScoreSummary[], query: string): readonly ScoreSummary[] {
  const words = normalizeSearchText(query).split(/\s+/);
  return summaries.filter(({ searchText }) => words.every((word) => searchText.includes(word)));
}

/** Returns text such as "Violin ×2, Viola, Cello" or "Flute, Oboe, Bassoon +2". */
export function summarizeInstruments(parts: readonly Part[]): string {
  const partCounts = new Map<string, number>();
  for (const part of parts) {
    const name = INSTRUMENTS[part.instrument].name + (part.staffType === 'tabLinked' ? ' with TAB' : '');
    partCounts.set(name, (partCounts.get(name) ?? 0) + 1);
  }
  const listed = [...partCounts].slice(0, MAX_LISTED_INSTRUMENT_COUNT);
  const text = listed.map(([name, count]) => (count > 1 ? `${name} ×${count}` : name)).join(', ');
  const unlistedPartCount = listed.reduce((remaining, [, count]) => remaining - count, parts.length);
  return unlistedPartCount > 0 ? `${text} +${unlistedPartCount}` : text;
}

/** Returns the opening key and time signature, such as "G major · 3/4". Drums have no key. */
export function summarizeSignatures({ parts, measures: [{ key, timeSignature }] }: Score): string {
  const meter = formatTimeSignature(timeSignature);
  return parts.every((part) => part.staffType === 'percussion') ? meter : `${formatKey(key)} · ${meter}`;
}
