import { strToU8 } from 'fflate';
import { getMeasureNumber, hasPickup } from '@/src/score/measure';
import { getVisibleParts } from '@/src/score/parts';
import { runSubtask, type Task } from '@/src/score/task';
import type { Score } from '@/src/score/types';
import { concatenateChunks } from '../../byteChunks';
import { mapTasks } from '../../mapTasks';
import { MeasureWriter } from './measureWriter';
import { planPart, type PartPlan } from './partPlan';
import { SpannerNumbers } from './spannerNumbers';
import { createAttributes } from './writeAttributes';
import { createLeftBarline, createRightBarline } from './writeBarlines';
import { createHeader } from './writeHeader';
import { createNode, formatNodes } from './xmlNode';

export const MUSICXML_EXTENSION = 'musicxml';

const DOCUMENT_START = `<?xml version="1.0" encoding="UTF-8"?>
<!DOCTYPE score-partwise PUBLIC "-//Recordare//DTD MusicXML 4.0 Partwise//EN" "http://www.musicxml.org/dtds/partwise.dtd">
<score-partwise version="4.0">
`;
const DOCUMENT_END = '</score-partwise>\n';

function* writePart(plan: PartPlan): Task<Uint8Array[]> {
  const { score } = plan;
  const { measures } = score;
  const spannerNumbers = new SpannerNumbers();
  const chunks = [strToU8(`<part id="${plan.id}">\n`)];
  for (const measureIndex of measures.keys()) {
    const children = [
      measures[measureIndex - 1]?.hasSystemBreak && createNode('print', [], { 'new-system': 'yes' }),
      createLeftBarline(measures, measureIndex),
      createAttributes(plan, measureIndex),
      ...new MeasureWriter({ plan, measureIndex, spannerNumbers }).writeStaves(),
      createRightBarline(measures, measureIndex),
    ];
    const attributes = {
      number: getMeasureNumber(score, measureIndex),
      implicit: measureIndex === 0 && hasPickup(score) && 'yes',
    };
    chunks.push(strToU8(formatNodes([createNode('measure', children, attributes)])));
    yield (measureIndex + 1) / measures.length;
  }
  return [concatenateChunks(chunks), strToU8('</part>\n')];
}

/** Returns a UTF-8 MusicXML 4.0 file of the part `partId`, or of the whole score when that is `null`. */
export function* exportMusicXml(score: Score, partId: string | null): Task<Uint8Array> {
  const parts = getVisibleParts(score, { partId, isConcertPitch: false });
  const plans = yield* runSubtask(
    mapTasks(parts, (part, index) => planPart(score, part, index)),
    0,
    0.05,
  );
  const partChunks = yield* runSubtask(mapTasks(plans, writePart), 0.05, 1);
  const header = strToU8(DOCUMENT_START + formatNodes(createHeader(score, plans)));
  return concatenateChunks([header, ...partChunks.flat(), strToU8(DOCUMENT_END)]);
}
