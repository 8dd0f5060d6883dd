import { DRUM_KIT } from './drums';
import { getDurationLength } from './duration';
import { addFractions, subtractFractions, ZERO } from './fraction';
import { comparePitches, formatPitch, parsePitch } from './pitch';
import type { Duration, DurationBase, Note, ScoreEvent, Tuplet, Voice } from './types';

const BASES_BY_DENOMINATOR: Record<string, DurationBase> = {
  1: 'whole',
  2: 'half',
  4: 'quarter',
  8: 'eighth',
  16: '16th',
  32: '32nd',
  64: '64th',
  128: '128th',
  0: 'breve',
};
const EVENT_PATTERN = /^([^/]+)(?:\/(\d+)(\.*))?$/;
const TUPLET_START_PATTERN = /^(\d+):(\d+)\[$/;

function parseNote(text: string): Note {
  const name = text.replace(/~$/, '');
  const note = name in DRUM_KIT ? DRUM_KIT[name as keyof typeof DRUM_KIT].note : { pitch: parsePitch(name) };
  return text.endsWith('~') ? { ...note, tieNext: true } : note;
}

/**
 * Parses one measure of one voice from text such as "C4/4. D4/8 C4+E4~/2" or "3:2[ snare/8 r kick ]".
 * "r" is a rest, "_" a gap, "+" joins a chord and "~" ties a note. An event without "/" keeps the
 * previous duration. Tuplets do not nest.
 */
export function parseVoice(text: string, voiceNumber = 1): Voice {
  const events: ScoreEvent[] = [];
  const tuplets: Tuplet[] = [];
  let offset = ZERO;
  let plainDuration: Duration = { base: 'quarter', dots: 0 };
  let openTuplet: Omit<Tuplet, 'length'> | undefined;
  for (const token of text.trim().split(/\s+/)) {
    const tupletStart = TUPLET_START_PATTERN.exec(token);
    const match = EVENT_PATTERN.exec(token);
    if (tupletStart) {
      openTuplet = { actual: Number(tupletStart[1]), normal: Number(tupletStart[2]), offset };
    } else if (token === ']' && openTuplet) {
      tuplets.push({ ...openTuplet, length: subtractFractions(offset, openTuplet.offset) });
      openTuplet = undefined;
    } else if (match) {
      const [, content, denominator, dots] = match;
      if (denominator) plainDuration = { base: BASES_BY_DENOMINATOR[denominator], dots: dots.length };
      const duration = openTuplet
        ? { ...plainDuration, tuplet: { actual: openTuplet.actual, normal: openTuplet.normal } }
        : plainDuration;
      if (content !== '_') {
        const notes = content === 'r' ? [] : content.split('+').map(parseNote);
        events.push({
          offset,
          duration,
          notes: notes.sort((left, right) => comparePitches(left.pitch, right.pitch)),
        });
      }
      offset = addFractions(offset, getDurationLength(duration));
    } else {
      throw new SyntaxError(`token "${token}" is not an event or a tuplet boundary`);
    }
  }
  return { number: voiceNumber, events, ...(tuplets.length > 0 && { tuplets }) };
}

/** Returns the pitches and duration of `event` in the syntax of `parseVoice`, such as "C4+E4~/2.". */
export function formatEvent({ notes, duration }: ScoreEvent): string {
  const content = notes.map((note) => formatPitch(note.pitch) + (note.tieNext ? '~' : '')).join('+') || 'r';
  const denominator = Object.keys(BASES_BY_DENOMINATOR).find(
    (key) => BASES_BY_DENOMINATOR[key] === duration.base,
  );
  return `${content}/${denominator}${'.'.repeat(duration.dots)}`;
}
