import {expect, test} from './support/fixtures';
import {getCodeInput, getWrongCode, requestSignInCode} from './support/signIn';

const EMAIL = 'ipek@damga.test';

test('a new member signs in with a pasted code and stays signed in', async ({
  openApp,
  server,
}) => {
  const app = await openApp({path: '/profile'});
  const {page} = app;
  await page.getByRole('button', {name: 'Sign in'}).click();

  const code = await requestSignInCode(page, server, EMAIL);
  await getCodeInput(page).fill(` ${code}`);
  await expect(page.getByRole('switch')).not.toBeChecked();
  await page.getByRole('textbox', {name: 'Your name'}).fill('İpek Uslu');
  await page.getByRole('button', {name: 'Get started'}).click();
  await expect(page.getByText('İpek Uslu')).toBeVisible();

  await app.restart('/profile');
  await expect(page.getByText('İpek Uslu')).toBeVisible();
});

test('five wrong codes lock the code until a new one is sent', async ({
  openApp,
  server,
}) => {
  const {page} = await openApp({path: '/sign-in'});
  const wrongCode = getWrongCode(await requestSignInCode(page, server, EMAIL));

  for (const remainingCount of [4, 3, 2, 1]) {
    await getCodeInput(page).fill(wrongCode);
    await expect(page.getByText(`Tries left: ${remainingCount}`)).toBeVisible();
  }
  await getCodeInput(page).fill(wrongCode);
  await expect(page.getByText('Too many wrong tries')).toBeVisible();

  await page.getByRole('button', {name: 'Send a new code'}).click();
  await expect(page.getByText('A new code is on its way')).toBeVisible();
  await getCodeInput(page).fill(await server.readSignInCode(EMAIL));
  await expect(page.getByText('Welcome!')).toBeVisible();
});

test('an unreachable server leaves the visitor in guest mode', async ({
  openApp,
}) => {
  const app = await openApp({path: '/profile'});
  const {page} = app;
  await page.getByRole('button', {name: 'Sign in'}).click();
  await app.goOffline();

  await page.getByRole('textbox', {name: 'Email address'}).fill(EMAIL);
  await page.getByRole('button', {name: 'Send code'}).click();
  await page.getByRole('button', {name: 'Continue as guest'}).click();

  await expect(page.getByText('You’re browsing as a guest')).toBeVisible();
});

test('a slow server offers a retry after 15 seconds', async ({openApp}) => {
  const {page} = await openApp({path: '/sign-in'});
  await page.route('**/auth/request-code', () => undefined);

  await page.getByRole('textbox', {name: 'Email address'}).fill(EMAIL);
  await page.getByRole('button', {name: 'Send code'}).click();

  await expect(page.getByRole('button', {name: 'Try again'})).toBeVisible({
    timeout: 40_000,
  });
});

test('sign-out returns to guest mode, also after a restart', async ({
  openApp,
}) => {
  const app = await openApp({path: '/profile', account: 'member'});
  const {page} = app;

  await page.getByRole('button', {name: 'Sign out'}).click();
  await page
    .getByRole('alertdialog')
    .getByRole('button', {name: 'Sign out'})
    .click();
  await expect(page.getByText('You’re browsing as a guest')).toBeVisible();

  await app.restart('/profile');
  await expect(page.getByText('You’re browsing as a guest')).toBeVisible();
});

test('the back button returns from the code to the address', async ({
  openApp,
  server,
}) => {
  const app = await openApp({path: '/sign-in'});
  await requestSignInCode(app.page, server, EMAIL);

  await app.pressBack();

  await expect(
    app.page.getByRole('textbox', {name: 'Email address'}),
  ).toHaveValue(EMAIL);
});
