import {defineScene} from '../support/scenes';
import {getCodeInput, getWrongCode, requestSignInCode} from '../support/signIn';

defineScene('sign-in', async ({openApp, server, selectText, capture}) => {
  const app = await openApp({path: '/sign-in'});
  const {page} = app;
  const emailInput = page.getByRole('textbox');
  await emailInput.waitFor();
  await capture('email');

  await app.goOffline();
  await emailInput.fill('ipek@damga.test');
  await emailInput.press('Enter');
  await page
    .getByText(selectText('Continue as guest', 'Misafir olarak devam et'))
    .waitFor();
  await capture('unreachable');

  await app.goOnline();
  await app.restart('/sign-in');
  const code = await requestSignInCode(page, server, 'ipek@damga.test');
  await getCodeInput(page).fill(code.slice(0, 4));
  await capture('code');

  await getCodeInput(page).fill(getWrongCode(code));
  await page.getByRole('alert').waitFor();
  await capture('wrong-code');

  await getCodeInput(page).fill(code);
  await page.getByRole('switch').waitFor();
  await capture('welcome');
});
