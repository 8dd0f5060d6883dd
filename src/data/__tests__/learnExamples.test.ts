import { formatChordSymbol } from '@/src/score/chordSymbol';
import { getDurationLength } from '@/src/score/duration';
import { addFractions, ZERO } from '@/src/score/fraction';
import { INSTRUMENTS } from '@/src/score/instruments';
import { findInvariantViolations } from '@/src/score/invariants';
import { getMeasureLength } from '@/src/score/measure';
import { getSoundingKey } from '@/src/score/pitch';
import type { Score } from '@/src/score/types';

import { createLyricsExample, createTiesExample } from '../learn/examples';
import { LEARN_TOPICS } from '../learn/topics';

function listVoices({ measures, parts }: Score) {
  return measures.flatMap((measure) =>
    parts.flatMap((part) =>
      measure.parts[part.id].staves.flatMap((staff) =>
        staff.voices.map(({ events }) => ({ measure, part, events })),
      ),
    ),
  );
}

function listTopStaves({ measures, parts }: Score) {
  return measures.map((measure) => measure.parts[parts[0].id].staves[0]);
}

describe.each(LEARN_TOPICS)('the example of $title', ({ createExample }) => {
  it('is a valid score', () => {
    expect(findInvariantViolations(createExample())).toEqual([]);
  });

  it('fills every measure', () => {
    const voices = listVoices(createExample());

    const lengths = voices.map(({ events }) =>
      events.reduce((length, event) => addFractions(length, getDurationLength(event.duration)), ZERO),
    );

    expect(lengths).toEqual(voices.map(({ measure }) => getMeasureLength(measure)));
  });

  it('stays in the range of its instruments', () => {
    const outOfRangeKeys = listVoices(createExample()).flatMap(({ part, events }) => {
      const { lowestKey, highestKey } = INSTRUMENTS[part.instrument].range;
      return events
        .flatMap((event) => event.notes.map(getSoundingKey))
        .filter((key) => key < lowestKey || key > highestKey);
    });

    expect(outOfRangeKeys).toEqual([]);
  });
});

it('puts the chord symbols of the lead sheet in their measures', () => {
  const symbols = listTopStaves(createLyricsExample()).map(({ directions = [] }) =>
    directions.flatMap((direction) =>
      direction.kind === 'chordSymbol' ? [formatChordSymbol(direction.symbol)] : [],
    ),
  );

  expect(symbols).toEqual([['C'], ['F', 'C'], ['F', 'C'], ['G7', 'C']]);
});

it('slurs only measure 3, as the caption says', () => {
  expect(listTopStaves(createTiesExample()).map((staff) => staff.spannerMarkers?.length ?? 0)).toEqual([
    0, 0, 2, 0,
  ]);
});
