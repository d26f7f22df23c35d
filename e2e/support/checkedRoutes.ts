import {mkdirSync, readdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import {type Page, test} from '@playwright/test';

/** Holds one empty file per route, for all workers. Playwright deletes it before each run. */
function getRecordDirectory(): string {
  return path.join(test.info().project.outputDir, 'checked-routes');
}

export async function recordCheckedRoute(page: Page): Promise<void> {
  // The server's own web pages have no navigator.
  const routeName = await page.evaluate(() =>
    window.previewRoutes?.getFocusedName(),
  );
  if (routeName) {
    mkdirSync(getRecordDirectory(), {recursive: true});
    writeFileSync(path.join(getRecordDirectory(), routeName), '');
  }
}

export function listCheckedRoutes(): string[] {
  return readdirSync(getRecordDirectory());
}
