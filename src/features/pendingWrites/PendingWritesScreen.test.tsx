import {act, screen, userEvent} from '@testing-library/react-native';

import {ErrorResponse, handle} from '../../../dev/inMemoryServer/handlers';
import {renderWithProviders} from '../../../test/renderWithProviders';
import storedValues from '../../../test/storageFormat1.json';
import {enqueueWrite} from '../../services/writeQueue/writeQueue';
import {PendingWritesScreen} from './PendingWritesScreen';

test('the typed input of a failed write can be copied, with its nested values', async () => {
  const {platform} = await renderWithProviders(<PendingWritesScreen />, {
    isMember: true,
  });
  const body = {
    base_version: 3,
    name: 'Latte',
    description: '',
    sizes: [{id: 'size000000000000', label: 'Büyük', price_kurus: 6050}],
  };
  await act(() =>
    enqueueWrite({
      type: 'menu.saveItem',
      input: body,
      request: {method: 'put', url: '/deleted-item', body},
      description: 'Edit Latte',
      resourceKey: 'item',
      dependsOn: [],
      invalidates: [],
      uploads: [],
    }),
  );
  await screen.findByText('Not sent');

  await userEvent.press(screen.getByRole('button', {name: 'Copy or share'}));

  expect(platform.sharing.shareText).toHaveBeenCalledWith(
    'Name: Latte\nSize: Büyük\nPrice: ₺60.50',
  );
});

const [, storedReview] = storedValues['damga:v1:writes:member0000000000'];

/** Queues `writes` against a server that refuses every review, and presses Edit. */
async function reopenRefusedReview(...writes) {
  await renderWithProviders(<PendingWritesScreen />, {
    isMember: true,
    handlers: [
      handle('post', '/api/v1/me/reviews/{target_type}/{target_id}', () => {
        throw new ErrorResponse(400, 'validation_failed');
      }),
      handle('get', '/api/v1/review-targets/{target_type}/{target_id}', () => ({
        target_name: 'Köprübaşı Kahve',
        can_review: true,
        own_review: null,
        star_counts: [0, 0, 0, 0, 0],
      })),
    ],
  });
  for (const write of writes) {
    await act(() => enqueueWrite(write));
  }
  await userEvent.press(await screen.findByRole('button', {name: 'Edit'}));
}

test('a review that was stored in format 1 opens in its form', async () => {
  await reopenRefusedReview(storedReview);

  expect(await screen.findByDisplayValue('Salep harika')).toBeOnTheScreen();
});

test('a form reopens with the latest edit that waits behind the failed one', async () => {
  const {input} = storedReview;
  const content = {...input.content, text: 'Boza da harika'};

  await reopenRefusedReview(storedReview, {
    ...storedReview,
    input: {...input, content},
  });

  expect(await screen.findByDisplayValue('Boza da harika')).toBeOnTheScreen();
});
