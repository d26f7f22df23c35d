import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {AppState} from 'react-native';
import {usePlatform} from '../platform/PlatformContext';
import type {PermissionStatus} from '../platform/types';

export interface CameraAccess {
  status: 'checking' | 'undetermined' | 'denied' | 'unavailable' | 'ready';
  requestAccess: () => Promise<void>;
  openSettings: () => Promise<void>;
  /** Pass it to the scanner's `onUnavailable`. */
  markUnavailable: () => void;
}

/** Reads the permission again whenever the screen or the app returns to the foreground. */
export function useCameraAccess(): CameraAccess {
  const {permissions} = usePlatform();
  const [permission, setPermission] = useState<PermissionStatus>();
  const [isUnavailable, setIsUnavailable] = useState(false);

  useFocusEffect(
    useCallback(() => {
      const readPermission = () =>
        permissions.getStatus('camera').then(setPermission);
      readPermission();
      const subscription = AppState.addEventListener('change', readPermission);
      return () => {
        subscription.remove();
        setIsUnavailable(false);
      };
    }, [permissions]),
  );

  const grantedStatus = isUnavailable ? 'unavailable' : 'ready';
  return {
    status:
      permission === 'granted' ? grantedStatus : (permission ?? 'checking'),
    requestAccess: () => permissions.request('camera').then(setPermission),
    openSettings: () => permissions.openSettings(),
    markUnavailable: useCallback(() => setIsUnavailable(true), []),
  };
}
