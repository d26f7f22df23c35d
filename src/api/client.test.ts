import {
  CORRECT_ANSWERS,
  season,
  TABLE_CODE,
  venueReference,
} from '../../dev/inMemoryServer/fixtures';
import {startTestServices} from '../../test/testServices';
import {api, buildRequest} from './client';

const STAMP = {
  business_id: venueReference.id,
  program_id: 'program000000000',
  member_code: '7K2M9Q482913',
};

test('a path parameter cannot add a path segment or a query', () => {
  const request = buildRequest('get', '/api/v1/table-codes/{code}/menu', {
    path: {code: '../me?x'},
  });

  expect(request.url).toBe('/api/v1/table-codes/..%2Fme%3Fx/menu');
});

test('a guest reads a public route', async () => {
  await startTestServices();

  const menu = await api.get('/api/v1/table-codes/{code}/menu', {
    path: {code: TABLE_CODE},
  });

  expect(menu.table_label).toBe('Masa 1');
});

test('a guest gets 401 from a member route, without a refresh', async () => {
  const {server} = await startTestServices();

  await expect(api.get('/api/v1/passport')).rejects.toMatchObject({
    status: 401,
  });

  expect(server.requests).toHaveLength(1);
});

test('a refusal carries its code and parameters', async () => {
  await startTestServices({isMember: true});
  await api.post('/api/v1/stamps', {body: STAMP});

  await expect(api.post('/api/v1/stamps', {body: STAMP})).rejects.toMatchObject(
    {
      status: 409,
      code: 'stamp_cooldown',
      params: {remaining_seconds: expect.any(Number)},
    },
  );
});

test('a repeated idempotency key returns the original success', async () => {
  await startTestServices({isMember: true});
  const options = {body: STAMP, idempotencyKey: 'scan1'};

  const receipt = await api.post('/api/v1/stamps', options);

  await expect(api.post('/api/v1/stamps', options)).resolves.toEqual(receipt);
});

test('an entry to an ended season is refused with 410', async () => {
  const {server} = await startTestServices({isMember: true});
  server.loyalty.season.ends_at = '2020-01-01T00:00:00Z';
  const body = {
    season_id: season.id,
    questions_version: 1,
    answers: CORRECT_ANSWERS,
  };

  await expect(
    api.post('/api/v1/contest/entries', {body}),
  ).rejects.toMatchObject({
    status: 410,
    code: 'season_ended',
  });
});
