import {
  type CameraOutput,
  isScannedCode,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera';

// The library rebuilds its output whenever this array's identity changes.
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

/** Returns a camera output that reads QR codes with AVFoundation. */
export function useIosQrOutput(
  onCodeScanned: (value: string) => void,
): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned: ([object]) => {
      if (object && isScannedCode(object) && object.value) {
        onCodeScanned(object.value);
      }
    },
  });
}
