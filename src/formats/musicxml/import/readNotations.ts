import { MAX_FRET } from '@/src/score/limits';
import type { Articulation, Ornament, TupletRatio } from '@/src/score/types';
import { MAX_STRING_COUNT, MAX_STROKE_COUNT } from '../../limits';
import { ARTICULATION_NAMES, invertNames, ORNAMENT_NAMES } from '../vocabulary';
import type { Notations, TupletEnd } from './items';
import type { Loss } from './losses';
import { readDynamics, readPlacement } from './readValues';
import { findChild, getChildText, parseInteger, type XmlElement } from './xmlElement';

const MAX_TUPLET_NUMBER = 100_000;
const DEFAULT_STROKE_COUNT = 3;

const ARTICULATIONS_BY_NAME = new Map<string, Articulation>([
  ...invertNames(ARTICULATION_NAMES),
  ['spiccato', 'staccatissimo'],
  ['open', 'open'],
]);
const ORNAMENTS_BY_NAME = new Map<string, Ornament>([
  ...invertNames(ORNAMENT_NAMES),
  ['delayed-turn', 'turn'],
  ['delayed-inverted-turn', 'invertedTurn'],
  ['shake', 'invertedMordent'],
]);
const LOSSES_BY_NAME = new Map<string, Loss>([
  ['glissando', 'glissando'],
  ['slide', 'glissando'],
  ['bend', 'bend'],
  ['hammer-on', 'hammerOn'],
  ['pull-off', 'hammerOn'],
  ['scoop', 'jazzArticulation'],
  ['plop', 'jazzArticulation'],
  ['doit', 'jazzArticulation'],
  ['falloff', 'jazzArticulation'],
  ['accidental-mark', 'ornamentAccidental'],
  ['wavy-line', 'trillLine'],
]);
/** The loss of an unknown child of each element that groups marks. */
const GROUP_LOSSES = new Map<string, Loss>([
  ['articulations', 'articulation'],
  ['ornaments', 'ornament'],
  ['technical', 'technique'],
]);

export function parseRatio(actualText: string, normalText: string): TupletRatio | undefined {
  const actual = parseInteger(actualText, 1, MAX_TUPLET_NUMBER);
  const normal = parseInteger(normalText, 1, MAX_TUPLET_NUMBER);
  return actual && normal && actual !== normal ? { actual, normal } : undefined;
}

function readTupletEnd(tuplet: XmlElement): TupletEnd {
  const { attributes } = tuplet;
  return {
    number: attributes.number ?? '1',
    isStart: attributes.type === 'start',
    ratio: parseRatio(
      getChildText(findChild(tuplet, 'tuplet-actual'), 'tuplet-number'),
      getChildText(findChild(tuplet, 'tuplet-normal'), 'tuplet-number'),
    ),
    isHidden: attributes['show-number'] === 'none' && attributes.bracket !== 'yes',
  };
}

function readTremolo({ attributes: { type }, text }: XmlElement): Notations['tremolo'] {
  return {
    kind: type === 'start' || type === 'stop' ? type : 'single',
    strokeCount: parseInteger(text, 1, MAX_STROKE_COUNT) ?? DEFAULT_STROKE_COUNT,
  };
}

/** Returns whether the model holds `mark`. */
function addMark(notations: Notations, mark: XmlElement): boolean {
  const { type, number = '1', direction } = mark.attributes;
  switch (mark.name) {
    case 'tied':
      notations.hasTie ||= type === 'start' || type === 'let-ring';
      return true;
    case 'slur':
      if (type === 'stop') (notations.slurs ??= []).push({ key: `slur ${number}` });
      if (type !== 'start') return true;
      (notations.slurs ??= []).push({
        key: `slur ${number}`,
        startKind: 'slur',
        placement: readPlacement(mark),
      });
      return true;
    case 'tuplet':
      (notations.tuplets ??= []).push(readTupletEnd(mark));
      return true;
    case 'dynamics':
      (notations.dynamics ??= []).push(...readDynamics(mark));
      return true;
    case 'fermata':
      notations.hasFermata = true;
      return true;
    case 'arpeggiate':
      notations.arpeggio = direction === 'up' || direction === 'down' ? direction : 'plain';
      return true;
    case 'tremolo':
      notations.tremolo = readTremolo(mark);
      return true;
    case 'fingering':
    case 'pluck':
      notations.fingering = `${notations.fingering ?? ''} ${mark.text}`.trim();
      return true;
    case 'string':
      notations.string = parseInteger(mark.text, 1, MAX_STRING_COUNT);
      return true;
    case 'fret':
      notations.fret = parseInteger(mark.text, 0, MAX_FRET * 2);
      return true;
  }
  const articulation = ARTICULATIONS_BY_NAME.get(mark.name);
  if (articulation) (notations.articulations ??= []).push(articulation);
  const ornament = ORNAMENTS_BY_NAME.get(mark.name);
  if (ornament) (notations.ornaments ??= []).push(ornament);
  return articulation !== undefined || ornament !== undefined;
}

/** Adds the marks in `element`, a `<notations>` or one of its groups, to `notations`. */
export function addNotations(notations: Notations, element: XmlElement, losses: Loss[]): void {
  for (const child of element.children) {
    if (GROUP_LOSSES.has(child.name)) {
      addNotations(notations, child, losses);
    } else if (!addMark(notations, child)) {
      // A mark with two ends counts once.
      const isLaterEnd = child.attributes.type === 'stop' || child.attributes.type === 'continue';
      if (!isLaterEnd)
        losses.push(LOSSES_BY_NAME.get(child.name) ?? GROUP_LOSSES.get(element.name) ?? 'marking');
    }
  }
}
