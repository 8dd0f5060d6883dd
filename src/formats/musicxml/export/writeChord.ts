import { getFretPositions } from '@/src/score/fretboard';
import { MAX_ALTER, MAX_VOICE_COUNT } from '@/src/score/limits';
import { getMidiKey, getSoundingKey, parsePitch } from '@/src/score/pitch';
import { transposePitch } from '@/src/score/transposition';
import type { GraceNote, Interval, Note, Pitch, ScoreEvent } from '@/src/score/types';
import { NOTEHEAD_NAMES } from '../vocabulary';
import type { EngravedChord } from './engravedChords';
import { getInstrumentId, type PartPlan } from './partPlan';
import { createStaffNode } from './writeAttributes';
import { createChordMarks, createLyric, createTechniques } from './writeNotations';
import { createGroup, createNode, repeatNode, type XmlChild, type XmlNode } from './xmlNode';

/** An event or one of its grace notes, with everything that depends on its surroundings. */
interface ChordRequest {
  readonly plan: PartPlan;
  readonly chord: GraceNote;
  readonly event: ScoreEvent;
  /** The `<grace>` of a grace note, or the `<duration>` of an event. */
  readonly timing: { readonly grace: XmlNode } | { readonly duration: XmlNode };
  /** The staff of the voice in the file. */
  readonly staffIndex: number;
  readonly voiceNumber: number;
  /** The TAB copy of a chord has strings and frets, and none of its marks. */
  readonly isTab: boolean;
  /** From concert pitch to the pitch in the file, on each notation staff. */
  readonly intervals: readonly Interval[];
  readonly engraved: EngravedChord | undefined;
  /** The sounding keys at which a tie ends. */
  readonly tiedKeys: readonly number[];
  readonly tupletEnds: readonly XmlNode[];
  readonly slurEnds: readonly XmlNode[];
}

/** From a double flat to a double sharp. */
const ACCIDENTAL_NAMES = ['flat-flat', 'flat', 'natural', 'sharp', 'double-sharp'];
const LOWEST_PITCH = parsePitch('C0');
const HIGHEST_PITCH = parsePitch('B9');

export function createVoiceNode(staffIndex: number, voiceNumber: number): XmlNode {
  return createNode('voice', staffIndex * MAX_VOICE_COUNT + voiceNumber);
}

/** The schema limits `<octave>` but not `<alter>`, so a pitch beyond it is an alteration of the nearest step. */
function spellWithinRange(pitch: Pitch): Pitch {
  if (pitch.octave >= LOWEST_PITCH.octave && pitch.octave <= HIGHEST_PITCH.octave) return pitch;
  const nearest = pitch.octave < LOWEST_PITCH.octave ? LOWEST_PITCH : HIGHEST_PITCH;
  return { ...nearest, alter: getMidiKey(pitch) - getMidiKey(nearest) };
}

function createPitch({ step, alter, octave }: Pitch, isDrum: boolean): XmlNode {
  if (isDrum)
    return createNode('unpitched', [createNode('display-step', step), createNode('display-octave', octave)]);
  return createNode('pitch', [
    createNode('step', step),
    alter !== 0 && createNode('alter', alter),
    createNode('octave', octave),
  ]);
}

function createAccidental({ courtesyAccidental }: Note, { alter }: Pitch): XmlChild {
  if (Math.abs(alter) > MAX_ALTER) return undefined;
  return createNode('accidental', ACCIDENTAL_NAMES[alter + MAX_ALTER], {
    cautionary: courtesyAccidental !== undefined && 'yes',
    parentheses: courtesyAccidental === 'parenthesized' && 'yes',
  });
}

function createFretNodes(note: Note, { plan: { part }, isTab, engraved }: ChordRequest): XmlNode[] {
  if (!part.fretboard || isTab !== (part.staffType === 'tabLinked')) return [];
  const string = note.string ?? engraved?.tabStrings.get(note);
  const position = getFretPositions(part.fretboard, getMidiKey(note.pitch)).find(
    (other) => other.string === string,
  );
  return position ? [createNode('string', position.string), createNode('fret', position.fret)] : [];
}

function createNotations(
  note: Note | undefined,
  isFirst: boolean,
  tieTypes: readonly string[],
  request: ChordRequest,
): XmlChild {
  const { chord, isTab } = request;
  const hasChordMarks = isFirst && !isTab;
  const { arpeggio } = chord;
  return createGroup('notations', [
    ...tieTypes.map((type) => createNode('tied', [], { type })),
    ...(isFirst ? [...request.slurEnds, ...request.tupletEnds] : []),
    ...(hasChordMarks ? createChordMarks(chord) : []),
    createGroup('technical', [
      ...(hasChordMarks ? createTechniques(chord) : []),
      !isTab && note?.fingering !== undefined && createNode('fingering', note.fingering),
      ...(note ? createFretNodes(note, request) : []),
    ]),
    arpeggio && createNode('arpeggiate', [], { direction: arpeggio !== 'plain' && arpeggio }),
  ]);
}

function createNote(note: Note | undefined, isFirst: boolean, request: ChordRequest): XmlNode {
  const { plan, chord, event, timing, isTab, engraved } = request;
  const { base, dots, tuplet } = chord.duration;
  const isEvent = 'duration' in timing;
  const isMeasureRest = isEvent && event.isMeasureRest;
  const isCue = isEvent && event.isCue;
  const staffIndex = isTab ? request.staffIndex : (note?.displayStaffIndex ?? request.staffIndex);
  const pitch =
    note && spellWithinRange(transposePitch(note.pitch, request.intervals[isTab ? 0 : staffIndex]));
  const isTieEnd = note && request.tiedKeys.includes(getSoundingKey(note));
  const tieTypes = [...(isTieEnd ? ['stop'] : []), ...(note?.tieNext || note?.hasOpenTie ? ['start'] : [])];
  const hasAccidental =
    note && pitch && !isTab && (note.courtesyAccidental || engraved?.notesWithAccidental.has(note));
  const beams = isFirst && !isTab ? (engraved?.beams ?? []) : [];
  const children = [
    isEvent ? isCue && createNode('cue') : timing.grace,
    !isFirst && createNode('chord'),
    pitch
      ? createPitch(pitch, note.drumKey !== undefined)
      : createNode('rest', [], { measure: isMeasureRest && 'yes' }),
    isEvent && timing.duration,
    // `<tie>` is the sound of a tie, and the schema forbids it on a silent cue note.
    ...(isCue ? [] : tieTypes.map((type) => createNode('tie', [], { type }))),
    note?.drumKey !== undefined && createNode('instrument', [], { id: getInstrumentId(plan, note.drumKey) }),
    createVoiceNode(request.staffIndex, request.voiceNumber),
    ...(isMeasureRest ? [] : [createNode('type', base), ...repeatNode('dot', dots)]),
    hasAccidental && createAccidental(note, pitch),
    tuplet &&
      createNode('time-modification', [
        createNode('actual-notes', tuplet.actual),
        createNode('normal-notes', tuplet.normal),
      ]),
    note?.notehead && createNode('notehead', NOTEHEAD_NAMES[note.notehead]),
    createStaffNode(plan.part, staffIndex),
    ...beams.map((value, index) => createNode('beam', value, { number: index + 1 })),
    createNotations(note, isFirst, tieTypes, request),
    ...(isFirst && !isTab ? (chord.lyrics ?? []).map(createLyric) : []),
  ];
  return createNode('note', children, event.isHidden && { 'print-object': 'no' });
}

/** Returns a `<note>` for each note of the chord, or one for a rest. */
export function createChordNodes(request: ChordRequest): XmlNode[] {
  const { notes } = request.chord;
  if (notes.length === 0) return [createNote(undefined, true, request)];
  return notes.map((note, index) => createNote(note, index === 0, request));
}
