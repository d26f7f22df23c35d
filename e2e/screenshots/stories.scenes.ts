import {defineScene} from '../support/scenes';

defineScene('stories', async ({openApp, selectText, capture}) => {
  const app = await openApp({
    path: '/stories/koprubasi0000000',
    account: 'member',
  });
  const {page} = app;
  await page
    .getByRole('button', {name: selectText('Pause', 'Duraklat')})
    .click();
  await page
    .getByRole('button', {name: selectText('Next story', 'Sonraki hikâye')})
    .click();
  await capture('viewer');

  await page
    .getByRole('button', {name: selectText('Report', 'Şikâyet et')})
    .click();
  await page.getByRole('button', {name: 'Spam'}).waitFor();
  await capture('report');

  await app.restart('/stories/kirim00000000000');
  await page
    .getByText(selectText('This story is over', 'süresi doldu'))
    .waitFor();
  await capture('expired');
});
