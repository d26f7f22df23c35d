export const profileRoutes: FeatureRoutes = {
  Profile: {
    path: 'profile',
    getComponent: () => require('./ProfileScreen').ProfileScreen,
  },
  Settings: {
    path: 'settings',
    getComponent: () => require('./SettingsScreen').SettingsScreen,
  },
};
