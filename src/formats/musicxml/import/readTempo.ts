import { QUARTER } from '@/src/score/duration';
import { MAX_DOT_COUNT } from '@/src/score/limits';
import { getWholeNotesPerMinute } from '@/src/score/tempo';
import type { DurationBase, MetronomeMark } from '@/src/score/types';
import type { Marking } from './items';
import { parseDurationBase } from './readValues';
import { findChild, findChildren, getChildText, parseNumber, type XmlElement } from './xmlElement';

const MAX_SOURCE_BPM = 2000;
/** A playback tempo this close to the printed one differs only by rounding. */
const TEMPO_TOLERANCE = 0.02;
const TEMPO_WORD_PATTERN =
  /^(Adagi|Allegr|Andant|Grave\b|Larg[ho]|Lent|Maestoso|Moderat|Prest|Vivace|Vivo|Tempo (I|primo|di)\b)/;
/** Such as "(♩. = c. 60)": a character for the beat unit, a dot and the beats per minute. */
const TEXT_METRONOME_PATTERN =
  /(?:^|\s|\s*\()(\S) ?([.\uE1E7\uECB7]?) ?= ?(?:ca?\.? ?)?(\d+(?:\.\d+)?)(?: ?[-–] ?\d+)?\)?/;
/** Each beat unit as a Unicode symbol, as the letter that older music fonts use, and as SMuFL glyphs. */
const BEAT_UNIT_CHARACTERS: readonly (readonly [characters: string, base: DurationBase])[] = [
  ['h\uE1D3\uECA3', 'half'],
  ['♩q\uE1D5\uECA5', 'quarter'],
  ['♪e\uE1D7\uECA7', 'eighth'],
];

export function parseBpm(text = ''): number | undefined {
  const bpm = parseNumber(/\d+(\.\d+)?/.exec(text)?.[0]);
  return bpm !== undefined && bpm >= 1 && bpm <= MAX_SOURCE_BPM ? bpm : undefined;
}

export function isTempoText(text: string): boolean {
  return TEMPO_WORD_PATTERN.test(text);
}

export function readMetronome(metronome: XmlElement): MetronomeMark | undefined {
  const base = parseDurationBase(getChildText(metronome, 'beat-unit'));
  const dots = findChildren(metronome, 'beat-unit-dot').length;
  const bpm = parseBpm(getChildText(metronome, 'per-minute'));
  if (!base || !bpm || dots > MAX_DOT_COUNT || findChild(metronome, 'beat-unit-tied')) return undefined;
  return {
    beatUnit: { base, dots },
    bpm,
    ...(metronome.attributes['print-object'] === 'no' && { isHidden: true }),
  };
}

/** Separates a metronome mark that was typed as text from the rest of `text`. */
export function extractMetronome(text: string): { text: string; mark: MetronomeMark | undefined } {
  const match = TEXT_METRONOME_PATTERN.exec(text);
  if (!match) return { text, mark: undefined };
  const [markText, unit, dot, bpmText] = match;
  const base = BEAT_UNIT_CHARACTERS.find(([characters]) => characters.includes(unit))?.[1];
  const bpm = parseBpm(bpmText);
  if (!base || !bpm) return { text, mark: undefined };
  return { text: text.replace(markText, '').trim(), mark: { beatUnit: { base, dots: dot.length }, bpm } };
}

/** Returns the printed mark, followed by a hidden one when the file plays at another tempo. */
export function createTempoMarkings(
  text: string,
  printed: MetronomeMark | undefined,
  playedBpm: number | undefined,
): Marking[] {
  const played: MetronomeMark | undefined = playedBpm
    ? { beatUnit: QUARTER, bpm: playedBpm, isHidden: true }
    : undefined;
  const metronome = printed ?? played;
  const marking: Marking = { kind: 'tempo', ...(text && { text }), ...(metronome && { metronome }) };
  const speedRatio = printed && played ? getWholeNotesPerMinute(played) / getWholeNotesPerMinute(printed) : 1;
  return Math.abs(speedRatio - 1) > TEMPO_TOLERANCE
    ? [marking, { kind: 'tempo', metronome: played }]
    : [marking];
}
