import {Linking} from 'react-native';

import {createConfiguration} from './configuration';
import {links} from './links';

test('a cold start gives the link that launched the app', async () => {
  Linking.getInitialURL.mockResolvedValue('damga://t/DEM0CAFE');

  expect(await links.getInitialUrl()).toBe('damga://t/DEM0CAFE');
});

test('a link reaches the running app', () => {
  const listener = jest.fn();
  links.subscribeToUrls(listener);

  Linking.addEventListener.mock.lastCall[1]({url: 'damga://passport'});

  expect(listener).toHaveBeenCalledWith('damga://passport');
});

test('the server host of a build gives HTTPS addresses', () => {
  expect(createConfiguration('damga.test')).toMatchObject({
    apiBaseUrl: 'https://damga.test',
    appLinkOrigin: 'https://damga.test',
  });
});
