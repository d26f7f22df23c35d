import type {Schemas} from '../src/api/client';
import {expect, test} from './support/fixtures';
import {
  answerQuiz,
  CORRECT_ANSWERS,
  DEMO_CAFE_ID,
  DEMO_SEASON_ID,
} from './support/loyalty';
import {getCodeInput, requestSignInCode} from './support/signIn';

const END_SEASON_PATH = `/admin/contest-seasons/${DEMO_SEASON_ID}/end`;

test('a guest reads the rules, with the editor’s own, before entering', async ({
  openApp,
}) => {
  const {page} = await openApp({path: '/contest'});

  await expect(page.getByText('You can enter once a season.')).toBeVisible();
  await expect(page.getByText('Ödüller nakde çevrilemez')).toBeVisible();
});

test('a guest signs in at the last step and keeps their answers', async ({
  openApp,
  server,
}) => {
  const {page} = await openApp({path: '/contest'});
  await answerQuiz(page, CORRECT_ANSWERS);

  await page.getByRole('button', {name: 'Send my answers'}).click();
  await getCodeInput(page).fill(
    await requestSignInCode(page, server, 'member@damga.test'),
  );

  await expect(
    page.getByRole('heading', {name: 'Five out of five!'}),
  ).toBeVisible();
});

test('a wrong answer shows a result with no reward', async ({openApp}) => {
  const {page} = await openApp({path: '/contest', account: 'member'});
  await answerQuiz(page, ['Meriç', ...CORRECT_ANSWERS.slice(1)]);

  await page.getByRole('button', {name: 'Send my answers'}).click();

  await expect(
    page.getByRole('heading', {name: 'Not this time'}),
  ).toBeVisible();
  await expect(page.getByTestId('voucher-code')).toBeHidden();
});

test('answers survive an offline submit', async ({openApp}) => {
  const app = await openApp({path: '/contest', account: 'member'});
  const submitButton = app.page.getByRole('button', {name: 'Send my answers'});
  await answerQuiz(app.page, CORRECT_ANSWERS);
  await app.goOffline();

  await submitButton.click();
  await expect(
    app.page
      .getByText('Sending your answers needs a connection')
      .filter({visible: true}),
  ).toBeVisible();
  await app.goOnline();
  await submitButton.click();

  await expect(app.page.getByTestId('voucher-code')).toBeVisible();
});

test('a submit after the end says that the season has ended', async ({
  openApp,
  server,
}) => {
  const {page} = await openApp({path: '/contest', account: 'member'});
  await answerQuiz(page, CORRECT_ANSWERS);
  await (await server.signIn('editor')).post(END_SEASON_PATH);

  await page.getByRole('button', {name: 'Send my answers'}).click();

  await expect(page.getByText('This season has ended.')).toBeVisible();
});

test('an owner replaces their pledge', async ({openApp, server}) => {
  const {page} = await openApp({
    path: `/console/${DEMO_CAFE_ID}/contest`,
    account: 'owner',
  });

  await page.getByRole('button', {name: 'Withdraw'}).click();
  await page
    .getByRole('alertdialog')
    .getByRole('button', {name: 'Withdraw'})
    .click();
  await page.getByRole('button', {name: 'Pledge a reward'}).click();
  await page.getByRole('textbox', {name: 'Reward'}).fill('Bir demlik çay');
  await page.getByRole('button', {name: 'Pledge it'}).click();

  await expect
    .poll(async () => {
      const contest: Schemas['Contest'] = await server.api.get('/contest');
      return contest.live_season?.rewards.filter(
        ({venue}) => venue.id === DEMO_CAFE_ID,
      );
    })
    .toMatchObject([{reward: 'Bir demlik çay'}]);
});

test('an editor writes a season, adds a reward and publishes it', async ({
  openApp,
  server,
}) => {
  await (await server.signIn('editor')).post(END_SEASON_PATH);
  const {page} = await openApp({path: '/admin/contests', account: 'editor'});
  const saveButton = page.getByRole('button', {name: 'Save'});

  await page.getByRole('button', {name: 'New season'}).click();
  await page.getByRole('textbox', {name: 'Title'}).fill('Bahar sezonu');
  await saveButton.click();
  for (const number of [1, 2, 3, 4, 5]) {
    await page.getByRole('button', {name: 'Add a question'}).click();
    await page.getByRole('textbox', {name: 'Question'}).fill(`Soru ${number}`);
    await page.getByRole('textbox', {name: 'Option A'}).fill('Evet');
    await page.getByRole('textbox', {name: 'Option B'}).fill('Hayır');
    await page.getByRole('radio', {name: 'B is correct'}).click();
    await saveButton.click();
  }
  await page.getByRole('button', {name: 'Add a reward'}).click();
  await page.getByPlaceholder('Search businesses').fill('koprubasi');
  await page.getByRole('button', {name: /Köprübaşı Kahve/}).click();
  await page.getByRole('textbox', {name: 'Reward'}).fill('Bir kahve');
  await page.getByRole('button', {name: 'Pledge it'}).click();
  await page.getByRole('button', {name: 'Publish'}).click();
  await page
    .getByRole('alertdialog')
    .getByRole('button', {name: 'Publish'})
    .click();

  await expect
    .poll(() => server.api.get('/contest'))
    .toMatchObject({live_season: {title: 'Bahar sezonu'}});
});
