export const eventRoutes: FeatureRoutes = {
  Events: {
    path: 'events',
    getComponent: () => require('./EventsScreen').EventsScreen,
  },
  Event: {
    path: 'events/:eventId',
    getComponent: () => require('./EventScreen').EventScreen,
  },
};
