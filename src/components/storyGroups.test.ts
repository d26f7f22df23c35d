import type {StoryGroup} from '../api/stories';
import {getShortName, getVisibleGroups, sortGroups} from './storyGroups';

const EXPIRES_AT = '2027-05-10T12:00:00Z';
const VIEW = {expiresAt: EXPIRES_AT, isReported: false};

/** The venue and its one story share `id`. */
function buildGroup(id: string, isFollowed = false) {
  return {
    venue: {id},
    is_followed: isFollowed,
    stories: [{id, expires_at: EXPIRES_AT}],
  } as StoryGroup;
}

test('a cached story is dropped when it expires', () => {
  expect(getVisibleGroups([buildGroup('a')], {}, new Date(EXPIRES_AT))).toEqual(
    [],
  );
});

test('a reported story is dropped', () => {
  const groups = [buildGroup('a'), buildGroup('b')];
  const views = {a: {...VIEW, isReported: true}};

  expect(getVisibleGroups(groups, views, new Date('2027-05-10'))).toEqual([
    groups[1],
  ]);
});

test('followed venues come first, then unseen ones', () => {
  const groups = [
    buildGroup('seen'),
    buildGroup('unseen'),
    buildGroup('followed', true),
  ];

  const sortedGroups = sortGroups(groups, {seen: VIEW, followed: VIEW});

  expect(sortedGroups.map(group => group.venue.id)).toEqual([
    'followed',
    'unseen',
    'seen',
  ]);
});

test.each([
  ['Tatar Evi', 'Tatar Evi'],
  ['Köprübaşı Kahve', 'Köprübaşı'],
  ['Hamamyolu Çibörekçisi', 'Hamamyolu'],
  ['Saç & Fön', 'Saç & Fön'],
  ['Bi Çibörekçi', 'Bi Çibörekçi'],
])('the short name of %p is %p', (name, expectedName) => {
  expect(getShortName(name)).toBe(expectedName);
});
