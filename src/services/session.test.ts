import {waitFor} from '@testing-library/react-native';

import {ErrorResponse, handle} from '../../dev/inMemoryServer/handlers';
import {MEMBER_EMAIL, startTestServices} from '../../test/testServices';
import {api} from '../api/client';
import {store} from '../store/store';
import {getAccountId, signOut} from './session';

const REFRESH_PATH = '/api/v1/auth/refresh';
const HOUR_MS = 60 * 60 * 1000;

afterEach(() => jest.restoreAllMocks());

async function startWithRevokedAccessToken() {
  const services = await startTestServices({isMember: true});
  services.server.accounts.accessTokens.clear();
  return services;
}

test('five parallel requests with a refused token share one refresh', async () => {
  const {server} = await startWithRevokedAccessToken();

  const accounts = await Promise.all(
    Array.from({length: 5}, () => api.get('/api/v1/me')),
  );

  expect(accounts.map(({email}) => email)).toEqual(Array(5).fill(MEMBER_EMAIL));
  expect(server.getRequests('post', REFRESH_PATH)).toHaveLength(1);
});

test('an expired token is replaced before a public request', async () => {
  const {server} = await startWithRevokedAccessToken();
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + HOUR_MS);

  await api.get('/api/v1/city');

  const [request] = server.getRequests('get', '/api/v1/city');
  expect(request?.accountId).toBe(getAccountId());
});

test('a lost refresh response keeps the session', async () => {
  const {server} = await startWithRevokedAccessToken();
  server.shouldDropResponse = ({path}) => path === REFRESH_PATH;
  await expect(api.get('/api/v1/me')).rejects.toMatchObject({
    code: 'network_error',
  });

  server.shouldDropResponse = () => false;

  await expect(api.get('/api/v1/me')).resolves.toMatchObject({
    email: MEMBER_EMAIL,
  });
});

test('a server error during refresh keeps the session', async () => {
  const {server} = await startWithRevokedAccessToken();
  server.addHandlers(
    handle('post', REFRESH_PATH, () => {
      throw new ErrorResponse(503, 'server_error');
    }),
  );

  await expect(api.get('/api/v1/me')).rejects.toMatchObject({status: 503});

  expect(getAccountId()).not.toBeNull();
});

test('a refused refresh marks the session as expired', async () => {
  const {server} = await startWithRevokedAccessToken();
  server.accounts.refreshTokens.clear();

  await expect(api.get('/api/v1/me')).rejects.toMatchObject({status: 401});

  expect(store.getState().session.isExpired).toBe(true);
});

test('a public request is not sent as a guest while the session is expired', async () => {
  const {server} = await startWithRevokedAccessToken();
  server.accounts.refreshTokens.clear();
  await expect(api.get('/api/v1/me')).rejects.toMatchObject({status: 401});

  await expect(api.get('/api/v1/city')).rejects.toMatchObject({status: 401});
});

test.each([
  ['throws', () => Promise.reject(new Error('Key permanently invalidated'))],
  ['returns corrupt data', () => Promise.resolve('{"accountId')],
])('the app starts as a guest if the keychain %s', async (_name, getItem) => {
  const {platform, restart} = await startTestServices({isMember: true});
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(platform.keychain, 'getItem').mockImplementation(getItem);

  await restart();

  expect(getAccountId()).toBeNull();
});

test('the session survives a restart without a connection', async () => {
  const {restart, setOnline} = await startTestServices({isMember: true});
  const accountId = getAccountId();
  setOnline(false);

  await restart();

  expect(getAccountId()).toBe(accountId);
});

test('sign-out revokes the refresh token on the server', async () => {
  const {server} = await startTestServices({isMember: true});

  await signOut();

  await waitFor(() => expect(server.accounts.refreshTokens.size).toBe(0));
});

test('a refresh that completes after sign-out does not restore the session', async () => {
  const {server, restart} = await startWithRevokedAccessToken();
  const accountId = getAccountId()!;
  server.addHandlers(
    handle('post', REFRESH_PATH, async () => {
      await signOut();
      return server.accounts.issueTokens(accountId);
    }),
  );
  await expect(api.get('/api/v1/me')).rejects.toMatchObject({status: 401});

  await restart();

  expect(getAccountId()).toBeNull();
});
