import type {Page} from '@playwright/test';

import {expect, test} from './support/fixtures';

const TEN_DAYS_MS = 10 * 24 * 60 * 60 * 1000;

function getEventRow(page: Page, title: string) {
  return page.getByRole('button').filter({hasText: title});
}

test('the type filter narrows the week', async ({openApp}) => {
  const {page} = await openApp({path: '/events'});
  await expect(getEventRow(page, 'Haritalarla Bir Asır').first()).toBeVisible();

  await page.getByRole('radio', {name: 'Workshops'}).click();

  await expect(getEventRow(page, 'Lületaşı Oyma Atölyesi')).toBeVisible();
  await expect(getEventRow(page, 'Haritalarla Bir Asır')).toHaveCount(0);
});

test('the next week moves the day strip and the list', async ({openApp}) => {
  const {page} = await openApp({path: '/events'});
  await page.getByRole('radio', {name: 'Workshops'}).click();

  await page.getByRole('button', {name: 'Next week'}).click();

  await expect(getEventRow(page, 'Çocuklarla Kukla Yapımı')).toBeVisible();
  await expect(
    page.getByRole('radio', {name: /day \d/, checked: true}),
  ).toBeInViewport();
});

test('a day of the month lists its events', async ({openApp, server}) => {
  const city = await server.api.get('/city');
  const [today, laterDay] = [0, TEN_DAYS_MS].map(offsetMs =>
    new Date(Date.now() + offsetMs).toLocaleDateString('en-GB', {
      day: 'numeric',
      month: 'long',
      timeZone: city.time_zone,
    }),
  );
  const {page} = await openApp({path: '/events'});
  await page.getByRole('radio', {name: 'Month'}).click();
  if (today?.split(' ')[1] !== laterDay?.split(' ')[1]) {
    await page.getByRole('button', {name: 'Next month'}).click();
  }

  await page.getByRole('radio', {name: `day ${laterDay}, has events`}).click();

  await expect(getEventRow(page, 'Bozkırda Kış')).toHaveCount(1);
});

test('times are on the city clock in any phone time zone', async ({
  openApp,
}) => {
  const {page} = await openApp({
    path: '/events/anadolurock00000',
    timeZone: 'America/Los_Angeles',
  });

  await expect(page.getByText('21:00 – 01:00')).toBeVisible();
});

test('Add to calendar opens the event’s calendar file', async ({openApp}) => {
  const app = await openApp({path: '/events/anadolurock00000'});

  await app.page.getByRole('button', {name: 'Add to calendar'}).click();

  await expect.poll(() => app.readDeviceLog('openedUrls')).toHaveLength(1);
  const [url] = await app.readDeviceLog('openedUrls');
  const response = await app.page.request.get(String(url));
  expect(await response.text()).toContain('SUMMARY:Anadolu Rock Gecesi');
});

test('Subscribe hands the city feed to the calendar app', async ({openApp}) => {
  const app = await openApp({path: '/events'});
  await app.page.getByRole('button', {name: 'Subscribe to the city'}).click();

  await app.page.getByRole('button', {name: 'Subscribe', exact: true}).click();

  await expect
    .poll(() => app.readDeviceLog('openedUrls'))
    .toEqual([
      expect.stringMatching(/^webcal:\/\/.+\/api\/v1\/calendar\.ics$/),
    ]);
});
