import {Linking} from 'react-native';

import {createConfiguration} from './configuration';
import {createLinks} from './links';

test('a cold start gives the link that launched the app', async () => {
  Linking.getInitialURL.mockResolvedValue('damga://t/DEM0CAFE');

  expect(await createLinks().getInitialUrl()).toBe('damga://t/DEM0CAFE');
});

test('a link that arrives during start-up replaces the launch link', async () => {
  Linking.getInitialURL.mockResolvedValue('damga://passport');
  const links = createLinks();

  Linking.addEventListener.mock.lastCall[1]({url: 'damga://t/DEM0CAFE'});

  expect(await links.getInitialUrl()).toBe('damga://t/DEM0CAFE');
});

test('a link reaches the running app', () => {
  const listener = jest.fn();
  createLinks().subscribeToUrls(listener);

  Linking.addEventListener.mock.lastCall[1]({url: 'damga://passport'});

  expect(listener).toHaveBeenCalledWith('damga://passport');
});

test('the server host of a build gives HTTPS addresses', () => {
  expect(createConfiguration('damga.test')).toMatchObject({
    apiBaseUrl: 'https://damga.test',
    appLinkOrigin: 'https://damga.test',
  });
});
