import { transposeChordSymbol } from '@/src/score/chordSymbol';
import { areClefsEqual, CLEFS } from '@/src/score/clef';
import { areFractionsEqual, compareFractions, getEarlier } from '@/src/score/fraction';
import { getMeasureLength } from '@/src/score/measure';
import type { Task } from '@/src/score/task';
import { getStaffNotation } from '@/src/score/transposition';
import type { Clef, ClefChange, Fraction, MeasureStaff, StaffDirection, Voice } from '@/src/score/types';
import { assignVoices, findHomeSlots, type AssignedVoice, type VoiceSlot } from './assignVoices';
import { attachGraceChords } from './attachGraceChords';
import { getConcertInterval, type MeasureContext } from './buildChord';
import type { Frame } from './buildFrames';
import { buildVoice } from './buildVoice';
import { markCourtesyAccidentals } from './courtesyAccidentals';
import { getStaffIndex, type PartDescription } from './describePart';
import type { Mutable } from './items';
import { findKeyOverride, findTransposition } from './keys';
import type { LossCounter } from './losses';
import { getStaffValue, isRest, type SourceChord, type SourceMeasure } from './sourcePart';
import { SpannerLinker } from './spannerLinker';

const MEASURES_PER_STEP = 4;

/** A staff that only rests has no voices in the model. */
function isPlainMeasureRest({ events }: Voice): boolean {
  const { offset, duration, notes, isMeasureRest, ...marks } = events[0];
  return isMeasureRest === true && Object.keys(marks).length === 0;
}

function addDirection(staff: Mutable<MeasureStaff>, direction: StaffDirection): void {
  staff.directions = [...(staff.directions ?? []), direction].sort((left, right) =>
    compareFractions(left.offset, right.offset),
  );
}

/** Builds the measures of one part in order, since clefs and spanners carry from one to the next. */
class PartBuilder {
  readonly linker: SpannerLinker;
  private readonly homeSlots: ReadonlyMap<string, VoiceSlot>;
  /** The clef in force on each staff. */
  private readonly clefs: Clef[];

  constructor(
    private readonly description: PartDescription,
    private readonly losses: LossCounter,
  ) {
    this.linker = new SpannerLinker(losses);
    this.homeSlots = findHomeSlots(description);
    this.clefs = description.sourceStaffIndexes.map((_, staffIndex) => {
      if (description.getDrumKey) return CLEFS.percussion;
      return staffIndex === 0 ? CLEFS.treble : CLEFS.bass;
    });
  }

  buildMeasure(frame: Frame, measureIndex: number): void {
    const { description, losses } = this;
    const source = description.source.measures[measureIndex];
    const length = getMeasureLength(frame);
    const staves = this.addEmptyStaves(frame, measureIndex);
    const intervals = staves.map(
      (_, staffIndex) => getStaffNotation(frame, description.part, staffIndex, false).interval,
    );
    const context: MeasureContext = { description, measureIndex, staves, intervals, losses };
    markCourtesyAccidentals(source);
    attachGraceChords(source.chords, length, losses);
    for (const assigned of assignVoices(source.chords, length, this.homeSlots, description, losses)) {
      const staff = staves[assigned.staffIndex];
      staff.voices = [...staff.voices, buildVoice(assigned, context)];
      for (const chord of assigned.chords) this.addAttachments(chord, assigned, context);
    }
    this.addMarkings(source, length, context);
    this.linker.finishMeasure();
    for (const staff of staves) {
      if (staff.voices.length === 1 && isPlainMeasureRest(staff.voices[0])) staff.voices = [];
      if (description.getDrumKey) {
        staff.clef = CLEFS.percussion;
        delete staff.clefChanges;
      }
    }
  }

  private addEmptyStaves(frame: Frame, measureIndex: number): Mutable<MeasureStaff>[] {
    const { part, source, sourceStaffIndexes, getDrumKey } = this.description;
    const measure = source.measures[measureIndex];
    const concertFifths = frame.key.fifths;
    const transposition = getDrumKey
      ? part.transposition
      : findTransposition(this.description, measureIndex, concertFifths);
    const staves = sourceStaffIndexes.map((sourceStaffIndex, staffIndex) => {
      const staff = this.createStaff(measure, staffIndex, getMeasureLength(frame));
      const override = findKeyOverride(
        getStaffValue(measure.keys, sourceStaffIndex).fifths,
        transposition,
        concertFifths,
      );
      if (override !== undefined && !getDrumKey) staff.keyOverrideFifths = override;
      return staff;
    });
    frame.parts[part.id] = transposition === part.transposition ? { staves } : { staves, transposition };
    return staves;
  }

  private createStaff(source: SourceMeasure, staffIndex: number, length: Fraction): Mutable<MeasureStaff> {
    const staff: Mutable<MeasureStaff> = { clef: this.clefs[staffIndex], voices: [] };
    if (source.clefs.length === 0) return staff;
    const sourceClefs = source.clefs
      .filter((change) => change.staffIndex === this.description.sourceStaffIndexes[staffIndex])
      .sort((left, right) => compareFractions(left.offset, right.offset));
    const changes: ClefChange[] = [];
    sourceClefs.forEach(({ offset, clef }, index) => {
      const isReplaced =
        index + 1 < sourceClefs.length && areFractionsEqual(sourceClefs[index + 1].offset, offset);
      if (isReplaced || areClefsEqual(clef, this.clefs[staffIndex])) return;
      this.clefs[staffIndex] = clef;
      if (offset.numerator === 0) staff.clef = clef;
      else if (compareFractions(offset, length) < 0) changes.push({ offset, clef });
    });
    if (changes.length > 0) staff.clefChanges = changes;
    return staff;
  }

  /** Adds the slurs and dynamics that the file attaches to the notes of `chord` and of its grace notes. */
  private addAttachments(chord: SourceChord, voice: AssignedVoice, context: MeasureContext): void {
    const { graceChords, trailingGraceChords, offset } = chord;
    const graceCount = graceChords?.length ?? 0;
    graceChords?.forEach((grace, index) =>
      this.addChordAttachments(grace, offset, index - graceCount, index, voice, context),
    );
    this.addChordAttachments(chord, offset, 0, undefined, voice, context);
    trailingGraceChords?.forEach((grace, index) =>
      this.addChordAttachments(grace, offset, index + 1, graceCount + index, voice, context),
    );
  }

  private addChordAttachments(
    chord: SourceChord,
    offset: Fraction,
    order: number,
    graceIndex: number | undefined,
    { staffIndex, number: voiceNumber }: AssignedVoice,
    { staves, measureIndex, description }: MeasureContext,
  ): void {
    for (const { notations, staffIndex: sourceStaffIndex } of chord.items) {
      if (!notations) continue;
      for (const dynamic of notations.dynamics ?? []) {
        addDirection(staves[getStaffIndex(description, sourceStaffIndex)], { ...dynamic, offset });
      }
      if (isRest(chord)) continue;
      for (const end of notations.slurs ?? []) {
        this.linker.add({
          end,
          staff: staves[staffIndex],
          staffIndex,
          measureIndex,
          offset,
          voiceNumber,
          graceIndex,
          order,
        });
      }
    }
  }

  private addMarkings(source: SourceMeasure, length: Fraction, context: MeasureContext): void {
    const { staves, intervals, measureIndex, description } = context;
    for (const { marking, offset: statedOffset, staffIndex: sourceStaffIndex } of source.markings) {
      const offset = getEarlier(statedOffset, length);
      const staffIndex = getStaffIndex(description, sourceStaffIndex);
      const staff = staves[staffIndex];
      if (marking.kind === 'line') {
        this.linker.add({ end: marking.end, staff, staffIndex, measureIndex, offset, order: 0 });
      } else if (marking.kind === 'chordSymbol') {
        const interval = getConcertInterval(
          getStaffValue(source.transpositions, sourceStaffIndex),
          intervals[staffIndex],
        );
        addDirection(staff, { ...marking, offset, symbol: transposeChordSymbol(marking.symbol, interval) });
      } else if (marking.kind === 'dynamic' || marking.kind === 'text') {
        addDirection(staff, { ...marking, offset });
      }
    }
  }
}

/** Adds the content of one part to every frame. */
export function* buildPart(
  description: PartDescription,
  frames: readonly Frame[],
  losses: LossCounter,
): Task<void> {
  const builder = new PartBuilder(description, losses);
  for (let index = 0; index < frames.length; index++) {
    builder.buildMeasure(frames[index], index);
    if (index % MEASURES_PER_STEP === 0) yield index / frames.length;
  }
  builder.linker.finishPart();
}
