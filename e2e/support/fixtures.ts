import {test as baseTest, expect, type BrowserContext} from '@playwright/test';

import {buildContextOptions, type AppOptions} from './appOptions';
import {collectConsoleProblems} from './consoleProblems';
import {
  startDjangoProcess,
  type CityName,
  type DjangoProcess,
} from './djangoProcess';
import {startPreviewServer} from './previewServer';
import {TestApp} from './TestApp';
import {TestServer} from './TestServer';

// The first test of a run may have to migrate and seed.
const SERVER_TIMEOUT_MS = 600_000;

export type OpenApp = (options?: AppOptions) => Promise<TestApp>;

interface TestFixtures {
  /** The data that each test starts from: `test.use({city: 'empty'})`. */
  city: CityName;
  server: TestServer;
  /** Installs and launches the app on a new phone. */
  openApp: OpenApp;
}

interface WorkerFixtures {
  django: DjangoProcess;
  previewUrl: string;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  city: ['demo', {option: true}],

  django: [
    async ({}, provide) => {
      const django = await startDjangoProcess();
      await provide(django);
      await django.stop();
    },
    {scope: 'worker', timeout: SERVER_TIMEOUT_MS},
  ],

  previewUrl: [
    async ({django}, provide) => {
      const {server, baseUrl} = await startPreviewServer(django.baseUrl);
      await provide(baseUrl);
      server.close();
    },
    {scope: 'worker'},
  ],

  server: [
    async ({django, city}, provide, testInfo) => {
      await django.reset(city);
      await provide(new TestServer(django));
      if (
        testInfo.status !== 'passed' &&
        django.readLog().includes('Traceback')
      ) {
        console.log(django.readLog());
      }
    },
    {timeout: SERVER_TIMEOUT_MS},
  ],

  openApp: async ({browser, server, previewUrl}, provide, testInfo) => {
    const contexts: BrowserContext[] = [];
    const problems: string[] = [];

    await provide(async (options = {}) => {
      const signIn =
        options.account && (await server.createSession(options.account));
      const context = await browser.newContext(
        buildContextOptions(options, previewUrl, signIn),
      );
      contexts.push(context);
      const page = await context.newPage();
      collectConsoleProblems(
        page,
        problems,
        options.allowedConsoleMessages ?? [],
      );
      const app = new TestApp(page);
      await app.restart(options.path);
      return app;
    });

    for (const [index, context] of contexts.entries()) {
      if (testInfo.status !== 'passed') {
        const path = testInfo.outputPath(`phone-${index + 1}.png`);
        await context.pages()[0]?.screenshot({path});
        await testInfo.attach('screenshot', {path});
      }
      await context.close();
    }
    expect([...new Set(problems)], 'console errors and warnings').toEqual([]);
  },
});

export {expect};
