import {expect, test} from './support/fixtures';
import {getButton} from './support/locators';

const TAB_PRESS_COUNT = 12;

async function openReportSheet(openApp) {
  const {page} = await openApp({
    path: '/stories/koprubasi0000000',
    account: 'member',
  });
  await getButton(page, 'Pause').click();
  const opener = page.getByRole('button', {name: 'Report'});
  await opener.click();
  const sheet = page.getByRole('dialog');
  await sheet.waitFor();
  return {page, opener, sheet};
}

test('the focus stays inside an open sheet', async ({openApp}) => {
  const {page, sheet} = await openReportSheet(openApp);

  for (let count = 0; count < TAB_PRESS_COUNT; count++) {
    await page.keyboard.press('Tab');
    await expect(sheet.locator(':focus')).toBeVisible();
  }
});

test('closing a sheet returns the focus to the button that opened it', async ({
  openApp,
}) => {
  const {opener, sheet} = await openReportSheet(openApp);

  await sheet.getByRole('button', {name: 'Close'}).click();

  await expect(opener).toBeFocused();
});
