import {DEMO_CAFE_ID} from './support/businesses';
import {expect, test} from './support/fixtures';
import {getButton} from './support/locators';
import {chooseRowAction} from './support/publishing';

const GUIDE_ID = 'birgun0000000000';
const GUIDE_TITLE = 'Odunpazarı’nda bir gün';

test('an editor cancels a city event', async ({openApp, server}) => {
  const editor = await server.signIn('editor');
  const [event] = (await editor.get('/admin/events?period=current')).results;
  const {page} = await openApp({path: '/admin/events', account: 'editor'});

  await chooseRowAction(page, event.title, 'Cancel event');
  await getButton(page, 'Keep it').waitFor();
  await getButton(page, 'Cancel event').click();

  await expect
    .poll(() => server.api.get(`/events/${event.id}`))
    .toMatchObject({is_cancelled: true});
});

test('renaming a place keeps its photos and hours', async ({
  openApp,
  server,
}) => {
  const [{id}] = (await server.api.get('/places')).results;
  const placePath = `/places/${id}`;
  const place = await server.api.get(placePath);
  const {page} = await openApp({path: '/admin/places', account: 'editor'});

  await chooseRowAction(page, place.name, 'Edit');
  await page.getByRole('textbox', {name: 'Name'}).fill('Modern Müze');
  await getButton(page, 'Save').click();

  await expect
    .poll(() => server.api.get(placePath))
    .toEqual({...place, name: 'Modern Müze', version: place.version + 1});
});

test('a reordered item takes its note along', async ({openApp, server}) => {
  const [first, second, ...rest] = (await server.api.get(`/guides/${GUIDE_ID}`))
    .items;
  const {page} = await openApp({path: '/admin/guides', account: 'editor'});

  await chooseRowAction(page, GUIDE_TITLE, 'Edit');
  await page.getByRole('tab', {name: 'Items'}).click();
  await getButton(page, /^Move .* down$/)
    .first()
    .click();
  await getButton(page, 'Save').click();

  await expect
    .poll(async () => (await server.api.get(`/guides/${GUIDE_ID}`)).items)
    .toEqual([second, first, ...rest]);
});

test('an unpublished guide is hidden from readers', async ({
  openApp,
  server,
}) => {
  const {page} = await openApp({path: '/admin/guides', account: 'editor'});

  await chooseRowAction(page, GUIDE_TITLE, 'Edit');
  await getButton(page, 'Unpublish').click();

  await expect
    .poll(
      async () => (await server.api.send('GET', `/guides/${GUIDE_ID}`)).status,
    )
    .toBe(404);
});

test('an editor keeps a reported review', async ({openApp, server}) => {
  const editor = await server.signIn('editor');
  const {page} = await openApp({path: '/admin/moderation', account: 'editor'});

  await getButton(page, 'Keep').click();

  await expect(page.getByText('No reported reviews')).toBeVisible();
  await expect
    .poll(async () => (await editor.get('/admin/decisions')).results[0])
    .toMatchObject({action: 'review_kept'});
});

test('an editor removes a reported story with a reason', async ({
  openApp,
  server,
}) => {
  const [editor, member] = [
    await server.signIn('editor'),
    await server.signIn('member'),
  ];
  const [story] = (await member.get(`/stories?venue_id=${DEMO_CAFE_ID}`))
    .results[0].stories;
  await member.post(`/stories/${story.id}/reports`, {reason: 'misleading'});
  const {page} = await openApp({path: '/admin/moderation', account: 'editor'});

  await page.getByRole('tab', {name: 'Stories'}).click();
  await getButton(page, 'Remove').click();
  await page.getByRole('textbox', {name: 'Reason'}).fill('Fiyat yanıltıcı.');
  await page.getByRole('dialog').getByRole('button', {name: 'Remove'}).click();

  await expect
    .poll(async () => (await editor.get('/admin/decisions')).results[0])
    .toMatchObject({action: 'story_removed', note: 'Fiyat yanıltıcı.'});
});
