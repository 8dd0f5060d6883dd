// Readers of the values that several MusicXML elements share.
import { DURATION_BASES, STEPS } from '@/src/score/enums';
import type { DurationBase, Placement, Step } from '@/src/score/types';
import { createDamageError } from '../../unreadableFileError';
import type { DynamicMarking } from './items';
import { parseInteger, parseNumber, type XmlElement } from './xmlElement';

const MAX_SOURCE_STAFF_NUMBER = 64;

export function parseStep(text: string): Step | undefined {
  const letter = text.toUpperCase();
  return STEPS.find((step) => step === letter);
}

export function parseDurationBase(text: string): DurationBase | undefined {
  return DURATION_BASES.find((base) => base === text);
}

export function parseStaffIndex(staffNumber: string | undefined): number | undefined {
  const number = parseInteger(staffNumber, 1, MAX_SOURCE_STAFF_NUMBER);
  return number && number - 1;
}

export function parseDuration(text: string): number {
  const duration = parseNumber(text);
  if (duration === undefined) throw createDamageError(`duration "${text}" is not a number`);
  return duration;
}

export function readPlacement({ attributes }: XmlElement): Placement | undefined {
  const { placement } = attributes;
  return placement === 'above' || placement === 'below' ? placement : undefined;
}

export function readDynamics(dynamics: XmlElement, placement = readPlacement(dynamics)): DynamicMarking[] {
  return dynamics.children
    .map((child) => (child.name === 'other-dynamics' ? child.text : child.name))
    .filter((value) => value !== '')
    .map((value) => ({ kind: 'dynamic', value, ...(placement && { placement }) }));
}
