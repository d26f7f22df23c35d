import type {CameraOutput} from 'react-native-vision-camera';
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';

// The library rebuilds its output whenever this array's identity changes.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

/** Returns a camera output that reads QR codes with ML Kit. */
export function useAndroidQrOutput(
  onCodeScanned: (value: string) => void,
): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: ([barcode]) => {
      if (barcode?.rawValue) {
        onCodeScanned(barcode.rawValue);
      }
    },
    // One unreadable frame is harmless: the next one is scanned.
    onError: () => {},
  });
}
