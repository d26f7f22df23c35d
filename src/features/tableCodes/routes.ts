export const tableCodeRoutes: FeatureRoutes = {
  TableCodes: {
    path: 'console/:businessId/table-codes',
    getComponent: () => require('./TableCodesScreen').TableCodesScreen,
  },
};
