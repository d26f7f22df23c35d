import {expect, test} from './support/fixtures';

test('a filtered place opens with its visiting information and directions', async ({
  openApp,
}) => {
  const app = await openApp({path: '/places'});
  const {page} = app;
  await page.getByRole('radio', {name: 'Museums'}).click();
  await expect(page.getByText('Kentpark')).toBeHidden();
  await page.getByText('Odunpazarı Modern Müze').click();
  await expect(page.getByText('Before you go')).toBeVisible();

  await page.getByRole('button', {name: 'Directions'}).click();

  await expect
    .poll(() => app.readDeviceLog('openedUrls'))
    .toEqual([expect.stringContaining('39.7647,30.5225')]);
});

test('a deleted place drops out of its guide', async ({openApp, server}) => {
  const editorApi = await server.signIn('editor');
  await editorApi.delete('/admin/places/kursunlu00000000');

  const {page} = await openApp({path: '/guides/birgun0000000000'});

  await expect(page.getByText('5 stops')).toBeVisible();
  await expect(page.getByText('Kurşunlu Külliyesi')).toHaveCount(0);
});

test('a pin on a guide’s map leads to its place', async ({openApp}) => {
  const {page} = await openApp({path: '/guides/birgun0000000000'});
  await page.getByRole('button', {name: 'Show on the map'}).click();

  await page
    .getByRole('button', {name: 'Odunpazarı Modern Müze', exact: true})
    .click();
  await page
    .getByRole('button')
    .filter({hasText: 'Odunpazarı Modern Müze'})
    .click();

  await expect(
    page.getByRole('heading', {name: 'Visiting hours'}),
  ).toBeVisible();
});

test('a guide stays readable without a map', async ({openApp}) => {
  const {page} = await openApp({
    path: '/guides/birgun0000000000',
    isMapAvailable: false,
  });

  await expect(page.getByText('Kurşunlu Külliyesi')).toBeVisible();
  await expect(
    page.getByRole('button', {name: 'Show on the map'}),
  ).toBeHidden();
});

test('a campaign is shared by its public link', async ({openApp}) => {
  const app = await openApp({path: '/campaigns'});
  await app.page
    .getByRole('button', {name: /^İkinci dilim yarı fiyatına/})
    .click();

  await app.page.getByRole('button', {name: 'Share'}).click();

  await expect
    .poll(() => app.readDeviceLog('sharedTexts'))
    .toEqual([expect.stringContaining('/campaigns/ikincidilim00000')]);
});
