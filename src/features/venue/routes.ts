export const venueRoutes: FeatureRoutes = {
  Venue: {
    path: 'venues/:venueId',
    getComponent: () => require('./VenueScreen').VenueScreen,
  },
};
