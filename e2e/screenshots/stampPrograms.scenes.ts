import {DEMO_CAFE_ID} from '../support/loyalty';
import {defineScene} from '../support/scenes';

defineScene('stamp-programs', async ({openApp, selectText, capture}) => {
  const app = await openApp({
    path: `/console/${DEMO_CAFE_ID}/stamp-programs`,
    account: 'owner',
  });
  const {page} = app;
  const getButton = (en: string, tr: string) =>
    page.getByRole('button', {name: selectText(en, tr)});

  await getButton('New stamp card', 'Yeni damga kartı').click();
  await page.getByRole('textbox').first().fill('Tatlı kartı');
  await page.getByRole('textbox').last().fill('Bir dilim cheesecake');
  for (let count = 6; count < 12; count++) {
    await page.getByRole('button', {name: /Add stamp|damga ekle/}).click();
  }
  await capture('editor');
  await getButton('Save', 'Kaydet').click();
  await page.getByRole('button', {name: /Tatlı kartı/}).click();
  await capture('actions');
  await getButton('Pause', 'Duraklat').last().click();
  await capture('list');

  await getButton('Stamp history', 'Damga geçmişi').click();
  await page.getByText('· Kahve kartı').first().waitFor();
  await capture('history');
});

defineScene('stamp-programs-limit', async ({openApp, selectText, capture}) => {
  const {page} = await openApp({
    path: '/console/usta000000000000/stamp-programs',
    account: 'usta@owners.damga.test',
  });
  await page
    .getByText(selectText('The free plan', 'Ücretsiz pakette'))
    .waitFor();
  await capture('limit');
});

defineScene('stamp-programs-empty', async ({openApp, selectText, capture}) => {
  const {page} = await openApp({
    path: '/console/sacfon0000000000/stamp-programs',
    account: 'sacfon@owners.damga.test',
  });
  await page
    .getByText(selectText('Bring your customers', 'Müşterin yine'))
    .waitFor();
  await capture('empty');
});
