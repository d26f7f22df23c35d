import {act, screen, userEvent} from '@testing-library/react-native';

import {venueReference} from '../../../dev/inMemoryServer/fixtures';
import {handle} from '../../../dev/inMemoryServer/handlers';
import {renderWithProviders} from '../../../test/renderWithProviders';
import type {ReportedStory} from '../../api/moderation';
import {AdminModerationScreen} from './AdminModerationScreen';

const STORY: ReportedStory = {
  id: 'story00000000000',
  photo: null,
  caption: 'Free cake',
  created_at: '2027-01-11T06:00:00Z',
  expires_at: '2027-01-12T06:00:00Z',
  version: 1,
  status: 'hidden',
  needs_moderation: true,
  venue: venueReference,
  report_reasons: ['misleading'],
};

function renderWithReportedStory() {
  return renderWithProviders(<AdminModerationScreen />, {
    isMember: true,
    handlers: [
      handle('get', '/api/v1/admin/reported-reviews', () => ({
        results: [],
        next_cursor: null,
      })),
      handle('get', '/api/v1/admin/reported-stories', () => ({
        results: [STORY],
        next_cursor: null,
      })),
      handle('post', '/api/v1/admin/stories/{story_id}/decision', () => {}),
    ],
  });
}

const findKeepButton = () => screen.findByRole('button', {name: 'Keep'});

test('the stories tab opens when only stories are reported', async () => {
  await renderWithReportedStory();

  expect(await screen.findByText('Free cake')).toBeOnTheScreen();
});

test('a decision is confirmed once the server accepts it', async () => {
  await renderWithReportedStory();

  await userEvent.press(await findKeepButton());

  expect(await screen.findByText('Story kept')).toBeOnTheScreen();
});

test('an offline decision is reported as waiting', async () => {
  const {setOnline} = await renderWithReportedStory();
  const keepButton = await findKeepButton();
  await act(async () => setOnline(false));

  await userEvent.press(keepButton);

  expect(
    await screen.findByText('Saved. It goes out once there’s a connection.'),
  ).toBeOnTheScreen();
});
