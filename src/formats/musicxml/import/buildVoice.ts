import { getDurationLength } from '@/src/score/duration';
import { addFractions, compareFractions } from '@/src/score/fraction';
import { MAX_DOT_COUNT } from '@/src/score/limits';
import { getSoundingKey } from '@/src/score/pitch';
import { MEASURE_REST } from '@/src/score/rhythm';
import type { Chord, Duration, GraceNote, Note, ScoreEvent, Voice } from '@/src/score/types';
import type { AssignedVoice } from './assignVoices';
import { addChordMarks, buildNotes, openTie, type MeasureContext } from './buildChord';
import { findDurations, SHORTEST_LENGTH } from './durations';
import { groupTuplets } from './groupTuplets';
import type { Mutable, TupletEnd } from './items';
import type { LossCounter } from './losses';
import { isRest, type SourceChord } from './sourcePart';

function buildGraceNote(chord: SourceChord, staffIndex: number, context: MeasureContext): GraceNote {
  const { base = 'eighth', dots, grace } = chord.items[0];
  const graceNote: Mutable<GraceNote> = {
    duration: { base, dots: Math.min(dots, MAX_DOT_COUNT) },
    notes: buildNotes(chord, staffIndex, context),
  };
  if (grace?.isSlashed) graceNote.isSlashed = true;
  addChordMarks(graceNote, chord, context);
  return graceNote;
}

/** Keeps the tie of a grace note only when the chord after it has the same sound. */
function openUnmatchedGraceTies(events: readonly ScoreEvent[], losses: LossCounter): void {
  const chords: Chord[] = events.flatMap((event) => [
    ...(event.graceNotes ?? []),
    event,
    ...(event.trailingGraceNotes ?? []),
  ]);
  chords.forEach((chord, index) => {
    if ('offset' in chord) return;
    for (const note of chord.notes) {
      if (
        note.tieNext &&
        !chords[index + 1]?.notes.some((next) => getSoundingKey(next) === getSoundingKey(note))
      )
        openTie(note, losses);
    }
  });
}

/** Returns the events that continue `event`, tied, for each of `durations`. */
function continueEvent(event: Mutable<ScoreEvent>, durations: readonly Duration[]): Mutable<ScoreEvent>[] {
  const { notes, isHidden, isCue } = event;
  const tieNotes = () => notes.map((note): Note => ({ ...note, tieNext: true }));
  let offset = addFractions(event.offset, getDurationLength(event.duration));
  event.notes = tieNotes();
  return durations.map((duration, index) => {
    const continuation = {
      offset,
      duration,
      notes: index === durations.length - 1 ? notes : tieNotes(),
      ...(isHidden && { isHidden }),
      ...(isCue && { isCue }),
    };
    offset = addFractions(offset, getDurationLength(duration));
    return continuation;
  });
}

/** Returns the event for `chord`, and more when no single note value has its length. */
function buildEvents(chord: SourceChord, staffIndex: number, context: MeasureContext): ScoreEvent[] {
  const { items, offset, length, graceChords, trailingGraceChords } = chord;
  const durations = chord.isMeasureRest ? [MEASURE_REST.duration] : findDurations(items[0], length);
  const event: Mutable<ScoreEvent> = {
    offset,
    duration: durations[0],
    notes: buildNotes(chord, staffIndex, context),
  };
  if (chord.isMeasureRest) event.isMeasureRest = true;
  if (items[0].isHidden && items.every((item) => item.isHidden)) event.isHidden = true;
  if (items[0].isCue && items.every((item) => item.isCue)) event.isCue = true;
  addChordMarks(event, chord, context);
  const events = durations.length > 1 ? [event, ...continueEvent(event, durations.slice(1))] : [event];
  if (graceChords) event.graceNotes = graceChords.map((grace) => buildGraceNote(grace, staffIndex, context));
  if (trailingGraceChords)
    event.trailingGraceNotes = trailingGraceChords.map((grace) => buildGraceNote(grace, staffIndex, context));
  if (isRest(chord)) return events;
  if (durations.length > 1) context.losses.add('tiedValue');
  else if (!items[0].base && compareFractions(length, SHORTEST_LENGTH) < 0) context.losses.add('shortValue');
  return events;
}

export function buildVoice({ staffIndex, number, chords }: AssignedVoice, context: MeasureContext): Voice {
  const events: ScoreEvent[] = [];
  let tupletEnds: Map<ScoreEvent, TupletEnd[]> | undefined;
  let hasGraceNotes = false;
  for (const chord of chords) {
    hasGraceNotes ||= chord.graceChords !== undefined || chord.trailingGraceChords !== undefined;
    for (const event of buildEvents(chord, staffIndex, context)) {
      events.push(event);
      if (!event.duration.tuplet) continue;
      (tupletEnds ??= new Map()).set(
        event,
        chord.items.flatMap((item) => item.notations?.tuplets ?? []),
      );
    }
  }
  if (hasGraceNotes) openUnmatchedGraceTies(events, context.losses);
  const tuplets = tupletEnds && groupTuplets(events, tupletEnds);
  return tuplets?.length ? { number, events, tuplets } : { number, events };
}
