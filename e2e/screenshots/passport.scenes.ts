import {addDemoStamp} from '../support/loyalty';
import {defineScene} from '../support/scenes';

defineScene('passport', async ({openApp, server, selectText, capture}) => {
  const app = await openApp({path: '/passport', account: 'member'});
  const {page} = app;
  const getButton = (en: string, tr: string) =>
    page.getByRole('button', {name: selectText(en, tr)});
  await page.getByTestId('member-code').waitFor();
  await getButton('Redeem', 'Kullan').waitFor();
  await capture('code');

  await addDemoStamp(
    await server.signIn('cashier'),
    await server.signIn('member'),
  );
  await page.getByText(selectText('is full', 'kartın doldu')).waitFor();
  await capture('stamp-toast');

  await getButton('Edit', 'Düzenle').scrollIntoViewIfNeeded();
  await capture('cards');
  await getButton('Edit', 'Düzenle').click();
  await capture('interests');
  await getButton('Close', 'Kapat').last().click();

  await app.goOffline();
  await getButton('Redeem', 'Kullan').first().click();
  await page
    .getByRole('heading', {
      name: selectText('Not valid yet', 'Henüz geçerli değil'),
    })
    .waitFor();
  await capture('voucher-pending');
  await app.pressBack();
  await page
    .getByText(selectText('Your code still works', 'Kodun yine çalışır'))
    .scrollIntoViewIfNeeded();
  await capture('offline');

  await app.goOnline();
  await getButton('Show', 'Göster').click();
  await page.getByTestId('voucher-code').waitFor();
  await capture('voucher');

  await app.openLink('/passport/history');
  await page
    .getByRole('button', {name: /Bir dilim yaş pasta/})
    .first()
    .waitFor();
  await capture('history');
});

defineScene(
  'passport-collected',
  async ({openApp, server, selectText, capture}) => {
    const history = await (
      await server.signIn('member')
    ).get('/passport/history');
    const {voucher_id} = history.results.find(
      (entry: {kind: string}) => entry.kind === 'redemption',
    );
    const {page} = await openApp({
      path: `/passport/rewards/${voucher_id}`,
      account: 'member',
    });
    await page
      .getByText(selectText('You collected', 'Keyfini çıkar'))
      .waitFor();
    await capture('voucher-collected');
  },
);

defineScene('passport-empty', async ({openApp, selectText, capture}) => {
  const app = await openApp({path: '/passport', account: 'new@damga.test'});
  await app.page
    .getByRole('button', {
      name: selectText('Find venues', 'Mekânlara göz at'),
    })
    .scrollIntoViewIfNeeded();
  await capture('empty');
  await app.openLink('/passport/history');
  await app.page
    .getByText(selectText('No stamps yet', 'Henüz damgan yok'))
    .waitFor();
  await capture('history-empty');
});

defineScene('passport-no-code', async ({openApp, selectText, capture}) => {
  const app = await openApp({
    path: '/passport',
    account: 'member',
    isOnline: false,
  });
  await app.page
    .getByText(selectText('needs a connection once', 'bir kez internete'))
    .waitFor();
  await capture('code-unavailable');
});

defineScene('passport-guest', async ({openApp, selectText, capture}) => {
  const {page} = await openApp({path: '/passport'});
  await page
    .getByText(selectText('All your stamp cards', 'Bütün damga kartların'))
    .waitFor();
  await capture('guest');
});
