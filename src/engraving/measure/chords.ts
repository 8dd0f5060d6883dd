import { getClefAt, getStaffPosition } from '@/src/score/clef';
import { getFlagCount } from '@/src/score/duration';
import { convertToNumber } from '@/src/score/fraction';
import { getEventLength } from '@/src/score/measure';
import { padVoice } from '@/src/score/rhythm';
import { getIntervalUnderClef, transposePitch, type StaffNotation } from '@/src/score/transposition';
import type { Chord, MeasureStaff, ScoreEvent, Voice } from '@/src/score/types';

import { getGlyph } from '../figures/glyphs';
import { getNoteheadName, REST_GLYPHS } from '../figures/noteGlyphs';
import { convertPositionToY } from '../figures/signatureFigures';
import { UP } from '../side';
import { SCALE } from '../style';
import { findOctaveShifts, getOctaveShiftSteps, type OctaveShift } from './octaveShifts';
import type { ChordLayout, NoteLayout, PartInput, VoiceLayout } from './types';

const NONE: readonly never[] = [];

export function isGrace(chord: ChordLayout): boolean {
  return chord.graceIndex !== undefined;
}

/** Unlike `role`, this also classifies the notes that a grace chord has on another staff. */
export function isLeadingGrace({ graceIndex = Infinity, event }: ChordLayout): boolean {
  return graceIndex < (event.graceNotes?.length ?? 0);
}

/** Turns the events of one part in one measure into chords at their staff positions. */
export class ChordCollector {
  readonly chords: ChordLayout[] = [];
  readonly voices: VoiceLayout[] = [];
  private readonly staves: readonly MeasureStaff[];
  private readonly octaveShifts: readonly OctaveShift[];
  private staffIndex = 0;
  private voiceNumber = 1;

  constructor(
    private readonly input: PartInput,
    private readonly notations: readonly StaffNotation[],
  ) {
    this.staves = input.measure.parts[input.part.id].staves;
    this.octaveShifts = findOctaveShifts(this.staves, input.context);
    for (let staffIndex = 0; staffIndex < this.staves.length; staffIndex++) {
      for (const voice of this.staves[staffIndex].voices) this.collectVoice(staffIndex, voice);
    }
    for (let staffIndex = 0; staffIndex < this.staves.length; staffIndex++) {
      if (this.needsMeasureRest(staffIndex)) this.collectVoice(staffIndex, undefined);
    }
  }

  /** An empty first voice rests, unless the staff shows nothing but notes of another staff. */
  private needsMeasureRest(staffIndex: number): boolean {
    const { voices } = this.staves[staffIndex];
    if (voices.length > 0) return voices[0].number !== 1;
    return !this.chords.some((chord) => chord.staffIndex === staffIndex);
  }

  private collectVoice(staffIndex: number, voice: Voice | undefined): void {
    const { measure, metricOffset } = this.input;
    this.staffIndex = staffIndex;
    this.voiceNumber = voice?.number ?? 1;
    const events = voice && voice.number > 1 ? voice.events : padVoice(voice, measure, metricOffset);
    const chords: ChordLayout[] = [];
    for (const event of events) {
      if (!event.isHidden) chords.push(this.collectEvent(event));
    }
    if (chords.length === 0) return;
    this.voices.push({ staffIndex, number: this.voiceNumber, chords, tuplets: voice?.tuplets ?? NONE });
  }

  private collectEvent(event: ScoreEvent): ChordLayout {
    const chord = this.collectChord(event, event, 'event', undefined);
    if (event.graceNotes || event.trailingGraceNotes) {
      const { graceNotes = NONE, trailingGraceNotes = NONE } = event;
      chord.graceChords = [...graceNotes, ...trailingGraceNotes].map((graceNote, index) =>
        this.collectChord(graceNote, event, index < graceNotes.length ? 'grace' : 'trailingGrace', index),
      );
    }
    return chord;
  }

  private collectChord(
    source: Chord,
    event: ScoreEvent,
    role: ChordLayout['role'],
    graceIndex: number | undefined,
  ): ChordLayout {
    if (this.staves.length === 1 || source.notes.every((note) => note.displayStaffIndex === undefined)) {
      return this.addChord(source, event, role, graceIndex, this.staffIndex);
    }
    const staffIndexes = new Set(source.notes.map((note) => note.displayStaffIndex ?? this.staffIndex));
    const [firstStaffIndex] = staffIndexes;
    const mainStaffIndex = staffIndexes.has(this.staffIndex) ? this.staffIndex : firstStaffIndex;
    staffIndexes.delete(mainStaffIndex);
    const chord = this.addChord(source, event, role, graceIndex, mainStaffIndex);
    chord.splitChords = [...staffIndexes].map((index) =>
      this.addChord(source, event, 'split', graceIndex, index),
    );
    return chord;
  }

  private addChord(
    source: Chord,
    event: ScoreEvent,
    role: ChordLayout['role'],
    graceIndex: number | undefined,
    staffIndex: number,
  ): ChordLayout {
    const time = convertToNumber(event.offset);
    const scale = graceIndex !== undefined ? SCALE.grace : event.isCue ? SCALE.cue : 1;
    const isMeasureRest = source === event && event.isMeasureRest === true;
    const base = isMeasureRest ? 'whole' : source.duration.base;
    const rest = source.notes.length === 0 ? getGlyph(REST_GLYPHS[base], scale) : undefined;
    const notes = rest ? NONE : this.createNotes(source, event, staffIndex, time, scale);
    let width = rest ? rest.right : 0;
    for (let index = 0; index < notes.length; index++) width = Math.max(width, notes[index].head.right);
    const hasStem = !rest && role !== 'split' && base !== 'whole' && base !== 'breve';
    const chord: ChordLayout = {
      index: this.chords.length,
      role,
      source,
      event,
      graceIndex,
      voiceNumber: this.voiceNumber,
      voiceStaffIndex: this.staffIndex,
      staffIndex,
      time,
      length: convertToNumber(getEventLength(event, this.input.measure)),
      scale,
      notes,
      rest,
      isCentered: isMeasureRest && !this.staves[staffIndex].clefChanges,
      width,
      hasStem,
      flagCount: hasStem ? getFlagCount(base) : 0,
      splitChords: NONE,
      graceChords: NONE,
      beamedRests: NONE,
      lyrics: NONE,
      columnTime: time,
      direction: UP,
      isPolyphonic: false,
      isBeamed: false,
      x: 0,
      restY: 0,
      dotX: 0,
      arpeggioX: 0,
    };
    this.chords.push(chord);
    return chord;
  }

  private createNotes(
    source: Chord,
    event: ScoreEvent,
    staffIndex: number,
    time: number,
    scale: number,
  ): NoteLayout[] {
    const staff = this.staves[staffIndex];
    const clef = staff.clefChanges ? getClefAt(staff, event.offset) : staff.clef;
    const interval = getIntervalUnderClef(this.notations[staffIndex].interval, clef);
    const shiftSteps = getOctaveShiftSteps(this.octaveShifts, staffIndex, time);
    const notes: NoteLayout[] = [];
    for (let index = 0; index < source.notes.length; index++) {
      const note = source.notes[index];
      if ((note.displayStaffIndex ?? this.staffIndex) !== staffIndex) continue;
      const writtenPitch = transposePitch(note.pitch, interval);
      const position = getStaffPosition(writtenPitch, clef) + shiftSteps;
      const headName = getNoteheadName(source.duration.base, note.notehead);
      notes.push({
        note,
        noteIndex: source === event ? index : undefined,
        writtenPitch,
        position,
        y: convertPositionToY(position),
        headName,
        head: getGlyph(headName, scale),
        headOffset: 0,
        accidental: undefined,
        accidentalX: 0,
        dotY: undefined,
        isTieEnd: false,
        tab: undefined,
        isUnplayable: false,
      });
    }
    // Transposition can respell a note past its neighbour.
    return notes.length > 1 ? notes.sort((lower, upper) => lower.position - upper.position) : notes;
  }
}
