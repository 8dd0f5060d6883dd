import { buildScore } from '@/src/score/buildScore';
import { QUARTER } from '@/src/score/duration';
import { createFraction } from '@/src/score/fraction';
import { parsePitch } from '@/src/score/pitch';
import { completeTask } from '@/src/score/task';
import type { GraceNote, Score, ScoreEvent } from '@/src/score/types';
import {
  addDynamic,
  addSpanner,
  addStaffText,
  buildMelody,
  changeEvent,
  changeMeasure,
} from '@/testing/audio/scoreEdits';

import type { PlannedNote } from '../planMeasure';
import { planTimeline } from '../timeline';

function planValues(score: Score, field: Exclude<keyof PlannedNote, 'partId' | 'pedalSeconds'>): number[] {
  return completeTask(planTimeline(score)).notes.map((note) => Number(note[field].toFixed(3)));
}

function markFirstEvent(text: string, changes: Partial<ScoreEvent>): Score {
  return changeEvent(buildMelody(text), [0, 0], changes);
}

function createGraceNote(pitch: string): GraceNote {
  return { duration: { base: 'eighth', dots: 0 }, notes: [{ pitch: parsePitch(pitch) }] };
}

describe('pitch and time', () => {
  it('plays a transposing instrument at concert pitch', () => {
    expect(planValues(buildMelody('C5', 'clarinetA'), 'key')).toEqual([72]);
  });

  it('plays the drum keys of a percussion part', () => {
    expect(planValues(buildMelody('kick snare', 'drums'), 'key')).toEqual([36, 38]);
  });

  it('divides a beat exactly among a tuplet', () => {
    expect(planValues(buildMelody('3:2[ C5/8 D5 E5 ] F5/4'), 'startSeconds')).toEqual([0, 0.333, 0.667, 1]);
  });

  it('changes tempo inside a measure and keeps it', () => {
    const metronome = { beatUnit: QUARTER, bpm: 120 };
    const score = changeMeasure(buildMelody('C5/1 | C5/2 C5 | C5 C5'), 1, {
      directions: [{ kind: 'tempo', offset: createFraction(1, 2), metronome }],
    });

    expect(planValues(score, 'startSeconds')).toEqual([0, 4, 6, 7, 7.5]);
  });

  it('repeats a pickup with the short measure that completes it', () => {
    const melody = buildMelody('G4/4 | C5/2.', 'flute', { pickupLength: createFraction(1, 4) });
    const score = changeMeasure(melody, 1, { irregularLength: createFraction(3, 4), repeatCount: 2 });

    expect(planValues(score, 'startSeconds')).toEqual([0, 1, 4, 5]);
  });

  it('doubles a note under a fermata', () => {
    expect(planValues(markFirstEvent('C5 D5 E5', { hasFermata: true }), 'startSeconds')).toEqual([0, 2, 3]);
  });

  it('lets a moving voice reach its last note before a fermata holds', () => {
    const score = markFirstEvent('C5/2 D5/4 & E4/4 F4', { hasFermata: true });

    expect(planValues(score, 'startSeconds')).toEqual([0, 0, 1, 3]);
  });

  it('leaves out cue notes', () => {
    expect(planValues(markFirstEvent('C5 D5', { isCue: true }), 'key')).toEqual([74]);
  });
});

describe('ties', () => {
  it('joins a chain across barlines into one note', () => {
    expect(planValues(buildMelody('C5~/1 | C5~/1 | C5/2'), 'durationSeconds')).toEqual([9.94]);
  });

  it('strikes the untied note of a chord again', () => {
    expect(planValues(buildMelody('C5~+E5/2 C5+E5'), 'key')).toEqual([72, 76, 76]);
  });

  it('reaches into the second ending', () => {
    const melody = buildMelody('C5~/1 | C5/1 | C5/2');
    const score = changeMeasure(changeMeasure(melody, 1, { voltaPasses: [1], repeatCount: 2 }), 2, {
      voltaPasses: [2],
    });

    expect(planValues(score, 'durationSeconds')).toEqual([7.94, 5.94]);
  });

  it('does not reach back over a repeat sign', () => {
    const score = changeMeasure(buildMelody('C5~/1 | C5/1'), 0, { repeatCount: 2 });

    expect(planValues(score, 'durationSeconds')).toEqual([3.94, 7.94]);
  });
});

describe('articulation', () => {
  it('halves a staccato note', () => {
    expect(planValues(markFirstEvent('C5', { articulations: ['staccato'] }), 'durationSeconds')).toEqual([
      0.5,
    ]);
  });

  it('plays an accent louder', () => {
    expect(planValues(markFirstEvent('C5 C5', { articulations: ['accent'] }), 'velocity')).toEqual([96, 80]);
  });

  it('joins slurred notes and detaches the last', () => {
    const score = addSpanner(buildMelody('C5 D5 E5'), 'slur', [0, 0], [0, 2]);

    expect(planValues(score, 'durationSeconds')).toEqual([1, 1, 0.94]);
  });

  it('holds the notes of both staves until the pedal is released', () => {
    const piano = buildScore([{ instrument: 'piano', staves: ['C5 | r E5', 'r C3'] }], { tempoBpm: 60 });

    expect(planValues(addSpanner(piano, 'pedal', [0, 0], [1, 1]), 'durationSeconds')).toEqual([5, 4, 0.94]);
  });

  it('does not catch a slurred note with the next pedal', () => {
    const slurred = addSpanner(buildMelody('C5 D5', 'piano'), 'slur', [0, 0], [0, 1]);

    expect(planValues(addSpanner(slurred, 'pedal', [0, 1], [0, 4]), 'durationSeconds')).toEqual([1, 3]);
  });
});

describe('dynamics', () => {
  const fourNotes = buildMelody('C5 C5 C5 C5 | C5');

  it('keeps a dynamic in the following measures', () => {
    expect(planValues(addDynamic(fourNotes, [0, 2], 'p'), 'velocity')).toEqual([80, 80, 55, 55, 55]);
  });

  it('moves a hairpin to the dynamic at its end', () => {
    const marked = addDynamic(addDynamic(fourNotes, [0, 0], 'mf'), [1, 0], 'ff');

    expect(planValues(addSpanner(marked, 'crescendo', [0, 0], [0, 4]), 'velocity')).toEqual([
      80, 88, 96, 104, 112,
    ]);
  });

  it('moves a hairpin without a target by one step', () => {
    const score = addSpanner(fourNotes, 'diminuendo', [0, 0], [0, 4]);

    expect(planValues(score, 'velocity')).toEqual([80, 75, 70, 65, 60]);
  });

  it('moves from "cresc." to the next dynamic', () => {
    const score = addDynamic(addStaffText(fourNotes, [0, 0], 'cresc.'), [1, 0], 'ff');

    expect(planValues(score, 'velocity')).toEqual([80, 88, 96, 104, 112]);
  });

  it('swells a held note under a hairpin', () => {
    const score = addSpanner(buildMelody('C5/1'), 'crescendo', [0, 1], [0, 3]);

    expect(planValues(score, 'endVelocity')).toEqual([100]);
  });

  it('applies sfz to one note', () => {
    expect(planValues(addDynamic(fourNotes, [0, 1], 'sfz'), 'velocity')).toEqual([80, 108, 80, 80, 80]);
  });

  it('stays soft after fp', () => {
    expect(planValues(addDynamic(fourNotes, [0, 1], 'fp'), 'velocity')).toEqual([80, 108, 55, 55, 55]);
  });

  it('ignores a dynamic that it does not know', () => {
    expect(planValues(addDynamic(buildMelody('C5'), [0, 0], 'dolce'), 'velocity')).toEqual([80]);
  });
});

describe('ornaments', () => {
  it('takes an acciaccatura from the start of its note', () => {
    const score = markFirstEvent('C5 E5', { graceNotes: [{ ...createGraceNote('D5'), isSlashed: true }] });

    expect(planValues(score, 'startSeconds')).toEqual([0, 0.065, 1]);
  });

  it('gives an appoggiatura its written length', () => {
    const score = markFirstEvent('C5/2', { graceNotes: [createGraceNote('D5')] });

    expect(planValues(score, 'startSeconds')).toEqual([0, 0.5]);
  });

  it('takes trailing grace notes from the end of their note', () => {
    const score = markFirstEvent('C5', { trailingGraceNotes: ['B4', 'C5'].map(createGraceNote) });

    expect(planValues(score, 'startSeconds')).toEqual([0, 0.87, 0.935]);
  });

  it('trills with the upper note of the key', () => {
    const melody = buildMelody('E5/8', 'flute', { key: { fifths: 1, mode: 'major' } });

    expect(planValues(changeEvent(melody, [0, 0], { ornaments: ['trill'] }), 'key')).toEqual([
      76, 78, 76, 78, 76, 78, 76,
    ]);
  });

  it('plays a turn around its note', () => {
    expect(planValues(markFirstEvent('C5', { ornaments: ['turn'] }), 'key')).toEqual([74, 72, 71, 72]);
  });

  it('repeats a two-stroke tremolo in sixteenths', () => {
    const score = markFirstEvent('C5', { tremolo: { kind: 'single', strokeCount: 2 } });

    expect(planValues(score, 'startSeconds')).toEqual([0, 0.25, 0.5, 0.75]);
  });

  it('alternates the two notes of a tremolo', () => {
    const started = markFirstEvent('2:1[ C5/2 E5 ]', { tremolo: { kind: 'start', strokeCount: 1 } });
    const score = changeEvent(started, [0, 1], { tremolo: { kind: 'stop', strokeCount: 1 } });

    expect(planValues(score, 'key')).toEqual([72, 76, 72, 76]);
  });

  it('rolls a downward arpeggio from the top', () => {
    expect(planValues(markFirstEvent('C5+E5+G5', { arpeggio: 'down' }), 'key')).toEqual([79, 76, 72]);
  });
});
