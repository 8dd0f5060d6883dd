// Parsing is the slowest step of an import, and most elements of a score repeat once their positions
// on the page are removed. Each distinct element is therefore validated, parsed and read only once.
import { runSubtask, type Task } from '@/src/score/task';
import { mapTasks } from '../../mapTasks';
import { ElementPool } from './elementPool';
import type { MeasureItem } from './items';
import type { Loss } from './losses';
import { ATTRIBUTES_SOURCE, removeOpaqueSections } from './markupPatterns';
import { readAttributes } from './readAttributes';
import { readBarline } from './readBarline';
import { readDirectionMarkings } from './readDirection';
import { readHarmonyMarkings } from './readHarmony';
import { readNote } from './readNote';
import { parseDuration, parseStaffIndex } from './readValues';
import type { PartText, SplitDocument } from './splitDocument';
import { findChildNumber, getChildText, type XmlElement } from './xmlElement';

export interface ItemizedMeasure {
  /** A pickup or other measure that is left out of the numbering. */
  readonly isImplicit: boolean;
  /** Indexes into `ItemizedScore.items`. */
  readonly itemIndexes: readonly number[];
}

export interface ItemizedScore {
  readonly items: readonly MeasureItem[];
  readonly measuresByPart: readonly (readonly ItemizedMeasure[])[];
}

/** The element itself, or a note's start tag and its children, as indexes into a pool. */
interface ElementPieces {
  readonly index: number;
  readonly childIndexes?: readonly number[];
}

const MEASURES_PER_STEP = 8;
const ELEMENTS_PER_STEP = 64;
const IMPLICIT_PATTERN = /implicit\s*=\s*["']yes/;
const POSITION_PATTERN = / (?:default-[xy]|relative-[xy]|bezier-[xy]2?)=["'][-\d.]*["'](?=[^<>]*>)/g;
const NOTE_START_PATTERN = new RegExp(String.raw`^<note(?=[\s>])${ATTRIBUTES_SOURCE}>`);

function readItem(element: XmlElement): MeasureItem {
  const losses: Loss[] = [];
  switch (element.name) {
    case 'note':
      return readNote(element);
    case 'backup':
      return { kind: 'move', losses, duration: -parseDuration(getChildText(element, 'duration')) };
    case 'forward':
      return { kind: 'move', losses, duration: parseDuration(getChildText(element, 'duration')) };
    case 'attributes':
      return readAttributes(element);
    case 'barline':
      return readBarline(element);
    case 'direction':
    case 'sound':
    case 'harmony': {
      const readMarkings = element.name === 'harmony' ? readHarmonyMarkings : readDirectionMarkings;
      return {
        kind: 'direction',
        losses,
        staffIndex: parseStaffIndex(getChildText(element, 'staff')) ?? 0,
        offset: findChildNumber(element, 'offset') ?? 0,
        markings: readMarkings(element, losses),
      };
    }
  }
  if (element.name === 'figured-bass') losses.push('figuredBass');
  const { attributes } = element;
  return {
    kind: 'layout',
    losses,
    startsSystem: attributes['new-system'] === 'yes' || attributes['new-page'] === 'yes',
  };
}

function* poolMeasures({ measures }: PartText, pool: ElementPool): Task<ItemizedMeasure[]> {
  const itemized: ItemizedMeasure[] = [];
  for (const { startTag, content } of measures) {
    const text = removeOpaqueSections(content).replace(POSITION_PATTERN, '');
    itemized.push({ isImplicit: IMPLICIT_PATTERN.test(startTag), itemIndexes: pool.addSiblings(text) });
    if (itemized.length % MEASURES_PER_STEP === 1) yield itemized.length / measures.length;
  }
  return itemized;
}

/** Notes that differ still share most of their children, such as a pitch or a duration. */
function poolPieces(text: string, pool: ElementPool): ElementPieces {
  const startTag = NOTE_START_PATTERN.exec(text)?.[0];
  if (!startTag || startTag.endsWith('/>')) return { index: pool.addElement(text) };
  const childIndexes = pool.addSiblings(text.slice(startTag.length, text.lastIndexOf('<')));
  return { index: pool.addElement(`${startTag}</note>`), childIndexes };
}

function* mapInSteps<Input, Result>(
  inputs: readonly Input[],
  convert: (input: Input) => Result,
): Task<Result[]> {
  const results: Result[] = [];
  for (const input of inputs) {
    if (results.push(convert(input)) % ELEMENTS_PER_STEP === 0) yield results.length / inputs.length;
  }
  return results;
}

export function* readItems({ parts, doctype }: SplitDocument): Task<ItemizedScore> {
  const itemPool = new ElementPool();
  const piecePool = new ElementPool();
  const measuresByPart = yield* runSubtask(
    mapTasks(parts, (part) => poolMeasures(part, itemPool)),
    0,
    0.5,
  );
  const pieces = yield* runSubtask(
    mapInSteps(itemPool.texts, (text) => poolPieces(text, piecePool)),
    0.5,
    0.6,
  );
  const elements = yield* runSubtask(piecePool.parseElements(doctype), 0.6, 0.85);
  const readPieces = ({ index, childIndexes }: ElementPieces) =>
    readItem(
      childIndexes
        ? { ...elements[index], children: childIndexes.map((child) => elements[child]) }
        : elements[index],
    );
  return { items: yield* runSubtask(mapInSteps(pieces, readPieces), 0.85, 1), measuresByPart };
}
