import { areClefsEqual, getFinalClef } from '@/src/score/clef';
import { STANDARD_FRETBOARD } from '@/src/score/fretboard';
import { C_MAJOR, spellInKey } from '@/src/score/key';
import { areTimeSignaturesEqual } from '@/src/score/meter';
import { SEMITONES_PER_OCTAVE } from '@/src/score/pitch';
import { addOctaves, getStaffNotation, invertInterval, UNISON } from '@/src/score/transposition';
import type { Clef, Fretboard, Interval, Measure, Part, TimeSignature } from '@/src/score/types';
import { getFileInterval, type PartPlan } from './partPlan';
import { createGroup, createNode, type XmlChild, type XmlNode } from './xmlNode';

/** Returns the number of staves in the file, where a linked TAB is a staff of its own. */
function getFileStaffCount(part: Part): number {
  return part.staffCount + (part.staffType === 'tabLinked' ? 1 : 0);
}

/** Returns the number of a staff in the file. A part with one staff leaves it out. */
function getStaffNumber(part: Part, staffIndex: number): number | undefined {
  return getFileStaffCount(part) > 1 ? staffIndex + 1 : undefined;
}

export function createStaffNode(part: Part, staffIndex: number): XmlChild {
  const staffNumber = getStaffNumber(part, staffIndex);
  return staffNumber !== undefined && createNode('staff', staffNumber);
}

export function createClef({ sign, line, octaveChange }: Clef, part: Part, staffIndex: number): XmlNode {
  const children = [
    createNode('sign', sign),
    sign !== 'percussion' && createNode('line', line),
    octaveChange !== 0 && createNode('clef-octave-change', octaveChange),
  ];
  return createNode('clef', children, { number: getStaffNumber(part, staffIndex) });
}

function getWrittenFifths(measure: Measure, part: Part): number[] {
  return measure.parts[part.id].staves.map(
    (_, staffIndex) => getStaffNotation(measure, part, staffIndex, false).keyFifths,
  );
}

function createKeys(measure: Measure, previous: Measure | undefined, part: Part): XmlNode[] {
  const fifths = getWrittenFifths(measure, part);
  const mode = part.staffType === 'percussion' ? C_MAJOR.mode : measure.key.mode;
  const hasSameMode = part.staffType === 'percussion' || previous?.key.mode === mode;
  if (previous && hasSameMode && getWrittenFifths(previous, part).join() === fifths.join()) return [];
  const isShared = fifths.every((value) => value === fifths[0]);
  return (isShared ? [fifths[0]] : fifths).map((value, staffIndex) =>
    createNode('key', [createNode('fifths', value), createNode('mode', mode)], {
      number: !isShared && staffIndex + 1,
    }),
  );
}

function createTime({ numerator, denominator, symbol }: TimeSignature): XmlNode {
  return createNode('time', [createNode('beats', numerator), createNode('beat-type', denominator)], {
    symbol,
  });
}

function createTranspose(interval: Interval): XmlNode {
  const toConcert = invertInterval(interval);
  const octaveCount = Math.trunc(toConcert.chromatic / SEMITONES_PER_OCTAVE);
  const { diatonic, chromatic } = addOctaves(toConcert, -octaveCount);
  return createNode('transpose', [
    createNode('diatonic', diatonic),
    createNode('chromatic', chromatic),
    octaveCount !== 0 && createNode('octave-change', octaveCount),
  ]);
}

function createTuning({ tuning, capo }: Fretboard): XmlChild[] {
  const strings = [...tuning].reverse().map((openKey, index) => {
    const { step, alter, octave } = spellInKey(openKey, C_MAJOR);
    const children = [
      createNode('tuning-step', step),
      alter !== 0 && createNode('tuning-alter', alter),
      createNode('tuning-octave', octave),
    ];
    return createNode('staff-tuning', children, { line: index + 1 });
  });
  return [...strings, capo > 0 && createNode('capo', capo)];
}

function createFretboardNodes(part: Part): XmlChild[] {
  const { fretboard } = part;
  if (!fretboard) return [];
  if (part.staffType !== 'tabLinked') {
    const isImplied =
      part.instrument === 'guitar' &&
      fretboard.capo === 0 &&
      fretboard.tuning.join() === STANDARD_FRETBOARD.tuning.join();
    return [!isImplied && createNode('staff-details', createTuning(fretboard))];
  }
  const number = getFileStaffCount(part);
  const details = [
    createNode('staff-type', 'alternate'),
    createNode('staff-lines', fretboard.tuning.length),
    ...createTuning(fretboard),
  ];
  return [
    createNode('clef', [createNode('sign', 'TAB'), createNode('line', 5)], { number }),
    createNode('staff-details', details, { number }),
  ];
}

/** Returns the `<attributes>` with what changes at the start of a measure, if anything does. */
export function createAttributes(plan: PartPlan, measureIndex: number): XmlChild {
  const { score, part, divisions } = plan;
  const measure = score.measures[measureIndex];
  const previous: Measure | undefined = score.measures[measureIndex - 1];
  const clefs = measure.parts[part.id].staves.map(({ clef }, staffIndex) => {
    const isKept = previous && areClefsEqual(clef, getFinalClef(previous.parts[part.id].staves[staffIndex]));
    return !isKept && createClef(clef, part, staffIndex);
  });
  const interval = getFileInterval(plan, measure, 0);
  const previousInterval = previous ? getFileInterval(plan, previous, 0) : UNISON;
  const isTransposed =
    interval.chromatic !== previousInterval.chromatic || interval.diatonic !== previousInterval.diatonic;
  const hasSameTime = previous && areTimeSignaturesEqual(previous.timeSignature, measure.timeSignature);
  return createGroup('attributes', [
    divisions[measureIndex] !== divisions[measureIndex - 1] &&
      createNode('divisions', divisions[measureIndex]),
    ...createKeys(measure, previous, part),
    !hasSameTime && createTime(measure.timeSignature),
    !previous && getFileStaffCount(part) > 1 && createNode('staves', getFileStaffCount(part)),
    ...clefs,
    ...(previous ? [] : createFretboardNodes(part)),
    isTransposed && createTranspose(interval),
  ]);
}
