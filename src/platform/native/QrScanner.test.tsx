import {act, render} from '@testing-library/react-native';
import {
  Camera,
  getDefaultCameraDevice,
  useObjectOutput,
} from 'react-native-vision-camera';

import {QrScanner} from './QrScanner';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  getDefaultCameraDevice: jest.fn(),
  isScannedCode: object => 'value' in object,
  useObjectOutput: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => {
  throw new Error('ML Kit is not linked on iOS.');
});

async function renderScanner(device) {
  const callbacks = {onCodeScanned: jest.fn(), onUnavailable: jest.fn()};
  getDefaultCameraDevice.mockResolvedValue(device);
  await render(<QrScanner isActive isTorchOn {...callbacks} />);
  return callbacks;
}

function getCameraProps() {
  return Camera.mock.lastCall[0];
}

test('a code scanned on iOS is reported', async () => {
  const {onCodeScanned} = await renderScanner({});

  useObjectOutput.mock.lastCall[0].onObjectsScanned([{value: 'DEM0CAFE'}]);

  expect(onCodeScanned).toHaveBeenCalledWith('DEM0CAFE');
});

test('a phone without a back camera is unavailable', async () => {
  const {onUnavailable} = await renderScanner(undefined);

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test('a camera that fails to start is unavailable', async () => {
  const {onUnavailable} = await renderScanner({});

  getCameraProps().onError(new Error('The camera is in use.'));

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test.each([
  [true, 'on'],
  [false, undefined],
])('with hasTorch %s the torch mode is %s', async (hasTorch, expected) => {
  await renderScanner({hasTorch});

  await act(() => getCameraProps().onStarted());

  expect(getCameraProps().torchMode).toBe(expected);
});
