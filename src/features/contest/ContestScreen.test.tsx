import {screen} from '@testing-library/react-native';

import {season} from '../../../dev/inMemoryServer/fixtures';
import {handle} from '../../../dev/inMemoryServer/handlers';
import {renderWithProviders} from '../../../test/renderWithProviders';
import {ContestScreen} from './ContestScreen';

const REFETCH_TIMEOUT_MS = 20_000;
const NO_SEASON = {live_season: null, next_season: null, previous_season: null};

/** The server answers with `firstContest` once, and with `laterContest` from then on. */
function renderContest(firstContest, laterContest) {
  const getContest = jest
    .fn()
    .mockReturnValueOnce({...NO_SEASON, ...firstContest})
    .mockReturnValue({...NO_SEASON, ...laterContest});
  return renderWithProviders(<ContestScreen navigation={{}} />, {
    handlers: [handle('get', '/api/v1/contest', getContest)],
  });
}

function getNextSecond() {
  return new Date(Date.now() + 1000).toISOString();
}

test('the open screen offers the quiz when the next season starts', async () => {
  await renderContest(
    {next_season: {...season, starts_at: getNextSecond()}},
    {live_season: season},
  );

  expect(
    await screen.findByText(
      'Start the quiz',
      {},
      {timeout: REFETCH_TIMEOUT_MS},
    ),
  ).toBeOnTheScreen();
});

test('the open screen shows the answers when the live season ends', async () => {
  const question = {
    text: 'Which river?',
    options: ['Porsuk'],
    correct_index: 0,
  };
  await renderContest(
    {live_season: {...season, ends_at: getNextSecond()}},
    {previous_season: {...season, questions: [question]}},
  );

  expect(
    await screen.findByText('Which river?', {}, {timeout: REFETCH_TIMEOUT_MS}),
  ).toBeOnTheScreen();
});
