import {
  answerQuiz,
  CORRECT_ANSWERS,
  DEMO_CAFE_ID,
  DEMO_SEASON_ID,
} from '../support/loyalty';
import {defineScene} from '../support/scenes';

defineScene('contest', async ({openApp, selectText, capture}) => {
  const {page} = await openApp({path: '/discover', account: 'member'});
  const banner = page.getByRole('button', {
    name: selectText('Five right answers', 'Beş soruyu bil'),
  });
  await banner.evaluate(element => element.scrollIntoView({block: 'center'}));
  await capture('home-banner');
  await banner.click();
  await page.getByText('İki kişilik kahve').waitFor();
  await capture('season');
  await answerQuiz(page, CORRECT_ANSWERS);
  await capture('review');
  await page.getByRole('button', {name: /Lületaşı/}).click();
  await capture('question');
  await page
    .getByRole('button', {name: selectText('Continue', 'Devam')})
    .click();
  await page
    .getByRole('button', {name: selectText('Send my', 'Gönder')})
    .click();
  await page.getByTestId('voucher-code').waitFor();
  await capture('won');
});

defineScene(
  'contest-refused',
  async ({openApp, server, selectText, capture}) => {
    const app = await openApp({path: '/contest', account: 'member'});
    const submitButton = app.page.getByRole('button', {
      name: selectText('Send my', 'Gönder'),
    });
    await answerQuiz(app.page, CORRECT_ANSWERS);
    await app.goOffline();
    await submitButton.click();
    await capture('review-offline');

    const editor = await server.signIn('editor');
    await editor.post(`/admin/contest-seasons/${DEMO_SEASON_ID}/end`);
    await app.goOnline();
    await submitButton.click();
    await app.page
      .getByText(selectText('This season has ended', 'Bu sezon sona erdi'))
      .waitFor();
    await capture('submit-too-late');
  },
);

defineScene('contest-ended', async ({openApp, server, selectText, capture}) => {
  const member = await server.signIn('member');
  await member.post('/contest/entries', {
    season_id: DEMO_SEASON_ID,
    questions_version: 1,
    answers: [1, 0, 0, 3, 1],
  });
  const app = await openApp({path: '/contest', account: 'member'});
  await app.page
    .getByText(selectText('Not this time', 'Bu sefer olmadı'))
    .waitFor();
  await capture('lost');
  await (
    await server.signIn('editor')
  ).post(`/admin/contest-seasons/${DEMO_SEASON_ID}/end`);
  await app.restart('/contest');
  await app.page.getByText(selectText('Notify me', 'Bana haber ver')).waitFor();
  await capture('between-seasons');
});

defineScene(
  'contest-pledges',
  async ({openApp, server, selectText, capture}) => {
    const startTime = Date.now() + 30 * 86_400_000;
    await (
      await server.signIn('editor')
    ).post('/admin/contest-seasons', {
      title: 'Bahar sezonu',
      description: '',
      rules: '',
      starts_at: new Date(startTime),
      ends_at: new Date(startTime + 14 * 86_400_000),
      questions: [],
    });
    const {page} = await openApp({
      path: `/console/${DEMO_CAFE_ID}/contest`,
      account: 'owner',
    });
    await page.getByText('İki kişilik kahve').waitFor();
    await capture('pledges');
    await page
      .getByRole('button', {name: selectText('Pledge a reward', 'Sponsor ol')})
      .click();
    await capture('pledge-form');
  },
);

defineScene('contest-editor', async ({openApp, selectText, capture}) => {
  const app = await openApp({
    path: `/admin/contests/${DEMO_SEASON_ID}`,
    account: 'editor',
  });
  const {page} = app;
  const getButton = (en: string, tr: string) =>
    page.getByRole('button', {name: selectText(en, tr)});
  await page.getByText('Porsuk Çayı').waitFor();
  await capture('editor-results');

  await app.openLink('/admin/contests');
  await getButton('New season', 'Yeni sezon').click();
  await page.getByRole('textbox').first().fill('Bahar sezonu');
  await capture('editor-details');
  await getButton('Save', 'Kaydet').click();
  await getButton('Add a question', 'Soru ekle').click();
  await page
    .getByRole('textbox')
    .first()
    .fill('Odunpazarı evleri en çok hangi malzemeden yapılmıştır?');
  await getButton('Save', 'Kaydet').click();
  await capture('editor-question-errors');
  await page.getByRole('textbox').nth(1).fill('Ahşap ve kerpiç');
  await page.getByRole('textbox').nth(2).fill('Mermer');
  await page.getByRole('radio').first().click();
  await capture('editor-question');
  await getButton('Save', 'Kaydet').click();
  await getButton('Add a reward', 'Ödül ekle').waitFor();
  await capture('editor-draft');
  await getButton('Add a reward', 'Ödül ekle').click();
  await page.getByRole('button', {name: /Köprübaşı Kahve/}).waitFor();
  await capture('editor-sponsors');
  await getButton('Close', 'Kapat').last().click();
  await app.pressBack();
  await capture('editor-seasons');
});
