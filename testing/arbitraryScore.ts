import fc from 'fast-check';
import { createPart } from '@/src/score/createScore';
import { INSTRUMENT_IDS } from '@/src/score/enums';
import { GUITAR_TUNINGS } from '@/src/score/fretboard';
import type { InstrumentId, Measure, Part, Score } from '@/src/score/types';
import { Choices } from './arbitrary/choices';
import { addLinks } from './arbitrary/links';
import { createMeasure } from './arbitrary/measures';

const MAX_PART_COUNT = 3;
const MAX_MEASURE_COUNT = 4;
/** One for each kind of staff and of transposition, picked more often than the rest. */
const DISTINCTIVE_INSTRUMENTS: readonly InstrumentId[] = ['flute', 'piano', 'guitar', 'drums', 'clarinetBb'];

function createArbitraryPart(choices: Choices, partIndex: number): Part {
  const instrument = choices.pickOne(choices.isChosen(3) ? INSTRUMENT_IDS : DISTINCTIVE_INSTRUMENTS);
  const isGuitar = instrument === 'guitar';
  return {
    ...createPart({ instrument, hasLinkedTab: isGuitar && choices.isChosen(2) }),
    id: choices.createId('part'),
    ...(choices.isChosen(4) && { name: choices.pickText(), shortName: choices.pickText() }),
    ...(isGuitar && {
      fretboard: {
        tuning: choices.pickOne(Object.values(GUITAR_TUNINGS)).tuning,
        capo: choices.pickOne([0, 0, 2]),
      },
    }),
    isMuted: choices.isChosen(8),
    isSolo: partIndex === 0 && choices.isChosen(8),
    volume: choices.pickOne([0.8, 0.25, 1]),
  };
}

function createArbitraryScore(choices: Choices): Score {
  const parts = choices.createList(1, MAX_PART_COUNT, (partIndex) => createArbitraryPart(choices, partIndex));
  const measures: Measure[] = [];
  for (let count = choices.pickInteger(1, MAX_MEASURE_COUNT); count > 0; count--) {
    measures.push(createMeasure(choices, parts, measures.at(-1)));
  }
  const composer = choices.isChosen(2) ? choices.pickText() : '';
  const score: Score = {
    id: choices.createId('score'),
    title: choices.pickText(),
    composer,
    parts,
    measures,
  };
  return parts.reduce((current, part) => addLinks(choices, current, part), score);
}

/** Small valid scores that, over many runs, use every field of the model. */
export const arbitraryScore: fc.Arbitrary<Score> = fc
  .gen()
  .map((generate) => createArbitraryScore(new Choices(generate)));
