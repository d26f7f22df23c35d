import {fireEvent, screen} from '@testing-library/react-native';
import {handle} from '../../../dev/inMemoryServer/handlers';
import {profileComponent} from '../../../test/profileComponent';
import {renderWithProviders} from '../../../test/renderWithProviders';
import * as filterBarModule from './components/FilterBar';
import * as nearbyMapModule from './components/NearbyMap';
import {NearbyScreen} from './NearbyScreen';

const CENTER = {lat: 39.7767, lng: 30.5206};

const pins = Array.from({length: 2000}, (_, index) => ({
  id: `pin${index}`,
  name: `Venue ${index}`,
  category: 'cafe',
  lat: CENTER.lat + (Math.floor(index / 40) - 25) * 0.0009,
  lng: CENTER.lng + ((index % 40) - 20) * 0.0012,
}));

afterEach(() => jest.restoreAllMocks());

test('a pan over 2,000 pins renders the map once and not its filters', async () => {
  const onMapRender = profileComponent(nearbyMapModule, 'NearbyMap');
  const onFilterRender = profileComponent(filterBarModule, 'FilterBar');
  await renderWithProviders(<NearbyScreen />, {
    handlers: [handle('get', '/api/v1/map-pins', () => ({results: pins}))],
  });
  await screen.findByText(/2,?000/);
  [onMapRender, onFilterRender].forEach(mock => mock.mockClear());

  await fireEvent(screen.getByTestId('map'), 'regionChangeComplete', {
    ...CENTER,
    latDelta: 0.02,
    lngDelta: 0.02,
  });

  expect(onMapRender).toHaveBeenCalledTimes(1);
  expect(onFilterRender).not.toHaveBeenCalled();
});
