import type {PlatformServices} from '../platform/types';

let currentServices: PlatformServices | undefined;

export function setPlatformServices(services: PlatformServices): void {
  currentServices = services;
}

/** The counterpart of `usePlatform` for code that runs outside React. */
export function getPlatformServices(): PlatformServices {
  if (!currentServices) {
    throw new Error('getPlatformServices was called before startServices.');
  }
  return currentServices;
}
