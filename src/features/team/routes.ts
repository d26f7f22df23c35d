export const teamRoutes: FeatureRoutes = {
  Team: {
    path: 'console/:businessId/team',
    getComponent: () => require('./TeamScreen').TeamScreen,
  },
};
