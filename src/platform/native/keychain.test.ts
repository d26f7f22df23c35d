import {getGenericPassword, setGenericPassword} from 'react-native-keychain';

import {keychain} from './keychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

test('a stored item is read from its own service', async () => {
  getGenericPassword.mockImplementation(async ({service}) => ({
    password: service,
  }));

  expect(await keychain.getItem('session')).toBe('app.damga.session');
});

test('a missing item is null', async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await keychain.getItem('session')).toBeNull();
});

test('a refused write rejects', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(keychain.setItem('session', 'token')).rejects.toThrow('session');
});
