export const pendingWriteRoutes: FeatureRoutes = {
  PendingWrites: {
    path: 'pending-writes',
    getComponent: () => require('./PendingWritesScreen').PendingWritesScreen,
  },
};
