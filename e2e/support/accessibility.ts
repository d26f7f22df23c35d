import type {Page} from '@playwright/test';
import axeCore, {type RunOptions} from 'axe-core';

declare global {
  interface Window {
    axe: typeof axeCore;
  }
}

/** In points, which the preview draws as CSS pixels. */
const MIN_TOUCH_TARGET_SIZE = 44;

const CONTROL_SELECTOR = [
  'a[href]',
  'button',
  'input',
  'select',
  'summary',
  'textarea',
  ...['button', 'checkbox', 'link', 'radio', 'switch', 'tab'].map(
    role => `[role=${role}]`,
  ),
].join();

const ALL_RULES: RunOptions = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
  rules: {
    'aria-dialog-name': {enabled: true},
    'empty-heading': {enabled: true},
    // A phone scrolls by touch and screen reader, not by keyboard focus.
    'scrollable-region-focusable': {enabled: false},
  },
};
const CONTRAST_RULE: RunOptions = {runOnly: ['color-contrast']};

async function findAxeViolations(
  page: Page,
  runOptions: RunOptions,
): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axeCore.source);
  }
  return page.evaluate(async options => {
    const {violations} = await window.axe.run(
      {exclude: ['.system-bar']},
      {...options, resultTypes: ['violations'], selectors: false},
    );
    return violations.flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
    );
  }, runOptions);
}

function findSmallTouchTargets(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        .filter(
          control =>
            control.checkVisibility() &&
            // WCAG exempts a link within a sentence.
            getComputedStyle(control).display !== 'inline' &&
            Math.min(control.offsetWidth, control.offsetHeight) < minSize,
        )
        .map(
          ({offsetWidth, offsetHeight, ariaLabel, textContent}) =>
            `touch-target: ${offsetWidth} × ${offsetHeight} "${ariaLabel ?? textContent}"`,
        ),
    MIN_TOUCH_TARGET_SIZE,
  );
}

/** Switches to the other colour scheme and resolves once the page has rendered in it. */
async function toggleColorScheme(page: Page): Promise<void> {
  const isDark = await page.evaluate(
    () => matchMedia('(prefers-color-scheme: dark)').matches,
  );
  await page.emulateMedia({colorScheme: isDark ? 'light' : 'dark'});
  // A browser dispatches media query changes before its animation frame callbacks.
  await page.evaluate(() => new Promise(requestAnimationFrame));
}

/** Contrast is checked in both themes, which leaves `page` in the other one. */
export async function findViolations(page: Page): Promise<string[]> {
  const violations = [
    ...(await findAxeViolations(page, ALL_RULES)),
    ...(await findSmallTouchTargets(page)),
  ];
  await toggleColorScheme(page);
  return [...violations, ...(await findAxeViolations(page, CONTRAST_RULE))];
}
