export const moderationRoutes: FeatureRoutes = {
  AdminModeration: {
    path: 'admin/moderation',
    getComponent: () =>
      require('./AdminModerationScreen').AdminModerationScreen,
  },
};
