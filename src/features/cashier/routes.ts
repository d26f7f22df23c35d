export const cashierRoutes: FeatureRoutes = {
  Cashier: {
    path: 'console/:businessId/cashier',
    getComponent: () => require('./CashierScreen').CashierScreen,
  },
};
