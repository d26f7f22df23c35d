import {act, screen} from '@testing-library/react-native';
import {Image, View} from 'react-native';
import {venueReference} from '../../../dev/inMemoryServer/fixtures';
import {handle} from '../../../dev/inMemoryServer/handlers';
import {renderWithProviders} from '../../../test/renderWithProviders';

function buildStory(id: string) {
  return {
    id,
    caption: `Story ${id}`,
    photo: {id, small_url: `${id}-small`, large_url: `${id}-large`},
    created_at: '2027-01-01T00:00:00Z',
    expires_at: '2099-01-01T00:00:00Z',
  };
}

test('a story prefetches the photo of the next story only', async () => {
  const prefetch = jest.spyOn(Image, 'prefetch').mockResolvedValue(true);
  const stories = ['first', 'second', 'third'].map(buildStory);
  const {navigation} = await renderWithProviders(<View />, {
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

  expect(prefetch.mock.calls).toEqual([['second-large']]);
});
