// Parsing is the slowest step of an import, and most elements of a score repeat once their positions
// on the page are removed. Each distinct element is therefore validated, parsed and read only once.
import { runSubtask, type Task } from '@/src/score/task';
import { createDamageError } from '../../unreadableFileError';
import type { MeasureItem } from './items';
import type { Loss } from './losses';
import { readAttributes } from './readAttributes';
import { readBarline } from './readBarline';
import { readDirectionMarkings } from './readDirection';
import { readHarmonyMarkings } from './readHarmony';
import { readNote } from './readNote';
import { parseDuration, parseStaffIndex } from './readValues';
import type { PartText } from './splitDocument';
import { findChildNumber, getChildText, parseXml, type XmlElement } from './xmlElement';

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

const BATCH_LENGTH = 6 * 1024;
const ELEMENTS_PER_STEP = 256;
const IMPLICIT_PATTERN = /implicit\s*=\s*["']yes/;
const COMMENT_PATTERN = /(<!\[CDATA\[[^]*?(?:]]>|$))|<!--[^]*?(?:-->|$)|<\?[^]*?(?:\?>|$)/g;
const POSITION_PATTERN = / (?:default-[xy]|relative-[xy]|bezier-[xy]2?|dynamics)=["'][-\d.]*["'](?=[^<>]*>)/g;
const INDENTATION_PATTERN = />\s+</g;
/** The engraver chooses stems and beams itself. */
const STEM_AND_BEAM_PATTERN = /<(stem|beam)\b[^<>]*>[\w ]*<\/\1>/g;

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

/** Splits every measure into its children, and gives each distinct text an index in `indexesByText`. */
function* indexElements(
  parts: readonly PartText[],
  indexesByText: Map<string, number>,
): Task<ItemizedMeasure[][]> {
  const childPattern = /\s*(<([\w:.-]+)(?=[\s/>])(?:[^<>]*\/>|[^]*?<\/\2\s*>))/y;
  const measuresByPart: ItemizedMeasure[][] = [];
  let elementCount = 0;
  for (const [partIndex, part] of parts.entries()) {
    const measures: ItemizedMeasure[] = [];
    for (const { startTag, content } of part.measures) {
      const hasComment = content.includes('<!') || content.includes('<?');
      const text = (hasComment ? content.replace(COMMENT_PATTERN, '$1') : content).trimEnd();
      const itemIndexes: number[] = [];
      childPattern.lastIndex = 0;
      while (childPattern.lastIndex < text.length) {
        const childText = childPattern.exec(text)?.[1].replace(POSITION_PATTERN, '');
        if (childText === undefined) throw createDamageError(`${startTag} holds text that is not an element`);
        let index = indexesByText.get(childText);
        if (index === undefined) indexesByText.set(childText, (index = indexesByText.size));
        itemIndexes.push(index);
        if (++elementCount % ELEMENTS_PER_STEP === 0) {
          yield (partIndex + measures.length / part.measures.length) / parts.length;
        }
      }
      measures.push({ isImplicit: IMPLICIT_PATTERN.test(startTag), itemIndexes });
    }
    measuresByPart.push(measures);
    yield (partIndex + 1) / parts.length;
  }
  return measuresByPart;
}

function* parseItems(texts: readonly string[]): Task<MeasureItem[]> {
  const items: MeasureItem[] = [];
  let batch = '';
  for (let index = 0; index < texts.length; index++) {
    batch += texts[index];
    if (batch.length < BATCH_LENGTH && index < texts.length - 1) continue;
    const compactText = batch.replace(INDENTATION_PATTERN, '><').replace(STEM_AND_BEAM_PATTERN, '');
    for (const element of parseXml(`<batch>${compactText}</batch>`).children) items.push(readItem(element));
    if (items.length !== index + 1) throw createDamageError('the children of a measure are not balanced');
    batch = '';
    yield index / texts.length;
  }
  return items;
}

export function* readItems(parts: readonly PartText[]): Task<ItemizedScore> {
  const indexesByText = new Map<string, number>();
  const measuresByPart = yield* runSubtask(indexElements(parts, indexesByText), 0, 0.3);
  const items = yield* runSubtask(parseItems([...indexesByText.keys()]), 0.3, 1);
  return { items, measuresByPart };
}
