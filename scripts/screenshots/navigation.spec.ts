import { openApp, test } from '../../e2e/support/app';
import { captureScreen } from './captureScreen';

test('unknown route', async ({ page }) => {
  await openApp(page, '/no-such-screen');
  await captureScreen(page, 'unknown-route');
});
