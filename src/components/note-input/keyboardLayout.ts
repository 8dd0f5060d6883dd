import { clamp } from '@/src/engraving/numbers';
import { C_MAJOR, spellInKey } from '@/src/score/key';
import { createNaturalPitch, getDiatonicIndex, getMidiKey } from '@/src/score/pitch';
import type { Pitch } from '@/src/score/types';

const MIN_WHITE_KEY_WIDTH = 40;
const BLACK_KEY_WIDTH_RATIO = 0.64;
export const BLACK_KEY_HEIGHT_RATIO = 0.6;

export interface KeyRange {
  readonly lowestKey: number;
  readonly highestKey: number;
}

export interface PianoKey {
  readonly midiKey: number;
  /** A black key is spelled as a sharp. */
  readonly pitch: Pitch;
  readonly left: number;
  readonly width: number;
}

export interface KeyboardLayout {
  /** Ascending by pitch. */
  readonly keys: readonly PianoKey[];
  readonly whiteKeyWidth: number;
  readonly width: number;
}

export function isBlackKey(key: PianoKey): boolean {
  return key.pitch.alter !== 0;
}

/** Returns the diatonic index of the white key at `midiKey`, or of the next one in `direction`. */
function getWhiteKeyIndex(midiKey: number, direction: 1 | -1): number {
  const isBlack = spellInKey(midiKey, C_MAJOR).alter !== 0;
  return getDiatonicIndex(spellInKey(isBlack ? midiKey + direction : midiKey, C_MAJOR));
}

/** Lays out the keys of `range` so that a whole number of white keys fills `viewportWidth`. */
export function layOutKeyboard(range: KeyRange, viewportWidth: number): KeyboardLayout {
  const firstIndex = getWhiteKeyIndex(range.lowestKey, -1);
  const whiteKeyCount = getWhiteKeyIndex(range.highestKey, 1) - firstIndex + 1;
  const visibleCount = Math.min(whiteKeyCount, Math.floor(viewportWidth / MIN_WHITE_KEY_WIDTH));
  const whiteKeyWidth = viewportWidth / visibleCount;
  const blackKeyWidth = whiteKeyWidth * BLACK_KEY_WIDTH_RATIO;
  const keys: PianoKey[] = [];
  for (let index = 0; index < whiteKeyCount; index++) {
    const pitch = createNaturalPitch(firstIndex + index);
    const midiKey = getMidiKey(pitch);
    keys.push({ midiKey, pitch, left: index * whiteKeyWidth, width: whiteKeyWidth });
    if (pitch.step === 'E' || pitch.step === 'B' || index === whiteKeyCount - 1) continue;
    const left = (index + 1) * whiteKeyWidth - blackKeyWidth / 2;
    keys.push({ midiKey: midiKey + 1, pitch: { ...pitch, alter: 1 }, left, width: blackKeyWidth });
  }
  return { keys, whiteKeyWidth, width: whiteKeyCount * whiteKeyWidth };
}

/** Returns the key at `x`, and at `heightRatio` of the way down the keyboard. */
export function findKeyAt(layout: KeyboardLayout, x: number, heightRatio: number): PianoKey | undefined {
  const keys = layout.keys.filter((key) => x >= key.left && x < key.left + key.width);
  const blackKey = heightRatio < BLACK_KEY_HEIGHT_RATIO ? keys.find(isBlackKey) : undefined;
  return blackKey ?? keys.find((key) => !isBlackKey(key));
}

/** Returns the scroll offset nearest to `offset` that stays within the keyboard and cuts no white key. */
export function snapOffset(layout: KeyboardLayout, offset: number, viewportWidth: number): number {
  const snappedOffset = Math.round(offset / layout.whiteKeyWidth) * layout.whiteKeyWidth;
  return clamp(snappedOffset, 0, layout.width - viewportWidth);
}

/** Returns the scroll offset that centres `midiKey`, or the nearest key, without cutting a white key. */
export function getCenteredOffset(layout: KeyboardLayout, midiKey: number, viewportWidth: number): number {
  const key =
    layout.keys.find((candidate) => candidate.midiKey >= midiKey) ?? layout.keys[layout.keys.length - 1];
  return snapOffset(layout, key.left + key.width / 2 - viewportWidth / 2, viewportWidth);
}
