import { openApp, tapButton, test } from '../../e2e/support/app';
import { LEARN_TOPICS } from '../../src/data/learn/topics';
import { captureScreen } from './captureScreen';

test('Learn', async ({ page }) => {
  await openApp(page, '/learn');
  await captureScreen(page, 'learn');

  for (const { id, title } of LEARN_TOPICS) {
    await tapButton(page, title);
    await captureScreen(page, `learn-${id}`);
    await page.goBack();
  }

  await tapButton(page, LEARN_TOPICS[0].title);
  await tapButton(page, 'Play example');
  await page.getByRole('button', { name: 'Stop example' }).waitFor();
  await page.getByText(LEARN_TOPICS[0].steps[2]).scrollIntoViewIfNeeded();
  await captureScreen(page, 'learn-playing');
});
