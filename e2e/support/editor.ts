/** Drives the Editor with touch events. */
import { expect, type Locator, type Page } from '@playwright/test';

import { SIDE_MARGIN } from '../../src/components/score-view/scoreFrame';
import { getPositionX } from '../../src/engraving/geometry';
import { createScreenEngraver } from '../../src/engraving/screenLayout';
import type { Point } from '../../src/engraving/types';
import { createFraction } from '../../src/score/fraction';
import { getMeasureNumber } from '../../src/score/measure';
import type { Score } from '../../src/score/types';
import { formatMusic, type VoiceIndexes } from '../../testing/formatMusic';
import { openApp, tapButton } from './app';
import { addScore } from './scores';

const DURATION_NAMES: Record<string, string> = {
  1: 'Whole',
  2: 'Half',
  4: 'Quarter',
  8: 'Eighth',
  16: 'Sixteenth',
  32: 'Thirty-second',
  64: 'Sixty-fourth',
};
const DRAG_STEP_COUNT = 10;
/** After a fling, Chromium uses the next tap to stop it. Fingers that pause before they lift start none. */
const LIFT_PAUSE_MS = 150;

/** A point of the score. */
export interface ScoreTarget {
  /** As printed: a pickup is measure 0. */
  readonly measure: number;
  /** In quarter notes, from 1. */
  readonly beat?: number;
  /** From 1 at the top of the system. A TAB staff counts. */
  readonly staff?: number;
}

/** The score view. Its `aria-valuetext` describes the selection. */
export function getScoreView(page: Page): Locator {
  return page.getByRole('slider', { name: 'Score', exact: true });
}

export async function waitForEditor(page: Page): Promise<void> {
  await expect(page.getByTestId('system-tile').first()).toBeAttached();
}

/** Starts the app with `score` in the Library, and opens it. */
export async function openEditor(page: Page, score: Score): Promise<void> {
  await openApp(page);
  await addScore(page, score);
  await page.getByText(score.title, { exact: true }).first().tap();
  await waitForEditor(page);
}

export async function readOpenScore(page: Page): Promise<Score> {
  await waitForEditor(page);
  return JSON.parse(await page.evaluate(() => JSON.stringify(stavelet.stores.editor.getState().score)));
}

/** Waits until one voice of the open score reads as `expectedMusic`, such as "C4/4 D4/2. | E4/1". */
export async function expectMusic(page: Page, expectedMusic: string, indexes?: VoiceIndexes): Promise<void> {
  await expect.poll(async () => formatMusic(await readOpenScore(page), indexes)).toBe(expectedMusic);
}

/** `pitchName` is such as "C4" or "F#5". A black key goes by its sharp name. */
export function getKey(page: Page, pitchName: string): Locator {
  const name = pitchName.replace(/^([A-G])(#?)/, (_, step, sharp) => `${step}${sharp && ' sharp'} `);
  return page.getByLabel(name, { exact: true });
}

export async function pressKey(page: Page, pitchName: string): Promise<void> {
  await getKey(page, pitchName).tap();
}

export function getFret(page: Page, string: number, fret: number): Locator {
  return page.getByLabel(`String ${string}, fret ${fret}`, { exact: true });
}

export function getPad(page: Page, drumName: string): Locator {
  return page.getByLabel(drumName, { exact: true });
}

/** `duration` is a denominator with any dots, such as "4" or "8.". */
export async function chooseDuration(page: Page, duration: string): Promise<void> {
  const denominator = duration.replace(/\.+$/, '');
  await page.getByRole('radio', { name: `${DURATION_NAMES[denominator]} note`, exact: true }).tap();
  for (let index = denominator.length; index < duration.length; index++) await tapButton(page, 'Dot');
}

async function getCenter(locator: Locator): Promise<Point> {
  await locator.scrollIntoViewIfNeeded();
  const box = await locator.boundingBox();
  if (!box) throw new Error(`locator ${locator} is not visible`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Puts a finger on each of `starts`, runs `whileHeld`, moves them to `ends` and lifts them. */
export async function dragFingers(
  page: Page,
  starts: readonly Point[],
  ends = starts,
  whileHeld?: () => Promise<void>,
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const dispatchTouches = (type: 'touchStart' | 'touchMove' | 'touchEnd', points: readonly Point[]) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({ ...point, id })),
    });
  const touchStart = dispatchTouches('touchStart', starts);
  // Without `whileHeld`, the first move does not wait: on a busy machine the delay would make a long press.
  if (whileHeld) await touchStart.then(whileHeld);
  for (let step = 1; ends !== starts && step <= DRAG_STEP_COUNT; step++) {
    // Fingers slow down towards the end, as real ones do.
    const ratio = 1 - (1 - step / DRAG_STEP_COUNT) ** 3;
    await dispatchTouches(
      'touchMove',
      starts.map(({ x, y }, index) => ({
        x: x + (ends[index].x - x) * ratio,
        y: y + (ends[index].y - y) * ratio,
      })),
    );
  }
  if (ends !== starts) await page.waitForTimeout(LIFT_PAUSE_MS);
  await dispatchTouches('touchEnd', []);
  await session.detach();
}

/** Presses keys, frets or pads with one finger each, at the same time. */
async function pressTogether(page: Page, targets: readonly Locator[]): Promise<void> {
  if (targets.length === 1) return targets[0].tap();
  for (const target of targets) await target.scrollIntoViewIfNeeded();
  await dragFingers(page, await Promise.all(targets.map(getCenter)));
}

/**
 * Enters text such as "C4/4 D4 E4+G4/2. r/4": a duration holds until the next, "r" is a rest and "+"
 * presses several inputs together. `getInput` can turn the names into frets or pads instead of keys.
 */
export async function enterMusic(
  page: Page,
  text: string,
  getInput = (name: string) => getKey(page, name),
): Promise<void> {
  for (const token of text.split(/[ |]+/)) {
    const [content, duration] = token.split('/');
    if (duration) await chooseDuration(page, duration);
    if (content === 'r') await tapButton(page, 'Rest');
    else await pressTogether(page, content.split('+').map(getInput));
  }
}

/** Returns the middle line of the staff at `target`, from the top left of its system, by engraving the score again. */
async function locateInSystem(page: Page, { measure, beat = 1, staff = 1 }: ScoreTarget) {
  const score = await readOpenScore(page);
  const view = await page.evaluate(() => stavelet.stores.editor.getState().view);
  const staffSpace = await page
    .getByTestId('system-tile')
    .first()
    .evaluate(
      (tile) => Number(tile.getAttribute('width')) / Number(tile.getAttribute('viewBox')?.split(' ')[2]),
    );
  const viewWidth = await getScoreView(page).evaluate((element) => element.clientWidth);
  const layout = createScreenEngraver(view, (viewWidth - 2 * SIDE_MARGIN) / staffSpace).layOut(score);
  const measureIndex = measure - getMeasureNumber(score, 0);
  const system = layout.getSystem(layout.findSystemIndex(measureIndex));
  const x =
    getPositionX(system, { measureIndex, offset: createFraction(Math.round((beat - 1) * 48), 192) }) ?? 0;
  const { top, bottom } = system.staves[staff - 1];
  return {
    firstMeasureIndex: system.firstMeasureIndex,
    x: (x + 0.6) * staffSpace,
    y: ((top + bottom) / 2) * staffSpace,
  };
}

/** Scrolls until `target` is in view, and returns its position on the screen. */
export async function findScorePoint(page: Page, target: ScoreTarget): Promise<Point> {
  const location = await locateInSystem(page, target);
  // Waits until nothing covers the score, as the double-tap guard does after a menu closes.
  await getScoreView(page).tap({ trial: true });
  const handle = await page.waitForFunction(
    ({ firstMeasureIndex, x, y }) => {
      const scroller = document.querySelector('[data-testid="score-scroll"]') as HTMLElement & {
        lastScrollTop?: number;
      };
      const viewport = scroller.getBoundingClientRect();
      const systems = [...scroller.querySelectorAll<HTMLElement>('div[data-testid^="system-"]')];
      const indexes = systems.map((system) => Number(system.dataset.testid?.split('-')[1]));
      const box = systems[indexes.indexOf(firstMeasureIndex)]?.getBoundingClientRect();
      const isStill = scroller.lastScrollTop === scroller.scrollTop;
      scroller.lastScrollTop = scroller.scrollTop;
      if (!isStill) return false;
      if (box && box.top + y > viewport.top + 10 && box.top + y < viewport.bottom - 10)
        return { x: box.left + x, y: box.top + y };
      if (box) scroller.scrollTop += box.top + y - (viewport.top + viewport.height / 2);
      else scroller.scrollTop += Math.sign(firstMeasureIndex - indexes[0]) * viewport.height;
      return false;
    },
    location,
    { polling: 60 },
  );
  return (await handle.jsonValue()) as Point;
}

export async function tapScore(page: Page, target: ScoreTarget): Promise<void> {
  const { x, y } = await findScorePoint(page, target);
  await page.touchscreen.tap(x, y);
}

export async function dragRangeHandle(page: Page, edge: 'start' | 'end', target: ScoreTarget): Promise<void> {
  const { x, y } = await findScorePoint(page, target);
  const handle = await getCenter(page.getByTestId(`range-${edge}`));
  // A handle sits at a corner of the range, outside the note that it points at.
  const sign = edge === 'start' ? -1 : 1;
  await dragFingers(page, [handle], [{ x: x + sign * 10, y: y + sign * 24 }]);
}

/** Long-presses the first measure, and drags the end handle to the last. Both must fit in the view together. */
export async function selectMeasures(
  page: Page,
  firstMeasure: number,
  lastMeasure = firstMeasure,
  staff = 1,
): Promise<void> {
  const point = await findScorePoint(page, { measure: firstMeasure, staff });
  await dragFingers(page, [point], undefined, () => expect(page.getByTestId('range-end')).toBeAttached());
  if (lastMeasure === firstMeasure) return;
  const { timeSignature } = (await readOpenScore(page)).measures[lastMeasure - 1];
  await dragRangeHandle(page, 'end', {
    measure: lastMeasure,
    beat: (4 * timeSignature.numerator) / timeSignature.denominator + 0.75,
    staff,
  });
}

/** Shows "Full score" or one part. */
export async function chooseView(page: Page, name: string): Promise<void> {
  await tapButton(page, 'Change view');
  await page.getByRole('menuitem', { name, exact: true }).tap();
}

export async function chooseFromScoreMenu(page: Page, name: string): Promise<void> {
  await tapButton(page, 'Score menu');
  await page.getByRole('menuitem', { name, exact: true }).tap();
}

export async function chooseVoice(page: Page, voiceNumber: number): Promise<void> {
  await tapButton(page, 'Voice');
  await page.getByRole('radio', { name: `Voice ${voiceNumber}` }).tap();
}

/** Applies a mark in three taps at most, and leaves the Palette open. */
export async function applyPaletteMark(page: Page, category: string, label: string): Promise<void> {
  const palette = page.getByTestId('palette');
  if ((await palette.count()) === 0) await tapButton(page, 'Palette');
  await expect(palette).toHaveCSS('opacity', '1');
  // A tablet lists every category at once, without tabs.
  const tab = palette.getByRole('tab', { name: category, exact: true });
  if ((await tab.count()) > 0) await tab.tap();
  await palette.getByRole('button', { name: label, exact: true }).tap();
}
