import {listCheckedRoutes} from '../support/checkedRoutes';
import {expect, test} from '../support/fixtures';

test('a scene captures every route of the navigator', async ({openApp}) => {
  const {page} = await openApp();

  const routeNames = await page.evaluate(() => window.previewRoutes.names);

  expect(listCheckedRoutes().sort()).toEqual(routeNames.sort());
});
