import {render} from '@testing-library/react-native';
import NativeMap, {Marker} from 'react-native-maps';

import {MapView} from './MapView';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: jest.fn(({children}) => children),
  Marker: jest.fn(() => null),
}));

const region = {lat: 39.7, lng: 30.5, latDelta: 0.1, lngDelta: 0.2};
const coordinate = {latitude: 39.7, longitude: 30.5};

test('a pan reports the new region', async () => {
  const onChange = jest.fn();
  await render(
    <MapView initialRegion={region} onRegionChangeComplete={onChange} />,
  );

  NativeMap.mock.lastCall[0].onRegionChangeComplete({
    ...coordinate,
    latitudeDelta: 0.1,
    longitudeDelta: 0.2,
  });

  expect(onChange).toHaveBeenCalledWith(region);
});

test('a press on a marker is not a press on the map', async () => {
  const onPress = jest.fn();
  await render(<MapView initialRegion={region} onPress={onPress} />);

  NativeMap.mock.lastCall[0].onPress({
    nativeEvent: {action: 'marker-press', coordinate},
  });

  expect(onPress).not.toHaveBeenCalled();
});

test('a dragged marker reports its position', async () => {
  const marker = {id: 'pin', coordinates: region, onDragEnd: jest.fn()};
  await render(<MapView initialRegion={region} markers={[marker]} />);

  Marker.mock.lastCall[0].onDragEnd({nativeEvent: {coordinate}});

  expect(marker.onDragEnd).toHaveBeenCalledWith({lat: 39.7, lng: 30.5});
});
