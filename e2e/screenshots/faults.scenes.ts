import {CAFE_ID} from '../support/demoMenu';
import {refuseWrites} from '../support/failedWrites';
import {readDemoPhoto} from '../support/images';
import {defineScene} from '../support/scenes';
import {revokeSession} from '../support/session';

defineScene('crash', async ({openApp, selectText, capture}) => {
  const app = await openApp({path: '/profile', allowedConsoleMessages: [/./]});
  await app.page.getByText(selectText('Settings', 'Ayarlar')).waitFor();
  await app.page.route(`**/api/v1/venues/${CAFE_ID}`, route =>
    route.fulfill({json: {}}),
  );
  await app.openLink(`/venues/${CAFE_ID}`);
  await app.page
    .getByRole('button', {name: selectText('Try again', 'Tekrar dene')})
    .waitFor();
  await capture('crash');
});

defineScene(
  'expired session',
  async ({openApp, server, selectText, capture}) => {
    const {page} = await openApp({path: '/profile', account: 'member'});
    await page.getByText('member@damga.test').waitFor();
    await revokeSession(page, server);
    await page
      .getByText(selectText('Your session has ended', 'Oturumun sona erdi'))
      .waitFor();
    await capture('session-expired');
  },
);

defineScene('queued upload', async ({openApp, selectText, capture}) => {
  const app = await openApp({
    path: `/reviews/venue/${CAFE_ID}/write`,
    account: 'member',
    allowedConsoleMessages: [/ERR_FAILED/],
  });
  const {page} = app;
  let abortUploads = () => {};
  const abortRequest = new Promise<void>(resolve => {
    abortUploads = resolve;
  });
  await page.route('**/api/v1/uploads', route =>
    abortRequest.then(() => route.abort()),
  );
  await page.getByRole('radio', {name: /^4/}).click();
  await page
    .getByRole('textbox')
    .fill(
      'Haşhaşlı çörek fırından yeni çıkmıştı. Sabah erken gidin, öğlene kalmıyor.',
    );
  await app.pickFiles(
    page.getByRole('button', {name: selectText('Add photo', 'Fotoğraf ekle')}),
    await readDemoPhoto(),
  );
  await page.getByText('1/4').waitFor();
  await page
    .getByRole('button', {name: selectText('Post review', 'Yorumu paylaş')})
    .click();
  await page.getByRole('textbox').waitFor({state: 'hidden'});
  await app.openLink('/pending-writes');
  await page.getByRole('progressbar').waitFor();
  await capture('upload-progress');

  abortUploads();
  await page
    .getByRole('button', {name: selectText('Send again', 'Tekrar gönder')})
    .waitFor();
  await capture('upload-failed');

  await page
    .getByRole('button', {name: selectText('Edit', 'Düzenle'), exact: true})
    .click();
  await page.getByRole('textbox').waitFor();
  await capture('correct-review');
});

defineScene('refused edit', async ({openApp, selectText, capture}) => {
  const app = await openApp({
    path: `/console/${CAFE_ID}/profile`,
    account: 'owner',
  });
  const {page} = app;
  const getButton = (english: string, turkish: string) =>
    page.getByRole('button', {name: selectText(english, turkish), exact: true});
  await refuseWrites(page, 'Köprübaşı Kahve Evi');
  await page.getByRole('textbox').first().fill('Köprübaşı Kahve Evi');
  await getButton('Save', 'Kaydet').click();
  await getButton('Review', 'İncele').click();
  await getButton('Edit', 'Düzenle').click();
  await page.getByRole('textbox').first().waitFor();
  await capture('correct-profile');
});

defineScene('denied form', async ({openApp, selectText, capture}) => {
  const {page} = await openApp({
    path: `/console/${CAFE_ID}/campaign-editor`,
    account: 'cashier',
  });
  await page.getByText(selectText('This page is for', 'Bu sayfa')).waitFor();
  await capture('denied-form');
});

defineScene('refused invitation', async ({openApp, selectText, capture}) => {
  const {page} = await openApp({
    path: `/console/${CAFE_ID}/team`,
    account: 'owner',
  });
  const getButton = (english: string, turkish: string) =>
    page.getByRole('button', {name: selectText(english, turkish), exact: true});
  await refuseWrites(page, 'ece@example.com', 'email');
  await getButton('Invite someone', 'Ekibe davet et').click();
  await page.getByRole('textbox').fill('ece@example.com');
  await getButton('Send the invitation', 'Daveti gönder').click();
  await getButton('Review', 'İncele').click();
  await getButton('Edit', 'Düzenle').waitFor();
  await capture('refused-invitation');
  await getButton('Edit', 'Düzenle').click();
  await page.getByRole('textbox').waitFor();
  await capture('correct-invitation');
});
