import {DEMO_CAFE_ID, registerBusiness} from '../support/businesses';
import {createCampaign} from '../support/publishing';
import {defineScene} from '../support/scenes';

const CONSOLE_PATH = `/console/${DEMO_CAFE_ID}`;
const APPLICANT = 'firinci@example.test';
const OPTIONS_LABEL = /^(Options for|Seçenekler:)/;

defineScene(
  'campaign-manager',
  async ({openApp, server, selectText, capture}) => {
    const app = await openApp({
      path: `${CONSOLE_PATH}/campaigns`,
      account: 'owner',
      allowedConsoleMessages: [/409/],
    });
    const {page} = app;
    const getButton = (en: string, tr: string) =>
      page.getByRole('button', {name: selectText(en, tr)});
    const optionsButton = page
      .getByRole('button', {name: OPTIONS_LABEL})
      .first();

    await optionsButton.waitFor();
    await capture('campaigns');
    await optionsButton.click();
    await capture('campaign-actions');
    await getButton('Edit', 'Düzenle').click();
    await page.getByRole('textbox').first().fill('Latte alana tarçınlı çörek');
    await capture('campaign-editor');
    await app.goOffline();
    await getButton('Save', 'Kaydet').click();
    await page
      .getByText(selectText('Waiting to be sent', 'Gönderilmeyi bekliyor'), {
        exact: true,
      })
      .waitFor();
    await capture('campaign-unsent');

    const owner = await server.signIn('owner');
    const campaignsPath = `/businesses/${DEMO_CAFE_ID}/campaigns`;
    const [campaign] = (await owner.get(`${campaignsPath}?period=current`))
      .results;
    await owner.post(`${campaignsPath}/${campaign.id}/end`);
    await app.goOnline();
    await page
      .getByText(selectText('This changed after', 'bu kayıt değişti'))
      .waitFor();
    await page.getByRole('tab').last().click();
    await optionsButton.waitFor();
    await capture('campaign-conflict');
  },
);

defineScene(
  'publishing-new-business',
  async ({openApp, server, selectText, capture}) => {
    const owner = await server.signIn(APPLICANT);
    const businessId = await registerBusiness(owner);
    const app = await openApp({
      path: `/console/${businessId}/events`,
      account: APPLICANT,
    });
    const {page} = app;

    await page
      .getByText(selectText('Nothing planned', 'Henüz planlanan'))
      .waitFor();
    await capture('events-empty');
    await app.openLink(`/console/${businessId}/stories`);
    await page.getByText(selectText('Show what', 'Bugün neler')).waitFor();
    await capture('stories-empty');
    await app.openLink(`/console/${businessId}/campaigns`);
    await page.getByText(selectText('Give people', 'Uğramaları')).waitFor();
    await capture('campaigns-empty');
    await page
      .getByRole('button', {name: selectText('New campaign', 'Yeni kampanya')})
      .click();
    await page
      .getByRole('button', {name: selectText('Publish', 'Yayınla')})
      .click();
    await capture('campaign-invalid');

    for (const title of [
      'Sabah simidine çay bizden',
      'Akşam 7’den sonra poğaça yarı fiyatına',
    ]) {
      await createCampaign(owner, businessId, title);
    }
    await page
      .getByRole('textbox')
      .first()
      .fill('Üç açma alana dördüncüsü hediye');
    await page
      .getByRole('button', {name: selectText('Publish', 'Yayınla')})
      .click();
    await page
      .getByRole('button', {name: selectText('See the plans', 'Paketleri gör')})
      .waitFor();
    await capture('campaign-limit');
  },
);

defineScene('event-manager', async ({openApp, selectText, capture}) => {
  const {page} = await openApp({
    path: `${CONSOLE_PATH}/events`,
    account: 'owner',
  });
  const getButton = (en: string, tr: string) =>
    page.getByRole('button', {name: selectText(en, tr)});
  const optionsButton = page.getByRole('button', {name: OPTIONS_LABEL}).first();

  await optionsButton.waitFor();
  await capture('events');
  await optionsButton.click();
  await getButton('Duplicate', 'Kopyasını oluştur').click();
  for (const [index, step] of ['details', 'schedule', 'location'].entries()) {
    await page
      .getByText(new RegExp(`${index + 1}( of | ?/ ?)4`))
      .first()
      .waitFor();
    await capture(`event-${step}`);
    await getButton('Continue', 'Devam').click();
  }
  await getButton('Publish', 'Yayınla').waitFor();
  await capture('event-preview');
  await getButton('Publish', 'Yayınla').click();

  await optionsButton.click();
  await getButton('Edit', 'Düzenle').click();
  await page.getByRole('tab', {name: selectText('Time', 'Zaman')}).click();
  await capture('event-editor');
  await getButton('Back', 'Geri').click();
  await optionsButton.click();
  await getButton('Cancel event', 'Etkinliği iptal et').click();
  await capture('event-cancellation');
});

defineScene('story-manager', async ({openApp, selectText, capture}) => {
  const app = await openApp({
    path: `${CONSOLE_PATH}/stories`,
    account: 'owner',
  });
  const {page} = app;
  const getButton = (en: string, tr: string) =>
    page.getByRole('button', {name: selectText(en, tr)});
  const optionsButton = page.getByRole('button', {name: OPTIONS_LABEL}).first();

  await optionsButton.waitFor();
  await capture('stories');
  await optionsButton.click();
  await getButton('Post again', 'Yeniden paylaş').click();
  await page.getByRole('textbox').waitFor();
  await capture('story-preview');
  await getButton('Back', 'Geri').click();
  await getButton('New story', 'Yeni hikâye').click();
  await getButton('Publish', 'Yayınla').click();
  await capture('story-invalid');
});
