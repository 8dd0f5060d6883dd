import { areClefsEqual, getClefAt, getFinalClef } from '@/src/score/clef';
import { areFractionsEqual, compareFractions, ZERO } from '@/src/score/fraction';
import { getStaff } from '@/src/score/measure';
import { getPart } from '@/src/score/parts';
import type { Clef, ClefChange, EventAddress, MeasureStaff, Score } from '@/src/score/types';
import { EditRefusal, type Edit } from '../command';
import type { ScoreDraft } from '../draft';
import { editScore } from '../editScore';
import { mergeByOffset, removeItems, setField } from '../fields';
import type { Selection } from '../selection';

/** Returns `staff` with `changes`, of which one at offset zero becomes its clef and a repeated clef is dropped. */
export function applyClefChanges(staff: MeasureStaff, changes: readonly ClefChange[]): MeasureStaff {
  let clef = staff.clef;
  const clefChanges: ClefChange[] = [];
  for (const change of changes) {
    if (compareFractions(change.offset, ZERO) <= 0) clef = change.clef;
    else if (!areClefsEqual(change.clef, clefChanges.at(-1)?.clef ?? clef)) clefChanges.push(change);
  }
  return setField(setField(staff, 'clef', clef), 'clefChanges', clefChanges);
}

/** Puts `clef` in force from `address` up to the next clef change. */
function writeClef(draft: ScoreDraft, address: EventAddress, clef: Clef): void {
  let { offset } = address;
  for (let index = address.measureIndex; index < draft.measures.length; index++) {
    const staff = getStaff(draft.measures[index], address);
    const others = removeItems(staff.clefChanges, (change) => areFractionsEqual(change.offset, offset));
    const updated = applyClefChanges(staff, mergeByOffset(others, [{ offset, clef }]));
    draft.updateStaff(index, address, () => updated);
    const next = draft.measures[index + 1];
    const hasLaterChange = staff.clefChanges?.some((change) => compareFractions(change.offset, offset) > 0);
    if (hasLaterChange || !next || !areClefsEqual(getStaff(next, address).clef, getFinalClef(staff))) return;
    offset = ZERO;
  }
}

/** Continues the clef that is in force just before `address`. The opening clef has none before it and stays. */
export function removeClefChange(draft: ScoreDraft, address: EventAddress): void {
  const { measureIndex, offset } = address;
  const staff = getStaff(draft.measures[measureIndex], address);
  if (offset.numerator > 0) {
    const earlier = staff.clefChanges?.filter((change) => compareFractions(change.offset, offset) < 0);
    writeClef(draft, address, earlier?.at(-1)?.clef ?? staff.clef);
  } else if (measureIndex > 0) {
    writeClef(draft, address, getFinalClef(getStaff(draft.measures[measureIndex - 1], address)));
  }
}

export function isClefActive(score: Score, { address }: Selection, clef: Clef): boolean {
  return areClefsEqual(
    getClefAt(getStaff(score.measures[address.measureIndex], address), address.offset),
    clef,
  );
}

/** Changes the clef at the selection, also in mid-measure. If it changes to `clef` there, removes that change. */
export function toggleClef(score: Score, selection: Selection, clef: Clef): Edit {
  const { address } = selection;
  if ((getPart(score, address.partId).staffType === 'percussion') !== (clef.sign === 'percussion')) {
    throw new EditRefusal('Drums, and only drums, use the percussion clef');
  }
  return editScore(score, selection, (draft) =>
    isClefActive(score, selection, clef) ? removeClefChange(draft, address) : writeClef(draft, address, clef),
  );
}
