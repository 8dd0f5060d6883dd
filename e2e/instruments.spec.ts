import { expect } from '@playwright/test';

import { openApp, tapButton, test } from './support/app';
import { createScore } from './support/newScore';

test('a part moves to where its handle is dragged', async ({ page }) => {
  await openApp(page);
  await createScore(page, { title: 'Trio', instruments: ['Flute', 'Oboe', 'Cello'] });
  await tapButton(page, 'Score menu');
  await page.getByRole('menuitem', { name: 'Instruments' }).tap();
  const handles = page.getByTestId('drag-handle');
  // A trial action waits until the sheet has stopped moving.
  await handles.first().tap({ trial: true });
  const [start, end] = await Promise.all([handles.first().boundingBox(), handles.last().boundingBox()]);
  if (!start || !end) throw new Error('a drag handle is not visible');

  const session = await page.context().newCDPSession(page);
  const x = start.x + start.width / 2;
  const startY = start.y + start.height / 2;
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y: startY }] });
  for (let distance = 10; distance <= end.y - start.y; distance += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x, y: startY + distance }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect(page.getByTestId('reorderable-item')).toContainText(['Oboe', 'Cello', 'Flute']);
});
