import { expect } from '@playwright/test';

import { openApp, test } from './support/app';
import { chooseFromScoreMenu, dragFingers } from './support/editor';
import { createScore } from './support/newScore';

test('a part moves to where its handle is dragged', async ({ page }) => {
  await openApp(page);
  await createScore(page, { title: 'Trio', instruments: ['Flute', 'Oboe', 'Cello'] });
  await chooseFromScoreMenu(page, 'Instruments');
  const handles = page.getByTestId('drag-handle');
  // A trial action waits until the sheet has stopped moving.
  await handles.first().tap({ trial: true });
  const [start, end] = await handles.evaluateAll((elements) =>
    [elements[0], elements[2]].map((element) => {
      const { x, y, width, height } = element.getBoundingClientRect();
      return { x: x + width / 2, y: y + height / 2 };
    }),
  );

  await dragFingers(page, [start], [end]);

  await expect(page.getByTestId('reorderable-item')).toContainText(['Oboe', 'Cello', 'Flute']);
});
