import path from 'node:path';

import type {Page} from '@playwright/test';

import {findViolations} from './accessibility';
import type {AppOptions} from './appOptions';
import {recordCheckedRoute} from './checkedRoutes';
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

interface SceneContext {
  /** Opens the app in the variant's theme, language and size. */
  openApp: OpenApp;
  server: TestServer;
  /** Returns the text in the variant's language. */
  selectText(english: string, turkish: string): string;
  /** Saves or checks the screen of `app` (default: the app opened last). */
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

/**
 * Declares a flow that `npm run screenshots` runs once per variant, and
 * `npm run test:accessibility` once. `run` waits for the content of each state,
 * then calls `capture`.
 */
export function defineScene(
  title: string,
  run: (context: SceneContext) => Promise<void>,
): void {
  const variantNames =
    process.env.SCREENSHOT_VARIANTS?.split(',') ?? DEFAULT_VARIANTS;

  for (const variantName of variantNames) {
    test(`${title} (${variantName})`, async ({openApp, server}, testInfo) => {
      const feature = path.basename(testInfo.titlePath[0] ?? '', '.scenes.ts');
      const isAccessibilityCheck = testInfo.project.name === 'accessibility';
      const variant: AppOptions = {
        pixelRatio: isAccessibilityCheck ? 1 : 1.5,
        ...VARIANTS[variantName],
      };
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
          if (isAccessibilityCheck) {
            await recordCheckedRoute(app.page);
            expect
              .soft(await findViolations(app.page), `violations in ${name}`)
              .toEqual([]);
          } else {
            await app.page.screenshot({
              path: path.join(
                SCREENSHOT_DIRECTORY,
                feature,
                `${name}.${variantName}.png`,
              ),
            });
          }
        },
      });
    });
  }
}

export {expect};
