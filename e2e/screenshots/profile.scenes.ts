import {defineScene} from '../support/scenes';

defineScene('profile', async ({openApp, server, selectText, capture}) => {
  const guestApp = await openApp({path: '/profile'});
  await guestApp.page.getByText(selectText('Settings', 'Ayarlar')).waitFor();
  await capture('guest');

  await guestApp.openLink('/no/such/page');
  await guestApp.page
    .getByText(selectText('Go to Discover', 'Keşfet’e git'))
    .last()
    .waitFor();
  await capture('not-found');

  const memberApp = await openApp({path: '/profile', account: 'member'});
  await memberApp.page
    .getByRole('button', {name: /^\d+ ?(Stamps|Damga)/})
    .waitFor();
  await capture('member');

  const ownerApi = await server.signIn('owner');
  await ownerApi.post('/businesses/koprubasi0000000/invitations', {
    email: 'editor@damga.test',
    role: 'staff',
  });
  const editorApp = await openApp({path: '/profile', account: 'editor'});
  await editorApp.page
    .getByRole('button', {name: selectText('Join', 'Katıl')})
    .waitFor();
  await capture('editor-with-invitation');
  await editorApp.page
    .getByRole('button', {name: selectText('Join', 'Katıl')})
    .click();
  await editorApp.page
    .getByText(selectText('You joined', 'ekibine katıldın'))
    .first()
    .waitFor();
  await capture('team-joined');

  const {page} = await openApp({path: '/profile', account: 'owner'});
  await page.getByRole('button', {name: /Köprübaşı Kahve/}).waitFor();
  await capture('owner');

  await page.getByText(selectText('Settings', 'Ayarlar')).click();
  await page.getByRole('checkbox', {name: 'Gluten'}).click();
  await page.getByText(selectText('Version', 'Sürüm')).scrollIntoViewIfNeeded();
  await capture('settings-end');

  const nameRow = page.getByRole('button', {
    name: selectText('Name', 'Ad soyad'),
  });
  await nameRow.scrollIntoViewIfNeeded();
  await capture('settings');

  await nameRow.click();
  await page.getByRole('textbox').waitFor();
  await capture('name');
});

defineScene('pending-writes', async ({openApp, selectText, capture}) => {
  const app = await openApp({path: '/pending-writes', account: 'member'});
  const {page} = app;
  await page
    .getByText(selectText('Everything is sent', 'Her şey gönderildi'))
    .waitFor();
  await capture('empty');

  async function rename(name: string) {
    await page
      .getByRole('button', {name: selectText('Your name', 'Adını düzenle')})
      .click();
    await page.getByRole('textbox').fill(name);
    await page.getByRole('textbox').press('Enter');
    await page.getByRole('textbox').waitFor({state: 'hidden'});
  }

  await app.restart('/profile');
  await page.route('**/api/v1/me', route =>
    route.request().method() === 'PATCH'
      ? route.fulfill({
          status: 409,
          json: {code: 'version_conflict', params: {current_version: 2}},
        })
      : route.fallback(),
  );
  await rename('Deniz Yıldız');
  await page
    .getByRole('button', {name: selectText('Review', 'İncele')})
    .waitFor();
  await capture('failure-toast');

  await app.goOffline();
  await rename('Deniz Yıldız Aksoy');
  await page
    .getByRole('button', {name: selectText('Sign out', 'Çıkış yap')})
    .click();
  await page.getByRole('alertdialog').waitFor();
  await capture('sign-out-warning');

  await app.restart('/pending-writes');
  await page.getByText(selectText('On hold', 'Beklemede')).waitFor();
  await capture('conflict');
});
