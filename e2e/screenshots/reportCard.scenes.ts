import {defineScene} from '../support/scenes';

defineScene('report-card', async ({openApp, server, selectText, capture}) => {
  const app = await openApp({
    path: '/console/koprubasi0000000/report-card',
    account: 'owner',
  });
  const {page} = app;
  await page.getByTestId('tap-chart').waitFor();
  await capture('week');

  await page.getByRole('radio', {name: /^90/}).click();
  await page.getByText(/Busiest day|En yoğun gün/).waitFor();
  await capture('quarter');

  await page
    .getByText(selectText('All followers', 'Tüm takipçiler'))
    .evaluate(element => element.scrollIntoView());
  await capture('visits');

  const owner = await server.signIn('owner');
  const business = await owner.post('/businesses', {
    name: 'Yeni Fırın',
    category: 'bakery',
    address: 'Hamamyolu Caddesi 3',
    lat: 39.77,
    lng: 30.52,
  });
  await app.restart(`/console/${business.id}/report-card`);
  await page.getByTestId('tap-chart').waitFor();
  await capture('empty');

  await app.restart(`/console/${business.id}/reviews`);
  await page
    .getByText(selectText('No reviews yet', 'Henüz yorum yok'))
    .waitFor();
  await capture('no-reviews');
});
