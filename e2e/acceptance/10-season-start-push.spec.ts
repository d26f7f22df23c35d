import {expect, test} from '../support/fixtures';
import {DEMO_CAFE_ID, DEMO_SEASON_ID} from '../support/loyalty';

const SEASON_ID = 'springseason0000';
const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

test('a member who chose "Notify me" gets a push when an editor starts a season', async ({
  openApp,
  server,
}) => {
  const editorApi = await server.signIn('editor');
  const memberApi = await server.signIn('member');
  await editorApi.post(`/admin/contest-seasons/${DEMO_SEASON_ID}/end`);
  await editorApi.post('/admin/contest-seasons', {
    id: SEASON_ID,
    title: 'Bahar sezonu',
    description: '',
    rules: '',
    starts_at: new Date(),
    ends_at: new Date(Date.now() + WEEK_MS),
    questions: [1, 2, 3, 4, 5].map(number => ({
      text: `Soru ${number}`,
      options: ['Evet', 'Hayır'],
      correct_index: 0,
    })),
  });
  await editorApi.post('/admin/contest-pledges', {
    season_id: SEASON_ID,
    business_id: DEMO_CAFE_ID,
    reward: 'Bir kahve',
  });
  const member = await openApp({path: '/contest', account: 'member'});
  const editor = await openApp({
    path: `/admin/contests/${SEASON_ID}`,
    account: 'editor',
  });

  await member.page.getByRole('switch', {name: /Notify me/}).click();
  await expect
    .poll(() => memberApi.get('/me'))
    .toMatchObject({contest_notify: true});
  await editor.page.getByRole('button', {name: 'Publish'}).click();
  await editor.page
    .getByRole('alertdialog')
    .getByRole('button', {name: 'Publish'})
    .click();

  await expect
    .poll(() => member.readDeviceLog('shownNotifications'))
    .toMatchObject([
      {title: expect.stringContaining('Bahar sezonu'), path: '/contest'},
    ]);
});
