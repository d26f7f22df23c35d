import type {Page} from '@playwright/test';

import {CAFE_ID, MENU_EDITOR_PATH, searchEditor} from './support/demoMenu';
import {refuseWrites} from './support/failedWrites';
import {expect, test} from './support/fixtures';
import {getButton} from './support/locators';
import {fillRequiredProfileSteps} from './support/publishing';
import type {TestApp} from './support/TestApp';
import type {Account} from './support/TestServer';

const CONSOLE_PATH = `/console/${CAFE_ID}`;
const REFUSED_TEXT = 'Reddedilen metin';
const CORRECTED_TEXT = 'Düzeltilen metin';

interface FormCase {
  name: string;
  account: Account;
  path: string;
  /** The label of the text field that is refused and then corrected. */
  field: RegExp;
  /** Opens the form and fills in its other required fields. */
  prepareForm?: (page: Page) => Promise<void>;
}

async function editFirstRow(page: Page) {
  await getButton(page, /^Options for/)
    .first()
    .click();
  await page.getByRole('dialog').getByRole('button', {name: 'Edit'}).click();
}

const FORM_CASES: FormCase[] = [
  {
    name: 'review',
    account: 'member',
    path: '/reviews/place/sazova0000000000/write',
    field: /^Your experience/,
    prepareForm: page => page.getByRole('radio', {name: '4 stars'}).click(),
  },
  {
    name: 'reply',
    account: 'owner',
    path: `${CONSOLE_PATH}/reviews`,
    field: /^Your reply/,
    prepareForm: page => getButton(page, 'Reply').first().click(),
  },
  {
    name: 'new menu section',
    account: 'owner',
    path: `${MENU_EDITOR_PATH}/section`,
    field: /^Section name/,
  },
  {
    name: 'new menu item',
    account: 'owner',
    path: `${MENU_EDITOR_PATH}/item`,
    field: /^Name/,
    prepareForm: page => page.getByRole('textbox', {name: 'Price'}).fill('90'),
  },
  {
    name: 'menu item edit',
    account: 'owner',
    path: MENU_EDITOR_PATH,
    field: /^Name/,
    prepareForm: page => getButton(page, 'Edit Latte').click(),
  },
  {
    name: 'combo edit',
    account: 'owner',
    path: MENU_EDITOR_PATH,
    field: /^Combo name/,
    prepareForm: async page => {
      await searchEditor(page, 'sabah');
      await page.getByRole('button', {name: 'Sabah molası'}).click();
    },
  },
  {
    name: 'new campaign',
    account: 'owner',
    path: `${CONSOLE_PATH}/campaign-editor`,
    field: /^Title/,
  },
  {
    name: 'story edit',
    account: 'owner',
    path: `${CONSOLE_PATH}/stories`,
    field: /^Caption/,
    prepareForm: editFirstRow,
  },
  {
    name: 'event edit',
    account: 'owner',
    path: `${CONSOLE_PATH}/event-editor?editId=akustik000000000`,
    field: /^Event name/,
  },
  {
    name: 'stamp card edit',
    account: 'owner',
    path: `${CONSOLE_PATH}/stamp-programs/edit?programId=koprubasicard000`,
    field: /^Reward/,
  },
  {
    name: 'profile edit',
    account: 'owner',
    path: `${CONSOLE_PATH}/profile`,
    field: /^Business name/,
  },
  {
    name: 'venue edit',
    account: 'editor',
    path: `/admin/businesses/${CAFE_ID}/edit`,
    field: /^Business name/,
  },
  {
    name: 'place edit',
    account: 'editor',
    path: '/admin/place-editor?placeId=sazova0000000000',
    field: /^Name/,
  },
  {
    name: 'guide edit',
    account: 'editor',
    path: '/admin/guide-editor?guideId=birgun0000000000',
    field: /^Title/,
  },
];

async function submitText(page: Page, field: RegExp, text: string) {
  const input = page.getByRole('textbox', {name: field});
  await input.fill(text);
  await getButton(
    page,
    /^(Save|Publish|Post review|Post reply|Send for approval)$/,
  ).click();
  await input.waitFor({state: 'hidden'});
}

/** Restarts the app, so that the form is filled from the stored queue. */
async function reopenFailedWrite(app: TestApp) {
  await app.page
    .getByText(/^Not sent: /)
    .first()
    .waitFor();
  await app.restart('/pending-writes');
  await getButton(app.page, 'Edit').click();
}

for (const {name, account, path, field, prepareForm} of FORM_CASES) {
  test(`a refused ${name} is corrected in its form`, async ({openApp}) => {
    const app = await openApp({path, account});
    const {page} = app;
    await prepareForm?.(page);
    await refuseWrites(page, REFUSED_TEXT);
    await submitText(page, field, REFUSED_TEXT);

    await reopenFailedWrite(app);
    await expect(page.getByRole('textbox', {name: field})).toHaveValue(
      REFUSED_TEXT,
    );
    await expect(page.getByText('This wasn’t sent')).toBeVisible();
    const correction = page.waitForResponse(response =>
      Boolean(response.request().postData()?.includes(CORRECTED_TEXT)),
    );
    await submitText(page, field, CORRECTED_TEXT);

    expect((await correction).ok()).toBe(true);
    await expect(page.getByText('Everything is sent')).toBeVisible();
  });
}

test('a refused registration is corrected without repeating its steps', async ({
  openApp,
}) => {
  const app = await openApp({path: '/register-business', account: 'member'});
  const {page} = app;
  await fillRequiredProfileSteps(page, REFUSED_TEXT);
  for (const stepNumber of [3, 4, 5]) {
    await getButton(page, 'Continue').click();
    await page.getByText(`Step ${stepNumber} of 5`).waitFor();
  }
  await refuseWrites(page, REFUSED_TEXT);
  await getButton(page, 'Send for approval').click();

  await reopenFailedWrite(app);
  await submitText(page, /^Business name/, CORRECTED_TEXT);

  await expect(getButton(page, 'Start setting up')).toBeVisible();
});

test('an item waits for its refused section, and follows the correction', async ({
  openApp,
  server,
}) => {
  const app = await openApp({path: MENU_EDITOR_PATH, account: 'owner'});
  const {page} = app;
  await getButton(page, 'Edit Latte').waitFor();
  await app.goOffline();
  await app.openLink(`${MENU_EDITOR_PATH}/section`);
  await submitText(page, /^Section name/, REFUSED_TEXT);
  await app.openLink(`${MENU_EDITOR_PATH}/item`);
  await page.getByRole('textbox', {name: 'Price'}).fill('90');
  await submitText(page, /^Name/, 'Boza');
  await refuseWrites(page, REFUSED_TEXT);
  await app.goOnline();

  await reopenFailedWrite(app);
  await submitText(page, /^Section name/, CORRECTED_TEXT);

  await expect
    .poll(async () =>
      (await server.api.get('/table-codes/DEM0CAFE/menu')).sections.at(-1),
    )
    .toMatchObject({name: CORRECTED_TEXT, items: [{name: 'Boza'}]});
});
