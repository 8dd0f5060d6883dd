import type { Command } from '@/src/editing/command';
import { enterNotes } from '@/src/editing/commands/entry';
import type { NoteInput } from '@/src/editing/noteInput';
import { createRange } from '@/src/editing/selectedEvents';
import { createCursor, createStartCursor, type Selection } from '@/src/editing/selection';
import { getPaddedEvents } from '@/src/editing/traversal';
import { buildScore, type BuildOptions } from '@/src/score/buildScore';
import { createFraction, formatFraction } from '@/src/score/fraction';
import { findInvariantViolations } from '@/src/score/invariants';
import { findEvent, getStaff } from '@/src/score/measure';
import { FULL_SCORE_VIEW } from '@/src/score/parts';
import { getMidiKey, parsePitch } from '@/src/score/pitch';
import type { Duration, EventAddress, InstrumentId, Score } from '@/src/score/types';
import { formatEvent, parseVoice } from '@/src/score/voiceText';

import type { VoiceIndexes } from '../formatMusic';

/** Parses a note value such as "4." for a dotted quarter. */
export function parseDuration(text: string): Duration {
  return parseVoice(`r/${text}`).events[0].duration;
}

export function createKeyInput(pitchText: string): NoteInput {
  return { kind: 'key', midiKey: getMidiKey(parsePitch(pitchText)) };
}

export function getAddress(
  score: Score,
  measureIndex: number,
  offsetText = '0/1',
  indexes: VoiceIndexes = {},
): EventAddress {
  const { partIndex = 0, staffIndex = 0, voiceNumber = 1 } = indexes;
  const [numerator, denominator] = offsetText.split('/').map(Number);
  const offset = createFraction(numerator, denominator);
  return { partId: score.parts[partIndex].id, staffIndex, voiceNumber, measureIndex, offset };
}

/** Returns one voice as text, with the rests that pad it. An event in a tuplet ends with "t". */
export function formatPaddedMusic(score: Score, indexes: VoiceIndexes = {}): string {
  const formatMeasure = (measureIndex: number) =>
    getPaddedEvents(score.measures, getAddress(score, measureIndex, '0/1', indexes))
      .map((event) => formatEvent(event) + (event.duration.tuplet ? 't' : ''))
      .join(' ');
  return score.measures.map((_, measureIndex) => formatMeasure(measureIndex)).join(' | ');
}

/** Runs commands one after another, and throws as soon as one breaks an invariant. */
export class TestEditor {
  selection: Selection;
  message: string | undefined;

  constructor(public score: Score) {
    this.selection = createStartCursor(score, FULL_SCORE_VIEW);
  }

  run<Arguments extends unknown[]>(command: Command<Arguments>, ...commandArguments: Arguments): this {
    const edit = command(this.score, this.selection, ...commandArguments);
    const [violation] = findInvariantViolations(edit.score);
    if (violation) throw new Error(`${command.name} broke an invariant: ${violation}`);
    this.score = edit.score;
    this.selection = edit.selection;
    this.message = edit.message;
    return this;
  }

  /** Enters each note or chord of text such as "C4/4 C4+E4/8.". */
  enter(text: string): this {
    for (const token of text.split(' ')) {
      const [pitches, durationText] = token.split('/');
      this.run(enterNotes, pitches.split('+').map(createKeyInput), parseDuration(durationText));
    }
    return this;
  }

  tap(measureIndex: number, offsetText?: string, indexes?: VoiceIndexes & { noteIndex?: number }): this {
    this.selection = createCursor(
      getAddress(this.score, measureIndex, offsetText, indexes),
      indexes?.noteIndex,
    );
    return this;
  }

  /** Extends the selection through the event at the given time. */
  extendTo(measureIndex: number, offsetText?: string, indexes?: VoiceIndexes): this {
    const focus = getAddress(this.score, measureIndex, offsetText, indexes);
    this.selection = createRange(this.score, this.selection.address, focus);
    return this;
  }

  getMusic(indexes?: VoiceIndexes): string {
    return formatPaddedMusic(this.score, indexes);
  }

  getEvent(measureIndex: number, offsetText?: string, indexes?: VoiceIndexes) {
    return findEvent(this.score, getAddress(this.score, measureIndex, offsetText, indexes));
  }

  getStaff(measureIndex: number, indexes?: VoiceIndexes) {
    return getStaff(this.score.measures[measureIndex], getAddress(this.score, measureIndex, '0/1', indexes));
  }

  /** Returns the spanner ends of a staff, such as "slur start 0:1/4". */
  listSpannerEnds(indexes?: VoiceIndexes): string[] {
    return this.score.measures.flatMap((_, measureIndex) =>
      (this.getStaff(measureIndex, indexes).spannerMarkers ?? [])
        .map(({ kind, edge, offset }) => `${kind} ${edge} ${measureIndex}:${formatFraction(offset)}`)
        .sort()
        .reverse(),
    );
  }
}

export function editMusic(
  music: string,
  options: BuildOptions = {},
  instrument: InstrumentId = 'flute',
): TestEditor {
  return new TestEditor(buildScore([{ instrument, staves: [music] }], options));
}
