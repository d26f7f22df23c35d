import {DEMO_CAFE_ID} from '../support/businesses';
import {defineScene} from '../support/scenes';

const OPTIONS_LABEL = /^(Options for|Seçenekler:)/;

defineScene('admin-places', async ({openApp, selectText, capture}) => {
  const app = await openApp({path: '/admin/places', account: 'editor'});
  const {page} = app;
  const optionsButton = page.getByRole('button', {name: OPTIONS_LABEL}).first();

  await optionsButton.waitFor();
  await capture('places');
  await optionsButton.click();
  await page.getByRole('button', {name: selectText('Edit', 'Düzenle')}).click();
  for (const [index, section] of [
    'details',
    'location',
    'visit',
    'preview',
  ].entries()) {
    await page.getByRole('tab').nth(index).click();
    await capture(`place-${section}`);
  }
  await app.openLink('/admin/events');
  await optionsButton.waitFor();
  await capture('city-events');
});

defineScene('admin-guides', async ({openApp, selectText, capture}) => {
  const {page} = await openApp({path: '/admin/guides', account: 'editor'});
  const getButton = (en: string, tr: string) =>
    page.getByRole('button', {name: selectText(en, tr)});

  await page.getByRole('button', {name: OPTIONS_LABEL}).last().click();
  await getButton('Edit', 'Düzenle').click();
  await page.getByRole('tab').first().waitFor();
  await capture('guide-details');
  await page.getByRole('tab').nth(1).click();
  await capture('guide-items');
  await getButton('Add items', 'İçerik ekle').click();
  await page
    .getByPlaceholder(selectText('Search by name', 'Adıyla ara'))
    .fill('kahve');
  await page.getByRole('dialog').getByText('Köprübaşı Kahve').first().waitFor();
  await capture('guide-picker');
  await page
    .getByRole('button', {name: /^(Close|Kapat)$/})
    .last()
    .click();
  await page.getByRole('tab').last().click();
  await capture('guide-preview');
  await getButton('Unpublish', 'Taslağa al').click();
  await getButton('New guide', 'Yeni rehber').waitFor();
  await capture('guides');
  await getButton('New guide', 'Yeni rehber').click();
  await page.getByRole('tab').nth(1).click();
  await capture('guide-no-items');
});

defineScene(
  'admin-moderation',
  async ({openApp, server, selectText, capture}) => {
    const member = await server.signIn('member');
    const [story] = (await member.get(`/stories?venue_id=${DEMO_CAFE_ID}`))
      .results[0].stories;
    await member.post(`/stories/${story.id}/reports`, {reason: 'misleading'});
    const {page} = await openApp({
      path: '/admin/moderation',
      account: 'editor',
    });
    const getButton = (en: string, tr: string) =>
      page.getByRole('button', {name: selectText(en, tr)});

    await getButton('Remove', 'Kaldır').waitFor();
    await capture('reported-reviews');
    await getButton('Remove', 'Kaldır').click();
    await capture('removal-reason');
    await getButton('Close', 'Kapat').last().click();
    await page.getByRole('tab').last().click();
    await page.getByText(story.caption).waitFor();
    await capture('reported-stories');
    await getButton('Keep', 'Yayında kalsın').click();
    await page
      .getByText(selectText('No reported stories', 'edilen hikâye yok'))
      .waitFor();
    await capture('moderation-empty');
  },
);
