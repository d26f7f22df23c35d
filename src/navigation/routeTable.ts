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

const routesByName: FeatureRoutes = Object.assign(
  {NotFound: {path: '*', getComponent: () => NotFoundScreen}},
  ...featureRoutes,
);

export const tabRoutes = TAB_NAMES.map(name => {
  const route = routesByName[name];
  if (!route) {
    throw new Error(`No feature in featureRoutes registers the tab ${name}.`);
  }
  return {name, ...route};
});

export const stackRoutes = Object.entries(routesByName)
  .filter(([name]) => !TAB_NAMES.includes(name as TabName))
  .map(([name, route]) => ({name: name as keyof StackParamList, ...route}));
