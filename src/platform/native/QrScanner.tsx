import {useEffect, useEffectEvent, useState} from 'react';
import {Platform} from 'react-native';
import {
  Camera,
  type CameraDevice,
  getDefaultCameraDevice,
} from 'react-native-vision-camera';

import type {QrScannerProps} from '../types';
import {useIosQrOutput} from './useIosQrOutput';

// ML Kit is not linked on iOS, where importing it throws.
const useQrOutput: typeof useIosQrOutput =
  Platform.OS === 'ios'
    ? useIosQrOutput
    : require('./useAndroidQrOutput').useAndroidQrOutput;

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
  const output = useQrOutput(onCodeScanned);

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
