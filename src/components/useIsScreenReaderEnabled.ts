import {useEffect, useState} from 'react';
import {usePlatform} from '../platform/PlatformContext';

export function useIsScreenReaderEnabled(): boolean {
  const {screenReader} = usePlatform();
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => screenReader.subscribeToStatus(setIsEnabled), [screenReader]);
  return isEnabled;
}
