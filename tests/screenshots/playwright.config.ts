import { defineConfig } from '@playwright/test';
import e2eConfig from '../../playwright.config';

export default defineConfig(e2eConfig, {
  testDir: '.',
  outputDir: '../../test-results/screenshots',
  // The specs share the seeded users.
  workers: 1,
  use: { deviceScaleFactor: 1.5 },
  projects: [
    { name: 'light', use: { colorScheme: 'light' } },
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'hindi', use: { locale: 'hi-IN', viewport: { width: 320, height: 640 } } },
    {
      name: 'large',
      use: { fontScale: 1.3, isMobile: true, viewport: { width: 360, height: 740 } },
    },
    { name: 'tablet', use: { viewport: { width: 820, height: 1180 }, deviceScaleFactor: 1 } },
  ],
});
