import {dehydrate, type QueryMeta} from '@tanstack/react-query';

import {startTestServices} from '../../test/testServices';
import {ApiError} from './ApiError';
import {queryClient} from './queryClient';
import {saveQueryCache, selectQueriesToStore} from './queryPersistence';
import {signOut} from './session';

function cacheQuery(name: string, data: string, meta?: QueryMeta) {
  return queryClient.fetchQuery({queryKey: [name], queryFn: () => data, meta});
}

test('cached data survives a restart', async () => {
  const {restart} = await startTestServices();
  await cacheQuery('menu', 'Latte');
  await saveQueryCache();

  await restart();

  expect(queryClient.getQueryData(['menu'])).toBe('Latte');
});

test('cached data survives a failed refetch and a restart', async () => {
  const {restart} = await startTestServices();
  await cacheQuery('menu', 'Latte');
  await queryClient.prefetchQuery({
    queryKey: ['menu'],
    queryFn: () => Promise.reject(new Error('unreachable')),
    staleTime: 0,
  });
  await saveQueryCache();

  await restart();

  expect(queryClient.getQueryState(['menu'])).toMatchObject({
    data: 'Latte',
    error: null,
  });
});

test('data that the server now refuses is not stored', async () => {
  const {restart} = await startTestServices({isMember: true});
  await cacheQuery('team', 'three cashiers');
  const error = new ApiError({
    status: 403,
    code: 'permission_denied',
    message: '',
  });
  await queryClient.prefetchQuery({
    queryKey: ['team'],
    queryFn: () => Promise.reject(error),
    staleTime: 0,
  });
  await saveQueryCache();

  await restart();

  expect(queryClient.getQueryData(['team'])).toBeUndefined();
});

test('a query with persistence "never" is not stored', async () => {
  const {restart} = await startTestServices();
  await cacheQuery('secret', 'value', {persistence: 'never'});
  await saveQueryCache();

  await restart();

  expect(queryClient.getQueryData(['secret'])).toBeUndefined();
});

test("the next account sees nothing of the previous account's cache", async () => {
  const {restart, signIn} = await startTestServices({isMember: true});
  await cacheQuery('passport', 'five stamps');
  await saveQueryCache();

  await signOut();
  await signIn('ece@example.com');
  expect(queryClient.getQueryData(['passport'])).toBeUndefined();

  await restart();
  expect(queryClient.getQueryData(['passport'])).toBeUndefined();
});

test('eviction drops the oldest query that has no priority', async () => {
  await startTestServices();
  const data = 'x'.repeat(10_000);
  await cacheQuery('passport', data, {persistence: 'priority'});
  queryClient.setQueryData(['oldMenu'], data, {updatedAt: Date.now() + 1000});
  queryClient.setQueryData(['newMenu'], data, {updatedAt: Date.now() + 2000});

  const queries = selectQueriesToStore(dehydrate(queryClient).queries, 25_000);

  expect(queries.map(({queryKey}) => queryKey)).toEqual([
    ['passport'],
    ['newMenu'],
  ]);
});
