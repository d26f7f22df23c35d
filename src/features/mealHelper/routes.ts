export const mealHelperRoutes: FeatureRoutes = {
  MealHelper: {
    path: 'venues/:venueId/meal-helper',
    getComponent: () => require('./MealHelperScreen').MealHelperScreen,
  },
};
