import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {usePermission, type Permission} from './usePermission';

export interface CameraAccess extends Omit<Permission, 'status'> {
  status: 'checking' | 'undetermined' | 'denied' | 'unavailable' | 'ready';
  /** Pass it to the scanner's `onUnavailable`. */
  markUnavailable: () => void;
}

/** An unavailable camera is tried again when the screen regains focus. */
export function useCameraAccess(): CameraAccess {
  const permission = usePermission('camera');
  const [isUnavailable, setIsUnavailable] = useState(false);

  useFocusEffect(useCallback(() => () => setIsUnavailable(false), []));

  const grantedStatus = isUnavailable ? 'unavailable' : 'ready';
  return {
    ...permission,
    status: permission.status === 'granted' ? grantedStatus : permission.status,
    markUnavailable: useCallback(() => setIsUnavailable(true), []),
  };
}
