export const homeRoutes: FeatureRoutes = {
  Discover: {
    path: 'discover',
    getComponent: () => require('./HomeScreen').HomeScreen,
  },
};
