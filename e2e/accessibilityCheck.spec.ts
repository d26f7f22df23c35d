import {findViolations} from './support/accessibility';
import {expect, test} from './support/fixtures';

/** Opens a screen that has no violation and appends `markup` to it. */
async function openScreenWith(openApp, markup) {
  const {page} = await openApp({path: '/profile'});
  await page.getByRole('heading', {name: 'Profile'}).waitFor();
  await page
    .locator('#root')
    .evaluate(
      (root, html) => root.insertAdjacentHTML('beforeend', html),
      markup,
    );
  return page;
}

test('the accessibility check reports a small touch target', async ({
  openApp,
}) => {
  const page = await openScreenWith(
    openApp,
    '<button style="width: 43px; height: 44px; flex: none">OK</button>',
  );

  expect(await findViolations(page)).toEqual(['touch-target: 43 × 44 "OK"']);
});

test('the accessibility check reports low contrast in the other theme', async ({
  openApp,
}) => {
  const page = await openScreenWith(
    openApp,
    '<p style="color-scheme: light dark; color: black; background: light-dark(white, #222)">Text</p>',
  );

  expect(await findViolations(page)).toEqual([
    expect.stringMatching(/^color-contrast/),
  ]);
});
