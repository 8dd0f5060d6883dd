import { findDrum } from '@/src/score/drums';
import { INSTRUMENTS } from '@/src/score/instruments';
import type { Score } from '@/src/score/types';
import { INSTRUMENT_SOUNDS } from '../vocabulary';
import { getInstrumentId, type PartPlan } from './partPlan';
import { createNode, type XmlNode } from './xmlNode';

const DRUM_CHANNEL = 10;
const PITCHED_CHANNEL_COUNT = 15;

function getChannel({ part }: PartPlan, partIndex: number): number {
  if (part.staffType === 'percussion') return DRUM_CHANNEL;
  const channel = (partIndex % PITCHED_CHANNEL_COUNT) + 1;
  return channel < DRUM_CHANNEL ? channel : channel + 1;
}

function createScorePart(plan: PartPlan, partIndex: number): XmlNode {
  const { part } = plan;
  const instrument = INSTRUMENTS[part.instrument];
  // Each drum is an instrument of its own.
  const drumKeys = plan.drumKeys.length > 0 ? plan.drumKeys : [undefined];
  const scoreInstruments = drumKeys.map((drumKey) => {
    const name =
      drumKey === undefined ? instrument.name : (findDrum(drumKey)?.name ?? `Percussion ${drumKey}`);
    const children = [
      createNode('instrument-name', name),
      createNode('instrument-sound', INSTRUMENT_SOUNDS[part.instrument]),
    ];
    return createNode('score-instrument', children, { id: getInstrumentId(plan, drumKey) });
  });
  const midiInstruments = drumKeys.map((drumKey) => {
    const children = [
      createNode('midi-channel', getChannel(plan, partIndex)),
      createNode('midi-program', instrument.midiProgram + 1),
      drumKey !== undefined && createNode('midi-unpitched', drumKey + 1),
      createNode('volume', Math.round(part.volume * 100)),
    ];
    return createNode('midi-instrument', children, { id: getInstrumentId(plan, drumKey) });
  });
  const names = [createNode('part-name', part.name), createNode('part-abbreviation', part.shortName)];
  return createNode('score-part', [...names, ...scoreInstruments, ...midiInstruments], { id: plan.id });
}

/** Returns the elements that come before the first `<part>`. */
export function createHeader({ title, composer }: Score, plans: readonly PartPlan[]): XmlNode[] {
  const encoding = createNode('encoding', [
    createNode('software', 'Stavelet'),
    createNode('supports', [], { element: 'accidental', type: 'yes' }),
    createNode('supports', [], { element: 'beam', type: 'yes' }),
    createNode('supports', [], { element: 'stem', type: 'no' }),
  ]);
  return [
    createNode('work', [createNode('work-title', title)]),
    createNode('identification', [
      composer !== '' && createNode('creator', composer, { type: 'composer' }),
      encoding,
    ]),
    createNode('part-list', plans.map(createScorePart)),
  ];
}
