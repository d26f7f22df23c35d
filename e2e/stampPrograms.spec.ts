import {expect, test} from './support/fixtures';
import {DEMO_CAFE_ID} from './support/loyalty';

const PROGRAMS_PATH = `/console/${DEMO_CAFE_ID}/stamp-programs`;
const PROGRAMS_API_PATH = `/businesses/${DEMO_CAFE_ID}/stamp-programs`;

test('an owner creates a program with a live preview', async ({
  openApp,
  server,
}) => {
  const {page} = await openApp({path: PROGRAMS_PATH, account: 'owner'});
  const owner = await server.signIn('owner');

  await page.getByRole('button', {name: 'New stamp card'}).click();
  await page.getByRole('textbox', {name: 'Card name'}).fill('Tatlı kartı');
  await page.getByRole('textbox', {name: 'Reward'}).fill('Bir kurabiye');
  await page.getByRole('button', {name: 'Add stamp'}).click();
  await expect(page.getByText('5 more stamps: Bir kurabiye')).toBeVisible();
  await page.getByRole('button', {name: 'Save'}).click();

  await expect(page.getByRole('button', {name: /Tatlı kartı/})).toBeVisible();
  await expect
    .poll(() => owner.get(PROGRAMS_API_PATH))
    .toMatchObject({programs: [{}, {name: 'Tatlı kartı', stamps_needed: 7}]});
});

test('an owner archives a program after a warning', async ({
  openApp,
  server,
}) => {
  const {page} = await openApp({path: PROGRAMS_PATH, account: 'owner'});
  const owner = await server.signIn('owner');

  await page.getByRole('button', {name: /Kahve kartı/}).click();
  await page.getByRole('button', {name: 'Archive'}).click();
  await expect(page.getByText('Earned rewards stay valid')).toBeVisible();
  await page.getByRole('button', {name: 'Archive'}).click();

  await expect
    .poll(() => owner.get(PROGRAMS_API_PATH))
    .toMatchObject({programs: [{status: 'archived'}]});
});

test('the history narrows to one cashier', async ({openApp}) => {
  const {page} = await openApp({
    path: `/console/${DEMO_CAFE_ID}/stamps`,
    account: 'owner',
  });
  const cashierEntries = page.getByText('Kahve kartı · Efe Karaca');
  await cashierEntries.first().waitFor();

  await page.getByRole('radio', {name: /Nermin Tekin/}).click();

  await expect(cashierEntries).toHaveCount(0);
  await expect(
    page.getByText('Kahve kartı · Nermin Tekin').first(),
  ).toBeVisible();
});
