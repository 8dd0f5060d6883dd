import { buildScore } from '@/src/score/buildScore';
import { createTestFrame, PHONE_VIEWPORT } from '@/testing/editor/createTestFrame';

import { getRevealY } from '../revealOffset';
import {
  createAnchor,
  createFrame,
  getTopCorrection,
  OVERSCAN,
  placeDistantSystem,
  START_ANCHOR,
  type ScoreFrame,
} from '../scoreFrame';

/** Its ledger lines make every system taller than the engraver's estimate. */
const createLongFrame = () =>
  createTestFrame(
    buildScore([{ instrument: 'piano', staves: [Array(200).fill('C8/4 A1 C8 A1').join('|')] }]),
  );

function scrollFrame(frame: ScoreFrame, scrollY: number): ScoreFrame {
  return createFrame(frame, createAnchor(frame, scrollY), PHONE_VIEWPORT);
}

function jumpToMeasure(frame: ScoreFrame, measureIndex: number): ScoreFrame {
  const { top } = placeDistantSystem(frame, measureIndex);
  return createFrame(frame, { measureIndex, top, scrollY: top }, PHONE_VIEWPORT);
}

it('places only the systems near the viewport', () => {
  const { systems } = scrollFrame(createLongFrame(), 5000);

  expect(systems[0].top).toBeLessThanOrEqual(5000 - OVERSCAN);
  expect(systems[1].top).toBeGreaterThan(5000 - OVERSCAN);
  expect(systems[systems.length - 1].top).toBeLessThan(5000 + PHONE_VIEWPORT.height + OVERSCAN);
});

it('keeps the systems still while scrolling up into estimated heights', () => {
  const frame = jumpToMeasure(createLongFrame(), 150);
  const [first] = frame.systems;

  const { systems } = scrollFrame(frame, first.top - 100);

  expect(systems[0].index).toBeLessThan(first.index);
  expect(systems.find(({ index }) => index === first.index)?.top).toBe(first.top);
});

it('corrects the error of the estimates on reaching the start', () => {
  const frame = createFrame(
    createLongFrame(),
    { ...START_ANCHOR, top: START_ANCHOR.top + 90 },
    PHONE_VIEWPORT,
  );

  expect(getTopCorrection(frame)).toBe(-90);
});

it('corrects a large error at once, as after a change from the full score to a part', () => {
  const frame = createFrame(
    createLongFrame(),
    { measureIndex: 100, top: 90_000, scrollY: 90_000 },
    PHONE_VIEWPORT,
  );

  expect(getTopCorrection(frame)).toBeLessThan(-50_000);
});

it('widens the content for a measure that is too dense for the screen', () => {
  const frame = createTestFrame(
    buildScore([{ instrument: 'flute', staves: [`C#5/64 ${'Db5 D5 D#5 '.repeat(21)}`] }]),
  );

  expect(frame.width).toBeGreaterThan(PHONE_VIEWPORT.width);
});

describe('getRevealY', () => {
  const [placed] = createLongFrame().systems;
  const rect = { x: 0, y: 1050, width: 10, height: 50 };

  it('stays where the system is in view', () => {
    expect(getRevealY(900, 400, { ...placed, top: 1000, bottom: 1200 }, rect)).toBe(900);
  });

  it('shows the whole of a system that fits', () => {
    expect(getRevealY(0, 400, { ...placed, top: 1000, bottom: 1300 }, rect)).toBe(900);
  });

  it('shows the staff within a system that is taller than the viewport', () => {
    const scrollY = getRevealY(0, 400, { ...placed, top: 0, bottom: 2000 }, rect);

    expect(scrollY).toBeLessThan(rect.y);
    expect(scrollY + 400).toBeGreaterThan(rect.y + rect.height);
  });
});
