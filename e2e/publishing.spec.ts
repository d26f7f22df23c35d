import {DEMO_CAFE_ID, registerBusiness} from './support/businesses';
import {expect, test} from './support/fixtures';
import {createPhoto} from './support/images';
import {getButton} from './support/locators';
import {
  chooseRowAction,
  createCampaign,
  getFutureDate,
} from './support/publishing';

const CONSOLE_PATH = `/console/${DEMO_CAFE_ID}`;
const API_PATH = `/businesses/${DEMO_CAFE_ID}`;
const APPLICANT = 'firinci@example.test';

test('a queued campaign edit that meets a newer edit overwrites nothing', async ({
  openApp,
  server,
}) => {
  const owner = await server.signIn('owner');
  const campaign = await createCampaign(owner, DEMO_CAFE_ID, 'Çay saati');
  const campaignPath = `${API_PATH}/campaigns/${campaign.id}`;
  const app = await openApp({
    path: `${CONSOLE_PATH}/campaigns`,
    account: 'owner',
    allowedConsoleMessages: [/409/],
  });
  const {page} = app;
  await chooseRowAction(page, 'Çay saati', 'Edit');
  await page.getByRole('textbox', {name: 'Title'}).fill('Kahve saati');
  await app.goOffline();
  await getButton(page, 'Save').click();
  await page.getByText('Waiting to be sent', {exact: true}).waitFor();
  await owner.put(campaignPath, {
    ...campaign,
    title: 'Salep saati',
    photo_id: null,
    base_version: campaign.version,
  });

  await app.goOnline();

  await expect(page.getByText('This changed after you started')).toBeVisible();
  expect((await server.api.get(`/campaigns/${campaign.id}`)).title).toBe(
    'Salep saati',
  );
});

test('a campaign is edited twice in a row without a conflict', async ({
  openApp,
  server,
}) => {
  const owner = await server.signIn('owner');
  const {id} = await createCampaign(owner, DEMO_CAFE_ID, 'Saat 1');
  const {page} = await openApp({
    path: `${CONSOLE_PATH}/campaigns`,
    account: 'owner',
  });

  for (const hour of [1, 2]) {
    await chooseRowAction(page, `Saat ${hour}`, 'Edit');
    await page.getByRole('textbox', {name: 'Title'}).fill(`Saat ${hour + 1}`);
    await getButton(page, 'Save').click();
  }

  await expect
    .poll(
      async () =>
        (await owner.get(`${API_PATH}/campaigns?period=current`)).results,
    )
    .toContainEqual(expect.objectContaining({id, title: 'Saat 3', version: 3}));
});

test('an ended campaign runs again as a duplicate', async ({
  openApp,
  server,
}) => {
  const owner = await server.signIn('owner');
  await createCampaign(owner, DEMO_CAFE_ID, 'Çay saati');
  const {page} = await openApp({
    path: `${CONSOLE_PATH}/campaigns`,
    account: 'owner',
  });
  await chooseRowAction(page, 'Çay saati', 'End campaign');
  await page.getByText('End “Çay saati”?').waitFor();
  await getButton(page, 'End campaign').click();
  await page.getByRole('tab', {name: 'Past'}).click();

  await chooseRowAction(page, 'Çay saati', 'Duplicate');
  await page.getByRole('textbox', {name: 'Details'}).fill('Yeniden');
  await getButton(page, 'Publish').click();

  await expect
    .poll(async () => (await server.api.get('/campaigns')).results)
    .toContainEqual(
      expect.objectContaining({title: 'Çay saati', body: 'Yeniden'}),
    );
});

test('the campaign limit leads the owner to the plan', async ({
  openApp,
  server,
}) => {
  const owner = await server.signIn(APPLICANT);
  const businessId = await registerBusiness(owner);
  for (const title of ['Simit', 'Poğaça', 'Açma']) {
    await createCampaign(owner, businessId, title);
  }
  const {page} = await openApp({
    path: `/console/${businessId}/campaigns`,
    account: APPLICANT,
  });

  await expect(getButton(page, 'New campaign')).toBeDisabled();
  await getButton(page, 'See the plans').click();

  await expect(page).toHaveURL(/\/plan$/);
});

test('an owner creates an event that ends after midnight', async ({
  openApp,
  server,
}) => {
  const owner = await server.signIn('owner');
  const app = await openApp({path: `${CONSOLE_PATH}/events`, account: 'owner'});
  const {page} = app;

  await getButton(page, 'New event').click();
  await page.getByRole('textbox', {name: 'Event name'}).fill('Plak gecesi');
  await page.getByRole('radio', {name: 'Concert'}).click();
  await getButton(page, 'Continue').click();
  await app.pickDate(getButton(page, /^Date/), getFutureDate(3));
  await app.pickDate(getButton(page, /^Ends/), '01:00');
  await getButton(page, 'Continue').click();
  await page.getByText('Where is it?').waitFor();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Publish').click();

  await expect
    .poll(
      async () =>
        (await owner.get(`${API_PATH}/events?period=current`)).results,
    )
    .toContainEqual(
      expect.objectContaining({
        title: 'Plak gecesi',
        venue_name: 'Köprübaşı Kahve',
        end_date: getFutureDate(4),
        end_time: '01:00',
      }),
    );
});

test('a story needs a photo', async ({openApp}) => {
  const {page} = await openApp({
    path: `${CONSOLE_PATH}/story-editor`,
    account: 'owner',
  });

  await getButton(page, 'Publish').click();

  await expect(page.getByText('Choose a photo for your story.')).toBeVisible();
});

test('a story posted offline is published on reconnect', async ({
  openApp,
  server,
}) => {
  const app = await openApp({
    path: `${CONSOLE_PATH}/stories`,
    account: 'owner',
  });
  const {page} = app;
  await getButton(page, 'New story').click();
  await app.pickFiles(getButton(page, 'Add photo'), await createPhoto());
  await getButton(page, 'Change photo').waitFor();
  await page
    .getByRole('textbox', {name: 'Caption'})
    .fill('Fırından yeni çıktı');
  await app.goOffline();
  await getButton(page, 'Publish').click();
  await page.getByText('Waiting to be sent', {exact: true}).waitFor();

  await app.goOnline();

  await expect
    .poll(async () =>
      (
        await server.api.get(`/stories?venue_id=${DEMO_CAFE_ID}`)
      ).results[0].stories.at(-1),
    )
    .toMatchObject({caption: 'Fırından yeni çıktı'});
});
