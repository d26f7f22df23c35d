import {expect, test} from './support/fixtures';
import {getCodeInput, requestSignInCode} from './support/signIn';
import type {TestServer} from './support/TestServer';

async function createMemberReader(server: TestServer, path: string) {
  const api = await server.signIn('member');
  return () => api.get(path).then(JSON.stringify);
}

test('a guest who taps the heart signs in and gets the favourite', async ({
  openApp,
  server,
}) => {
  const {page} = await openApp({path: '/places/omm0000000000000'});
  await page.getByRole('button', {name: /^Add .* to favourites/}).click();

  const code = await requestSignInCode(page, server, 'member@damga.test');
  await getCodeInput(page).fill(code);

  await expect(
    page.getByRole('button', {name: /^Remove .* from favourites/}),
  ).toBeVisible();
});

test('a favourite added offline is listed, survives a restart and is sent', async ({
  openApp,
  server,
}) => {
  const readKeys = await createMemberReader(server, '/me/favourite-keys');
  const app = await openApp({path: '/places', account: 'member'});
  const {page} = app;
  await page.getByRole('button', {name: 'Remove Kurşunlu Külliyesi'}).waitFor();
  await app.goOffline();

  await page.getByRole('button', {name: 'Add Kentpark'}).click();
  await app.openLink('/favourites');
  await expect(page.getByRole('button', {name: 'Remove Cumba'})).toBeVisible();
  await expect(
    page.getByRole('button', {name: 'Remove Kentpark'}),
  ).toBeVisible();
  await app.restart('/favourites');
  await app.goOnline();

  await expect.poll(readKeys).toContain('kentpark');
});

test('undo restores a removed favourite', async ({openApp, server}) => {
  const readKeys = await createMemberReader(server, '/me/favourite-keys');
  const {page} = await openApp({path: '/favourites', account: 'member'});
  const removeButton = page.getByRole('button', {name: 'Remove Cumba'});
  await removeButton.click();
  await expect(removeButton).toBeHidden();

  await page.getByRole('button', {name: 'Undo'}).click();

  await expect(removeButton).toBeVisible();
  await expect.poll(readKeys).toContain('cumba');
});

test('a deleted place shows as no longer available', async ({
  openApp,
  server,
}) => {
  const editorApi = await server.signIn('editor');
  await editorApi.delete('/admin/places/kursunlu00000000');

  const {page} = await openApp({path: '/favourites', account: 'member'});

  await expect(page.getByText('No longer available')).toBeVisible();
});

test('unfollowing reaches the server', async ({openApp, server}) => {
  const readVenueIds = await createMemberReader(
    server,
    '/me/followed-venue-ids',
  );
  const {page} = await openApp({path: '/favourites', account: 'member'});
  await page.getByRole('radio', {name: 'Following'}).click();

  await page.getByRole('button', {name: 'Unfollow Tatar Evi'}).click();

  await expect.poll(readVenueIds).not.toContain('tatarevi');
});
