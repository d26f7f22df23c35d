import {registerBusiness} from '../support/businesses';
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

  const businessId = await registerBusiness(await server.signIn('owner'));
  await app.restart(`/console/${businessId}/report-card`);
  await page.getByTestId('tap-chart').waitFor();
  await capture('empty');

  await app.restart(`/console/${businessId}/reviews`);
  await page
    .getByText(selectText('No reviews yet', 'Henüz yorum yok'))
    .waitFor();
  await capture('no-reviews');
});
