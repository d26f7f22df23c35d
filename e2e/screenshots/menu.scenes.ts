import {
  CAFE_ID,
  getVisibleText,
  MEAL_HELPER_PATH,
  MENU_EDITOR_API_PATH,
  fetchLatte,
  sendLargeLattePrice,
  TABLE_MENU_PATH,
} from '../support/demoMenu';
import {getButton} from '../support/locators';
import {defineScene} from '../support/scenes';

defineScene('scan', async ({openApp, selectText, capture}) => {
  const app = await openApp({
    path: '/scan',
    permissions: {camera: 'undetermined'},
  });
  const {page} = app;
  const allowButton = getButton(
    page,
    selectText('Allow the camera', 'Kameraya izin ver'),
  );
  await allowButton.waitFor();
  await capture('scan-permission');
  await allowButton.click();
  await getButton(page, selectText('Turn on the torch', 'Feneri aç')).waitFor();
  await capture('scan-camera');
  await app.scanCode('https://other.example/menu');
  await page.getByRole('alert').waitFor();
  await capture('scan-foreign-code');

  const deniedApp = await openApp({
    path: '/scan',
    permissions: {camera: 'denied'},
  });
  await deniedApp.page.getByRole('textbox').fill('ZZZZ9999');
  await capture('scan-denied');
  await getButton(
    deniedApp.page,
    selectText('Open the menu', 'Menüyü aç'),
  ).click();
  await getVisibleText(
    deniedApp.page,
    selectText('Code not recognised', 'Kod tanınmadı'),
  ).waitFor();
  await capture('unknown-code');
  await deniedApp.goOffline();
  await deniedApp.openLink(TABLE_MENU_PATH);
  await getVisibleText(
    deniedApp.page,
    selectText('needs a connection', 'internet gerekiyor'),
  ).waitFor();
  await capture('uncached-offline');
});

defineScene('menu', async ({openApp, selectText, capture}) => {
  const app = await openApp({path: TABLE_MENU_PATH});
  const {page} = app;
  const addButton = getButton(
    page,
    selectText('Add Latte (Büyük)', 'Latte (Büyük) ekle'),
  );
  await addButton.click();
  await addButton.click();
  await capture('products');

  await page
    .getByRole('button', {name: selectText('My allergens', 'Alerjenlerim')})
    .click();
  await page
    .getByRole('checkbox', {name: selectText('Nuts', 'Kuruyemiş'), exact: true})
    .click();
  await capture('allergen-sheet');
  await getButton(page, selectText('Done', 'Tamam')).click();
  await page.getByRole('radio', {name: 'Ana Yemekler'}).click();
  await capture('marked-allergens');
  await page.getByRole('button', {name: /^Balaban köfte Tırnak/}).click();
  await capture('item-sheet');
  await getButton(page, selectText('Close', 'Kapat')).last().click();
  await page
    .getByRole('radio', {name: selectText('Combos', 'Set menüler')})
    .click();
  await getButton(
    page,
    selectText('Add Sabah molası', 'Sabah molası ekle'),
  ).click();
  await capture('combos');

  await getButton(page, selectText('Search this menu', 'Menüde ara')).click();
  const searchField = page.getByPlaceholder(
    selectText('Search this menu', 'Menüde ara'),
  );
  await searchField.fill('pizza');
  await page.getByRole('heading', {name: '“pizza”'}).waitFor();
  await capture('search-empty');
  await searchField.fill('cay');
  await app.goOffline();
  await capture('search-offline');
  await page
    .getByRole('button', {name: selectText('Show to staff', 'Garsona göster')})
    .click();
  await capture('order-list');

  await getButton(
    page,
    selectText('Remove Sabah molası', 'Sabah molası azalt'),
  ).click();
  const removeButton = getButton(
    page,
    selectText('Remove Latte (Büyük)', 'Latte (Büyük) azalt'),
  );
  await removeButton.click();
  await removeButton.click();
  await getButton(page, selectText('Back to the menu', 'Menüye dön')).waitFor();
  await capture('order-list-empty');
});

defineScene('services and catalog', async ({openApp, selectText, capture}) => {
  const app = await openApp({path: '/venues/sacfon0000000000/menu'});
  await getVisibleText(app.page, new RegExp(`^${selectText('Ask', 'Sor')}$`))
    .first()
    .waitFor();
  await capture('services');
  await app.openLink('/venues/sahaf00000000000/menu');
  const firstProduct = app.page.getByRole('button', {name: '₺'}).first();
  await firstProduct.waitFor();
  await capture('catalog');
  await firstProduct.click();
  await capture('catalog-sheet');
});

defineScene('meal helper', async ({openApp, selectText, capture}) => {
  const {page} = await openApp({path: MEAL_HELPER_PATH, account: 'member'});
  const submitButton = getButton(
    page,
    selectText('Show ideas', 'Önerileri göster'),
  );
  const editButton = getButton(
    page,
    selectText('Change my choices', 'Seçimlerimi değiştir'),
  );
  await page.getByRole('textbox').fill('1000');
  await capture('helper-budget');
  await getButton(page, selectText('Add a person', 'Kişi ekle')).click();
  await page
    .getByRole('checkbox', {name: selectText('Nuts', 'Kuruyemiş'), exact: true})
    .click();
  await capture('helper-form');
  await submitButton.click();
  await editButton.waitFor();
  await capture('helper-suggestions');

  for (const [name, budget] of [
    ['helper-drinks-only', '60'],
    ['helper-nothing-fits', '20'],
  ] as const) {
    await editButton.click();
    await page.getByRole('textbox').fill(budget);
    await submitButton.click();
    await editButton.waitFor();
    await capture(name);
  }
});

defineScene('changed menu', async ({openApp, server, selectText, capture}) => {
  const app = await openApp({path: TABLE_MENU_PATH});
  const {page} = app;
  await getButton(
    page,
    selectText('Add Latte (Normal)', 'Latte (Normal) ekle'),
  ).click();
  await getButton(
    page,
    selectText('Add Latte (Büyük)', 'Latte (Büyük) ekle'),
  ).click();
  await getButton(page, selectText('Back', 'Geri')).click();

  const [regular] = (await fetchLatte(server)).sizes;
  const ownerApi = await server.signIn('owner');
  await ownerApi.put(`${MENU_EDITOR_API_PATH}/sizes/${regular.id}/sold-out`, {
    sold_out: true,
  });
  await sendLargeLattePrice(server, 6000);
  await app.openLink(TABLE_MENU_PATH);
  await page.getByRole('alert').waitFor();
  await capture('price-change-and-sold-out');
});

defineScene(
  'suspended venue',
  async ({openApp, server, selectText, capture}) => {
    const editorApi = await server.signIn('editor');
    await editorApi.post(`/admin/businesses/${CAFE_ID}/suspend`, {
      reason: 'İşletmenin kapandığı bildirildi.',
    });
    const {page} = await openApp({
      path: TABLE_MENU_PATH,
      allowedConsoleMessages: [/404/],
    });
    await getButton(
      page,
      selectText('Scan another code', 'Başka kod okut'),
    ).waitFor();
    await capture('suspended');
    await page.goto(
      `${server.baseUrl}${TABLE_MENU_PATH}?lang=${selectText('en', 'tr')}`,
    );
    await capture('suspended-web');
  },
);
