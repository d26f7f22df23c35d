export const contestPledgeRoutes: FeatureRoutes = {
  ContestPledges: {
    path: 'console/:businessId/contest',
    getComponent: () => require('./ContestPledgesScreen').ContestPledgesScreen,
  },
};
