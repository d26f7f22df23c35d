import {expect, test} from './support/fixtures';
import {addParkAtKentpark} from './support/places';

test('Directions on a pin’s card hands off to the maps app', async ({
  openApp,
}) => {
  const app = await openApp({path: '/nearby'});
  const {page} = app;
  await page.getByRole('checkbox', {name: 'Parks'}).click();
  await page.getByRole('button', {name: 'List · 2'}).waitFor();

  await page.getByTestId('map').getByRole('button', {name: 'Kentpark'}).click();
  await page.getByRole('button', {name: 'Directions'}).click();

  await expect
    .poll(() => app.readDeviceLog('openedUrls'))
    .toEqual([expect.stringContaining('39.7738,30.5527')]);
});

test('pressing a cluster reveals its pins', async ({openApp}) => {
  const {page} = await openApp({path: '/nearby'});
  const map = page.getByTestId('map');
  await page.getByRole('checkbox', {name: 'Historic sites'}).click();
  await page.getByRole('button', {name: 'List · 4', exact: true}).waitFor();
  await expect(map.getByRole('button')).toHaveCount(2);

  await map.getByRole('button', {name: '2 places, zoom in'}).first().click();

  await expect(
    map.getByRole('button', {name: /Kurşunlu|Haller/}),
  ).toBeVisible();
});

test('without location the list is the city centre by name, under a banner', async ({
  openApp,
}) => {
  const {page} = await openApp({
    path: '/nearby',
    permissions: {location: 'denied'},
  });
  await expect(page.getByText('Location is off')).toBeVisible();

  await page.getByRole('checkbox', {name: 'Cafés'}).click();
  await page.getByRole('button', {name: /^List/}).click();

  const rows = page.getByRole('button', {name: /^Directions to/});
  await expect(rows.nth(0)).toHaveAccessibleName(/Cumba/);
  await expect(rows.nth(1)).toHaveAccessibleName(/Çekirdek/);
  await expect(rows.nth(2)).toHaveAccessibleName(/Demlik/);
});

test('the banner asks for a permission that onboarding skipped', async ({
  openApp,
}) => {
  const {page} = await openApp({
    path: '/nearby',
    permissions: {location: 'undetermined'},
  });

  await page.getByRole('button', {name: 'Use my location'}).click();
  await page.getByRole('button', {name: /^List/}).click();

  await expect(page.getByText('Nearest first')).toBeVisible();
});

test('a location 400 km away offers the city centre', async ({openApp}) => {
  const {page} = await openApp({
    path: '/nearby',
    position: {lat: 36.18, lng: 30.52},
  });
  const markers = page.getByTestId('map').getByRole('button');
  await expect(page.getByRole('button', {name: 'List · 0'})).toBeVisible();

  await page.getByRole('button', {name: 'Show the city centre'}).click();

  await expect(markers.first()).toBeVisible();
});

test('a phone without a map shows the list', async ({openApp}) => {
  const {page} = await openApp({path: '/nearby', isMapAvailable: false});

  await expect(
    page.getByRole('button', {name: 'Directions to Köprübaşı Kahve'}),
  ).toBeVisible();
});

test('a cluster at one address still opens after one of its pins is selected', async ({
  openApp,
  server,
}) => {
  await addParkAtKentpark(server, 'Kentpark Plajı');
  const {page} = await openApp({path: '/nearby'});
  const cluster = page.getByRole('button', {name: '2 places, zoom in'});
  const sheet = page.getByRole('dialog');
  await page.getByRole('checkbox', {name: 'Parks'}).click();
  await page.getByRole('button', {name: 'List · 3', exact: true}).waitFor();
  await cluster.click();
  await sheet.getByRole('button', {name: 'Kentpark Plajı'}).click();
  await sheet.waitFor({state: 'hidden'});

  await cluster.click();

  await expect(
    sheet.getByRole('button', {name: 'Kentpark', exact: true}),
  ).toBeVisible();
});

test('the selected pin stays above its card at 200% text', async ({
  openApp,
}) => {
  const {page} = await openApp({path: '/nearby', fontScale: 2});
  await page.getByRole('checkbox', {name: 'Parks'}).click();
  const listButton = page.getByRole('button', {name: 'List · 2'});
  await listButton.waitFor();
  const pin = page.getByTestId('map').getByRole('button', {name: 'Kentpark'});

  await pin.click();
  await page.getByRole('button', {name: 'Directions'}).waitFor();

  await expect(async () => {
    const pinBox = (await pin.boundingBox())!;
    const buttonBox = (await listButton.boundingBox())!;
    expect(pinBox.y + pinBox.height).toBeLessThan(buttonBox.y);
  }).toPass();
});
