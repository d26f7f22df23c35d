import {act, screen, userEvent} from '@testing-library/react-native';
import {Image, View} from 'react-native';
import {venueReference} from '../../../dev/inMemoryServer/fixtures';
import {handle} from '../../../dev/inMemoryServer/handlers';
import {renderWithProviders} from '../../../test/renderWithProviders';
import {
  getAnnouncements,
  runningScreenReader,
} from '../../../test/screenReader';

function buildStory(id: string) {
  return {
    id,
    caption: `Story ${id}`,
    photo: {id, small_url: `${id}-small`, large_url: `${id}-large`},
    created_at: '2027-01-01T00:00:00Z',
    expires_at: '2099-01-01T00:00:00Z',
  };
}

async function openViewer(platform = {}) {
  const stories = ['first', 'second', 'third'].map(buildStory);
  const {navigation} = await renderWithProviders(<View />, {
    platform,
    handlers: [
      handle('get', '/api/v1/stories', () => ({
        results: [{venue: venueReference, stories}],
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
