import {useQuery} from '@tanstack/react-query';

import {usePlatform} from '../platform/PlatformContext';
import type {
  Coordinates,
  PermissionStatus,
  PlatformServices,
} from '../platform/types';
import {getDistanceMeters} from '../utils/distance';

/** Smaller movements are GPS noise, and following them would refetch every nearby list. */
const MIN_MOVEMENT_METERS = 50;
const POSITION_KEY = ['position'];

interface PositionReading {
  permission: PermissionStatus;
  position: Coordinates | null;
}

export interface PositionState {
  /** `unavailable` means that the permission is granted but there is no fix. */
  status: 'locating' | 'undetermined' | 'denied' | 'unavailable' | 'ready';
  position: Coordinates | null;
  /** Prompts for the permission if it is undetermined, then reads the position again. */
  requestPosition: () => Promise<Coordinates | null>;
}

async function readPosition(
  {permissions, location}: PlatformServices,
  previous: Coordinates | null | undefined,
): Promise<PositionReading> {
  const permission = await permissions.getStatus('location');
  const position =
    permission === 'granted'
      ? await location.getCurrentPosition().catch(() => null)
      : null;
  const isUnmoved =
    position &&
    previous &&
    getDistanceMeters(previous, position) < MIN_MOVEMENT_METERS;
  return {permission, position: isUnmoved ? previous : position};
}

function getStatus(reading?: PositionReading): PositionState['status'] {
  if (!reading) {
    return 'locating';
  }
  if (reading.permission !== 'granted') {
    return reading.permission;
  }
  return reading.position ? 'ready' : 'unavailable';
}

/** Reads the position without a prompt, on mount and when the app returns to the foreground. */
export function usePosition(): PositionState {
  const platform = usePlatform();
  const {data, refetch} = useQuery({
    queryKey: POSITION_KEY,
    queryFn: ({client}) =>
      readPosition(
        platform,
        client.getQueryData<PositionReading>(POSITION_KEY)?.position,
      ),
    staleTime: 0,
  });

  async function requestPosition() {
    await platform.permissions.request('location');
    return (await refetch()).data?.position ?? null;
  }

  return {
    status: getStatus(data),
    position: data?.position ?? null,
    requestPosition,
  };
}
