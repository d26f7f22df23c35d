export const businessProfileRoutes: FeatureRoutes = {
  BusinessRegistration: {
    path: 'register-business',
    getComponent: () =>
      require('./BusinessRegistrationScreen').BusinessRegistrationScreen,
  },
  BusinessProfileEditor: {
    path: 'console/:businessId/profile',
    getComponent: () =>
      require('./BusinessProfileEditorScreen').BusinessProfileEditorScreen,
  },
  AdminBusinesses: {
    path: 'admin/businesses',
    getComponent: () =>
      require('./AdminBusinessesScreen').AdminBusinessesScreen,
  },
  AdminBusiness: {
    path: 'admin/businesses/:businessId',
    getComponent: () => require('./AdminBusinessScreen').AdminBusinessScreen,
  },
  AdminVenueCreator: {
    path: 'admin/new-venue',
    requiredRole: 'editor',
    getComponent: () =>
      require('./AdminVenueCreatorScreen').AdminVenueCreatorScreen,
  },
  AdminVenueEditor: {
    path: 'admin/businesses/:businessId/edit',
    getComponent: () =>
      require('./AdminVenueEditorScreen').AdminVenueEditorScreen,
  },
};
