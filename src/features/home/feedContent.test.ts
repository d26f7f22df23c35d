import type {Feed} from '../../api/feed';
import {removeExpiredContent} from './feedContent';

const NOW = new Date('2027-05-10T21:30:00Z');
const CITY_DATE = '2027-05-11';

function removeExpired(sections) {
  const feed = {
    deck: [],
    events: [],
    campaigns: [],
    contest: null,
    ...sections,
  };
  return removeExpiredContent(feed as Feed, NOW, CITY_DATE);
}

test('a cached campaign is listed through its last day only', () => {
  const campaigns = [{last_day: '2027-05-10'}, {last_day: '2027-05-11'}];

  expect(removeExpired({campaigns}).campaigns).toEqual([campaigns[1]]);
});

test('an ended event leaves the strip and the deck', () => {
  const event = {ends_at: '2027-05-10T21:00:00Z'};
  const deck = [{target: {type: 'event', summary: event}}];

  expect(removeExpired({events: [event], deck})).toMatchObject({
    events: [],
    deck: [],
  });
});

test('an ended contest is not announced', () => {
  const contest = {ends_at: '2027-05-10T21:00:00Z'};

  expect(removeExpired({contest}).contest).toBeNull();
});
