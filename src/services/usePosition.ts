import {useQuery} from '@tanstack/react-query';

import {usePlatform} from '../platform/PlatformContext';
import type {
  Coordinates,
  PermissionStatus,
  PlatformServices,
} from '../platform/types';
import {getDistanceMeters} from '../utils/distance';
import {queryClient} from './queryClient';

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
  /** Reads the position again, after any prompt that the system still allows. */
  requestPosition: () => Promise<Coordinates | null>;
}

async function readPosition(
  {permissions, location}: PlatformServices,
  options: {canPrompt: boolean},
): Promise<PositionReading> {
  const permission = await permissions.getStatus('location');
  const position =
    permission === 'granted'
      ? await location.getCurrentPosition(options).catch(() => null)
      : null;
  const previous =
    queryClient.getQueryData<PositionReading>(POSITION_KEY)?.position;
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
  const {data} = useQuery({
    queryKey: POSITION_KEY,
    // Closing a prompt returns the app to the foreground, which would prompt again.
    queryFn: () => readPosition(platform, {canPrompt: false}),
    staleTime: 0,
  });

  async function requestPosition() {
    await platform.permissions.request('location');
    const reading = await readPosition(platform, {canPrompt: true});
    queryClient.setQueryData(POSITION_KEY, reading);
    return reading.position;
  }

  return {
    status: getStatus(data),
    position: data?.position ?? null,
    requestPosition,
  };
}
