import {act, screen} from '@testing-library/react-native';

import {handle} from '../../../dev/inMemoryServer/handlers';
import {renderWithProviders} from '../../../test/renderWithProviders';
import type {AdminSeason} from '../../api/adminContests';

const SEASON: AdminSeason = {
  id: 'season0000000000',
  title: 'Spring',
  description: '',
  rules: '',
  starts_at: '2099-03-01T00:00:00Z',
  ends_at: '2099-03-15T00:00:00Z',
  phase: 'draft',
  version: 1,
  questions: [],
  pledges: [],
  entry_count: 0,
  winner_count: 0,
};

async function openSeasonList() {
  let season = SEASON;
  const {navigation} = await renderWithProviders(<></>, {
    isMember: true,
    handlers: [
      handle('get', '/api/v1/admin/contest-seasons', () => ({
        seasons: [season],
      })),
    ],
  });
  await act(() => navigation.navigate('AdminContests'));
  await screen.findByText('Spring');
  const renameOnServer = (title: string) => {
    season = {...season, title};
  };
  return {navigation, renameOnServer};
}

test('reopening the list shows a change made by someone else', async () => {
  const {navigation, renameOnServer} = await openSeasonList();
  await act(() => navigation.goBack());
  renameOnServer('Summer');

  await act(() => navigation.navigate('AdminContests'));

  expect(await screen.findByText('Summer')).toBeOnTheScreen();
});

test('going back to the list shows a change made by someone else', async () => {
  const {navigation, renameOnServer} = await openSeasonList();
  await act(() => navigation.navigate('Settings'));
  renameOnServer('Summer');

  await act(() => navigation.goBack());

  expect(await screen.findByText('Summer')).toBeOnTheScreen();
});
