export const favouriteRoutes: FeatureRoutes = {
  Favourites: {
    path: 'favourites',
    getComponent: () => require('./FavouritesScreen').FavouritesScreen,
  },
};
