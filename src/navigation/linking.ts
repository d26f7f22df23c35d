import type {LinkingOptions} from '@react-navigation/native';

import type {PlatformServices} from '../platform/types';
import type {StackParamList} from './routeParams';
import {stackRoutes, tabRoutes} from './routeTable';

function getPathsByName(routes: {name: string; path?: string}[]) {
  return Object.fromEntries(
    routes.flatMap(({name, path}) =>
      path === undefined ? [] : [[name, path]],
    ),
  );
}

export function createLinkingOptions({
  configuration,
  links,
}: PlatformServices): LinkingOptions<StackParamList> {
  return {
    prefixes: ['damga://', configuration.appLinkOrigin],
    getInitialURL: () => links.getInitialUrl(),
    subscribe: listener => links.subscribeToUrls(listener),
    config: {
      // Puts the tabs under a linked screen, so that Back stays in the app.
      initialRouteName: 'Tabs',
      screens: {
        Tabs: {screens: getPathsByName(tabRoutes)},
        ...getPathsByName(stackRoutes),
      },
    },
  };
}
