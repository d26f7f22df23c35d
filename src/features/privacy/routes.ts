export const privacyRoutes: FeatureRoutes = {
  AccountPrivacy: {
    path: 'settings/privacy',
    getComponent: () => require('./AccountPrivacyScreen').AccountPrivacyScreen,
  },
};
