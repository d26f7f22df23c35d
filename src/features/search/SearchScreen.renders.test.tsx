import {act, fireEvent, screen} from '@testing-library/react-native';
import {View} from 'react-native';
import {venueTarget} from '../../../dev/inMemoryServer/fixtures';
import {handle} from '../../../dev/inMemoryServer/handlers';
import {profileComponent} from '../../../test/profileComponent';
import {renderWithProviders} from '../../../test/renderWithProviders';
import * as locationRowModule from '../../components/LocationRow';

const results = Array.from({length: 20}, (_, index) => ({
  ...venueTarget,
  summary: {...venueTarget.summary, id: `venue${index}`, name: `Cafe ${index}`},
}));
const searchHandler = handle('get', '/api/v1/search', () => ({
  is_typo_corrected: false,
  pages: [{tab: 'venues', count: 20, results, next_cursor: null}],
}));

afterEach(() => jest.restoreAllMocks());

test('a keystroke renders no result row', async () => {
  const onRowRender = profileComponent(locationRowModule, 'LocationRow');
  const {navigation} = await renderWithProviders(<View />, {
    handlers: [searchHandler],
  });
  await act(() => navigation.navigate('Search'));
  const field = screen.getByLabelText('Venues, dishes, events');
  await fireEvent.changeText(field, 'caf');
  await screen.findByText('Cafe 0');
  expect(onRowRender).toHaveBeenCalled();
  // Stops the debounce timer of the next keystroke from firing.
  jest.useFakeTimers();
  onRowRender.mockClear();

  await fireEvent.changeText(field, 'cafe');

  jest.useRealTimers();
  expect(onRowRender).not.toHaveBeenCalled();
});
