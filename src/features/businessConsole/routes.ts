export const businessConsoleRoutes: FeatureRoutes = {
  BusinessConsole: {
    path: 'console/:businessId',
    getComponent: () =>
      require('./BusinessConsoleScreen').BusinessConsoleScreen,
  },
};
