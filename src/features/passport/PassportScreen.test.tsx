import {screen} from '@testing-library/react-native';

import {stampCard} from '../../../dev/inMemoryServer/fixtures';
import {handle} from '../../../dev/inMemoryServer/handlers';
import {renderWithProviders} from '../../../test/renderWithProviders';
import {PassportScreen} from './PassportScreen';

test('a passport of 150 cards mounts only the first few', async () => {
  const cards = Array.from({length: 150}, (_card, index) => ({
    ...stampCard,
    id: `card${index}`,
    venue: {...stampCard.venue, name: `Venue ${index}`},
  }));

  await renderWithProviders(<PassportScreen navigation={{}} />, {
    isMember: true,
    handlers: [
      handle('get', '/api/v1/passport', () => ({cards, vouchers: []})),
    ],
  });

  expect((await screen.findAllByText(/^Venue \d+$/)).length).toBeLessThan(20);
});
