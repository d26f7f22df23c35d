import {defineScene} from '../support/scenes';

const CONTENT_URL = /\/api\/v1\/(events|places|guides)/;
const PATHS = {
  events: '/events',
  guides: '/guides',
  place: '/places/omm0000000000000',
};

defineScene('skeletons', async ({openApp, capture}) => {
  const app = await openApp({path: '/discover'});
  await app.page.getByTestId('deck-card').waitFor();
  // The requests stay pending, which keeps each skeleton on screen.
  await app.page.route(CONTENT_URL, () => undefined);

  for (const [name, path] of Object.entries(PATHS)) {
    await app.openLink(path);
    await app.page.getByRole('progressbar').first().waitFor();
    await capture(`${name}-loading`);
  }
});

defineScene('retry errors', async ({openApp, selectText, capture}) => {
  const app = await openApp({
    path: '/discover',
    allowedConsoleMessages: [/net::ERR_/],
  });
  await app.page.getByTestId('deck-card').waitFor();
  await app.page.route(CONTENT_URL, route => route.abort());

  for (const [name, path] of Object.entries(PATHS)) {
    await app.openLink(path);
    await app.page
      .getByRole('button', {name: selectText('Try again', 'Tekrar dene')})
      .waitFor();
    await capture(`${name}-error`);
  }
});
