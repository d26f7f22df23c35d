import {act, screen, userEvent} from '@testing-library/react-native';
import {Image, View} from 'react-native';
import {venueReference} from '../../../dev/inMemoryServer/fixtures';
import {handle} from '../../../dev/inMemoryServer/handlers';
import {renderWithProviders} from '../../../test/renderWithProviders';
import {
  getAnnouncements,
  runningScreenReader,
} from '../../../test/screenReader';
import {storyKeys} from '../../api/stories';
import {queryClient} from '../../services/queryClient';

function buildStory(id: string) {
  return {
    id,
    caption: `Story ${id}`,
    photo: {id, small_url: `${id}-small`, large_url: `${id}-large`},
    created_at: '2027-01-01T00:00:00Z',
    expires_at: '2099-01-01T00:00:00Z',
  };
}

function buildGroup(storyIds: string[]) {
  const stories = storyIds.map(buildStory);
  return {venue: venueReference, is_followed: false, stories};
}

/** Opens the viewer on three cached stories, while the server returns `serverGroups`. */
async function openCachedViewer(serverGroups) {
  const {navigation} = await renderWithProviders(<View />, {
    handlers: [
      handle('get', '/api/v1/stories', () => ({results: serverGroups})),
    ],
  });
  queryClient.setQueryData(storyKeys.groups([venueReference.id]), [
    buildGroup(['first', 'second', 'third']),
  ]);
  await act(() =>
    navigation.navigate('StoryViewer', {startVenueId: venueReference.id}),
  );
}

async function openViewer(platform = {}) {
  const {navigation} = await renderWithProviders(<View />, {
    platform,
    handlers: [
      handle('get', '/api/v1/stories', () => ({
        results: [buildGroup(['first', 'second', 'third'])],
      })),
    ],
  });
  await act(() =>
    navigation.navigate('StoryViewer', {startVenueId: venueReference.id}),
  );
  await screen.findByText('Story first');
}

const prefetch = jest.spyOn(Image, 'prefetch').mockResolvedValue(true);

test('a story prefetches the photo of the next story only', async () => {
  prefetch.mockClear();

  await openViewer();

  expect(prefetch.mock.calls).toEqual([['second-large']]);
});

test('stories start paused for a screen reader', async () => {
  await openViewer({screenReader: runningScreenReader});

  expect(screen.getByRole('button', {name: 'Play'})).toBeOnTheScreen();
});

test('the next story is announced', async () => {
  await openViewer();

  await userEvent.press(screen.getByRole('button', {name: 'Next story'}));

  expect(getAnnouncements().at(-1)).toContain('Story second');
});

test('cached stories stop once the server no longer lists their venue', async () => {
  await openCachedViewer([]);

  expect(await screen.findByText('This story is over')).toBeOnTheScreen();
});

test('a cached story that the server no longer lists is skipped', async () => {
  await openCachedViewer([buildGroup(['second', 'third'])]);

  expect(await screen.findByText('Story second')).toBeOnTheScreen();
});
