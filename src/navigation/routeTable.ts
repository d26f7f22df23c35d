import {NotFoundScreen} from './NotFoundScreen';
import type {StackParamList, TabParamList} from './routeParams';
import {featureRoutes} from './screens';

type TabName = keyof TabParamList;

const TAB_NAMES: TabName[] = [
  'Discover',
  'Nearby',
  'Scan',
  'Events',
  'Passport',
];

const notFoundRoute: FeatureRoute = {getComponent: () => NotFoundScreen};

const routesByName: FeatureRoutes = Object.assign(
  {NotFound: {...notFoundRoute, path: '*'}},
  ...featureRoutes,
);

export const tabRoutes = TAB_NAMES.map(name => ({
  name,
  ...(routesByName[name] ?? notFoundRoute),
}));

export const stackRoutes = Object.entries(routesByName)
  .filter(([name]) => !TAB_NAMES.includes(name as TabName))
  .map(([name, route]) => ({name: name as keyof StackParamList, ...route}));
