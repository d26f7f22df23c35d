export const reviewRoutes: FeatureRoutes = {
  Reviews: {
    path: 'reviews/:targetType/:targetId',
    getComponent: () => require('./ReviewsScreen').ReviewsScreen,
  },
  ReviewComposer: {
    path: 'reviews/:targetType/:targetId/write',
    getComponent: () => require('./ReviewComposerScreen').ReviewComposerScreen,
  },
  BlockedMembers: {
    path: 'settings/blocked-members',
    getComponent: () => require('./BlockedMembersScreen').BlockedMembersScreen,
  },
};
