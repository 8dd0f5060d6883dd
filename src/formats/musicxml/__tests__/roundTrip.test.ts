import fc from 'fast-check';
import { getClefAt } from '@/src/score/clef';
import { convertToNumber } from '@/src/score/fraction';
import { getEventLength } from '@/src/score/measure';
import { getSoundingKey } from '@/src/score/pitch';
import { completeTask } from '@/src/score/task';
import { getIntervalUnderClef, getStaffNotation, transposePitch } from '@/src/score/transposition';
import type { Chord, Measure, MeasureStaff, Part, Score, ScoreEvent } from '@/src/score/types';
import { arbitraryEditedScore } from '@/testing/arbitraryEditedScore';
import { arbitraryScore } from '@/testing/arbitraryScore';
import { importFile } from '@/testing/formats/musicXmlText';
import { exportMusicXml } from '../export/exportMusicXml';

interface StaffLocation {
  readonly part: Part;
  readonly measure: Measure;
  readonly measureIndex: number;
  readonly staff: MeasureStaff;
  readonly staffIndex: number;
}

const RUN_COUNT = 40;

/** XML cannot hold them, so the export leaves them out. */
function removeUnpairedSurrogates(score: Score): Score {
  return JSON.parse(JSON.stringify(score).replace(/\\ud[89a-f]\w\w/g, '')) as Score;
}

function mapStaves<Value>(
  part: Part,
  score: Score,
  describeStaff: (location: StaffLocation) => Value,
): Value[] {
  return score.measures.flatMap((measure, measureIndex) =>
    measure.parts[part.id].staves.map((staff, staffIndex) =>
      describeStaff({ part, measure, measureIndex, staff, staffIndex }),
    ),
  );
}

/** Returns the items of each part as sorted text, since the order of simultaneous items has no meaning. */
function listByPart(score: Score, describeStaff: (location: StaffLocation) => object[]): string[][] {
  const formatItem = (item: object) =>
    JSON.stringify(item, (_key, value: unknown) => {
      const isRecord = typeof value === 'object' && value !== null && !Array.isArray(value);
      return isRecord ? Object.fromEntries(Object.entries(value).sort()) : value;
    });
  return score.parts.map((part) => mapStaves(part, score, describeStaff).flat().map(formatItem).sort());
}

/** A voice that lies wholly on another staff becomes a voice of that staff, so notes are listed by where they show. */
function describeChord(
  chord: Chord,
  event: ScoreEvent,
  { part, measure, staffIndex }: StaffLocation,
): object {
  const notes = chord.notes.map(({ pitch, displayStaffIndex = staffIndex, string, fret, ...note }) => {
    const { interval } = getStaffNotation(measure, part, displayStaffIndex, false);
    const clef = getClefAt(measure.parts[part.id].staves[displayStaffIndex], event.offset);
    const writtenPitch = transposePitch(pitch, getIntervalUnderClef(interval, clef));
    // The export gives every note of a TAB a string.
    const position = part.staffType === 'tabLinked' ? {} : { string, fret };
    return {
      ...note,
      ...position,
      displayStaffIndex,
      // MusicXML cannot spell a pitch below C0 or above B9.
      writtenPitch: writtenPitch.octave > 0 && writtenPitch.octave < 9 && writtenPitch,
      soundingKey: getSoundingKey({ ...note, pitch }),
    };
  });
  return { ...chord, notes };
}

function describeEvents(location: StaffLocation): object[] {
  const { staff, measure, measureIndex } = location;
  const events = staff.voices.flatMap((voice) => voice.events);
  // The export writes out the rests that pad the first voice.
  return events
    .filter((event) => event.notes.length > 0 || event.hasFermata)
    .map((event) => ({
      ...describeChord(event, event, location),
      measureIndex,
      length: getEventLength(event, measure),
      graceNotes: event.graceNotes?.map((graceNote) => describeChord(graceNote, event, location)),
      trailingGraceNotes: event.trailingGraceNotes?.map((graceNote) =>
        describeChord(graceNote, event, location),
      ),
    }));
}

function describeSpanners(part: Part, score: Score): string[] {
  const markers = mapStaves(part, score, ({ staff, measureIndex }) =>
    (staff.spannerMarkers ?? []).map((marker) => ({ ...marker, measureIndex })),
  ).flat();
  const formatMarker = ({ measureIndex, offset, graceIndex, placement }: (typeof markers)[number]) =>
    [measureIndex, convertToNumber(offset), graceIndex, placement].join();
  const starts = markers.filter(({ edge }) => edge === 'start');
  return starts
    .map((start) => {
      const ends = markers.filter(({ id, edge }) => id === start.id && edge === 'end');
      return [start.kind, formatMarker(start), ...ends.map(formatMarker)].join(' ');
    })
    .sort();
}

describe.each([
  ['a random score', arbitraryScore],
  ['an edited template', arbitraryEditedScore],
])('%s that is exported and imported', (_name, arbitrary) => {
  function expectRoundTripToKeep(describeScore: (score: Score) => unknown): void {
    const property = fc.property(arbitrary.map(removeUnpairedSurrogates), (score) => {
      const imported = importFile(completeTask(exportMusicXml(score, null))).score;

      expect(describeScore(imported)).toEqual(describeScore(score));
    });
    fc.assert(property, { numRuns: RUN_COUNT, endOnFailure: true });
  }

  it('keeps its title and composer', () => {
    expectRoundTripToKeep(({ title, composer }) => ({ title, composer }));
  });

  it('keeps its parts', () => {
    expectRoundTripToKeep(({ parts }) =>
      parts.map(({ id, isMuted, isSolo, transposition, ...part }) => part),
    );
  });

  it('keeps every note with its pitch, timing, marks and lyrics', () => {
    expectRoundTripToKeep((score) => listByPart(score, describeEvents));
  });

  it('keeps its tuplets', () => {
    expectRoundTripToKeep((score) =>
      listByPart(score, ({ staff, measureIndex }) =>
        staff.voices.flatMap(({ tuplets = [] }) => tuplets.map((tuplet) => ({ ...tuplet, measureIndex }))),
      ),
    );
  });

  it('keeps its slurs and lines', () => {
    expectRoundTripToKeep((score) => score.parts.map((part) => describeSpanners(part, score)));
  });

  it('keeps its clefs and written keys', () => {
    expectRoundTripToKeep((score) =>
      listByPart(score, ({ part, measure, measureIndex, staff: { clef, clefChanges }, staffIndex }) => [
        {
          measureIndex,
          staffIndex,
          clef,
          clefChanges,
          fifths: getStaffNotation(measure, part, staffIndex, false).keyFifths,
        },
      ]),
    );
  });

  it('keeps its dynamics, chord symbols and texts', () => {
    expectRoundTripToKeep((score) =>
      listByPart(score, ({ staff: { directions = [] }, measureIndex, staffIndex }) =>
        directions.map((direction) => ({ ...direction, measureIndex, staffIndex })),
      ),
    );
  });

  it('keeps its meters, repeats, jumps, barlines and tempos', () => {
    expectRoundTripToKeep(({ measures }) =>
      measures.map(({ id, key, parts, barline, hasSystemBreak, ...measure }, index) =>
        index < measures.length - 1
          ? { ...measure, barline, hasSystemBreak }
          : { ...measure, barline: barline ?? 'final' },
      ),
    );
  });
});
