import { parsePitch } from './pitch';
import type { Note, Notehead } from './types';

export interface Drum {
  readonly name: string;
  /** The standard notation of this drum on a five-line staff. */
  readonly note: Note & { readonly drumKey: number };
}

function defineDrum(name: string, drumKey: number, position: string, notehead?: Notehead): Drum {
  return { name, note: { pitch: parsePitch(position), drumKey, ...(notehead && { notehead }) } };
}

/** The drum kit. An import can also hold any other General MIDI percussion key. */
export const DRUM_KIT = {
  crash: defineDrum('Crash', 49, 'A5', 'x'),
  ride: defineDrum('Ride', 51, 'F5', 'x'),
  openHiHat: defineDrum('Open hat', 46, 'G5', 'circleX'),
  closedHiHat: defineDrum('Hi-hat', 42, 'G5', 'x'),
  highTom: defineDrum('High tom', 48, 'E5'),
  midTom: defineDrum('Mid tom', 47, 'D5'),
  floorTom: defineDrum('Floor tom', 43, 'A4'),
  pedalHiHat: defineDrum('Pedal hat', 44, 'D4', 'x'),
  kick: defineDrum('Kick', 36, 'F4'),
  snare: defineDrum('Snare', 38, 'C5'),
  sideStick: defineDrum('Side stick', 37, 'C5', 'x'),
  cowbell: defineDrum('Cowbell', 56, 'E5', 'triangle'),
  rideBell: defineDrum('Ride bell', 53, 'F5', 'diamond'),
  splash: defineDrum('Splash', 55, 'C6', 'x'),
  china: defineDrum('China', 52, 'B5', 'circleX'),
  tambourine: defineDrum('Tambourine', 54, 'B4', 'triangle'),
} as const satisfies Record<string, Drum>;

export function findDrum(drumKey: number): Drum | undefined {
  return Object.values(DRUM_KIT).find((drum) => drum.note.drumKey === drumKey);
}
