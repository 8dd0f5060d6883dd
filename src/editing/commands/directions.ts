import { areFractionsEqual, ZERO } from '@/src/score/fraction';
import { getStaff } from '@/src/score/measure';
import type {
  DynamicDirection,
  EventAddress,
  Placement,
  RehearsalDirection,
  Score,
  ScorePosition,
  StaffDirection,
  TextDirection,
} from '@/src/score/types';
import { EditRefusal, type Edit } from '../command';
import type { ScoreDraft } from '../draft';
import { editScore } from '../editScore';
import { mergeByOffset, removeItems, setField } from '../fields';
import { findStaffIndex, type Selection } from '../selection';

export const MAX_TEXT_LENGTH = 200;

const REHEARSAL_LETTER_PATTERN = /^([A-Z])\1*$/;

export function listDirectionsAt(score: Pick<Score, 'measures'>, address: EventAddress): StaffDirection[] {
  const directions = getStaff(score.measures[address.measureIndex], address).directions ?? [];
  return directions.filter((direction) => areFractionsEqual(direction.offset, address.offset));
}

/** Replaces the direction `present` on the staff of `address` with `direction`. Either can be absent. */
export function replaceDirection(
  draft: ScoreDraft,
  address: EventAddress,
  present: StaffDirection | undefined,
  direction: StaffDirection | undefined,
): void {
  draft.updateStaff(address.measureIndex, address, (staff) => {
    const others = removeItems(staff.directions, (other) => other === present);
    return setField(staff, 'directions', mergeByOffset(others, direction ? [direction] : []));
  });
}

function findDynamic(score: Score, address: EventAddress): DynamicDirection | undefined {
  return listDirectionsAt(score, address).find((direction) => direction.kind === 'dynamic');
}

/** Returns the start of the selection on the top selected staff of each selected part. */
export function listPartStarts(selection: Selection): EventAddress[] {
  if (selection.kind !== 'range') return [selection.address];
  return selection.staves
    .filter(
      ({ partId, staffIndex }) =>
        findStaffIndex(selection.staves, { partId, staffIndex: staffIndex - 1 }) < 0,
    )
    .map((staff) => ({ ...selection.address, ...staff }));
}

export function isDynamicActive(score: Score, selection: Selection, value: string): boolean {
  return listPartStarts(selection).every((address) => findDynamic(score, address)?.value === value);
}

/** Puts the dynamic `value` at the start of the selection in each selected part, or removes it. */
export function toggleDynamic(score: Score, selection: Selection, value: string): Edit {
  const isRemoved = isDynamicActive(score, selection, value);
  return editScore(score, selection, (draft) => {
    for (const address of listPartStarts(selection)) {
      const present = findDynamic(score, address);
      const dynamic: DynamicDirection = { ...present, kind: 'dynamic', offset: address.offset, value };
      replaceDirection(draft, address, present, isRemoved ? undefined : dynamic);
    }
  });
}

function trimText(text: string): string {
  if (text.length > MAX_TEXT_LENGTH)
    throw new EditRefusal(`Text can have up to ${MAX_TEXT_LENGTH} characters`);
  return text.trim();
}

export function findText(
  score: Score,
  address: EventAddress,
  placement: Placement,
): TextDirection | undefined {
  return listDirectionsAt(score, address)
    .filter((direction) => direction.kind === 'text')
    .find((direction) => direction.placement === placement);
}

/** Sets the free text above or below the staff at `address`. Empty text removes it. */
export function setText(
  score: Score,
  selection: Selection,
  address: EventAddress,
  placement: Placement,
  typedText: string,
): Edit {
  const text = trimText(typedText);
  const present = findText(score, address, placement);
  if (text === (present?.text ?? '')) return { score, selection };
  const direction: TextDirection = { ...present, kind: 'text', offset: address.offset, placement, text };
  return editScore(score, selection, (draft) =>
    replaceDirection(draft, address, present, text ? direction : undefined),
  );
}

export function findRehearsalMark(score: Score, position: ScorePosition): RehearsalDirection | undefined {
  return score.measures[position.measureIndex].directions
    ?.filter((direction) => direction.kind === 'rehearsal')
    .at(0);
}

/** Returns the mark that follows the last one before `position`: B after A, AA after Z, 2 after 1. */
export function suggestRehearsalMark(score: Score, position: ScorePosition): string {
  for (let measureIndex = position.measureIndex - 1; measureIndex >= 0; measureIndex--) {
    const text = findRehearsalMark(score, { ...position, measureIndex })?.text ?? '';
    if (/^\d+$/.test(text)) return String(Number(text) + 1);
    if (!REHEARSAL_LETTER_PATTERN.test(text)) continue;
    return text.startsWith('Z')
      ? 'A'.repeat(text.length + 1)
      : String.fromCharCode(text.charCodeAt(0) + 1).repeat(text.length);
  }
  return 'A';
}

/** Sets the rehearsal mark of the measure at `position`. Empty text removes it. */
export function setRehearsalMark(
  score: Score,
  selection: Selection,
  position: ScorePosition,
  typedText: string,
): Edit {
  const text = trimText(typedText);
  const present = findRehearsalMark(score, position);
  if (text === (present?.text ?? '')) return { score, selection };
  const marks: RehearsalDirection[] = text
    ? [{ kind: 'rehearsal', offset: present?.offset ?? ZERO, text }]
    : [];
  return editScore(score, selection, (draft) =>
    draft.updateMeasure(position.measureIndex, (measure) => {
      const others = removeItems(measure.directions, (other) => other === present);
      return setField(measure, 'directions', mergeByOffset(others, marks));
    }),
  );
}
