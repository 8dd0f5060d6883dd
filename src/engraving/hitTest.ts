import { areFractionsEqual, ZERO } from '@/src/score/fraction';
import type { EventAddress } from '@/src/score/types';

import { getShapeBounds } from './drawing';
import { clamp } from './numbers';
import { STAFF } from './style';
import type { MarkAddress, Point, Shape, StaffBox, SystemGeometry } from './types';

/** A finger covers about this much at the usual zoom. */
const MARK_TOLERANCE_SPACES = 1.2;
/** Time matters more than pitch when a tap falls between notes. */
const VERTICAL_WEIGHT = 0.35;
/** A note of another voice wins only when it is this much nearer. */
const OTHER_VOICE_PENALTY_SPACES = 0.4;

export interface EventHit {
  /** A stored event, a padding rest, or the start of an empty measure. */
  readonly address: EventAddress;
  /** The nearest note of the event. On TAB, the note on the tapped string, if there is one. */
  readonly noteIndex?: number;
  /** The tapped string of a TAB staff, 1 at the top. */
  readonly string?: number;
}

function findNearest<Item>(items: readonly Item[], getDistance: (item: Item) => number): Item | undefined {
  let nearest: Item | undefined;
  let nearestDistance = Infinity;
  for (const item of items) {
    const distance = getDistance(item);
    if (distance >= nearestDistance) continue;
    nearest = item;
    nearestDistance = distance;
  }
  return nearest;
}

function getIntervalDistance(value: number, start: number, end: number): number {
  return Math.abs(value - clamp(value, start, end));
}

function getShapeDistance(shape: Shape, { x, y }: Point, verticalWeight = 1): number {
  const { centerline } = shape.figure;
  if (centerline)
    return Math.min(...centerline.map((point) => Math.hypot(shape.x + point.x - x, shape.y + point.y - y)));
  const { left, top, right, bottom } = getShapeBounds(shape);
  return Math.hypot(
    getIntervalDistance(x, left, right),
    getIntervalDistance(y, top, bottom) * verticalWeight,
  );
}

function isEventHead({ kind }: Shape): boolean {
  return kind === 'notehead' || kind === 'rest';
}

/** A tap on a note or its lyric belongs to that note's staff, however far from it the note lies. */
function findStaff(system: SystemGeometry, point: Point): StaffBox {
  const targets = system.shapes.filter((shape) => isEventHead(shape) || shape.kind === 'lyric');
  const target = findNearest(targets, (shape) => getShapeDistance(shape, point));
  const nearestStaff =
    findNearest(system.staves, ({ top, bottom }) => getIntervalDistance(point.y, top, bottom)) ??
    system.staves[0];
  const isInsideTab = nearestStaff.isTab && point.y > nearestStaff.top - STAFF.tabLineSpacing / 2;
  if (!target?.event || isInsideTab || getShapeDistance(target, point) > MARK_TOLERANCE_SPACES)
    return nearestStaff;
  const { partId, staffIndex } = target.event;
  return (
    system.staves.find((staff) => staff.partId === partId && staff.staffIndex === staffIndex) ?? nearestStaff
  );
}

function getTabString(staff: StaffBox, y: number): number {
  return clamp(Math.round((y - staff.top) / STAFF.tabLineSpacing) + 1, 1, staff.lineCount);
}

/** Returns the event nearest to `point`, favouring those of `preferredVoiceNumber`. */
export function hitTestEvent(system: SystemGeometry, point: Point, preferredVoiceNumber = 1): EventHit {
  const staff = findStaff(system, point);
  const { partId, staffIndex } = staff;
  const { measureIndex } =
    findNearest(system.measures, ({ left, right }) => getIntervalDistance(point.x, left, right)) ??
    system.measures[0];
  const shapes = system.shapes.filter(
    ({ event }) =>
      event?.measureIndex === measureIndex && event.partId === partId && event.staffIndex === staffIndex,
  );
  const head = findNearest(shapes.filter(isEventHead), (shape) => {
    const penalty = shape.event?.voiceNumber === preferredVoiceNumber ? 0 : OTHER_VOICE_PENALTY_SPACES;
    return getShapeDistance(shape, point, staff.isTab ? 0 : VERTICAL_WEIGHT) + penalty;
  });
  const address = head?.event ?? { partId, staffIndex, voiceNumber: 1, measureIndex, offset: ZERO };
  if (!staff.isTab)
    return head?.noteIndex === undefined ? { address } : { address, noteIndex: head.noteIndex };
  const string = getTabString(staff, point.y);
  const fret = shapes.find(
    ({ kind, event, noteIndex, y, figure }) =>
      kind === 'fret' &&
      noteIndex !== undefined &&
      event &&
      areFractionsEqual(event.offset, address.offset) &&
      getTabString(staff, y + figure.top / 2) === string,
  );
  return fret?.event ? { address: fret.event, noteIndex: fret.noteIndex, string } : { address, string };
}

/** Returns the mark at `point`, unless a note or rest is nearer. */
export function hitTestMark(system: SystemGeometry, point: Point): MarkAddress | undefined {
  const targets = system.shapes.filter((shape) => shape.mark !== undefined || isEventHead(shape));
  const nearest = findNearest(targets, (shape) => getShapeDistance(shape, point));
  return nearest && getShapeDistance(nearest, point) <= MARK_TOLERANCE_SPACES ? nearest.mark : undefined;
}
