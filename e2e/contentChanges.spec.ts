import {DEMO_CAFE_ID} from './support/businesses';
import {expect, test} from './support/fixtures';
import {getButton} from './support/locators';
import {chooseRowAction, getFutureDate} from './support/publishing';

const CONSOLE_PATH = `/console/${DEMO_CAFE_ID}`;
const CAMPAIGNS_PATH = `/businesses/${DEMO_CAFE_ID}/campaigns?period=current`;

test('moving an event notifies a member who favourited it', async ({
  openApp,
  server,
}) => {
  const editor = await server.signIn('editor');
  const member = await server.signIn('member');
  const [event] = (await editor.get('/admin/events?period=current')).results;
  await member.put(`/me/favourites/event/${event.id}`);
  const {page} = await openApp({path: '/admin/events', account: 'editor'});

  await chooseRowAction(page, event.title, 'Edit');
  await page.getByRole('tab').nth(2).click();
  await page.getByRole('textbox', {name: /^Address/}).fill('Porsuk Bulvarı 12');
  await getButton(page, 'Save').click();

  await expect
    .poll(async () => (await member.get('/me/notifications')).results[0])
    .toMatchObject({
      kind: 'event_moved',
      body: expect.stringContaining('Porsuk Bulvarı 12'),
    });
});

test('an owner schedules a campaign', async ({openApp, server}) => {
  const owner = await server.signIn('owner');
  const app = await openApp({
    path: `${CONSOLE_PATH}/campaigns`,
    account: 'owner',
  });
  const {page} = app;

  await getButton(page, 'New campaign').click();
  await page.getByRole('textbox', {name: 'Title'}).fill('Salep haftası');
  await app.pickDate(getButton(page, /^Start.*date/), getFutureDate(2));
  await getButton(page, 'Schedule').click();

  await expect
    .poll(async () => (await owner.get(CAMPAIGNS_PATH)).results)
    .toContainEqual(
      expect.objectContaining({title: 'Salep haftası', status: 'scheduled'}),
    );
});

test('a campaign is queued from a list that never loaded', async ({
  openApp,
  server,
}) => {
  const owner = await server.signIn('owner');
  const app = await openApp({path: '/profile', account: 'owner'});
  const {page} = app;
  await page
    .getByText('Köprübaşı Kahve')
    .filter({visible: true})
    .first()
    .waitFor();
  await app.goOffline();
  await app.openLink(`${CONSOLE_PATH}/campaigns`);
  await getButton(page, 'New campaign').click();
  await page.getByRole('textbox', {name: 'Title'}).fill('Salep haftası');
  await getButton(page, 'Publish').click();
  await page
    .getByText('1 change is waiting to be sent')
    .filter({visible: true})
    .waitFor();

  await app.goOnline();

  await expect
    .poll(async () => (await owner.get(CAMPAIGNS_PATH)).results)
    .toContainEqual(expect.objectContaining({title: 'Salep haftası'}));
});

test('an editor finds a place without typing Turkish letters', async ({
  openApp,
}) => {
  const {page} = await openApp({path: '/admin/places', account: 'editor'});

  await page.getByRole('searchbox').fill('muze modern');

  await expect(getButton(page, /^Options for/)).toHaveAccessibleName(
    /Modern Müze/,
  );
});

for (const collection of ['places', 'guides']) {
  test(`an editor deletes one of the ${collection}`, async ({
    openApp,
    server,
  }) => {
    const [{id, name, title}] = (await server.api.get(`/${collection}`))
      .results;
    const {page} = await openApp({
      path: `/admin/${collection}`,
      account: 'editor',
    });

    await chooseRowAction(page, name ?? title, 'Delete');
    await page.getByText(`Delete “${name ?? title}”?`).waitFor();
    await getButton(page, 'Delete').click();

    await expect
      .poll(
        async () =>
          (await server.api.send('GET', `/${collection}/${id}`)).status,
      )
      .toBe(404);
  });
}
