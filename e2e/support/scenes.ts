import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';

import type {AppOptions} from './appOptions';
import {expect, test, type OpenApp} from './fixtures';
import {
  DEFAULT_VARIANTS,
  SCREENSHOT_DIRECTORY,
  VARIANTS,
} from './screenshotVariants';
import type {TestApp} from './TestApp';
import type {TestServer} from './TestServer';

const QUIET_PERIOD_MS = 400;
const MAX_SETTLE_MS = 4000;
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

interface SceneContext {
  /** Opens the app in the variant's theme, language and size. */
  openApp: OpenApp;
  server: TestServer;
  /** Returns the text in the variant's language. */
  selectText(english: string, turkish: string): string;
  /** Saves the screen of `app` (default: the app opened last) as `name`. */
  capture(name: string, app?: TestApp): Promise<void>;
}

/** Waits until images have loaded and the page has stopped changing. */
async function waitForStableScreen(page: Page): Promise<void> {
  await page.evaluate(
    async ([quietPeriodMs, maxSettleMs]) => {
      const deadline = performance.now() + maxSettleMs;
      let previousMarkup = '';
      while (performance.now() < deadline) {
        const markup = document.body.innerHTML;
        const areImagesLoaded = [...document.images].every(
          image => image.complete,
        );
        if (markup === previousMarkup && areImagesLoaded) {
          return;
        }
        previousMarkup = markup;
        await new Promise(resolve => setTimeout(resolve, quietPeriodMs));
      }
    },
    [QUIET_PERIOD_MS, MAX_SETTLE_MS] as const,
  );
}

async function checkAccessibility(page: Page, name: string): Promise<void> {
  const {violations} = await new AxeBuilder({page})
    .withTags(WCAG_TAGS)
    // A phone scrolls by touch and screen reader, not by keyboard focus.
    .disableRules(['scrollable-region-focusable'])
    .exclude('.system-bar')
    .analyze();
  const findings = violations.flatMap(({id, nodes}) =>
    nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
  );
  expect.soft(findings, `accessibility violations in ${name}`).toEqual([]);
}

/**
 * Declares a flow that `npm run screenshots` runs once per variant. `run` waits
 * for the content of each state, then calls `capture`.
 */
export function defineScene(
  title: string,
  run: (context: SceneContext) => Promise<void>,
): void {
  const variantNames =
    process.env.SCREENSHOT_VARIANTS?.split(',') ?? DEFAULT_VARIANTS;

  for (const variantName of variantNames) {
    const variant: AppOptions = {pixelRatio: 1.5, ...VARIANTS[variantName]};

    test(`${title} (${variantName})`, async ({openApp, server}, testInfo) => {
      const feature = path.basename(testInfo.titlePath[0] ?? '', '.scenes.ts');
      let lastApp: TestApp | undefined;

      await run({
        server,
        openApp: async options =>
          (lastApp = await openApp({...variant, ...options})),
        selectText: (english, turkish) =>
          variant.language === 'tr' ? turkish : english,
        async capture(name, app = lastApp) {
          if (!app) {
            throw new Error(`capture('${name}') was called before openApp.`);
          }
          await waitForStableScreen(app.page);
          await app.page.screenshot({
            path: path.join(
              SCREENSHOT_DIRECTORY,
              feature,
              `${name}.${variantName}.png`,
            ),
          });
          if (process.env.SCREENSHOT_AXE === 'true') {
            await checkAccessibility(app.page, name);
          }
        },
      });
    });
  }
}

export {expect};
