/** The Learn tab's examples: public-domain tunes and short exercises. Each call returns a score with a new id. */
import { typeChordSymbols } from '@/src/editing/commands/chordSymbols';
import { typeLyrics } from '@/src/editing/commands/lyrics';
import { toggleSlur } from '@/src/editing/commands/ties';
import { createMeasureRange, createStartCursor, listStaves } from '@/src/editing/selection';
import { buildScore } from '@/src/score/buildScore';
import { CLEFS } from '@/src/score/clef';
import { createFraction } from '@/src/score/fraction';
import { FULL_SCORE_VIEW } from '@/src/score/parts';
import type { Score } from '@/src/score/types';
import { updateMeasure } from '@/src/score/update';

import { GUITAR_WITH_TAB } from '../instrumentChoices';

const joinMeasures = (...measureTexts: string[]) => measureTexts.join('|');

export function createMelodyExample(): Score {
  const melody = joinMeasures(
    'E4 E4 F4 G4 | G4 F4 E4 D4 | C4 C4 D4 E4 | E4/4. D4/8 D4/2',
    'E4 E4 F4 G4 | G4 F4 E4 D4 | C4 C4 D4 E4 | D4/4. C4/8 C4/2',
  );
  return buildScore([{ instrument: 'piano', clefs: [CLEFS.treble], staves: [melody] }], {
    title: 'Ode to Joy',
    composer: 'Ludwig van Beethoven',
    tempoBpm: 116,
  });
}

export function createNoteValuesExample(): Score {
  const melody = joinMeasures(
    'C5/1 | D5/2 B4 | C5/4 D5 E5 C5 | F5/8 E5 D5 C5 B4 A4 G4 B4',
    'C5/4 r G4 r | C5/2. r/4',
  );
  return buildScore([{ instrument: 'flute', staves: [melody] }], { title: 'Long and Short', tempoBpm: 100 });
}

export function createKeyExample(): Score {
  const openingMeasures = 'G4/4 A4/8 B4/8. C#5/16 B4/8 | A4/4 F#4/8 D4/8. E4/16 F#4/8';
  const melody = joinMeasures(
    'E4/8',
    openingMeasures,
    'G4/4 E4/8 E4/8. D#4/16 E4/8 | F#4/4 D#4/8 B3/4 E4/8',
    openingMeasures,
    'G4/8. F#4/16 E4/8 D#4/8. C#4/16 D#4/8 | E4/2.',
  );
  return buildScore([{ instrument: 'violin', staves: [melody] }], {
    title: 'Greensleeves',
    composer: 'Traditional',
    key: { fifths: 1, mode: 'minor' },
    timeSignature: { numerator: 6, denominator: 8 },
    pickupLength: createFraction(1, 8),
    tempoBpm: 54,
  });
}

export function createTiesExample(): Score {
  const melody = joinMeasures('G4/4 A4/8 B4 C5~/2 | C5/4 3:2[ D5/8 E5 D5 ] C5/4 B4', 'A4/4 F4 G4 B4 | C5/1');
  const score = buildScore([{ instrument: 'oboe', staves: [melody] }], { title: 'One Breath', tempoBpm: 80 });
  const thirdMeasure = createMeasureRange(
    score,
    { firstMeasureIndex: 2, lastMeasureIndex: 2 },
    listStaves(score),
  );
  return toggleSlur(score, thirdMeasure).score;
}

export function createRepeatsExample(): Score {
  const melody = 'G4 B4 D5 B4 | C5 E5 D5 C5 | B4 G4 A4/2 | B4/4 A4 G4/2';
  const score = buildScore([{ instrument: 'flute', staves: [melody] }], {
    title: 'Twice Around',
    key: { fifths: 1, mode: 'major' },
    tempoBpm: 132,
  });
  const withFirstEnding = updateMeasure(score, 2, (measure) => ({
    ...measure,
    voltaPasses: [1],
    repeatCount: 2,
  }));
  return updateMeasure(withFirstEnding, 3, (measure) => ({ ...measure, voltaPasses: [2] }));
}

export function createLyricsExample(): Score {
  const melody = 'C4 C4 G4 G4 | A4 A4 G4/2 | F4/4 F4 E4 E4 | D4 D4 C4/2';
  const score = buildScore([{ instrument: 'voice', staves: [melody] }], {
    title: 'Twinkle, Twinkle, Little Star',
    composer: 'Traditional',
    tempoBpm: 96,
  });
  const cursor = createStartCursor(score, FULL_SCORE_VIEW);
  const typing = { start: cursor.address, previousText: '' };
  const lyricText = 'Twin-kle, twin-kle, lit-tle star, how I won-der what you are.';
  const withLyrics = typeLyrics(score, cursor, { ...typing, verse: 1, text: lyricText }).score;
  // Each space moves on one beat.
  const chordText = 'C    F  C  F  C  G7  C';
  return typeChordSymbols(withLyrics, cursor, { ...typing, isConcertPitch: true, text: chordText }).score;
}

export function createVoicesExample(): Score {
  const rightHand = joinMeasures(
    'E4+G4+C5/2 F4+A4+C5 | D4+G4+B4/2 E4+G4+C5',
    'C5/4 D5 C5 B4 & A4/2 G4 | E4+G4+C5/1',
  );
  const leftHand = 'C3/2 F3 | G3/2 C3 | F3/2 G3 | C3/1';
  return buildScore([{ instrument: 'piano', staves: [rightHand, leftHand] }], {
    title: 'Closing Chords',
    tempoBpm: 84,
  });
}

export function createBandExample(): Score {
  const riff = 'E2/8 E2 G2/4 A2/8 A2 B2/4 | D3/8 B2 A2 G2 E2+B2+E3/2';
  const halfGroove = 'closedHiHat/8 closedHiHat closedHiHat+snare closedHiHat';
  const groove = joinMeasures(
    `${halfGroove} ${halfGroove} & kick/4 r kick r`,
    `${halfGroove} crash/2 & kick/4 r kick/2`,
  );
  return buildScore(
    [
      { ...GUITAR_WITH_TAB, staves: [riff] },
      { instrument: 'drums', staves: [groove] },
    ],
    { title: 'Garage Riff', key: { fifths: 1, mode: 'minor' }, tempoBpm: 104 },
  );
}

export function createTranspositionExample(): Score {
  const staves = ['F4 G4 A4 F4 | A4 Bb4 C5/2'];
  return buildScore(
    [
      { instrument: 'flute', staves },
      { instrument: 'clarinetBb', staves },
      { instrument: 'hornF', staves },
    ],
    { title: 'Frère Jacques', composer: 'Traditional', key: { fifths: -1, mode: 'major' }, tempoBpm: 100 },
  );
}
