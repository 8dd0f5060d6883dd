import fc from 'fast-check';

import { buildScore } from '@/src/score/buildScore';
import { CLEFS } from '@/src/score/clef';
import { createFollowingMeasure } from '@/src/score/measure';
import { FULL_SCORE_VIEW } from '@/src/score/parts';
import { parsePitch } from '@/src/score/pitch';
import type { Measure, MeasureStaff, Score } from '@/src/score/types';
import { updateMeasure, updateStaff } from '@/src/score/update';
import { arbitraryScore } from '@/testing/arbitraryScore';
import { findCollisions } from '@/testing/engraving/collisions';
import { addSpanner, decorate, setMeasure, setNotes } from '@/testing/engraving/decorate';
import { buildMelody, engraveSystems, listSystems, PHONE_WIDTH_SPACES } from '@/testing/engraving/engrave';

import { splitIntoTiles } from '../drawing';
import { createScreenEngraver } from '../screenLayout';
import { createThumbnail } from '../thumbnail';

const MELODY = buildMelody(Array(30).fill('G4/4 A4 B4 C5').join('|'));

/** Returns the indexes of the systems that are new objects after `score` becomes `editedScore`. */
function listChangedSystems(score: Score, editedScore: Score, view = FULL_SCORE_VIEW): number[] {
  const engraver = createScreenEngraver(view, PHONE_WIDTH_SPACES);
  const before = listSystems(engraver.layOut(score));
  return listSystems(engraver.layOut(editedScore)).flatMap((system, index) =>
    system === before[index] ? [] : [index],
  );
}

describe('systems', () => {
  it('sets three measures of quarter notes on a phone system', () => {
    expect(engraveSystems(MELODY, PHONE_WIDTH_SPACES)[1].measures).toHaveLength(3);
  });

  it('finds the system of a measure', () => {
    const layout = createScreenEngraver(FULL_SCORE_VIEW, PHONE_WIDTH_SPACES).layOut(MELODY);

    expect(layout.systems[layout.findSystemIndex(7)]).toMatchObject({
      firstMeasureIndex: 6,
      lastMeasureIndex: 8,
    });
  });

  it('replaces the estimated height of a system with the engraved one', () => {
    const layout = createScreenEngraver(FULL_SCORE_VIEW, PHONE_WIDTH_SPACES).layOut(buildMelody('C8/1'));
    const estimatedHeight = layout.getSystemHeight(0);

    const { height } = layout.getSystem(0);

    expect([estimatedHeight < height, layout.getSystemHeight(0)]).toEqual([true, height]);
  });

  it('widens a system for a measure that is too dense, without collisions', () => {
    const [system] = engraveSystems(buildMelody('G4/64 '.repeat(64)), PHONE_WIDTH_SPACES);

    expect(system.isOverfull).toBe(true);
    expect(system.width).toBeGreaterThan(PHONE_WIDTH_SPACES);
    expect(findCollisions(system.shapes)).toEqual([]);
  });

  it('fits the width while a measure among empty ones is being filled', () => {
    const arbitraryNote = fc.tuple(
      fc.constantFrom('C4', 'F#4', 'Bb4', 'A5'),
      fc.constantFrom('8', '8.', '16', '32', '64'),
    );
    const arbitraryEntry = fc.array(
      arbitraryNote.map((note) => note.join('/')),
      { minLength: 1, maxLength: 5 },
    );
    fc.assert(
      fc.property(arbitraryEntry, fc.integer({ min: 46, max: 70 }), (notes, width) => {
        const systems = engraveSystems(buildMelody(`${notes.join(' ')} ||||||||`), width);

        expect(systems.filter((system) => system.isOverfull)).toHaveLength(0);
      }),
    );
  });

  it('cuts a tall system into tiles that together hold every subpath', () => {
    const [system] = engraveSystems(
      buildScore(Array(12).fill({ instrument: 'violin', staves: ['G4/2 A4'] })),
    );

    const tiles = splitIntoTiles(system, system.width, 40);

    expect(Math.max(...tiles.map(({ height }) => height))).toBeLessThanOrEqual(40);
    expect(new Set(tiles.flatMap(({ inkPath }) => inkPath.split('M')))).toEqual(
      new Set(system.inkPath.split('M')),
    );
  });

  it('makes a thumbnail from the opening alone', () => {
    const laterEdit = decorate(MELODY, setNotes([20, 0], { pitch: parsePitch('D5') }));
    const openingEdit = decorate(MELODY, setNotes([0, 0], { pitch: parsePitch('D5') }));

    expect(createThumbnail(laterEdit)).toEqual(createThumbnail(MELODY));
    expect(createThumbnail(openingEdit)).not.toEqual(createThumbnail(MELODY));
  });
});

describe('after an edit', () => {
  it.each([6, 7, 8])('engraves only the system of a pitch change in measure index %i', (measureIndex) => {
    expect(
      listChangedSystems(MELODY, decorate(MELODY, setNotes([measureIndex, 0], { pitch: parsePitch('D5') }))),
    ).toEqual([2]);
  });

  it('engraves every system that a new line crosses', () => {
    expect(listChangedSystems(MELODY, decorate(MELODY, addSpanner('crescendo', [4, 0], [10, 0])))).toEqual([
      1, 2, 3,
    ]);
  });

  it('engraves the previous system for its courtesy signature', () => {
    const editedScore = decorate(MELODY, setMeasure(6, { timeSignature: { numerator: 2, denominator: 2 } }));

    expect(listChangedSystems(MELODY, editedScore)).toContain(1);
  });

  it('engraves nothing for a change of volume', () => {
    expect(listChangedSystems(MELODY, { ...MELODY, parts: [{ ...MELODY.parts[0], volume: 0.1 }] })).toEqual(
      [],
    );
  });

  it('engraves nothing for a change in a part that is not shown', () => {
    const duet = buildScore([
      { instrument: 'flute', staves: ['C5/1'] },
      { instrument: 'oboe', staves: ['C5/1'] },
    ]);
    const editedDuet = decorate(duet, setNotes([0, 0], { pitch: parsePitch('D5') }));

    expect(listChangedSystems(duet, editedDuet, { partId: duet.parts[1].id, isConcertPitch: false })).toEqual(
      [],
    );
  });

  it('keeps the earlier layout valid', () => {
    const engraver = createScreenEngraver(FULL_SCORE_VIEW, PHONE_WIDTH_SPACES);
    const earlier = engraver.layOut(MELODY);

    listSystems(engraver.layOut(decorate(MELODY, addSpanner('8va', [0, 0], [29, 0]))));

    expect(listSystems(earlier)).toEqual(engraveSystems(MELODY, PHONE_WIDTH_SPACES));
  });
});

describe('incremental layout', () => {
  type Edit = (score: Score, measureIndex: number) => Score;

  const changeMeasure =
    (change: (measure: Measure) => Partial<Measure>): Edit =>
    (score, measureIndex) =>
      updateMeasure(score, measureIndex, (measure) => ({ ...measure, ...change(measure) }));
  const changeStaff =
    (change: (staff: MeasureStaff) => Partial<MeasureStaff>): Edit =>
    (score, measureIndex) =>
      updateMeasure(score, measureIndex, (measure) =>
        updateStaff(measure, { partId: score.parts[0].id, staffIndex: 0 }, (staff) => ({
          ...staff,
          ...change(staff),
        })),
      );
  const replaceMeasure =
    (replace: (measure: Measure) => Measure[]): Edit =>
    (score, measureIndex) => ({
      ...score,
      measures: score.measures.flatMap((measure, index) =>
        index === measureIndex ? replace(measure) : [measure],
      ),
    });

  const EDITS: Record<string, Edit> = {
    clear: changeStaff(() => ({ voices: [], spannerMarkers: undefined })),
    changeClef: changeStaff(({ clef }) => ({ clef: clef.sign === 'C' ? CLEFS.bass : CLEFS.alto })),
    changeKey: changeMeasure(({ key }) => ({ key: { ...key, fifths: key.fifths > 0 ? -5 : 6 } })),
    toggleBreak: changeMeasure(({ hasSystemBreak }) => ({
      hasSystemBreak: hasSystemBreak ? undefined : true,
    })),
    addRepeat: changeMeasure(() => ({ hasRepeatStart: true, repeatCount: 2 })),
    addVolta: changeMeasure(() => ({ voltaPasses: [1] })),
    addFinalBarline: changeMeasure(() => ({ barline: 'final' })),
    insert: replaceMeasure((measure) => [measure, createFollowingMeasure(measure)]),
    remove: replaceMeasure(() => []),
    rename: (score) => ({
      ...score,
      parts: score.parts.map((part) => ({ ...part, shortName: `${part.shortName}x` })),
    }),
  };
  const REPETITION_COUNT = 4;
  const MAX_EDIT_COUNT = 3;

  function repeatScore(score: Score): Score {
    const repetitions = Array.from({ length: REPETITION_COUNT }, (_, repetition) =>
      score.measures.map((measure) => ({ ...measure, id: `${measure.id}-${repetition}` })),
    );
    return { ...score, measures: repetitions.flat() };
  }

  it('equals full layout after any edits and after undoing them', () => {
    const arbitraryEdits = fc.array(fc.tuple(fc.constantFrom(...Object.keys(EDITS)), fc.nat()), {
      minLength: 1,
      maxLength: MAX_EDIT_COUNT,
    });
    fc.assert(
      fc.property(
        arbitraryScore.map(repeatScore),
        arbitraryEdits,
        fc.integer({ min: 40, max: 160 }),
        (original, edits, width) => {
          const engraver = createScreenEngraver(FULL_SCORE_VIEW, width);
          const versions = [original];
          for (const [name, position] of edits) {
            const score = versions[versions.length - 1];
            versions.push(EDITS[name](score, position % score.measures.length));
          }

          for (const score of [...versions, original]) {
            const actual = listSystems(engraver.layOut(score)).map(({ shapes, ...system }) => system);
            expect(actual).toEqual(engraveSystems(score, width).map(({ shapes, ...system }) => system));
          }
        },
      ),
      { numRuns: 25 },
    );
  });
});
