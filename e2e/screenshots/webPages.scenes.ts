import {defineScene} from '../support/scenes';

const PATHS_BY_NAME = {
  menu: '/t/DEM0CAFE',
  'menu-section': '/t/DEM0CAFE#section-4',
  services: '/venues/usta000000000000/menu',
  'shared-venue': '/venues/koprubasi0000000',
  'shared-event': '/events/caz0000000000000',
  'app-only': '/passport',
  'unknown-code': '/t/ZZZZ9999',
  missing: '/events/0000000000000000',
};

defineScene('web pages', async ({openApp, server, selectText, capture}) => {
  const {page} = await openApp({allowedConsoleMessages: [/404/]});

  for (const [name, path] of Object.entries(PATHS_BY_NAME)) {
    const url = new URL(path, server.baseUrl);
    url.searchParams.set('lang', selectText('en', 'tr'));
    await page.goto(url.href);
    await capture(name);
  }
});
