import {queryClient} from '../services/queryClient';
import {eventKeys} from './events';
import {feedKeys} from './feed';
import {listCachedEvents} from './cachedEvents';

const now = new Date('2027-05-10T12:00:00Z');

function buildEvent(id, day, title = id) {
  return {
    id,
    title,
    starts_at: `2027-05-${day}T09:00:00Z`,
    ends_at: `2027-05-${day}T11:00:00Z`,
  };
}

function cacheRange(events, updatedAt) {
  queryClient.setQueryData(
    eventKeys.list({start_date: '2027-05-10', end_date: '2027-05-16'}),
    {pages: [{results: events}], pageParams: [null]},
    {updatedAt},
  );
}

function cacheFeed(events, updatedAt) {
  queryClient.setQueryData(feedKeys.home([]), {events}, {updatedAt});
}

afterEach(() => queryClient.clear());

test('the ranges and the feed are merged in order of start', () => {
  cacheRange([buildEvent('concert', 13)], 1);
  cacheFeed([buildEvent('workshop', 11)], 2);

  expect(listCachedEvents(now).map(({id}) => id)).toEqual([
    'workshop',
    'concert',
  ]);
});

test('an event is listed once, as it was fetched last', () => {
  cacheRange([buildEvent('concert', 13, 'New title')], 2);
  cacheFeed([buildEvent('concert', 13, 'Old title')], 1);

  expect(listCachedEvents(now).map(({title}) => title)).toEqual(['New title']);
});

test('an event that has ended is left out', () => {
  cacheFeed([buildEvent('concert', 10)], 1);

  expect(listCachedEvents(now)).toEqual([]);
});
