export const menuImportRoutes: FeatureRoutes = {
  MenuImport: {
    path: 'console/:businessId/menu-import',
    requiredRole: 'staff',
    getComponent: () => require('./MenuImportScreen').MenuImportScreen,
  },
};
