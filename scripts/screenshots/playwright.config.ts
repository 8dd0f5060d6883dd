import { defineConfig } from '@playwright/test';

import testConfig from '../../playwright.config';

const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  small: { width: 360, height: 640 },
  landscape: { width: 844, height: 390 },
  tablet: { width: 1024, height: 1366 },
};

export default defineConfig({
  ...testConfig,
  testDir: '.',
  outputDir: '../../test-results',
  projects: Object.entries(VIEWPORTS).map(([name, viewport]) => ({
    name,
    use: { viewport, deviceScaleFactor: name === 'tablet' ? 1 : 2 },
  })),
});
