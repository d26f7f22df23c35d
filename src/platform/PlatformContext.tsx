import {createContext, useContext, type ReactNode} from 'react';

import type {PlatformServices} from './types';

const PlatformContext = createContext<PlatformServices | null>(null);

interface PlatformProviderProps {
  services: PlatformServices;
  children: ReactNode;
}

export function PlatformProvider({services, children}: PlatformProviderProps) {
  return <PlatformContext value={services}>{children}</PlatformContext>;
}

export function usePlatform(): PlatformServices {
  const services = useContext(PlatformContext);
  if (!services) {
    throw new Error('usePlatform must be called inside <PlatformProvider>.');
  }
  return services;
}
