import {findFocusedRoute, getStateFromPath} from '@react-navigation/native';

import {createLinkingOptions} from '../../src/navigation/linking';
import {stackRoutes, tabRoutes} from '../../src/navigation/routeTable';
import type {PlatformServices} from '../../src/platform/types';
import type {RouteInspector} from '../device/types';

export function createRouteInspector(
  platformServices: PlatformServices,
): RouteInspector {
  const {config} = createLinkingOptions(platformServices);
  return {
    names: [...tabRoutes, ...stackRoutes].map(route => route.name),
    getFocusedName() {
      // React Navigation writes the focused route to the address bar.
      const state = getStateFromPath(location.pathname, config);
      return state && findFocusedRoute(state)?.name;
    },
  };
}
