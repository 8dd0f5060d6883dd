import type { NavigationMark } from '@/src/score/types';
import { OCTAVE_SHIFTS } from '../vocabulary';
import type { Marking, SpannerEnd } from './items';
import type { Loss } from './losses';
import { findInstruction, parseSign } from './readNavigation';
import { createTempoMarkings, extractMetronome, isTempoText, parseBpm, readMetronome } from './readTempo';
import { readDynamics, readPlacement } from './readValues';
import { findChild, findChildren, type XmlElement } from './xmlElement';

/** Music fonts keep their symbols in the private use area, which a text font cannot draw. */
const PRIVATE_USE_PATTERN = / ?[\uE000-\uF8FF]+(?= |$)|[\uE000-\uF8FF]/g;
const LOSSES_BY_NAME = new Map<string, Loss>([
  ['dashes', 'line'],
  ['bracket', 'line'],
  ['harp-pedals', 'harpPedals'],
  ['image', 'image'],
]);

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

/** Adds what `sound` does to playback that none of the `symbols` beside it shows. */
function addSoundLosses(sound: XmlElement, symbols: readonly XmlElement[], losses: Loss[]): void {
  const { attributes } = sound;
  const hasSymbol = (name: string) => symbols.some((symbol) => symbol.name === name);
  const swing = findChild(sound, 'swing');
  const program = findChild(findChild(sound, 'midi-instrument'), 'midi-program');
  if (attributes.pizzicato === 'yes') losses.push('pizzicato');
  if ('dynamics' in attributes && !hasSymbol('dynamics')) losses.push('loudness');
  if ('damper-pedal' in attributes && !hasSymbol('pedal')) losses.push('hiddenPedal');
  if ('time-only' in attributes) losses.push('singlePass');
  if (swing && !findChild(swing, 'straight')) losses.push('swing');
  if (program || findChild(sound, 'instrument-change')) losses.push('instrumentChange');
}

function removeMusicGlyphs(text: string): string {
  return text.replace(PRIVATE_USE_PATTERN, '').trim();
}

function findSigns(symbols: readonly XmlElement[], sound: XmlElement | undefined): NavigationMark[] {
  return (['segno', 'coda'] as const).filter(
    (sign) => sound?.attributes[sign] !== undefined || symbols.some((symbol) => symbol.name === sign),
  );
}

/** Reads a `<direction>`, or a `<sound>` that stands by itself. */
export function readDirectionMarkings(element: XmlElement, losses: Loss[]): Marking[] {
  const sound = element.name === 'sound' ? element : findChild(element, 'sound');
  const symbols = findChildren(element, 'direction-type').flatMap((type) => type.children);
  if (sound) addSoundLosses(sound, symbols, losses);
  const markings = symbols.flatMap((symbol) => readSymbolMarkings(symbol, element, losses));
  if (sound?.attributes['forward-repeat'] === 'yes') markings.push({ kind: 'repeatStart' });
  const words = symbols.filter(
    ({ name, attributes, text }) => name === 'words' && text !== '' && attributes['print-object'] !== 'no',
  );
  const typedText = words.map((word) => word.text).join(' ');

  const instruction = findInstruction(removeMusicGlyphs(typedText), sound, losses);
  const typedMark = instruction ?? parseSign(typedText);
  const navigationMarks = typedMark ? [typedMark] : findSigns(symbols, sound);
  for (const mark of navigationMarks) markings.push({ kind: 'navigation', mark });

  const remainder = extractMetronome(typedMark ? '' : typedText);
  const text = removeMusicGlyphs(remainder.text);
  const metronome = symbols.find((symbol) => symbol.name === 'metronome');
  const printed = metronome ? readMetronome(metronome) : remainder.mark;
  if (metronome && !printed) losses.push('tempoEquation');
  const playedBpm = parseBpm(sound?.attributes.tempo);
  if (printed || playedBpm || (text && (element.attributes.directive === 'yes' || isTempoText(text)))) {
    markings.push(...createTempoMarkings(text, printed, playedBpm));
  } else if (text) {
    const placement = readPlacement(element) ?? 'above';
    const isItalic = words[0].attributes['font-style'] === 'italic';
    markings.push({ kind: 'text', text, placement, ...(isItalic && { isItalic }) });
  } else if (remainder.text) {
    losses.push('marking');
  }
  return markings;
}
