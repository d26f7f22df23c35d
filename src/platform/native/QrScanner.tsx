import {useEffect, useEffectEvent, useState} from 'react';
import {
  Camera,
  type CameraDevice,
  getDefaultCameraDevice,
} from 'react-native-vision-camera';
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';

import type {QrScannerProps} from '../types';

// The library rebuilds its output whenever this array's identity changes.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

export function QrScanner({
  isActive,
  isTorchOn,
  onCodeScanned,
  onUnavailable,
  style,
}: QrScannerProps) {
  const [device, setDevice] = useState<CameraDevice>();
  const [isRunning, setIsRunning] = useState(false);
  const reportUnavailable = useEffectEvent(onUnavailable);
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: ([barcode]) => {
      if (barcode?.rawValue) {
        onCodeScanned(barcode.rawValue);
      }
    },
    // One unreadable frame is harmless: the next one is scanned.
    onError: () => {},
  });

  // `useCameraDevice` cannot tell a missing camera from one that is loading.
  useEffect(() => {
    getDefaultCameraDevice('back').then(
      backCamera => (backCamera ? setDevice(backCamera) : reportUnavailable()),
      () => reportUnavailable(),
    );
  }, []);

  if (!device) {
    return null;
  }
  // Setting the torch fails, through `onError`, unless the camera has one and runs.
  const canSetTorch = device.hasTorch && isActive && isRunning;
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      device={device}
      isActive={isActive}
      outputs={[output]}
      torchMode={canSetTorch ? torchMode : undefined}
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={() => {
        if (!isRunning) {
          onUnavailable();
        }
      }}
      style={style}
    />
  );
}
