export const placeRoutes: FeatureRoutes = {
  PlaceList: {
    path: 'places',
    getComponent: () => require('./PlaceListScreen').PlaceListScreen,
  },
  Place: {
    path: 'places/:placeId',
    getComponent: () => require('./PlaceScreen').PlaceScreen,
  },
  AdminPlaces: {
    path: 'admin/places',
    requiredRole: 'editor',
    getComponent: () => require('./AdminPlacesScreen').AdminPlacesScreen,
  },
  AdminPlaceEditor: {
    path: 'admin/place-editor',
    requiredRole: 'editor',
    getComponent: () =>
      require('./AdminPlaceEditorScreen').AdminPlaceEditorScreen,
  },
};
