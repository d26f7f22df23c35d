import {expect, test} from '../support/fixtures';

// Kentpark is 2.8 km from the phone's position and Sazova Parkı is 4.2 km from it.
test('a new install with location allowed shows only venues within 3 km', async ({
  openApp,
}) => {
  const {page} = await openApp({
    isOnboardingComplete: false,
    permissions: {location: 'undetermined'},
  });
  await page.getByRole('button', {name: 'Skip for now'}).click();
  await page.getByRole('button', {name: 'Use my location'}).click();
  await page.getByRole('button', {name: 'Continue as a guest'}).click();

  await page.getByRole('tab', {name: 'Nearby'}).click();
  await page.getByRole('checkbox', {name: 'Parks'}).click();

  const map = page.getByTestId('map');
  await expect(
    page.getByRole('button', {name: '3 km', exact: true}),
  ).toBeVisible();
  await expect(page.getByRole('button', {name: 'List · 2'})).toBeVisible();
  await expect(map.getByRole('button')).toHaveCount(2);
  await expect(map.getByRole('button', {name: 'Kentpark'})).toBeVisible();

  await page.getByRole('button', {name: '3 km', exact: true}).click();
  await page.getByRole('radio', {name: '10 km'}).click();

  await expect(map.getByRole('button', {name: 'Sazova Parkı'})).toBeVisible();
});
