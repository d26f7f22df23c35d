export const searchRoutes: FeatureRoutes = {
  Search: {
    path: 'search',
    getComponent: () => require('./SearchScreen').SearchScreen,
  },
};
