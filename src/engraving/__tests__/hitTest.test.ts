import { buildScore } from '@/src/score/buildScore';
import { createFraction, ZERO } from '@/src/score/fraction';
import { addDirection, addSpanner, decorate, getAddress } from '@/testing/engraving/decorate';
import { buildMelody, engraveOneSystem, listShapes } from '@/testing/engraving/engrave';

import { drawShapes, getShapeBounds } from '../drawing';
import { drawEvent, drawMark, getPositionX } from '../geometry';
import { hitTestEvent, hitTestMark } from '../hitTest';
import type { Point, Shape } from '../types';

function getCenter(shape: Shape): Point {
  const { left, top, right, bottom } = getShapeBounds(shape);
  return { x: (left + right) / 2, y: (top + bottom) / 2 };
}

describe('hitTestEvent', () => {
  it('finds one note of a chord', () => {
    const score = buildMelody('G4/2 C4+G4+E5');
    const system = engraveOneSystem(score);

    const hit = hitTestEvent(system, { x: listShapes(system, 'notehead')[1].x, y: system.staves[0].top });

    expect(hit).toEqual({ address: getAddress(score, [0, 1]), noteIndex: 2 });
  });

  it('finds a padding rest', () => {
    const system = engraveOneSystem('G4/2');

    expect(hitTestEvent(system, getCenter(listShapes(system, 'rest')[0])).address.offset).toEqual(
      createFraction(1, 2),
    );
  });

  it('finds the start of an empty measure on the tapped staff', () => {
    const system = engraveOneSystem(buildScore([{ instrument: 'piano', staves: ['C5/1 |', '|'] }]));

    const { address } = hitTestEvent(system, { x: system.measures[1].right - 1, y: system.staves[1].bottom });

    expect(address).toMatchObject({ staffIndex: 1, measureIndex: 1, offset: ZERO });
  });

  it('gives a note on ledger lines to its own staff', () => {
    const system = engraveOneSystem(buildScore([{ instrument: 'piano', staves: ['C3/1', ''] }]));

    expect(hitTestEvent(system, getCenter(listShapes(system, 'notehead')[0])).address.staffIndex).toBe(0);
  });

  it('gives a shared notehead to the preferred voice', () => {
    const system = engraveOneSystem('G4/2 & G4/2');

    expect(hitTestEvent(system, getCenter(listShapes(system, 'notehead')[0]), 2).address.voiceNumber).toBe(2);
  });

  it.each([
    [5, 0],
    [2, undefined],
  ])('on TAB string %i, finds noteIndex %s', (string, noteIndex) => {
    const system = engraveOneSystem(
      buildScore([{ instrument: 'guitar', hasLinkedTab: true, staves: ['C3/1'] }]),
    );

    const hit = hitTestEvent(system, {
      x: listShapes(system, 'fret')[0].x,
      y: system.staves[1].top + (string - 1) * 1.5,
    });

    expect([hit.string, hit.noteIndex]).toEqual([string, noteIndex]);
  });
});

describe('marks', () => {
  const score = decorate(
    buildMelody('C5/4 D5 E5 F5'),
    addDirection([0, 1], { kind: 'dynamic', value: 'ff' }),
    addSpanner('slur', [0, 0], [0, 3]),
  );
  const system = engraveOneSystem(score);
  const [dynamic] = system.shapes.filter(({ mark }) => mark?.mark.kind === 'staffDirection');

  it('finds a dynamic with its address', () => {
    expect(hitTestMark(system, getCenter(dynamic))).toMatchObject({
      address: getAddress(score, [0, 1]),
      mark: { direction: { value: 'ff' } },
    });
  });

  it('finds a slur on its curve', () => {
    const [slur] = listShapes(system, 'curve');

    expect(hitTestMark(system, { x: getCenter(slur).x, y: getShapeBounds(slur).top })?.mark).toMatchObject({
      spannerKind: 'slur',
    });
  });

  it('leaves a tap on a note under a slur to the note', () => {
    expect(hitTestMark(system, getCenter(listShapes(system, 'notehead')[3]))).toBeUndefined();
  });

  it('draws one mark', () => {
    expect(dynamic.mark && drawMark(system, dynamic.mark)).toEqual(drawShapes([dynamic]));
  });
});

describe('overlay geometry', () => {
  it('draws one note of a chord', () => {
    const score = buildMelody('C5+E5/1');
    const system = engraveOneSystem(score);

    expect(drawEvent(system, getAddress(score, [0, 0]), 1)).toEqual(
      drawShapes([listShapes(system, 'notehead')[1]]),
    );
  });

  it('interpolates a time at which no note starts', () => {
    const system = engraveOneSystem('C5/2 D5');
    const [first, second] = listShapes(system, 'notehead');

    expect(getPositionX(system, { measureIndex: 0, offset: createFraction(1, 4) })).toBeCloseTo(
      (first.x + second.x) / 2,
    );
  });

  it('has no x for a measure of another system', () => {
    expect(getPositionX(engraveOneSystem('C5/1'), { measureIndex: 1, offset: ZERO })).toBeUndefined();
  });
});
