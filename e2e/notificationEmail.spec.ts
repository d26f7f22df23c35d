import {publishDemoCampaign} from './support/demoCampaign';
import {startDjangoProcess} from './support/djangoProcess';
import {expect, test as baseTest} from './support/fixtures';
import {DEMO_CAFE_ID} from './support/loyalty';
import {startSmtpProcess, type SmtpProcess} from './support/smtpProcess';

const test = baseTest.extend<object, {smtp: SmtpProcess}>({
  smtp: [
    async ({}, provide) => {
      const smtp = await startSmtpProcess();
      await provide(smtp);
      await smtp.stop();
    },
    {scope: 'worker'},
  ],
  django: [
    async ({smtp}, provide) => {
      const django = await startDjangoProcess({SMTP_PORT: String(smtp.port)});
      await provide(django);
      await django.stop();
    },
    {scope: 'worker'},
  ],
});

test('a follower receives a campaign in the inbox and by email', async ({
  openApp,
  server,
  smtp,
}) => {
  const address = 'follower@example.test';
  const app = await openApp({
    path: `/venues/${DEMO_CAFE_ID}`,
    account: address,
  });
  await app.page.getByRole('button', {name: 'Follow', exact: true}).click();
  await app.page.getByRole('button', {name: 'Email me'}).click();
  const followerApi = await server.signIn(address);
  await expect
    .poll(() => followerApi.get('/me'))
    .toMatchObject({notify_email: true});
  await app.openLink('/inbox');

  await publishDemoCampaign(server, 'Akşam kahvesi');

  await expect(
    app.page.getByRole('button', {name: /Akşam kahvesi.*New/}),
  ).toBeVisible();
  await expect
    .poll(() => smtp.listMessages(address))
    .toMatchObject([
      {
        headers: {Subject: expect.stringContaining('Akşam kahvesi')},
        bodies: {
          'text/plain': expect.stringContaining('ikinci fincan bizden'),
          'text/html': expect.stringContaining('ikinci fincan bizden'),
        },
      },
    ]);
});

test('one-click unsubscribe stops the emails but not the inbox', async ({
  openApp,
  server,
  smtp,
}) => {
  const address = 'unsubscriber@example.test';
  const followerApi = await server.signIn(address);
  await followerApi.patch('/me', {notify_email: true});
  await followerApi.put(`/me/follows/${DEMO_CAFE_ID}`);
  await publishDemoCampaign(server, 'Akşam kahvesi');
  await expect.poll(() => smtp.listMessages(address)).toHaveLength(1);
  const [message] = await smtp.listMessages(address);

  // What a mail client does, as RFC 8058 specifies.
  await fetch(message!.headers['List-Unsubscribe']!.trim().slice(1, -1), {
    method: 'POST',
    body: new URLSearchParams(message!.headers['List-Unsubscribe-Post']),
  });
  await publishDemoCampaign(server, 'Sabah simidi');

  const {page} = await openApp({path: '/inbox', account: address});
  await expect(page.getByRole('button', {name: /Sabah simidi/})).toBeVisible();
  expect(await smtp.listMessages(address)).toHaveLength(1);
});
