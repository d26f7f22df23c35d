import {DEMO_CAFE_ID, registerBusiness} from './support/businesses';
import {expect, test} from './support/fixtures';
import {createPhoto} from './support/images';
import {getButton} from './support/locators';
import {
  completeRequiredSteps,
  fillRequiredProfileSteps,
} from './support/publishing';

const APPLICANT = 'firinci@example.test';
const EDITOR_PATH = `/console/${DEMO_CAFE_ID}/profile`;
const PROFILE_URL = `/businesses/${DEMO_CAFE_ID}/profile`;

test('a member registers a business with hours and a photo', async ({
  openApp,
  server,
}) => {
  const app = await openApp({path: '/register-business', account: APPLICANT});
  const {page} = app;
  await page.getByRole('textbox', {name: 'Phone'}).fill('0532 123 45 67');
  await completeRequiredSteps(page, 'Işık Fırını');
  await getButton(page, /^Monday/).click();
  await app.pickDate(getButton(page, /^Closes/), '02:00');
  await getButton(page, 'Weekdays').click();
  await getButton(page, 'Apply').click();
  await getButton(page, 'Continue').click();
  await app.pickFiles(getButton(page, /^Add/), await createPhoto());
  await page.getByText('1/10').waitFor();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Send for approval').click();
  await getButton(page, 'Start setting up').click();

  await expect(
    page.getByText('An editor is reviewing your application'),
  ).toBeVisible();
  const api = await server.signIn(APPLICANT);
  const {businesses} = await api.get('/me/businesses');
  const profile = await api.get(`/businesses/${businesses[0].id}/profile`);
  expect(profile.phone).toBe('+905321234567');
  expect(profile.photos).toHaveLength(1);
  expect(profile.opening_hours.weekly).toEqual(
    [1, 2, 3, 4, 5].map(day => ({day, open: '09:00', close: '02:00'})),
  );
});

test('a registration made offline is sent on reconnect', async ({openApp}) => {
  const app = await openApp({path: '/register-business', account: APPLICANT});
  const {page} = app;
  await completeRequiredSteps(page, 'Işık Fırını');
  await page.getByText('When are you open?').waitFor();
  await app.goOffline();
  await getButton(page, 'Continue').click();
  await page.getByText('Show the place').waitFor();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Send for approval').click();
  await page.getByText('Sending your application').waitFor();

  await app.goOnline();

  await expect(page.getByText('We have your application')).toBeVisible();
});

test('the back key returns to the previous step', async ({openApp}) => {
  const app = await openApp({path: '/register-business', account: APPLICANT});
  await fillRequiredProfileSteps(app.page, 'Işık Fırını');

  await app.pressBack();

  await expect(app.page.getByText('Step 1 of 5')).toBeVisible();
});

test('an invalid phone number stops its step', async ({openApp}) => {
  const {page} = await openApp({
    path: '/register-business',
    account: APPLICANT,
  });
  await page.getByRole('textbox', {name: 'Phone'}).fill('0532 123');

  await getButton(page, 'Continue').click();

  await expect(
    page.getByText('Enter a number such as 0532 123 45 67.'),
  ).toBeVisible();
  await expect(page.getByText('Step 1 of 5')).toBeVisible();
});

test('an address search result moves the pin', async ({openApp, server}) => {
  const {page} = await openApp({
    path: `${EDITOR_PATH}?section=location`,
    account: 'owner',
  });
  await page.getByPlaceholder('Street or venue').fill('beyler tatar');
  await getButton(page, /Tatar Evi/).click();

  await getButton(page, 'Save').click();

  const api = await server.signIn('owner');
  await expect
    .poll(() => api.get(PROFILE_URL))
    .toMatchObject({lat: 39.7712, lng: 30.5229});
});

test('dragging the pin down and right moves it south-east', async ({
  openApp,
  server,
}) => {
  const api = await server.signIn('owner');
  const original = await api.get(PROFILE_URL);
  const {page} = await openApp({
    path: `${EDITOR_PATH}?section=location`,
    account: 'owner',
  });
  const map = page.getByTestId('map');
  await map.getByRole('img').dragTo(map, {targetPosition: {x: 280, y: 190}});

  await getButton(page, 'Save').click();

  await expect
    .poll(async () => {
      const {lat, lng} = await api.get(PROFILE_URL);
      return [Math.sign(lat - original.lat), Math.sign(lng - original.lng)];
    })
    .toEqual([-1, 1]);
});

test('an owner withdraws an application', async ({openApp, server}) => {
  const api = await server.signIn(APPLICANT);
  const businessId = await registerBusiness(api);
  const {page} = await openApp({
    path: `/console/${businessId}`,
    account: APPLICANT,
  });
  await getButton(page, 'Withdraw the application').click();

  await getButton(page, 'Withdraw the application').last().click();

  await expect(page.getByText('Application withdrawn')).toBeVisible();
  expect((await api.get('/me/businesses')).businesses).toEqual([]);
});

test('a holiday is saved as a closed date', async ({openApp, server}) => {
  const date = `${new Date().getFullYear() + 1}-05-19`;
  const app = await openApp({
    path: `${EDITOR_PATH}?section=hours`,
    account: 'owner',
  });
  await getButton(app.page, 'Add a holiday or special day').click();
  await app.pickDate(getButton(app.page, /^Date/), date);
  await getButton(app.page, 'Apply').click();

  await getButton(app.page, 'Save').click();

  const api = await server.signIn('owner');
  await expect
    .poll(async () => (await api.get(PROFILE_URL)).opening_hours.overrides)
    .toContainEqual({date, intervals: []});
});

test('the console shows a new name after the save', async ({openApp}) => {
  const {page} = await openApp({
    path: `/console/${DEMO_CAFE_ID}`,
    account: 'owner',
  });
  await getButton(page, 'Profile and hours').click();
  await page.getByRole('textbox', {name: 'Business name'}).fill('Köprü Kahve');

  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', {name: 'Köprü Kahve'})).toBeVisible();
});

test('an edit based on an older version is shown as a conflict', async ({
  openApp,
  server,
}) => {
  const api = await server.signIn('owner');
  const {page} = await openApp({path: EDITOR_PATH, account: 'owner'});
  await page.getByRole('textbox', {name: 'Business name'}).fill('Stale name');
  const profile = await api.get(PROFILE_URL);
  await api.put(PROFILE_URL, {
    ...profile,
    name: 'Newer name',
    photo_ids: [],
    base_version: profile.version,
  });

  await getButton(page, 'Save').click();

  await expect(page.getByText(/Profile of Stale name/)).toBeVisible();
  expect((await api.get(PROFILE_URL)).name).toBe('Newer name');
});

test('a rejected owner reads the reason and applies again', async ({
  openApp,
  server,
}) => {
  const businessId = await registerBusiness(await server.signIn(APPLICANT));
  const editorApp = await openApp({
    path: `/admin/businesses/${businessId}`,
    account: 'editor',
  });
  await getButton(editorApp.page, 'Reject').click();
  await editorApp.page
    .getByRole('textbox', {name: 'Reason'})
    .fill('The door number is missing.');
  await editorApp.page
    .getByRole('dialog')
    .getByRole('button', {name: 'Reject'})
    .click();
  await expect.poll(() => server.readMail(APPLICANT)).toHaveLength(1);

  const {page} = await openApp({
    path: `/console/${businessId}`,
    account: APPLICANT,
  });
  await expect(page.getByText('The door number is missing.')).toBeVisible();
  await getButton(page, 'Send again').click();

  await expect(page.getByText('In review')).toBeVisible();
});

test('an approval empties the queue and enters the decision log', async ({
  openApp,
}) => {
  const {page} = await openApp({path: '/admin', account: 'editor'});
  await getButton(page, /^Businesses/).click();
  await getButton(page, /^Zeytin/).click();
  await getButton(page, 'Approve').click();
  await getButton(page, 'Back').click();
  await expect(page.getByText('No applications waiting')).toBeVisible();

  await getButton(page, 'Back').click();
  await getButton(page, 'Decision log').click();

  await expect(
    page
      .getByText(/^Zeytin/)
      .filter({visible: true})
      .first(),
  ).toBeVisible();
  await expect(page.getByText(/^Business approved/).first()).toBeVisible();
});

test('an offline approval is reported as waiting', async ({openApp}) => {
  const app = await openApp({path: '/admin/businesses', account: 'editor'});
  const {page} = app;
  await getButton(page, /^Zeytin/).click();
  await getButton(page, 'Approve').waitFor();
  await app.goOffline();

  await getButton(page, 'Approve').click();

  await expect(page.getByText(/^Saved. It goes out once/)).toBeVisible();
});

test('an editor adds a venue and assigns its owner', async ({
  openApp,
  server,
}) => {
  const {page} = await openApp({path: '/admin/businesses', account: 'editor'});
  await getButton(page, 'Add a venue').click();
  await completeRequiredSteps(page, 'Abla Fırını');
  await page.getByText('Step 3 of 5').waitFor();
  await getButton(page, 'Continue').click();
  await page.getByText('Step 4 of 5').waitFor();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Publish the venue').click();
  await getButton(page, /^Abla Fırını/).click();
  await getButton(page, 'Assign an owner').click();
  await page.getByRole('textbox', {name: 'Email address'}).fill(APPLICANT);

  await getButton(page, 'Send the invitation').click();

  const api = await server.signIn(APPLICANT);
  await expect
    .poll(async () => (await api.get('/me/businesses')).invitations)
    .toMatchObject([{role: 'owner', business: {name: 'Abla Fırını'}}]);
});

test('an editor cancels a mistyped owner invitation', async ({
  openApp,
  server,
}) => {
  const path = `/admin/businesses/${DEMO_CAFE_ID}`;
  const api = await server.signIn('editor');
  await api.post(`${path}/owners`, {email: APPLICANT});
  const {page} = await openApp({path, account: 'editor'});
  await getButton(page, new RegExp(APPLICANT)).click();

  await getButton(page, 'Cancel the invitation').click();

  await expect
    .poll(async () => (await api.get(path)).owner_invitations)
    .toEqual([]);
});
