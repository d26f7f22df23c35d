import {useEffect, useEffectEvent, useState} from 'react';
import {View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import type {QrScannerProps} from '../../src/platform/types';
import {cameraFrames} from '../device/events';
import {getSettings} from '../device/settings';

export function QrScanner({
  isActive,
  isTorchOn,
  onCodeScanned,
  onUnavailable,
  style,
}: QrScannerProps) {
  const [visibleCode, setVisibleCode] = useState('');
  const reportUnavailable = useEffectEvent(onUnavailable);
  const handleFrame = useEffectEvent((value: string) => {
    setVisibleCode(value);
    onCodeScanned(value);
  });

  useEffect(() => {
    if (!getSettings().hasCamera) {
      reportUnavailable();
    } else if (isActive) {
      return cameraFrames.subscribe(value => handleFrame(value));
    }
  }, [isActive]);

  return (
    <View aria-hidden style={style}>
      <div className="fill camera" data-testid="camera" data-torch={isTorchOn}>
        {visibleCode !== '' && (
          <div className="camera-code">
            <QRCode value={visibleCode} size={128} backgroundColor="#e4e4e4" />
          </div>
        )}
      </div>
    </View>
  );
}
