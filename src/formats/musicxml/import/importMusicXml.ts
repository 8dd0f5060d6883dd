import { createId } from '@/src/score/id';
import { runSubtask, type Task } from '@/src/score/task';
import type { Score } from '@/src/score/types';
import type { ImportReport } from '../../importReport';
import { mapTasks } from '../../mapTasks';
import { buildFrames } from './buildFrames';
import { buildPart } from './buildPart';
import { describePart, type PartDescription } from './describePart';
import { finishPart } from './finishPart';
import { LossCounter } from './losses';
import { placeItems } from './placeItems';
import { hasDeliberateBreaks, readPartHeader, readTitleAndComposer, type PartHeader } from './readHeader';
import { readItems, type ItemizedScore } from './readItems';
import { readText } from './readText';
import type { SourcePart } from './sourcePart';
import { splitDocument, type SplitDocument } from './splitDocument';
import { linkTabPart, linkTabStaves } from './tablature';

interface PlacedPart {
  readonly header: PartHeader;
  readonly source: SourcePart;
}

function* placeParts(
  { scoreParts, parts }: SplitDocument,
  { items, measuresByPart }: ItemizedScore,
  losses: LossCounter,
): Task<PlacedPart[]> {
  const measureCount = Math.max(...measuresByPart.map((measures) => measures.length));
  const placedParts: PlacedPart[] = [];
  yield* mapTasks(parts, function* ({ id }, index) {
    const scorePart = scoreParts.find(({ attributes }) => attributes.id === id) ?? scoreParts.at(index);
    const source = yield* runSubtask(placeItems(measuresByPart[index], measureCount, items, losses), 0, 0.8);
    yield* runSubtask(linkTabStaves(source, losses), 0.8, 0.9);
    const previous = placedParts.at(-1);
    const isLinked = previous && (yield* runSubtask(linkTabPart(previous.source, source, losses), 0.9, 1));
    if (!isLinked) placedParts.push({ header: readPartHeader(scorePart), source });
  });
  return placedParts;
}

function* readParts(document: SplitDocument, losses: LossCounter): Task<PartDescription[]> {
  const itemized = yield* runSubtask(readItems(document), 0, 0.8);
  const placedParts = yield* runSubtask(placeParts(document, itemized, losses), 0.8, 0.97);
  return yield* runSubtask(
    mapTasks(placedParts, ({ header, source }) => describePart(header, source, losses)),
    0.97,
    1,
  );
}

/** Reads a plain or compressed MusicXML file. `fallbackTitle` names a score that has no title. */
export function* importMusicXml(
  bytes: Uint8Array,
  fallbackTitle: string,
): Task<{ score: Score; report: ImportReport }> {
  const losses = new LossCounter();
  const text = yield* runSubtask(readText(bytes, losses), 0, 0.2);
  const document = yield* runSubtask(splitDocument(text), 0.2, 0.25);
  const descriptions = yield* runSubtask(readParts(document, losses), 0.25, 0.75);
  const measures = yield* runSubtask(
    buildFrames(descriptions, hasDeliberateBreaks(document.root), losses),
    0.75,
    0.78,
  );
  yield* runSubtask(
    mapTasks(descriptions, (description) => buildPart(description, measures, losses)),
    0.78,
    0.97,
  );
  const parts = descriptions.map(({ part }) => part);
  yield* runSubtask(
    mapTasks(parts, (part) => finishPart(part, measures, losses)),
    0.97,
    1,
  );
  const score = {
    id: createId(),
    ...readTitleAndComposer(document.root, fallbackTitle, losses),
    parts,
    measures,
  };
  const substitutions = descriptions.flatMap(({ substitution }) => substitution ?? []);
  return { score, report: losses.createReport([...new Set(substitutions)]) };
}
