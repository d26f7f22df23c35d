import {DEMO_CAFE_ID, registerBusiness} from '../support/businesses';
import {defineScene} from '../support/scenes';

const CONSOLE_PATH = `/console/${DEMO_CAFE_ID}`;
const APPLICANT = 'firinci@example.test';

defineScene('console home', async ({openApp, server, selectText, capture}) => {
  await registerBusiness(
    await server.signIn('owner'),
    'Köprübaşı Kahve Vişnelik Şubesi',
  );
  const app = await openApp({path: CONSOLE_PATH, account: 'owner'});
  const {page} = app;
  await page.getByText(selectText('New followers', 'Yeni takipçi')).waitFor();
  await capture('01-home');
  await page
    .getByRole('button', {name: selectText('Leave the team', 'Ekipten ayrıl')})
    .scrollIntoViewIfNeeded();
  await capture('02-home-links');
  await page
    .getByRole('button', {
      name: selectText('Switch business', 'İşletme değiştir'),
    })
    .click();
  await capture('03-switcher');
  await page.getByRole('radio', {name: /Vişnelik/}).click();
  await page.getByText(selectText('0 of 7', '0/7')).waitFor();
  await capture('04-pending');
  await app.goOffline();
  await capture('05-offline');
  await page
    .getByRole('button', {
      name: selectText('Withdraw the application', 'Başvuruyu geri çek'),
    })
    .click();
  await capture('05-withdrawal');
});

defineScene(
  'console statuses',
  async ({openApp, server, selectText, capture}) => {
    const businessId = await registerBusiness(await server.signIn(APPLICANT));
    const editorApi = await server.signIn('editor');
    const adminUrl = `/admin/businesses/${businessId}`;
    await editorApi.post(`${adminUrl}/reject`, {
      reason: 'Adreste kapı numarası eksik, konum da sokağın karşısında.',
    });
    const app = await openApp({
      path: `/console/${businessId}`,
      account: APPLICANT,
    });
    await app.page.getByText(/kapı numarası/).waitFor();
    await capture('06-rejected');
    await editorApi.post(`${adminUrl}/approve`);
    await editorApi.post(`${adminUrl}/suspend`, {
      reason: 'İşletmenin kapandığı bildirildi.',
    });
    await app.restart(`/console/${businessId}`);
    await app.page
      .getByText(/kapandığı/)
      .first()
      .waitFor();
    await capture('07-suspended');
    await app.openLink(CONSOLE_PATH);
    await app.page
      .getByText(
        selectText('This console isn’t yours', 'Bu panele erişimin yok'),
      )
      .waitFor();
    await capture('08-denied');
    const {page} = await openApp({path: CONSOLE_PATH, account: 'cashier'});
    await page.getByRole('heading', {name: 'Köprübaşı Kahve'}).waitFor();
    await capture('09-cashier');
  },
);

defineScene('team', async ({openApp, server, selectText, capture}) => {
  const api = await server.signIn('owner');
  await api.post(`/businesses/${DEMO_CAFE_ID}/invitations`, {
    email: 'zeynep.karahasanoglu@example.test',
    role: 'staff',
  });
  const {page} = await openApp({
    path: `${CONSOLE_PATH}/team`,
    account: 'owner',
  });
  await page.getByText(/zeynep/).waitFor();
  await capture('10-team');
  await page.getByRole('button', {name: /(Cashier|Kasiyer)$/}).click();
  await capture('11-member');
  await page
    .getByRole('button', {name: selectText('Close', 'Kapat')})
    .last()
    .click();
  await page
    .getByRole('button', {name: selectText('Invite someone', 'Ekibe davet et')})
    .click();
  await page.getByRole('textbox').fill('zeynep@');
  await page
    .getByRole('button', {
      name: selectText('Send the invitation', 'Daveti gönder'),
    })
    .click();
  await capture('12-invite');
});

defineScene('plan', async ({openApp, server, selectText, capture}) => {
  const businessId = await registerBusiness(await server.signIn(APPLICANT));
  const {page} = await openApp({
    path: `/console/${businessId}/plan`,
    account: APPLICANT,
  });
  const trialButton = page.getByRole('button', {name: /14/});
  await trialButton.waitFor();
  await capture('13-plan-free');
  await trialButton.click();
  await page
    .getByRole('button', {
      name: selectText('Start the trial', 'Denemeyi başlat'),
    })
    .click();
  await page.getByText(selectText('14 days left', '14 gün kaldı')).waitFor();
  await page
    .getByRole('button', {name: selectText('Upgrade to Pro', 'Pro’ya geç')})
    .click();
  await capture('14-upgrade');
  await page
    .getByRole('button', {
      name: selectText('Send the request', 'Talebi gönder'),
    })
    .click();
  await page
    .getByText(
      selectText('Your request is with the editor', 'Talebin inceleniyor'),
    )
    .waitFor();
  await capture('15-plan-trial');
});

defineScene('paid plan', async ({openApp, selectText, capture}) => {
  const {page} = await openApp({
    path: `${CONSOLE_PATH}/plan`,
    account: 'owner',
  });
  await page
    .getByRole('button', {
      name: selectText('Extend the subscription', 'Aboneliği uzat'),
    })
    .waitFor();
  await capture('16-plan-paid');
});
