import type {Schemas} from '../src/api/client';
import {expect, test} from './support/fixtures';

test('a member subscribes from the weekly picks', async ({openApp, server}) => {
  const {page} = await openApp({path: '/weekly-picks', account: 'member'});

  await page.getByRole('switch', {name: 'Send me this every week'}).click();

  const memberApi = await server.signIn('member');
  await expect
    .poll(() => memberApi.get('/me'))
    .toMatchObject({weekly_digest: true});
});

test('an editor’s pins lead the picks in their order', async ({
  openApp,
  server,
}) => {
  const {page} = await openApp({
    path: '/admin/weekly-picks',
    account: 'editor',
  });

  await page
    .getByRole('button', {name: /^Unpin/})
    .first()
    .click();
  await page.getByRole('button', {name: 'Pin something'}).click();
  await page.getByRole('button', {name: /^Add Kentpark/}).click();
  await page.getByRole('button', {name: 'Done'}).click();
  await page.getByRole('button', {name: /Kentpark up/}).click();

  await expect
    .poll(async () => {
      const {picks} =
        await server.api.get<Schemas['WeeklyPicks']>('/weekly-picks');
      return picks.filter(pick => pick.is_pinned).map(pick => pick.target.type);
    })
    .toEqual(['place', 'guide']);
});
