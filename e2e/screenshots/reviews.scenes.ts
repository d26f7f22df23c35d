import {readDemoPhoto} from '../support/images';
import {defineScene} from '../support/scenes';

const REVIEWS_PATH = '/reviews/venue/koprubasi0000000';

defineScene('reviews', async ({openApp, selectText, capture}) => {
  const app = await openApp({path: REVIEWS_PATH, account: 'member'});
  const {page} = app;
  const optionsButton = page.getByRole('button', {name: /Options|seçenekler/});
  await page.getByRole('radiogroup').waitFor();
  await optionsButton.first().waitFor();
  await capture('list');

  await optionsButton.first().click();
  await capture('options');
  await page
    .getByText(selectText('Report this review', 'Yorumu şikâyet et'))
    .click();
  await capture('report');
  await page.keyboard.press('Escape');

  await optionsButton.first().click();
  await page.getByRole('button', {name: /Block|engelle/}).click();
  await page
    .getByRole('radio', {name: /^1 (star|yıldız)/})
    .first()
    .click();
  await page.getByText(selectText('Show all', 'Tümünü göster')).waitFor();
  await capture('filter-empty');

  await app.restart('/settings/blocked-members');
  const unblockButton = page.getByRole('button', {name: /Unblock|Engeli/});
  await unblockButton.waitFor();
  await capture('blocked-members');
  await unblockButton.click();
  await capture('blocked-members-empty');
});

defineScene(
  'review-composer',
  async ({openApp, server, selectText, capture}) => {
    const app = await openApp({
      path: '/venues/koprubasi0000000',
      account: 'member',
    });
    const {page} = app;
    await page
      .getByRole('button', {
        name: selectText('Review', 'Puan ver'),
        exact: true,
      })
      .click();
    const submitButton = page.getByRole('button', {
      name: selectText('Post review', 'Yorumu paylaş'),
    });
    await submitButton.click();
    await capture('no-stars');

    await page.getByRole('radio', {name: /^4 /}).click();
    await page.getByRole('textbox').fill('Salebi çok güzeldi, yine geleceğiz.');
    await app.pickFiles(
      page.getByRole('button', {
        name: selectText('Add photo', 'Fotoğraf ekle'),
      }),
      await readDemoPhoto(),
    );
    await capture('filled');

    await app.goOffline();
    await submitButton.click();
    await page
      .getByText(selectText('Waiting for a connection', 'Bağlantı bekleniyor'))
      .scrollIntoViewIfNeeded();
    await capture('pending');

    await app.goOnline();
    const member = await server.signIn('member');
    const reporter = await server.signIn('ipek@damga.test');
    const overviewPath = '/review-targets/venue/tatarevi00000000';
    const {own_review: review} = await member.get(overviewPath);
    await reporter.post(`/reviews/${review.id}/reports`, {reason: 'fake'});
    await app.restart('/reviews/venue/tatarevi00000000/write');
    await page.getByRole('textbox').waitFor();
    await capture('in-moderation');

    await page
      .getByRole('button', {name: selectText('Delete review', 'Yorumu sil')})
      .click();
    await capture('delete');
  },
);

defineScene('business-reviews', async ({openApp, selectText, capture}) => {
  const app = await openApp({
    path: '/console/koprubasi0000000/reviews',
    account: 'owner',
  });
  const {page} = app;
  const replyButton = page
    .getByRole('button', {name: selectText('Reply', 'Yanıtla'), exact: true})
    .first();
  await replyButton.waitFor();
  await capture('console');

  await replyButton.click();
  await page.getByRole('textbox').fill('Çok teşekkür ederiz, yine bekleriz!');
  await capture('reply');

  await app.restart(`${REVIEWS_PATH}/write`);
  await page
    .getByText(selectText('This is your venue', 'Burası senin mekânın'))
    .waitFor();
  await capture('own-venue');
});
