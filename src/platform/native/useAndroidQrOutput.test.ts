import {renderHook} from '@testing-library/react-native';
import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';

import {useAndroidQrOutput} from './useAndroidQrOutput';

jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

async function scanFrame(barcodes) {
  const onCodeScanned = jest.fn();
  await renderHook(() => useAndroidQrOutput(onCodeScanned));
  useBarcodeScannerOutput.mock.lastCall[0].onBarcodeScanned(barcodes);
  return onCodeScanned;
}

test('a scanned code is reported', async () => {
  expect(await scanFrame([{rawValue: 'DEM0CAFE'}])).toHaveBeenCalledWith(
    'DEM0CAFE',
  );
});

test('a frame without a code reports nothing', async () => {
  expect(await scanFrame([])).not.toHaveBeenCalled();
});
