import {CAFE_ID} from './support/demoMenu';
import {expect, test} from './support/fixtures';
import {getButton} from './support/locators';

test('a screen that crashes offers the way back', async ({openApp}) => {
  const app = await openApp({path: '/discover', allowedConsoleMessages: [/./]});
  const homeHeading = app.page.getByRole('heading', {name: 'Discover'});
  await homeHeading.waitFor();
  await app.page.route(`**/api/v1/venues/${CAFE_ID}`, route =>
    route.fulfill({json: {}}),
  );
  await app.openLink(`/venues/${CAFE_ID}`);
  await getButton(app.page, 'Try again').waitFor();

  await getButton(app.page, 'Back').click();

  await expect(homeHeading).toBeVisible();
});
