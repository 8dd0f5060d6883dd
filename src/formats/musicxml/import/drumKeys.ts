import { DRUM_KIT } from '@/src/score/drums';
import { getDiatonicIndex } from '@/src/score/pitch';
import type { Notehead, Pitch } from '@/src/score/types';
import type { NoteItem } from './items';
import type { PartHeader } from './readHeader';

/** General MIDI percussion keys by lower-case name or sound id, the more specific name first. */
const KEYS_BY_NAME: readonly (readonly [pattern: RegExp, drumKey: number])[] = [
  [/hi.?hat.*open|open.*hi.?hat/, 46],
  [/hi.?hat.*(pedal|foot)|(pedal|foot).*hi.?hat/, 44],
  [/hi.?hat.*closed|closed.*hi.?hat/, 42],
  [/(side|cross).?stick/, 37],
  [/snare|side.drum|caisse claire|kleine trommel|tamburo\b/, 38],
  [/bass.drum|kick|gran cassa|grosse caisse|gro(ss|ß)e trommel/, 36],
  [/ride.*bell/, 53],
  [/\bride/, 51],
  [/splash/, 55],
  [/chin(a|ese)|gong|tam.?tam/, 52],
  [/crash|cymbal|piatti|becken/, 49],
  [/tambourin|tamburin/, 54],
  [/cowbell/, 56],
  [/triang/, 81],
  [/clap/, 39],
  [/bongo/, 60],
  [/conga/, 63],
  [/maraca|shaker/, 70],
  [/clave|castanet/, 75],
  [/wood.?block|temple/, 76],
];

/** Exceeds any distance on the staff, so that a drum with the same kind of notehead always wins. */
const NOTEHEAD_MISMATCH_COST = 100;

function findKeyByName(name: string): number | undefined {
  const text = name.toLowerCase();
  return KEYS_BY_NAME.find(([pattern]) => pattern.test(text))?.[1];
}

function findKeyByNotation(position: Pitch, notehead: Notehead | undefined, isOpen: boolean): number {
  let best = { drumKey: DRUM_KIT.snare.note.drumKey, cost: Infinity };
  for (const { note } of Object.values(DRUM_KIT)) {
    const distance = Math.abs(getDiatonicIndex(note.pitch) - getDiatonicIndex(position));
    const cost = distance + (note.notehead === notehead ? 0 : NOTEHEAD_MISMATCH_COST);
    if (cost < best.cost) best = { drumKey: note.drumKey, cost };
  }
  // Slashes stand for rhythm, not for one drum.
  if (notehead === 'slash') return DRUM_KIT.snare.note.drumKey;
  const isOpenHiHat = isOpen && best.drumKey === DRUM_KIT.closedHiHat.note.drumKey;
  return isOpenHiHat ? DRUM_KIT.openHiHat.note.drumKey : best.drumKey;
}

export type GetDrumKey = (item: NoteItem, position: Pitch) => number;

/** Identifies a drum by its instrument in `header`, and otherwise by staff position and notehead. */
export function createDrumKeyLookup({ name, instruments }: PartHeader): GetDrumKey {
  const keysById = new Map(
    instruments.map(({ id, drumKey, name, sound }) => [
      id,
      drumKey ?? findKeyByName(name) ?? findKeyByName(sound),
    ]),
  );
  const soleKey =
    instruments.length > 1 ? undefined : (keysById.get(instruments[0]?.id) ?? findKeyByName(name));
  return (item, position) =>
    (item.instrumentId === undefined ? undefined : keysById.get(item.instrumentId)) ??
    soleKey ??
    findKeyByNotation(position, item.notehead, item.notations?.articulations?.includes('open') === true);
}
