import {defineConfig} from '@playwright/test';

import {findChromium} from './scripts/prerequisites';

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  workers: '50%',
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--font-render-hinting=none'],
    },
  },
  projects: [
    {name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts'},
    {name: 'screenshots', testDir: 'e2e/screenshots', testMatch: '*.scenes.ts'},
    {
      name: 'accessibility',
      testDir: 'e2e/screenshots',
      testMatch: '*.scenes.ts',
    },
    {
      name: 'route-coverage',
      testDir: 'e2e/screenshots',
      testMatch: 'routes.coverage.ts',
      dependencies: ['accessibility'],
    },
    {name: 'benchmark', testDir: 'e2e/benchmark', testMatch: '*.benchmark.ts'},
  ],
});
