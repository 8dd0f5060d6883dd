import { createEmptyMeasurePart, createPart, type PartOptions } from '@/src/score/createScore';
import { STANDARD_FRETBOARD } from '@/src/score/fretboard';
import { isIntegerInRange } from '@/src/score/invariants/checks';
import { MAX_PART_COUNT } from '@/src/score/limits';
import { getPart } from '@/src/score/parts';
import type { Fretboard, Part, Score } from '@/src/score/types';
import { EditRefusal, type Edit } from '../command';
import { editScore } from '../editScore';
import { mapItems, setField } from '../fields';
import { mapEventNotes, refretNote } from '../notes';
import { updateRangeEvents } from '../selectedEvents';
import { createCursor, createMeasureRange, listStaves, type Selection } from '../selection';

export const MAX_PART_NAME_LENGTH = 60;
export const MAX_CAPO_FRET = 12;

function updatePart(score: Score, partId: string, update: (part: Part) => Part): Score {
  const parts = mapItems(score.parts, (part) => (part.id === partId ? update(part) : part));
  return parts === score.parts ? score : { ...score, parts };
}

function setPartField<Key extends keyof Part>(
  score: Score,
  partId: string,
  key: Key,
  value: Part[Key],
): Score {
  return updatePart(score, partId, (part) => (part[key] === value ? part : { ...part, [key]: value }));
}

/** The staves of a range may no longer be adjacent after the parts change. */
function collapseRange(selection: Selection): Selection {
  return selection.kind === 'range' ? createCursor(selection.address) : selection;
}

/** A second flute becomes "Flute 2", so that the view switcher and exported parts tell them apart. */
function numberPart(part: Part, others: readonly Part[]): Part {
  const names = new Set(others.map((other) => other.name));
  if (!names.has(part.name)) return part;
  let number = 2;
  while (names.has(`${part.name} ${number}`)) number++;
  return { ...part, name: `${part.name} ${number}`, shortName: `${part.shortName} ${number}` };
}

/** Adds an empty part below the others. */
export function addPart(score: Score, selection: Selection, options: PartOptions): Edit {
  if (score.parts.length >= MAX_PART_COUNT) {
    throw new EditRefusal(`A score can have up to ${MAX_PART_COUNT} instruments`);
  }
  const part = numberPart(createPart(options), score.parts);
  const measurePart = createEmptyMeasurePart(options);
  const measures = score.measures.map((measure) => ({
    ...measure,
    parts: { ...measure.parts, [part.id]: measurePart },
  }));
  return { score: { ...score, parts: [...score.parts, part], measures }, selection };
}

export function removePart(score: Score, selection: Selection, partId: string): Edit {
  const parts = score.parts.filter((part) => part.id !== partId);
  if (parts.length === score.parts.length) return { score, selection };
  if (parts.length === 0) throw new EditRefusal('A score needs at least one instrument');
  const measures = score.measures.map((measure) => {
    const { [partId]: _removed, ...measureParts } = measure.parts;
    return { ...measure, parts: measureParts };
  });
  const { address } = selection;
  const keptSelection =
    address.partId === partId
      ? createCursor({ ...address, partId: parts[0].id, staffIndex: 0, voiceNumber: 1 })
      : collapseRange(selection);
  return { score: { ...score, parts, measures }, selection: keptSelection };
}

/** Moves a part so that it has `partIndex` in `score.parts`. */
export function movePart(score: Score, selection: Selection, partId: string, partIndex: number): Edit {
  const part = getPart(score, partId);
  const parts = score.parts.filter((other) => other !== part);
  parts.splice(Math.max(partIndex, 0), 0, part);
  if (parts.indexOf(part) === score.parts.indexOf(part)) return { score, selection };
  return { score: { ...score, parts }, selection: collapseRange(selection) };
}

export function renamePart(
  score: Score,
  selection: Selection,
  partId: string,
  name: string,
  shortName = getPart(score, partId).shortName,
): Edit {
  const trimmedName = name.trim();
  const trimmedShortName = shortName.trim();
  if (trimmedName === '') throw new EditRefusal('Enter a name');
  if (Math.max(trimmedName.length, trimmedShortName.length) > MAX_PART_NAME_LENGTH) {
    throw new EditRefusal(`A name can have up to ${MAX_PART_NAME_LENGTH} characters`);
  }
  const renamed = setPartField(score, partId, 'name', trimmedName);
  return { score: setPartField(renamed, partId, 'shortName', trimmedShortName), selection };
}

export function setPartMuted(score: Score, selection: Selection, partId: string, isMuted: boolean): Edit {
  return { score: setPartField(score, partId, 'isMuted', isMuted), selection };
}

/** Making a part solo ends the solo of any other. */
export function setPartSolo(score: Score, selection: Selection, partId: string, isSolo: boolean): Edit {
  const previous = score.parts.find((part) => part.isSolo && part.id !== partId);
  const cleared = previous && isSolo ? setPartField(score, previous.id, 'isSolo', false) : score;
  return { score: setPartField(cleared, partId, 'isSolo', isSolo), selection };
}

/** `volume` is clamped to 0..1. */
export function setPartVolume(score: Score, selection: Selection, partId: string, volume: number): Edit {
  return { score: setPartField(score, partId, 'volume', Math.min(Math.max(volume, 0), 1)), selection };
}

export function setLinkedTab(
  score: Score,
  selection: Selection,
  partId: string,
  hasLinkedTab: boolean,
): Edit {
  const part = getPart(score, partId);
  if (hasLinkedTab === (part.staffType === 'tabLinked')) return { score, selection };
  if (part.staffType === 'percussion' || (hasLinkedTab && part.staffCount > 1)) {
    throw new EditRefusal(`${part.name} cannot have TAB`);
  }
  const updated: Part = hasLinkedTab
    ? { ...part, staffType: 'tabLinked', fretboard: part.fretboard ?? STANDARD_FRETBOARD }
    : { ...part, staffType: part.staffCount > 1 ? 'grand' : 'standard' };
  return { score: updatePart(score, partId, () => updated), selection };
}

/** The music keeps its pitches. A note keeps its chosen string where that string still plays it. */
function changeFretboard(
  score: Score,
  selection: Selection,
  partId: string,
  change: Partial<Fretboard>,
): Edit {
  const part = getPart(score, partId);
  if (!part.fretboard) throw new EditRefusal(`${part.name} has no frets`);
  const fretboard = { ...part.fretboard, ...change };
  if (fretboard.capo === part.fretboard.capo && fretboard.tuning.join() === part.fretboard.tuning.join()) {
    return { score, selection };
  }
  const retuned = updatePart(score, partId, () => setField(part, 'fretboard', fretboard));
  const allMeasures = { firstMeasureIndex: 0, lastMeasureIndex: score.measures.length - 1 };
  return editScore(retuned, selection, (draft) =>
    updateRangeEvents(draft, createMeasureRange(score, allMeasures, listStaves(score, partId)), (event) =>
      mapEventNotes(event, (note) => refretNote(note, fretboard)),
    ),
  );
}

/** `tuning` holds the MIDI key of each open string, string 1 first. */
export function setTuning(
  score: Score,
  selection: Selection,
  partId: string,
  tuning: readonly number[],
): Edit {
  return changeFretboard(score, selection, partId, { tuning });
}

export function setCapo(score: Score, selection: Selection, partId: string, capo: number): Edit {
  if (!isIntegerInRange(capo, 0, MAX_CAPO_FRET)) {
    throw new EditRefusal(`The capo goes up to fret ${MAX_CAPO_FRET}`);
  }
  return changeFretboard(score, selection, partId, { capo });
}
