import {CAFE_ID} from './support/demoMenu';
import {expect, test} from './support/fixtures';
import {getButton} from './support/locators';
import {DEMO_SEASON_ID} from './support/loyalty';
import {waitForStoredCache} from './support/offline';
import {getCodeInput, requestSignInCode} from './support/signIn';

const CAMPAIGN_FORM_PATH = `/console/${CAFE_ID}/campaign-editor`;

test('a link to a console form asks a guest to sign in, then opens it', async ({
  openApp,
  server,
}) => {
  const {page} = await openApp({path: CAMPAIGN_FORM_PATH});

  await getButton(page, 'Sign in').click();
  await getCodeInput(page).fill(
    await requestSignInCode(page, server, 'owner@damga.test'),
  );

  await expect(page.getByRole('textbox', {name: 'Title'})).toBeVisible();
});

for (const [account, path] of [
  ['cashier', CAMPAIGN_FORM_PATH],
  ['owner', '/admin/place-editor'],
]) {
  test(`a link to ${path} shows no form to the ${account}`, async ({
    openApp,
  }) => {
    const {page} = await openApp({path, account});

    await expect(page.getByText('You don’t have access')).toBeVisible();
    await expect(page.getByRole('textbox')).toHaveCount(0);
  });
}

test('a link to a stamp card that does not exist does not start a new one', async ({
  openApp,
}) => {
  const {page} = await openApp({
    path: `/console/${CAFE_ID}/stamp-programs/edit?programId=0000000000000000`,
    account: 'owner',
  });

  await expect(page.getByText('This is no longer on the list')).toBeVisible();
});

test('the stars in a review link can be posted', async ({openApp}) => {
  const {page} = await openApp({
    path: '/reviews/place/sazova0000000000/write?stars=4',
    account: 'member',
  });

  await getButton(page, 'Post review').click();

  await expect(page.getByText('Your review is saved')).toBeVisible();
});

test('a link to an order list without a venue shows an empty list', async ({
  openApp,
}) => {
  const {page} = await openApp({path: '/order-list'});

  await expect(page.getByText('Your list is empty')).toBeVisible();
});

test('a link to a question that does not exist opens the first one', async ({
  openApp,
}) => {
  const {page} = await openApp({
    path: `/admin/contests/${DEMO_SEASON_ID}/questions/x`,
    account: 'editor',
  });

  await expect(page.getByRole('textbox', {name: 'Question'})).toHaveValue(
    /hangi akarsu/,
  );
});

for (const path of [
  `/reviews/venue/${CAFE_ID}`,
  `/order-list?venueId=${CAFE_ID}`,
  `/venues/${CAFE_ID}/meal-helper`,
]) {
  test(`the cached page at ${path} closes when its venue is suspended`, async ({
    openApp,
    server,
  }) => {
    const app = await openApp({path});
    await waitForStoredCache(app.page, 'Köprübaşı Kahve');
    const editorApi = await server.signIn('editor');
    await editorApi.post(`/admin/businesses/${CAFE_ID}/suspend`, {
      reason: 'Ruhsat',
    });

    await app.restart(path);

    await expect(app.page.getByText('No longer available')).toBeVisible();
  });
}
