export const businessReviewRoutes: FeatureRoutes = {
  BusinessReviews: {
    path: 'console/:businessId/reviews',
    getComponent: () =>
      require('./BusinessReviewsScreen').BusinessReviewsScreen,
  },
};
