export const menuImportRoutes: FeatureRoutes = {
  MenuImport: {
    path: 'console/:businessId/menu-import',
    getComponent: () => require('./MenuImportScreen').MenuImportScreen,
  },
};
