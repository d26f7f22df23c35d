import {expect, test} from './support/fixtures';
import {getButton} from './support/locators';
import {completeRegistration} from './support/publishing';
import {signUp} from './support/signIn';

const EDITOR_EMAIL = 'ilk.editor@example.test';
const PLACE_NAME = 'Kanlıkavak Parkı';
const BUSINESS_NAME = 'Işık Fırını';
const GUIDE_TITLE = 'Nehir kıyısında bir sabah';

test.use({city: 'empty'});

test('an editor launches an empty city', async ({openApp, server}) => {
  test.slow();
  await server.runCommand('create_admin', EDITOR_EMAIL);
  const app = await openApp({path: '/profile'});
  const {page} = app;

  await test.step('the first editor signs in', async () => {
    await signUp(page, server, {email: EDITOR_EMAIL, name: 'Ece Demir'});
    await getButton(page, /^Editor console/).click();
    await expect(page.getByText('All caught up')).toBeVisible();
  });

  await test.step('add the first place', async () => {
    await getButton(page, /^Places to visit/).click();
    await getButton(page, 'New place').click();
    await page.getByRole('textbox', {name: 'Name'}).fill(PLACE_NAME);
    await page.getByRole('radio', {name: 'Park'}).click();
    await getButton(page, 'Continue').click();
    await getButton(page, 'Use my location').click();
    await page.getByText('Location set').waitFor();
    await getButton(page, 'Continue').click();
    await page.getByText('Step 3 of 4').waitFor();
    await getButton(page, 'Continue').click();
    await getButton(page, 'Publish').click();
    await expect(getButton(page, `Options for ${PLACE_NAME}`)).toBeVisible();
    await getButton(page, 'Back').click();
  });

  await test.step('approve the first business', async () => {
    const ownerApp = await openApp({
      path: '/register-business',
      account: 'firinci@example.test',
    });
    await completeRegistration(ownerApp.page, BUSINESS_NAME);

    await getButton(page, /^Businesses/).click();
    await page.getByRole('button', {name: BUSINESS_NAME}).click();
    await getButton(page, 'Approve').click();
    await expect
      .poll(async () => (await server.api.get('/search?q=isik')).pages[0].count)
      .toBe(1);
    await app.openLink('/admin');
  });

  await test.step('publish the first guide', async () => {
    await getButton(page, /^Guides and collections/).click();
    await getButton(page, 'New guide').click();
    await page.getByRole('textbox', {name: 'Title'}).fill(GUIDE_TITLE);
    await page.getByRole('tab', {name: 'Items'}).click();
    await getButton(page, 'Add items').click();
    await getButton(page, `Add ${PLACE_NAME}`).click();
    await page.getByPlaceholder('Search by name').fill('isik');
    await getButton(page, `Add ${BUSINESS_NAME}`).click();
    await getButton(page, 'Done').click();
    await getButton(page, 'Publish').click();
    await getButton(page, `Options for ${GUIDE_TITLE}`).waitFor();
    await expect(
      page.getByText('Waiting to be sent', {exact: true}),
    ).toBeHidden();
  });

  await test.step('a guest reads the guide from Home', async () => {
    const {page: guestPage} = await openApp({path: '/discover'});
    await guestPage.getByRole('button', {name: GUIDE_TITLE}).click();
    await guestPage.getByText('The route').waitFor();
    await expect(
      guestPage
        .getByText(new RegExp(`^(${PLACE_NAME}|${BUSINESS_NAME})$`))
        .filter({visible: true}),
    ).toHaveText([PLACE_NAME, BUSINESS_NAME]);
  });
});
