import {DEMO_CAFE_ID, registerBusiness} from '../support/businesses';
import {defineScene} from '../support/scenes';

const MAX_PENDING_REGISTRATIONS = 5;

defineScene('registration', async ({openApp, selectText, capture}) => {
  const {page} = await openApp({path: '/register-business', account: 'member'});
  const getButton = (english: string, turkish: string) =>
    page.getByRole('button', {name: selectText(english, turkish)});
  const continueButton = getButton('Continue', 'Devam');
  await continueButton.click();
  await capture('01-details-invalid');
  await page.getByRole('textbox').first().fill('Işık Fırını');
  await page.getByRole('radio').nth(2).click();
  await continueButton.click();
  await page.getByPlaceholder(/Street|Sokak/).fill('porsuk');
  const addressMatch = page.getByRole('button', {name: /Köprübaşı/});
  await addressMatch.waitFor();
  await capture('02-address-search');
  await addressMatch.click();
  await page
    .getByRole('textbox', {name: selectText('Address', 'Açık adres')})
    .fill('Porsuk Bulvarı 22');
  await capture('03-location');
  await continueButton.click();
  await getButton('Monday', 'Pazartesi').click();
  await getButton('Add another interval', 'Bir aralık daha ekle').click();
  await getButton('Weekdays', 'Hafta içi').click();
  await capture('04-day-hours');
  await getButton('Apply', 'Uygula').click();
  await capture('05-hours');
  await continueButton.click();
  await capture('06-photos');
  await continueButton.click();
  await capture('07-review');
  await getButton('Send for approval', 'Onaya gönder').click();
  await getButton('Start setting up', 'Kuruluma başla').waitFor();
  await capture('08-submitted');
});

defineScene(
  'registration as a guest',
  async ({openApp, selectText, capture}) => {
    const {page} = await openApp({path: '/register-business'});
    await page
      .getByRole('button', {name: selectText('Sign in', 'Giriş yap')})
      .waitFor();
    await capture('09-signed-out');
  },
);

defineScene('profile editor', async ({openApp, selectText, capture}) => {
  const {page} = await openApp({
    path: `/console/${DEMO_CAFE_ID}/profile`,
    account: 'owner',
  });
  const closeButton = page
    .getByRole('button', {name: selectText('Close', 'Kapat'), exact: true})
    .last();
  await page.getByRole('tab').first().waitFor();
  await capture('10-editor');
  await page
    .getByRole('tab', {name: selectText('Photos', 'Fotoğraflar')})
    .click();
  await capture('11-editor-photos');
  await page.getByRole('tab', {name: selectText('Hours', 'Saatler')}).click();
  await page
    .getByRole('button', {
      name: selectText('Add a holiday', 'Tatil ya da özel gün'),
    })
    .click();
  await capture('12-special-day');
  await closeButton.click();
  await page
    .getByRole('tab', {name: selectText('Preview', 'Önizleme')})
    .click();
  await capture('13-preview');
});

defineScene(
  'refused registration',
  async ({openApp, server, selectText, capture}) => {
    const api = await server.signIn('member');
    for (let count = 0; count < MAX_PENDING_REGISTRATIONS; count++) {
      await registerBusiness(api);
    }
    const {page} = await openApp({
      path: '/register-business',
      account: 'member',
    });
    const getButton = (english: string, turkish: string) =>
      page.getByRole('button', {name: selectText(english, turkish)});
    await page.getByRole('textbox').first().fill('Işık Fırını');
    await page.getByRole('radio').nth(2).click();
    await getButton('Continue', 'Devam').click();
    await getButton('Use my location', 'Konumumu kullan').click();
    await page.getByText(selectText('Location set', 'Konum seçildi')).waitFor();
    await page
      .getByRole('textbox', {name: selectText('Address', 'Açık adres')})
      .fill('Porsuk Bulvarı 22');
    for (const step of [3, 4, 5]) {
      await getButton('Continue', 'Devam').click();
      await page
        .getByText(selectText(`Step ${step} of 5`, `Adım ${step}/5`))
        .waitFor();
    }
    await getButton('Send for approval', 'Onaya gönder').click();
    await page
      .getByRole('heading', {name: selectText('wasn’t sent', 'gönderilemedi')})
      .waitFor();
    await capture('14-refused');
  },
);
