// Cuts a document into pieces small enough to validate and parse between two frames.
import { completeTask, runSubtask, type Task } from '@/src/score/task';
import { checkMeasureCount, checkPartCount } from '../../limits';
import { createDamageError, FOREIGN_FILE_MESSAGE, UnreadableFileError } from '../../unreadableFileError';
import { ATTRIBUTES_SOURCE, OPAQUE_SECTION_SOURCE, removeOpaqueSections } from './markupPatterns';
import { findChild, findChildren, parseFragment, parseXml, type XmlElement } from './xmlElement';

/** An element that is not parsed yet. */
interface ElementText {
  readonly startTag: string;
  readonly content: string;
}

export interface PartText {
  readonly id: string | undefined;
  readonly measures: readonly ElementText[];
}

export interface SplitDocument {
  /** The root element without its measures and `scoreParts`. */
  readonly root: XmlElement;
  /** The document type declaration if it declares entities, otherwise empty. */
  readonly doctype: string;
  readonly scoreParts: readonly XmlElement[];
  readonly parts: readonly PartText[];
}

interface Extraction {
  /** The remaining text, with `<run index="…"/>` in place of each run. */
  readonly outline: string;
  /** Sequences of adjacent elements. */
  readonly runs: readonly ElementText[][];
}

const ROOT_SEARCH_LENGTH = 64 * 1024;
const ROOT_PATTERN = /<(score-partwise|score-timewise|opus)[\s>]/;
const ENTITY_DOCTYPE_PATTERN = /<!DOCTYPE[^[>]*\[[^]*?<!ENTITY[^]*?]\s*>/;
const ELEMENTS_PER_STEP = 32;

/** Cuts every element called `name` out of `text`. `checkCount` stops the search when a run is too long. */
function* extractElements(
  text: string,
  name: string,
  checkCount: (elementCount: number) => void,
): Task<Extraction> {
  const tagPattern = new RegExp(
    `<(?:${OPAQUE_SECTION_SOURCE}|(/?)${name}(?=[\\s/>])${ATTRIBUTES_SOURCE}>)`,
    'g',
  );
  const runs: ElementText[][] = [];
  let outline = '';
  let consumedLength = 0;
  let startTag: string | undefined;
  for (let match = tagPattern.exec(text); match; match = tagPattern.exec(text)) {
    const [tag, slash] = match;
    if (slash === undefined) continue;
    if ((slash === '/') !== (startTag !== undefined)) throw createDamageError(`${tag} is not expected`);
    const precedingText = text.slice(consumedLength, match.index);
    consumedLength = tagPattern.lastIndex;
    if (startTag === undefined) {
      if (runs.length === 0 || removeOpaqueSections(precedingText).trim() !== '') {
        outline += `${precedingText}<run index="${runs.length}"/>`;
        runs.push([]);
      }
      startTag = tag;
      if (!tag.endsWith('/>')) continue;
    }
    const run = runs[runs.length - 1];
    run.push({ startTag, content: slash ? precedingText : '' });
    startTag = undefined;
    checkCount(run.length);
    if (run.length % ELEMENTS_PER_STEP === 0) yield consumedLength / text.length;
  }
  if (startTag !== undefined) throw createDamageError(`${startTag} is not closed`);
  return { outline: outline + text.slice(consumedLength), runs };
}

function getRunElements(parent: XmlElement | undefined, runs: Extraction['runs']): ElementText[] {
  return findChildren(parent, 'run').flatMap((run) => runs[Number(run.attributes.index)] ?? []);
}

/** Turns the measures of a timewise document, each of which holds every part, into parts. */
function* transposeMeasures(measures: readonly ElementText[]): Task<PartText[]> {
  const idsByStartTag = new Map<string, string | undefined>();
  const measuresById = new Map<string | undefined, ElementText[]>();
  for (const [measureIndex, measure] of measures.entries()) {
    const { runs } = completeTask(extractElements(measure.content, 'part', checkPartCount));
    for (const { startTag, content } of runs.flat()) {
      if (!idsByStartTag.has(startTag)) {
        idsByStartTag.set(startTag, parseXml(startTag.replace(/\/?>$/, '/>')).attributes.id);
      }
      const id = idsByStartTag.get(startTag);
      const partMeasures = measuresById.get(id) ?? [];
      while (partMeasures.length < measureIndex) partMeasures.push({ startTag: '', content: '' });
      partMeasures[measureIndex] = { startTag: measure.startTag, content };
      checkPartCount(measuresById.set(id, partMeasures).size);
    }
    yield measureIndex / measures.length;
  }
  return Array.from(measuresById, ([id, partMeasures]) => ({ id, measures: partMeasures }));
}

/** Returns the document up to its closing tag, since some programs pad a file after it. */
function trimToRoot(text: string, opening: string): string {
  const rootName = ROOT_PATTERN.exec(opening)?.[1];
  if (!rootName) throw new UnreadableFileError(FOREIGN_FILE_MESSAGE);
  if (rootName === 'opus')
    throw new UnreadableFileError('It is a list of scores. Import each score by itself.');
  const closingIndex = text.lastIndexOf(`</${rootName}`);
  if (closingIndex < 0) throw createDamageError(`<${rootName}> is not closed`);
  return text.slice(0, text.indexOf('>', closingIndex) + 1).trimStart();
}

function* parseScoreParts(texts: readonly ElementText[], doctype: string): Task<XmlElement[]> {
  checkPartCount(texts.length);
  const scoreParts: XmlElement[] = [];
  for (const { startTag, content } of texts) {
    const text = startTag.endsWith('/>') ? startTag : `${startTag}${content}</score-part>`;
    scoreParts.push(...parseFragment(text, doctype));
    yield scoreParts.length / texts.length;
  }
  return scoreParts;
}

export function* splitDocument(text: string): Task<SplitDocument> {
  const opening = removeOpaqueSections(text.slice(0, ROOT_SEARCH_LENGTH));
  const doctype = ENTITY_DOCTYPE_PATTERN.exec(opening)?.[0] ?? '';
  const { outline, runs } = yield* runSubtask(
    extractElements(trimToRoot(text, opening), 'measure', checkMeasureCount),
    0,
    0.7,
  );
  const header = completeTask(extractElements(outline, 'score-part', checkPartCount));
  const root = parseXml(header.outline);
  if (!root.name.startsWith('score-')) throw new UnreadableFileError(FOREIGN_FILE_MESSAGE);
  const scorePartTexts = getRunElements(findChild(root, 'part-list'), header.runs);
  const scoreParts = yield* runSubtask(parseScoreParts(scorePartTexts, doctype), 0.7, 0.8);
  const parts =
    root.name === 'score-timewise'
      ? yield* runSubtask(transposeMeasures(getRunElements(root, runs)), 0.8, 1)
      : findChildren(root, 'part').map((part) => ({
          id: part.attributes.id,
          measures: getRunElements(part, runs),
        }));
  checkPartCount(parts.length);
  for (const part of parts) checkMeasureCount(part.measures.length);
  if (parts.every((part) => part.measures.length === 0)) throw new UnreadableFileError('It has no measures.');
  return { root, doctype, scoreParts, parts };
}
