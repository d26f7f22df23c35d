import {act, screen} from '@testing-library/react-native';
import {View} from 'react-native';
import {handle} from '../../../dev/inMemoryServer/handlers';
import {
  buildMenuItem,
  buildMenuSection,
  buildPublicMenu,
} from '../../../test/menuFactories';
import {profileComponent} from '../../../test/profileComponent';
import {renderWithProviders} from '../../../test/renderWithProviders';
import * as productCardModule from './components/ProductCard';

async function openLongMenu() {
  const items = Array.from({length: 500}, (_, index) =>
    buildMenuItem({name: `Item ${index}`}),
  );
  const menu = buildPublicMenu([buildMenuSection({items})]);
  const {navigation} = await renderWithProviders(<View />, {
    handlers: [handle('get', '/api/v1/venues/{venue_id}/menu', () => menu)],
  });
  await act(() => navigation.navigate('Menu', {venueId: menu.venue.id}));
  await screen.findByLabelText('Add Item 0');
}

afterEach(() => jest.restoreAllMocks());

test('a 500-item menu mounts at most 20 cards', async () => {
  const onCardRender = profileComponent(productCardModule, 'ProductCard');

  await openLongMenu();

  const cardIds = new Set(onCardRender.mock.calls.map(([id]) => id));
  expect(cardIds.size).toBeGreaterThan(0);
  expect(cardIds.size).toBeLessThanOrEqual(20);
});
