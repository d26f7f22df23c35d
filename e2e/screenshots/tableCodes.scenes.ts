import {defineScene} from '../support/scenes';

const BUSINESS_ID = 'koprubasi0000000';

defineScene('table codes', async ({openApp, selectText, capture}) => {
  const app = await openApp({
    path: `/console/${BUSINESS_ID}/table-codes`,
    account: 'owner',
  });
  const {page} = app;
  const getButton = (english: string, turkish: string) =>
    page.getByRole('button', {name: selectText(english, turkish), exact: true});

  await page.getByText('Masa 1').waitFor();
  await capture('list');

  await page.getByRole('button', {name: /Masa 1/}).click();
  await capture('table');
  await getButton('Rename', 'Adını değiştir').click();
  await page.getByRole('textbox').fill('Masa 2');
  await getButton('Save', 'Kaydet').click();
  await capture('rename');
  await page.getByRole('textbox').fill('Pencere kenarındaki büyük masa');
  await getButton('Save', 'Kaydet').click();

  await getButton('Archive', 'Arşivle').click();
  await page.getByText(selectText('Archived', 'Arşiv'), {exact: true}).click();
  await capture('archive');
  await page.getByText(selectText('In use', 'Kullanımda')).click();

  await getButton('Add tables', 'Masa ekle').click();
  await page.getByRole('textbox').first().fill('Bahçe');
  await page.getByRole('textbox').last().fill('6');
  await capture('add');
  await app.goOffline();
  await getButton('Create codes', 'Kodları oluştur').click();
  await capture('offline');
});

defineScene('no tables', async ({openApp, server, selectText, capture}) => {
  const api = await server.signIn('owner');
  const url = `/businesses/${BUSINESS_ID}/table-codes`;
  const {tables} = await api.get(url);
  for (const {id} of tables) {
    const body = {base_version: 1, table_label: id, is_archived: true};
    await api.put(`${url}/${id}`, body);
  }
  const {page} = await openApp({
    path: `/console/${BUSINESS_ID}/table-codes`,
    account: 'owner',
  });
  await page.getByText(selectText('every table', 'her masada')).waitFor();
  await capture('empty');
});

defineScene(
  'unprintable characters',
  async ({openApp, server, selectText, capture}) => {
    const api = await server.signIn('owner');
    await api.post(`/businesses/${BUSINESS_ID}/table-codes`, {
      table_labels: ['Bahçe 🌿', 'Teras ☕'],
    });
    const {page} = await openApp({
      path: `/console/${BUSINESS_ID}/table-codes`,
      account: 'owner',
    });
    await page
      .getByRole('button', {name: selectText('Table cards', 'Masa kartları')})
      .click();
    await page.getByRole('dialog').waitFor();
    await capture('unprintable');
  },
);
