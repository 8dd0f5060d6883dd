import { areFractionsEqual, compareFractions } from '@/src/score/fraction';
import type { EventAddress, Fraction, SpannerMarker, StaffDirection } from '@/src/score/types';
import type { ScoreDraft } from './draft';
import { mapItems, setField } from './fields';

/** The offsets of an event before and after it moved within its measure. */
export interface EventMove {
  readonly from: Fraction;
  readonly to: Fraction;
}

/**
 * Moves the slur ends of moved events in the voice and measure of `address`. Dynamics and text follow
 * too, unless another voice shares them. Chord symbols stay on their beats.
 */
export function moveAttachedMarks(
  draft: ScoreDraft,
  address: EventAddress,
  moves: readonly EventMove[],
): void {
  function moveMark<Item extends SpannerMarker | StaffDirection>(item: Item): Item {
    const move = moves.find(({ from }) => areFractionsEqual(from, item.offset));
    return move ? { ...item, offset: move.to } : item;
  }

  draft.updateStaff(address.measureIndex, address, (staff) => {
    const markers = mapItems(staff.spannerMarkers ?? [], (marker) =>
      marker.kind === 'slur' && marker.voiceNumber === address.voiceNumber ? moveMark(marker) : marker,
    );
    const directions = (staff.directions ?? [])
      .map((direction) =>
        direction.kind === 'chordSymbol' || staff.voices.length > 1 ? direction : moveMark(direction),
      )
      .sort((left, right) => compareFractions(left.offset, right.offset));
    return setField(setField(staff, 'spannerMarkers', markers), 'directions', directions);
  });
}
