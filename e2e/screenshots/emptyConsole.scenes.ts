import {registerBusiness} from '../support/businesses';
import {test} from '../support/fixtures';
import {defineScene} from '../support/scenes';

const OWNER_EMAIL = 'ilk.isletme@example.test';
const EDITOR_EMAIL = 'ilk.editor@example.test';

test.use({city: 'empty'});

defineScene(
  'empty business console',
  async ({openApp, server, selectText, capture}) => {
    const businessId = await registerBusiness(await server.signIn(OWNER_EMAIL));
    const consolePath = `/console/${businessId}`;
    const app = await openApp({path: consolePath, account: OWNER_EMAIL});
    await app.page
      .getByText(selectText('Finish setting up', 'Kurulumu tamamla'))
      .evaluate(element => element.scrollIntoView());
    await capture('checklist');

    const titlesByPath = {
      team: selectText('Share the work', 'İşi paylaş'),
      stamps: selectText('No stamps yet', 'Henüz damga basılmadı'),
      contest: selectText('No season to sponsor', 'Henüz sponsor olabileceğin'),
      'story-editor': selectText('New story', 'Yeni hikâye'),
      'menu/section': selectText('Add a section', 'Bölüm ekle'),
    };
    for (const [path, title] of Object.entries(titlesByPath)) {
      await app.openLink(`${consolePath}/${path}`);
      await app.page.getByRole('heading', {name: title}).waitFor();
      await capture(path.replace('/', '-'));
    }
  },
);

defineScene(
  'empty editor console',
  async ({openApp, server, selectText, capture}) => {
    await server.runCommand('create_admin', EDITOR_EMAIL);
    const app = await openApp({path: '/admin', account: EDITOR_EMAIL});
    await app.page
      .getByText(selectText('All caught up', 'Bekleyen iş yok'))
      .waitFor();
    await capture('admin-home');

    const titlesByPath = {
      businesses: selectText('No applications', 'Bekleyen başvuru yok'),
      upgrades: selectText('No requests waiting', 'Bekleyen talep yok'),
      contests: selectText('No seasons yet', 'Henüz sezon yok'),
      decisions: selectText('No decisions yet', 'Henüz karar yok'),
      'event-editor': selectText('New event', 'Yeni etkinlik'),
    };
    for (const [path, title] of Object.entries(titlesByPath)) {
      await app.openLink(`/admin/${path}`);
      await app.page.getByRole('heading', {name: title}).waitFor();
      await capture(`admin-${path}`);
    }
  },
);
