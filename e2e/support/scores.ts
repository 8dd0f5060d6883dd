import type { Page } from '@playwright/test';

import type { Score } from '../../src/score/types';

/** Puts `score`, usually from `buildScore`, in the Library of the open app. Returns its id. */
export async function addScore(page: Page, score: Score): Promise<string> {
  const json = JSON.stringify(score);
  await page.evaluate((text) => stavelet.stores.library.getState().addScore(JSON.parse(text)), json);
  return score.id;
}

/** Returns the score as the app holds it, with any edits that are not yet stored. */
export function readScore(page: Page, scoreId: string): Promise<Score> {
  return page.evaluate((id) => stavelet.stores.library.getState().readScore(id), scoreId);
}
