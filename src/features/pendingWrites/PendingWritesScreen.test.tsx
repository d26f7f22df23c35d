import {act, screen, userEvent} from '@testing-library/react-native';

import {renderWithProviders} from '../../../test/renderWithProviders';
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
