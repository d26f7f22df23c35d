import {test} from '../support/fixtures';
import {defineScene} from '../support/scenes';

const EDITOR_EMAIL = 'ilk.editor@example.test';

test.use({city: 'empty'});

defineScene(
  'empty-editor-lists',
  async ({openApp, server, selectText, capture}) => {
    await server.runCommand('create_admin', EDITOR_EMAIL);
    const app = await openApp({path: '/admin/places', account: EDITOR_EMAIL});
    const {page} = app;

    await page
      .getByText(selectText('first place', 'İlk gezilecek yeri'))
      .waitFor();
    await capture('places');
    await page
      .getByRole('button', {name: selectText('New place', 'Yeni yer')})
      .click();
    await page
      .getByRole('button', {name: selectText('Continue', 'Devam')})
      .click();
    await capture('new-place-invalid');
    await app.openLink('/admin/guides');
    await page.getByText(selectText('first guide', 'ilk rehberini')).waitFor();
    await capture('guides');
    await page
      .getByRole('button', {name: selectText('New guide', 'Yeni rehber')})
      .click();
    await page.getByRole('tab').nth(1).click();
    await page
      .getByRole('button', {name: selectText('Add items', 'İçerik ekle')})
      .click();
    await capture('picker');

    const memberApp = await openApp({
      path: '/admin/places',
      account: 'uye@example.test',
    });
    await memberApp.page
      .getByText(selectText('for the city’s editors', 'editörleri için'))
      .waitFor();
    await capture('denied');
  },
);
