import { QUARTER } from '@/src/score/duration';
import { MAX_DOT_COUNT } from '@/src/score/limits';
import { getWholeNotesPerMinute } from '@/src/score/tempo';
import type { MetronomeMark, NavigationMark } from '@/src/score/types';
import { OCTAVE_SHIFTS } from '../vocabulary';
import type { Marking, SpannerEnd } from './items';
import type { Loss } from './losses';
import { parseDurationBase, readDynamics, readPlacement } from './readValues';
import { findChild, findChildren, getChildText, parseNumber, type XmlElement } from './xmlElement';

const MAX_SOURCE_BPM = 2000;
/** A playback tempo this close to the printed one differs only by rounding. */
const TEMPO_TOLERANCE = 0.02;
const TEMPO_WORD_PATTERN =
  /^(Adagi|Allegr|Andant|Grave\b|Larg[ho]|Lent|Maestoso|Moderat|Prest|Vivace|Vivo|Tempo (I|primo|di)\b)/;
const JUMP_PATTERN = /^(?:(d\.? ?c\.?|da capo)|d\.? ?s\.?|dal segno)(?: al (?:fine|coda))?\.?$/i;
/** Music fonts keep their symbols in the private use area, which a text font cannot draw. */
const PRIVATE_USE_PATTERN = /[\uE000-\uF8FF]/g;
const LOSSES_BY_NAME = new Map<string, Loss>([
  ['dashes', 'line'],
  ['bracket', 'line'],
  ['harp-pedals', 'harpPedals'],
  ['image', 'image'],
]);

function parseBpm(text = ''): number | undefined {
  const bpm = parseNumber(/\d+(\.\d+)?/.exec(text)?.[0]);
  return bpm !== undefined && bpm >= 1 && bpm <= MAX_SOURCE_BPM ? bpm : undefined;
}

function readMetronome(metronome: XmlElement): MetronomeMark | undefined {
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

/** Returns the printed mark, followed by a hidden one when the file plays at another tempo. */
function createTempoMarkings(
  text: string,
  printed: MetronomeMark | undefined,
  sound: XmlElement | undefined,
): Marking[] {
  const bpm = parseBpm(sound?.attributes.tempo);
  const played: MetronomeMark | undefined = bpm ? { beatUnit: QUARTER, bpm, isHidden: true } : undefined;
  const metronome = printed ?? played;
  const marking: Marking = { kind: 'tempo', ...(text && { text }), ...(metronome && { metronome }) };
  const speedRatio = printed && played ? getWholeNotesPerMinute(played) / getWholeNotesPerMinute(printed) : 1;
  return Math.abs(speedRatio - 1) > TEMPO_TOLERANCE
    ? [marking, { kind: 'tempo', metronome: played }]
    : [marking];
}

/** Returns the jump or stop that `text` or the attributes of `sound` give. */
function findInstruction(text: string, sound: XmlElement | undefined): NavigationMark | undefined {
  const { dacapo, dalsegno, tocoda, fine } = sound?.attributes ?? {};
  const jumpMatch = JUMP_PATTERN.exec(text);
  if (dacapo === 'yes' || dalsegno !== undefined || jumpMatch) {
    const jump = dacapo === 'yes' || jumpMatch?.[1] ? 'daCapo' : 'dalSegno';
    if (/coda/i.test(text)) return `${jump}AlCoda`;
    return /fine/i.test(text) ? `${jump}AlFine` : jump;
  }
  if (tocoda !== undefined || /^(to|al) coda$/i.test(text)) return 'toCoda';
  return fine !== undefined || /^fine\.?$/i.test(text) ? 'fine' : undefined;
}

function readLineEnds({ name, attributes }: XmlElement, direction: XmlElement, losses: Loss[]): SpannerEnd[] {
  const { type, number = '1', size = '8' } = attributes;
  const stop: SpannerEnd = { key: `${name} ${number}` };
  const placement = readPlacement(direction);
  if (type === 'stop' || type === 'discontinue') return [stop];
  if (type === 'crescendo' || type === 'diminuendo') return [{ ...stop, startKind: type, placement }];
  if (type === 'sostenuto') losses.push('pedal');
  if (name === 'pedal') {
    const start: SpannerEnd = { ...stop, startKind: 'pedal', placement };
    if (type === 'change') return [stop, start];
    return type === 'start' || type === 'resume' ? [start] : [];
  }
  const knownSize = Number(size) >= 15 ? 15 : 8;
  const shift = OCTAVE_SHIFTS.find((candidate) => candidate.type === type && candidate.size === knownSize);
  return shift ? [{ ...stop, startKind: shift.kind, placement }] : [];
}

function readSymbolMarkings(symbol: XmlElement, direction: XmlElement, losses: Loss[]): Marking[] {
  switch (symbol.name) {
    case 'words':
    case 'metronome':
    case 'segno':
    case 'coda':
      return [];
    case 'dynamics':
      return readDynamics(symbol, readPlacement(direction));
    case 'rehearsal':
      return symbol.text ? [{ kind: 'rehearsal', text: symbol.text }] : [];
    case 'wedge':
    case 'pedal':
    case 'octave-shift':
      return readLineEnds(symbol, direction, losses).map((end) => ({ kind: 'line', end }));
  }
  // Some programs keep data of their own in an empty <other-direction>.
  if (symbol.name === 'other-direction' && !symbol.text) return [];
  const { type } = symbol.attributes;
  if (type !== 'stop' && type !== 'continue') losses.push(LOSSES_BY_NAME.get(symbol.name) ?? 'marking');
  return [];
}

function addSoundLosses(sound: XmlElement, losses: Loss[]): void {
  if (sound.attributes.pizzicato === 'yes') losses.push('pizzicato');
  if (findChild(sound, 'swing') && !findChild(findChild(sound, 'swing'), 'straight')) losses.push('swing');
  if (
    findChild(sound, 'instrument-change') ||
    findChild(findChild(sound, 'midi-instrument'), 'midi-program')
  ) {
    losses.push('instrumentChange');
  }
}

/** Reads a `<direction>`, or a `<sound>` that stands by itself. */
export function readDirectionMarkings(element: XmlElement, losses: Loss[]): Marking[] {
  const sound = element.name === 'sound' ? element : findChild(element, 'sound');
  if (sound) addSoundLosses(sound, losses);
  const symbols = findChildren(element, 'direction-type').flatMap((type) => type.children);
  const markings = symbols.flatMap((symbol) => readSymbolMarkings(symbol, element, losses));
  const words = symbols.filter(
    (symbol) => symbol.name === 'words' && symbol.attributes['print-object'] !== 'no',
  );
  let text = words
    .map((word) => word.text.replace(PRIVATE_USE_PATTERN, '').trim())
    .filter(Boolean)
    .join(' ');

  const instruction = findInstruction(text, sound);
  if (instruction) {
    markings.push({ kind: 'navigation', mark: instruction });
    text = '';
  } else {
    for (const mark of ['segno', 'coda'] as const) {
      const hasSign = sound?.attributes[mark] !== undefined || symbols.some((symbol) => symbol.name === mark);
      if (hasSign) markings.push({ kind: 'navigation', mark });
    }
  }

  const metronome = symbols.find((symbol) => symbol.name === 'metronome');
  const printed = metronome && readMetronome(metronome);
  if (metronome && !printed) losses.push('tempoEquation');
  const isTempoText = element.attributes.directive === 'yes' || TEMPO_WORD_PATTERN.test(text);
  if (printed || parseBpm(sound?.attributes.tempo) || (text && isTempoText)) {
    markings.push(...createTempoMarkings(text, printed, sound));
  } else if (text) {
    const isItalic = words[0].attributes['font-style'] === 'italic';
    markings.push({
      kind: 'text',
      text,
      placement: readPlacement(element) ?? 'above',
      ...(isItalic && { isItalic }),
    });
  }
  return markings;
}
