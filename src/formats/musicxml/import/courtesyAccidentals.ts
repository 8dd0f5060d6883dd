import { getKeyAlter } from '@/src/score/key';
import { getDiatonicIndex } from '@/src/score/pitch';
import type { NoteItem } from './items';
import { getStaffValue, type SourceMeasure } from './sourcePart';

function isRedundant({ pitch, staffIndex }: NoteItem, measure: SourceMeasure): boolean {
  if (!pitch || pitch.alter !== getKeyAlter(getStaffValue(measure.keys, staffIndex).fifths, pitch.step))
    return false;
  const isOtherAlteration = (other: NoteItem) =>
    other.pitch !== undefined &&
    other.pitch.alter !== pitch.alter &&
    other.staffIndex === staffIndex &&
    getDiatonicIndex(other.pitch) === getDiatonicIndex(pitch);
  return !measure.chords.some(({ items }) => items.some(isOtherAlteration));
}

/** Marks as cautionary each printed accidental that only repeats the key. Most programs do not mark them. */
export function markCourtesyAccidentals(measure: SourceMeasure): void {
  for (const { items } of measure.chords) {
    for (let index = 0; index < items.length; index++) {
      const item = items[index];
      if (item.accidental === 'plain' && isRedundant(item, measure))
        items[index] = { ...item, accidental: 'cautionary' };
    }
  }
}
