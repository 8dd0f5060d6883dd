import { getDurationLength } from '@/src/score/duration';
import { MAX_ALTER, MAX_DOT_COUNT } from '@/src/score/limits';
import {
  getDiatonicIndex,
  getMidiKey,
  parsePitch,
  SEMITONES_PER_OCTAVE,
  spellOnStep,
} from '@/src/score/pitch';
import type { Notehead, Pitch } from '@/src/score/types';
import { createDamageError } from '../../unreadableFileError';
import { ELISION, getSyllabic, invertNames, NOTEHEAD_NAMES } from '../vocabulary';
import type { NoteItem, SourceLyric } from './items';
import type { Loss } from './losses';
import { addNotations, parseRatio } from './readNotations';
import { parseDuration, parseDurationBase, parseStaffIndex, parseStep } from './readValues';
import { findChildNumber, getChildText, parseInteger, type XmlElement } from './xmlElement';

const MIDDLE_LINE_PITCH = parsePitch('B4');
const NOTEHEADS_BY_NAME = new Map<string, Notehead>([
  ...invertNames(NOTEHEAD_NAMES),
  ['cross', 'x'],
  ['inverted triangle', 'triangle'],
  ['do', 'triangle'],
  ['mi', 'diamond'],
]);

function readNaturalPitch(element: XmlElement, prefix: string): Pitch | undefined {
  const step = parseStep(getChildText(element, `${prefix}step`));
  const octave = parseInteger(getChildText(element, `${prefix}octave`), -1, 9);
  return step && octave !== undefined ? { step, alter: 0, octave } : undefined;
}

function readPitch(element: XmlElement, losses: Loss[]): Pitch {
  const natural = readNaturalPitch(element, '');
  const exactAlter = findChildNumber(element, 'alter') ?? 0;
  if (!natural || Math.abs(exactAlter) > SEMITONES_PER_OCTAVE)
    throw createDamageError('a <pitch> is not valid');
  if (exactAlter === 0) return natural;
  // A quarter tone rounds towards its natural step.
  const alter = Math.sign(exactAlter) * Math.ceil(Math.abs(exactAlter) - 0.5);
  if (alter !== exactAlter) losses.push('microtone');
  if (Math.abs(alter) > MAX_ALTER) losses.push('respelledNote');
  return spellOnStep(getMidiKey(natural) + alter, getDiatonicIndex(natural));
}

function readLyric(lyric: XmlElement): SourceLyric | undefined {
  let text = '';
  let separator = '';
  let continuesWord = false;
  let isWordOpen = false;
  let hasExtender = false;
  for (const child of lyric.children) {
    if (child.name === 'syllabic') {
      if (text === '') continuesWord = child.text === 'middle' || child.text === 'end';
      isWordOpen = child.text === 'begin' || child.text === 'middle';
    } else if (child.name === 'text' && child.text !== '') {
      text += (text && separator) + child.text;
      separator = '';
    } else if (child.name === 'elision') {
      separator = ELISION;
    } else if (child.name === 'extend') {
      hasExtender = child.attributes.type !== 'stop';
    }
  }
  if (text === '') return undefined;
  const syllabic = getSyllabic(continuesWord, isWordOpen);
  const verseName = lyric.attributes.number ?? lyric.attributes.name ?? '1';
  return { verseName, text, syllabic, ...(hasExtender && { hasExtender }) };
}

function readAccidental({ attributes }: XmlElement): NoteItem['accidental'] {
  if (attributes.parentheses === 'yes' || attributes.bracket === 'yes') return 'parenthesized';
  return attributes.cautionary === 'yes' || attributes.editorial === 'yes' ? 'cautionary' : 'plain';
}

function addChild(note: NoteItem, child: XmlElement): void {
  const { attributes, text } = child;
  switch (child.name) {
    case 'pitch':
      note.pitch = readPitch(child, note.losses);
      break;
    case 'unpitched':
      note.pitch = readNaturalPitch(child, 'display-') ?? MIDDLE_LINE_PITCH;
      note.isUnpitched = true;
      break;
    case 'rest':
      note.isMeasureRest = attributes.measure === 'yes';
      break;
    case 'chord':
      note.isChordMember = true;
      break;
    case 'grace':
      note.grace = { isSlashed: attributes.slash === 'yes', isTrailing: 'steal-time-previous' in attributes };
      break;
    case 'cue':
      note.isCue = true;
      break;
    case 'duration':
      note.duration = Math.max(0, parseDuration(text));
      break;
    case 'tie':
      note.hasTie ||= attributes.type === 'start';
      if (attributes.type === 'start' && 'time-only' in attributes) note.losses.push('singlePass');
      break;
    case 'instrument':
      note.instrumentId ??= attributes.id;
      break;
    case 'voice':
      note.voice = text;
      break;
    case 'staff':
      note.staffIndex = parseStaffIndex(text) ?? 0;
      break;
    case 'type':
      note.base = parseDurationBase(text);
      break;
    case 'dot':
      note.dots++;
      break;
    case 'time-modification':
      note.ratio = parseRatio(getChildText(child, 'actual-notes'), getChildText(child, 'normal-notes'));
      break;
    case 'accidental':
      note.accidental = readAccidental(child);
      break;
    case 'notehead':
      note.notehead = NOTEHEADS_BY_NAME.get(text);
      if ((!note.notehead && text !== 'normal') || attributes.parentheses === 'yes')
        note.losses.push('notehead');
      break;
    case 'notations':
      addNotations((note.notations ??= {}), child, note.losses);
      break;
    case 'lyric': {
      const lyric = readLyric(child);
      if (lyric) (note.lyrics ??= []).push(lyric);
    }
  }
}

export function readNote(element: XmlElement): NoteItem {
  const note: NoteItem = {
    kind: 'note',
    losses: [],
    pitch: undefined,
    isUnpitched: false,
    isMeasureRest: false,
    isChordMember: false,
    grace: undefined,
    isCue: false,
    isHidden: element.attributes['print-object'] === 'no',
    hasTie: false,
    duration: 0,
    voice: '',
    staffIndex: 0,
    instrumentId: undefined,
    base: undefined,
    dots: 0,
    ratio: undefined,
    notated: undefined,
    notehead: undefined,
    accidental: undefined,
    notations: undefined,
    lyrics: undefined,
  };
  for (const child of element.children) addChild(note, child);
  if ('dynamics' in element.attributes) note.losses.push('loudness');
  if ('time-only' in element.attributes) note.losses.push('singlePass');
  if (element.attributes.pizzicato === 'yes') note.losses.push('pizzicato');
  if (note.notations?.hasTie && !note.hasTie) {
    note.hasTie = true;
    if (!note.isCue) note.losses.push('silentTie');
  }
  if (note.base && note.dots <= MAX_DOT_COUNT) {
    const { base, dots, ratio } = note;
    const duration = ratio ? { base, dots, tuplet: ratio } : { base, dots };
    note.notated = { duration, length: getDurationLength(duration) };
  }
  return note;
}
