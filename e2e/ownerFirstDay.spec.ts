import {expect, test} from './support/fixtures';
import {createPhoto} from './support/images';
import {getButton} from './support/locators';
import {completeRegistration} from './support/publishing';
import {signUp} from './support/signIn';

const BUSINESS_NAME = 'Işık Fırını';
const CAMPAIGN_TITLE = 'Sabah simidine çay bizden';
const CASHIER_EMAIL = 'kasiyer@example.test';

test('an owner goes from a fresh account to a campaign on Home', async ({
  openApp,
  server,
}) => {
  test.slow();
  const ownerApp = await openApp({path: '/profile'});
  const {page} = ownerApp;

  await test.step('sign up and register the business', async () => {
    await signUp(page, server, {
      email: 'firinci@example.test',
      name: 'İpek Işık',
    });
    await getButton(page, /^Register your business/).click();
    await completeRegistration(page, BUSINESS_NAME);
  });

  await test.step('an editor approves it', async () => {
    const {page: editorPage} = await openApp({
      path: '/admin',
      account: 'editor',
    });
    await getButton(editorPage, /^Businesses/).click();
    await editorPage.getByRole('button', {name: BUSINESS_NAME}).click();
    await getButton(editorPage, 'Approve').click();
    await expect(
      editorPage.getByText(`${BUSINESS_NAME} is live`),
    ).toBeVisible();
  });

  await test.step('a cashier joins the team', async () => {
    await getButton(page, /^Team/).click();
    await getButton(page, 'Invite someone').click();
    await page
      .getByRole('textbox', {name: 'Email address'})
      .fill(CASHIER_EMAIL);
    await page.getByRole('radio', {name: /^Cashier/}).click();
    await getButton(page, 'Send the invitation').click();
    await page.getByText(/Cashier · valid until/).waitFor();
    await getButton(page, 'Back').click();

    const {page: cashierPage} = await openApp({
      path: '/profile',
      account: CASHIER_EMAIL,
    });
    await getButton(cashierPage, 'Join').click();
    await expect(
      cashierPage.getByText(`You joined ${BUSINESS_NAME}`),
    ).toBeVisible();
    await expect(
      getButton(cashierPage, `${BUSINESS_NAME} Cashier`),
    ).toBeVisible();
  });

  await test.step('start a stamp program', async () => {
    await getButton(page, /^Stamp cards/).click();
    await getButton(page, 'New stamp card').click();
    await page.getByRole('textbox', {name: 'Card name'}).fill('Simit kartı');
    await page.getByRole('textbox', {name: 'Reward'}).fill('Bir poğaça');
    await getButton(page, 'Save').click();
    await expect(getButton(page, /Simit kartı/)).toBeVisible();
    await getButton(page, 'Back').click();
  });

  await test.step('publish a campaign', async () => {
    await getButton(page, /^Campaigns/).click();
    await getButton(page, 'New campaign').click();
    await page.getByRole('textbox', {name: 'Title'}).fill(CAMPAIGN_TITLE);
    await ownerApp.pickFiles(getButton(page, 'Add photo'), await createPhoto());
    await getButton(page, 'Change photo').waitFor();
    await getButton(page, 'Publish').click();
    await getButton(page, `Options for ${CAMPAIGN_TITLE}`).waitFor();
    await expect(
      page.getByText('Waiting to be sent', {exact: true}),
    ).toBeHidden();
  });

  await test.step('a guest finds it on Home and reaches the venue', async () => {
    const {page: guestPage} = await openApp({path: '/discover'});
    await guestPage.getByRole('button', {name: CAMPAIGN_TITLE}).click();
    await getButton(guestPage, 'See the venue').click();
    await expect(guestPage.getByText(/Bir poğaça/)).toBeVisible();
  });
});
