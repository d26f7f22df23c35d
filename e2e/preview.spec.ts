import {expect, test} from './support/fixtures';

test('the app starts for a guest', async ({openApp}) => {
  const {page} = await openApp();

  await expect(page.locator('#root')).toContainText(/\w/);
});
