import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {AppState} from 'react-native';
import {usePlatform} from '../platform/PlatformContext';
import type {PermissionName, PermissionStatus} from '../platform/types';

export interface Permission {
  status: PermissionStatus | 'checking';
  requestAccess: () => Promise<void>;
  openSettings: () => Promise<void>;
}

/** Reads the permission again whenever the screen or the app returns to the foreground. */
export function usePermission(name: PermissionName): Permission {
  const {permissions} = usePlatform();
  const [status, setStatus] = useState<Permission['status']>('checking');

  useFocusEffect(
    useCallback(() => {
      const readStatus = () => permissions.getStatus(name).then(setStatus);
      readStatus();
      const subscription = AppState.addEventListener('change', readStatus);
      return () => subscription.remove();
    }, [permissions, name]),
  );

  return {
    status,
    requestAccess: () => permissions.request(name).then(setStatus),
    openSettings: () => permissions.openSettings(),
  };
}
