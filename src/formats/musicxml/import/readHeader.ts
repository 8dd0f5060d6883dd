import { DEFAULT_PART_VOLUME } from '@/src/score/createScore';
import { MAX_TITLE_LENGTH } from '@/src/score/limits';
import { MAX_MIDI_KEY } from '../../limits';
import type { LossCounter } from './losses';
import {
  findChild,
  findChildNumber,
  findChildren,
  getChildText,
  parseInteger,
  type XmlElement,
} from './xmlElement';

interface SourceInstrument {
  readonly id: string | undefined;
  readonly name: string;
  /** A MusicXML sound id such as "wind.reed.oboe". */
  readonly sound: string;
  /** 0-based, unlike in the file. */
  readonly midiProgram: number | undefined;
  /** 0-based, unlike in the file. */
  readonly drumKey: number | undefined;
}

export interface PartHeader {
  readonly id: string | undefined;
  readonly name: string;
  readonly shortName: string;
  readonly instruments: readonly SourceInstrument[];
  readonly volume: number;
}

const UNTITLED = 'Untitled';
const PLACEHOLDER_PATTERN =
  /^(untitled score|title|composer( \/ arranger)?|musicxml part|music21( fragment)?)$/i;

function dropPlaceholder(text: string): string {
  return PLACEHOLDER_PATTERN.test(text) ? '' : text;
}

function readMidiNumber(midiInstrument: XmlElement | undefined, name: string): number | undefined {
  const number = parseInteger(getChildText(midiInstrument, name), 1, MAX_MIDI_KEY + 1);
  return number && number - 1;
}

export function readPartHeader(scorePart: XmlElement | undefined): PartHeader {
  const scoreInstruments = findChildren(scorePart, 'score-instrument');
  const midiInstruments = findChildren(scorePart, 'midi-instrument');
  const ids = new Set([...scoreInstruments, ...midiInstruments].map((element) => element.attributes.id));
  const instruments = Array.from(ids, (id): SourceInstrument => {
    const scoreInstrument = scoreInstruments.find((element) => element.attributes.id === id);
    const midiInstrument = midiInstruments.find((element) => element.attributes.id === id);
    return {
      id,
      name: getChildText(scoreInstrument, 'instrument-name'),
      sound: getChildText(scoreInstrument, 'instrument-sound'),
      midiProgram: readMidiNumber(midiInstrument, 'midi-program'),
      drumKey: readMidiNumber(midiInstrument, 'midi-unpitched'),
    };
  });
  // Some programs write a volume of zero for a part whose volume was never set.
  const volumePercent = findChildNumber(midiInstruments[0], 'volume') ?? 0;
  return {
    id: scorePart?.attributes.id,
    name: dropPlaceholder(getChildText(scorePart, 'part-name')),
    shortName: getChildText(scorePart, 'part-abbreviation'),
    instruments,
    volume: volumePercent > 0 ? Math.min(100, Math.round(volumePercent)) / 100 : DEFAULT_PART_VOLUME,
  };
}

function getCreditText(credit: XmlElement): string {
  return findChildren(credit, 'credit-words')
    .map((words) => words.text)
    .join(' ')
    .trim();
}

function findCredit(credits: readonly XmlElement[], type: string): string {
  const credit = credits.find((candidate) => getChildText(candidate, 'credit-type') === type);
  return credit ? dropPlaceholder(getCreditText(credit)) : '';
}

/** Programs that do not label their credits print the title in the largest type. */
function findLargestCredit(credits: readonly XmlElement[]): string {
  const getFontSize = (credit: XmlElement) =>
    Number(findChild(credit, 'credit-words')?.attributes['font-size']) || 0;
  const [largest] = credits
    .filter((credit) => !findChild(credit, 'credit-type') && getFontSize(credit) > 0)
    .sort((left, right) => getFontSize(right) - getFontSize(left));
  return largest ? dropPlaceholder(getCreditText(largest)) : '';
}

function shortenTitle(title: string): string {
  if (title.length <= MAX_TITLE_LENGTH) return title;
  return `${title.slice(0, MAX_TITLE_LENGTH - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;
}

function readTitle(root: XmlElement, credits: readonly XmlElement[]): string {
  const work = dropPlaceholder(getChildText(findChild(root, 'work'), 'work-title'));
  const movement = dropPlaceholder(getChildText(root, 'movement-title'));
  // The movement comes first, so that the songs of one cycle differ in a narrow list.
  if (work && movement && !movement.includes(work)) return `${movement} – ${work}`;
  return movement || work || findCredit(credits, 'title') || findLargestCredit(credits);
}

export function readTitleAndComposer(
  root: XmlElement,
  fallbackTitle: string,
  losses: LossCounter,
): { title: string; composer: string } {
  const credits = findChildren(root, 'credit');
  const identification = findChild(root, 'identification');
  const creators = findChildren(identification, 'creator');
  const composers = creators.filter(({ attributes: { type = 'composer' } }) => type === 'composer');
  const composer =
    composers
      .map(({ text }) => dropPlaceholder(text))
      .filter(Boolean)
      .join(', ') || findCredit(credits, 'composer');
  const title = readTitle(root, credits) || fallbackTitle.trim() || UNTITLED;
  const texts = [
    ...credits.filter((credit) => getChildText(credit, 'credit-type') !== 'page number').map(getCreditText),
    ...[...creators, ...findChildren(identification, 'rights')].map(({ text }) => text),
  ];
  const isLost = (text: string) =>
    dropPlaceholder(text) !== '' && !title.includes(text) && !composer.includes(text);
  losses.add('credit', new Set(texts.filter(isLost)).size);
  return { title: shortenTitle(title), composer };
}

/** A file that was laid out for pages lists every line break, and those do not suit another width. */
export function hasDeliberateBreaks(root: XmlElement): boolean {
  const supports = findChildren(findChild(findChild(root, 'identification'), 'encoding'), 'supports');
  const listsEveryBreak = supports.some(
    ({ attributes }) => attributes.attribute === 'new-system' && attributes.type === 'yes',
  );
  return !listsEveryBreak && !findChild(findChild(root, 'defaults'), 'page-layout');
}
