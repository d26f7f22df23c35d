import {screen, userEvent} from '@testing-library/react-native';
import {venueTarget} from '../../../dev/inMemoryServer/fixtures';
import {profileComponent} from '../../../test/profileComponent';
import {renderWithProviders} from '../../../test/renderWithProviders';
import * as deckPhotoModule from './components/DeckPhoto';
import {FeedSections} from './components/FeedSections';
import * as stripModule from './components/Strip';

function buildCard(index: number) {
  const summary = {
    ...venueTarget.summary,
    id: `venue${index}`,
    name: `Venue ${index}`,
    cover: {large_url: `https://damga.test/${index}.webp`},
  };
  return {reason: 'top_rated', target: {...venueTarget, summary}};
}

const feed = {
  date: '2027-01-10',
  deck: Array.from({length: 10}, (_, index) => buildCard(index)),
  story_groups: [],
  events: [],
  campaigns: [],
  contest: null,
  guides: [],
  places: [],
};

afterEach(() => jest.restoreAllMocks());

test('the deck mounts the photos of the top card and the next two', async () => {
  await renderWithProviders(<FeedSections feed={feed} />);
  await screen.findByLabelText('Skip Venue 0');

  const images = screen.container.queryAll(({type}) => type === 'Image');

  expect(images.map(({props}) => props.source.uri).sort()).toEqual([
    'https://damga.test/0.webp',
    'https://damga.test/1.webp',
    'https://damga.test/2.webp',
  ]);
});

test('a skip renders three deck photos and no strip', async () => {
  const onPhotoRender = profileComponent(deckPhotoModule, 'DeckPhoto');
  const onStripRender = profileComponent(stripModule, 'Strip');
  await renderWithProviders(<FeedSections feed={feed} />);
  await userEvent.press(await screen.findByLabelText('Skip Venue 0'));
  const skipButton = await screen.findByLabelText('Skip Venue 1');
  expect(onStripRender).toHaveBeenCalled();
  [onPhotoRender, onStripRender].forEach(mock => mock.mockClear());

  await userEvent.press(skipButton);
  await screen.findByLabelText('Skip Venue 2');

  expect(onPhotoRender).toHaveBeenCalledTimes(3);
  expect(onStripRender).not.toHaveBeenCalled();
});
