import {DEMO_CAFE_ID} from './support/businesses';
import {expect, test} from './support/fixtures';

const REPORT_PATH = `/console/${DEMO_CAFE_ID}/report-card`;

test('charts the chosen metric for the chosen period', async ({
  openApp,
  server,
}) => {
  const owner = await server.signIn('owner');
  const {taps} = await owner.get(
    `/businesses/${DEMO_CAFE_ID}/report-card?day_count=30`,
  );
  const calls = taps.find(({metric}: {metric: string}) => metric === 'call');
  const {page} = await openApp({path: REPORT_PATH, account: 'owner'});

  await page.getByRole('radio', {name: '30 days'}).click();
  await page.getByRole('button', {name: /Calls/}).click();

  const chart = page.getByTestId('tap-chart');
  await expect(
    chart.getByText(String(calls.total), {exact: true}),
  ).toBeVisible();
  await expect(chart).toContainText(
    `${calls.previous_total} in the 30 days before`,
  );
});

test('shares the period as a CSV file', async ({openApp}) => {
  const app = await openApp({path: REPORT_PATH, account: 'owner'});

  await app.page.getByRole('button', {name: 'Export as CSV'}).click();

  await expect
    .poll(() => app.readDeviceLog('sharedFiles'))
    .toMatchObject([
      {fileName: expect.stringMatching(/^koprubasi-kahve-.*\.csv$/)},
    ]);
});
