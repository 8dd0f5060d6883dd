import { createId } from '@/src/score/id';
import { INSTRUMENTS } from '@/src/score/instruments';
import { MAX_STAFF_COUNT } from '@/src/score/limits';
import type { Task } from '@/src/score/task';
import { getIntervalUnderClef, UNISON } from '@/src/score/transposition';
import type { InstrumentId, Interval, Part, StaffType } from '@/src/score/types';
import { abbreviateName } from './abbreviateName';
import { createDrumKeyLookup, type GetDrumKey } from './drumKeys';
import type { LossCounter } from './losses';
import { matchInstrument, type InstrumentMatch } from './matchInstrument';
import type { PartHeader } from './readHeader';
import { getStaffValue, type SourcePart } from './sourcePart';
import { getFretboard, getNotationStaffIndexes } from './tablature';

/** A part of the score, and how the content of its file maps to it. */
export interface PartDescription {
  readonly part: Part;
  readonly source: SourcePart;
  /** The staff of the file for each staff of `part`. */
  readonly sourceStaffIndexes: readonly number[];
  /** The verse number of each verse name in the file. */
  readonly verses: ReadonlyMap<string, number>;
  /** Each voice name of the file, with its number of notes and rests on each of the file's staves. */
  readonly voiceUsage: ReadonlyMap<string, readonly number[]>;
  readonly getDrumKey: GetDrumKey | undefined;
  readonly substitution: string | undefined;
}

interface Survey {
  readonly verseNames: Set<string>;
  readonly voiceUsage: Map<string, number[]>;
  readonly instrumentIds: Set<string | undefined>;
  pitchedCount: number;
  unpitchedCount: number;
}

const MEASURES_PER_STEP = 64;

function* surveyNotes(source: SourcePart): Task<Survey> {
  const survey: Survey = {
    verseNames: new Set(),
    voiceUsage: new Map(),
    instrumentIds: new Set(),
    pitchedCount: 0,
    unpitchedCount: 0,
  };
  for (const [index, measure] of source.measures.entries()) {
    for (const { items } of measure.chords) {
      const { voice, staffIndex, isUnpitched, pitch, instrumentId } = items[0];
      if (instrumentId !== undefined) survey.instrumentIds.add(instrumentId);
      const usage = survey.voiceUsage.get(voice) ?? new Array<number>(source.staffCount).fill(0);
      usage[staffIndex]++;
      survey.voiceUsage.set(voice, usage);
      if (isUnpitched) survey.unpitchedCount++;
      else if (pitch) survey.pitchedCount++;
      for (const { lyrics } of items)
        if (lyrics) for (const { verseName } of lyrics) survey.verseNames.add(verseName);
    }
    if (index % MEASURES_PER_STEP === 0) yield index / source.measures.length;
  }
  return survey;
}

/** Takes the number at the end of each name, such as "part1verse2", when those numbers differ. */
function numberVerses(verseNames: ReadonlySet<string>): Map<string, number> {
  const names = [...verseNames];
  const numbers = names.map((name) => Number(/\d{1,2}$/.exec(name)?.[0]));
  const areUsable = numbers.every((number) => number >= 1) && new Set(numbers).size === names.length;
  return new Map(names.map((name, index) => [name, areUsable ? numbers[index] : index + 1]));
}

/**
 * Returns the instrument's own interval when the file spells the same one differently, or shows the
 * instrument's octave through the clef alone.
 */
function getTransposition(source: SourcePart, staffIndex: number, instrument: InstrumentId): Interval {
  const stated = getStaffValue(source.measures[0].transpositions, staffIndex);
  const usual = INSTRUMENTS[instrument].transposition;
  const isShownByClef =
    stated.chromatic === 0 &&
    source.measures[0].clefs.length > 0 &&
    source.measures.every(({ clefs }) =>
      clefs.every(({ clef }) => getIntervalUnderClef(usual, clef).chromatic === 0),
    );
  return stated.chromatic === usual.chromatic || isShownByClef ? usual : stated;
}

function getStaffType(source: SourcePart, staffCount: number, isPercussion: boolean): StaffType {
  if (isPercussion) return 'percussion';
  if (source.tabStaffIndexes.size > 0) return 'tabLinked';
  return staffCount > 1 ? 'grand' : 'standard';
}

/** A player who doubles, or turns to pizzicato, has notes that name different instruments. */
function countSoundChanges({ instruments }: PartHeader, usedIds: ReadonlySet<string | undefined>): number {
  const usedInstruments = instruments.filter(({ id }, index) => index === 0 || usedIds.has(id));
  return new Set(usedInstruments.map(({ sound, midiProgram }) => midiProgram ?? sound)).size - 1;
}

function getNames(header: PartHeader, match: InstrumentMatch): Pick<Part, 'name' | 'shortName'> {
  const name = header.name || INSTRUMENTS[match.instrument].name;
  return { name, shortName: header.shortName || abbreviateName(name, match) };
}

export function* describePart(
  header: PartHeader,
  source: SourcePart,
  losses: LossCounter,
): Task<PartDescription> {
  const survey = yield* surveyNotes(source);
  const notationStaffIndexes = getNotationStaffIndexes(source);
  if (notationStaffIndexes.length > MAX_STAFF_COUNT) losses.add('extraStaff');
  const sourceStaffIndexes = notationStaffIndexes.slice(0, MAX_STAFF_COUNT);
  const staffCount = sourceStaffIndexes.length;
  const hasTab = source.tabStaffIndexes.size > 0;
  const openingClefs = source.measures[0].clefs;
  const hasDrumClef = openingClefs.length > 0 && openingClefs.every(({ clef }) => clef.sign === 'percussion');
  const isPercussion = hasDrumClef || survey.unpitchedCount > survey.pitchedCount;
  const match: InstrumentMatch = isPercussion
    ? { instrument: 'drums', isSubstitute: false }
    : matchInstrument(header, {
        hasLyrics: survey.verseNames.size > 0,
        hasTab,
        staffCount,
        transposition: getStaffValue(source.measures[0].transpositions, sourceStaffIndexes[0]),
      });
  if (!isPercussion) losses.add('instrumentChange', countSoundChanges(header, survey.instrumentIds));
  const { instrument } = match;
  const hasFretboard = !isPercussion && (hasTab || instrument === 'guitar' || source.tuning !== undefined);
  const part: Part = {
    id: createId(),
    instrument,
    ...getNames(header, match),
    transposition: isPercussion ? UNISON : getTransposition(source, sourceStaffIndexes[0], instrument),
    staffType: getStaffType(source, staffCount, isPercussion),
    staffCount,
    ...(hasFretboard && { fretboard: getFretboard(source) }),
    isMuted: false,
    isSolo: false,
    volume: header.volume,
  };
  const sourceName = header.name || header.instruments[0]?.name || 'An unnamed part';
  return {
    part,
    source,
    sourceStaffIndexes,
    verses: numberVerses(survey.verseNames),
    voiceUsage: survey.voiceUsage,
    getDrumKey: isPercussion ? createDrumKeyLookup(header) : undefined,
    substitution: match.isSubstitute ? `${sourceName} plays as ${INSTRUMENTS[instrument].name}` : undefined,
  };
}

/** Returns the staff of the part that shows the file's staff `sourceStaffIndex`. */
export function getStaffIndex({ sourceStaffIndexes }: PartDescription, sourceStaffIndex: number): number {
  let staffIndex = sourceStaffIndexes.length - 1;
  while (staffIndex > 0 && sourceStaffIndexes[staffIndex] > sourceStaffIndex) staffIndex--;
  return staffIndex;
}
