import fc from 'fast-check';

import { convertToNumber } from '@/src/score/fraction';
import { getEventLength } from '@/src/score/measure';
import { FULL_SCORE_VIEW } from '@/src/score/parts';
import { getSoundingKey } from '@/src/score/pitch';
import type { Score } from '@/src/score/types';
import { arbitraryScore } from '@/testing/arbitraryScore';

import { applyCommand } from '../command';
import { setTimeSignature } from '../commands/signatures';
import { createStartCursor } from '../selection';

const TICKS_PER_WHOLE_NOTE = 1e6;

const arbitraryTimeSignature = fc.record({
  numerator: fc.integer({ min: 1, max: 12 }),
  denominator: fc.constantFrom(2, 4, 8),
});

function listStaffMeasures(score: Score) {
  return score.measures.flatMap((measure) =>
    score.parts.flatMap((part) =>
      measure.parts[part.id].staves.map((staff) => ({ measure, partId: part.id, staff })),
    ),
  );
}

/** Returns for how long each key of each voice sounds in all. */
function sumSoundingTicks(score: Score): Map<string, number> {
  const lengths = new Map<string, number>();
  for (const { measure, partId, staff } of listStaffMeasures(score)) {
    for (const { number, events } of staff.voices) {
      for (const event of events) {
        for (const key of event.notes.map((note) => `${partId} ${number} ${getSoundingKey(note)}`)) {
          lengths.set(key, (lengths.get(key) ?? 0) + convertToNumber(getEventLength(event, measure)));
        }
      }
    }
  }
  return new Map(
    [...lengths].map(([key, length]) => [key, Math.round(length * TICKS_PER_WHOLE_NOTE + 0.01)]),
  );
}

function listSpannerIds(score: Score): string[] {
  return listStaffMeasures(score).flatMap(({ staff }) => (staff.spannerMarkers ?? []).map(({ id }) => id));
}

/** Counts only the spanners of `spannerIds`, since an interrupted tie adds a slur. */
function listMarkNames(score: Score, spannerIds: readonly string[]): string[] {
  const staves = listStaffMeasures(score).map(({ staff }) => staff);
  const events = staves.flatMap((staff) => staff.voices).flatMap((voice) => voice.events);
  return [
    ...score.measures.flatMap((measure) => [
      ...(measure.directions ?? []).map(({ kind }) => kind),
      ...(measure.navigationMarks ?? []),
      ...[measure.hasRepeatStart && 'repeatStart', measure.repeatCount && 'repeatEnd', measure.barline],
    ]),
    ...staves
      .flatMap((staff) => [
        ...(staff.directions ?? []),
        ...(staff.spannerMarkers ?? []).filter(({ id }) => spannerIds.includes(id)),
      ])
      .map(({ kind }) => kind),
    ...events.flatMap((event) => [
      ...(event.articulations ?? []),
      ...(event.ornaments ?? []),
      ...(event.lyrics ?? []).map((lyric) => lyric.text),
      ...[
        event.hasFermata && 'fermata',
        event.graceNotes && 'grace',
        event.trailingGraceNotes && 'trailingGrace',
      ],
    ]),
  ]
    .filter((name) => typeof name === 'string')
    .sort();
}

function checkRebarring(check: (before: Score, after: Score) => void): void {
  fc.assert(
    fc.property(arbitraryScore, arbitraryTimeSignature, (score, timeSignature) => {
      const selection = createStartCursor(score, FULL_SCORE_VIEW);
      const result = applyCommand({ score, selection }, setTimeSignature, timeSignature);
      fc.pre('score' in result);
      check(score, result.score);
    }),
  );
}

it('loses no note when it re-bars any score', () => {
  checkRebarring((before, after) => expect(sumSoundingTicks(after)).toEqual(sumSoundingTicks(before)));
});

it('loses no mark when it re-bars any score', () => {
  checkRebarring((before, after) =>
    expect(listMarkNames(after, listSpannerIds(before))).toEqual(
      listMarkNames(before, listSpannerIds(before)),
    ),
  );
});
