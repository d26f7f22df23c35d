export const nearbyRoutes: FeatureRoutes = {
  Nearby: {
    path: 'nearby',
    getComponent: () => require('./NearbyScreen').NearbyScreen,
  },
};
