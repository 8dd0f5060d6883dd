import { getStaff } from '@/src/score/measure';
import type { EventAddress, Measure, Note, Score, ScoreEvent } from '@/src/score/types';
import type { Edit } from '../command';
import type { ScoreDraft } from '../draft';
import { editScore } from '../editScore';
import { removeItems, setField } from '../fields';
import { findClefChangeOffset, findSpannerEndsAt } from '../marks';
import type { Mark } from '../markTypes';
import { mapChordNotes } from '../notes';
import { createCursor, type Selection } from '../selection';
import { removeSpanner } from '../spannerEnds';
import { findEventAt } from '../traversal';
import { removeClefChange } from './clefs';
import { removeGraceNote } from './graceNotes';
import { removeLyric } from './lyrics';
import { removeTuplet } from './tuplets';

const EVENT_FIELDS = {
  fermata: 'hasFermata',
  tremolo: 'tremolo',
  arpeggio: 'arpeggio',
  hidden: 'isHidden',
  cue: 'isCue',
} as const satisfies Record<string, keyof ScoreEvent>;

const NOTE_FIELDS = {
  tie: 'tieNext',
  fingering: 'fingering',
  courtesyAccidental: 'courtesyAccidental',
  notehead: 'notehead',
  openTie: 'hasOpenTie',
  crossStaff: 'displayStaffIndex',
} as const satisfies Record<string, keyof Note>;

const MEASURE_FIELDS = {
  repeatStart: 'hasRepeatStart',
  repeatEnd: 'repeatCount',
  barline: 'barline',
  systemBreak: 'hasSystemBreak',
} as const satisfies Record<string, keyof Measure>;

function isKeyOf<Table extends object>(table: Table, key: PropertyKey): key is keyof Table {
  return key in table;
}

/** Updates the measure at `measureIndex` and its neighbours on both sides that have the same `getValue`. */
function updateEqualMeasures(
  draft: ScoreDraft,
  measureIndex: number,
  getValue: (measure: Measure) => unknown,
  update: (measureIndex: number) => void,
): void {
  const { measures } = draft.original;
  const value = getValue(measures[measureIndex]);
  let firstIndex = measureIndex;
  while (firstIndex > 0 && getValue(measures[firstIndex - 1]) === value) firstIndex--;
  for (let index = firstIndex; index < measures.length && getValue(measures[index]) === value; index++)
    update(index);
}

function removeMeasureMark(draft: ScoreDraft, address: EventAddress, mark: Mark): void {
  const { measureIndex, partId } = address;
  const { kind } = mark;
  if (isKeyOf(MEASURE_FIELDS, kind)) {
    draft.updateMeasure(measureIndex, (measure) => setField(measure, MEASURE_FIELDS[kind], undefined));
  } else if (mark.kind === 'navigation') {
    draft.updateMeasure(measureIndex, (measure) =>
      setField(
        measure,
        'navigationMarks',
        removeItems(measure.navigationMarks, (other) => other === mark.navigationMark),
      ),
    );
  } else if (mark.kind === 'systemDirection') {
    draft.updateMeasure(measureIndex, (measure) =>
      setField(
        measure,
        'directions',
        removeItems(measure.directions, (other) => other === mark.direction),
      ),
    );
  } else if (kind === 'volta') {
    updateEqualMeasures(
      draft,
      measureIndex,
      (measure) => measure.voltaPasses?.join(),
      (index) => draft.updateMeasure(index, (measure) => setField(measure, 'voltaPasses', undefined)),
    );
  } else if (kind === 'keyOverride') {
    updateEqualMeasures(
      draft,
      measureIndex,
      (measure) => getStaff(measure, address).keyOverrideFifths,
      (index) =>
        draft.updateStaff(index, address, (staff) => setField(staff, 'keyOverrideFifths', undefined)),
    );
  } else if (kind === 'transpositionChange') {
    updateEqualMeasures(
      draft,
      measureIndex,
      (measure) => measure.parts[partId].transposition?.chromatic,
      (index) =>
        draft.updateMeasure(index, (measure) => ({
          ...measure,
          parts: { ...measure.parts, [partId]: setField(measure.parts[partId], 'transposition', undefined) },
        })),
    );
  }
}

function removeEventMark(event: ScoreEvent, mark: Mark): ScoreEvent {
  const { kind } = mark;
  if (isKeyOf(EVENT_FIELDS, kind)) return setField(event, EVENT_FIELDS[kind], undefined);
  if (isKeyOf(NOTE_FIELDS, kind))
    return mapChordNotes(event, (note) => setField(note, NOTE_FIELDS[kind], undefined));
  if (mark.kind === 'articulation') {
    return setField(
      event,
      'articulations',
      removeItems(event.articulations, (other) => other === mark.articulation),
    );
  }
  if (mark.kind === 'ornament') {
    return setField(
      event,
      'ornaments',
      removeItems(event.ornaments, (other) => other === mark.ornament),
    );
  }
  return event;
}

/** Removes one of the marks that `listMarks` returns for the selection's address. */
export function removeMark(score: Score, selection: Selection, mark: Mark): Edit {
  const address = findEventAt(score.measures, selection.address)?.address ?? selection.address;
  const keptSelection = selection.kind === 'mark' ? createCursor(address) : selection;
  if (mark.kind === 'tuplet') return removeTuplet(score, keptSelection);
  return editScore(score, keptSelection, (draft) => {
    switch (mark.kind) {
      case 'lyric':
        return removeLyric(draft, address, mark.verse);
      case 'graceNote':
        return removeGraceNote(draft, address, mark.graceIndex);
      case 'spanner': {
        const end = findSpannerEndsAt(score, address).find(({ marker }) => marker.id === mark.id);
        return end && removeSpanner(draft, end);
      }
      case 'staffDirection':
        return draft.updateStaff(address.measureIndex, address, (staff) =>
          setField(
            staff,
            'directions',
            removeItems(staff.directions, (other) => other === mark.direction),
          ),
        );
      case 'clefChange': {
        const offset = findClefChangeOffset(score, address);
        return offset && removeClefChange(draft, { ...address, offset });
      }
      default:
        draft.updateEvent(address, (event) => removeEventMark(event, mark));
        return removeMeasureMark(draft, address, mark);
    }
  });
}
