export const placeRoutes: FeatureRoutes = {
  PlaceList: {
    path: 'places',
    getComponent: () => require('./PlaceListScreen').PlaceListScreen,
  },
  Place: {
    path: 'places/:placeId',
    getComponent: () => require('./PlaceScreen').PlaceScreen,
  },
};
