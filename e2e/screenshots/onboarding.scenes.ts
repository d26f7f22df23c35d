import {defineScene} from '../support/scenes';

defineScene('onboarding', async ({openApp, selectText, capture}) => {
  const {page} = await openApp({isOnboardingComplete: false});
  const coffeeChip = page.getByRole('checkbox', {
    name: selectText('Coffee', 'Kahve'),
  });
  await coffeeChip.waitFor();
  await capture('interests');

  await page
    .getByRole('checkbox', {name: selectText('History', 'Tarih')})
    .click();
  await coffeeChip.click();
  await capture('interests-selected');

  await page
    .getByRole('button', {name: selectText('Continue', 'Devam')})
    .click();
  await capture('location');

  await page
    .getByRole('button', {name: selectText('Not now', 'Şimdi değil')})
    .click();
  await capture('account');
});
