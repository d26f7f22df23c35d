import {useEffect, useState} from 'react';

import type {PlatformServices} from '../platform/types';
import {startServices} from './startServices';

type ServicesStatus = 'starting' | 'running' | 'failed';

/** Runs the services while mounted. Starting fails if storage cannot be read. */
export function useServices(platformServices: PlatformServices): {
  status: ServicesStatus;
  restart: () => void;
} {
  const [status, setStatus] = useState<ServicesStatus>('starting');
  const [restartCount, setRestartCount] = useState(0);

  useEffect(() => {
    const startup = startServices(platformServices).then(
      stopServices => {
        setStatus('running');
        return stopServices;
      },
      error => {
        console.error('Failed to start the services.', error);
        setStatus('failed');
      },
    );
    return () => {
      startup.then(stopServices => stopServices?.());
    };
  }, [platformServices, restartCount]);

  return {status, restart: () => setRestartCount(count => count + 1)};
}
